import { DeviceEventEmitter, Platform } from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';
import { runOnAbort, throwIfAborted } from '../../core/devices/abortSignals';
import type { ClassicBluetooth } from '../../core/devices/bluetooth/ClassicBluetooth';
import { encodeLatin1, formatHex } from '../../core/devices/bytes';

const ENABLED_POLL_INTERVAL_MS = 100;
const MAX_ENABLED_POLL_COUNT = 20;
/** kCFStringEncodingISOLatin1, in which each character stands for one byte. */
const IOS_LATIN_1_ENCODING = 0x0201;
/** iOS delivers only delimited text, and an empty delimiter makes its read loop endless. */
const IOS_DELIMITER = '\r';

const isIos = Platform.OS === 'ios';
const CONNECTION_OPTIONS = isIos
  ? { delimiter: IOS_DELIMITER, charset: IOS_LATIN_1_ENCODING }
  : { connectionType: 'binary' };

/** iOS gives a line without its delimiter; Android gives a chunk as base64. */
function decodeMessage(data: string): Uint8Array {
  return encodeLatin1(isIos ? data + IOS_DELIMITER : atob(data));
}

/** On iOS the library's first call creates a central manager, which starts out as disabled. */
async function waitUntilEnabled(): Promise<void> {
  for (let pollCount = 0; pollCount < MAX_ENABLED_POLL_COUNT; pollCount += 1) {
    if (await BluetoothClassic.isBluetoothEnabled()) return;
    await new Promise((resolve) => setTimeout(resolve, ENABLED_POLL_INTERVAL_MS));
  }
}

export const nativeClassicBluetooth: ClassicBluetooth = {
  async listPairedReaders() {
    await waitUntilEnabled();
    return (await BluetoothClassic.getBondedDevices())
      .filter(({ type }) => type !== 'LOW_ENERGY')
      .map(({ address, name }) => ({ bleId: address, name: name || address }));
  },

  async connect(address, listener, signal) {
    await waitUntilEnabled();
    throwIfAborted(signal);
    // The library cannot cancel an attempt, so one that succeeds late is disconnected at once.
    await BluetoothClassic.connectToDevice(address, CONNECTION_OPTIONS);
    runOnAbort(
      signal,
      () => void BluetoothClassic.disconnectFromDevice(address).catch(() => undefined),
    );
    throwIfAborted(signal);

    const subscriptions = [
      // Android throws if this subscription comes before the connection.
      BluetoothClassic.onDeviceRead(address, ({ data }) => listener.onBytes(decodeMessage(data))),
      BluetoothClassic.onDeviceDisconnected(({ device }) => {
        if (device.address === address) listener.onClose();
      }),
      // Android reports a broken socket under this name, for which the library has no method.
      DeviceEventEmitter.addListener(`DEVICE_DISCONNECTED@${address}`, listener.onClose),
    ];
    runOnAbort(signal, () => subscriptions.forEach((subscription) => subscription.remove()));
    return {
      async write(bytes) {
        await BluetoothClassic.writeToDevice(address, formatHex(bytes), 'hex');
      },
    };
  },
};
