import { z } from 'zod';

/** One value for one field. */
export interface FieldValue {
  selector: string;
  text: string;
  /** Replaces `text` in a number input. */
  numberText?: string;
  /** Replaces `text` in a date input; an ISO 8601 date. */
  dateText?: string;
}

/** A `null` selector stands for the focused field. */
export type DeliveryField = Omit<FieldValue, 'selector'> & { selector: string | null };

const pageContextSchema = z.object({
  url: z.string(),
  /** The rule whose `nextSelector` field is waiting for the next scan. */
  chainRuleId: z.string().nullable(),
});

/** The page state that rule matching depends on. */
export type PageContext = z.output<typeof pageContextSchema>;

export interface DeliveryPlan {
  /**
   * `post` is a scan, `chain` the second scan of a chain, and `test` the rule editor's sample.
   * `probe` writes nothing: it confirms the context in which a rule rejected a value.
   */
  purpose: 'post' | 'chain' | 'test' | 'probe';
  /** `afterAction` runs on the first field. */
  fields: DeliveryField[];
  inputMode: 'setValue' | 'keystrokes' | 'event';
  insertMode: 'replace' | 'appendLine' | 'atCaret';
  afterAction: 'none' | 'tab' | 'enter' | 'submit';
  actionDelayMs: number;
  chain: { ruleId: string; nextSelector: string } | null;
}

export interface DeliveryCommand extends DeliveryPlan {
  type: 'deliver';
  deliveryId: number;
  deviceName: string;
  /** The page replies `stale` if its context differs. */
  expectedContext: PageContext;
  targetTimeoutMs: number;
  /** Wall time after which the page must not act, because the app has stopped waiting. */
  expiresAtMs: number;
}

const failureSchema = z.enum([
  'noField',
  'blockedFrame',
  'invalidSelector',
  'disabled',
  'readOnly',
  'tooLong',
  'notNumber',
  'notDate',
  'lineBreak',
  'unknownOption',
  'focusRefused',
  'valueReverted',
  'eventNotConfirmed',
  'formInvalid',
  'formMissing',
  'submitDisabled',
  'expired',
  'scriptError',
]);

export type DeliveryFailure = z.output<typeof failureSchema>;

const MAX_DETAIL_LENGTH = 200;
const shortTextSchema = z.string().transform((text) => text.slice(0, MAX_DETAIL_LENGTH));

export const deliveryMessageSchemas = [
  z.object({
    type: z.literal('deliveryResult'),
    deliveryId: z.number(),
    /** After `stale` and `deferred` the page is unchanged, so the scan can be sent again. */
    outcome: z.enum(['done', 'stale', 'deferred', ...failureSchema.options]),
    /** Completes the text of a failure: a length limit, a selector or a validation message. */
    detail: shortTextSchema.optional(),
    /** Present, though possibly empty, once the target is known. */
    fieldLabel: shortTextSchema.optional(),
    context: pageContextSchema,
    /** The page takes no delivery until it has sent `idle`. */
    isBusy: z.boolean(),
  }),
  /** Precedes the result of a delivery that is aimed at a password field. */
  z.object({ type: z.literal('passwordTarget'), deliveryId: z.number() }),
  z.object({ type: z.literal('idle') }),
  /** Lets the app notice a keyboard scan whose document is replaced before the scan ends. */
  z.object({ type: z.literal('keyBurst'), isArriving: z.boolean() }),
  z.object({
    type: z.literal('keyboardScan'),
    text: z.string(),
    medianIntervalMs: z.number(),
    /** A page load may have cut off some of the characters. */
    isIncomplete: z.boolean(),
  }),
] as const;
