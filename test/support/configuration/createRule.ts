import { ruleSchema, type Rule } from '../../../src/core/configuration/schemas/ruleSchema';

/** Returns a valid rule that sends every scan on every page to `#sku`, with `overrides` applied. */
export function createRule(overrides: Partial<Rule> = {}): Rule {
  return ruleSchema.parse({ id: 'rule', urlPattern: '*', selector: '#sku', ...overrides });
}
