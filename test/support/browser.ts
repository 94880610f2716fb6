import type { Browser } from 'playwright-core';
import { createScanHarness, type ScanHarnessOptions } from './createScanHarness';
import { expectStableValue } from './expectStableValue';
import { launchChromium } from './launchChromium';
import { createConfigurationFile, createScanActions, type ScanFixtureOptions } from './scanFixture';
import { startTestSite, type TestSiteOptions } from './startTestSite';

/** Launches Chromium for the test file. Whatever a test opens is closed after it. */
export function useBrowser() {
  let browser: Browser;
  const cleanups: (() => unknown)[] = [];
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  });
  afterAll(() => browser.close());

  async function openPage() {
    const page = await browser.newPage();
    cleanups.push(() => page.close());
    return page;
  }

  async function startSite(options?: TestSiteOptions) {
    const site = await startTestSite(options);
    cleanups.push(site.close);
    return site;
  }

  /** Opens a test site in a page that is wired to the real core. */
  async function openScanPage(options: ScanFixtureOptions & ScanHarnessOptions = {}) {
    const site = await startSite(options);
    const page = await openPage();
    const harness = await createScanHarness(page, createConfigurationFile(options), options);
    cleanups.push(harness.close);
    const actions = createScanActions(harness, {
      evaluate: (expression) => page.evaluate(expression),
      click: (selector) => page.click(selector),
      typeText: (text, keyIntervalMs) => page.keyboard.type(text, { delay: keyIntervalMs }),
      pressKey: (key) => page.keyboard.press(key),
    });
    await page.goto(site.origin + (options.path ?? '/receiving'));
    await actions.waitUntilConnected();
    const expectSubmissions = (expected: object[]) =>
      expectStableValue(() => site.submissions, expected);
    return { ...actions, page, site, harness, expectSubmissions };
  }

  return { openPage, startSite, openScanPage };
}
