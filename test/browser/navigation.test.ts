import { FORM_HTML } from '../support/browser/startTestSite';
import { useBrowser } from '../support/browser/useBrowser';
import { waitUntil } from '../support/waitUntil';

const { openScanPage, startSite } = useBrowser();

const rules = [{ selector: '#sku' }];
const submitRules = [{ selector: '#sku', afterAction: 'submit' }];

test('delivers a scan made during a reload to the new document', async () => {
  const { evaluate, sendLines, expectResult } = await openScanPage({ rules, postDelayMs: 400 });
  await evaluate('window.isOldDocument = true; document.forms[0].requestSubmit()');

  sendLines('SKU-1');

  await expectResult('[Boolean(window.isOldDocument), sku.value]', [false, 'SKU-1']);
});

test('waits for the load handler that resets the form', async () => {
  const html = `${FORM_HTML}<img src="/slow"><script>onload = () => document.forms[0].reset()</script>`;
  const routes = { '/slow': (response) => void setTimeout(() => response.end(), 100) };
  const { evaluate, sendLines, expectResult } = await openScanPage({ html, routes, rules });
  await evaluate('document.forms[0].requestSubmit()');

  sendLines('SKU-1');

  await expectResult('[document.readyState, sku.value]', ['complete', 'SKU-1']);
});

test('gives no queued scan to another origin', async () => {
  const otherSite = await startSite({ postDelayMs: 200 });
  const html = FORM_HTML.replace('<form', `<form action="${otherSite.origin}"`);
  const { sendLines, expectLog, expectValue } = await openScanPage({ html, rules: submitRules });

  sendLines('A', 'B');

  await expectLog('status', ['posted', 'noTarget']);
  await expectValue('#sku', '');
});

test('keeps delivering after a submission that loads no document', async () => {
  const html = FORM_HTML.replace('<form', '<form action="/no-content"');
  const routes = { '/no-content': (response) => void response.writeHead(204).end() };
  const { sendLines, expectSubmissions } = await openScanPage({ html, routes, rules: submitRules });

  sendLines('A', 'B');

  await expectSubmissions(['A', 'B'].map((sku) => ({ sku, qty: '' })));
});

test('submits every scan in order to a form in a frame that reloads slowly', async () => {
  const options = {
    html: '<iframe src="/form"></iframe>',
    routes: { '/form': FORM_HTML },
    postDelayMs: 700,
  };
  const { sendLines, expectSubmissions, expectResult } = await openScanPage({
    ...options,
    rules: submitRules,
  });

  sendLines('A', 'B');

  await expectSubmissions(['A', 'B'].map((sku) => ({ sku, qty: '' })));
  await expectResult('frames[0].sku.value', '');
});

test('does not wait for an image that stalls in a reloaded frame', async () => {
  const routes = {
    '/form': FORM_HTML.replace('<form', '<form action="/saved"'),
    '/saved': `${FORM_HTML}<img src="/stalled">`,
    '/stalled': () => undefined,
  };
  const { sendLines, expectSubmissions } = await openScanPage({
    html: '<iframe src="/form"></iframe>',
    routes,
    rules: submitRules,
  });

  sendLines('A', 'B');

  await expectSubmissions(['A', 'B'].map((sku) => ({ sku, qty: '' })));
});

test('delivers to a page that returns from history', async () => {
  const { page, site, waitUntilConnected, sendLines, expectValue } = await openScanPage({ rules });
  await page.goto(`${site.origin}/other`);
  await page.goBack();
  await waitUntilConnected();

  sendLines('SKU-1');

  await expectValue('#sku', 'SKU-1');
});

test('logs a scan on a failed page as noTarget, and posts again after a retry', async () => {
  let isOffline = true;
  const routes = {
    '/flaky': (response) =>
      isOffline ? response.destroy() : response.end('<!doctype html><input id="sku">'),
  };
  const { page, site, runtime, waitUntilConnected, sendLines, expectLog } = await openScanPage({
    rules,
    routes,
  });
  await expect(page.goto(`${site.origin}/flaky`)).rejects.toThrow('net::');
  await waitUntil(() => runtime.browser.store.getState().failure);

  sendLines('A');
  await expectLog('status', ['noTarget']);
  isOffline = false;
  await page.goto(`${site.origin}/flaky`);
  await waitUntilConnected();
  sendLines('B');

  await expectLog('status', ['noTarget', 'posted']);
});

test('logs a scan on the blank page as noTarget', async () => {
  const { page, sendLines, expectLog } = await openScanPage({ rules });
  await page.goto('about:blank');

  sendLines('SKU-1');

  await expectLog('status', ['noTarget']);
});

test('reports a target that may be in a cross-origin frame', async () => {
  const otherSite = await startSite();
  const { sendLines, expectLog } = await openScanPage({
    html: `<iframe src="${otherSite.origin}"></iframe>`,
    rules,
  });

  sendLines('SKU-1');

  await expectLog('errorText', ['Target in blocked frame']);
});

test('logs the page without its query and fragment', async () => {
  const { site, sendLines, expectLog } = await openScanPage({
    path: '/receiving?token=secret#top',
    rules,
  });

  sendLines('SKU-1');

  await expectLog('pageUrl', [`${site.origin}/receiving`]);
});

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

test('logs a scan as noTarget on a page that is sandboxed without allow-same-origin', async () => {
  const headers = {
    'content-type': 'text/html',
    'content-security-policy': 'sandbox allow-scripts',
  };
  const routes = { '/sandboxed': (response) => response.writeHead(200, headers).end(FORM_HTML) };
  const { page, site, runtime, sendLines, expectLog } = await openScanPage({ rules, routes });
  await page.goto(`${site.origin}/sandboxed`);
  await waitUntil(() => runtime.bridge.document === null);

  sendLines('SKU-1');

  await expectLog('status', ['noTarget']);
  expect(await page.inputValue('#sku')).toBe('');
});
