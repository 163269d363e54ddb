import { BACKUP_MIME_TYPE, type BackupFiles } from 'app/adapters/backupFiles';
import { pickDocument } from './documentPicker';
import { downloadBlob } from './download';

export function createBackupFiles(): BackupFiles {
  return {
    shareBackup: ({ fileName, text }) => {
      downloadBlob(new Blob([text], { type: BACKUP_MIME_TYPE }), fileName);
      return Promise.resolve();
    },
    pickDocument,
  };
}
