import type { Clock } from '../../../src/core/common/Clock';
import { ConfigurationStore } from '../../../src/core/configuration/ConfigurationStore';
import { Database } from '../../../src/core/storage/Database';
import { FakeClock } from '../FakeClock';
import { openTestConnection } from '../storage/openTestConnection';
import { importConfigurationFile } from './importConfigurationFile';

/**
 * Imports `fileObject` into an in-memory database. The import ignores `bleId`, so pair a device
 * with `configuration.saveDevice`.
 */
export async function createTestConfiguration(
  fileObject: object = {},
  clock: Clock = new FakeClock(),
): Promise<{ database: Database; configuration: ConfigurationStore }> {
  const database = await Database.open(await openTestConnection());
  const configuration = await ConfigurationStore.load({ database, clock });
  await importConfigurationFile(configuration, fileObject);
  return { database, configuration };
}
