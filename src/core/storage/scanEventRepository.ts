import { desc, inArray } from 'drizzle-orm';
import type { ScanEvent } from '../scan-log/ScanEvent';
import type { Database } from './Database';
import { selectRows, selectValues } from './jsonParameters';
import { scanEventsTable } from './tables';

/** Returns the stored events, newest first. */
export function listScanEvents(database: Database): Promise<ScanEvent[]> {
  return database.runOperation((query) =>
    query.select().from(scanEventsTable).orderBy(desc(scanEventsTable.sequenceNumber)),
  );
}

/** Deletes the rows of `deletedIds`, then inserts `insertedEvents`, in one transaction. */
export function replaceScanEvents(
  database: Database,
  deletedIds: readonly string[],
  insertedEvents: readonly ScanEvent[],
): Promise<void> {
  return database.runTransaction(async (query) => {
    await query
      .delete(scanEventsTable)
      .where(inArray(scanEventsTable.id, selectValues(deletedIds)));
    await query.insert(scanEventsTable).select(selectRows(scanEventsTable, insertedEvents));
  });
}
