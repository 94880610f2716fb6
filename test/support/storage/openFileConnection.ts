import BetterSqlite from 'better-sqlite3';
import type { SqlConnection, SqlValue } from '../../../src/core/common/systemServices';

/** Opens the SQLite file at `filePath`, with the journal and locks that it has on a phone. */
export function openFileConnection(filePath: string): SqlConnection {
  const database = new BetterSqlite(filePath);
  return {
    async executeQuery(sql, parameters) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    close: async () => void database.close(),
  };
}
