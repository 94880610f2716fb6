import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// A keyboard-mode scanner changes these when it connects. Unless the activity handles them, Android
// restarts it and the page loses its form.
const SCANNER_CONFIG_CHANGES = ['keyboard', 'keyboardHidden', 'navigation'];

/** Keeps the main activity alive when a scanner connects, and lets device management lock it. */
const withKioskActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const templateChanges = attributes['android:configChanges']?.split('|') ?? [];
    const configChanges = new Set([...templateChanges, ...SCANNER_CONFIG_CHANGES]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    attributes['android:lockTaskMode'] = 'if_whitelisted';
    return modConfig;
  });

export default withKioskActivity;
