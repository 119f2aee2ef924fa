import { openSqlJsDatabase } from '@test/support/sqlJsDatabase';

import { NewerDatabaseError, openDatabase } from './database';
import type { SqlDatabase } from './sql';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';
const ADD_COLUMN = "ALTER TABLE notes ADD COLUMN author TEXT DEFAULT 'me'";

async function readVersion(connection: SqlDatabase) {
  return (await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []))?.user_version;
}

async function createVersion1() {
  const connection = await openSqlJsDatabase();
  const database = await openDatabase(connection, [CREATE_NOTES]);
  await connection.runAsync('INSERT INTO notes VALUES (?)', ['Saturn']);
  return { connection, database };
}

test('a new database gets every migration', async () => {
  const connection = await openSqlJsDatabase();

  await openDatabase(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await readVersion(connection)).toBe(2);
  expect(await connection.getAllAsync('SELECT author FROM notes', [])).toEqual([]);
});

test('an older database gets only the missing migrations and keeps its rows', async () => {
  const { connection } = await createVersion1();

  const database = await openDatabase(connection, [CREATE_NOTES, ADD_COLUMN]);

  expect(await database.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'Saturn', author: 'me' }]);
});

test('a migration that fails halfway changes neither the rows, the schema nor the version', async () => {
  const { connection } = await createVersion1();
  const failingMigration = `${ADD_COLUMN}; DELETE FROM notes; SELECT * FROM missing_table`;

  await expect(openDatabase(connection, [CREATE_NOTES, failingMigration])).rejects.toThrow('missing_table');

  expect(await readVersion(connection)).toBe(1);
  expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'Saturn' }]);
});

test('the migrations before a failing one stay applied', async () => {
  const connection = await openSqlJsDatabase();

  await expect(openDatabase(connection, [CREATE_NOTES, ADD_COLUMN, 'INVALID'])).rejects.toThrow();

  expect(await readVersion(connection)).toBe(2);
});

test('a newer database is refused and left as it is', async () => {
  const { connection } = await createVersion1();
  await connection.execAsync('PRAGMA user_version = 2');
  const fileBefore = connection.exportFile();

  await expect(openDatabase(connection, [CREATE_NOTES])).rejects.toThrow(NewerDatabaseError);

  expect(connection.exportFile()).toEqual(fileBefore);
});

test('a read that starts during a transaction does not see rows that are rolled back', async () => {
  const { database } = await createVersion1();

  const transaction = database.runTransaction(async (connection) => {
    await connection.runAsync('INSERT INTO notes VALUES (?)', ['Mars']);
    await new Promise((resolve) => setTimeout(resolve, 0));
    throw new Error('Injected fault');
  });
  const rows = database.getAllAsync('SELECT text FROM notes', []);

  await expect(transaction).rejects.toThrow('Injected fault');
  expect(await rows).toEqual([{ text: 'Saturn' }]);
});

test('a full database reports its own error, and accepts the next write', async () => {
  const { connection, database } = await createVersion1();
  await connection.execAsync('PRAGMA max_page_count = 3');
  const insertNote = (text: string) =>
    database.runTransaction((transaction) => transaction.runAsync('INSERT INTO notes VALUES (?)', [text]));

  await expect(insertNote('x'.repeat(100_000))).rejects.toThrow('database or disk is full');
  await insertNote('Mars');

  expect(await database.getAllAsync('SELECT text FROM notes', [])).toEqual([
    { text: 'Saturn' },
    { text: 'Mars' },
  ]);
});
