import type { Connection, StreamListener } from '../transports/Transport';

export interface PairedReader {
  /** A MAC address on Android and an accessory's serial number on iOS. */
  bleId: string;
  name: string;
}

/** The Serial Port Profile on Android and MFi accessories on iOS. */
export interface ClassicBluetooth {
  listPairedReaders(): Promise<PairedReader[]>;
  /** Aborting `signal` cancels the attempt or disconnects. */
  connect(bleId: string, listener: StreamListener, signal: AbortSignal): Promise<Connection>;
}
