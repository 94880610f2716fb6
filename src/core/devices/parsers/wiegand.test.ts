import { decodeLine, ERROR } from '../../../../test/support/devices/createTestDecoder';
import { listReaderVectors } from '../../../../test/support/devices/listReaderVectors';

const FORMATS = ['h10301', 'h10306', 'corporate1000', 'h10302', 'h10304'] as const;

describe.each(FORMATS)('%s', (wiegandFormat) => {
  const device = { parser: 'wiegand', wiegandFormat } as const;
  const vectors = listReaderVectors(`wiegand-${wiegandFormat}`);

  test.each(vectors)('parses $id as bits and as hex', ({ inputText, expected }) => {
    const numbers = [expected.facilityCode, expected.cardNumber].filter((field) => field !== null);
    const expectedValue = expected.error ? ERROR : numbers.join(':');
    const hex = BigInt(`0b${inputText}`).toString(16).padStart(10, '0');
    expect([...decodeLine(device, inputText), ...decodeLine(device, hex)]).toEqual([
      expectedValue,
      expectedValue,
    ]);
  });

  test('refuses a card with any one bit inverted', () => {
    const bits = [...vectors[0].inputText];
    const outcomes = bits.flatMap((bit, index) =>
      decodeLine(device, bits.with(index, bit === '1' ? '0' : '1').join('')),
    );
    expect(outcomes).toEqual(bits.map(() => ERROR));
  });
});

test.each(['1', '1011101100000011001000011', 'FF2EC0C86', 'card'])(
  'refuses %s as a 26-bit card',
  (line) => {
    expect(decodeLine({ parser: 'wiegand' }, line)).toEqual([ERROR]);
  },
);
