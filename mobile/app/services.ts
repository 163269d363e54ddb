import { createContext } from 'react';
import type { AudioAdapters } from 'app/adapters/audio';
import type { BackupFiles } from 'app/adapters/backupFiles';
import type { CommunityAdapters } from 'app/adapters/community';
import type { Database } from 'app/adapters/database';
import type { Device } from 'app/adapters/device';
import type { ImageExporter } from 'app/adapters/imageExporter';
import type { BundledAssets } from 'app/assets/types';
import type { BuildConfig } from 'app/buildConfig';
import type { Catalogue } from 'app/domain/catalogue';
import { useRequiredContext } from 'app/useRequiredContext';

/** The device abilities that an entry point hands to the app. */
export interface Adapters {
  readonly audio: AudioAdapters;
  readonly openDatabase: () => Promise<Database>;
  readonly backupFiles: BackupFiles;
  readonly community: CommunityAdapters;
  readonly imageExporter: ImageExporter;
  readonly device: Device;
}

export interface Services {
  readonly adapters: Adapters;
  readonly assets: BundledAssets;
  readonly catalogue: Catalogue;
  readonly config: BuildConfig;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
