import type { BrowserNotice } from '../../../src/core/browser/browserNotices';
import { attachChromiumNavigation } from './attachChromiumNavigation';
import { expectStableValue } from './expectStableValue';
import { useBrowser } from './useBrowser';

const FIELD_HTML = '<input id="sku" name="sku">';

/**
 * Returns a function that locks the kiosk on example.test, with a rule that fills `#sku` on any
 * page. `createHtml` receives the port of a second server, which answers for every other host.
 */
export function useKioskBrowser() {
  const { openScanPage, startSite } = useBrowser();

  return async function openKiosk(createHtml: (otherPort: number) => string, profile = {}) {
    const otherSite = await startSite({ html: FIELD_HTML });
    const otherRequests: string[] = [];
    otherSite.server.on('request', ({ url, headers }) => {
      if (url !== '/favicon.ico') otherRequests.push(headers.host.split(':')[0]);
    });
    const fixture = await openScanPage({
      html: FIELD_HTML + createHtml(otherSite.port),
      routes: {
        '/redirect': (response) =>
          response.writeHead(302, { location: `http://other.test:${otherSite.port}/` }).end(),
      },
      rules: [{ selector: '#sku' }],
    });
    const { page, runtime, site } = fixture;
    const notices: BrowserNotice[] = [];
    runtime.browser.subscribeToNotices((notice) => notices.push(notice));
    const navigation = await attachChromiumNavigation(page, runtime.browser);

    const startUrl = `http://example.test:${site.port}/receiving`;
    await runtime.configuration.updateProfile({
      startUrl,
      allowedHosts: ['example.test'],
      ...profile,
    });
    await runtime.kiosk.pin.setPin('2468');
    await runtime.kiosk.enableKiosk();
    await expectStableValue(() => runtime.bridge.document?.url, startUrl);

    return {
      ...fixture,
      ...navigation,
      startUrl,
      otherSite,
      /** The host name of each request that reached the second server. */
      otherRequests,
      expectNotices: (titles: string[]) =>
        expectStableValue(() => notices.map(({ title }) => title), titles),
    };
  };
}
