import { hexToBytes } from '@noble/hashes/utils.js';
import type { BleAdvertisement } from '../../../src/core/devices/bluetooth/BleCentral';

export function createAdvertisement(fields: Partial<BleAdvertisement>): BleAdvertisement {
  return {
    peripheralId: 'fake-beacon',
    name: null,
    rssiDbm: -60,
    isConnectable: false,
    serviceUuids: [],
    manufacturerData: new Map(),
    serviceData: new Map(),
    ...fields,
  };
}

/** `hexId` is 32 digits: the namespace, then the instance. */
export function createEddystoneAdvertisement(hexId: string, rssiDbm: number): BleAdvertisement {
  const serviceData = new Map([['feaa', hexToBytes(`00ee${hexId}0000`)]]);
  return createAdvertisement({ rssiDbm, serviceUuids: ['feaa'], serviceData });
}
