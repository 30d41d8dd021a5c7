import { type ReactNode, useMemo } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Size } from '../../domain/plans/zoom';
import type { Zoom } from '../../hooks/useZoom';
import { createZoomGesture, type SwipeHandler } from '../../hooks/zoomGestures';

interface Props {
  zoom: Zoom;
  onFrameChange: (frame: Size) => void;
  /** Called for a horizontal swipe while the whole content is visible. */
  onSwipe?: SwipeHandler;
  /** Laid out in content pixels. */
  children: ReactNode;
}

/** Pinch, pan and double-tap zoom, all on the UI thread. */
export default function ZoomableView({ zoom, onFrameChange, onSwipe, children }: Props): ReactNode {
  const { content, fitScale, magnification, centerX, centerY } = zoom;
  const gesture = useMemo(() => createZoomGesture(zoom, onSwipe), [zoom, onSwipe]);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: magnification.get() * fitScale },
      { translateX: (0.5 - centerX.get()) * content.width },
      { translateY: (0.5 - centerY.get()) * content.height },
    ],
  }));

  function reportFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen is laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      onFrameChange({ width: layout.width, height: layout.height });
    }
  }

  const bounds = { ...content, marginLeft: -content.width / 2, marginTop: -content.height / 2 };
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={reportFrame} style={styles.frame}>
        <Animated.View style={[styles.content, bounds, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', left: '50%', top: '50%' },
});
