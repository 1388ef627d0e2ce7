import { useState } from 'react';

import { describeRequestError, isRefusal } from '@state/account/requestErrors';

/** Tracks a server request that the user starts. */
export function useRequest() {
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);

  /** Never rejects, and does nothing while an earlier request is pending. */
  async function runRequest(send: () => Promise<void>): Promise<void> {
    if (isBusy) return;
    setIsBusy(true);
    setError(null);
    await send().catch(setError);
    setIsBusy(false);
  }

  const message = error ? describeRequestError(error) : undefined;
  const isInputError = isRefusal(error, 'invalid_request', 'wrong_code', 'unknown_join_code');
  return {
    isBusy,
    /** What is wrong with the typed text. It belongs beside the field. */
    inputError: isInputError ? message : undefined,
    /** Any other failure. */
    requestError: isInputError ? undefined : message,
    runRequest,
    clearError: () => setError(null),
  };
}
