import Storage from 'expo-sqlite/kv-store';
import { PermissionsAndroid, Platform } from 'react-native';
import BleManager from 'react-native-ble-manager';
import { NativeBluetoothRadio } from './NativeBluetoothRadio';

jest.mock('react-native', () => ({
  Platform: {},
  PermissionsAndroid: { PERMISSIONS: new Proxy({}, { get: (_target, name) => name }) },
}));
jest.mock('expo-sqlite/kv-store', () => ({ __esModule: true, default: {} }));
jest.mock('react-native-ble-manager', () => ({
  __esModule: true,
  default: {},
  BleState: { On: 'on', Off: 'off', Unknown: 'unknown', Unauthorized: 'unauthorized' },
}));

/** Sets up a fresh installation and returns a function that changes the library's state. */
function installApp({ platform, initialState = 'on', refusedPermission }) {
  const storage = new Map();
  const grantedPermissions = new Set();
  let state = initialState;
  let stateListener;
  Object.assign(Platform, platform);
  Object.assign(Storage, {
    getItem: async (key) => storage.get(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
  });
  Object.assign(PermissionsAndroid, {
    check: async (name) => grantedPermissions.has(name) && name !== refusedPermission,
    requestMultiple: jest.fn(async (names) =>
      names.forEach((name) => grantedPermissions.add(name)),
    ),
  });
  Object.assign(BleManager, {
    start: jest.fn(async () => undefined),
    checkState: async () => state,
    onDidUpdateState: (listener) => (stateListener = listener),
  });
  return (newState) => {
    state = newState;
    stateListener({ state });
  };
}

const IOS = { OS: 'ios' };
const ANDROID_11 = { OS: 'android', Version: 30 };
const ANDROID_12 = { OS: 'android', Version: 31 };
const LOCATION = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];

test.each([IOS, ANDROID_12])(
  'reads the state on $OS at first launch without a prompt',
  async (platform) => {
    installApp({ platform });

    expect(await new NativeBluetoothRadio().getState()).toBe('unknown');
    expect(BleManager.start).not.toHaveBeenCalled();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  },
);

test.each([
  [ANDROID_11, LOCATION],
  [ANDROID_12, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT', ...LOCATION]],
])('requests the permissions of %j', async (platform, expected) => {
  installApp({ platform });

  expect(await new NativeBluetoothRadio().requestAccess()).toBe('on');
  expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([[expected]]);
});

test('still reports a refusal after a restart', async () => {
  installApp({ platform: ANDROID_12, refusedPermission: 'BLUETOOTH_SCAN' });
  await new NativeBluetoothRadio().requestAccess();

  expect(await new NativeBluetoothRadio().getState()).toBe('denied');
});

test("waits on iOS for the user's answer", async () => {
  const setState = installApp({ platform: IOS, initialState: 'unknown' });
  const request = new NativeBluetoothRadio().requestAccess();
  await new Promise(setImmediate);

  setState('unauthorized');

  expect(await request).toBe('denied');
});

test('starts the library once for concurrent requests', async () => {
  installApp({ platform: IOS });
  const radio = new NativeBluetoothRadio();

  await Promise.all([radio.requestAccess(), radio.requestAccess(), radio.getState()]);

  expect(BleManager.start).toHaveBeenCalledTimes(1);
});

test('reports a device without Bluetooth', async () => {
  installApp({ platform: ANDROID_12 });
  BleManager.start.mockRejectedValue('No bluetooth support');

  expect(await new NativeBluetoothRadio().requestAccess()).toBe('unsupported');
});
