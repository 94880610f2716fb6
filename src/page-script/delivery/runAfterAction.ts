import type { DeliveryCommand } from '../../core/bridge/messages/deliveryMessages';
import { moveFocus } from '../dom/focus';
import { waitUntil } from '../dom/waiting';
import { pressEnter, pressTab, submitOwnerForm } from './afterActions';
import { assertTimeRemains } from './assertTimeRemains';
import { locateTarget } from './locateTarget';
import type { PageActivity } from './PageActivity';
import { findForm, isDefaultButtonDisabled } from './submitForm';

/**
 * Forms enable their button once they have validated the new value. Enter waits less, because a
 * page that handles the key itself may leave the button disabled.
 */
const BUTTON_TIMEOUTS_MS = { none: 0, tab: 0, enter: 150, submit: 500 };

/** Runs `afterAction` on `filledTarget`, or on its replacement, and returns that element. */
export async function runAfterAction(
  command: DeliveryCommand,
  filledTarget: HTMLElement,
  activity: PageActivity,
): Promise<HTMLElement> {
  const { afterAction, actionDelayMs, fields, inputMode, chain } = command;
  if (afterAction === 'none') return filledTarget;
  await waitUntil(() => activity.isNavigating, actionDelayMs);

  const target = filledTarget.isConnected
    ? filledTarget
    : locateTarget(fields[0]?.selector ?? null, inputMode);
  if (!target) return filledTarget;
  const form = findForm(target);
  await waitUntil(
    () => activity.isNavigating || !form || !isDefaultButtonDisabled(form),
    BUTTON_TIMEOUTS_MS[afterAction],
  );
  // A page that submits by itself on input has the value; acting as well would send it twice.
  if (activity.isNavigating) return target;
  assertTimeRemains(command, 0);

  // A GS1 barcode leaves the focus in its last field.
  if (fields.length > 1 && inputMode !== 'event') moveFocus(target);
  if (afterAction === 'enter') pressEnter(target);
  if (afterAction === 'submit') submitOwnerForm(target);
  if (afterAction === 'tab')
    pressTab(target, chain && locateTarget(chain.nextSelector, 'setValue'));
  return target;
}
