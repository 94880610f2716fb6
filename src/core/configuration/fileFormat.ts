/** The newest version of the configuration file that this release reads, and the one it writes. */
export const SCHEMA_VERSION = 1;

export const MAX_FILE_SIZE_MB = 2;
export const MAX_FILE_BYTE_COUNT = MAX_FILE_SIZE_MB * 1024 * 1024;

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
