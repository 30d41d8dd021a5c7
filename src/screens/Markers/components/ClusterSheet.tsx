import type { ReactNode } from 'react';
import { View } from 'react-native';

import MarkerRow from './MarkerRow';
import { getMarkerTargetProps } from './MarkerTarget';
import type { MarkerRecord } from '../../../api/generated/schema';
import BottomSheet from '../../../components/layout/BottomSheet';
import { sortNaturally } from '../../../domain/naturalOrder';
import type { MarkerSelection } from '../hooks/useMarkerSelection';

interface Props {
  markers: MarkerRecord[];
  selection: MarkerSelection;
  onClose: () => void;
}

/** Lists markers that no zoom separates, such as modules in one cabinet. */
export default function ClusterSheet({ markers, selection, onClose }: Props): ReactNode {
  function pressMarker(markerId: string): void {
    if (!selection.selectedIds) {
      onClose();
    }
    selection.pressMarker(markerId);
  }

  return (
    <BottomSheet title={`${markers.length} markers here`} onClose={onClose}>
      <View>
        {sortNaturally(markers, ({ label }) => label).map((marker, index) => (
          <MarkerRow
            key={marker.id}
            {...getMarkerTargetProps(marker, { ...selection, pressMarker })}
            isFirst={index === 0}
            isLast={index === markers.length - 1}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
