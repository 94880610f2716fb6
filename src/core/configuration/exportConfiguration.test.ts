import * as fc from 'fast-check';
import { configurationFileArbitrary } from '../../../test/support/configuration/configurationFileArbitrary';
import { createTestConfiguration } from '../../../test/support/configuration/createTestConfiguration';
import { FakeClock } from '../../../test/support/FakeClock';
import { ConfigurationStore } from './ConfigurationStore';
import { exportConfiguration } from './exportConfiguration';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60, endOnFailure: true };
const READER = { id: 'reader', name: 'Reader', kind: 'ble' };

/** Exports `configuration`, imports it into an empty database and returns what a restart loads. */
async function copyToEmptyDatabase(configuration) {
  const { text } = exportConfiguration(configuration.store.getState());
  const { database } = await createTestConfiguration(JSON.parse(text));
  const copy = await ConfigurationStore.load({ database, clock: new FakeClock() });
  await database.close();
  return copy.store.getState();
}

test('export then import is the identity', async () => {
  const property = fc.asyncProperty(configurationFileArbitrary, async (file) => {
    const { database, configuration } = await createTestConfiguration(file);
    await database.close();

    expect(await copyToEmptyDatabase(configuration)).toEqual(configuration.store.getState());
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('export then import is the identity after a device was forgotten', async () => {
  const { configuration } = await createTestConfiguration({
    devices: [READER],
    rules: [{ urlPattern: '*', selector: '#sku', sourceDeviceId: 'reader' }],
  });

  await configuration.forgetDevice('reader');

  expect(await copyToEmptyDatabase(configuration)).toEqual(configuration.store.getState());
});

test('exports no pairing', async () => {
  const { configuration } = await createTestConfiguration();
  await configuration.saveDevice({ ...READER, bleId: 'AA:BB:CC' });

  const { text } = exportConfiguration(configuration.store.getState());

  expect(text).not.toMatch(/bleId|AA:BB:CC/);
});

test('exports no PIN hash, even one that an imported file held', async () => {
  const { configuration } = await createTestConfiguration({ profile: { kioskPinHash: 'c0ffee' } });

  const { text } = exportConfiguration(configuration.store.getState());

  expect(text).not.toMatch(/pin|c0ffee/i);
});

test('refuses to write a file that is too large to import', async () => {
  const { configuration } = await createTestConfiguration({
    rules: [{ urlPattern: '*', selector: '#sku' }],
  });
  const state = configuration.store.getState();

  expect(() => exportConfiguration({ ...state, rules: Array(6000).fill(state.rules[0]) })).toThrow(
    'too large to import',
  );
});
