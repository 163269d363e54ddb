export interface Device {
  /** ISO 639 code of the device's first preferred language. */
  readonly getLanguageCode: () => string | null;
  readonly createUuid: () => string;
  readonly playSuccessHaptic: () => void;
  readonly hideSplashScreen: () => void;
  readonly openSystemSettings: () => Promise<void>;
  /** Rejects when no installed app handles `url`. */
  readonly openUrl: (url: string) => Promise<void>;
}
