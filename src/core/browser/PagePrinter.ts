import type { PageBridge } from '../bridge/PageBridge';
import type { Printer } from '../common/systemServices';
import { BROWSER_NOTICES, type BrowserNotice } from './browserNotices';

const SNAPSHOT_TIMEOUT_MS = 10_000;
const MAX_SNAPSHOT_LENGTH = 10_000_000;
/** Leaves room for the JSON escapes of quotes and line breaks. */
const MAX_SNAPSHOT_MESSAGE_LENGTH = MAX_SNAPSHOT_LENGTH * 2;

interface PagePrinterOptions {
  bridge: PageBridge;
  printer: Printer;
  showNotice(notice: BrowserNotice): void;
}

/** Prints a snapshot of the open page, since the print service takes HTML and not a web view. */
export class PagePrinter {
  private isPrinting = false;

  constructor(private readonly options: PagePrinterOptions) {}

  /** Does nothing while an earlier call is pending. Failures become notices. */
  async printPage(isPageRequest: boolean): Promise<void> {
    if (this.isPrinting) return;
    this.isPrinting = true;
    try {
      await this.printSnapshot(isPageRequest);
    } catch {
      this.options.showNotice(BROWSER_NOTICES.printFailed);
    } finally {
      this.isPrinting = false;
    }
  }

  private async printSnapshot(isPageRequest: boolean): Promise<void> {
    const { bridge, printer, showNotice } = this.options;
    const snapshot = await bridge.request(
      { type: 'createPrintSnapshot', maxLength: MAX_SNAPSHOT_LENGTH, isPageRequest },
      'printSnapshot',
      { timeoutMs: SNAPSHOT_TIMEOUT_MS, maxMessageLength: MAX_SNAPSHOT_MESSAGE_LENGTH },
    );
    if (!snapshot) showNotice(BROWSER_NOTICES.pageNotPrintable);
    else if (snapshot.html === null) showNotice(BROWSER_NOTICES.pageTooLargeToPrint);
    else await printer.printHtml(snapshot.html);
  }
}
