import { inArray, sql } from 'drizzle-orm';
import type { Configuration } from '../configuration/Configuration';
import type { Database, QueryBuilder } from './Database';
import { selectRows, selectValues } from './jsonParameters';
import { devicesTable, lastReadsTable, rulesTable, settingsTable } from './tables';

const SETTINGS_ROW_ID = 1;

interface IdentifiedRecord {
  id: string;
}

interface ConfigurationChange {
  /** What the database holds now. */
  previous: Configuration;
  next: Configuration;
  /** ISO 8601; stored with each new or edited rule. */
  updatedAt: string;
}

/** Returns the stored records. `profile` and `measurement` are absent until one of them is saved. */
export function loadConfiguration(database: Database): Promise<Partial<Configuration>> {
  return database.runOperation(async (query) => {
    const [settings] = await query
      .select({ profile: settingsTable.profile, measurement: settingsTable.measurement })
      .from(settingsTable);
    const deviceRows = await query
      .select({ record: devicesTable.record })
      .from(devicesTable)
      .orderBy(devicesTable.order);
    const ruleRows = await query
      .select({ record: rulesTable.record })
      .from(rulesTable)
      .orderBy(rulesTable.order);
    return {
      ...settings,
      devices: deviceRows.map((row) => row.record),
      rules: ruleRows.map((row) => row.record),
    };
  });
}

/** Writes the records that differ between `previous` and `next`, in one transaction. */
export function saveConfiguration(database: Database, change: ConfigurationChange): Promise<void> {
  return database.runTransaction(async (query) => {
    await saveSettings(query, change);
    await saveDevices(query, change);
    await saveRules(query, change);
  });
}

async function saveSettings(query: QueryBuilder, change: ConfigurationChange): Promise<void> {
  const { profile, measurement } = change.next;
  if (profile === change.previous.profile && measurement === change.previous.measurement) return;
  await query
    .insert(settingsTable)
    .values({ id: SETTINGS_ROW_ID, profile, measurement })
    .onConflictDoUpdate({ target: settingsTable.id, set: { profile, measurement } });
}

async function saveDevices(query: QueryBuilder, change: ConfigurationChange): Promise<void> {
  const { previous, next } = change;
  if (next.devices === previous.devices) return;
  const removedIds = selectValues(listRemovedIds(previous.devices, next.devices));
  await query.delete(devicesTable).where(inArray(devicesTable.id, removedIds));
  await query.delete(lastReadsTable).where(inArray(lastReadsTable.deviceId, removedIds));
  await query
    .insert(devicesTable)
    .select(selectRows(devicesTable, listChangedRows(previous.devices, next.devices)))
    .onConflictDoUpdate({
      target: devicesTable.id,
      set: { order: sql`excluded.sort_order`, record: sql`excluded.record` },
    });
}

async function saveRules(query: QueryBuilder, change: ConfigurationChange): Promise<void> {
  const { previous, next, updatedAt } = change;
  if (next.rules === previous.rules) return;
  const removedIds = selectValues(listRemovedIds(previous.rules, next.rules));
  const rows = listChangedRows(previous.rules, next.rules).map((row) => ({ ...row, updatedAt }));
  await query.delete(rulesTable).where(inArray(rulesTable.id, removedIds));
  await query
    .insert(rulesTable)
    .select(selectRows(rulesTable, rows))
    .onConflictDoUpdate({
      target: rulesTable.id,
      set: {
        order: sql`excluded.sort_order`,
        record: sql`excluded.record`,
        // A rule that only moved keeps its time.
        updatedAt: sql`iif(record = excluded.record, updated_at, excluded.updated_at)`,
      },
    });
}

function listRemovedIds(
  previousRecords: readonly IdentifiedRecord[],
  nextRecords: readonly IdentifiedRecord[],
): string[] {
  const nextIds = new Set(nextRecords.map((record) => record.id));
  return previousRecords.map((record) => record.id).filter((id) => !nextIds.has(id));
}

/** Returns a row for each record that is new, was edited or has moved. */
function listChangedRows<StoredRecord extends IdentifiedRecord>(
  previousRecords: readonly StoredRecord[],
  nextRecords: readonly StoredRecord[],
): { id: string; order: number; record: StoredRecord }[] {
  return nextRecords
    .map((record, order) => ({ id: record.id, order, record }))
    .filter(({ record, order }) => record !== previousRecords[order]);
}
