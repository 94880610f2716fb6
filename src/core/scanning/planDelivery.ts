import type { DeliveryField, DeliveryPlan, FieldValue } from '../bridge/messages/deliveryMessages';
import type { Rule } from '../configuration/schemas/ruleSchema';
import type { ValueReading } from '../devices/Reading';
import { isRuleApplicable, matchRule } from '../rules/matchRule';
import type { Scan } from './Scan';

/** A chain whose second field is waiting, and the device whose scan filled the first. */
export interface OpenChain {
  ruleId: string;
  deviceId: string | null;
}

export interface PlannedDelivery {
  plan: DeliveryPlan;
  rule: Rule | null;
  /** Set if `rule` rejected the value; `plan` is then a probe. */
  rejectionText?: string;
}

const PLAIN_OPTIONS = {
  inputMode: 'setValue',
  insertMode: 'replace',
  afterAction: 'none',
  actionDelayMs: 0,
  chain: null,
} as const;

/** Decides which fields of the page at `url` receive `scan`, and how. */
export function planDelivery(
  scan: Scan,
  rules: readonly Rule[],
  url: string,
  chain: OpenChain | null,
): PlannedDelivery {
  const { device, reading } = scan;
  const match = matchRule(rules, { url, deviceId: device.id, value: reading.parsedValue });

  const chainRule = chain && rules.find(({ id }) => id === chain.ruleId);
  if (chainRule?.nextSelector && isRuleApplicable(chainRule, url, device.id)) {
    // Another device with a rule of its own, such as a scale, does not take the second field.
    const isChainScan =
      device.id === chain?.deviceId || match.kind === 'noRule' || match.rule === chainRule;
    if (isChainScan) {
      const fields = [createField(chainRule.nextSelector, reading)];
      const { inputMode } = chainRule;
      return { rule: chainRule, plan: { ...PLAIN_OPTIONS, purpose: 'chain', fields, inputMode } };
    }
  }

  switch (match.kind) {
    case 'noRule': {
      const fields = [createField(null, reading)];
      return {
        rule: null,
        plan: { ...PLAIN_OPTIONS, purpose: 'post', fields, insertMode: 'atCaret' },
      };
    }
    case 'rejected': {
      const fields = [{ selector: match.rule.selector, text: '' }];
      const plan: DeliveryPlan = { ...PLAIN_OPTIONS, purpose: 'probe', fields };
      return { rule: match.rule, plan, rejectionText: match.errorText };
    }
    case 'matched': {
      const fields = match.fields.map((field) =>
        field.text === reading.parsedValue ? { numberText: reading.decimalValue, ...field } : field,
      );
      return { rule: match.rule, plan: createRulePlan(match.rule, fields) };
    }
  }
}

/** Plans the rule editor's test, which fills `fields` and runs no `afterAction`. */
export function planTestDelivery(rule: Rule, fields: FieldValue[]): PlannedDelivery {
  const { inputMode, insertMode } = rule;
  return { rule, plan: { ...PLAIN_OPTIONS, purpose: 'test', fields, inputMode, insertMode } };
}

function createField(selector: string | null, reading: ValueReading): DeliveryField {
  return { selector, text: reading.parsedValue, numberText: reading.decimalValue };
}

function createRulePlan(rule: Rule, fields: DeliveryField[]): DeliveryPlan {
  const { id, inputMode, insertMode, afterAction, nextSelector } = rule;
  return {
    purpose: 'post',
    fields,
    inputMode,
    insertMode,
    afterAction,
    actionDelayMs: afterAction === 'none' ? 0 : rule.actionDelayMs,
    chain: afterAction === 'tab' && nextSelector ? { ruleId: id, nextSelector } : null,
  };
}
