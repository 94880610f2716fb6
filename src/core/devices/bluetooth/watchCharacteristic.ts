import type { BlePeripheral } from './BleCentral';

/**
 * Reports the current and each later value of an optional characteristic. Never rejects, because
 * a reader that lacks or protects the characteristic still delivers readings.
 */
export async function watchCharacteristic(
  peripheral: BlePeripheral,
  charUuid: string,
  listener: (bytes: Uint8Array) => void,
): Promise<void> {
  const characteristic = peripheral.characteristics.find((item) => item.charUuid === charUuid);
  if (!characteristic) return;
  await peripheral.read(characteristic).then(listener, () => undefined);
  if (!characteristic.canSubscribe) return;
  await peripheral.subscribe(characteristic, listener).catch(() => undefined);
}
