import { decodeLine, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';

test.each(listReaderVectors('uid'))('keeps the byte order of $id', ({ inputHex, expected }) => {
  expect(decodeLine({ parser: 'hexUid' }, inputHex.toLowerCase())).toEqual([expected.hex]);
});

test.each([
  ['04:a1:b2', '04A1B2'],
  ['04 A1 B2', '04A1B2'],
  ['0x04a1b2', '04A1B2'],
  ['0x00 0x0A', '000A'],
  ['04-a1', '04A1'],
  ['4 A1 B 0x2', '04A10B02'],
  ['04A1B', ERROR],
  ['NO TAG', ERROR],
  ['0x', ERROR],
])('parses %s as %s', (line, expected) => {
  expect(decodeLine({ parser: 'hexUid' }, line)).toEqual([expected]);
});
