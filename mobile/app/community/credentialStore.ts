import { sessionSchema } from '@songbough/contract';
import { z } from 'zod';
import type { KeyValueStorage } from 'app/adapters/community';
import { readStoredJson } from 'app/community/storedJson';
import { createSerialQueue } from 'app/domain/serialQueue';

const STORAGE_KEY = 'community.credentials';

// One record holds both fields, so that a sign-out moves the token in a single write.
const credentialsSchema = z.object({
  session: sessionSchema.nullable(),
  /** Tokens of signed-out sessions that the server has not yet revoked. */
  tokensToRevoke: z.array(z.string()),
});

type Credentials = z.infer<typeof credentialsSchema>;

interface CredentialStore {
  readonly getCredentials: () => Credentials;
  readonly loadCredentials: () => Promise<void>;
  /** Applies updates in call order. A failed write leaves the credentials unchanged. */
  readonly updateCredentials: (update: (current: Credentials) => Partial<Credentials>) => Promise<void>;
}

export const EMPTY_CREDENTIALS: Credentials = { session: null, tokensToRevoke: [] };

export function createCredentialStore(secureStorage: KeyValueStorage): CredentialStore {
  let credentials = EMPTY_CREDENTIALS;
  const enqueueWrite = createSerialQueue();

  async function writeCredentials(updated: Credentials): Promise<void> {
    if (updated.session === null && updated.tokensToRevoke.length === 0) {
      await secureStorage.removeItem(STORAGE_KEY);
    } else {
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify(updated));
    }
    credentials = updated;
  }

  return {
    getCredentials: () => credentials,
    loadCredentials: async () => {
      credentials =
        (await readStoredJson(secureStorage, STORAGE_KEY, credentialsSchema)) ?? EMPTY_CREDENTIALS;
    },
    updateCredentials: (update) =>
      enqueueWrite(() => writeCredentials({ ...credentials, ...update(credentials) })),
  };
}
