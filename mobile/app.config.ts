// Expo transpiles this file alone; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import { getBuildNumber, isReleaseBuild, LINK_SCHEME, parseBuildConfig } from './app/buildConfig';
import { common as ja } from './app/locales/ja/common';
import { common as zh } from './app/locales/zh/common';
import { PALETTES } from './app/theme/palette';
import { hasNativeProject } from './nativeProjects';
import { version } from './package.json';

const APPLICATION_ID = 'app.songbough';
const GENERATED_DIRECTORY = './app/assets/generated';
/** LiteRT 1.4.0 is loaded at launch and links `strtod_l`, which Android 7 lacks. */
const ANDROID_MIN_SDK_VERSION = 26;

function createSystemStrings({
  appName,
  permissionPrompts,
}: typeof ja): Record<string, Record<string, string>> {
  return {
    ios: {
      CFBundleDisplayName: appName,
      NSMicrophoneUsageDescription: permissionPrompts.microphone,
      NSPhotoLibraryAddUsageDescription: permissionPrompts.addPhoto,
    },
    android: { app_name: appName },
  };
}

/** By default Android recreates the activity when the font size changes, which discards unsaved input. */
function withFontScaleHandling(expoConfig: ExpoConfig): ExpoConfig {
  return withAndroidManifest(expoConfig, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const configChanges = new Set(attributes['android:configChanges']?.split('|')).add('fontScale');
    attributes['android:configChanges'] = [...configChanges].join('|');
    return mod;
  });
}

const isRelease = isReleaseBuild(process.env);
// A development build installs beside the release, so it cannot replace a real garden.
const applicationId = isRelease ? APPLICATION_ID : `${APPLICATION_ID}.dev`;

// The native build evaluates this file again. Without the release variables it would embed the development API address.
if (!isRelease && hasNativeProject(__dirname, APPLICATION_ID)) {
  throw new Error(
    'The native projects were generated for a release, but APP_VARIANT is not "release". ' +
      'Set the release variables in mobile/.env.local, or delete mobile/ios and mobile/android.',
  );
}

const config: ExpoConfig = {
  name: 'Songbough',
  slug: 'songbough',
  version,
  scheme: LINK_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${GENERATED_DIRECTORY}/icon.png`,
  locales: { 'zh-Hans': createSystemStrings(zh), ja: createSystemStrings(ja) },
  extra: { buildConfig: parseBuildConfig(process.env, version) },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: applicationId,
    buildNumber: String(getBuildNumber(version)),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
    },
  },
  android: {
    package: applicationId,
    versionCode: getBuildNumber(version),
    // The garden is local: it does not go to the user's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${GENERATED_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${GENERATED_DIRECTORY}/monochrome-icon.png`,
      backgroundColor: PALETTES.light.paper,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    // Registers the icon font with iOS, so that the first frame has its icons.
    '@react-native-vector-icons/material-design-icons',
    [
      'expo-audio',
      { microphonePermission: zh.permissionPrompts.microphone, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { android: { minSdkVersion: ANDROID_MIN_SDK_VERSION } }],
    ['expo-dev-client', { addGeneratedScheme: !isRelease }],
    // A right-to-left device language would mirror the birds' positions but not the painted tree.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      {
        photosPermission: false,
        savePhotosPermission: zh.permissionPrompts.addPhoto,
        granularPermissions: [],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${GENERATED_DIRECTORY}/splash-icon.png`,
        imageWidth: 180,
        backgroundColor: PALETTES.light.paper,
        dark: { backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      'react-native-audio-api',
      { iosBackgroundMode: false, androidForegroundService: false, androidPermissions: [] },
    ],
  ],
};

export default withFontScaleHandling(config);
