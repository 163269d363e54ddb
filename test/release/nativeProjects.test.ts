import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import { AndroidConfig } from 'expo/config-plugins.js';
import plist from 'plist';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getBuildNumber } from 'app/buildConfig';
import { RESOURCES } from 'app/locales/resources';
import { version } from '../../mobile/package.json';
import { resolveRepositoryPath } from '../../model/assets/paths';
import { listFiles, MOBILE_DIRECTORY, runExpoForRelease } from './releaseBuild';

const BUILD_NUMBER = getBuildNumber(version);
const LOCALES = [
  { iosDirectory: 'zh-Hans.lproj', androidDirectory: 'values-b+zh+Hans', strings: RESOURCES.zh.common },
  { iosDirectory: 'ja.lproj', androidDirectory: 'values-b+ja', strings: RESOURCES.ja.common },
];

// Prebuild runs on a copy, because it would overwrite a developer's native projects.
const workspaceDirectory = await mkdtemp(path.join(tmpdir(), 'songbough-prebuild-'));
const projectDirectory = path.join(workspaceDirectory, 'mobile');

beforeAll(async () => {
  await cp(MOBILE_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !['ios', 'android'].includes(path.relative(MOBILE_DIRECTORY, source)),
  });
  await cp(resolveRepositoryPath('tsconfig.base.json'), path.join(workspaceDirectory, 'tsconfig.base.json'));
  await symlink(resolveRepositoryPath('node_modules'), path.join(workspaceDirectory, 'node_modules'));
  await runExpoForRelease(['prebuild', '--no-install'], projectDirectory);
}, 600_000);

afterAll(() => rm(workspaceDirectory, { recursive: true }));

function readProjectFile(relativePath: string) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

test('release projects refuse to build with the development configuration', async () => {
  await expect(runExpoForRelease(['config'], projectDirectory, {})).rejects.toThrow(
    'APP_VARIANT is not "release"',
  );
});

describe('iOS', () => {
  async function readInfoPlist() {
    return plist.parse(await readProjectFile('ios/Songbough/Info.plist'));
  }

  test('asks for the microphone and for adding photos, and for no location, photo reading or tracking', async () => {
    const usageKeys = Object.keys(await readInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
  });

  test("strips the development client's local-network keys from release builds", async () => {
    expect(await readProjectFile('ios/Songbough.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('registers the icon font', async () => {
    expect((await readInfoPlist()).UIAppFonts).toEqual(['MaterialDesignIcons.ttf']);
  });

  test('has the build number of its version', async () => {
    expect((await readInfoPlist()).CFBundleVersion).toBe(String(BUILD_NUMBER));
  });

  test('has no background mode', async () => {
    expect((await readInfoPlist()).UIBackgroundModes).toBeUndefined();
  });

  test('allows no cleartext traffic', async () => {
    expect((await readInfoPlist()).NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test.each(LOCALES)('localises its name and prompts in $iosDirectory', async ({ iosDirectory, strings }) => {
    const content = await readProjectFile(`ios/Songbough/Supporting/${iosDirectory}/InfoPlist.strings`);

    for (const text of [strings.appName, ...Object.values(strings.permissionPrompts)])
      expect(content).toContain(text);
  });
});

describe('Android', () => {
  const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
    AndroidConfig.Manifest;
  let appManifest: AndroidConfig.Manifest.AndroidManifest;
  /** The app's manifest and those that Gradle merges into it from the linked libraries. */
  let manifests: AndroidConfig.Manifest.AndroidManifest['manifest'][];

  async function runAutolinking(command: string) {
    const args = [command, '--platform', 'android', '--json'];
    const { stdout } = await execa('expo-modules-autolinking', args, {
      cwd: MOBILE_DIRECTORY,
      preferLocal: true,
    });
    return JSON.parse(stdout);
  }

  async function listLibraryManifestPaths() {
    const expoModules = Object.values(await runAutolinking('search')).map((module) => module.path);
    const otherModules = Object.values((await runAutolinking('react-native-config')).dependencies).map(
      (module) => module.root,
    );
    const filePaths = await Promise.all([...expoModules, ...otherModules].map(listFiles));
    return filePaths
      .flat()
      .filter((filePath) => /android\/src\/(main|release)\/AndroidManifest\w*\.xml$/.test(filePath));
  }

  beforeAll(async () => {
    appManifest = await readAndroidManifestAsync(
      path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    );
    const libraryManifests = await Promise.all(
      (await listLibraryManifestPaths()).map(readAndroidManifestAsync),
    );
    manifests = [appManifest, ...libraryManifests].map(({ manifest }) => manifest);
  });

  test('has only the permissions that its features need, libraries included', () => {
    const declarations = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const removedNames = declarations
      .filter((declaration) => declaration['tools:node'] === 'remove')
      .map((declaration) => declaration['android:name']);
    const names = declarations
      .map((declaration) => declaration['android:name'])
      .filter((name) => !removedNames.includes(name));

    expect([...new Set(names)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has no foreground service, libraries included', () => {
    expect(JSON.stringify(manifests)).not.toContain('foregroundServiceType');
  });

  test('allows no cleartext traffic, libraries included', () => {
    expect(JSON.stringify(manifests)).not.toMatch(/usesCleartextTraffic":"true|networkSecurityConfig/);
  });

  test('requires Android 8, the first on which LiteRT loads', async () => {
    expect(await readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  test('has the build number of its version', async () => {
    expect(await readProjectFile('android/app/build.gradle')).toContain(`versionCode ${BUILD_NUMBER}\n`);
  });

  test.each(['uiMode', 'fontScale', 'locale'])('keeps its activity when %s changes', (configChange) => {
    const configChanges = getMainActivityOrThrow(appManifest).$['android:configChanges'];
    expect(configChanges?.split('|')).toContain(configChange);
  });

  test('is not mirrored by a right-to-left device language', async () => {
    expect(await readProjectFile('android/app/src/main/res/values/strings.xml')).toMatch(
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  test('keeps the garden out of cloud backups', () => {
    expect(getMainApplicationOrThrow(appManifest).$['android:allowBackup']).toBe('false');
  });

  test.each(LOCALES)('localises its name in $androidDirectory', async ({ androidDirectory, strings }) => {
    expect(await readProjectFile(`android/app/src/main/res/${androidDirectory}/strings.xml`)).toContain(
      strings.appName,
    );
  });
});
