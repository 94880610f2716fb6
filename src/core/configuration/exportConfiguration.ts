import type { TextFile } from '../common/systemServices';
import type { Configuration } from './Configuration';
import { ConfigurationError } from './ConfigurationError';
import {
  countUtf8Bytes,
  MAX_FILE_BYTE_COUNT,
  MAX_FILE_SIZE_MB,
  SCHEMA_VERSION,
} from './fileFormat';

/** Returns the configuration file. Throws `ConfigurationError` if the import would refuse its size. */
export function exportConfiguration(configuration: Configuration): TextFile {
  const { profile, measurement, rules } = configuration;
  const devices = configuration.devices.map(({ bleId, ...portableFields }) => portableFields);
  const file = { schemaVersion: SCHEMA_VERSION, profile, measurement, devices, rules };
  const text = `${JSON.stringify(file, null, 2)}\n`;
  if (countUtf8Bytes(text) > MAX_FILE_BYTE_COUNT) {
    throw new ConfigurationError([
      `The file would be over ${MAX_FILE_SIZE_MB} MB, too large to import. Delete the rules that you no longer use.`,
    ]);
  }
  return { fileName: 'scan-browser-configuration.json', mimeType: 'application/json', text };
}
