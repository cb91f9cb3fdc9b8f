import { useState } from 'react';
import { errorMessage } from '../../api/error-message';
import { useAction } from '../../ui';

/** Sends a form from its button or the keyboard, once at a time, and keeps what went wrong. */
export function useSubmit(send: () => Promise<unknown>) {
  const [problem, setProblem] = useState<string>();
  const action = useAction(() => {
    setProblem(undefined);
    return send().catch((error: unknown) => setProblem(errorMessage(error)));
  });
  return { ...action, problem };
}
