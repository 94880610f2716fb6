import { measurementSchema } from '../configuration/schemas/measurementSchema';
import { formatDistance } from './formatDistance';

test.each([
  ['3.2004', 'in', '1/8', '126', '126'],
  ['0.31433', 'in', '1/8', '12 3/8', '12.375'],
  ['0.3175', 'in', ' 1/16 ', '12 1/2', '12.5'],
  ['0.009525', 'in', '0.125', '3/8', '0.375'],
  ['0.3159125', 'in', '1/8', '12 1/2', '12.5'],
  ['-0.3159125', 'in', '1/8', '-12 1/2', '-12.5'],
  ['0.4064', 'ft', '1/12', '1 1/3', '1.33333333'],
  ['0.0001', 'in', '1/8', '0', '0'],
  ['1.005', 'm', '0.01', '1.01', '1.01'],
  ['3.2004', 'm', '0,005', '3.200', '3.200'],
  ['3.2025', 'm', '.005', '3.205', '3.205'],
  ['3.2', 'm', '0.50', '3.00', '3.00'],
  ['3.2', 'm', '1/8', '3.250', '3.250'],
  ['2.5', 'm', '1', '3', '3'],
  ['4', 'm', '1 1/2', '4.5', '4.5'],
  ['-0.0004', 'm', '0.001', '0.000', '0.000'],
])('formats %s m in %s by "%s" as %s', (meters, unit, step, parsedValue, decimalValue) => {
  expect(formatDistance(meters, { unit, step })).toEqual({ parsedValue, decimalValue, unit });
});

test.each([
  [' 1/16 ', '1/16'],
  ['0,005', '0,005'],
  [0.005, '0.005'],
])('stores the step %p as typed', (step, expected) => {
  expect(measurementSchema.parse({ step }).step).toBe(expected);
});

test.each(['', '0', '0.000', '0/8', '1/0', '-1', 'abc', '1e-3', '0.00000000000000001', null])(
  'refuses the step %p',
  (step) => {
    expect(measurementSchema.safeParse({ step }).error?.issues[0].message).toMatch(/above 0/);
  },
);
