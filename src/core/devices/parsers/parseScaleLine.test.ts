import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';
import { parseScaleLine } from './parseScaleLine';

const vectors = listReaderVectors('mt-sics', 'aandd', 'cas', 'ohaus', 'sartorius-sbi');

test.each(vectors)('parses $id', ({ inputText, expected: { error, value, unit, stable } }) => {
  expect(parseScaleLine(inputText)).toEqual(
    error
      ? { kind: 'error', errorText: expect.stringMatching(/^Scale /) }
      : { kind: 'weight', value, unit, isStable: stable },
  );
});

test('takes a sign and a space before the unit for the Ohaus format', () => {
  expect(parseScaleLine('+18.45 kg')).toEqual({
    kind: 'weight',
    value: '18.45',
    unit: 'kg',
    isStable: true,
  });
});

test.each([
  '500kg',
  '18.45kg',
  '+18.45kg',
  'ST,GS,+  1.5',
  '18.45',
  'T     +   5.00 g',
  'SKU 12 g',
])('finds no weight in %s', (line) => {
  expect(parseScaleLine(line).kind).toBe('error');
});
