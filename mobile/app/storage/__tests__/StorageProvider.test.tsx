import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFaultyDatabase } from 'app/__tests__/support/faultyDatabase';
import { fixtureCatalogue } from 'app/__tests__/support/fixtureAssets';
import { renderApp } from 'app/__tests__/support/renderApp';
import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import { RESOURCES } from 'app/locales/resources';

const { zh } = RESOURCES;

test('a failed migration is reported, and Retry opens the app', async () => {
  const database = createFaultyDatabase(await openTestDatabase());
  database.failWriteAfter(1);
  await renderApp({ tab: 'Settings', database });
  expect(screen.getByText(zh.common.databaseError.title)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: zh.common.retry }));

  expect(await screen.findByText(zh.backup.export.action)).toBeOnTheScreen();
});

test('the species table is filled after launch', async () => {
  const { database } = await renderApp({ tab: 'Settings' });
  await waitFor(async () => {
    expect(await database.selectRows('SELECT id FROM species')).toHaveLength(fixtureCatalogue.species.length);
  });
});
