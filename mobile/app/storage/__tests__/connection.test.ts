import { openTestDatabase } from 'app/__tests__/support/testDatabase';
import type { Database } from 'app/adapters/database';
import { createConnection } from 'app/storage/connection';

async function openConnection() {
  const database = await openTestDatabase();
  await database.executeScript('CREATE TABLE numbers (value INTEGER)');
  return createConnection(database);
}

function selectNumbers(database: Database) {
  return database.selectRows('SELECT value FROM numbers');
}

async function insertThenFail(database: Database) {
  await database.executeStatement('INSERT INTO numbers VALUES (1)');
  await new Promise((resolve) => setTimeout(resolve));
  throw new Error('task failed');
}

test('a query issued during a transaction does not see its uncommitted rows', async () => {
  const connection = await openConnection();
  let pendingRows;
  const transaction = connection.runTransaction((database) => {
    const insertion = insertThenFail(database);
    pendingRows = connection.runQuery(selectNumbers);
    return insertion;
  });
  await expect(transaction).rejects.toThrow('task failed');
  expect(await pendingRows).toEqual([]);
});

test('a rollback does not discard a concurrent transaction', async () => {
  const connection = await openConnection();
  await Promise.allSettled([
    connection.runTransaction(insertThenFail),
    connection.runTransaction((database) => database.executeStatement('INSERT INTO numbers VALUES (2)')),
  ]);
  expect(await connection.runQuery(selectNumbers)).toEqual([{ value: 2 }]);
});

test('the original error is reported when SQLite has already rolled back', async () => {
  const connection = await openConnection();
  const transaction = connection.runTransaction(async (database) => {
    await database.executeScript('ROLLBACK');
    throw new Error('disk I/O error');
  });
  await expect(transaction).rejects.toThrow('disk I/O error');
});
