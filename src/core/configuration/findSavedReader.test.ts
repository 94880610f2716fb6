import { findSavedReader } from './findSavedReader';
import { deviceSchema } from './schemas/deviceSchema';

const DEVICES = [
  { id: 'scanner', name: 'Scanner', kind: 'ble', bleId: 'AA:01' },
  { id: 'nfc', name: 'NFC', kind: 'builtinNfc' },
  { id: 'scale', name: 'Scale', kind: 'wifiSerial', host: '10.0.4.21', port: 4001 },
].map((device) => deviceSchema.parse(device));

test.each([
  [{ kind: 'distanceMeter', bleId: 'AA:01' }, 'scanner'],
  [{ kind: 'ble', bleId: 'AA:02' }, undefined],
  [{ kind: 'builtinNfc' }, 'nfc'],
  [{ kind: 'wifiSerial' }, undefined],
])('resolves %j to the device %s', (reader, expectedId) => {
  expect(findSavedReader(DEVICES, reader)?.id).toBe(expectedId);
});
