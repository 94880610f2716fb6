import { listUnpairedDevices } from './listUnpairedDevices';

test.each([
  ['ble', null, 1],
  ['bluetoothClassic', null, 1],
  ['distanceMeter', null, 1],
  ['ble', 'AA:BB', 0],
  ['beacon', null, 0],
  ['wifiSerial', null, 0],
])('counts a %s device with bleId %s as %i unpaired', (kind, bleId, expectedCount) => {
  expect(listUnpairedDevices([{ kind, bleId }])).toHaveLength(expectedCount);
});
