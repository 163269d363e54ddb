import type { BackupFiles } from 'app/adapters/backupFiles';

/** The picker is cancelled unless a test sets its result. */
export function createFakeBackupFiles(): jest.Mocked<BackupFiles> {
  return {
    shareBackup: jest.fn().mockResolvedValue(undefined),
    pickDocument: jest.fn().mockResolvedValue({ status: 'cancelled' }),
  };
}
