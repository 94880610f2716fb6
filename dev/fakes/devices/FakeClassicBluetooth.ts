import type {
  ClassicBluetooth,
  PairedReader,
} from '../../../src/core/devices/bluetooth/ClassicBluetooth';
import type { Connection, StreamListener } from '../../../src/core/devices/transports/Transport';
import { FakeRadioLink } from './FakeRadioLink';

export const FAKE_CLASSIC_ID = '00:06:66:4F:21:0A';

/** One paired serial reader. */
export class FakeClassicBluetooth extends FakeRadioLink implements ClassicBluetooth {
  pairedReaders: PairedReader[] = [{ bleId: FAKE_CLASSIC_ID, name: 'Handheld scanner SPP' }];
  private listener: StreamListener | null = null;

  emitBytes(bytes: Uint8Array): void {
    if (this.isConnected) this.listener?.onBytes(bytes);
  }

  async listPairedReaders(): Promise<PairedReader[]> {
    return this.pairedReaders;
  }

  async connect(bleId: string, listener: StreamListener, signal: AbortSignal): Promise<Connection> {
    if (bleId !== FAKE_CLASSIC_ID) throw new Error(`Unknown bleId ${bleId}`);
    await this.openLink(listener.onClose, signal);
    this.listener = listener;
    return { write: async (bytes) => this.onWrite(bytes) };
  }
}
