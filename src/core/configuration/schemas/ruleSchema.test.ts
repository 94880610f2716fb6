import { listSchemaErrors } from '../../../../test/support/configuration/listSchemaErrors';
import { ruleSchema } from './ruleSchema';

const minimalRule = { id: 'rule', name: 'SKU', urlPattern: '*', selector: '#sku' };

const listErrors = (overrides) => listSchemaErrors(ruleSchema, { ...minimalRule, ...overrides });

test.each([
  [{ urlPattern: ' */receiving* ' }, { urlPattern: '*/receiving*' }],
  [{ name: ' ' }, { name: '#sku' }],
  [
    { captureGroup: '1', actionDelayMs: '250' },
    { captureGroup: 1, actionDelayMs: 250 },
  ],
  [{ selector: ' [name=“sku”] ' }, { selector: '[name="sku"]' }],
  [{ selector: '[name=‘sku’][type="text”]' }, { selector: `[name='sku'][type="text"]` }],
  [{ selector: '[title=“Driver’s ID”]' }, { selector: '[title="Driver’s ID"]' }],
  [
    { nextSelector: ' ', valueRegex: '', sourceDeviceId: '' },
    { nextSelector: null, valueRegex: null, sourceDeviceId: null },
  ],
  [{ valueRegex: ' ^\\d{8}$ ' }, { valueRegex: '^\\d{8}$' }],
  [{ valueRegex: ' kg ' }, { valueRegex: ' kg ' }],
  [
    { gs1Targets: [{ ai: '(17)', selector: '#a' }] },
    { gs1Targets: [{ ai: '17', selector: '#a' }] },
  ],
])('normalizes %j', (overrides, expected) => {
  expect(ruleSchema.parse({ ...minimalRule, ...overrides })).toMatchObject(expected);
});

test.each([
  [{ urlPattern: ' ' }, 'urlPattern: Enter a URL pattern'],
  [{ urlPattern: 'a'.repeat(1001) }, 'urlPattern: Use at most 1000 characters.'],
  [{ selector: '' }, 'selector: Pick a field'],
  [{ selector: undefined }, 'selector: Pick a field'],
  [{ selector: '#qty[' }, 'selector: This isn’t a valid CSS selector.'],
  [{ nextSelector: '#qty[' }, 'nextSelector: This isn’t a valid CSS selector.'],
  [{ valueRegex: '(\\d' }, 'valueRegex: This pattern isn’t valid: missing closing ).'],
  [{ valueRegex: 'a(?!b)' }, 'valueRegex: Lookahead'],
  [{ valueRegex: '(?<=a)b' }, 'valueRegex: Lookbehind'],
  [{ valueRegex: '(a)\\1' }, 'valueRegex: Backreferences'],
  [{ valueRegex: '\\u001d' }, 'valueRegex: \\u escapes'],
  [{ valueRegex: 'a{2000}' }, 'valueRegex: A repeat count'],
  [{ valueRegex: '\\d+', captureGroup: 1 }, 'captureGroup: The value pattern has no group in ( ).'],
  [{ valueRegex: '(\\d+)', captureGroup: 2 }, 'captureGroup: The value pattern has no group 2.'],
  [{ captureGroup: NaN }, 'captureGroup: Enter a group number'],
  [{ actionDelayMs: 5001 }, 'actionDelayMs: Enter a whole number from 0 to 5000.'],
  [{ gs1Targets: [{ ai: 'lot', selector: '#lot' }] }, 'gs1Targets.0.ai: Enter a GS1 application'],
  [{ gs1Targets: [{ ai: '10', selector: '' }] }, 'gs1Targets.0.selector: Pick a field'],
])('refuses invalid rule %#', (overrides, expected) => {
  expect(listErrors(overrides)).toEqual([expect.stringContaining(expected)]);
});
