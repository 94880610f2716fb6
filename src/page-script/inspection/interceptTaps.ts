/** A `pointerup` is the tap: it also fires on a disabled field, and a scroll cancels it. */
const TAP_EVENT_TYPES = [
  'pointerdown',
  'pointerup',
  'touchstart',
  'touchend',
  'mousedown',
  'mouseup',
  'click',
  'dblclick',
  'contextmenu',
];

/**
 * Keeps taps on the elements that `findTapTarget` returns from the page, and reports them to
 * `onTap`. Other taps pass, so that the user can open a dialog or follow a link.
 */
export function createTapListener(
  findTapTarget: (event: Event) => Element | undefined,
  onTap: (element: Element) => void,
): (event: Event) => void {
  return (event) => {
    const element = findTapTarget(event);
    if (!element) return;
    event.stopImmediatePropagation();
    // Cancelling `touchstart` would stop the page from scrolling.
    if (event.type !== 'touchstart') event.preventDefault();
    if (event.type === 'pointerup') onTap(element);
  };
}

/** Adding the same `listener` to a window again has no effect. */
export function listenForTaps(
  view: Window,
  listener: (event: Event) => void,
  signal: AbortSignal,
): void {
  for (const type of TAP_EVENT_TYPES) {
    view.addEventListener(type, listener, { capture: true, passive: false, signal });
  }
}
