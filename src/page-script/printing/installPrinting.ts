import type { PageChannel } from '../PageChannel';
import { createSnapshot } from './createSnapshot';
import { clearImageCache } from './readResources';

export function installPrinting(channel: PageChannel): void {
  let requestedHtml: string | null = null;

  channel.onWindow((view) => {
    // A web view's own print() does nothing. Pages often remove their print frame or layout as
    // soon as print() returns, so the snapshot is taken during the call.
    view.print = () => {
      requestedHtml = captureWindow(view);
      channel.send({ type: 'printRequested' });
    };
  });

  channel.onCommand('createPrintSnapshot', ({ maxLength, isPageRequest }) => {
    const html = (isPageRequest && requestedHtml) || captureWindow(window);
    requestedHtml = null;
    channel.send({ type: 'printSnapshot', html: html.length > maxLength ? null : html });
  });
}

function captureWindow(view: Window): string {
  view.dispatchEvent(new Event('beforeprint'));
  const html = createSnapshot(view.document);
  clearImageCache();
  view.dispatchEvent(new Event('afterprint'));
  return html;
}
