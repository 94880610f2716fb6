// The cases with GTIN 12312312312333 or 12312312312326 follow the unit tests of the GS1 Barcode
// Syntax Engine (github.com/gs1/gs1-syntax-engine, Apache-2.0).
import * as fc from 'fast-check';
import { parseGs1 } from './parseGs1';

function formatResult(value) {
  const result = parseGs1(value);
  if (result.kind !== 'parsed') return result.errorText ?? result.kind;
  return result.elements.map(({ ai, raw }) => `(${ai})${raw}`).join('');
}

test.each([']Q3', ']d2', ']C1', ']e0', '\x1d', ''])(
  'parses an element string after %j',
  (prefix) => {
    expect(formatResult(`${prefix}011231231231233310ABC123\x1d99TESTING`)).toBe(
      '(01)12312312312333(10)ABC123(99)TESTING',
    );
  },
);

test.each([
  [
    ']e0011231231231233310ABC123\x1d1199122598TESTING\x1d97XYZ',
    '(01)12312312312333(10)ABC123(11)991225(98)TESTING(97)XYZ',
  ],
  ['(01)80614141123458(21)6789', '(01)80614141123458(21)6789'],
  ['(01) 09506000134352 (10) A7', '(01)09506000134352(10)A7'],
  ['00106141412345678908', '(00)106141412345678908'],
  [']C11728020010A7', '(17)280200(10)A7'],
  [']Q1https://example.com/01/12312312312333?99=TEST', '(01)12312312312333(99)TEST'],
  [
    'https://example.com/01/12312312312326/22/ABC/10/DEF/21/GHI?95=INT',
    '(01)12312312312326(22)ABC(10)DEF(21)GHI(95)INT',
  ],
  [
    'HTTPS://ID.EXAMPLE.TEST/p/01/9506000134352/10/A%2F7?utm=x&17=280200#a',
    '(01)09506000134352(10)A/7(17)280200',
  ],
  [']E02112345678900', '(01)2112345678900'],
  [']E402345673', '(01)02345673'],
  ['036000291452', '(01)036000291452'],
  ['04252614', '(01)04252614'],
  ['01234531', '(01)01234531'],
])('parses %j', (value, expected) => {
  expect(formatResult(value)).toBe(expected);
});

test.each([
  ']d20112312312312334',
  ']E02112345678901',
  '(00)106141412345678909',
  '(01)12312312312333(414)0614141123453',
  'https://example.com/01/12312312312334',
])('reports the wrong check digit in %j', (value) => {
  expect(formatResult(value)).toBe('Wrong check digit in GS1 barcode. Scan again.');
});

test.each([
  ']d2',
  ']d201123123123',
  ']d2011231231231233310',
  '(01)12312312312333(05)1',
  'https://example.com/01/123123123123339',
  'https://example.com/01/12312312312333/10/%zz',
])('reports %j as damaged', (value) => {
  expect(formatResult(value)).toBe('Incomplete or damaged GS1 barcode. Scan again.');
});

test('reports a lot that ran into the following elements', () => {
  expect(formatResult('011231231231233310LOT71728020021SERIAL0001')).toMatch(/^Separator missing/);
});

test.each([']Q1TESTING', 'BIN-42', '10A4', 'https://example.com/orders/17', ''])(
  'does not take %j for GS1 data',
  (value) => {
    expect(formatResult(value)).toBe('notGs1');
  },
);

test('detects any single wrong digit of a GTIN', () => {
  fc.assert(
    fc.property(fc.nat(13), fc.integer({ min: 1, max: 9 }), (index, increment) => {
      const digits = [...'09506000134352'].map(Number);
      digits[index] = (digits[index] + increment) % 10;
      expect(parseGs1(`01${digits.join('')}`).kind).toBe('invalid');
    }),
    { seed: 1 },
  );
});

test('never throws', () => {
  const prefixes = fc.constantFrom('', ']d2', '(', '0112312312312333', 'https://a.test/01/');
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789()/%?=A\x1d'), maxLength: 40 });

  fc.assert(
    fc.property(prefixes, texts, (prefix, text) => {
      expect(() => parseGs1(prefix + text)).not.toThrow();
    }),
    { seed: 1, numRuns: 1000 },
  );
});
