// The fixtures are what release 1.0 wrote. Never regenerate them: add a migration.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ConfigurationStore } from '../../src/core/configuration/ConfigurationStore';
import { Database } from '../../src/core/storage/Database';
import { loadLastReadTimes } from '../../src/core/storage/lastReadRepository';
import { listScanEvents } from '../../src/core/storage/scanEventRepository';
import { createTestConfiguration } from '../support/configuration/createTestConfiguration';
import { FakeClock } from '../support/FakeClock';
import { openTestConnection } from '../support/storage/openTestConnection';

const readFixture = (name) =>
  readFileSync(path.join(__dirname, '../fixtures/format-version-1', name));
const exportedFile = JSON.parse(readFixture('configuration.json').toString());

async function openFixtureDatabase() {
  return Database.open(await openTestConnection(readFixture('database.sqlite')));
}

test('a version 1 configuration file imports with every value', async () => {
  const { profile, measurement, devices, rules } = exportedFile;

  const { configuration } = await createTestConfiguration(exportedFile);

  expect(configuration.store.getState()).toMatchObject({ profile, measurement, devices, rules });
});

// This fails if a schema gains a field that no migration adds to the stored records.
test('a version 1 database holds the same records as the import of its export', async () => {
  const { configuration: imported } = await createTestConfiguration(exportedFile);
  const reader = imported.store.getState().devices.find((device) => device.id === 'reader');
  await imported.saveDevice({ ...reader, bleId: 'C4:D3:6A:10:22:9F' });

  const database = await openFixtureDatabase();

  const stored = await ConfigurationStore.load({ database, clock: new FakeClock() });
  expect(stored.store.getState()).toEqual(imported.store.getState());
});

test('a version 1 database keeps its scan log', async () => {
  const events = await listScanEvents(await openFixtureDatabase());

  expect(events).toMatchObject([
    { parsedValue: '4006381333931', status: 'duplicate', repeatCount: 3, ruleName: null },
    { parsedValue: '18.45', unit: 'kg', status: 'posted', ruleName: 'Parcel weight' },
  ]);
});

test('a version 1 database keeps the last read times', async () => {
  const lastReadTimes = await loadLastReadTimes(await openFixtureDatabase());

  expect(lastReadTimes.get('scale')).toBe('2027-01-01T09:00:00.000Z');
});
