import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Dialog } from 'app/components/common/Dialog';
import { useAction } from 'app/components/common/useAction';
import { useStackNavigation } from 'app/navigation/routes';
import { hasUnsavedText, type NoteDraft } from 'app/storage/noteDraft';

/** Delays leaving the screen until the note is saved, and asks before discarding text that cannot be saved. */
export function UnsavedNoteGuard({ draft }: { readonly draft: NoteDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const confirmedAction = useRef<NavigationAction | null>(null);
  // The second press of a double tap would close another screen.
  const { runAction } = useAction();

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (await draft.saveText()) navigation.dispatch(action);
    else setBlockedAction(action);
  }

  usePreventRemove(useStore(draft, hasUnsavedText), ({ data }) => {
    void runAction(() => saveAndLeave(data.action));
  });

  function confirmDiscard(): void {
    confirmedAction.current = blockedAction;
    setBlockedAction(null);
  }

  return (
    <Dialog
      visible={blockedAction !== null}
      title={t('card.note.leaveTitle')}
      message={t('card.note.leaveMessage')}
      action={{ variant: 'danger', label: t('card.note.discard'), onPress: confirmDiscard }}
      onClose={() => setBlockedAction(null)}
      onHidden={() => {
        if (confirmedAction.current) navigation.dispatch(confirmedAction.current);
      }}
    />
  );
}
