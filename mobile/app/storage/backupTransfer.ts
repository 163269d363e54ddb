import type { BackupFile, BackupFiles } from 'app/adapters/backupFiles';
import {
  BackupRefusedError,
  getBackupFileName,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  serializeBackup,
} from 'app/domain/backup';
import type { ImportSummary } from 'app/domain/backupMerge';
import { formatTimestamp } from 'app/domain/timestamp';
import type { GardenStore } from 'app/storage/gardenStore';

export interface ExportSummary {
  readonly exportedAt: string;
  readonly fileName: string;
  readonly cardCount: number;
}

export async function exportBackup(garden: GardenStore): Promise<BackupFile & ExportSummary> {
  const cards = await garden.readAllCards();
  const exportedAt = formatTimestamp(new Date());
  return {
    exportedAt,
    fileName: getBackupFileName(exportedAt),
    cardCount: cards.length,
    text: serializeBackup(cards, exportedAt),
  };
}

/**
 * Merges the file that the user picks into the garden. Resolves to null when they cancel.
 * Rejects with `BackupRefusedError` for a bad file, and with the database's error for a failed write.
 */
export async function importBackup(
  garden: GardenStore,
  pickDocument: BackupFiles['pickDocument'],
): Promise<ImportSummary | null> {
  // Any type: messengers and Android document providers often label JSON as application/octet-stream.
  const file = await pickDocument({ mimeTypes: ['*/*'], maxByteCount: MAX_BACKUP_BYTE_COUNT }).catch(
    (cause: unknown) => {
      throw new BackupRefusedError({ kind: 'unreadable' }, { cause });
    },
  );

  switch (file.status) {
    case 'cancelled':
      return null;
    case 'tooLarge':
      throw new BackupRefusedError({ kind: 'tooLarge' });
    case 'picked':
      return garden.importCards(parseBackup(file.bytes).cards);
  }
}
