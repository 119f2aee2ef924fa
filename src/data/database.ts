import { createTaskQueue } from '@/domain/taskQueue';

import type { SqlDatabase } from './sql';

/** A writable database. Operations run one at a time, so none sees another's uncommitted rows. */
export interface Database extends Pick<SqlDatabase, 'getAllAsync' | 'getFirstAsync'> {
  /** Commits when `task` resolves and rolls back when it rejects. `task` must query through its argument. */
  runTransaction<Result>(task: (transaction: SqlDatabase) => Promise<Result>): Promise<Result>;
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database user_version ${storedVersion} is newer than the supported version ${supportedVersion}`);
  }
}

function serializeAccess(connection: SqlDatabase): Database {
  const enqueue = createTaskQueue();

  return {
    getAllAsync: (sql, parameters) => enqueue(() => connection.getAllAsync(sql, parameters)),
    getFirstAsync: (sql, parameters) => enqueue(() => connection.getFirstAsync(sql, parameters)),
    runTransaction: (task) =>
      enqueue(async () => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and ROLLBACK's own error would hide the cause.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** Applies the missing migrations, each in its own transaction. `migrations[0]` produces version 1. */
export async function openDatabase(
  connection: SqlDatabase,
  migrations: readonly string[],
): Promise<Database> {
  await connection.execAsync('PRAGMA foreign_keys = ON');
  const database = serializeAccess(connection);
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

  for (const [index, migration] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction((transaction) =>
      transaction.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return database;
}
