import { decodeLine, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';

/** The element strings of the vectors whose source gives only a tag URI. */
const ELEMENT_STRINGS = {
  'epc-sscc96-partition-0': '(00)106141412345623458',
  'epc-grai96-empty-asset-type': '(8003)00614141132454274877906943',
  'epc-giai96-above-2-pow-53': '(8004)0614141288230376151711743',
};

test.each(listReaderVectors('epc'))('parses $id', ({ id, inputHex, expected }) => {
  const expectedValue = expected.error ? inputHex : (expected.elementString ?? ELEMENT_STRINGS[id]);
  expect(decodeLine({ parser: 'epc' }, inputHex)).toEqual([expectedValue]);
});

test.each([
  ['a company prefix with too many digits', '3077FFFFFF194E4000001A85', '3077FFFFFF194E4000001A85'],
  ['a longer EPC', '3074257BF7194E4000001A850000', '3074257BF7194E4000001A850000'],
  ['lower case and spaces', '3074 257b f719 4e40 0000 1a85', '(01)80614141123458(21)6789'],
  ['text that is not hex', 'NO TAG', ERROR],
])('handles %s', (_name, line, expected) => {
  expect(decodeLine({ parser: 'epc' }, line)).toEqual([expected]);
});
