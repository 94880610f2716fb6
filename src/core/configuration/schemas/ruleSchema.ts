import { z } from 'zod';
import {
  INVALID_SELECTOR_TEXT,
  isParsableSelector,
  straightenQuotes,
} from '../../rules/selectorSyntax';
import { compileValueRegex } from '../../rules/valueRegex';
import { createIntegerField } from './integerField';

const MAX_TEXT_LENGTH = 1000;
const MAX_ACTION_DELAY_MS = 5000;
export const MAX_GS1_TARGETS = 20;

const MISSING_PATTERN_TEXT = 'Enter a URL pattern, or * for every page.';
const MISSING_SELECTOR_TEXT = 'Pick a field or enter its CSS selector.';
const INVALID_AI_TEXT = 'Enter a GS1 application identifier of 2 to 4 digits, such as "17".';
const INVALID_GROUP_TEXT = 'Enter a group number, or 0 for the whole match.';
const INVALID_DELAY_TEXT = `Enter a whole number from 0 to ${MAX_ACTION_DELAY_MS}.`;

function createTextSchema(missingText?: string): z.ZodString {
  return z
    .string(missingText)
    .max(MAX_TEXT_LENGTH, { error: `Use at most ${MAX_TEXT_LENGTH} characters.`, abort: true });
}

function convertBlankToNull(text: string | null): string | null {
  return text?.trim() ? text : null;
}

/** Spaces in a regex are significant, except outside its anchors, where they can never match. */
function trimOutsideAnchors(source: string): string {
  return source.replace(/^\s+\^/, '^').replace(/([^\\]\$)\s+$/, '$1');
}

const selectorSchema = createTextSchema(MISSING_SELECTOR_TEXT)
  .trim()
  .overwrite(straightenQuotes)
  .refine(isParsableSelector, INVALID_SELECTOR_TEXT);

const valueRegexSchema = createTextSchema()
  .overwrite(trimOutsideAnchors)
  .superRefine((source, context) => {
    const compiled = compileValueRegex(source);
    if ('errorText' in compiled) context.addIssue(compiled.errorText);
  });

const gs1TargetSchema = z.strictObject({
  ai: z
    .string(INVALID_AI_TEXT)
    .trim()
    .overwrite((ai) => ai.replace(/^\((\w+)\)$/, '$1'))
    .regex(/^(\d{2,4}|3[1-69]\dn)$/, INVALID_AI_TEXT),
  selector: selectorSchema.min(1, MISSING_SELECTOR_TEXT),
});

export const ruleSchema = z
  .object({
    id: z.string().min(1),
    name: createTextSchema().trim().default(''),
    urlPattern: createTextSchema(MISSING_PATTERN_TEXT).trim().min(1, MISSING_PATTERN_TEXT),
    selector: selectorSchema.min(1, MISSING_SELECTOR_TEXT),
    nextSelector: selectorSchema.nullable().overwrite(convertBlankToNull).default(null),
    sourceDeviceId: z.string().nullable().overwrite(convertBlankToNull).default(null),
    valueRegex: valueRegexSchema.nullable().overwrite(convertBlankToNull).default(null),
    captureGroup: createIntegerField({ min: 0, max: Infinity }, INVALID_GROUP_TEXT).default(0),
    onMismatch: z.enum(['reject', 'nextRule']).default('reject'),
    afterAction: z.enum(['none', 'tab', 'enter', 'submit']).default('none'),
    inputMode: z.enum(['setValue', 'keystrokes', 'event']).default('setValue'),
    insertMode: z.enum(['replace', 'appendLine']).default('replace'),
    actionDelayMs: createIntegerField(
      { min: 0, max: MAX_ACTION_DELAY_MS },
      INVALID_DELAY_TEXT,
    ).default(0),
    gs1Targets: z
      .array(gs1TargetSchema)
      .max(MAX_GS1_TARGETS, `Use at most ${MAX_GS1_TARGETS} GS1 fields.`)
      .default([]),
    enabled: z.boolean().default(true),
  })
  .superRefine(({ valueRegex, captureGroup }, context) => {
    // A NaN group has its own error already.
    if (valueRegex === null || Number.isNaN(captureGroup)) return;
    const compiled = compileValueRegex(valueRegex);
    if (!('regex' in compiled)) return;
    const groupCount = compiled.regex.groupCount();
    if (captureGroup <= groupCount) return;
    const message =
      groupCount === 0
        ? 'The value pattern has no group in ( ). Add one, or enter 0 for the whole match.'
        : `The value pattern has no group ${captureGroup}. Enter a number from 0 to ${groupCount}.`;
    context.addIssue({ code: 'custom', path: ['captureGroup'], message });
  })
  .overwrite((rule) => (rule.name ? rule : { ...rule, name: rule.selector }));

export type Rule = z.output<typeof ruleSchema>;
