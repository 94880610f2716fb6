import type { Clock } from '../../common/Clock';
import type { Unsubscribe } from '../../common/Unsubscribe';
import type { ConfigurationStore } from '../../configuration/ConfigurationStore';
import type { Device } from '../../configuration/schemas/deviceSchema';
import type { DeviceServices } from '../DeviceServices';
import type { Reading } from '../Reading';
import type { Transport } from '../transports/Transport';
import { DeviceConnection } from './DeviceConnection';

interface ConnectionRegistryOptions {
  configuration: ConfigurationStore;
  transports: DeviceServices['transports'];
  clock: Clock;
  onReading(device: Device, reading: Reading): void;
  /** Called after a status changed or a connection was added or removed. */
  onChange(): void;
  /** Called when a device leaves the configuration. */
  onRemove(deviceId: string): void;
}

/** Keeps one `DeviceConnection` for each saved device except the keyboard source. */
export class ConnectionRegistry {
  private readonly connections = new Map<string, DeviceConnection>();
  private unsubscribe: Unsubscribe | null = null;

  constructor(private readonly options: ConnectionRegistryOptions) {}

  /** Connects the devices with `autoConnect`, and follows the configuration until `dispose`. */
  start(): void {
    const { store } = this.options.configuration;
    this.unsubscribe = store.subscribe(({ devices }, previous) => {
      if (devices !== previous.devices) this.syncConnections(devices);
    });
    this.syncConnections(store.getState().devices);
  }

  getConnection(deviceId: string): DeviceConnection | undefined {
    return this.connections.get(deviceId);
  }

  listConnections(): DeviceConnection[] {
    return [...this.connections.values()];
  }

  dispose(): void {
    this.unsubscribe?.();
    this.connections.forEach((connection) => connection.disconnect());
  }

  private syncConnections(devices: readonly Device[]): void {
    const readers = devices.filter(({ kind }) => kind !== 'keyboard');
    // Removal comes first, so that an imported device can take over a removed one's reader.
    for (const [deviceId, connection] of this.connections) {
      if (readers.some(({ id }) => id === deviceId)) continue;
      this.connections.delete(deviceId);
      connection.disconnect();
      this.options.onRemove(deviceId);
    }
    for (const device of readers) {
      const connection = this.connections.get(device.id);
      if (connection) connection.updateDevice(device);
      else this.addConnection(device);
    }
    this.options.onChange();
  }

  private addConnection(device: Device): void {
    const { configuration, transports, clock, onReading, onChange } = this.options;
    // The kind can be edited, so each attempt looks its transport up.
    const transport: Transport = {
      connect(currentDevice, listener, signal) {
        const { id, kind } = currentDevice;
        if (kind === 'keyboard') throw new Error(`Keyboard device ${id} has no transport`);
        return transports[kind].connect(currentDevice, listener, signal);
      },
    };
    const connection = new DeviceConnection({
      device,
      transport,
      clock,
      getMeasurement: () => configuration.store.getState().measurement,
      onReading,
      onStatusChange: onChange,
      // The connection already uses the settings. If the save fails, the next one detects them again.
      onSettingsDetected: (detected) =>
        void configuration.saveDevice(detected).catch(() => undefined),
    });
    this.connections.set(device.id, connection);
    if (device.autoConnect) connection.connect();
  }
}
