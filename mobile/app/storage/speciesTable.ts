import type { Database } from 'app/adapters/database';
import { buildSearchText, SEARCH_TEXT_VERSION } from 'app/domain/searchText';
import type { Species } from 'app/domain/species';
import { splitIntoBatches } from 'app/storage/batches';
import type { Connection } from 'app/storage/connection';

/** The multiplier of the sdbm hash. */
const HASH_MULTIPLIER = 65_599;

function listCatalogueValues(species: Species): (string | null)[] {
  return [
    species.id,
    species.commonNameZh,
    species.commonNameJa,
    species.scientificName,
    species.modelLabel,
    species.illustrationAsset,
    species.pinyin,
  ];
}

/** A 32-bit polynomial hash of every value that the table is built from. */
function computeChecksum(allSpecies: readonly Species[]): number {
  let checksum = SEARCH_TEXT_VERSION;
  for (const species of allSpecies) {
    const text = listCatalogueValues(species).join();
    for (let index = 0; index < text.length; index += 1) {
      checksum = (checksum * HASH_MULTIPLIER + text.charCodeAt(index)) | 0;
    }
  }
  return checksum;
}

function insertSpecies(database: Database, batch: readonly Species[]): Promise<void> {
  return database.executeStatement(
    `INSERT INTO species
       (id, common_name_zh, common_name_ja, scientific_name, model_label, illustration_asset, pinyin, search_text)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6, value ->> 7
     FROM json_each(?)`,
    [JSON.stringify(batch.map((species) => [...listCatalogueValues(species), buildSearchText(species)]))],
  );
}

/**
 * Makes the species table equal to `allSpecies`, unless it already is. Each batch is queued separately, so
 * another write waits for one batch at most. The checksum is written last, so an interrupted fill restarts.
 */
export async function fillSpeciesTable(
  connection: Connection,
  allSpecies: readonly Species[],
): Promise<void> {
  const [stored] = await connection.runQuery((database) =>
    database.selectRows<{ checksum: number }>('SELECT checksum FROM species_checksum'),
  );
  const checksum = computeChecksum(allSpecies);
  if (stored?.checksum === checksum) return;

  await connection.runTransaction((database) =>
    database.executeScript('DELETE FROM species_checksum; DELETE FROM species;'),
  );
  for (const batch of splitIntoBatches(allSpecies)) {
    await connection.runQuery((database) => insertSpecies(database, batch));
  }
  await connection.runQuery((database) =>
    database.executeStatement('INSERT INTO species_checksum (checksum) VALUES (?)', [checksum]),
  );
}
