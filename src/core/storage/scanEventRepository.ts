import { desc, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { ScanEvent } from '../scan-log/ScanEvent';
import type { Database } from './Database';
import { scanEventsTable } from './tables';

/** In the order of the table's columns. */
const FIELD_NAMES = Object.keys(getTableColumns(scanEventsTable)) as (keyof ScanEvent)[];
const ARRAY_ELEMENTS = sql.raw(FIELD_NAMES.map((_, index) => `value ->> ${index}`).join(', '));

/** Returns the stored events, newest first. */
export function listScanEvents(database: Database): Promise<ScanEvent[]> {
  return database.runOperation((query) =>
    query.select().from(scanEventsTable).orderBy(desc(scanEventsTable.sequenceNumber)),
  );
}

/**
 * Deletes the rows of `deletedIds`, then inserts `insertedEvents`, in one transaction. Each list
 * is one JSON parameter: building a parameter for every cell of 500 rows stalls the screen.
 */
export function replaceScanEvents(
  database: Database,
  deletedIds: readonly string[],
  insertedEvents: readonly ScanEvent[],
): Promise<void> {
  const idRows = sql`(SELECT value FROM json_each(${JSON.stringify(deletedIds)}))`;
  const rows = insertedEvents.map((event) => FIELD_NAMES.map((fieldName) => event[fieldName]));
  const eventRows = sql`SELECT ${ARRAY_ELEMENTS} FROM json_each(${JSON.stringify(rows)})`;
  return database.runTransaction(async (query) => {
    await query.delete(scanEventsTable).where(inArray(scanEventsTable.id, idRows));
    await query.insert(scanEventsTable).select(eventRows);
  });
}
