import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { BackHandler } from 'react-native';
import { App } from 'app/App';
import { bundledAssets } from 'app/assets/bundledAssets';
import { parseBuildConfig } from 'app/buildConfig';
import type { Adapters } from 'app/services';
import { version } from '../mobile/package.json';
import { createAudioAdapters } from './adapters/audio';
import { createBackupFiles } from './adapters/backupFiles';
import { createCommunityAdapters } from './adapters/community';
import { openDatabase } from './adapters/database';
import { createDevice } from './adapters/device';
import { createImageExporter } from './adapters/imageExporter';

/** Mounts the app on browser adapters. `environment` holds the build variables, such as `API_URL`. */
export function mountApp(environment: Readonly<Record<string, string | undefined>>): void {
  const config = parseBuildConfig(environment, version);
  const adapters: Adapters = {
    audio: createAudioAdapters(),
    openDatabase,
    backupFiles: createBackupFiles(),
    community: createCommunityAdapters(config.apiUrl),
    imageExporter: createImageExporter(),
    device: createDevice(),
  };

  // A browser has no hardware back button, and react-native-web logs an error for each subscription to it.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  registerRootComponent(() => createElement(App, { adapters, assets: bundledAssets, config }));
}
