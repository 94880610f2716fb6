import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');
const INPUT_PATHS = ['app.json', 'app.config.ts', 'package.json', 'plugins', 'assets/icons'];

/** Runs `expo prebuild` offline on a temporary copy of the project and parses its output. */
export async function runPrebuild() {
  const directory = await mkdtemp(path.join(tmpdir(), 'scan-browser-prebuild-'));
  try {
    await copyProject(directory);
    const cliPath = require.resolve('expo/bin/cli');
    await promisify(execFile)(process.execPath, [cliPath, 'prebuild', '--no-install'], {
      cwd: directory,
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        MFI_PROTOCOLS: '',
      },
    });
    return await readNativeProjects(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

async function copyProject(directory: string) {
  for (const inputPath of INPUT_PATHS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, inputPath);
    await cp(sourcePath, path.join(directory, inputPath), { recursive: true });
  }
  const modulesPath = path.join(PROJECT_DIRECTORY, 'node_modules');
  await symlink(modulesPath, path.join(directory, 'node_modules'), 'junction');
}

async function readNativeProjects(directory: string) {
  const readText = (filePath: string) => readFile(path.join(directory, filePath), 'utf8');
  const manifestPath = path.join(directory, 'android/app/src/main/AndroidManifest.xml');
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return {
    manifest: androidManifest.manifest,
    application: AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest),
    activity: AndroidConfig.Manifest.getMainActivityOrThrow(androidManifest),
    androidStrings: await readText('android/app/src/main/res/values/strings.xml'),
    adaptiveIcon: await readText('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
    infoPlist: plist.parse(await readText('ios/ScanBrowser/Info.plist')),
    entitlements: plist.parse(await readText('ios/ScanBrowser/ScanBrowser.entitlements')),
    xcodeProject: await readText('ios/ScanBrowser.xcodeproj/project.pbxproj'),
  };
}
