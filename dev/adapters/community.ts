import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CommunityAdapters } from 'app/adapters/community';
import { createHttpCommunityApi } from 'app/community/httpCommunityApi';
import { createConnectivitySubscriber } from 'app/native/connectivity';

export function createCommunityAdapters(apiUrl: string): CommunityAdapters {
  return {
    api: createHttpCommunityApi({ baseURL: apiUrl }),
    // A browser has no keychain, so the preview keeps tokens in localStorage.
    secureStorage: AsyncStorage,
    plainStorage: AsyncStorage,
    subscribeToConnectivity: createConnectivitySubscriber(),
  };
}
