import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from 'app/components/common/Toast';
import { useAction } from 'app/components/common/useAction';
import type { IdentificationSession } from 'app/domain/identification';
import type { SpeciesId } from 'app/domain/species';
import { useStackNavigation } from 'app/navigation/routes';
import { useServices } from 'app/services';
import { useGarden, useIsConfirmed } from 'app/storage/useGarden';

type ConfirmationAction = 'confirm' | 'undo';

interface Confirmation {
  readonly isConfirmed: boolean;
  /** The action whose write failed, until the next one starts. */
  readonly failedAction: ConfirmationAction | null;
  /** True while the user is asked whether an undo may delete the card's note. */
  readonly isNoteDialogOpen: boolean;
  /** Stores the card and opens it. */
  readonly confirmCandidate: () => void;
  readonly undoConfirmation: (options: { readonly deleteNote: boolean }) => void;
  readonly closeNoteDialog: () => void;
}

export function useConfirmation(session: IdentificationSession, speciesId: SpeciesId): Confirmation {
  const { t } = useTranslation();
  const { device } = useServices().adapters;
  const garden = useGarden();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const isConfirmed = useIsConfirmed(session, speciesId);
  const [lastAction, setLastAction] = useState<ConfirmationAction | null>(null);
  const [isNoteDialogOpen, setIsNoteDialogOpen] = useState(false);
  const { error, runAction } = useAction();

  async function writeConfirmation(): Promise<void> {
    setLastAction('confirm');
    await garden.confirmCandidate(session, speciesId);
    device.playSuccessHaptic();
    if (navigation.isFocused()) navigation.navigate('CardDetail', { speciesId });
  }

  async function writeUndo(options: { readonly deleteNote: boolean }): Promise<void> {
    setLastAction('undo');
    setIsNoteDialogOpen(false);
    const result = await garden.undoConfirmation(session, speciesId, options);
    if (result === 'wouldDeleteNote') setIsNoteDialogOpen(true);
    else showToast(t('candidates.undone'));
  }

  return {
    isConfirmed,
    failedAction: error === null ? null : lastAction,
    isNoteDialogOpen,
    confirmCandidate: () => void runAction(writeConfirmation),
    undoConfirmation: (options) => void runAction(() => writeUndo(options)),
    closeNoteDialog: () => setIsNoteDialogOpen(false),
  };
}
