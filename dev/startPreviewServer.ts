import { spawn, type ChildProcess } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_PORT = 8081;
const STATUS_POLL_INTERVAL_MS = 250;

/** Files that the preview and the demo site fetch from /vendor/. */
const VENDOR_FILES = [
  'sql.js/dist/sql-wasm-browser.wasm',
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '../assets/fonts/JetBrainsMono-Medium-NoLigatures.ttf',
];

function getPreviewPort(): number {
  return Number(process.env.PORT ?? DEFAULT_PORT);
}

export function getPreviewUrl(): string {
  return `http://localhost:${getPreviewPort()}`;
}

export async function isPreviewServerRunning(): Promise<boolean> {
  const response = await fetch(`${getPreviewUrl()}/status`).catch(() => null);
  return (await response?.text()) === 'packager-status:running';
}

/** Starts Expo's dev server for the dev entry, and resolves once it answers. */
export async function startPreviewServer(stdio: 'inherit' | 'ignore'): Promise<ChildProcess> {
  copyVendorFiles();
  const expoArguments = ['start', __dirname, '--go', '--port', String(getPreviewPort())];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio,
    env: {
      ...process.env,
      NODE_ENV: 'development',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
  while (!(await isPreviewServerRunning())) {
    if (server.exitCode !== null || server.signalCode !== null) {
      throw new Error(
        `expo start exited before it listened on port ${getPreviewPort()}; set PORT to use another`,
      );
    }
    await sleep(STATUS_POLL_INTERVAL_MS);
  }
  return server;
}

function copyVendorFiles(): void {
  const vendorDirectory = path.join(__dirname, 'public/vendor');
  mkdirSync(vendorDirectory, { recursive: true });
  for (const specifier of VENDOR_FILES) {
    copyFileSync(require.resolve(specifier), path.join(vendorDirectory, path.basename(specifier)));
  }
}
