import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import MarkerTarget, { type MarkerTargetProps } from './MarkerTarget';
import PhasePin from './PhasePin';
import PlanAnchor from '../../../components/plans/PlanAnchor';
import type { Point } from '../../../domain/plans/zoom';
import type { Zoom } from '../../../hooks/useZoom';

interface Props extends MarkerTargetProps {
  zoom: Zoom;
  point: Point;
  /** The plan was opened at this marker. */
  isFocused: boolean;
}

function MarkerPin({ zoom, point, isFocused, ...targetProps }: Props): ReactNode {
  return (
    <PlanAnchor zoom={zoom} point={point}>
      <MarkerTarget {...targetProps} style={styles.target}>
        <PhasePin
          phase={targetProps.marker.phase}
          isHighlighted={targetProps.isSelected ?? isFocused}
        />
      </MarkerTarget>
    </PlanAnchor>
  );
}

export default memo(MarkerPin);

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center' },
});
