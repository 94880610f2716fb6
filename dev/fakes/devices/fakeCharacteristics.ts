import type { BleCharacteristic } from '../../../src/core/devices/bluetooth/BleCentral';

export const createNordicUuid = (prefix: string): string => `${prefix}-b5a3-f393-e0a9-e50e24dcca9e`;

export function createInput(serviceUuid: string, charUuid: string): BleCharacteristic {
  return { serviceUuid, charUuid, canSubscribe: true, writeMode: null };
}

export function createOutput(serviceUuid: string, charUuid: string): BleCharacteristic {
  return { serviceUuid, charUuid, canSubscribe: false, writeMode: 'withoutResponse' };
}

export function createDuplex(serviceUuid: string, charUuid: string): BleCharacteristic {
  return { serviceUuid, charUuid, canSubscribe: true, writeMode: 'withResponse' };
}
