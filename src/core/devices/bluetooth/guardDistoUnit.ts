import type { ConnectionListener } from '../transports/Transport';
import type { BlePeripheral } from './BleCentral';
import { watchCharacteristic } from './watchCharacteristic';

const DISTO_DISPLAY_UNIT_UUID = '3ab10102-f831-4395-b29d-570977d5bf94';
const DISTO_MAX_METRIC_UNIT_CODE = 3;

/**
 * Returns a listener that refuses distances while a DISTO displays feet or inches. Published
 * sources disagree on whether the meter then still sends meters.
 */
export async function guardDistoUnit(
  peripheral: BlePeripheral,
  listener: ConnectionListener,
): Promise<(bytes: Uint8Array) => void> {
  let isMetric = true;
  await watchCharacteristic(peripheral, DISTO_DISPLAY_UNIT_UUID, ([unitCode = 0]) => {
    isMetric = unitCode <= DISTO_MAX_METRIC_UNIT_CODE;
  });
  return (bytes) => {
    if (isMetric) listener.onBytes(bytes);
    else listener.onReadError('Set the meter’s display to meters. The app converts the value.');
  };
}
