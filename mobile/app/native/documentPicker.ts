import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { DocumentPickResult, DocumentRequest } from 'app/adapters/documentPicker';

export async function pickDocument({
  mimeTypes,
  maxByteCount,
}: DocumentRequest): Promise<DocumentPickResult> {
  const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: false });
  if (result.canceled) return { status: 'cancelled' };

  const [{ uri, name, size }] = result.assets;
  const file = new File(uri);
  try {
    // An Android document provider may omit `size`.
    if ((size ?? file.size) > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', name, bytes: await file.bytes() };
  } finally {
    // iOS always copies the file into the sandbox and never deletes the copy.
    // On Android, `uri` is the user's original.
    if (Platform.OS === 'ios' && file.exists) file.delete();
  }
}
