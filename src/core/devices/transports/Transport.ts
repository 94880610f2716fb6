import type { Device } from '../../configuration/schemas/deviceSchema';

/** A BLE characteristic that can deliver readings. */
export interface CharacteristicOption {
  serviceUuid: string;
  charUuid: string;
  isSelected: boolean;
}

export interface StreamListener {
  /** Receives one chunk of the byte stream. A chunk can end anywhere. */
  onBytes(bytes: Uint8Array): void;
  /** Reports that the reader or the system ended an established connection. */
  onClose(): void;
}

export interface ConnectionListener extends StreamListener {
  /** Receives one complete value from a source that needs no framing: an NFC tag or a beacon. */
  onText(text: string): void;
  /** Reports a read that yields no value, with text for the operator. */
  onReadError(errorText: string): void;
  onBatteryLevel(percent: number): void;
  onCharacteristics(options: readonly CharacteristicOption[]): void;
}

export interface Connection {
  write(bytes: Uint8Array): Promise<void>;
  /** Settings that the transport recognized and that differ from the device's own. */
  detectedSettings?: Partial<Device>;
}

export interface Transport {
  /**
   * Opens a connection that lasts until `signal` aborts. Aborting cancels a pending attempt or
   * closes the connection, releases every resource and ends all calls to `listener`. The caller
   * also aborts after a rejection and after `onClose`. Rejects with a `ConnectionError` where
   * the cause is known.
   */
  connect(device: Device, listener: ConnectionListener, signal: AbortSignal): Promise<Connection>;
}
