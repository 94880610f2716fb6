// What the operator is told for each way in which a scan can fail.
import type { DeliveryFailure } from '../bridge/messages/deliveryMessages';
import type { ScanOutcome } from './Scan';

function createNoTarget(errorText: string): ScanOutcome {
  return { status: 'noTarget', errorText };
}

function createError(errorText: string): ScanOutcome {
  return { status: 'error', errorText };
}

export const NO_PAGE = createNoTarget('No page is open');
export const BROWSER_HIDDEN = createNoTarget(
  'The page isn’t showing. Go back to it and scan again.',
);
export const PAGE_NOT_ALLOWED = createNoTarget('This page isn’t allowed in kiosk mode');
export const ORIGIN_CHANGED = createNoTarget('Another site opened first. Scan again.');
export const PAGE_TIMEOUT = createNoTarget(
  'The page is still loading. Scan again when it’s ready.',
);
export const QUEUE_FULL = createError('Too many scans are waiting. Scan again in a moment.');
export const NOT_CONFIRMED = createError('Delivery not confirmed');

const PAGE_FAILURES: Record<DeliveryFailure, (detail: string) => ScanOutcome> = {
  noField: () => createNoTarget('No target field'),
  blockedFrame: () => createNoTarget('Target in blocked frame'),
  invalidSelector: (selector) => createError(`The rule’s selector isn’t valid: ${selector}`),
  disabled: () => createError('The field is disabled'),
  readOnly: () => createError('The field is read-only'),
  tooLong: (maxLength) => createError(`Too long: the field holds ${maxLength} characters`),
  notNumber: () => createError('The field takes only a number'),
  notDate: () => createError('The field takes only a date or time'),
  lineBreak: () => createError('The field can’t hold more than one line'),
  unknownOption: () => createError('The list has no such option'),
  valueReverted: () => createError('The page refused the value'),
  eventNotConfirmed: () => createError('The page didn’t confirm the scan'),
  formInvalid: (message) => createError(`Form not submitted. ${message}`),
  formMissing: () => createError('Not submitted: the field isn’t in a form'),
  submitDisabled: () => createError('Not submitted: the form’s button is disabled'),
  expired: () => NOT_CONFIRMED,
  scriptError: () => NOT_CONFIRMED,
};

export function getPageFailureOutcome(failure: DeliveryFailure, detail = ''): ScanOutcome {
  return PAGE_FAILURES[failure](detail);
}
