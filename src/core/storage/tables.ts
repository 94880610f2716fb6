// The tables as they are after the last entry of MIGRATIONS.
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Device } from '../configuration/schemas/deviceSchema';
import type { MeasurementSettings } from '../configuration/schemas/measurementSchema';
import type { Profile } from '../configuration/schemas/profileSchema';
import type { Rule } from '../configuration/schemas/ruleSchema';
import type { ScanStatus } from '../scanning/ScanResult';

// Configuration records are only read and written whole, so each is one JSON column and its zod
// schema stays the only list of its fields.

/** Holds one row. */
export const settingsTable = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  profile: text('profile', { mode: 'json' }).$type<Profile>().notNull(),
  measurement: text('measurement', { mode: 'json' }).$type<MeasurementSettings>().notNull(),
});

export const devicesTable = sqliteTable('devices', {
  id: text('id').primaryKey(),
  order: integer('sort_order').notNull(),
  record: text('record', { mode: 'json' }).$type<Device>().notNull(),
});

export const rulesTable = sqliteTable('rules', {
  id: text('id').primaryKey(),
  order: integer('sort_order').notNull(),
  /** ISO 8601. */
  updatedAt: text('updated_at').notNull(),
  record: text('record', { mode: 'json' }).$type<Rule>().notNull(),
});

/** Separate from `devices`, because the default keyboard source has no row there. */
export const lastReadsTable = sqliteTable('last_reads', {
  deviceId: text('device_id').primaryKey(),
  /** ISO 8601. */
  lastReadAt: text('last_read_at').notNull(),
});

export const scanEventsTable = sqliteTable('scan_events', {
  id: text('id').primaryKey(),
  sequenceNumber: integer('sequence_number').notNull(),
  at: text('at').notNull(),
  deviceId: text('device_id').notNull(),
  deviceName: text('device_name').notNull(),
  rawValue: text('raw_value').notNull(),
  parsedValue: text('parsed_value').notNull(),
  unit: text('unit'),
  ruleId: text('rule_id'),
  ruleName: text('rule_name'),
  pageUrl: text('page_url').notNull(),
  status: text('status').$type<ScanStatus>().notNull(),
  errorText: text('error_text'),
  repeatCount: integer('repeat_count').notNull(),
});
