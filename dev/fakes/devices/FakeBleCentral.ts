import { runOnAbort } from '../../../src/core/devices/abortSignals';
import type {
  BleAdvertisement,
  BleCentral,
  BlePeripheral,
  BleScanListener,
} from '../../../src/core/devices/bluetooth/BleCentral';
import { createAdvertisement } from './fakeAdvertisements';
import { FakeBlePeripheral } from './FakeBlePeripheral';
import { FAKE_BLE_READERS } from './fakeBleReaders';

export class FakeBleCentral implements BleCentral {
  scanStartCount = 0;
  private readonly peripherals = FAKE_BLE_READERS.map((options) => new FakeBlePeripheral(options));
  private scanListener: BleScanListener | null = null;
  private isAdvertising = true;

  get isScanning(): boolean {
    return this.scanListener !== null;
  }

  getPeripheral(peripheralId: string): FakeBlePeripheral {
    const peripheral = this.peripherals.find(
      ({ options }) => options.peripheralId === peripheralId,
    );
    if (!peripheral) throw new Error(`Unknown peripheralId ${peripheralId}`);
    return peripheral;
  }

  /** While `false`, a search finds nothing. */
  setAdvertising(isAdvertising: boolean): void {
    this.isAdvertising = isAdvertising;
  }

  emitAdvertisement(advertisement: BleAdvertisement): void {
    this.scanListener?.onAdvertisement(advertisement);
  }

  failScan(): void {
    this.scanListener?.onFailure();
  }

  startScan(listener: BleScanListener, signal: AbortSignal): void {
    if (this.scanListener) throw new Error('A BLE scan is already running');
    this.scanStartCount += 1;
    this.scanListener = listener;
    runOnAbort(signal, () => (this.scanListener = null));
    this.advertisePeripherals();
  }

  /** Sends one advertisement from each reader in range. Each scan starts with one such round. */
  private advertisePeripherals(): void {
    for (const { options, isInRange } of this.peripherals) {
      if (!this.isAdvertising || !isInRange) continue;
      const { peripheralId, name, rssiDbm, advertisedServiceUuids: serviceUuids } = options;
      this.emitAdvertisement(
        createAdvertisement({ peripheralId, name, rssiDbm, serviceUuids, isConnectable: true }),
      );
    }
  }

  async connect(
    peripheralId: string,
    onDisconnect: () => void,
    signal: AbortSignal,
  ): Promise<BlePeripheral> {
    return this.getPeripheral(peripheralId).connect(onDisconnect, signal);
  }
}
