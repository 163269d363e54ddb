// Mounts `mobile/index.ts` with its real adapters and assets. Only the libraries' native modules are mocked.
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { RESOURCES } from 'app/locales/resources';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///bundle/model.tflite' }) }) },
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { buildConfig: jest.requireActual('app/buildConfig').parseBuildConfig({}, '9.8.7') } },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'ja' }] }));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const database = await jest.requireActual('app/__tests__/support/testDatabase').openTestDatabase();
    return {
      execAsync: database.executeScript,
      runAsync: database.executeStatement,
      getAllAsync: database.selectRows,
    };
  },
}));
jest.mock('react-native-audio-api', () => ({ AudioManager: { disableSessionManagement: jest.fn() } }));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(() => new Promise(() => undefined)),
}));

const { ja } = RESOURCES;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  jest.requireActual('../../mobile/index');
});

beforeEach(async () => {
  // Expo first registers a placeholder under the same name.
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  await screen.findAllByRole('heading');
});

test("opens on Listen in the device's language", () => {
  expect(screen.getByRole('heading', { name: ja.common.tabs.listen })).toBeOnTheScreen();
});

test('loads the bundled model from a file URI, without delegates', async () => {
  await waitFor(() =>
    expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///bundle/model.tflite' }, []),
  );
});

test.each(['garden', 'plaza', 'settings'] as const)('opens the %s tab', async (tab) => {
  fireEvent.press(screen.getByText(ja.common.tabs[tab]));

  expect(await screen.findByRole('heading', { name: ja[tab].title })).toBeOnTheScreen();
});

test('shows the version from the app manifest', async () => {
  fireEvent.press(screen.getByText(ja.common.tabs.settings));

  expect(await screen.findByText('バージョン 9.8.7')).toBeOnTheScreen();
});
