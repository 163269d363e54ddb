import { AxiosError } from 'axios';
import { createHttpCommunityApi } from 'app/community/httpCommunityApi';

export function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      items.set(key, value);
    },
    removeItem: async (key: string) => {
      items.delete(key);
    },
  };
}

function createUnreachableApi() {
  return createHttpCommunityApi({
    adapter: () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
  });
}

/** In-memory device storage and connectivity. Without `api`, every request fails with a network error. */
export function createFakeCommunityAdapters(api = createUnreachableApi()) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  return {
    api,
    secureStorage: createMemoryStorage(),
    plainStorage: createMemoryStorage(),
    subscribeToConnectivity(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
