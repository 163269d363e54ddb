import type { ZodType } from 'zod';
import type { KeyValueStorage } from 'app/adapters/community';

/** Returns the JSON value stored under `key`, or null when it is absent, unreadable or rejected by `schema`. */
export async function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  try {
    const json = await storage.getItem(key);
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
