import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const OPTIONAL_FEATURES = [
  'android.hardware.bluetooth',
  'android.hardware.location',
  'android.hardware.location.gps',
  'android.hardware.location.network',
];

/**
 * Google Play infers required hardware from the Bluetooth and location permissions. A tablet
 * without it can still use Wi-Fi and USB readers, so it must be able to install the app.
 */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const otherFeatures = (manifest['uses-feature'] ?? []).filter(
      (feature) => !OPTIONAL_FEATURES.includes(feature.$['android:name']),
    );
    const optionalFeatures = OPTIONAL_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' as const },
    }));
    manifest['uses-feature'] = [...otherFeatures, ...optionalFeatures];
    return modConfig;
  });

export default withOptionalHardware;
