import createAppConfig from '../../app.config';
import { runPrebuild } from './support/runPrebuild';

const PREBUILD_TIMEOUT_MS = 300_000;

let output;

beforeAll(async () => {
  output = await runPrebuild();
}, PREBUILD_TIMEOUT_MS);

function listDeclarations(permissionName) {
  return output.manifest['uses-permission']
    .map((permission) => permission.$)
    .filter((attributes) => attributes['android:name'] === `android.permission.${permissionName}`);
}

describe('Android', () => {
  test('names the app "Scan Browser"', () => {
    expect(output.androidStrings).toContain('<string name="app_name">Scan Browser</string>');
  });

  test('allows plain HTTP in release builds', () => {
    expect(output.application.$['android:usesCleartextTraffic']).toBe('true');
  });

  test('does not restart the activity when a scanner connects', () => {
    expect(output.activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  test('disables backups', () => {
    expect(output.application.$['android:allowBackup']).toBe('false');
  });

  test.each([
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'CAMERA',
    'RECORD_AUDIO',
  ])('blocks the %s permission', (permissionName) => {
    expect(listDeclarations(permissionName)).toEqual([
      expect.objectContaining({ 'tools:node': 'remove' }),
    ]);
  });

  test("replaces the libraries' scan permission with one that has no neverForLocation flag", () => {
    expect(listDeclarations('BLUETOOTH_SCAN')).toEqual([
      { 'android:name': 'android.permission.BLUETOOTH_SCAN', 'tools:node': 'replace' },
    ]);
  });

  test.each(['BLUETOOTH_CONNECT', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'NFC'])(
    'declares the %s permission for every Android version',
    (permissionName) => {
      expect(listDeclarations(permissionName)).toEqual([
        { 'android:name': `android.permission.${permissionName}` },
      ]);
    },
  );

  test('requires no hardware feature', () => {
    const requiredFlags = output.manifest['uses-feature'].map(({ $ }) => $['android:required']);

    expect(new Set(requiredFlags)).toEqual(new Set(['false']));
  });

  test('lets device management start lock task mode', () => {
    expect(output.activity.$['android:lockTaskMode']).toBe('if_whitelisted');
  });

  test('allows every orientation', () => {
    expect(output.activity.$['android:screenOrientation']).toBe('unspecified');
  });

  test('follows the light or dark system setting', () => {
    expect(output.androidStrings).toMatch(/user_interface_style"[^>]*>automatic</);
  });

  test('declares no background audio service', () => {
    expect(output.application.service ?? []).toEqual([]);
    expect(listDeclarations('FOREGROUND_SERVICE')).toEqual([]);
  });

  test.each(['background', 'foreground', 'monochrome'])('has a %s icon layer', (layerName) => {
    expect(output.adaptiveIcon).toContain(`@mipmap/ic_launcher_${layerName}`);
  });
});

describe('iOS', () => {
  test('names the app "Scan Browser"', () => {
    expect(output.infoPlist.CFBundleDisplayName).toBe('Scan Browser');
  });

  test('allows plain HTTP in web content', () => {
    expect(output.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoadsInWebContent).toBe(true);
  });

  test.each([
    ['NSLocalNetworkUsageDescription', 'Wi-Fi readers'],
    ['NSCameraUsageDescription', 'web page'],
    ['NSMicrophoneUsageDescription', 'web page'],
    ['NSPhotoLibraryUsageDescription', 'web page'],
    ['NSBluetoothAlwaysUsageDescription', 'Bluetooth scanners'],
    ['NFCReaderUsageDescription', 'NFC tags'],
  ])("keeps the app's own %s", (key, expectedText) => {
    expect(output.infoPlist[key]).toContain(expectedText);
  });

  test('declares the MFi protocol list even if it is empty', () => {
    expect(output.infoPlist.UISupportedExternalAccessoryProtocols).toEqual([]);
  });

  test('takes the MFi protocol list from MFI_PROTOCOLS', () => {
    const environment = jest.replaceProperty(process, 'env', {
      MFI_PROTOCOLS: 'test.example.scanner, test.example.rfid',
    });

    const { infoPlist } = createAppConfig({ config: {} }).ios;
    environment.restore();

    expect(infoPlist.UISupportedExternalAccessoryProtocols).toEqual([
      'test.example.scanner',
      'test.example.rfid',
    ]);
  });

  test('requests the NFC tag entitlement without NDEF', () => {
    expect(output.entitlements['com.apple.developer.nfc.readersession.formats']).toEqual(['TAG']);
  });

  test('supports iPhone and iPad', () => {
    expect(output.xcodeProject).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });

  test.each(['UISupportedInterfaceOrientations', 'UISupportedInterfaceOrientations~ipad'])(
    'lists all four orientations in %s',
    (key) => {
      expect(new Set(output.infoPlist[key]).size).toBe(4);
    },
  );

  test('follows the light or dark system setting', () => {
    expect(output.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('declares no background mode', () => {
    expect(output.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});
