import type { Database } from 'app/adapters/database';

const mockDatabase = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };
const mockOpenDatabaseAsync = jest.fn(async () => mockDatabase);
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabaseAsync }));

let openDatabase: () => Promise<Database>;

beforeEach(() => {
  jest.clearAllMocks();
  jest.isolateModules(() => {
    ({ openDatabase } = jest.requireActual('app/native/database'));
  });
});

test('opens the file name that released versions use', async () => {
  await openDatabase();
  expect(mockOpenDatabaseAsync).toHaveBeenCalledWith('garden.db');
});

test('a remounted app reuses the handle, whose garbage collection would close the connection', async () => {
  await Promise.all([openDatabase(), openDatabase()]);
  expect(mockOpenDatabaseAsync).toHaveBeenCalledTimes(1);
});

test('a failed open is retried by the next call', async () => {
  mockOpenDatabaseAsync.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  await expect(openDatabase()).rejects.toThrow('SQLITE_CANTOPEN');
  await openDatabase();
  expect(mockOpenDatabaseAsync).toHaveBeenCalledTimes(2);
});

test('runs a script with execAsync, because runAsync ignores all statements but the first', async () => {
  await (await openDatabase()).executeScript('DELETE FROM a; DELETE FROM b;');
  expect(mockDatabase.execAsync).toHaveBeenCalledWith('DELETE FROM a; DELETE FROM b;');
});

test('binds the parameters of a statement', async () => {
  await (await openDatabase()).executeStatement('INSERT INTO a VALUES (?, ?)', ["it's", null]);
  expect(mockDatabase.runAsync).toHaveBeenCalledWith('INSERT INTO a VALUES (?, ?)', ["it's", null]);
});

test('rejects when a statement fails', async () => {
  mockDatabase.runAsync.mockRejectedValueOnce(new Error('database or disk is full'));
  await expect((await openDatabase()).executeStatement('DELETE FROM a')).rejects.toThrow('disk is full');
});
