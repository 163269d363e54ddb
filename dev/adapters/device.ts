import type { Device } from 'app/adapters/device';

export function createDevice(): Device {
  return {
    getLanguageCode: () => new Intl.Locale(navigator.language).language,
    createUuid: () => crypto.randomUUID(),
    playSuccessHaptic: () => undefined,
    hideSplashScreen: () => undefined,
    openSystemSettings: async () =>
      window.alert("On a phone this opens the system settings. Here, use the browser's site settings."),
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  };
}
