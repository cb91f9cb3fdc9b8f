import { useRef, useState } from 'react';
import { showError } from './toast-store';

/** Runs a press handler. While its promise is open, further presses wait; a failure is shown. */
export function useAction(action: (() => unknown) | undefined) {
  const [isBusy, setIsBusy] = useState(false);
  // State alone would let a second tap through before the next render.
  const isRunning = useRef(false);

  function run() {
    if (isRunning.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    void result.catch(showError).finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return { run, isBusy };
}
