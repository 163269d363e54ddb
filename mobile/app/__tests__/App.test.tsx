import { fireEvent, screen } from '@testing-library/react-native';
import { BULBUL, fixtureAssets, WHITE_EYE } from 'app/__tests__/support/fixtureAssets';
import { renderApp } from 'app/__tests__/support/renderApp';
import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import { RESOURCES } from 'app/locales/resources';

const { zh } = RESOURCES;

function createOpenerThatFailsOnce() {
  return jest.fn(openTestDatabase).mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
}

test('opens on the Listen screen', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: zh.common.tabs.listen })).toBeOnTheScreen();
});

test('shows the number of cards under the Garden tab', async () => {
  await renderApp({ cards: [{ speciesId: BULBUL.id }, { speciesId: WHITE_EYE.id }] });

  expect(screen.getByText('鸟园 2')).toBeOnTheScreen();
});

test('hides the splash screen even when the database cannot be opened', async () => {
  const { adapters } = await renderApp({ adapters: { openDatabase: createOpenerThatFailsOnce() } });

  expect(adapters.device.hideSplashScreen).toHaveBeenCalled();
});

test('recovers from a database error on retry', async () => {
  await renderApp({ adapters: { openDatabase: createOpenerThatFailsOnce() } });

  fireEvent.press(screen.getByRole('button', { name: zh.common.retry }));

  expect(await screen.findByRole('heading', { name: zh.common.tabs.listen })).toBeOnTheScreen();
});

test('shows an error screen when a screen throws while rendering', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const loadFontLicences = () => {
    throw new Error('font licences are unreadable');
  };

  await renderApp({
    assets: { ...fixtureAssets, loadFontLicences },
    routes: [{ name: 'Licences', params: { topic: 'fonts' } }],
  });

  expect(screen.getByRole('heading', { name: zh.common.unexpectedError.title })).toBeOnTheScreen();
});
