import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampScale,
  getCenterRanges,
  getViewpoint,
  isNearMaxScale,
  setViewpoint,
  type Zoom,
} from './useZoom';
import type { Point, Viewpoint } from '../domain/plans/zoom';

export type SwipeHandler = (indexOffset: 1 | -1) => void;

const DOUBLE_TAP_FACTOR = 3.4;
const DOUBLE_TAP_MAX_DISTANCE = 30;
const SWIPE_MIN_DISTANCE = 60;

/** Scales by `factor`, keeping the content under `focalPoint` (in frame points) in position. */
function scaleViewpoint(zoom: Zoom, focalPoint: Point, factor: number): Viewpoint {
  'worklet';
  const { content, frame } = zoom;
  const current = getViewpoint(zoom);
  const scale = clampScale(zoom, current.scale * factor);
  const pixelsPerPoint = 1 / current.scale - 1 / scale;
  return {
    x: current.x + ((focalPoint.x - frame.width / 2) * pixelsPerPoint) / content.width,
    y: current.y + ((focalPoint.y - frame.height / 2) * pixelsPerPoint) / content.height,
    scale,
  };
}

function createPanGesture(zoom: Zoom, onSwipe: SwipeHandler | undefined): PanGesture {
  const { content, centerX, centerY, magnification } = zoom;
  return Gesture.Pan()
    .withTestId('pan')
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = getViewpoint(zoom);
      const nextX = x - changeX / scale / content.width;
      const nextY = y - changeY / scale / content.height;
      setViewpoint(zoom, { x: nextX, y: nextY, scale }, 'immediate');
    })
    .onEnd(({ translationX, velocityX, velocityY }) => {
      'worklet';
      if (onSwipe && magnification.get() === 1 && Math.abs(translationX) > SWIPE_MIN_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
        return;
      }
      const { scale } = getViewpoint(zoom);
      const ranges = getCenterRanges(zoom, scale);
      centerX.set(
        withDecay({
          velocity: -velocityX,
          velocityFactor: 1 / scale / content.width,
          clamp: ranges.x,
        }),
      );
      centerY.set(
        withDecay({
          velocity: -velocityY,
          velocityFactor: 1 / scale / content.height,
          clamp: ranges.y,
        }),
      );
    });
}

export function createZoomGesture(zoom: Zoom, onSwipe: SwipeHandler | undefined): ComposedGesture {
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      'worklet';
      setViewpoint(zoom, scaleViewpoint(zoom, { x: focalX, y: focalY }, scaleChange), 'immediate');
    });
  const doubleTap = Gesture.Tap()
    .withTestId('double-tap')
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onEnd((tap) => {
      'worklet';
      setViewpoint(
        zoom,
        isNearMaxScale(zoom)
          ? { x: 0.5, y: 0.5, scale: zoom.fitScale }
          : scaleViewpoint(zoom, tap, DOUBLE_TAP_FACTOR),
        'animated',
      );
    });
  return Gesture.Simultaneous(pinch, createPanGesture(zoom, onSwipe), doubleTap);
}
