import { useBrowser } from '../support/browser';

const { openScanPage } = useBrowser();

test('reloads a page that answered a POST without posting the form again', async () => {
  const { page, runtime, expectSubmissions, expectResult, waitUntilConnected } =
    await openScanPage();
  await page.fill('#sku', 'BIN-42');
  await Promise.all([page.waitForEvent('load'), page.click('button')]);
  await waitUntilConnected();
  await page.evaluate('window.isOldDocument = true');

  runtime.browser.reload();

  await expectResult("'isOldDocument' in window", false);
  await expectSubmissions([{ sku: 'BIN-42', qty: '' }]);
});
