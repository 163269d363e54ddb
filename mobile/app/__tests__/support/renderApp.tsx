import { render, screen } from '@testing-library/react-native';
import { createFakeAudioAdapters } from 'app/__tests__/support/fakeAudio';
import { createFakeBackupFiles } from 'app/__tests__/support/fakeBackupFiles';
import { createFakeCommunityAdapters } from 'app/__tests__/support/fakeCommunity';
import { createFakeDevice } from 'app/__tests__/support/fakeDevice';
import { createFakeImageExporter } from 'app/__tests__/support/fakeImageExporter';
import { fixtureAssets } from 'app/__tests__/support/fixtureAssets';
import { type CardSeed, openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import type { Database } from 'app/adapters/database';
import { AppProviders } from 'app/AppProviders';
import type { BundledAssets } from 'app/assets/types';
import { type BuildConfig, parseBuildConfig } from 'app/buildConfig';
import type { Settings } from 'app/domain/settings';
import { RootNavigator } from 'app/navigation/RootNavigator';
import type { StackParams } from 'app/navigation/routes';
import type { Adapters } from 'app/services';

export interface RenderOptions {
  /** The tab to open, by the name of its root screen. */
  tab?: 'Listen' | 'Garden' | 'Plaza' | 'Settings';
  /** Screens above the tab's root screen. */
  routes?: { name: keyof StackParams; params?: object }[];
  cards?: readonly CardSeed[];
  settings?: Partial<Settings>;
  /** Replaces the database that `cards` and `settings` would seed. */
  database?: Database;
  /** Pass the adapters of an unmounted app to simulate a restart. */
  adapters?: Partial<Adapters>;
  assets?: BundledAssets;
  config?: Partial<BuildConfig>;
}

/** Mounts the whole app on fakes and real SQLite, and waits for its first screen. */
export async function renderApp(options: RenderOptions = {}) {
  const { tab = 'Listen', routes = [], cards = [], assets = fixtureAssets } = options;
  const database = options.database ?? (await openSeededDatabase(cards, options.settings));
  const fakes = {
    audio: createFakeAudioAdapters(),
    openDatabase: async () => database,
    backupFiles: createFakeBackupFiles(),
    community: createFakeCommunityAdapters(),
    imageExporter: createFakeImageExporter(),
    device: createFakeDevice(),
  };
  const adapters = { ...fakes, ...options.adapters } as typeof fakes;
  const config = { ...parseBuildConfig({}, '1.0.0'), ...options.config };

  const { unmount } = render(
    <AppProviders adapters={adapters} assets={assets} config={config}>
      <RootNavigator
        initialState={{ routes: [{ name: `${tab}Tab`, state: { routes: [{ name: tab }, ...routes] } }] }}
      />
    </AppProviders>,
  );
  await screen.findAllByRole('heading');
  return { adapters, database, unmount };
}
