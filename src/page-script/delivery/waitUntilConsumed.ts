import type { DeliveryCommand } from '../../core/bridge/messages/deliveryMessages';
import { isConsumed, isField, isInput } from '../dom/fields';
import { waitForNextTask, waitUntil } from '../dom/waiting';
import type { PageActivity } from './PageActivity';
import { isSubmissionPending } from './submitForm';

const CONSUME_TIMEOUT_MS = 500;
const PENDING_SUBMISSION_TIMEOUT_MS = 8000;

/** After Enter or submit, waits for the page to clear `target`, which the next scan overwrites. */
export async function waitUntilConsumed(
  { afterAction, insertMode }: DeliveryCommand,
  target: HTMLElement,
  activity: PageActivity,
): Promise<void> {
  if (afterAction !== 'enter' && afterAction !== 'submit') return;
  await waitForNextTask();
  // A list of lines is never cleared, and the next line overwrites nothing.
  const isList = insertMode === 'appendLine' && !isInput(target);
  if (!isField(target) || isList) return;
  const isReady = (): boolean => activity.isNavigating || isConsumed(target);
  await waitUntil(isReady, CONSUME_TIMEOUT_MS);

  // While a form saves in the background with its button disabled, Enter would do nothing.
  if (!isSubmissionPending()) return;
  await waitUntil(() => isReady() || !isSubmissionPending(), PENDING_SUBMISSION_TIMEOUT_MS);
  await waitUntil(isReady, CONSUME_TIMEOUT_MS);
}
