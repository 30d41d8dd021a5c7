import type { AxiosInstance } from 'axios';

import { RequestError } from '../RequestError';

/** While `isActive` returns false, each success or refusal counts as a lost response. */
export function installResponseGuard(http: AxiosInstance, isActive: () => boolean): void {
  function requireActive<Outcome>(outcome: Outcome): Outcome {
    if (!isActive()) {
      throw new RequestError('unreachable', 'The response arrived after its client was stopped');
    }
    return outcome;
  }

  http.interceptors.response.use(requireActive, (error) => Promise.reject(requireActive(error)));
}
