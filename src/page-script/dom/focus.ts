import { dispatchEvent } from './dispatchEvent';
import { getInnerRoot } from './searchRoots';

/** The system decides whether to show its keyboard shortly after the focus change. */
const INPUT_MODE_RESTORE_DELAY_MS = 100;

/** Returns the focused element, through shadow roots and same-origin frames, or else the body. */
export function getFocusedElement(): HTMLElement {
  let element: Element = document.activeElement ?? document.documentElement;
  for (;;) {
    const innerElement = getInnerRoot(element)?.activeElement;
    if (!innerElement) return element as HTMLElement;
    element = innerElement;
  }
}

/** Focuses `element`, or nothing if it is `null`, without raising the on-screen keyboard. */
export function moveFocus(element: HTMLElement | null): void {
  const previousElement = getFocusedElement();
  if (element === previousElement) return;
  const hadSystemFocus = document.hasFocus();
  let isEventSeen = false;
  const recordEvent = (): void => void (isEventSeen = true);
  previousElement.addEventListener('blur', recordEvent);
  element?.addEventListener('focus', recordEvent);

  if (element) {
    suppressOnScreenKeyboard(element);
    element.focus();
  } else {
    previousElement.blur();
  }

  previousElement.removeEventListener('blur', recordEvent);
  element?.removeEventListener('focus', recordEvent);
  // A web view without system focus moves the focus but fires no events, and some forms update
  // their model only on blur.
  if (!hadSystemFocus && !isEventSeen && getFocusedElement() !== previousElement) {
    dispatchFocusEvents(previousElement, 'blur', 'focusout');
    if (element) dispatchFocusEvents(element, 'focus', 'focusin');
  }
}

function suppressOnScreenKeyboard(element: HTMLElement): void {
  const inputMode = element.getAttribute('inputmode');
  if (inputMode === 'none') return;
  element.setAttribute('inputmode', 'none');
  setTimeout(() => {
    if (inputMode === null) element.removeAttribute('inputmode');
    else element.setAttribute('inputmode', inputMode);
  }, INPUT_MODE_RESTORE_DELAY_MS);
}

function dispatchFocusEvents(element: Element, type: string, bubblingType: string): void {
  dispatchEvent(element, 'FocusEvent', type, { bubbles: false });
  dispatchEvent(element, 'FocusEvent', bubblingType);
}
