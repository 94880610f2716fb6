import { decodeLine, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';

test.each(listReaderVectors('sylvac-text', 'mitutoyo'))('parses $id', ({ inputText, expected }) => {
  expect(decodeLine({ parser: 'number' }, inputText)).toEqual([expected.value]);
});

test.each([
  ['+001.230', '1.230'],
  ['-000.050 mm', '-0.050'],
  ['-  12.5', '-12.5'],
  ['-000.000', '0.000'],
  ['CH1 T=21.5C', '21.5'],
  ['0100', '100'],
  ['.5', '0.5'],
  ['+001,230', '1.230'],
  ['1,23.5', '23.5'],
  ['+1.23E-03', '1.23E-03'],
  ['01E+00007.09', '7.09'],
  ['READY', ERROR],
  ['ERR 12', ERROR],
])('parses %s as %s', (line, expected) => {
  expect(decodeLine({ parser: 'number' }, line)).toEqual([expected]);
});
