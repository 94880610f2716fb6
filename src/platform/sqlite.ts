import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../core/common/systemServices';

const DATABASE_FILE_NAME = 'scan-browser.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_FILE_NAME);
  return {
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // After a failed statement this rejects too, with the same SQLite error.
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
