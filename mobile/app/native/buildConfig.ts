import Constants from 'expo-constants';
import type { BuildConfig } from 'app/buildConfig';

/** Returns the configuration that `app.config.ts` embedded at build time. */
export function readBuildConfig(): BuildConfig {
  const buildConfig = Constants.expoConfig?.extra?.buildConfig as BuildConfig | undefined;
  if (!buildConfig) throw new Error('expoConfig.extra.buildConfig is missing from the app manifest');
  return buildConfig;
}
