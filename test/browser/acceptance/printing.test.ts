import { usePrintBrowser } from '../../support/browser/usePrintBrowser';

const openPrintablePage = usePrintBrowser();

test('acceptance check 12: Print shows the page with its values, and no password or script', async () => {
  const { page, sendLines, expectValue, printPage } = await openPrintablePage({
    html: `<link rel="stylesheet" href="site.css">
      <h1 onclick="save()">Receiving</h1>
      <input id="sku"><input id="password" type="password" value="stored-secret">
      <script>function save() {}</script>`,
    routes: {
      '/site.css': (response) =>
        response.writeHead(200, { 'content-type': 'text/css' }).end('h1 { color: rgb(1, 2, 3) }'),
    },
    rules: [{ selector: '#sku' }],
  });
  await page.fill('#password', 'typed-secret');
  sendLines('4006381333931');
  await expectValue('#sku', '4006381333931');

  const { printout, html } = await printPage();

  expect(await printout.inputValue('#sku')).toBe('4006381333931');
  expect(await printout.$eval('h1', (title) => getComputedStyle(title).color)).toBe('rgb(1, 2, 3)');
  expect(html).not.toMatch(/secret|<script|save\(\)/);
});
