import { FIELD_SELECTOR, getFieldLabel, isField } from '../dom/fields';
import { getFocusedElement } from '../dom/focus';
import { listBlockedFrames, listSearchRoots } from '../dom/searchRoots';
import { isInert, isVisible } from '../dom/visibility';
import type { PageChannel } from '../PageChannel';
import { createSelector } from './createSelector';
import { createTapListener, listenForTaps } from './interceptTaps';
import {
  applyStyle,
  BLOCKED_FRAME_STYLE,
  FIELD_STYLE,
  PICKED_FIELD_STYLE,
  showTag,
} from './outlines';

/** Polling finds late fields in any shadow root or frame, which no single observer covers. */
const REFRESH_INTERVAL_MS = 300;

/** Outlines the page's fields and reports the tapped one, until the returned function is called. */
export function startPicking(channel: PageChannel): () => void {
  const listeners = new AbortController();
  const animations = new Map<Element, Animation>();
  const tapListener = createTapListener(findTapTarget, handleTap);
  let fields: Element[] = [];
  let blockedFrames: Element[] = [];
  let reportedSummary = '';
  let removeHighlight: (() => void) | undefined;

  function refreshOutlines(): void {
    const roots = [...listSearchRoots()];
    for (const root of roots) {
      const view = 'defaultView' in root && root.defaultView;
      if (view) listenForTaps(view, tapListener, listeners.signal);
    }
    fields = roots
      .flatMap((root) => [...root.querySelectorAll(FIELD_SELECTOR)])
      .filter((element) => isField(element) && isVisible(element) && !isInert(element));
    blockedFrames = listBlockedFrames();
    addStyle(fields, FIELD_STYLE);
    addStyle(blockedFrames, BLOCKED_FRAME_STYLE);

    const summary = { fieldCount: fields.length, hasBlockedFrame: blockedFrames.length > 0 };
    if (JSON.stringify(summary) === reportedSummary) return;
    reportedSummary = JSON.stringify(summary);
    channel.send({ type: 'fieldsOutlined', ...summary });
  }

  function addStyle(elements: Element[], style: Keyframe): void {
    for (const element of elements) {
      if (!animations.has(element)) animations.set(element, applyStyle(element, style));
    }
  }

  function findTapTarget(event: Event): Element | undefined {
    // A field that appeared since the last refresh must not be triggered either.
    if (event.type === 'pointerdown') refreshOutlines();
    const path = event.composedPath() as Element[];
    const tappedField = path
      .map((node) => (node.localName === 'label' && (node as HTMLLabelElement).control) || node)
      .find((node) => fields.includes(node));
    return tappedField ?? blockedFrames.find((frame) => isEventOver(event, frame));
  }

  function handleTap(element: Element): void {
    removeHighlight?.();
    if (blockedFrames.includes(element)) return channel.send({ type: 'blockedFrameTapped' });

    const { selector, quality } = createSelector(element, fields);
    const animation = applyStyle(element, PICKED_FIELD_STYLE);
    const removeTag = showTag(element, selector);
    removeHighlight = () => {
      animation.cancel();
      removeTag();
    };
    const label = getFieldLabel(element) || null;
    channel.send({ type: 'fieldPicked', field: { selector, quality, label } });
  }

  getFocusedElement().blur();
  refreshOutlines();
  const intervalId = setInterval(refreshOutlines, REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(intervalId);
    listeners.abort();
    removeHighlight?.();
    animations.forEach((animation) => animation.cancel());
  };
}

/** Tells whether `event` fell through `frame` to one of its ancestors. */
function isEventOver(event: Event, frame: Element): boolean {
  const { clientX, clientY } = event as MouseEvent;
  const { left, right, top, bottom } = frame.getBoundingClientRect();
  const isInside = clientX >= left && clientX <= right && clientY >= top && clientY <= bottom;
  return isInside && (event.composedPath()[0] as Node).contains(frame);
}
