import { listReaderVectors } from '../../../../test/support/listReaderVectors';
import { parseScaleLine } from './parseScaleLine';

const vectors = listReaderVectors('mt-sics', 'aandd', 'cas', 'ohaus', 'sartorius-sbi');

test.each(vectors)('parses $id', ({ inputText, expected: { error, value, unit, stable } }) => {
  expect(parseScaleLine(inputText)).toEqual(
    error
      ? { kind: 'error', errorText: expect.stringMatching(/^Scale /) }
      : { kind: 'weight', value, unit, isStable: stable },
  );
});

test.each(['500kg', 'ST,GS,+  1.5', '18.45', 'T     +   5.00 g', 'SKU 12 g'])(
  'finds no weight in %s',
  (line) => {
    expect(parseScaleLine(line).kind).toBe('error');
  },
);
