import { isVisible } from './visibility';

export type SearchRoot = Document | ShadowRoot;

export function isFrame(element: Element): element is HTMLIFrameElement {
  return element.localName === 'iframe' || element.localName === 'frame';
}

/** Returns `null` for a cross-origin frame. */
export function getFrameDocument(frame: HTMLIFrameElement): Document | null {
  return frame.contentDocument;
}

/** Returns the open shadow root of `element`, or its document if it is a visible same-origin frame. */
export function getInnerRoot(element: Element): SearchRoot | null {
  return isFrame(element) && isVisible(element) ? getFrameDocument(element) : element.shadowRoot;
}

/**
 * Yields `root`, then the open shadow roots and same-origin frames below it. The tree is walked
 * only if the caller asks for more than `root`.
 */
export function* listSearchRoots(root: SearchRoot = document): Generator<SearchRoot> {
  yield root;
  for (const element of root.querySelectorAll('*')) {
    const innerRoot = getInnerRoot(element);
    if (innerRoot) yield* listSearchRoots(innerRoot);
  }
}

export function isBlockedFrame(element: Element): boolean {
  return isFrame(element) && !getFrameDocument(element);
}

/** Returns the visible cross-origin frames. A tracking pixel does not count as visible. */
export function listBlockedFrames(): HTMLElement[] {
  return [...listSearchRoots()]
    .flatMap((root) => [...root.querySelectorAll<HTMLElement>('iframe,frame')])
    .filter(
      (frame) =>
        isBlockedFrame(frame) &&
        isVisible(frame) &&
        frame.clientWidth > 1 &&
        frame.clientHeight > 1,
    );
}
