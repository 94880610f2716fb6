// A child process of processKill.test.ts. It starts one write, `import` or `log`, and sends itself
// SIGKILL before the COMMIT. Usage: writeUntilKilled.ts <database file> <write name>
import { randomUUID } from 'node:crypto';
import { systemClock } from '../../../src/core/common/Clock';
import { ConfigurationStore } from '../../../src/core/configuration/ConfigurationStore';
import { Database } from '../../../src/core/storage/Database';
import { listScanEvents, replaceScanEvents } from '../../../src/core/storage/scanEventRepository';
import { importConfigurationFile } from '../configuration/importConfigurationFile';
import { openFileConnection } from './openFileConnection';

const ROW_COUNT = 500;

async function importRules(database: Database): Promise<void> {
  const configuration = await ConfigurationStore.load({ database, clock: systemClock });
  const rules = Array(ROW_COUNT).fill({ urlPattern: '*', selector: '#new' });
  await importConfigurationFile(configuration, { rules });
}

async function replaceLog(database: Database): Promise<void> {
  const storedEvents = await listScanEvents(database);
  await replaceScanEvents(
    database,
    storedEvents.map((event) => event.id),
    Array.from({ length: ROW_COUNT }, () => ({ ...storedEvents[0], id: randomUUID() })),
  );
}

async function writeUntilKilled(filePath: string, writeName: string): Promise<void> {
  const connection = openFileConnection(filePath);
  // A small cache makes SQLite write uncommitted pages to the file, so recovery needs the journal.
  await connection.executeQuery('PRAGMA cache_size = 1', []);
  const database = await Database.open({
    ...connection,
    executeQuery(sql, parameters) {
      if (sql === 'COMMIT') process.kill(process.pid, 'SIGKILL');
      return connection.executeQuery(sql, parameters);
    },
  });
  await (writeName === 'import' ? importRules(database) : replaceLog(database));
}

void writeUntilKilled(process.argv[2], process.argv[3]);
