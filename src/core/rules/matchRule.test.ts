import { createRule } from '../../../test/support/configuration/createRule';
import { isRuleApplicable, matchRule } from './matchRule';

const scan = { url: 'https://wms.example.test/receiving', deviceId: 'reader', value: 'Q24' };
const rejection = { kind: 'rejected', errorText: 'Value rejected by rule' };

test('sends the whole value to the selector of the first matching rule', () => {
  const rules = [createRule({ selector: '#first' }), createRule({ selector: '#second' })];

  expect(matchRule(rules, scan)).toEqual({
    kind: 'matched',
    rule: rules[0],
    fields: [{ selector: '#first', text: 'Q24' }],
  });
});

test.each([
  ['is disabled', { enabled: false }],
  ['is for another page', { urlPattern: '*/shipping*' }],
  ['is for another device', { sourceDeviceId: 'scale' }],
])('ignores a rule that %s', (_, overrides) => {
  const rule = createRule(overrides);

  expect(matchRule([rule], scan)).toEqual({ kind: 'noRule' });
  expect(isRuleApplicable(rule, scan.url, scan.deviceId)).toBe(false);
});

test('applies a rule to the device that it names', () => {
  expect(matchRule([createRule({ sourceDeviceId: 'reader' })], scan).kind).toBe('matched');
});

test('matches the same rule list again when the URL changes', () => {
  const rules = [createRule({ urlPattern: '*/receiving*' })];
  matchRule(rules, scan);

  expect(matchRule(rules, { ...scan, url: 'https://wms.example.test/' }).kind).toBe('noRule');
});

test.each([
  ['\\d+', 0, '24'],
  ['^(Q)(\\d+)$', 2, '24'],
  ['(?i)^q', 0, 'Q'],
])('extracts with %s group %d', (valueRegex, captureGroup, text) => {
  expect(matchRule([createRule({ valueRegex, captureGroup })], scan)).toMatchObject({
    fields: [{ text }],
  });
});

test.each([
  ['no match', '^\\d{8}$', 0],
  ['an empty capture', '^Q24(.*)$', 1],
  ['a group that did not participate', '^(X)?Q', 1],
])('rejects %s without trying later rules', (_, valueRegex, captureGroup) => {
  const rules = [createRule({ valueRegex, captureGroup }), createRule()];

  expect(matchRule(rules, scan)).toEqual({ ...rejection, rule: rules[0] });
});

test('continues after a mismatch with nextRule', () => {
  const rules = [createRule({ valueRegex: '^BIN', onMismatch: 'nextRule' }), createRule()];

  expect(matchRule(rules, scan)).toMatchObject({ kind: 'matched', rule: rules[1] });
});

test('rejects a value that every rule passes on', () => {
  const rules = [createRule({ valueRegex: '^BIN', onMismatch: 'nextRule' })];

  expect(matchRule(rules, scan)).toMatchObject(rejection);
});

test('rejects a value on which a backtracking engine would not finish', () => {
  const rules = [createRule({ valueRegex: '^(\\d+)+$' })];

  expect(matchRule(rules, { ...scan, value: `${'1'.repeat(4000)}x` })).toMatchObject(rejection);
});

describe('with a GS1 rule set to nextRule', () => {
  const gs1Targets = [{ ai: '10', selector: '#lot' }];
  const rules = [createRule({ gs1Targets, onMismatch: 'nextRule' }), createRule()];

  test('passes on a value that is not GS1', () => {
    expect(matchRule(rules, scan)).toMatchObject({ kind: 'matched', rule: rules[1] });
  });

  test('does not pass on a wrong check digit', () => {
    expect(matchRule(rules, { ...scan, value: ']d20112312312312334' })).toMatchObject({
      kind: 'rejected',
      errorText: 'Wrong check digit in GS1 barcode. Scan again.',
    });
  });
});

test('parses GS1 data from the capture', () => {
  const gs1Targets = [{ ai: '10', selector: '#lot' }];
  const rules = [createRule({ gs1Targets, valueRegex: '^L:(.+)', captureGroup: 1 })];

  expect(matchRule(rules, { ...scan, value: 'L:011231231231233310A7' })).toMatchObject({
    fields: [{ text: '12312312312333' }, { text: 'A7' }],
  });
});
