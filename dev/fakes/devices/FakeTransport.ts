import type { Device } from '../../../src/core/configuration/schemas/deviceSchema';
import { runOnAbort } from '../../../src/core/devices/abortSignals';
import type {
  Connection,
  ConnectionListener,
  Transport,
} from '../../../src/core/devices/transports/Transport';

/** Connects a device of any kind at once, with no pairing. */
export class FakeTransport implements Transport {
  /** Receives what the app writes to a device. */
  onWrite: (deviceId: string, bytes: Uint8Array) => void = () => undefined;
  private readonly listeners = new Map<string, ConnectionListener>();

  get connectionCount(): number {
    return this.listeners.size;
  }

  async connect(
    device: Device,
    listener: ConnectionListener,
    signal: AbortSignal,
  ): Promise<Connection> {
    this.listeners.set(device.id, listener);
    runOnAbort(signal, () => this.listeners.delete(device.id));
    return { write: async (bytes) => this.onWrite(device.id, bytes) };
  }

  /** As with a real reader, bytes sent while disconnected are lost. */
  emitBytes(deviceId: string, bytes: Uint8Array): void {
    this.listeners.get(deviceId)?.onBytes(bytes);
  }

  dropConnection(deviceId: string): void {
    this.listeners.get(deviceId)?.onClose();
  }
}
