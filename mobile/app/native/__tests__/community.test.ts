import * as SecureStore from 'expo-secure-store';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createCredentialStore } from 'app/community/credentialStore';
import { createCommunityAdapters } from 'app/native/community';

// Only the native modules are mocked, so that the libraries' own JavaScript runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setValueWithKeyAsync: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

async function subscribeToConnectivity() {
  const listener = jest.fn();
  createCommunityAdapters('https://api.invalid').subscribeToConnectivity(listener);
  await jest.advanceTimersByTimeAsync(120_000);
  return listener;
}

beforeEach(() => {
  // iOS reports no `isInternetReachable`, which is what starts the library's own check.
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  globalThis.fetch = jest.fn(() => new Promise<Response>(() => {}));
});

it('reports a connection without pinging any host', async () => {
  const listener = await subscribeToConnectivity();
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(globalThis.fetch).not.toHaveBeenCalled();
});

it.each([
  { isConnected: false, isOnline: false },
  { isConnected: null, isOnline: true },
])('reports isConnected $isConnected as isOnline $isOnline', async ({ isConnected, isOnline }) => {
  const listener = await subscribeToConnectivity();
  listener.mockClear();
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'unknown', isConnected });
  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

it('stores tokens in a keychain item that cannot move to another device', async () => {
  const { secureStorage } = createCommunityAdapters('https://api.invalid');
  await createCredentialStore(secureStorage).updateCredentials(() => ({ tokensToRevoke: ['secret'] }));
  expect(
    jest.requireMock('expo-secure-store/build/ExpoSecureStore').setValueWithKeyAsync,
  ).toHaveBeenCalledWith(expect.stringContaining('secret'), expect.any(String), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
