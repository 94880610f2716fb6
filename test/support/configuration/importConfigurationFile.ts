import { randomUUID } from 'node:crypto';
import type { ConfigurationStore } from '../../../src/core/configuration/ConfigurationStore';
import { parseConfigurationFile } from '../../../src/core/configuration/parseConfigurationFile';

/** Imports `fileObject`, a parsed configuration file. An invalid one rejects with the import's message. */
export async function importConfigurationFile(
  configuration: ConfigurationStore,
  fileObject: unknown,
): Promise<void> {
  const options = { current: configuration.store.getState(), generateId: randomUUID };
  await configuration.replaceConfiguration(
    parseConfigurationFile(JSON.stringify(fileObject), options),
  );
}
