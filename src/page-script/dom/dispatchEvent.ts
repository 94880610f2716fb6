import { getWindow } from './windows';

interface EventInits {
  Event: EventInit;
  CustomEvent: CustomEventInit;
  FocusEvent: FocusEventInit;
  InputEvent: InputEventInit;
  KeyboardEvent: KeyboardEventInit;
}

// Read now, because a page can replace them.
const topConstructors = { Event, CustomEvent, FocusEvent, InputEvent, KeyboardEvent };

/** Dispatches an event that bubbles and leaves shadow roots. Returns false if it was cancelled. */
export function dispatchEvent<Name extends keyof EventInits>(
  target: Element,
  constructorName: Name,
  type: string,
  init?: EventInits[Name],
): boolean {
  const view = getWindow(target);
  // In a frame, `instanceof` holds only for that frame's own constructors.
  const EventConstructor = (view === window ? topConstructors : view)[constructorName];
  return target.dispatchEvent(
    new EventConstructor(type, { bubbles: true, composed: true, ...init }),
  );
}
