import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SCAN_PERMISSION = 'android.permission.BLUETOOTH_SCAN';

/**
 * Both Bluetooth libraries declare the scan permission with `neverForLocation`, which makes Android
 * filter beacons out of the results. `tools:node="replace"` overrides them in the manifest merge.
 */
const withBeaconScanPermission: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== SCAN_PERMISSION,
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      { $: { 'android:name': SCAN_PERMISSION, 'tools:node': 'replace' } },
    ];
    return modConfig;
  });

export default withBeaconScanPermission;
