import { PermissionsAndroid, Platform, type Permission } from 'react-native';

const ANDROID_12_API_LEVEL = 31;

/**
 * Android reports scan results only with precise location, because the app's BLUETOOTH_SCAN has
 * no `neverForLocation` flag, which can hide beacons. iOS has no permission to request here.
 */
function listRequiredPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { PERMISSIONS } = PermissionsAndroid;
  // Android 12 ignores a request for fine location that does not include coarse location.
  const location = [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION];
  if (Platform.Version < ANDROID_12_API_LEVEL) return location;
  return [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT, ...location];
}

export async function hasBluetoothPermissions(): Promise<boolean> {
  const results = await Promise.all(
    listRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  return results.every(Boolean);
}

export async function requestBluetoothPermissions(): Promise<void> {
  if (await hasBluetoothPermissions()) return;
  await PermissionsAndroid.requestMultiple(listRequiredPermissions());
}
