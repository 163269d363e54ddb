import { createFaultyDatabase, DISK_FULL_MESSAGE } from 'app/__tests__/support/faultyDatabase';
import { BULBUL, createSpecies, fixtureAssets, KINGFISHER } from 'app/__tests__/support/fixtureAssets';
import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import type { Database } from 'app/adapters/database';
import { createCatalogue } from 'app/domain/catalogue';
import type { Species } from 'app/domain/species';
import { createSession, openTestStorage } from 'app/storage/__tests__/support';

const MANY_SPECIES = [BULBUL, ...Array.from({ length: 999 }, (_, index) => createSpecies(`Avis n${index}`))];

function openWithSpecies(database: Database, species: readonly Species[]) {
  return openTestStorage(database, { catalogue: createCatalogue({ ...fixtureAssets.catalogue, species }) });
}

async function countSpeciesRows(database: Database) {
  return (await database.selectRows('SELECT id FROM species')).length;
}

test('opening does not wait for the species table', async () => {
  const database = await openTestDatabase();
  await openWithSpecies(database, MANY_SPECIES);
  expect(await countSpeciesRows(database)).toBe(0);
});

test('a confirmation does not wait for the species table', async () => {
  const { garden, search } = await openWithSpecies(await openTestDatabase(), MANY_SPECIES);
  const completionOrder: string[] = [];
  await Promise.all([
    search.prepareIndex().then(() => completionOrder.push('fill')),
    garden
      .confirmCandidate(createSession([BULBUL]), BULBUL.id)
      .then(() => completionOrder.push('confirmation')),
  ]);
  expect(completionOrder).toEqual(['confirmation', 'fill']);
});

test('an unchanged catalogue is not written again', async () => {
  const database = createFaultyDatabase(await openTestDatabase());
  await (await openWithSpecies(database, [BULBUL])).search.prepareIndex();
  const expectedWriteCount = database.getWriteCount();
  await (await openWithSpecies(database, [BULBUL])).search.prepareIndex();
  expect(database.getWriteCount()).toBe(expectedWriteCount);
});

test('a corrected name refills the table', async () => {
  const database = await openTestDatabase();
  await (await openWithSpecies(database, [BULBUL])).search.prepareIndex();
  await (await openWithSpecies(database, [{ ...BULBUL, commonNameZh: '白头翁' }])).search.prepareIndex();
  expect(await database.selectRows('SELECT common_name_zh FROM species')).toEqual([
    { common_name_zh: '白头翁' },
  ]);
});

test('a refill keeps the card of a removed species', async () => {
  const database = await openTestDatabase();
  const oldStorage = await openWithSpecies(database, [BULBUL]);
  await oldStorage.search.prepareIndex();
  await oldStorage.garden.confirmCandidate(createSession([BULBUL]), BULBUL.id);

  const { garden, search } = await openWithSpecies(database, [KINGFISHER]);
  await search.prepareIndex();

  expect(await garden.readAllCards()).toMatchObject([{ speciesId: BULBUL.id }]);
});

test('an interrupted fill is completed by the next attempt', async () => {
  const database = createFaultyDatabase(await openTestDatabase());
  const { search } = await openWithSpecies(database, MANY_SPECIES);
  database.failWriteAfter(4);
  await expect(search.prepareIndex()).rejects.toThrow(DISK_FULL_MESSAGE);
  await search.prepareIndex();
  expect(await countSpeciesRows(database)).toBe(1000);
});
