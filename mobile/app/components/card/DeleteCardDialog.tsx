import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from 'app/components/common/Dialog';
import { useToast } from 'app/components/common/Toast';
import { getCommonName, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useGarden } from 'app/storage/useGarden';

interface DeleteCardDialogProps {
  readonly visible: boolean;
  readonly species: Species;
  readonly onClose: () => void;
  readonly onHidden: () => void;
}

export function DeleteCardDialog({ species, onClose, ...dialogProps }: DeleteCardDialogProps): ReactElement {
  const { t } = useTranslation();
  const name = getCommonName(species, useLanguage());
  const garden = useGarden();
  const showToast = useToast();
  const [hasFailed, setHasFailed] = useState(false);

  function closeDialog(): void {
    setHasFailed(false);
    onClose();
  }

  async function deleteCard(): Promise<void> {
    try {
      await garden.deleteCard(species.id);
      showToast(t('card.deletion.done', { name }));
      closeDialog();
    } catch {
      setHasFailed(true);
    }
  }

  return (
    <Dialog
      title={t('card.deletion.title', { name })}
      message={t('card.deletion.message')}
      action={{ variant: 'danger', label: t('card.deletion.confirm'), onPress: () => void deleteCard() }}
      errorMessage={hasFailed ? t('card.deletion.failed') : null}
      onClose={closeDialog}
      {...dialogProps}
    />
  );
}
