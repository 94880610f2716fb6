import type { DeliveryCommand, DeliveryField } from '../../core/bridge/messages/deliveryMessages';
import { getFieldText, isField, isTextControl } from '../dom/fields';
import { moveFocus } from '../dom/focus';
import { waitForNextTask, waitUntil } from '../dom/waiting';
import { DeliveryError } from './DeliveryError';
import { createMissingTargetError, locateTarget } from './locateTarget';
import { prepareEdit, type Edit } from './prepareEdit';
import { dispatchScanEvent, setValue, typeKeystrokes } from './writeValue';

/** A controlled field shows its old value until the page's state has caught up. */
const REVERT_TIMEOUT_MS = 300;

/** Returns the edit for `target`. Throws, with the page unchanged, if `target` cannot take it. */
export function checkTarget(
  target: HTMLElement,
  value: DeliveryField,
  command: DeliveryCommand,
): Edit {
  if (command.inputMode === 'event' || !isField(target))
    return { text: value.text, insertMode: 'replace' };
  return prepareEdit(target, value, command.insertMode);
}

/** Writes `value`, lets the page render, and returns the element that received it. */
export async function fillField(
  foundTarget: HTMLElement,
  value: DeliveryField,
  command: DeliveryCommand,
): Promise<HTMLElement> {
  const { inputMode, deviceName } = command;
  if (inputMode === 'event') {
    dispatchScanEvent(foundTarget, value.text, deviceName);
    await waitForNextTask();
    return foundTarget;
  }

  if (isField(foundTarget)) moveFocus(foundTarget);
  // Some pages replace a field when it gets the focus, or when an earlier field is filled.
  const target = foundTarget.isConnected ? foundTarget : locateTarget(value.selector, inputMode);
  if (!target) throw createMissingTargetError();
  if (target !== foundTarget) moveFocus(target);

  const edit = checkTarget(target, value, command);
  const oldText = isTextControl(target) ? target.value : '';
  await (inputMode === 'keystrokes' ? typeKeystrokes(target, edit) : setValue(target, edit));
  await waitForNextTask();

  // An empty field was consumed, and a value that differs in punctuation alone was reformatted.
  if (edit.insertMode === 'replace' && isDifferentValue(oldText, edit.text)) {
    const isChanged = (): boolean => !target.isConnected || getFieldText(target) !== oldText;
    await waitUntil(isChanged, REVERT_TIMEOUT_MS);
    if (!isChanged()) throw new DeliveryError('valueReverted');
  }
  return target;
}

function isDifferentValue(oldText: string, newText: string): boolean {
  const [oldCharacters = '', newCharacters = ''] = [oldText, newText].map((text) =>
    text.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase(),
  );
  return !oldCharacters.includes(newCharacters) && !newCharacters.includes(oldCharacters);
}
