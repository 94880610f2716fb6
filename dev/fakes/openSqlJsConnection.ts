import type { SqlJsStatic } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/core/common/systemServices';

/** Opens an in-memory SQLite database: an empty one, or a copy of `fileBytes`. */
export function openSqlJsConnection(sqlJs: SqlJsStatic, fileBytes?: Uint8Array): SqlConnection {
  const database = new sqlJs.Database(fileBytes);
  return {
    async executeQuery(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const rows: SqlValue[][] = [];
        // The tables have no BLOB column, so no value is a Uint8Array.
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
    close: async () => database.close(),
  };
}
