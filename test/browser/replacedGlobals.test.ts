import { FORM_HTML } from '../support/browser/startTestSite';
import { useBrowser } from '../support/browser/useBrowser';

const { openScanPage } = useBrowser();

test.each([
  ['JSON', 'JSON.stringify = JSON.parse = () => null'],
  ['timers', 'setTimeout = setInterval = clearTimeout = () => 0'],
  [
    'event constructors',
    'function Event() {} function KeyboardEvent() {} function InputEvent() {}',
  ],
  ['classes', 'class Node {} const Promise = null, Map = null'],
  ['clocks', 'Date.now = () => 9e15; var performance = { score: 1 }'],
  ['the bridge object', 'delete window.ReactNativeWebView'],
])('posts a keyboard scan to a page that replaces %s', async (_description, script) => {
  const { typeScan, expectSubmissions } = await openScanPage({
    html: `${FORM_HTML}<script>${script}</script>`,
    rules: [{ selector: '#sku', afterAction: 'enter' }],
  });

  await typeScan('SKU-1');

  await expectSubmissions([{ sku: 'SKU-1', qty: '' }]);
});
