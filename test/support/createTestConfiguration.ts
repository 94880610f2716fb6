import { randomUUID } from 'node:crypto';
import type { Clock } from '../../src/core/common/Clock';
import { ConfigurationStore } from '../../src/core/configuration/ConfigurationStore';
import { parseConfigurationFile } from '../../src/core/configuration/parseConfigurationFile';
import { Database } from '../../src/core/storage/Database';
import { FakeClock } from './FakeClock';
import { openTestConnection } from './openTestConnection';

/**
 * Imports `fileObject` into an in-memory database; `schemaVersion` may be omitted. The import
 * ignores `bleId`, so pair a device with `configuration.saveDevice`.
 */
export async function createTestConfiguration(
  fileObject: object = {},
  clock: Clock = new FakeClock(),
): Promise<{ database: Database; configuration: ConfigurationStore }> {
  const database = await Database.open(await openTestConnection());
  const configuration = await ConfigurationStore.load({ database, clock });
  await configuration.replaceConfiguration(
    parseConfigurationFile(JSON.stringify({ schemaVersion: 1, ...fileObject }), {
      current: configuration.store.getState(),
      generateId: randomUUID,
    }),
  );
  return { database, configuration };
}
