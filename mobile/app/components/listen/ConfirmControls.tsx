import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { Dialog } from 'app/components/common/Dialog';
import { Icon } from 'app/components/common/Icon';
import { useConfirmation } from 'app/components/listen/useConfirmation';
import type { IdentificationSession } from 'app/domain/identification';
import { getCommonName, isOnChecklist, type Species } from 'app/domain/species';
import { useLanguage } from 'app/locales/useLanguage';
import { useSettings } from 'app/storage/useSettings';
import { SPACING } from 'app/theme/metrics';

const CONFIRM_WIDTH = 88;

interface ConfirmControlsProps {
  readonly session: IdentificationSession;
  readonly species: Species;
}

/** Confirm, or Undo once confirmed, as items of a wrapping row. */
export function ConfirmControls({ session, species }: ConfirmControlsProps): ReactElement {
  const { t } = useTranslation();
  const { checklist } = useSettings();
  const name = getCommonName(species, useLanguage());
  const confirmation = useConfirmation(session, species.id);

  return (
    <>
      {confirmation.isConfirmed ? (
        // The inert label takes Confirm's position, so that a double tap on one button never hits the other.
        <View style={styles.confirmedControls}>
          <Button
            variant="plain"
            label={t('candidates.undo')}
            accessibleLabel={t('candidates.undoLabel', { name })}
            onPress={() => confirmation.undoConfirmation({ deleteNote: false })}
            style={styles.undo}
          />
          <View style={styles.confirmedLabel}>
            <Icon name="check-circle" size={18} color="success" />
            <AppText size="subhead" font="bold" color="success">
              {t('candidates.confirmed')}
            </AppText>
          </View>
        </View>
      ) : (
        <Button
          variant={isOnChecklist(species, checklist) ? 'primary' : 'secondary'}
          label={t('candidates.confirm')}
          accessibleLabel={t('candidates.confirmLabel', { name })}
          onPress={confirmation.confirmCandidate}
          style={styles.confirm}
        />
      )}
      {confirmation.failedAction && (
        <View style={styles.failure}>
          <Banner rounded tone="danger" message={t(`candidates.${confirmation.failedAction}Failed`)} />
        </View>
      )}
      <Dialog
        visible={confirmation.isNoteDialogOpen}
        title={t('candidates.undoDialog.title')}
        message={t('candidates.undoDialog.message', { name })}
        action={{
          variant: 'danger',
          label: t('candidates.undoDialog.action'),
          onPress: () => confirmation.undoConfirmation({ deleteNote: true }),
        }}
        onClose={confirmation.closeNoteDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirm: { minWidth: CONFIRM_WIDTH },
  confirmedControls: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  confirmedLabel: {
    minWidth: CONFIRM_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
  },
  undo: { paddingHorizontal: SPACING.sm },
  failure: { width: '100%' },
});
