import type { Printer } from '../../src/core/common/systemServices';

/** Records the documents in place of printing them. */
export class FakePrinter implements Printer {
  readonly printedDocuments: string[] = [];

  async printHtml(html: string): Promise<void> {
    this.printedDocuments.push(html);
  }
}
