import { readFileSync } from 'node:fs';
import path from 'node:path';
import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import { importFile, openGarden, openTestStorage } from 'app/storage/__tests__/support';

// Users hold files like these fixtures. Never edit or regenerate one: add a fixture for each new version.
function readFixture(fileName: string) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

const VERSION_1_RECORDS = [
  {
    speciesId: 'pycnonotus-sinensis',
    firstConfirmedAt: '2026-05-03T06:30:00+08:00',
    confirmCount: 3,
    note: '清晨在池塘边。\n\n叫声像“巧克力”🐦',
    gardenPage: 0,
    slot: 0,
  },
  {
    speciesId: 'zosterops-japonicus',
    firstConfirmedAt: '2027-01-01T00:30:00+09:00',
    confirmCount: 1,
    note: '初詣の帰り、椿の枝で。',
    gardenPage: 0,
    slot: 29,
  },
  {
    speciesId: 'alcedo-atthis',
    firstConfirmedAt: '2025-11-20T16:05:09+08:00',
    confirmCount: 12,
    note: '',
    gardenPage: 1,
    slot: 4,
  },
];

test('a version 1 backup imports every record', async () => {
  const garden = await openGarden();
  await importFile(garden, readFixture('backup-v1.json'));
  expect(await garden.readAllCards()).toMatchObject(VERSION_1_RECORDS);
});

describe('a version 1 database', () => {
  async function openFixture() {
    return openTestStorage(await openTestDatabase(readFixture('garden-v1.db')));
  }

  test('keeps every record', async () => {
    const { garden } = await openFixture();
    expect(await garden.readAllCards()).toMatchObject(VERSION_1_RECORDS);
  });

  test('keeps the unlock state of each card', async () => {
    const { garden } = await openFixture();
    expect(garden.getState().unlockedSpeciesIds).toEqual(['pycnonotus-sinensis', 'zosterops-japonicus']);
  });

  test('keeps the settings', async () => {
    const { settings } = await openFixture();
    expect(settings.getState()).toMatchObject({
      language: 'ja',
      checklist: 'both',
      qrDefault: true,
      rulesAcceptedVersion: 1,
      lastExportedAt: '2027-01-08T21:00:00+09:00',
    });
  });
});
