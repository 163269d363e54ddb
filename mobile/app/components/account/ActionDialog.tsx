import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from 'app/components/account/useErrorMessages';
import { useModalAction } from 'app/components/account/useModalAction';
import { Dialog } from 'app/components/common/Dialog';
import { useToast } from 'app/components/common/Toast';

interface ActionDialogProps {
  readonly title: string;
  readonly confirmLabel: string;
  readonly destructive?: boolean;
  readonly successMessage?: string;
  /** Shown when `onConfirm` fails although the server may have applied it. */
  readonly unconfirmedMessage?: string;
  readonly onConfirm: () => Promise<void>;
  /** Called once the dialog is off screen, for the parent to unmount it. */
  readonly onDismiss: () => void;
  readonly children: ReactNode;
}

/** Opens on mount, and cannot be closed while `onConfirm` runs, so that its outcome is always seen. */
export function ActionDialog({
  title,
  confirmLabel,
  destructive = false,
  successMessage,
  unconfirmedMessage,
  onConfirm,
  onDismiss,
  children,
}: ActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { isVisible, isPending, error, runAction, closeModal } = useModalAction();
  const errorMessage = useErrorMessage(error, unconfirmedMessage);

  async function confirmAction(): Promise<void> {
    await onConfirm();
    if (successMessage !== undefined) showToast(successMessage);
  }

  return (
    <Dialog
      visible={isVisible}
      title={title}
      errorMessage={errorMessage}
      action={{
        label: errorMessage === null ? confirmLabel : t('common.retry'),
        variant: destructive ? 'danger' : 'primary',
        busy: isPending,
        onPress: () => void runAction(confirmAction),
      }}
      onClose={closeModal}
      onHidden={onDismiss}
    >
      {children}
    </Dialog>
  );
}
