// Holds deliveries while a document loads or is about to be replaced.
import { checkPendingWaits, waitForNextTask, waitUntil } from '../dom/waiting';
import type { PageWindow } from '../dom/windows';
import type { PageChannel } from '../PageChannel';
import type { PageActivity } from './PageActivity';

/** Pages attach handlers and reset forms on `load`, but one slow image must not hold scans. */
const LOAD_EVENT_TIMEOUT_MS = 500;
const FRAME_NAVIGATION_TIMEOUT_MS = 9000;

/** Only these frames hold deliveries when they navigate; others may be refreshing themselves. */
const targetWindows = new WeakSet<Window>();

export function markTargetWindow(view: Window): void {
  targetWindows.add(view);
}

export function watchNavigation(channel: PageChannel, activity: PageActivity): void {
  function handleNavigation(view: PageWindow, isUnloaded: boolean): void {
    if (view === window) {
      channel.send({ type: 'navigating', isUnloaded });
      activity.setNavigating(true);
    } else if (targetWindows.has(view) && !isUnloaded) {
      activity.holdUntil(waitForFrameReplacement(view));
    }
  }

  if (document.readyState !== 'complete') activity.holdUntil(waitForLoad());
  channel.onCommand('resume', () => activity.setNavigating(false));
  channel.onWindow((view) => {
    view.addEventListener('beforeunload', () => handleNavigation(view, false));
    view.addEventListener('pagehide', () => handleNavigation(view, true));
    view.addEventListener('pageshow', (event) => event.persisted && activity.setNavigating(false));
    // iOS fires no `beforeunload`. Whether a submission is cancelled is known only after dispatch.
    const handleSubmit = async (event: SubmitEvent): Promise<void> => {
      await waitForNextTask();
      if (isNavigatingSubmission(event)) handleNavigation(view, false);
    };
    view.addEventListener('submit', handleSubmit, true);
  });
}

async function waitForLoad(): Promise<void> {
  if (document.readyState === 'loading') {
    await new Promise((resolve) => addEventListener('DOMContentLoaded', resolve, true));
  }
  addEventListener('load', checkPendingWaits);
  await waitUntil(() => document.readyState === 'complete', LOAD_EVENT_TIMEOUT_MS);
  await waitForNextTask();
}

async function waitForFrameReplacement(view: PageWindow): Promise<void> {
  const frame = view.frameElement as HTMLIFrameElement | null;
  const oldDocument = view.document;
  const getReadyState = (): DocumentReadyState => {
    const frameDocument = frame?.contentDocument;
    // A frame that was removed, or that left the origin, has nothing to wait for.
    return frameDocument === oldDocument ? 'loading' : (frameDocument?.readyState ?? 'complete');
  };
  await waitUntil(() => getReadyState() !== 'loading', FRAME_NAVIGATION_TIMEOUT_MS);
  await waitUntil(() => getReadyState() === 'complete', LOAD_EVENT_TIMEOUT_MS);
}

function isNavigatingSubmission(event: SubmitEvent): boolean {
  if (!event.isTrusted || event.defaultPrevented) return false;
  // A control named "action" or "target" hides the form's property of that name.
  const getSetting = (name: string): string =>
    (
      event.submitter?.getAttribute(`form${name}`) ??
      (event.target as Element).getAttribute(name) ??
      ''
    ).toLowerCase();
  return (
    getSetting('method') !== 'dialog' &&
    ['', '_self'].includes(getSetting('target')) &&
    !getSetting('action').startsWith('javascript:')
  );
}
