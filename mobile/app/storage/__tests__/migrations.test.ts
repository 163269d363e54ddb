import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFaultyDatabase, DISK_FULL_MESSAGE } from 'app/__tests__/support/faultyDatabase';
import { BULBUL } from 'app/__tests__/support/fixtureAssets';
import { openSeededDatabase } from 'app/__tests__/support/seedDatabase';
import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import type { Database } from 'app/adapters/database';
import { openTestStorage } from 'app/storage/__tests__/support';
import { createConnection } from 'app/storage/connection';
import { migrateDatabase, MIGRATIONS } from 'app/storage/migrations';

const LATER_MIGRATIONS = [
  ...MIGRATIONS,
  "ALTER TABLE cards ADD COLUMN title TEXT; UPDATE cards SET title = note, note = '';",
];
const MIGRATION_WRITES = ['BEGIN', 'the script', 'user_version', 'COMMIT'].map((name, index) => ({
  name,
  index,
}));

function openDatabaseWithCard() {
  return openSeededDatabase([{ speciesId: BULBUL.id, note: '池塘边' }]);
}

async function dumpDatabase(database: Database) {
  return {
    version: await database.selectRows('PRAGMA user_version'),
    schema: await database.selectRows('SELECT sql FROM sqlite_schema'),
    cards: await database.selectRows('SELECT * FROM cards'),
  };
}

test('isNewDatabase is true on the first launch only', async () => {
  const database = await openTestDatabase();
  expect((await openTestStorage(database)).isNewDatabase).toBe(true);
  expect((await openTestStorage(database)).isNewDatabase).toBe(false);
});

test('only pending migrations are applied', async () => {
  const database = await openDatabaseWithCard();
  await migrateDatabase(createConnection(database), LATER_MIGRATIONS);
  expect(await dumpDatabase(database)).toMatchObject({
    version: [{ user_version: LATER_MIGRATIONS.length }],
    cards: [{ title: '池塘边' }],
  });
});

test.each(MIGRATION_WRITES)(
  'an upgrade that fails at $name leaves the previous version whole',
  async ({ index }) => {
    const database = createFaultyDatabase(await openDatabaseWithCard());
    const expected = await dumpDatabase(database);
    database.failWriteAfter(index);
    await expect(migrateDatabase(createConnection(database), LATER_MIGRATIONS)).rejects.toThrow(
      DISK_FULL_MESSAGE,
    );
    expect(await dumpDatabase(database)).toEqual(expected);
  },
);

test.each(MIGRATION_WRITES)('a first launch that fails at $name can be repeated', async ({ index }) => {
  const database = createFaultyDatabase(await openTestDatabase());
  database.failWriteAfter(index);
  await expect(openTestStorage(database)).rejects.toThrow(DISK_FULL_MESSAGE);
  expect((await openTestStorage(database)).isNewDatabase).toBe(true);
});

test('a database of a newer version is refused and left unchanged', async () => {
  const database = await openDatabaseWithCard();
  await migrateDatabase(createConnection(database), LATER_MIGRATIONS);
  const expected = await dumpDatabase(database);
  await expect(openTestStorage(database)).rejects.toThrow('is newer than');
  expect(await dumpDatabase(database)).toEqual(expected);
});

test('a corrupt database file is refused and not recreated', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'songbough-'));
  const databasePath = path.join(directory, 'garden.db');
  const content = 'corrupt '.repeat(1024);
  writeFileSync(databasePath, content);
  try {
    await expect(openTestStorage(await openTestDatabase(databasePath))).rejects.toMatchObject({
      code: 'SQLITE_NOTADB',
    });
    expect(readFileSync(databasePath, 'utf8')).toBe(content);
  } finally {
    rmSync(directory, { recursive: true });
  }
});
