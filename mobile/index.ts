import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { App } from 'app/App';
import { bundledAssets } from 'app/assets/bundledAssets';
import { createAudioAdapters } from 'app/native/audio';
import { createBackupFiles } from 'app/native/backupFiles';
import { readBuildConfig } from 'app/native/buildConfig';
import { createCommunityAdapters } from 'app/native/community';
import { openDatabase } from 'app/native/database';
import { createDevice } from 'app/native/device';
import { createImageExporter } from 'app/native/imageExporter';
import type { Adapters } from 'app/services';

const config = readBuildConfig();

const adapters: Adapters = {
  audio: createAudioAdapters(),
  openDatabase,
  backupFiles: createBackupFiles(),
  community: createCommunityAdapters(config.apiUrl),
  imageExporter: createImageExporter(),
  device: createDevice(),
};

function PhoneApp(): ReactElement {
  return createElement(App, { adapters, assets: bundledAssets, config });
}

registerRootComponent(PhoneApp);
