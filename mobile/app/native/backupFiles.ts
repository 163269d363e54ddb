import { BACKUP_MIME_TYPE, type BackupFiles } from 'app/adapters/backupFiles';
import { pickDocument } from 'app/native/documentPicker';
import { deleteSharedFiles, shareFile } from 'app/native/shareSheet';

export function createBackupFiles(): BackupFiles {
  deleteSharedFiles();

  return {
    shareBackup: ({ fileName, text }, anchor) =>
      shareFile({ fileName, mimeType: BACKUP_MIME_TYPE, anchor, writeFile: (file) => file.write(text) }),
    pickDocument,
  };
}
