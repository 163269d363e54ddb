import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ExportConfirmation } from 'app/components/backup/ExportConfirmation';
import { measureShareAnchor } from 'app/components/backup/measureShareAnchor';
import { Banner } from 'app/components/common/Banner';
import { ListRow } from 'app/components/common/ListRow';
import { useAction } from 'app/components/common/useAction';
import { formatLocalDay } from 'app/domain/timestamp';
import { useLanguage } from 'app/locales/useLanguage';
import { useServices } from 'app/services';
import { exportBackup, type ExportSummary } from 'app/storage/backupTransfer';
import { useGarden, useGardenSummary } from 'app/storage/useGarden';
import { useSettings } from 'app/storage/useSettings';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { backupFiles } = useServices().adapters;
  const garden = useGarden();
  const { cardCount } = useGardenSummary();
  const { lastExportedAt } = useSettings();
  const rowRef = useRef<View>(null);
  const { isPending, error, runAction } = useAction();
  const [unconfirmedExport, setUnconfirmedExport] = useState<ExportSummary | null>(null);

  async function shareBackup(): Promise<void> {
    setUnconfirmedExport(null);
    const { text, ...summary } = await exportBackup(garden);
    await backupFiles.shareBackup({ fileName: summary.fileName, text }, measureShareAnchor(rowRef.current));
    setUnconfirmedExport(summary);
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
        busy={isPending}
        onPress={() => void runAction(shareBackup)}
      />
      {error !== null && <Banner tone="danger" message={t('backup.export.failed')} />}
      {unconfirmedExport && (
        <ExportConfirmation summary={unconfirmedExport} onClose={() => setUnconfirmedExport(null)} />
      )}
    </View>
  );
}
