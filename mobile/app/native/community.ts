import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CommunityAdapters } from 'app/adapters/community';
import { createHttpCommunityApi } from 'app/community/httpCommunityApi';
import { createConnectivitySubscriber } from 'app/native/connectivity';
import { secureStorage } from 'app/native/secureStorage';

export function createCommunityAdapters(apiUrl: string): CommunityAdapters {
  return {
    api: createHttpCommunityApi({ baseURL: apiUrl }),
    secureStorage,
    plainStorage: AsyncStorage,
    subscribeToConnectivity: createConnectivitySubscriber(),
  };
}
