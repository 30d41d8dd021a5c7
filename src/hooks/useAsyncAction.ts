import { useRef, useState } from 'react';

import { showWarningNotice } from './notices';
import { getErrorMessage } from '../api/errorMessages';

type AsyncAction<Parameters extends unknown[]> = [
  runAction: (...parameters: Parameters) => Promise<void>,
  isRunning: boolean,
];

/** Ignores a second tap while `action` runs, and shows a failure as a notice under `failureTitle`. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureTitle = 'Not saved',
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would let two taps in one frame through.
  const isRunningRef = useRef(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      showWarningNotice(failureTitle, getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
