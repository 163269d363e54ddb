import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportSummaryView } from 'app/components/backup/ImportSummaryView';
import { AppText } from 'app/components/common/AppText';
import { Dialog } from 'app/components/common/Dialog';
import { ListRow } from 'app/components/common/ListRow';
import { useAction } from 'app/components/common/useAction';
import { BackupRefusedError, MAX_BACKUP_SIZE_MB } from 'app/domain/backup';
import type { ImportSummary } from 'app/domain/backupMerge';
import { useServices } from 'app/services';
import { importBackup } from 'app/storage/backupTransfer';
import { useGarden } from 'app/storage/useGarden';

type ImportResult =
  | { readonly status: 'imported'; readonly summary: ImportSummary }
  | { readonly status: 'failed'; readonly error: unknown };

function describeImportError(error: unknown, t: TFunction): string {
  if (!(error instanceof BackupRefusedError)) return t('backup.import.writeFailed');

  const { refusal } = error;
  switch (refusal.kind) {
    case 'tooLarge':
      return t('backup.refusal.tooLarge', { limit: MAX_BACKUP_SIZE_MB });
    case 'newerVersion':
      return t('backup.refusal.newerVersion', { formatVersion: refusal.formatVersion });
    case 'invalidHeader':
      return t('backup.refusal.invalidHeader', { field: refusal.field });
    case 'invalidCard':
      return t('backup.refusal.invalidCard', {
        cardNumber: refusal.cardNumber,
        field: t(`backup.fields.${refusal.field}`),
      });
    case 'unreadable':
    case 'empty':
    case 'notUtf8':
    case 'malformedJson':
    case 'notBackup':
      return t(`backup.refusal.${refusal.kind}`);
  }
}

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const { backupFiles } = useServices().adapters;
  const garden = useGarden();
  const { isPending, runAction } = useAction();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  // Kept after the dialog closes, so that its content stays while it fades out.
  const [result, setResult] = useState<ImportResult | null>(null);

  async function runImport(): Promise<void> {
    try {
      const summary = await importBackup(garden, backupFiles.pickDocument);
      if (!summary) return;
      setResult({ status: 'imported', summary });
    } catch (error) {
      setResult({ status: 'failed', error });
    }
    setIsDialogVisible(true);
  }

  return (
    <>
      <ListRow
        icon="tray-arrow-down"
        color="accent"
        label={t('backup.import.action')}
        description={t('backup.import.description')}
        busy={isPending}
        onPress={() => void runAction(runImport)}
      />
      <Dialog
        visible={isDialogVisible}
        title={t(result?.status === 'failed' ? 'backup.import.failedTitle' : 'backup.import.doneTitle')}
        onClose={() => setIsDialogVisible(false)}
      >
        {result?.status === 'imported' && <ImportSummaryView summary={result.summary} />}
        {result?.status === 'failed' && (
          <>
            <AppText size="subhead">{describeImportError(result.error, t)}</AppText>
            <AppText size="subhead" color="secondaryText">
              {t('backup.import.nothingChanged')}
            </AppText>
          </>
        )}
      </Dialog>
    </>
  );
}
