import type { PickDocument } from 'app/adapters/documentPicker';
import type { ShareAnchor } from 'app/adapters/shareSheet';

export const BACKUP_MIME_TYPE = 'application/json';

export interface BackupFile {
  readonly fileName: string;
  readonly text: string;
}

export interface BackupFiles {
  /**
   * Offers `file` to the user. Resolving does not imply that they stored it. On iOS the share sheet can
   * still be open then, and a modal would fail to present.
   */
  readonly shareBackup: (file: BackupFile, anchor?: ShareAnchor) => Promise<void>;
  readonly pickDocument: PickDocument;
}
