import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from 'app/native/database';

const mockDatabase = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockDatabase) }));

test('opens the file name that released versions use', async () => {
  await openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('garden.db');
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
