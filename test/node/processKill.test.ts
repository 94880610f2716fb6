import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadConfiguration } from '../../src/core/storage/configurationRepository';
import { Database } from '../../src/core/storage/Database';
import { listScanEvents } from '../../src/core/storage/scanEventRepository';
import { openFileConnection } from '../support/storage/openFileConnection';

const FIXTURE_PATH = path.join(__dirname, '../fixtures/format-version-1/database.sqlite');
const WRITER_PATH = path.join(__dirname, '../support/storage/writeUntilKilled.ts');

let temporaryDirectory;
beforeEach(() => (temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'scan-browser-'))));
afterEach(() => rmSync(temporaryDirectory, { recursive: true }));

async function readContents(filePath) {
  const connection = openFileConnection(filePath);
  const database = await Database.open(connection);
  const contents = {
    integrity: await connection.executeQuery('PRAGMA integrity_check', []),
    configuration: await loadConfiguration(database),
    events: await listScanEvents(database),
  };
  await database.close();
  return contents;
}

test.each(['import', 'log'])(
  'the database reopens whole after the process is killed during the %s write',
  async (writeName) => {
    const filePath = path.join(temporaryDirectory, 'database.sqlite');
    copyFileSync(FIXTURE_PATH, filePath);
    const expectedContents = await readContents(filePath);
    const committedBytes = readFileSync(filePath);

    const writer = spawnSync(process.execPath, [
      '--import',
      'tsx',
      WRITER_PATH,
      filePath,
      writeName,
    ]);

    expect(writer.signal).toBe('SIGKILL');
    expect(readFileSync(filePath).equals(committedBytes)).toBe(false);
    expect(await readContents(filePath)).toEqual({ ...expectedContents, integrity: [['ok']] });
  },
);
