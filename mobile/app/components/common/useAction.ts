import { useRef, useState } from 'react';

interface Action {
  readonly isPending: boolean;
  /** Why the last task failed, or null. */
  readonly error: unknown;
  /** Runs `task` unless one is already running, so that a double tap sends one request. */
  readonly runAction: (task: () => Promise<unknown>) => Promise<void>;
}

export function useAction(): Action {
  // A ref, because the second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function runAction(task: () => Promise<unknown>): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await task();
    } catch (taskError) {
      setError(taskError);
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { isPending, error, runAction };
}
