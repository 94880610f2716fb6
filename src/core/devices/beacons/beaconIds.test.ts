import { hexToBytes } from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import { createAdvertisement } from '../../../../dev/fakes/devices/fakeAdvertisements';
import { getBeaconId } from './beaconIds';

const decodeAppleData = (bytes) =>
  getBeaconId(createAdvertisement({ manufacturerData: new Map([[0x004c, bytes]]) }));
const decodeEddystoneData = (bytes) =>
  getBeaconId(createAdvertisement({ serviceData: new Map([['feaa', bytes]]) }));

// A hardware capture from github.com/jacobrosenthal/react-native-ble/issues/28.
const IBEACON_HEX = '02154EDCE9159FBB618B47F6F203BBDD089A3EFCCE24B8';

test('decodes an iBeacon', () => {
  expect(decodeAppleData(hexToBytes(IBEACON_HEX))).toBe(
    '4EDCE915-9FBB-618B-47F6-F203BBDD089A:16124:52772',
  );
});

test.each([
  ['a truncated iBeacon', IBEACON_HEX.slice(0, -2)],
  ['other Apple data', `1005${IBEACON_HEX.slice(4)}`],
])('ignores %s', (_name, hex) => {
  expect(decodeAppleData(hexToBytes(hex))).toBeNull();
});

// Constructed from the layouts in github.com/google/eddystone.
test.each([
  ['a UID', '00EE8B0CA750095477CB3E770000000000420000', '8B0CA750095477CB3E77:000000000042'],
  [
    'a UID without reserved bytes',
    '00EE8B0CA750095477CB3E77000000000042',
    '8B0CA750095477CB3E77:000000000042',
  ],
  ['a URL', '10EE036578616D706C650061', 'https://example.com/a'],
  ['a URL that ends in its domain', '10EE006578616D706C6508', 'http://www.example.org'],
  ['telemetry', '20000BB81780000003E800000258', null],
  ['a truncated UID', '00EE8B0CA750095477CB3E77', null],
  ['a URL with an unknown scheme', '10EE0461', null],
  ['a URL with a reserved byte', '10EE03610E', null],
])('decodes Eddystone with %s', (_name, hex, expected) => {
  expect(decodeEddystoneData(hexToBytes(hex))).toBe(expected);
});

test('never throws on random bytes', () => {
  const property = fc.property(
    fc.constantFrom(0, 2, 0x10),
    fc.uint8Array({ maxLength: 30 }),
    (type, rest) => {
      const bytes = Uint8Array.of(type, ...rest);
      expect(() => [decodeAppleData(bytes), decodeEddystoneData(bytes)]).not.toThrow();
    },
  );

  fc.assert(property, { seed: 1 });
});
