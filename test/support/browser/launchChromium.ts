import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Resolves `*.test` names to loopback and no other name at all. */
const HOST_RESOLVER_RULES =
  'MAP *.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost';

/** Launches the executable named by `CHROMIUM_PATH`, or else the first Chromium on `PATH`. */
export function launchChromium(): Promise<Browser> {
  const candidates = String(process.env.PATH)
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH and CHROMIUM_PATH is not set');
  const args = ['--disable-gpu', '--disable-quic', `--host-resolver-rules=${HOST_RESOLVER_RULES}`];
  return chromium.launch({ executablePath, args });
}
