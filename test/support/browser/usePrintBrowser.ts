import { expectStableValue } from './expectStableValue';
import { useBrowser } from './useBrowser';

/** Returns a function that opens a scan page whose printed snapshot can be rendered. */
export function usePrintBrowser() {
  const { openPage, openScanPage } = useBrowser();

  return async function openPrintablePage(options: Parameters<typeof openScanPage>[0]) {
    const fixture = await openScanPage(options);
    const { printedDocuments } = fixture.harness.services.printer;

    /** Renders the snapshot as the print service does: with no URL, and no access to the site. */
    async function renderPrintout() {
      await expectStableValue(() => printedDocuments.length, 1);
      const printout = await openPage();
      await printout.route('**', (route) => route.abort());
      await printout.emulateMedia({ media: 'print' });
      await printout.setContent(printedDocuments[0]);
      return { printout, html: printedDocuments[0] };
    }

    async function printPage() {
      await fixture.runtime.browser.printPage();
      return renderPrintout();
    }

    return { ...fixture, printPage, renderPrintout };
  };
}
