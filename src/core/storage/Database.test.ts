import { sql } from 'drizzle-orm';
import { openTestConnection } from '../../../test/support/storage/openTestConnection';
import { Database, NewerDatabaseError } from './Database';
import { MIGRATIONS } from './migrations';
import { lastReadsTable } from './tables';

const createRow = (deviceId) => ({ deviceId, lastReadAt: '2027-01-01T09:00:00.000Z' });
const listRows = (database) =>
  database.runOperation((query) => query.select().from(lastReadsTable));

test('reports an empty database as new', async () => {
  const database = await Database.open(await openTestConnection());

  expect(database.isNew).toBe(true);
});

test('does not report a migrated database as new', async () => {
  const connection = await openTestConnection();
  await Database.open(connection);

  const database = await Database.open(connection);

  expect(database.isNew).toBe(false);
});

test('refuses a database from a newer release', async () => {
  const connection = await openTestConnection();
  await connection.executeQuery(`PRAGMA user_version = ${MIGRATIONS.length + 1}`, []);

  await expect(Database.open(connection)).rejects.toThrow(NewerDatabaseError);
});

test('closes the connection to a file that is not a database', async () => {
  const connection = await openTestConnection(new Uint8Array(4096).fill(1));
  const close = jest.spyOn(connection, 'close');

  await expect(Database.open(connection)).rejects.toThrow('file is not a database');

  expect(close).toHaveBeenCalledTimes(1);
});

test('leaves no part of a migration that failed', async () => {
  const connection = await openTestConnection();
  await connection.executeQuery('CREATE TABLE rules (id)', []);

  await expect(Database.open({ ...connection, close: async () => {} })).rejects.toThrow('exists');

  const tableNames = await connection.executeQuery('SELECT name FROM sqlite_schema', []);
  expect(tableNames).toEqual([['rules']]);
});

test('keeps a concurrent write when a transaction rolls back', async () => {
  const database = await Database.open(await openTestConnection());

  await Promise.allSettled([
    database.runTransaction(async (query) => {
      await query.insert(lastReadsTable).values(createRow('rolled back'));
      await new Promise(setImmediate);
      throw new Error('transaction failed');
    }),
    database.runOperation((query) => query.insert(lastReadsTable).values(createRow('kept'))),
  ]);

  expect(await listRows(database)).toEqual([createRow('kept')]);
});

test('reports a full database as the cause of a failed transaction', async () => {
  const database = await Database.open(await openTestConnection());
  await database.runOperation((query) => query.run(sql`PRAGMA max_page_count = 1`));

  const transaction = database.runTransaction((query) =>
    query.insert(lastReadsTable).values(createRow('x'.repeat(100_000))),
  );

  await expect(transaction).rejects.toHaveProperty('cause.message', 'database or disk is full');
});

test('gives a single-row query no row for an empty table', async () => {
  const database = await Database.open(await openTestConnection());

  const row = await database.runOperation((query) => query.select().from(lastReadsTable).get());

  expect(row).toBeUndefined();
});

test('finishes the queued operations before it closes', async () => {
  const database = await Database.open(await openTestConnection());

  const [rows] = await Promise.all([listRows(database), database.close()]);

  expect(rows).toEqual([]);
});
