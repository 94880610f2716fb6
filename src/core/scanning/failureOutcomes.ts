// What the operator is told for each way in which a scan can fail.
import type { DeliveryFailure } from '../bridge/messages/deliveryMessages';
import { VALUE_REJECTED_TEXT } from '../rules/extractFields';
import type { ScanOutcome } from './Scan';

const NO_FIELD_TEXT = 'No target field';
const BLOCKED_FRAME_TEXT = 'Target in blocked frame';
const NOT_CONFIRMED_TEXT = 'Delivery not confirmed';

/** These error texts are fixed in the log and its CSV export. Any other includes its next step. */
const NEXT_STEPS = new Map([
  [NO_FIELD_TEXT, 'Open the form, tap its field and scan again.'],
  [BLOCKED_FRAME_TEXT, 'Type the value, and tell your administrator.'],
  [NOT_CONFIRMED_TEXT, 'Check the page before you scan again.'],
  [VALUE_REJECTED_TEXT, 'Check that it’s the right code.'],
]);

function createNoTarget(errorText: string): ScanOutcome {
  return { status: 'noTarget', errorText };
}

function createError(errorText: string): ScanOutcome {
  return { status: 'error', errorText };
}

export const NO_PAGE = createNoTarget('No page is open. Open one and scan again.');
export const BROWSER_HIDDEN = createNoTarget(
  'The page isn’t showing. Go back to it and scan again.',
);
export const PAGE_NOT_ALLOWED = createNoTarget(
  'This page isn’t allowed in kiosk mode. Ask your administrator.',
);
export const ORIGIN_CHANGED = createNoTarget('Another site opened first. Scan again.');
export const PAGE_TIMEOUT = createNoTarget(
  'The page is still loading. Scan again when it’s ready.',
);
export const QUEUE_FULL = createError('Too many scans are waiting. Scan again in a moment.');
export const NOT_CONFIRMED = createError(NOT_CONFIRMED_TEXT);

const PAGE_FAILURES: Record<DeliveryFailure, (detail: string) => ScanOutcome> = {
  noField: () => createNoTarget(NO_FIELD_TEXT),
  blockedFrame: () => createNoTarget(BLOCKED_FRAME_TEXT),
  invalidSelector: (selector) =>
    createError(`The rule’s selector isn’t valid: ${selector}. Ask your administrator.`),
  disabled: () => createError('The field is disabled. Scan again when it’s ready.'),
  readOnly: () => createError('The field is read-only. Check the page.'),
  tooLong: (maxLength) =>
    createError(`Too long: the field holds ${maxLength} characters. Check the code.`),
  notNumber: () => createError('The field takes only a number. Check the code.'),
  notDate: () => createError('The field takes only a date or time. Check the code.'),
  lineBreak: () => createError('The field can’t hold more than one line. Check the code.'),
  unknownOption: () => createError('The list has no such option. Choose one by hand.'),
  focusRefused: () => createError('The field isn’t available. Close any dialog and scan again.'),
  valueReverted: () => createError('The page refused the value. Try typing it.'),
  eventNotConfirmed: () =>
    createError('The page didn’t confirm the scan. Check it before you scan again.'),
  formInvalid: (message) => createError(`Form not submitted. ${message}`),
  formMissing: () => createError('Not submitted: the field isn’t in a form. Finish on the page.'),
  submitDisabled: () =>
    createError('Not submitted: the form’s button is disabled. Finish on the page.'),
  expired: () => NOT_CONFIRMED,
  scriptError: () => NOT_CONFIRMED,
};

/** Separates the first sentence of `errorText` from what the operator does next. */
export function splitErrorText(errorText: string): { cause: string; nextStep: string | null } {
  const [cause = '', ...sentences] = errorText.split('. ');
  return { cause, nextStep: sentences.join('. ') || (NEXT_STEPS.get(cause) ?? null) };
}

export function getPageFailureOutcome(failure: DeliveryFailure, detail = ''): ScanOutcome {
  return PAGE_FAILURES[failure](detail);
}
