import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '../../domain/plans/zoom';
import type { Zoom } from '../../hooks/useZoom';

interface Props {
  zoom: Zoom;
  /** In fractions of the sheet. */
  point: Point;
  children: ReactNode;
}

const ANCHOR_SIZE = 128;

/** Centers a pin on a point of a PlanCanvas and cancels the zoom, so that the pin keeps its size. */
export default function PlanAnchor({ zoom, point, children }: Props): ReactNode {
  const { content, fitScale, magnification } = zoom;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 / (magnification.get() * fitScale) }],
  }));
  const position = {
    left: point.x * content.width - ANCHOR_SIZE / 2,
    top: point.y * content.height - ANCHOR_SIZE / 2,
  };
  return (
    <Animated.View pointerEvents="box-none" style={[styles.anchor, position, scaleStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
  },
});
