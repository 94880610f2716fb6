// The ways to hand a value to a page: one for each `inputMode` and kind of field.
import { dispatchEvent } from '../dom/dispatchEvent';
import { isDateInput, isField, isSelect, isTextControl, type TextControl } from '../dom/fields';
import { waitForNextTask } from '../dom/waiting';
import {
  announceChange,
  announceSelection,
  isLastLineUsed,
  runEditingCommand,
  selectContent,
  setFieldValue,
  setSelectedOptions,
} from '../input/editing';
import {
  describeCharacterKey,
  pressKey,
  dispatchKeyEvent,
  UNIDENTIFIED_KEY,
} from '../input/keyEvents';
import { typeKey } from '../input/typeKey';
import { DeliveryError } from './DeliveryError';
import { findOption, getLineSeparator, type Edit } from './prepareEdit';

/** Writes the whole text at once into the focused `field`. */
export async function setValue(field: HTMLElement, edit: Edit): Promise<void> {
  if (isSelect(field)) {
    const keptOptions =
      field.multiple && edit.insertMode !== 'replace' ? field.selectedOptions : [];
    setSelectedOptions(field, [...keptOptions, findOption(field, edit.text)]);
    announceChange(field);
  } else if (isTextControl(field)) {
    setControlText(field, edit);
  } else {
    await placeCaret(field, edit);
    dispatchKeyEvent(field, 'keydown', UNIDENTIFIED_KEY);
    runEditingCommand(field, 'insertText', edit.text);
    dispatchKeyEvent(field, 'keyup', UNIDENTIFIED_KEY);
  }
}

/** Types the text into the focused field `target`, or at a `target` that only listens for keys. */
export async function typeKeystrokes(target: HTMLElement, edit: Edit): Promise<void> {
  if (isSelect(target) || isDateInput(target)) return setValue(target, edit);
  const isTargetField = isField(target);
  if (isTargetField) await placeCaret(target, edit);
  for (const character of edit.text) {
    if (isTargetField) typeKey(describeCharacterKey(character));
    else pressKey(target, describeCharacterKey(character));
    await waitForNextTask();
  }
  if (isTextControl(target)) announceChange(target);
}

/** Dispatches `scanbrowser:scan`. Throws unless a listener confirms it with `preventDefault()`. */
export function dispatchScanEvent(target: Element, value: string, deviceName: string): void {
  const init = { detail: { value, deviceName }, cancelable: true };
  const isUnconfirmed = dispatchEvent(target, 'CustomEvent', 'scanbrowser:scan', init);
  if (isUnconfirmed) throw new DeliveryError('eventNotConfirmed');
}

function setControlText(field: TextControl, edit: Edit): void {
  const { value } = field;
  const isReplacing = edit.insertMode === 'replace';
  const caretIndex =
    edit.insertMode === 'atCaret' ? (field.selectionEnd ?? value.length) : value.length;
  const insertedText = getLineSeparator(field, edit) + edit.text;

  // An input mask works out what was typed from the selection that it saw on keydown.
  if (isReplacing && value !== '' && field.selectionStart !== null)
    field.setSelectionRange(0, value.length);
  dispatchKeyEvent(field, 'keydown', UNIDENTIFIED_KEY);
  if (isReplacing) {
    // This fires no event. A script that intercepts the property forgets the old value, so it
    // cannot take a similar scan for a small edit, or an equal one for no edit.
    if (value !== '') field.value = '';
    setFieldValue(field, insertedText);
  } else {
    setFieldValue(
      field,
      value.slice(0, caretIndex) + insertedText + value.slice(caretIndex),
      insertedText,
    );
    field.setSelectionRange(caretIndex + insertedText.length, caretIndex + insertedText.length);
  }
  announceChange(field);
  dispatchKeyEvent(field, 'keyup', UNIDENTIFIED_KEY);
}

async function placeCaret(field: HTMLElement, edit: Edit): Promise<void> {
  if (edit.insertMode === 'atCaret') field.ownerDocument.getSelection()?.collapseToEnd();
  else selectContent(field, edit.insertMode === 'replace' ? 'all' : 'end');
  const needsLineBreak = edit.insertMode === 'appendLine' && isLastLineUsed(field);
  announceSelection(field);
  await waitForNextTask();
  if (!needsLineBreak) return;
  runEditingCommand(field, isTextControl(field) ? 'insertLineBreak' : 'insertParagraph');
  await waitForNextTask();
}
