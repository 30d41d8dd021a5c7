import { useRef } from 'react';

export interface DoubleTapGuard {
  recordTap: () => void;
  /** Skips `action` if it follows the recorded tap as closely as the second half of a double tap. */
  runUnlessRepeated: (action: () => unknown) => void;
}

const DOUBLE_TAP_INTERVAL_MS = 600;

/** A save ends within milliseconds, so ignoring taps only while it runs would miss a double tap. */
export function useDoubleTapGuard(): DoubleTapGuard {
  const tappedAtMsRef = useRef(-Infinity);
  return {
    recordTap() {
      tappedAtMsRef.current = performance.now();
    },
    runUnlessRepeated(action) {
      if (performance.now() - tappedAtMsRef.current >= DOUBLE_TAP_INTERVAL_MS) {
        action();
      }
    },
  };
}
