import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { MarkerRecord } from '../../../api/generated/schema';
import TouchTarget from '../../../components/buttons/TouchTarget';
import { getPhaseLabel } from '../../../domain/markers/phases';
import type { MarkerSelection } from '../hooks/useMarkerSelection';

export interface MarkerTargetProps extends Pick<MarkerSelection, 'pressMarker' | 'selectMarkers'> {
  marker: MarkerRecord;
  /** Undefined outside of selection mode. */
  isSelected: boolean | undefined;
}

interface Props extends MarkerTargetProps {
  /** What a screen reader says after the label and the phase. */
  details?: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Only this marker's part of `selection`, so that selecting another does not render it again. */
export function getMarkerTargetProps(
  marker: MarkerRecord,
  { selectedIds, pressMarker, selectMarkers }: MarkerSelection,
): MarkerTargetProps {
  return { marker, isSelected: selectedIds?.has(marker.id), pressMarker, selectMarkers };
}

/** The touch behavior that a marker's row and its pin share. */
export default function MarkerTarget({
  marker,
  isSelected,
  pressMarker,
  selectMarkers,
  details,
  style,
  children,
}: Props): ReactNode {
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={[marker.label, getPhaseLabel(marker.phase), details].filter(Boolean).join(', ')}
      onPress={() => pressMarker(marker.id)}
      onLongPress={() => selectMarkers([marker])}
      style={style}
    >
      {children}
    </TouchTarget>
  );
}
