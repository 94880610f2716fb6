// Enter, Tab and submit, with the default actions that synthetic events lack.
import { tabbable } from 'tabbable';
import { isConsumed, isEditor, isField, isInput, isTextArea } from '../dom/fields';
import { getFocusedElement, moveFocus } from '../dom/focus';
import { getWindow } from '../dom/windows';
import { runEditingCommand } from '../input/editing';
import { ENTER_KEY, pressKey, TAB_KEY } from '../input/keyEvents';
import { DeliveryError } from './DeliveryError';
import {
  findForm,
  isDefaultButtonDisabled,
  submitForm,
  submitImplicitly,
  watchSubmission,
} from './submitForm';

export function pressEnter(target: HTMLElement): void {
  const wasConsumed = isConsumed(target);
  watchSubmission(target, (isSubmissionAttempted) =>
    pressKey(target, ENTER_KEY, () => {
      // WebKit submits a form even for a synthetic keypress, and a key handler can submit the form
      // or take the value without cancelling the key. The page must not get the scan twice.
      const isHandled = isSubmissionAttempted() || (isConsumed(target) && !wasConsumed);
      if (isHandled || !isField(target)) return;
      if (isInput(target)) submitImplicitly(target);
      if (getFocusedElement() !== target) return;
      if (isTextArea(target)) runEditingCommand(target, 'insertLineBreak');
      if (isEditor(target)) runEditingCommand(target, 'insertParagraph');
    }),
  );
}

/** Presses Tab, which moves the focus to `nextField`, or else to the next element in tab order. */
export function pressTab(target: HTMLElement, nextField: HTMLElement | null): void {
  pressKey(target, TAB_KEY, () => moveFocus(nextField ?? findNextTabbable(target)));
}

export function submitOwnerForm(target: HTMLElement): void {
  const form = findForm(target);
  if (!form) throw new DeliveryError('formMissing');
  if (isDefaultButtonDisabled(form)) throw new DeliveryError('submitDisabled');
  watchSubmission(target, () => submitForm(form));
}

function findNextTabbable(element: Element): HTMLElement | null {
  const elements = tabbable(element.ownerDocument.body, { getShadowRoot: true }) as HTMLElement[];
  const index = elements.indexOf(element as HTMLElement);
  const isFollowing = (other: Element): boolean =>
    (element.compareDocumentPosition(other) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;
  const nextElement = index >= 0 ? elements[index + 1] : elements.find(isFollowing);
  // After the last element of a frame, the order goes on in the parent document.
  const frame = getWindow(element).frameElement;
  return nextElement ?? (frame && findNextTabbable(frame));
}
