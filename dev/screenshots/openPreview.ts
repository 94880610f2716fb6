import type { Browser, BrowserContext, Page } from 'playwright-core';
import type { PreviewOptions } from '../DevSession';
import { getPreviewUrl } from '../startPreviewServer';
import { DEMO_ORIGIN } from './ScreenshotState';

const LOAD_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 30_000;
const DEMO_PAGE_PATTERN = /^\/(receiving|shipping|access)$/;

export const SCREEN_SIZES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, deviceScaleFactor: 2 },
  tablet: { width: 1180, height: 820, insets: { top: 24, bottom: 20 }, deviceScaleFactor: 1.5 },
  narrow: { width: 320, height: 568, insets: { top: 20, bottom: 0 }, deviceScaleFactor: 2 },
  portrait: { width: 820, height: 1180, insets: { top: 24, bottom: 20 }, deviceScaleFactor: 1.5 },
};

export type SizeName = keyof typeof SCREEN_SIZES;

// Scripts that run before the app. tsx wraps named functions in `__name`, which a page lacks.
const INITIAL_SCRIPT = `
  globalThis.__name = (value) => value;
  for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
    const schedule = window[name].bind(window);
    window[name] = (callback, ...rest) =>
      schedule((...values) => window.areTimersFrozen || callback(...values), ...rest);
  }`;

interface CachedResponse {
  status: number;
  contentType: string | undefined;
  body: Buffer;
}

/** Keeps one version of the bundle for the whole run, even if the source changes meanwhile. */
const responsesByPath = new Map<string, Promise<CachedResponse>>();

/** Opens the preview in a new context, and resolves when the app has drawn its first screen. */
export async function openPreview(
  browser: Browser,
  sizeName: SizeName,
  options: PreviewOptions,
): Promise<Page> {
  const { width, height, insets, deviceScaleFactor } = SCREEN_SIZES[sizeName];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor,
    reducedMotion: 'reduce',
    locale: 'en-US',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await routeRequests(context);
  await context.addInitScript(
    `${INITIAL_SCRIPT}\nglobalThis.previewOptions = ${JSON.stringify(options)};`,
  );

  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(`  Uncaught in the preview: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error')
      console.error(`  console.error: ${message.text().split('\n')[0]}`);
  });
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(DEMO_ORIGIN, { timeout: LOAD_TIMEOUT_MS });
  await page.locator('#root :is([role], iframe)').first().waitFor({ state: 'attached' });
  return page;
}

/** Stops timers and animation frames, so a toast or a flash stays until each picture is taken. */
export async function freezeTimers(page: Page): Promise<void> {
  await page.evaluate('window.areTimersFrozen = true');
}

async function routeRequests(context: BrowserContext): Promise<void> {
  // An unanswered socket keeps Metro's hot reload from restarting the app during a state.
  await context.routeWebSocket(/.*/, () => undefined);
  await context.route(/^https?:/, async (route) => {
    const { hostname, pathname, search } = new URL(route.request().url());
    if (hostname !== new URL(DEMO_ORIGIN).hostname) return route.abort();
    const path = pathname.replace(DEMO_PAGE_PATTERN, '/demo/$1.html') + search;
    const response = responsesByPath.get(path) ?? fetchFromDevServer(path);
    responsesByPath.set(path, response);
    await route.fulfill(await response);
  });
}

async function fetchFromDevServer(path: string): Promise<CachedResponse> {
  const response = await fetch(getPreviewUrl() + path);
  const body = Buffer.from(await response.arrayBuffer());
  if (response.status >= 500) console.error(`  ${path.split('?')[0]}: ${body.subarray(0, 1000)}`);
  return {
    status: response.status,
    contentType: response.headers.get('content-type') ?? undefined,
    body,
  };
}
