import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the comma-separated MFi accessory protocols of the `MFI_PROTOCOLS` variable to app.json. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const mfiProtocols = (process.env.MFI_PROTOCOLS ?? '').split(/[\s,]+/).filter(Boolean);
  const infoPlist = {
    ...config.ios?.infoPlist,
    // react-native-bluetooth-classic crashes at launch without this key, so an empty list stays.
    UISupportedExternalAccessoryProtocols: mfiProtocols,
  };
  return { ...config, ios: { ...config.ios, infoPlist } };
}
