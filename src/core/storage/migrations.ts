/**
 * Entry `n` holds the statements that take `user_version` from `n` to `n + 1`. Append only: a
 * released entry has already run on users' devices. A new field of a configuration record needs
 * an entry that adds its default to the stored JSON, for example with `json_insert`.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      profile TEXT NOT NULL,
      measurement TEXT NOT NULL
    )`,
    `CREATE TABLE devices (
      id TEXT PRIMARY KEY NOT NULL,
      sort_order INTEGER NOT NULL,
      record TEXT NOT NULL
    )`,
    `CREATE TABLE rules (
      id TEXT PRIMARY KEY NOT NULL,
      sort_order INTEGER NOT NULL,
      updated_at TEXT NOT NULL,
      record TEXT NOT NULL
    )`,
    `CREATE TABLE last_reads (
      device_id TEXT PRIMARY KEY NOT NULL,
      last_read_at TEXT NOT NULL
    )`,
    `CREATE TABLE scan_events (
      id TEXT PRIMARY KEY NOT NULL,
      sequence_number INTEGER NOT NULL,
      at TEXT NOT NULL,
      device_id TEXT NOT NULL,
      device_name TEXT NOT NULL,
      raw_value TEXT NOT NULL,
      parsed_value TEXT NOT NULL,
      unit TEXT,
      rule_id TEXT,
      rule_name TEXT,
      page_url TEXT NOT NULL,
      status TEXT NOT NULL,
      error_text TEXT,
      repeat_count INTEGER NOT NULL
    )`,
    'CREATE INDEX scan_events_sequence_number ON scan_events (sequence_number)',
  ],
];
