import { createFaultyDatabase, DISK_FULL_MESSAGE } from 'app/__tests__/support/faultyDatabase';
import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import { openTestStorage } from 'app/storage/__tests__/support';

test.each([
  ['ja', { language: 'ja', checklist: 'japan' }],
  ['zh', { language: 'zh', checklist: 'china' }],
  ['en', { language: 'zh', checklist: 'china' }],
])('defaults follow device language %s', async (deviceLanguageCode, expected) => {
  const { settings } = await openTestStorage(await openTestDatabase(), { deviceLanguageCode });
  expect(settings.getState()).toMatchObject(expected);
});

test('the checklist follows the language until it is chosen', async () => {
  const { settings } = await openTestStorage(await openTestDatabase());
  await settings.updateSettings({ language: 'ja' });
  expect(settings.getState().checklist).toBe('japan');
});

test('a chosen checklist survives a language change', async () => {
  const { settings } = await openTestStorage(await openTestDatabase());
  await settings.updateSettings({ checklist: 'china' });
  await settings.updateSettings({ language: 'ja' });
  expect(settings.getState().checklist).toBe('china');
});

test('settings survive a restart', async () => {
  const database = await openTestDatabase();
  const expected = {
    language: 'ja',
    checklist: 'both',
    qrDefault: true,
    rulesAcceptedVersion: 1,
    lastExportedAt: '2027-01-01T00:30:00+09:00',
  } as const;
  await (await openTestStorage(database)).settings.updateSettings(expected);
  expect((await openTestStorage(database)).settings.getState()).toEqual(expected);
});

test('a failed write leaves the settings unchanged', async () => {
  const database = createFaultyDatabase(await openTestDatabase());
  const { settings } = await openTestStorage(database);
  database.failWrites();
  await expect(settings.updateSettings({ language: 'ja' })).rejects.toThrow(DISK_FULL_MESSAGE);
  expect(settings.getState().language).toBe('zh');
});
