import { notificationAsync } from 'expo-haptics';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import { createDevice } from 'app/native/device';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ja' }, { languageCode: 'zh' }],
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('the splash screen stays after the device is created', () => {
  createDevice();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen is hidden on request', () => {
  createDevice().hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the language is the first preferred one', () => {
  expect(createDevice().getLanguageCode()).toBe('ja');
});

test('a UUID comes from the native module, because Hermes has no crypto global', () => {
  expect(createDevice().createUuid()).toBe('native-uuid');
});

test('the haptic is the success pattern', () => {
  createDevice().playSuccessHaptic();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test("the app's page in the system settings is opened", async () => {
  await createDevice().openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('opening a URL that no app handles rejects', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));
  await expect(createDevice().openUrl('mailto:team@example.org')).rejects.toThrow('No Activity found');
});
