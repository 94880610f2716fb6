// Every UUID in these interfaces has the form that `normalizeUuid` returns.

export interface BleAdvertisement {
  peripheralId: string;
  name: string | null;
  rssiDbm: number;
  isConnectable: boolean;
  serviceUuids: readonly string[];
  /** By company identifier; the bytes exclude that identifier. */
  manufacturerData: ReadonlyMap<number, Uint8Array>;
  /** By service UUID. */
  serviceData: ReadonlyMap<string, Uint8Array>;
}

export interface BleCharacteristic {
  serviceUuid: string;
  charUuid: string;
  /** The characteristic notifies or indicates. */
  canSubscribe: boolean;
  writeMode: 'withResponse' | 'withoutResponse' | null;
}

export interface BlePeripheral {
  characteristics: readonly BleCharacteristic[];
  /** The subscription ends with the connection. */
  subscribe(
    characteristic: BleCharacteristic,
    listener: (bytes: Uint8Array) => void,
  ): Promise<void>;
  read(characteristic: BleCharacteristic): Promise<Uint8Array>;
  write(characteristic: BleCharacteristic, bytes: Uint8Array): Promise<void>;
}

export interface BleScanListener {
  onAdvertisement(advertisement: BleAdvertisement): void;
  /** Reports that the system refused or ended the scan. */
  onFailure(): void;
}

export interface BleCentral {
  /** Reports every advertisement, repeats included, until `signal` aborts. One scan at a time. */
  startScan(listener: BleScanListener, signal: AbortSignal): void;
  /** Connects and discovers services. Aborting `signal` cancels the attempt or disconnects. */
  connect(
    peripheralId: string,
    onDisconnect: () => void,
    signal: AbortSignal,
  ): Promise<BlePeripheral>;
}
