import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';

export interface MarkerSelection {
  /** Undefined outside of selection mode. */
  selectedIds: ReadonlySet<string> | undefined;
  /** Enters selection mode and adds `markers`. */
  selectMarkers: (markers: { id: string }[]) => void;
  /** Toggles the marker in selection mode, and opens it otherwise. */
  pressMarker: (markerId: string) => void;
  endSelection: () => void;
}

/** The callbacks keep their identity, so that memoized rows and pins skip unrelated renders. */
export function useMarkerSelection(projectId: string): MarkerSelection {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>();
  const isSelecting = selectedIds !== undefined;

  const endSelection = useCallback(() => setSelectedIds(undefined), []);
  usePreventRemove(isSelecting && isFocused, endSelection);

  const selectMarkers = useCallback((markers: { id: string }[]) => {
    setSelectedIds((ids) => new Set([...(ids ?? []), ...markers.map(({ id }) => id)]));
  }, []);

  const pressMarker = useCallback(
    (markerId: string) => {
      if (isSelecting) {
        setSelectedIds((ids) => toggleId(ids, markerId));
      } else {
        navigation.navigate('MarkerDetail', { projectId, markerId });
      }
    },
    [isSelecting, navigation, projectId],
  );

  return { selectedIds, selectMarkers, pressMarker, endSelection };
}

function toggleId(ids: ReadonlySet<string> | undefined, id: string): Set<string> {
  const nextIds = new Set(ids);
  return nextIds.delete(id) ? nextIds : nextIds.add(id);
}
