import type { PositionTracker } from '../../src/services/positionTracker';

const BOISE_COORDINATES = { lat: 43.615, lng: -116.2023 };
const FIX_INTERVAL_MS = 1_000;

/** Reports a fixed position, so that the preview never asks for the computer's own. */
export const samplePositionTracker: PositionTracker = {
  subscribe(listener) {
    const reportFix = (): void => listener({ ...BOISE_COORDINATES, timestampMs: Date.now() });
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
