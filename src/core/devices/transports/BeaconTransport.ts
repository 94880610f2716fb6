import type { Clock } from '../../common/Clock';
import type { Device } from '../../configuration/schemas/deviceSchema';
import { BeaconRangeTracker } from '../beacons/BeaconRangeTracker';
import { getBeaconId, normalizeBeaconId } from '../beacons/beaconIds';
import type { BluetoothRadio } from '../bluetooth/BluetoothRadio';
import { requireBluetooth } from '../bluetooth/requireBluetooth';
import type { SharedBleScan } from '../bluetooth/SharedBleScan';
import { RECEIVE_ONLY_CONNECTION } from './receiveOnlyConnection';
import type { Connection, ConnectionListener, Transport } from './Transport';

/** Reports the ID of each matching beacon that comes into range. */
export class BeaconTransport implements Transport {
  constructor(
    private readonly options: { radio: BluetoothRadio; bleScan: SharedBleScan; clock: Clock },
  ) {}

  async connect(
    device: Device,
    listener: ConnectionListener,
    signal: AbortSignal,
  ): Promise<Connection> {
    const { radio, bleScan, clock } = this.options;
    if (device.beaconIdPrefix === null) {
      throw new Error(`Device ${device.id} has no beaconIdPrefix`);
    }
    await requireBluetooth(radio, listener.onClose, signal);

    const prefix = normalizeBeaconId(device.beaconIdPrefix);
    const tracker = new BeaconRangeTracker({ minRssiDbm: device.minRssiDbm, clock });
    bleScan.addListener(
      {
        onAdvertisement(advertisement) {
          const beaconId = getBeaconId(advertisement);
          if (beaconId === null || !normalizeBeaconId(beaconId).startsWith(prefix)) return;
          const hasEnteredRange = tracker.recordSighting(beaconId, advertisement.rssiDbm);
          if (hasEnteredRange) listener.onText(beaconId);
        },
        onFailure: listener.onClose,
      },
      signal,
    );
    return RECEIVE_ONLY_CONNECTION;
  }
}
