import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/data/sql';

export interface SqlJsDatabase extends SqlDatabase {
  exportFile(): Uint8Array;
}

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openSqlJsDatabase(file?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(file);

  function selectRows<Row>(sql: string, parameters: SqlValue[]): Row[] {
    const statement = database.prepare(sql, parameters);
    try {
      const columnNames = statement.getColumnNames();
      const rows: Row[] = [];
      while (statement.step()) {
        const values = statement.get();
        rows.push(Object.fromEntries(columnNames.map((name, index) => [name, values[index]])) as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => selectRows(sql, parameters),
    getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
      selectRows<Row>(sql, parameters)[0] ?? null,
    exportFile: () => database.export(),
  };
}
