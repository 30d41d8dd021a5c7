import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { calculateCenterRange, type Point, type Size, type Viewpoint } from '../domain/plans/zoom';

interface ZoomOptions {
  /** In pixels. */
  content: Size;
  initialViewpoint?: Viewpoint;
  /** Without `initialViewpoint`, whether all of the content shows or the content fills the frame. */
  initialFit?: 'contain' | 'cover';
  /** Lets an edge of the content be dragged as far as the center of the frame. */
  canCenterEdges?: boolean;
}

/** The state of a ZoomableView. Worklets capture it, so it holds only plain and shared values. */
export interface Zoom {
  content: Size;
  frame: Size;
  canCenterEdges: boolean;
  /** The scale at which the whole content fits the frame. */
  fitScale: number;
  /** A multiple of `fitScale`. */
  magnification: SharedValue<number>;
  centerX: SharedValue<number>;
  centerY: SharedValue<number>;
}

const MAX_SCALE = 1.5;

export function useZoom({
  content: { width, height },
  initialViewpoint,
  initialFit = 'contain',
  canCenterEdges = false,
}: ZoomOptions): [zoom: Zoom, setFrame: (frame: Size) => void] {
  const windowSize = useWindowDimensions();
  // The window is the estimate until the first layout.
  const [frame, setFrame] = useState({ width: windowSize.width, height: windowSize.height });
  const fitScale = Math.min(frame.width / width, frame.height / height);
  const coverScale = Math.max(frame.width / width, frame.height / height);
  const initialScale = initialViewpoint?.scale ?? (initialFit === 'cover' ? coverScale : fitScale);
  const magnification = useSharedValue(Math.max(initialScale / fitScale, 1));
  const centerX = useSharedValue(initialViewpoint?.x ?? 0.5);
  const centerY = useSharedValue(initialViewpoint?.y ?? 0.5);
  const zoom = useMemo(
    () => ({
      content: { width, height },
      frame,
      canCenterEdges,
      fitScale,
      magnification,
      centerX,
      centerY,
    }),
    [width, height, frame, canCenterEdges, fitScale, magnification, centerX, centerY],
  );
  return [zoom, setFrame];
}

export function getViewpoint({ centerX, centerY, magnification, fitScale }: Zoom): Viewpoint {
  'worklet';
  return { x: centerX.get(), y: centerY.get(), scale: magnification.get() * fitScale };
}

export function isNearMaxScale(zoom: Zoom): boolean {
  'worklet';
  return getViewpoint(zoom).scale > MAX_SCALE * 0.75;
}

export function getCenterRanges(
  { content, frame, canCenterEdges }: Zoom,
  scale: number,
): Record<keyof Point, [number, number]> {
  'worklet';
  return {
    x: calculateCenterRange(content.width * scale, canCenterEdges ? 0 : frame.width),
    y: calculateCenterRange(content.height * scale, canCenterEdges ? 0 : frame.height),
  };
}

export function clampScale({ fitScale }: Zoom, scale: number): number {
  'worklet';
  return Math.max(Math.min(scale, MAX_SCALE), fitScale);
}

/** Moves to the allowed viewpoint that is nearest to `viewpoint`. */
export function setViewpoint(
  zoom: Zoom,
  viewpoint: Viewpoint,
  motion: 'animated' | 'immediate',
): void {
  'worklet';
  const scale = clampScale(zoom, viewpoint.scale);
  const ranges = getCenterRanges(zoom, scale);
  const setValue = (value: SharedValue<number>, target: number): void =>
    value.set(motion === 'animated' ? withTiming(target) : target);
  setValue(zoom.magnification, scale / zoom.fitScale);
  setValue(zoom.centerX, clamp(viewpoint.x, ranges.x[0], ranges.x[1]));
  setValue(zoom.centerY, clamp(viewpoint.y, ranges.y[0], ranges.y[1]));
}
