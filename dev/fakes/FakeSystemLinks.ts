import type { SystemLinks } from '../../src/core/common/systemServices';

/** Records the requests in place of leaving the app. */
export class FakeSystemLinks implements SystemLinks {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async openExternalUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }
}
