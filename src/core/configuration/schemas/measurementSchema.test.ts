import { measurementSchema } from './measurementSchema';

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
