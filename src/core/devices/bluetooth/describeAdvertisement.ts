import type { Device } from '../../configuration/schemas/deviceSchema';
import type { BleAdvertisement } from './BleCentral';
import { BLE_PROFILES } from './bleProfiles';

export interface NearbyReader {
  bleId: string;
  name: string;
  rssiDbm: number;
  /** Text for the user, such as "Leica distance meter". */
  description: string;
  isRecognized: boolean;
  /** The settings to save with the new device. */
  settings: Pick<Device, 'kind'> & Partial<Device>;
}

/** Returns `null` for a device that takes no connection or that the user could not identify. */
export function describeAdvertisement(advertisement: BleAdvertisement): NearbyReader | null {
  const { peripheralId, rssiDbm, isConnectable, serviceUuids } = advertisement;
  const profile = BLE_PROFILES.find(
    ({ serviceUuid, namePattern }) =>
      serviceUuids.includes(serviceUuid) || namePattern?.test(advertisement.name ?? ''),
  );
  const name = advertisement.name ?? profile?.description;
  if (!isConnectable || name === undefined) return null;
  return {
    bleId: peripheralId,
    name,
    rssiDbm,
    description: profile?.description ?? 'Bluetooth device',
    isRecognized: profile !== undefined,
    settings: profile?.meterSettings ?? { kind: 'ble' },
  };
}
