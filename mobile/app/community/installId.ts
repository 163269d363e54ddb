import type { KeyValueStorage } from 'app/adapters/community';

const STORAGE_KEY = 'community.installId';

/** Returns the random id that the sign-up rate limit counts by. It is created at the first sign-up. */
export async function getInstallId(storage: KeyValueStorage, createUuid: () => string): Promise<string> {
  const storedId = await storage.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;

  const installId = createUuid();
  await storage.setItem(STORAGE_KEY, installId);
  return installId;
}
