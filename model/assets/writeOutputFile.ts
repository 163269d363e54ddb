import { existsSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/**
 * Writes `content` atomically, so a reader never sees a partial file. An identical file is left alone, so a
 * running bundler does not reload.
 */
export async function writeOutputFile(filePath: string, content: string | Uint8Array): Promise<void> {
  const bytes = Buffer.from(content);
  if (existsSync(filePath) && bytes.equals(await readFile(filePath))) return;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFileAtomic(filePath, bytes);
}
