import type { DeliveryPlan } from '../../core/bridge/messages/deliveryMessages';
import { isField } from '../dom/fields';
import { findElement, findTarget } from '../dom/findTarget';
import { getFocusedElement } from '../dom/focus';
import { isBlockedFrame, listBlockedFrames } from '../dom/searchRoots';
import { DeliveryError } from './DeliveryError';

/** Returns the element that receives a value for `selector`; `null` selects the focused field. */
export function locateTarget(
  selector: string | null,
  inputMode: DeliveryPlan['inputMode'],
): HTMLElement | null {
  if (selector === null) {
    const focusedElement = getFocusedElement();
    return isField(focusedElement) ? focusedElement : null;
  }
  try {
    if (inputMode === 'setValue') return findTarget(selector);
    const element = findElement(selector);
    // Keys for `body` are meant for the page's own scan listener, not for the first field in it.
    if (inputMode === 'event' || element?.matches('html,body')) return element;
    return findTarget(selector) ?? element;
  } catch {
    throw new DeliveryError('invalidSelector', selector);
  }
}

export function createMissingTargetError(): DeliveryError {
  const isBlocked = isBlockedFrame(getFocusedElement()) || listBlockedFrames().length > 0;
  return new DeliveryError(isBlocked ? 'blockedFrame' : 'noField');
}
