import { runOnAbort } from '../../../src/core/devices/abortSignals';
import type {
  BleCharacteristic,
  BlePeripheral,
} from '../../../src/core/devices/bluetooth/BleCentral';
import { createInput } from './fakeCharacteristics';
import { FakeRadioLink } from './FakeRadioLink';

export interface FakeBlePeripheralOptions {
  peripheralId: string;
  name: string;
  rssiDbm: number;
  advertisedServiceUuids: readonly string[];
  characteristics: readonly BleCharacteristic[];
  /** The characteristic that `emitBytes` notifies on. */
  dataUuid: string;
  batteryPercent?: number;
}

const BATTERY_LEVEL = createInput('180f', '2a19');

export class FakeBlePeripheral extends FakeRadioLink {
  readonly options: FakeBlePeripheralOptions;
  private readonly values = new Map<string, Uint8Array>();
  private readonly subscribers = new Map<string, (bytes: Uint8Array) => void>();

  constructor(options: FakeBlePeripheralOptions) {
    super();
    this.options = options;
    if (options.batteryPercent !== undefined) this.setBatteryPercent(options.batteryPercent);
  }

  emitBytes(bytes: Uint8Array): void {
    this.setValue(this.options.dataUuid, bytes);
  }

  setBatteryPercent(percent: number): void {
    this.setValue(BATTERY_LEVEL.charUuid, Uint8Array.of(percent));
  }

  /** Stores the value of a characteristic and notifies its subscriber. */
  setValue(charUuid: string, bytes: Uint8Array): void {
    this.values.set(charUuid, bytes);
    this.subscribers.get(charUuid)?.(bytes);
  }

  async connect(onDisconnect: () => void, signal: AbortSignal): Promise<BlePeripheral> {
    await this.openLink(onDisconnect, signal);
    runOnAbort(signal, () => this.subscribers.clear());
    const hasBattery = this.values.has(BATTERY_LEVEL.charUuid);
    return {
      characteristics: [...this.options.characteristics, ...(hasBattery ? [BATTERY_LEVEL] : [])],
      subscribe: async ({ charUuid }, listener) => {
        if (!signal.aborted) this.subscribers.set(charUuid, listener);
      },
      read: async ({ charUuid }) => this.values.get(charUuid) ?? new Uint8Array(),
      write: async (_characteristic, bytes) => this.onWrite(bytes),
    };
  }
}
