import { useState } from 'react';
import { useAction } from 'app/components/common/useAction';

interface ModalAction {
  readonly isVisible: boolean;
  readonly isPending: boolean;
  /** Why the last task failed, or null. */
  readonly error: unknown;
  /** Runs `task`, and hides the modal when it resolves. */
  readonly runAction: (task: () => Promise<void>) => Promise<void>;
  /** Has no effect while a task runs, so that the task's outcome is always shown. */
  readonly closeModal: () => void;
}

/** The state of a modal that opens on mount and confirms one action. */
export function useModalAction(): ModalAction {
  const [isVisible, setIsVisible] = useState(true);
  const { isPending, error, runAction } = useAction();

  async function runTask(task: () => Promise<void>): Promise<void> {
    // A closed modal still receives presses while it fades out.
    if (!isVisible) return;
    await task();
    setIsVisible(false);
  }

  function closeModal(): void {
    if (!isPending) setIsVisible(false);
  }

  return { isVisible, isPending, error, closeModal, runAction: (task) => runAction(() => runTask(task)) };
}
