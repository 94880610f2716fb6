import {
  createTestDecoder,
  decodeLine,
  ERROR,
} from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';

test.each(listReaderVectors('mileseey'))('parses $id', ({ inputText, expected }) => {
  expect(decodeLine({ parser: 'distance' }, inputText)).toEqual([String(expected.meters)]);
});

test.each([
  ['{ "distance_m": 3.2004 }', '3.200'],
  ['3.2004', '3.200'],
  ['3200.4 mm', '3.200'],
  ['320,04CM', '3.200'],
  ['+126 in', '3.200'],
  ['10.5 ft', '3.200'],
  ['-0.0005', '-0.001'],
  ['3.2 kg', ERROR],
  ['Error 255', ERROR],
  ['{ "distance_m": null }', ERROR],
  ['{ "distance_m": 3.2', ERROR],
  ['{ "distance_m": 1e400 }', ERROR],
])('parses %s as %s', (line, expected) => {
  expect(decodeLine({ parser: 'distance' }, line)).toEqual([expected]);
});

test('gives the unit and the decimal beside a fraction', () => {
  const measurement = { unit: 'in', step: '1/8' };
  const { sendLines, readings } = createTestDecoder({ parser: 'distance' }, { measurement });
  sendLines('0.31433');
  expect(readings).toEqual([
    {
      kind: 'value',
      rawValue: '0.31433',
      parsedValue: '12 3/8',
      decimalValue: '12.375',
      unit: 'in',
    },
  ]);
});
