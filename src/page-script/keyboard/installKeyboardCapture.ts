import type { Chain } from '../delivery/Chain';
import type { PageActivity } from '../delivery/PageActivity';
import type { PageWindow } from '../dom/windows';
import { isUserEvent } from '../input/editing';
import type { PageChannel } from '../PageChannel';
import { InputMethodListener } from './InputMethodListener';
import { KeyListener } from './KeyListener';
import { ScanDetector } from './ScanDetector';

const { timeOrigin } = performance;

/** Recognizes keyboard-mode scanners by their speed and sends their scans to the app. */
export function installKeyboardCapture(
  channel: PageChannel,
  activity: PageActivity,
  chain: Chain,
): void {
  const detector = new ScanDetector(channel, activity, chain);
  const keyListener = new KeyListener(detector, channel);
  const inputMethodListener = new InputMethodListener(detector, channel);

  channel.onWindow((view) => {
    addUserEventListener(view, 'keydown', (event, timeMs) =>
      keyListener.handleKeyDown(event, timeMs),
    );
    addUserEventListener(view, 'keypress', (event) => keyListener.handleKeyPress(event));
    addUserEventListener(view, 'keyup', (event, timeMs) => keyListener.handleKeyUp(event, timeMs));
    addUserEventListener(view, 'beforeinput', (event, timeMs) => {
      if (keyListener.isKeyTextPending) keyListener.isKeyTextPending = false;
      else inputMethodListener.handleBeforeInput(event, timeMs);
    });
    view.addEventListener('pagehide', () => {
      const { frameElement } = view;
      if (view === window || frameElement?.ownerDocument.activeElement === frameElement)
        detector.handleUnload();
    });
  });
}

/** Listens ahead of the page. `timeMs` is the event's timestamp on the top window's clock. */
function addUserEventListener<Type extends keyof WindowEventMap>(
  view: PageWindow,
  type: Type,
  listener: (event: WindowEventMap[Type], timeMs: number) => void,
): void {
  const offsetMs = view === window ? 0 : view.performance.timeOrigin - timeOrigin;
  const handleEvent = (event: WindowEventMap[Type]): void => {
    if (isUserEvent(event)) listener(event, offsetMs + event.timeStamp);
  };
  view.addEventListener(type, handleEvent, true);
}
