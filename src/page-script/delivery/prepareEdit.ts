// Checks that a field can hold a value before anything is written, so a refusal changes nothing.
import type { DeliveryField, DeliveryPlan } from '../../core/bridge/messages/deliveryMessages';
import {
  isDateInput,
  isInput,
  isLocked,
  isSelect,
  isTextControl,
  type TextControl,
} from '../dom/fields';
import { DeliveryError } from './DeliveryError';

export interface Edit {
  /** The text to write, in the form that the field's type needs. */
  text: string;
  insertMode: DeliveryPlan['insertMode'];
}

/** Returns the edit that puts `value` into `field`. Throws if the field cannot hold it. */
export function prepareEdit(
  field: HTMLElement,
  value: DeliveryField,
  requestedMode: Edit['insertMode'],
): Edit {
  if (isLocked(field))
    throw new DeliveryError(field.matches(':disabled') ? 'disabled' : 'readOnly');

  // A single-line field has no notes to keep and no lines to append to.
  const edit: Edit = isInput(field)
    ? { text: getInputText(field, value), insertMode: 'replace' }
    : { text: value.text, insertMode: requestedMode };

  if (isSelect(field)) findOption(field, edit.text);
  if (
    isTextControl(field) &&
    field.maxLength >= 0 &&
    field.type !== 'number' &&
    !isDateInput(field)
  ) {
    const keptLength =
      edit.insertMode === 'replace' ? 0 : field.value.length + getLineSeparator(field, edit).length;
    if (keptLength + edit.text.length > field.maxLength)
      throw new DeliveryError('tooLong', `${field.maxLength}`);
  }
  return edit;
}

/** Returns the line break that must precede the text of `edit`, if any. */
export function getLineSeparator({ value }: TextControl, { insertMode }: Edit): string {
  return insertMode === 'appendLine' && value !== '' && !value.endsWith('\n') ? '\n' : '';
}

/** Returns the enabled option whose value, or else whose label, is `text`. Throws without one. */
export function findOption(select: HTMLSelectElement, text: string): HTMLOptionElement {
  const options = [...select.options].filter((option) => !option.matches(':disabled'));
  const option =
    options.find(({ value }) => value === text) ??
    options.find(({ label }) => label.trim() === text.trim());
  if (!option) throw new DeliveryError('unknownOption');
  return option;
}

function getInputText(
  input: HTMLInputElement,
  { text, numberText, dateText }: DeliveryField,
): string {
  if (input.type === 'number') {
    if (!sanitizeValue(input, numberText ?? text)) throw new DeliveryError('notNumber');
    return numberText ?? text;
  }
  if (isDateInput(input)) {
    if (!sanitizeValue(input, dateText ?? text)) throw new DeliveryError('notDate');
    return dateText ?? text;
  }
  if (/[\r\n]/.test(text)) throw new DeliveryError('lineBreak');
  return text;
}

/** Returns what an input of the same type would keep of `text`: nothing, if it is invalid. */
function sanitizeValue({ type }: HTMLInputElement, text: string): string {
  const probeInput = document.createElement('input');
  probeInput.type = type;
  probeInput.value = text;
  return probeInput.value;
}
