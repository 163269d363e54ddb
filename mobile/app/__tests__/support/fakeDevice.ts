import { randomUUID } from 'node:crypto';

export function createFakeDevice(languageCode = 'zh') {
  return {
    getLanguageCode: () => languageCode,
    createUuid: (): string => randomUUID(),
    playSuccessHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
    openSystemSettings: jest.fn(async () => undefined),
    openUrl: jest.fn(async (_url: string) => undefined),
  };
}
