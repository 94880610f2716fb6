import { createRule } from '../../../../test/support/configuration/createRule';
import { extractGs1Fields } from './extractGs1Fields';

const GTIN = '(01)09506000134352';
const keyField = { selector: '#sku', text: '09506000134352' };

function extractWithTarget(ai, value) {
  return extractGs1Fields(createRule({ gs1Targets: [{ ai, selector: '#target' }] }), value);
}

test('puts the key before the targets', () => {
  expect(extractWithTarget('10', `(10)LOT7${GTIN}`).fields).toEqual([
    keyField,
    { selector: '#target', text: 'LOT7' },
  ]);
});

test('takes the SSCC of a logistic label as its key', () => {
  const { fields } = extractWithTarget('37', '(00)106141412345678908(02)09506000134352(37)24');

  expect(fields.map(({ text }) => text)).toEqual(['106141412345678908', '24']);
});

test('leaves out a target that the scan does not hold', () => {
  expect(extractWithTarget('10', GTIN).fields).toEqual([keyField]);
});

test('leaves out the key field for a secondary barcode', () => {
  expect(extractWithTarget('10', '(10)LOT7').fields).toEqual([
    { selector: '#target', text: 'LOT7' },
  ]);
});

test('reports a mismatch when there is nothing to fill', () => {
  expect(extractWithTarget('10', '(21)6789').kind).toBe('mismatch');
});

test.each([
  ['281231', '2028-12-31'],
  ['280200', '2028-02-29'],
  ['290200', '2029-02-28'],
  ['281200', '2028-12-31'],
])('gives date %s the ISO form %s', (text, dateText) => {
  expect(extractWithTarget('17', `${GTIN}(17)${text}`).fields[1]).toMatchObject({ text, dateText });
});

test.each(['280230', '281301', '280000', '28011A'])('refuses the date %s', (date) => {
  expect(extractWithTarget('17', `${GTIN}(17)${date}`)).toEqual({
    kind: 'invalid',
    errorText: 'Expiry date in GS1 barcode isn’t valid. Check the label.',
  });
});

test.each([
  ['3103', '(3103)001250', '1.250'],
  ['310n', '(3102)000005', '0.05'],
  ['3103', '(3100)000012', '12'],
  ['310', '(3100)000000', '0'],
  ['393n', '(3932)9781999', '19.99'],
])('gives target %s the measure %s as %s', (ai, element, text) => {
  expect(extractWithTarget(ai, GTIN + element).fields[1].text).toBe(text);
});
