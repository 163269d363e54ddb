import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { Device } from 'app/adapters/device';

/** Keeps the splash screen visible until `hideSplashScreen` is called. */
export function createDevice(): Device {
  void SplashScreen.preventAutoHideAsync();

  return {
    getLanguageCode: () => getLocales()[0].languageCode,
    createUuid: () => randomUUID(),
    // A device without a vibrator rejects the request; the animation conveys the same event.
    playSuccessHaptic: () => void notificationAsync(NotificationFeedbackType.Success).catch(() => undefined),
    hideSplashScreen: () => SplashScreen.hide(),
    openSystemSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
