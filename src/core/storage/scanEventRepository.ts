import { desc, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { ScanEvent } from '../scan-log/ScanEvent';
import type { Database } from './Database';
import { scanEventsTable } from './tables';

/** One expression for each column, in table order, that reads it from a `json_each` row. */
const JSON_COLUMN_EXPRESSIONS = sql.join(
  Object.keys(getTableColumns(scanEventsTable)).map((fieldName) => sql`value ->> ${fieldName}`),
  sql`, `,
);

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
  const eventRows = sql`SELECT ${JSON_COLUMN_EXPRESSIONS} FROM json_each(${JSON.stringify(insertedEvents)})`;
  return database.runTransaction(async (query) => {
    await query.delete(scanEventsTable).where(inArray(scanEventsTable.id, idRows));
    await query.insert(scanEventsTable).select(eventRows);
  });
}
