import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { Button } from 'app/components/common/Button';
import { useAction } from 'app/components/common/useAction';
import { useAnnouncement } from 'app/components/common/useAnnouncement';
import type { ExportSummary } from 'app/storage/backupTransfer';
import { useUpdateSettings } from 'app/storage/useSettings';
import { RADIUS, SPACING } from 'app/theme/metrics';
import { createThemedStyles } from 'app/theme/useTheme';

interface ExportConfirmationProps {
  readonly summary: ExportSummary;
  readonly onClose: () => void;
}

/**
 * Asks whether the file was stored, which the share sheet does not report, and records the export date if so.
 * It is not a modal: on iOS a share can resolve while its sheet is still presented, and no modal opens then.
 */
export function ExportConfirmation({ summary, onClose }: ExportConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const updateSettings = useUpdateSettings();
  const { error, runAction } = useAction();
  const title = t('backup.export.confirmTitle');
  useAnnouncement(title);

  async function recordExportDate(): Promise<void> {
    await updateSettings({ lastExportedAt: summary.exportedAt });
    onClose();
  }

  return (
    <View style={styles.panel}>
      <AppText font="bold">{title}</AppText>
      <AppText size="footnote">{summary.fileName}</AppText>
      <AppText size="footnote" color="secondaryText">
        {t('backup.export.confirmMessage', { total: summary.cardCount })}
      </AppText>
      {error !== null && <Banner rounded tone="danger" message={t('backup.export.dateNotRecorded')} />}
      <View style={styles.buttons}>
        <Button variant="secondary" label={t('backup.export.deny')} onPress={onClose} style={styles.button} />
        <Button
          label={t('backup.export.confirm')}
          onPress={() => void runAction(recordExportDate)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  panel: {
    gap: SPACING.xs,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.separator,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  button: { flexGrow: 1 },
}));
