import type { Connection } from 'app/storage/connection';

/** The script at index N takes `PRAGMA user_version` from N to N + 1. Released scripts never change. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE cards (
    id TEXT PRIMARY KEY,
    -- No foreign key: a card may be written before the species table is filled, and outlives its refills.
    species_id TEXT NOT NULL UNIQUE,
    unlocked INTEGER NOT NULL CHECK (unlocked IN (0, 1)),
    source TEXT NOT NULL CHECK (source IN ('mic', 'backup')),
    first_confirmed_at TEXT NOT NULL,
    confirm_count INTEGER NOT NULL CHECK (confirm_count >= 1),
    garden_page INTEGER NOT NULL CHECK (garden_page >= 0),
    slot INTEGER NOT NULL CHECK (slot BETWEEN 0 AND 29),
    updated_at TEXT NOT NULL,
    -- Last, so that reading the other columns skips the overflow pages of a long note.
    note TEXT NOT NULL,
    UNIQUE (garden_page, slot)
  ) STRICT;

  CREATE TABLE settings (
    name TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE species (
    id TEXT PRIMARY KEY,
    common_name_zh TEXT,
    common_name_ja TEXT,
    scientific_name TEXT NOT NULL,
    model_label TEXT NOT NULL,
    illustration_asset TEXT,
    pinyin TEXT,
    search_text TEXT NOT NULL
  ) STRICT;

  -- Holds one row while the species table is complete, and none while it is being filled.
  CREATE TABLE species_checksum (
    checksum INTEGER NOT NULL
  ) STRICT;
  `,
];

/** Applies each pending migration in its own transaction. Returns the version that the database had before. */
export async function migrateDatabase(
  connection: Connection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<number> {
  const [row] = await connection.runQuery((database) =>
    database.selectRows<{ user_version: number }>('PRAGMA user_version'),
  );
  if (!row) throw new Error('PRAGMA user_version returned no row');
  const initialVersion = row.user_version;
  if (initialVersion > migrations.length) {
    throw new Error(
      `user_version ${initialVersion} is newer than the supported version ${migrations.length}`,
    );
  }

  for (const [index, script] of migrations.entries()) {
    if (index < initialVersion) continue;
    await connection.runTransaction(async (database) => {
      await database.executeScript(script);
      await database.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return initialVersion;
}
