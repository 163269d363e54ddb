import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { measureShareAnchor } from 'app/components/backup/measureShareAnchor';
import { AppText } from 'app/components/common/AppText';
import { Banner } from 'app/components/common/Banner';
import { Dialog } from 'app/components/common/Dialog';
import { ListRow } from 'app/components/common/ListRow';
import { getBackupFileName } from 'app/domain/backup';
import { formatLocalDay } from 'app/domain/timestamp';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { exportBackup } from 'app/storage/backupTransfer';
import { useGarden, useGardenSummary } from 'app/storage/useGarden';
import { useSettings, useUpdateSettings } from 'app/storage/useSettings';

type ExportStatus = 'idle' | 'exporting' | 'exportFailed' | 'confirming' | 'dateNotRecorded';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { backupFiles } = useServices().adapters;
  const garden = useGarden();
  const { cardCount } = useGardenSummary();
  const { lastExportedAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const rowRef = useRef<View>(null);
  const [status, setStatus] = useState<ExportStatus>('idle');
  const [exportedAt, setExportedAt] = useState<string | null>(null);

  async function shareBackup(): Promise<void> {
    setStatus('exporting');
    try {
      const backup = await exportBackup(garden);
      await backupFiles.shareBackup(backup, measureShareAnchor(rowRef.current));
      setExportedAt(backup.exportedAt);
      setStatus('confirming');
    } catch {
      setStatus('exportFailed');
    }
  }

  async function recordExportDate(): Promise<void> {
    try {
      await updateSettings({ lastExportedAt: exportedAt });
      setStatus('idle');
    } catch {
      setStatus('dateNotRecorded');
    }
  }

  function getDescription(): string {
    if (cardCount === 0) return t('backup.export.emptyGarden');
    if (lastExportedAt === null) return t('backup.export.neverExported');
    return t('backup.export.lastExported', { date: formatLocalDay(lastExportedAt, language) });
  }

  return (
    <View ref={rowRef} collapsable={false}>
      <ListRow
        icon="tray-arrow-up"
        color="accent"
        label={t('backup.export.action')}
        description={getDescription()}
        disabled={cardCount === 0}
        busy={status === 'exporting'}
        onPress={() => void shareBackup()}
      />
      {status === 'exportFailed' && <Banner tone="danger" message={t('backup.export.failed')} />}
      {/* The share sheet does not report a cancellation, and the date must not claim a backup that was never stored. */}
      {exportedAt !== null && (
        <Dialog
          visible={status === 'confirming' || status === 'dateNotRecorded'}
          title={t('backup.export.confirmTitle')}
          message={t('backup.export.confirmMessage', { total: cardCount })}
          action={{ label: t('backup.export.confirm'), onPress: () => void recordExportDate() }}
          errorMessage={status === 'dateNotRecorded' ? t('backup.export.dateNotRecorded') : null}
          onClose={() => setStatus('idle')}
        >
          <AppText size="footnote">{getBackupFileName(exportedAt)}</AppText>
        </Dialog>
      )}
    </View>
  );
}
