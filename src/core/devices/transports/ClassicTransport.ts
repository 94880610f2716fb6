import type { Device } from '../../configuration/schemas/deviceSchema';
import type { BluetoothRadio } from '../bluetooth/BluetoothRadio';
import type { ClassicBluetooth } from '../bluetooth/ClassicBluetooth';
import { requireBluetooth } from '../bluetooth/requireBluetooth';
import { ConnectionError } from './ConnectionError';
import type { Connection, ConnectionListener, Transport } from './Transport';

export class ClassicTransport implements Transport {
  constructor(private readonly options: { radio: BluetoothRadio; classic: ClassicBluetooth }) {}

  async connect(
    device: Device,
    listener: ConnectionListener,
    signal: AbortSignal,
  ): Promise<Connection> {
    if (device.bleId === null) throw new ConnectionError('needsPairing');
    await requireBluetooth(this.options.radio, listener.onClose, signal);
    return this.options.classic.connect(device.bleId, listener, signal);
  }
}
