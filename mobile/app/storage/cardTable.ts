import type { Database, SqlValue } from 'app/adapters/database';
import type { Card, CardSummary, GardenPosition } from 'app/domain/card';
import type { SpeciesId } from 'app/domain/species';
import { splitIntoBatches } from 'app/storage/batches';

type Row<Fields> = Omit<Fields, 'unlocked'> & { readonly unlocked: 0 | 1 };

const SUMMARY_COLUMNS = `id, species_id AS speciesId, unlocked, source, first_confirmed_at AS firstConfirmedAt,
  confirm_count AS confirmCount, garden_page AS gardenPage, slot`;

async function selectCards(database: Database, clause: string, parameters: SqlValue[] = []): Promise<Card[]> {
  const rows = await database.selectRows<Row<Card>>(
    `SELECT ${SUMMARY_COLUMNS}, updated_at AS updatedAt, note FROM cards ${clause}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, unlocked: row.unlocked === 1 }));
}

export async function selectCardSummaries(database: Database): Promise<CardSummary[]> {
  const rows = await database.selectRows<Row<CardSummary>>(`SELECT ${SUMMARY_COLUMNS} FROM cards`);
  return rows.map((row) => ({ ...row, unlocked: row.unlocked === 1 }));
}

export function selectAllCards(database: Database): Promise<Card[]> {
  return selectCards(database, 'ORDER BY garden_page, slot');
}

export async function selectCard(database: Database, speciesId: SpeciesId): Promise<Card | undefined> {
  const [card] = await selectCards(database, 'WHERE species_id = ?', [speciesId]);
  return card;
}

export async function selectCardAtPosition(
  database: Database,
  { gardenPage, slot }: GardenPosition,
): Promise<Card | undefined> {
  const [card] = await selectCards(database, 'WHERE garden_page = ? AND slot = ?', [gardenPage, slot]);
  return card;
}

/** Inserts each card, or updates the card of the same species. Rejects when another card has its position. */
export async function upsertCards(database: Database, cards: readonly Card[]): Promise<void> {
  for (const batch of splitIntoBatches(cards)) {
    await database.executeStatement(
      `INSERT INTO cards
         (id, species_id, unlocked, source, first_confirmed_at, confirm_count, garden_page, slot, updated_at, note)
       SELECT value ->> 'id', value ->> 'speciesId', value ->> 'unlocked', value ->> 'source',
              value ->> 'firstConfirmedAt', value ->> 'confirmCount', value ->> 'gardenPage', value ->> 'slot',
              value ->> 'updatedAt', value ->> 'note'
       FROM json_each(?)
       WHERE true -- Without a WHERE clause, SQLite parses ON as a join constraint.
       ON CONFLICT (species_id) DO UPDATE SET
         unlocked = excluded.unlocked,
         source = excluded.source,
         first_confirmed_at = excluded.first_confirmed_at,
         confirm_count = excluded.confirm_count,
         garden_page = excluded.garden_page,
         slot = excluded.slot,
         updated_at = excluded.updated_at,
         note = excluded.note`,
      [JSON.stringify(batch)],
    );
  }
}

export function updateNote(
  database: Database,
  speciesId: SpeciesId,
  note: string,
  updatedAt: string,
): Promise<void> {
  return database.executeStatement('UPDATE cards SET note = ?, updated_at = ? WHERE species_id = ?', [
    note,
    updatedAt,
    speciesId,
  ]);
}

export function deleteCardRow(database: Database, speciesId: SpeciesId): Promise<void> {
  return database.executeStatement('DELETE FROM cards WHERE species_id = ?', [speciesId]);
}
