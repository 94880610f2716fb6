import { createRule } from '../../../test/support/configuration/createRule';
import { findHidingRules } from './findHidingRules';

const binsOnly = { valueRegex: '^BIN', onMismatch: 'nextRule' };

test.each([
  ['has a wider URL pattern', {}, { urlPattern: '*/receiving*' }],
  ['takes any device', {}, { sourceDeviceId: 'scale' }],
  ['rejects other values', { valueRegex: '^BIN' }, {}],
  ['takes the same values', binsOnly, binsOnly],
])('reports an earlier rule that %s', (_, earlierOverrides, laterOverrides) => {
  const earlierRule = createRule({ id: 'earlier', ...earlierOverrides });
  const laterRule = createRule({ id: 'later', ...laterOverrides });

  expect(findHidingRules([earlierRule, laterRule])).toEqual(new Map([['later', earlierRule]]));
});

test.each([
  ['is disabled', { enabled: false }],
  ['has a narrower URL pattern', { urlPattern: '*/receiving*' }],
  ['takes one device', { sourceDeviceId: 'scale' }],
  ['passes other values on', binsOnly],
  [
    'passes non-GS1 values on',
    { gs1Targets: [{ ai: '10', selector: '#lot' }], onMismatch: 'nextRule' },
  ],
])('does not report an earlier rule that %s', (_, earlierOverrides) => {
  const rules = [createRule({ id: 'earlier', ...earlierOverrides }), createRule({ id: 'later' })];

  expect(findHidingRules(rules).size).toBe(0);
});
