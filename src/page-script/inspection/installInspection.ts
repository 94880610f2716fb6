import type { SelectorStatus } from '../../core/bridge/messages/inspectionMessages';
import { findElement, findTarget } from '../dom/findTarget';
import type { PageChannel } from '../PageChannel';
import { startPicking } from './startPicking';

/** Serves the rule editor: Pick on page and the selector check. */
export function installInspection(channel: PageChannel): void {
  let stopPicking: (() => void) | undefined;
  channel.onCommand('startPicking', () => {
    stopPicking?.();
    stopPicking = startPicking(channel);
  });
  channel.onCommand('stopPicking', () => stopPicking?.());
  // The back/forward cache would otherwise restore a document that is still picking.
  addEventListener('pagehide', () => stopPicking?.());

  channel.onCommand('checkSelectors', ({ selectors }) =>
    channel.send({ type: 'selectorsChecked', statuses: selectors.map(getSelectorStatus) }),
  );
}

function getSelectorStatus(selector: string): SelectorStatus {
  try {
    return findTarget(selector) || findElement(selector) ? 'found' : 'missing';
  } catch {
    return 'invalid';
  }
}
