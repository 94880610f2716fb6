import { getFocusedElement } from './focus';
import { getFrameDocument, isFrame } from './searchRoots';

export type PageWindow = Window & typeof globalThis;

const PROBE_EVENT_TYPE = 'scanbrowser:probe';

const callbacks: ((view: PageWindow) => void)[] = [];
const knownWindows = new Set<PageWindow>();

/** Returns the window of `node`. Each frame has its own constructors and prototypes. */
export function getWindow(node: Node): PageWindow {
  return node.ownerDocument?.defaultView ?? window;
}

export function observeWindows(callback: (view: PageWindow) => void): void {
  callbacks.push(callback);
  knownWindows.forEach(callback);
}

/** Registers the top window and the same-origin frames that are not registered yet. */
export function discoverWindows(): void {
  registerDocument(document);
}

/** Runs the callbacks for the window of `pageDocument`, unless their listeners are in place. */
export function registerWindow(pageDocument: Document): void {
  const view = pageDocument.defaultView;
  // A window's identity says nothing: it outlives a navigation, and document.open() erases its
  // listeners. So a listener of ours is asked whether it is still there.
  if (!view?.dispatchEvent(new Event(PROBE_EVENT_TYPE, { cancelable: true }))) return;
  view.addEventListener(PROBE_EVENT_TYPE, (event) => event.preventDefault());

  // A frame's load event does not reach the window, even in the capture phase.
  pageDocument.addEventListener('load', ({ target }) => registerFrame(target as Element), true);
  // Focus can enter a frame that is still loading, or whose load event stayed in a shadow root.
  view.addEventListener('blur', () =>
    setTimeout(() => registerWindow(getFocusedElement().ownerDocument)),
  );
  view.addEventListener('pagehide', () => {
    if (view === window) return;
    const frame = view.frameElement;
    knownWindows.delete(view);
    if (frame) setTimeout(() => registerFrame(frame));
  });

  knownWindows.add(view);
  callbacks.forEach((callback) => callback(view));
}

function registerDocument(pageDocument: Document): void {
  registerWindow(pageDocument);
  pageDocument.querySelectorAll('iframe,frame').forEach(registerFrame);
}

function registerFrame(element: Element): void {
  const frameDocument = isFrame(element) && getFrameDocument(element);
  if (frameDocument) registerDocument(frameDocument);
}
