import type { Device } from '../../configuration/schemas/deviceSchema';
import { throwIfAborted } from '../abortSignals';
import type { BleCentral } from '../bluetooth/BleCentral';
import { LEICA_DISTO_PROFILE } from '../bluetooth/bleProfiles';
import type { BluetoothRadio } from '../bluetooth/BluetoothRadio';
import { guardDistoUnit } from '../bluetooth/guardDistoUnit';
import { requireBluetooth } from '../bluetooth/requireBluetooth';
import { listDataCharacteristics, selectCharacteristics } from '../bluetooth/selectCharacteristics';
import { watchCharacteristic } from '../bluetooth/watchCharacteristic';
import { ConnectionError } from './ConnectionError';
import type { Connection, ConnectionListener, Transport } from './Transport';

const BATTERY_LEVEL_UUID = '2a19';

export class BleTransport implements Transport {
  constructor(private readonly options: { radio: BluetoothRadio; central: BleCentral }) {}

  async connect(
    device: Device,
    listener: ConnectionListener,
    signal: AbortSignal,
  ): Promise<Connection> {
    if (device.bleId === null) throw new ConnectionError('needsPairing');
    await requireBluetooth(this.options.radio, listener.onClose, signal);
    const peripheral = await this.options.central.connect(device.bleId, listener.onClose, signal);
    throwIfAborted(signal);

    const candidates = listDataCharacteristics(peripheral.characteristics);
    const selection = selectCharacteristics(peripheral.characteristics, device);
    listener.onCharacteristics(
      candidates.map((candidate) => ({
        serviceUuid: candidate.serviceUuid,
        charUuid: candidate.charUuid,
        isSelected: candidate === selection?.input,
      })),
    );
    if (!selection) {
      throw new ConnectionError(candidates.length > 0 ? 'needsCharacteristic' : 'noCharacteristic');
    }

    const { input, output, profile } = selection;
    const onBytes =
      profile === LEICA_DISTO_PROFILE
        ? await guardDistoUnit(peripheral, listener)
        : listener.onBytes;
    await peripheral.subscribe(input, onBytes);
    void watchCharacteristic(peripheral, BATTERY_LEVEL_UUID, ([percent]) => {
      if (!signal.aborted && percent !== undefined && percent <= 100) {
        listener.onBatteryLevel(percent);
      }
    });

    const meterSettings = profile?.meterSettings;
    return {
      async write(bytes) {
        if (!output) throw new Error(`Service ${input.serviceUuid} has no writable characteristic`);
        await peripheral.write(output, bytes);
      },
      detectedSettings: meterSettings?.protocol === device.protocol ? undefined : meterSettings,
    };
  }
}
