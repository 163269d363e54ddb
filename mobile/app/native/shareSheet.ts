import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { ShareAnchor } from 'app/adapters/shareSheet';

interface ShareRequest {
  /** The name that the receiving app sees. */
  readonly fileName: string;
  /** Android lists receivers by `mimeType`; iOS derives the type from the extension of `fileName`. */
  readonly mimeType: string;
  readonly anchor?: ShareAnchor;
  /** Creates `file`, whose directory exists. */
  readonly writeFile: (file: File) => Promise<void> | void;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'share-sheet');
}

/** Deletes the file that an earlier share left. Call it at launch. */
export function deleteSharedFiles(): void {
  try {
    const directory = getShareDirectory();
    if (directory.exists) directory.delete();
  } catch {
    // Failed cleanup must not fail a launch or a share. The next call tries again.
  }
}

/**
 * Writes a temporary file and opens the system share sheet for it. expo-sharing does not report whether a
 * receiver was chosen.
 *
 * The file stays until the next share or launch. An Android receiver may read it after the sheet has closed,
 * and iOS resolves when a receiver is cancelled, while the sheet stays open for another choice.
 */
export async function shareFile({ fileName, mimeType, anchor, writeFile }: ShareRequest): Promise<void> {
  deleteSharedFiles();
  try {
    const directory = getShareDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType, anchor });
  } catch (error) {
    deleteSharedFiles();
    throw error;
  }
}
