import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getViewpoint, type Zoom } from './useZoom';
import { calculateRenderWindow, type RenderWindow } from '../domain/plans/zoom';

/** Follows `zoom` on the UI thread, and renders only when the window moves by a step. */
export function useRenderWindow(zoom: Zoom): RenderWindow | undefined {
  const [renderWindow, setRenderWindow] = useState<RenderWindow>();
  useAnimatedReaction(
    () => calculateRenderWindow(getViewpoint(zoom), zoom.content, zoom.frame),
    (next, previous) => {
      if (
        next.scale !== previous?.scale ||
        next.left !== previous.left ||
        next.top !== previous.top
      ) {
        scheduleOnRN(setRenderWindow, next);
      }
    },
  );
  return renderWindow;
}
