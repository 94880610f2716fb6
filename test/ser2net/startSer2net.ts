import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, existsSync, readFileSync } from 'node:fs';
import { mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from '../support/findFreePort';
import { waitUntil } from '../support/waitUntil';

/** The banner of Debian's sample configuration. ser2net sends it once the serial port is open. */
const DEBIAN_BANNER = String.raw`\r\nser2net port \p device \d [\B] (Debian GNU/Linux)\r\n\r\n`;

/** Starts `command` and returns a function that stops it. Rejects if it is not installed. */
async function startProcess(command, parameters) {
  const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };
  const child = spawn(command, parameters, { env, stdio: 'ignore' });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  return async () => {
    child.kill();
    await exit;
  };
}

/** Reads the kernel's socket table, because a probing connection would occupy the serial port. */
function isListening(port) {
  const hexPort = port.toString(16).toUpperCase().padStart(4, '0');
  return readFileSync('/proc/net/tcp', 'utf8').includes(`0100007F:${hexPort} 00000000:0000 0A`);
}

/** Runs ser2net on a free loopback port, with one end of a socat terminal pair as its serial port. */
export async function startSer2net({ accepter = 'tcp', banner = DEBIAN_BANNER } = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'ser2net-'));
  const [readerPath, adapterPath, configPath] = ['reader', 'adapter', 'ser2net.yaml'].map((name) =>
    join(directory, name),
  );
  const port = await findFreePort();
  await writeFile(
    configPath,
    [
      'connection: &reader',
      `  accepter: ${accepter},127.0.0.1,${port}`,
      `  connector: serialdev,${adapterPath},9600n81,local`,
      '  options:',
      `    banner: ${banner}`,
    ].join('\n'),
  );

  const stopSocat = await startProcess(
    'socat',
    [readerPath, adapterPath].map((path) => `pty,raw,echo=0,link=${path}`),
  );
  await waitUntil(() => existsSync(readerPath) && existsSync(adapterPath));
  const terminal = await open(
    readerPath,
    constants.O_RDWR | constants.O_NOCTTY | constants.O_NONBLOCK,
  );

  let stopAdapter;
  async function startAdapter() {
    stopAdapter = await startProcess('ser2net', ['-n', '-u', '-c', configPath]);
    await waitUntil(() => isListening(port));
  }
  await startAdapter();

  let receivedText = '';
  return {
    port,
    startAdapter,
    stopAdapter: () => stopAdapter(),
    /** Writes to the serial line, as the reader. */
    writeSerial: (data) => terminal.write(data),
    /** Returns all text that the reader has received so far. */
    async readSerial() {
      try {
        const { buffer, bytesRead } = await terminal.read();
        receivedText += buffer.toString('latin1', 0, bytesRead);
      } catch (error) {
        if (error.code !== 'EAGAIN') throw error;
      }
      return receivedText;
    },
    async close() {
      await stopAdapter();
      await terminal.close();
      await stopSocat();
      await rm(directory, { recursive: true });
    },
  };
}
