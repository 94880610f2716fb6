/**
 * Tells whether `element` is rendered. A transparent or off-screen element counts, because pages
 * use such inputs to catch scans.
 */
export function isVisible(element: Element): boolean {
  const { display, visibility } = getComputedStyle(element);
  // Such an element has no box, but its children do.
  if (display === 'contents') return isVisible(getParent(element) as Element);
  // checkVisibility, which also covers a closed <details>, needs iOS 17.4.
  const isRendered = element.checkVisibility?.() ?? element.getClientRects().length > 0;
  return isRendered && visibility === 'visible';
}

/** Returns the parent of `element`, or the host if it is at the top of a shadow root. */
export function getParent(element: Element): Element | undefined {
  return element.parentElement ?? (element.parentNode as ShadowRoot | null)?.host;
}

/** Returns the nearest ancestor-or-self of `element` that matches, across shadow boundaries. */
export function findClosest(element: Element, selector: string): Element | null {
  const root = element.getRootNode();
  const host = root.nodeType === Node.DOCUMENT_FRAGMENT_NODE && (root as ShadowRoot).host;
  return element.closest(selector) ?? (host ? findClosest(host, selector) : null);
}

/** Tells whether a person could not use `element`: it is inert or behind a modal dialog. */
export function isInert(element: Element): boolean {
  if (findClosest(element, '[inert]')) return true;
  const dialogs = [...element.ownerDocument.getElementsByTagName('dialog')];
  return (
    dialogs.some((dialog) => dialog.open && dialog.matches(':modal')) &&
    !findClosest(element, ':modal')
  );
}
