import type { DeliveryCommand, DeliveryField } from '../../core/bridge/messages/deliveryMessages';
import { getFieldText, isEditor, isField, isTextControl } from '../dom/fields';
import { getFocusedElement, moveFocus } from '../dom/focus';
import { waitForNextTask, waitUntil } from '../dom/waiting';
import { getWindow, registerWindow } from '../dom/windows';
import { DeliveryError } from './DeliveryError';
import { highlightField } from './highlightField';
import { createMissingTargetError, locateTarget } from './locateTarget';
import { prepareEdit, type Edit } from './prepareEdit';
import { markTargetWindow } from './watchNavigation';
import { dispatchScanEvent, setValue, typeKeystrokes } from './writeValue';

/** A controlled field shows its old value until the page's state has caught up. */
const REVERT_TIMEOUT_MS = 300;

/** Writes each field of `command` to the target of the same index, and returns the first one. */
export async function fillFields(
  command: DeliveryCommand,
  targets: (HTMLElement | null)[],
): Promise<HTMLElement> {
  // Every field is checked first, so that a GS1 barcode fills all of its fields or none.
  const writes = command.fields.map((value, index): [HTMLElement, DeliveryField] => {
    const target = targets[index];
    if (!target) throw createMissingTargetError();
    checkTarget(target, value, command);
    return [target, value];
  });

  let firstTarget: HTMLElement | undefined;
  for (const [target, value] of writes) {
    registerWindow(target.ownerDocument);
    markTargetWindow(getWindow(target));
    const filledTarget = await fillField(target, value, command);
    firstTarget ??= filledTarget;
    if (command.purpose === 'test') highlightField(filledTarget);
  }
  if (!firstTarget) throw createMissingTargetError();
  return firstTarget;
}

/** Returns the edit for `target`. Throws, with the page unchanged, if `target` cannot take it. */
function checkTarget(target: HTMLElement, value: DeliveryField, command: DeliveryCommand): Edit {
  if (command.inputMode === 'event' || !isField(target))
    return { text: value.text, insertMode: 'replace' };
  return prepareEdit(target, value, command.insertMode);
}

/** Writes `value`, lets the page render, and returns the element that received it. */
async function fillField(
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

  // Typing goes to the focus, which a dialog's focus trap may have moved to another field.
  const isTyped = isEditor(target) || (inputMode === 'keystrokes' && isTextControl(target));
  const focusedElement = getFocusedElement();
  if (isTyped && !focusedElement.contains(target) && !target.contains(focusedElement))
    throw new DeliveryError('focusRefused');

  const edit = checkTarget(target, value, command);
  const oldText = isTextControl(target) ? target.value : '';
  await (inputMode === 'keystrokes' ? typeKeystrokes(target, edit) : setValue(target, edit));
  await waitForNextTask();

  if (edit.insertMode === 'replace' && isDifferentValue(oldText, edit.text)) {
    const isChanged = (): boolean => !target.isConnected || getFieldText(target) !== oldText;
    await waitUntil(isChanged, REVERT_TIMEOUT_MS);
    if (!isChanged()) throw new DeliveryError('valueReverted');
  }
  return target;
}

/** False if `oldText` can be what a page makes of `newText`: emptied, rounded or repunctuated. */
function isDifferentValue(oldText: string, newText: string): boolean {
  if (Math.abs(Number(oldText) - Number(newText)) < 1) return false;
  const [oldCharacters = '', newCharacters = ''] = [oldText, newText].map((text) =>
    text.replace(/[^\p{L}\p{N}]/gu, '').toLowerCase(),
  );
  return !oldCharacters.includes(newCharacters) && !newCharacters.includes(oldCharacters);
}
