import type { Database } from './Database';
import { lastReadsTable } from './tables';

/** Returns the ISO 8601 time of each device's last read, by device ID. */
export async function loadLastReadTimes(database: Database): Promise<Map<string, string>> {
  const rows = await database.runOperation((query) => query.select().from(lastReadsTable));
  return new Map(rows.map((row) => [row.deviceId, row.lastReadAt]));
}

/** Stores ISO 8601 times by device ID. Removing a device from the configuration deletes its time. */
export function saveLastReadTimes(
  database: Database,
  lastReadTimes: ReadonlyMap<string, string>,
): Promise<void> {
  return database.runTransaction(async (query) => {
    for (const [deviceId, lastReadAt] of lastReadTimes) {
      await query
        .insert(lastReadsTable)
        .values({ deviceId, lastReadAt })
        .onConflictDoUpdate({ target: lastReadsTable.deviceId, set: { lastReadAt } });
    }
  });
}
