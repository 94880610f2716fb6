import type { Sharing, TextFile } from '../../src/core/common/systemServices';

/** Records what was shared. */
export class FakeSharing implements Sharing {
  readonly sharedUrls: string[] = [];
  readonly sharedFiles: TextFile[] = [];

  async shareUrl(url: string): Promise<void> {
    this.sharedUrls.push(url);
  }

  async shareFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}
