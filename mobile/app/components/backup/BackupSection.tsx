import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from 'app/components/backup/ExportRow';
import { ImportRow } from 'app/components/backup/ImportRow';
import { ListSection } from 'app/components/common/ListSection';

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListSection title={t('backup.title')} footer={t('backup.footer')}>
      <ExportRow />
      <ImportRow />
    </ListSection>
  );
}
