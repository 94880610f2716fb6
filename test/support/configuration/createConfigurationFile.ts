export interface ConfigurationFileOptions {
  /** Each rule defaults to every URL. */
  rules?: object[];
  /** Fields of the one serial reader. */
  device?: object;
  /** Fields of the keyboard-mode scanner. */
  keyboard?: object;
  otherDevices?: object[];
  profile?: object;
  measurement?: object;
}

/** Returns a parsed configuration file whose first device is a serial reader. */
export function createConfigurationFile(options: ConfigurationFileOptions) {
  const { rules = [], device, keyboard, otherDevices = [], profile, measurement } = options;
  return {
    schemaVersion: 1,
    profile,
    measurement,
    devices: [
      {
        id: 'reader',
        name: 'Reader',
        kind: 'wifiSerial',
        host: '127.0.0.1',
        port: 4001,
        ...device,
      },
      ...otherDevices,
      ...(keyboard ? [{ name: 'Keyboard scanner', kind: 'keyboard', ...keyboard }] : []),
    ],
    rules: rules.map((rule, index) => ({ name: `Rule ${index + 1}`, urlPattern: '*', ...rule })),
  };
}
