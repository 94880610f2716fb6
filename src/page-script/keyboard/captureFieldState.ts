// A scan's keys pass into the focused field, because it is not yet known that they are a scan.
import { getFieldLabel, getFieldText, isTextControl, type TextControl } from '../dom/fields';
import { getFocusedElement, moveFocus } from '../dom/focus';
import {
  announceSelection,
  captureAnnouncedValue,
  runEditingCommand,
  setFieldValue,
} from '../input/editing';
import { dispatchKeyEvent, UNIDENTIFIED_KEY } from '../input/keyEvents';

/** Returns a function that gives `field` back the focus, content and selection that it has now. */
export function captureFieldState(field: HTMLElement): () => void {
  const restoreContent = isTextControl(field) ? captureControl(field) : captureEditor(field);
  const restoreAnnouncedValue = captureAnnouncedValue(field);
  return () => {
    // A page that renders its form anew on input has put another element in the field's position.
    const target = field.isConnected ? field : getFocusedElement();
    if (getFieldKey(target) !== getFieldKey(field)) return;
    moveFocus(target);
    // The page's model and its keyup listeners have seen the keys, so they must see this too.
    dispatchKeyEvent(target, 'keydown', UNIDENTIFIED_KEY);
    restoreContent(target as TextControl);
    restoreAnnouncedValue();
    dispatchKeyEvent(target, 'keyup', UNIDENTIFIED_KEY);
  };
}

function getFieldKey(field: Element): string {
  return [field.localName, field.id, getFieldLabel(field)].join();
}

function captureControl(control: TextControl): (field: TextControl) => void {
  const { value, selectionStart, selectionEnd, selectionDirection } = control;
  return (field) => {
    // Number, date and email inputs have no selection.
    const hasSelection = selectionStart !== null;
    if (field.value !== value || field.validity.badInput) {
      if (hasSelection) field.setSelectionRange(0, field.value.length);
      setFieldValue(field, value);
      // A mask with a buffer of its own can misread that edit, but it intercepts this assignment.
      if (field.value !== value) field.value = value;
    }
    if (hasSelection)
      field.setSelectionRange(selectionStart, selectionEnd, selectionDirection ?? undefined);
  };
}

/** An editor owns its markup, so the keys are removed by editing and not by replacing it. */
function captureEditor(editor: HTMLElement): () => void {
  const selection = editor.ownerDocument.getSelection();
  const selectedText = selection?.toString() ?? '';
  const keptLength =
    getFieldText(editor).length -
    (selection?.rangeCount ? selection.getRangeAt(0).toString().length : 0);

  function selectBackward(characterCount: number): void {
    for (let index = 0; index < characterCount; index += 1)
      selection?.modify('extend', 'backward', 'character');
    announceSelection(editor);
  }

  return () => {
    const insertedLength = getFieldText(editor).length - keptLength;
    if (insertedLength <= 0) return;
    selectBackward(insertedLength);
    if (selectedText === '') return runEditingCommand(editor, 'deleteContentBackward');
    runEditingCommand(editor, 'insertText', selectedText);
    selectBackward(selectedText.length);
  };
}
