import type { CommunityApi } from 'app/community/communityApi';

export interface KeyValueStorage {
  readonly getItem: (key: string) => Promise<string | null>;
  readonly setItem: (key: string, value: string) => Promise<void>;
  readonly removeItem: (key: string) => Promise<void>;
}

export interface CommunityAdapters {
  readonly api: CommunityApi;
  /** Encrypted storage for tokens. Keys may contain only letters, digits, ".", "-" and "_". */
  readonly secureStorage: KeyValueStorage;
  /** Unencrypted storage for cached pages, drafts and the install id. */
  readonly plainStorage: KeyValueStorage;
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  readonly subscribeToConnectivity: (listener: (isOnline: boolean) => void) => () => void;
}
