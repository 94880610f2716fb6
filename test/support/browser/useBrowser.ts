import type { Browser } from 'playwright-core';
import { createConfigurationFile } from '../configuration/createConfigurationFile';
import { createScanHarness, type ScanHarnessOptions } from '../createScanHarness';
import { createScanActions, type ScanFixtureOptions } from './createScanActions';
import { launchChromium } from './launchChromium';
import { sendKeys, type KeyInput } from './sendKeys';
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
    const devtools = await page.context().newCDPSession(page);
    const actions = createScanActions(harness, site, {
      evaluate: (expression) => page.evaluate(expression),
      click: (selector) => page.click(selector),
      typeText: (text, keyIntervalMs) =>
        keyIntervalMs
          ? page.keyboard.type(text, { delay: keyIntervalMs })
          : sendKeys(devtools, text),
    });
    await page.goto(site.origin + (options.path ?? '/receiving'));
    await actions.waitUntilConnected();
    return {
      ...actions,
      page,
      site,
      harness,
      devtools,
      sendKeys: (...inputs: KeyInput[]) => sendKeys(devtools, ...inputs),
    };
  }

  return { openPage, startSite, openScanPage };
}
