import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from 'app/adapters/community';

const STORAGE_KEY = 'community.pages';
/** Increment when the shape of a persisted response changes. Pages of another version are discarded. */
const FORMAT_VERSION = 1;
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 60_000;

/** The server responses cached for one session. */
export interface PageCache {
  readonly queryClient: QueryClient;
  /** Deletes the persisted pages. A response that arrives afterwards is never written. */
  readonly purge: () => Promise<void>;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

export function keepFirstPage<Page, Cursor>(data: InfiniteData<Page, Cursor>): InfiniteData<Page, Cursor> {
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

export function deletePersistedPages(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}

/** Restores the pages persisted for `memberId` and keeps persisting queries whose `meta.isPersisted` is true. */
export async function openPageCache(storage: KeyValueStorage, memberId: string): Promise<PageCache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Screens disable their queries while offline and offer the retry themselves.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS, gcTime: Infinity },
    },
  });

  let isPurged = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    // A deletion must reach the disk even when the app is closed right after it.
    throttleTime: 0,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // The persister has no way to cancel a write that it has queued.
      setItem: (key, value) => (isPurged ? Promise.resolve() : storage.setItem(key, value)),
    },
  });
  const persistOptions = { queryClient, persister, buster: `${FORMAT_VERSION}:${memberId}` };

  // A failed restore discards the persisted pages, and the cache starts empty.
  await Promise.allSettled([persistQueryClientRestore({ ...persistOptions, maxAge: MAX_AGE_MS })]);
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const unsubscribe = persistQueryClientSubscribe({
    ...persistOptions,
    dehydrateOptions: {
      // The default would drop a page whose latest refresh failed, which is when it is needed.
      shouldDehydrateQuery: (query) => query.meta?.isPersisted === true && query.state.data !== undefined,
      serializeData: (data: unknown) => (isInfiniteData(data) ? keepFirstPage(data) : data),
    },
  });

  return {
    queryClient,
    purge: () => {
      isPurged = true;
      unsubscribe();
      return deletePersistedPages(storage);
    },
  };
}
