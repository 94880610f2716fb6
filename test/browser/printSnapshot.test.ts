import { expectStableValue } from '../support/browser/expectStableValue';
import { usePrintBrowser } from '../support/browser/usePrintBrowser';

const openPrintablePage = usePrintBrowser();

const sendFile = (contentType, body) => (response) =>
  response.writeHead(200, { 'content-type': contentType }).end(body);
const readStyle = (page, selector, property) =>
  page.$eval(selector, (element, name) => getComputedStyle(element)[name], property);

test('holds the current state of each kind of field', async () => {
  const { page, printPage } = await openPrintablePage({
    html: `<textarea>old</textarea>
      <select><option selected>A</option><option>B</option></select>
      <input id="on" type="checkbox"><input id="off" type="checkbox" checked>`,
  });
  await page.fill('textarea', '\nfirst\nsecond');
  await page.selectOption('select', 'B');
  await page.check('#on');
  await page.uncheck('#off');

  const { printout } = await printPage();

  expect([
    await printout.inputValue('textarea'),
    await printout.inputValue('select'),
    await printout.isChecked('#on'),
    await printout.isChecked('#off'),
  ]).toEqual(['\nfirst\nsecond', 'B', true, false]);
});

test.each(['input', 'textarea'])('keeps markup in a scanned %s value as text', async (selector) => {
  const value = '"></textarea><b>&amp;</b>';
  const { page, printPage } = await openPrintablePage({ html: '<input><textarea></textarea>' });
  await page.fill(selector, value);

  const { printout } = await printPage();

  expect(await printout.inputValue(selector)).toBe(value);
});

test('leaves out hidden values, revealed passwords and every kind of script', async () => {
  const { printPage } = await openPrintablePage({
    html: `<input type="hidden" value="secret">
      <input autocomplete="current-password" value="secret">
      <a href="java&#9;script:secret()">Link</a>
      <svg><script>/* secret */</script></svg>
      <iframe srcdoc="<input type=password value=secret><script>/* secret */</script>"></iframe>`,
  });

  const { html } = await printPage();

  expect(html).not.toContain('secret');
});

test('holds inserted, imported and print-only styles', async () => {
  const { printPage } = await openPrintablePage({
    html: `<style>@import "base.css";</style><style media="print">nav { display: none }</style>
      <style id="runtime"></style><nav>Menu</nav><p>Text</p>
      <script>runtime.sheet.insertRule('p { color: rgb(1, 2, 3) }')</script>`,
    routes: { '/base.css': sendFile('text/css', 'p { width: 70px }') },
  });

  const { printout } = await printPage();

  expect([
    await readStyle(printout, 'p', 'color'),
    await readStyle(printout, 'p', 'width'),
    await readStyle(printout, 'nav', 'display'),
  ]).toEqual(['rgb(1, 2, 3)', '70px', 'none']);
});

test('resolves relative URLs against the page and against their style sheet', async () => {
  const { printPage, site } = await openPrintablePage({
    html: '<link rel="stylesheet" href="/css/site.css"><a href="shipping">Shipping</a>',
    routes: { '/css/site.css': sendFile('text/css', 'a { background: url(logo.png) }') },
  });

  const { printout } = await printPage();

  expect([
    await printout.$eval('a', (link) => link.href),
    await readStyle(printout, 'a', 'backgroundImage'),
  ]).toEqual([`${site.origin}/shipping`, `url("${site.origin}/css/logo.png")`]);
});

test('embeds images and canvases', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"/>';
  const { printPage } = await openPrintablePage({
    html: '<img src="label.svg"><canvas width="30" height="10"></canvas>',
    routes: { '/label.svg': sendFile('image/svg+xml', svg) },
  });

  const { printout } = await printPage();

  const widths = await printout.$$eval('img', (images) => images.map((it) => it.naturalWidth));
  expect(widths).toEqual([40, 30]);
});

test('keeps the size that the page’s styles give a canvas', async () => {
  const { printPage } = await openPrintablePage({
    html: '<style>canvas { width: 150px }</style><canvas id="label" width="600" height="200"></canvas>',
  });

  const { printout } = await printPage();

  expect(await printout.locator('#label').boundingBox()).toMatchObject({ width: 150, height: 50 });
});

test('holds a shadow root with its value and adopted styles', async () => {
  const { page, printPage } = await openPrintablePage({
    html: `<div id="host"></div><script>
      const root = host.attachShadow({ mode: 'open' });
      root.innerHTML = '<input>';
      root.adoptedStyleSheets = [new CSSStyleSheet()];
      root.adoptedStyleSheets[0].replaceSync('input { color: rgb(1, 2, 3) }');
    </script>`,
  });
  await page.fill('input', 'BIN-42');

  const { printout } = await printPage();

  expect(await printout.inputValue('input')).toBe('BIN-42');
  expect(await readStyle(printout, 'input', 'color')).toBe('rgb(1, 2, 3)');
});

test('holds a same-origin frame with its value', async () => {
  const { page, printPage } = await openPrintablePage({
    html: '<iframe src="/frame"></iframe>',
    routes: { '/frame': '<input>' },
  });
  await page.frameLocator('iframe').locator('input').fill('BIN-42');

  const { printout } = await printPage();

  expect(await printout.frameLocator('iframe').locator('input').inputValue()).toBe('BIN-42');
});

test('prints the page as it was during window.print()', async () => {
  const { page, renderPrintout } = await openPrintablePage({
    html: `<p>Screen</p><button>Print</button><script>
      const text = document.querySelector('p');
      onbeforeprint = () => (text.textContent = 'Label');
      onclick = () => { print(); text.textContent = 'Screen'; };
    </script>`,
  });

  await page.click('button');

  const { printout } = await renderPrintout();
  expect(await printout.textContent('p')).toBe('Label');
});

test('prints only the frame whose print() is called', async () => {
  const { page, renderPrintout } = await openPrintablePage({
    html: `<button>Print</button><script>
      onclick = () => {
        const frame = Object.assign(document.createElement('iframe'), { src: '/label' });
        frame.onload = () => { frame.contentWindow.print(); frame.remove(); };
        document.body.append(frame);
      };
    </script>`,
    routes: { '/label': 'Label' },
  });

  await page.click('button');

  const { printout } = await renderPrintout();
  expect(await printout.innerText('body')).toBe('Label');
});

test('says so when the page is too large to print', async () => {
  const { page, runtime } = await openPrintablePage({ html: '<p hidden></p>' });
  await page.$eval('p', (paragraph) => void (paragraph.textContent = 'x'.repeat(10_000_001)));
  const titles = [];
  runtime.browser.subscribeToNotices(({ title }) => titles.push(title));

  await runtime.browser.printPage();

  await expectStableValue(() => titles, ['Too large to print']);
});
