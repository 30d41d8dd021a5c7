import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { type FailureCode, getFailureCode } from '../../../api/RequestError';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

type RequestAction = [
  runAction: () => Promise<void>,
  isRunning: boolean,
  errorMessage: string | undefined,
];

const ASSISTANT_FAILURE_MESSAGES: Partial<Record<FailureCode, string>> = {
  limit_exceeded: 'That’s more than the assistant can read. Pick fewer sheets or write less.',
  status_conflict: 'Wait for the current answer to finish, or stop it.',
};

/** Like useAsyncAction, but returns a failure's message to show beside the control. */
export function useRequestAction(action: () => Promise<unknown>): RequestAction {
  const [errorMessage, setErrorMessage] = useState<string>();
  const [runAction, isRunning] = useAsyncAction(async () => {
    setErrorMessage(undefined);
    try {
      await action();
    } catch (error) {
      const code = getFailureCode(error);
      setErrorMessage((code && ASSISTANT_FAILURE_MESSAGES[code]) ?? getErrorMessage(error));
    }
  });
  return [runAction, isRunning, errorMessage];
}
