import type { Database } from 'app/adapters/database';
import type { NameMatch, NoteMatch, SearchMatches } from 'app/domain/searchResults';
import { KEY_SEPARATOR, listNoteSpellings, normalizeSearchKey } from 'app/domain/searchText';
import type { Species } from 'app/domain/species';
import type { Connection } from 'app/storage/connection';
import { fillSpeciesTable } from 'app/storage/speciesTable';

/** Characters of a note excerpt that precede the match. */
const EXCERPT_LEAD_LENGTH = 6;
const EXCERPT_LENGTH = 80;

export interface SpeciesSearch {
  /** Fills the species table once. After a failure, the next call tries again. */
  readonly prepareIndex: () => Promise<void>;
  readonly findMatches: (query: string) => Promise<SearchMatches>;
}

async function selectNameMatches(database: Database, query: string): Promise<NameMatch[]> {
  const key = normalizeSearchKey(query);
  if (key === '') return [];

  return database.selectRows<NameMatch>(
    `SELECT id AS speciesId,
            CASE WHEN instr(search_text, ?) THEN 'exact'
                 WHEN instr(search_text, ?) OR instr(search_text, ?) THEN 'affix'
                 ELSE 'substring' END AS kind
     FROM species
     WHERE instr(search_text, ?)`,
    [KEY_SEPARATOR + key + KEY_SEPARATOR, KEY_SEPARATOR + key, key + KEY_SEPARATOR, key],
  );
}

async function selectNoteMatches(database: Database, query: string): Promise<NoteMatch[]> {
  if (query.trim() === '') return [];

  return database.selectRows<NoteMatch>(
    `WITH matches AS MATERIALIZED (
       SELECT species_id, instr(lower(note), lower(spelling.value)) AS match_index
       FROM cards CROSS JOIN json_each(?) AS spelling
     )
     SELECT species_id AS speciesId,
            iif(match_index > ${EXCERPT_LEAD_LENGTH} + 1, '…', '')
              || substr(note, max(1, match_index - ${EXCERPT_LEAD_LENGTH}), ${EXCERPT_LENGTH}) AS excerpt
     FROM matches JOIN cards USING (species_id)
     WHERE match_index > 0
     GROUP BY species_id`,
    [JSON.stringify(listNoteSpellings(query))],
  );
}

/** Searches in SQLite, off the JavaScript thread, over names that were normalized when the table was filled. */
export function createSpeciesSearch(connection: Connection, allSpecies: readonly Species[]): SpeciesSearch {
  let pendingFill: Promise<void> | null = null;

  function prepareIndex(): Promise<void> {
    pendingFill ??= fillSpeciesTable(connection, allSpecies).catch((error: unknown) => {
      pendingFill = null;
      throw error;
    });
    return pendingFill;
  }

  async function findMatches(query: string): Promise<SearchMatches> {
    await prepareIndex();
    return connection.runQuery(async (database) => ({
      names: await selectNameMatches(database, query),
      notes: await selectNoteMatches(database, query),
    }));
  }

  return { prepareIndex, findMatches };
}
