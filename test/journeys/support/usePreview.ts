import type { Browser } from 'playwright-core';
import type { Scenario } from '../../../dev/Scenario';
import { openPreview, type SizeName } from '../../../dev/screenshots/openPreview';
import { PreviewDriver } from '../../../dev/screenshots/PreviewDriver';
import { launchChromium } from '../../support/browser/launchChromium';

const JOURNEY_TIMEOUT_MS = 180_000;

/** Launches Chromium for the test file. Each `launchApp` is a separate installation of the app. */
export function usePreview() {
  let browser: Browser;
  jest.setTimeout(JOURNEY_TIMEOUT_MS);
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  /** The default scenario is the first launch. */
  async function launchApp(sizeName: SizeName, scenario: Scenario = {}) {
    return new PreviewDriver(await openPreview(browser, sizeName, { scenario }));
  }

  return { launchApp };
}
