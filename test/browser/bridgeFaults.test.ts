import { PAGE_SCRIPT } from '../../src/core/bridge/pageScript.generated';
import { useBrowser } from '../support/browser/useBrowser';

const { openScanPage, startSite } = useBrowser();

const html = '<textarea id="tags"></textarea>';
const rules = [{ selector: '#tags', insertMode: 'appendLine' }];

test('delivers when the page script is installed only after the load', async () => {
  const { typeScan, expectValue } = await openScanPage({
    html,
    rules,
    faults: { isScriptLate: true },
  });

  await typeScan('123456');

  await expectValue('#tags', '123456');
});

test('delivers once when the page script is installed again', async () => {
  const { evaluate, typeScan, expectValue, expectLog } = await openScanPage({ html, rules });
  await evaluate(PAGE_SCRIPT);

  await typeScan('123456');

  await expectValue('#tags', '123456');
  await expectLog('status', ['posted']);
});

test('reports a lost reply and does not send the scan again', async () => {
  const faults = { shouldDropMessage: (data) => data.includes('"deliveryId":1,') };
  const { sendLines, expectLog, expectValue } = await openScanPage({ html, rules, faults });

  sendLines('A', 'B');

  await expectLog('errorText', ['Delivery not confirmed', null]);
  await expectValue('#tags', 'A\nB');
});

test('refuses a delivery that runs after the app’s reply timeout', async () => {
  const { devtools, sendLines, expectLog, expectValue } = await openScanPage({ html, rules });
  const blockedPage = new Promise((resolve) => devtools.once('Runtime.consoleAPICalled', resolve));
  await devtools.send('Runtime.enable');
  void devtools.send('Runtime.evaluate', {
    expression: 'console.log(1); for (const end = Date.now() + 4500; Date.now() < end; );',
  });
  await blockedPage;

  sendLines('LATE');

  await expectLog('errorText', ['Delivery not confirmed']);
  await expectValue('#tags', '');
});

test('ignores malformed messages and delivers the next scan', async () => {
  const { evaluate, sendLines, expectLog } = await openScanPage({ html, rules });
  await evaluate(
    `['', '{', 'null', ' {"type":"ready"}', 'x'.repeat(200000)].forEach(ReactNativeWebView.postMessage)`,
  );

  sendLines('A');

  await expectLog('status', ['posted']);
});

test('ignores a scan and a navigation that a cross-origin frame claims', async () => {
  const otherSite = await startSite();
  const { page, runtime, sendLines, expectLog } = await openScanPage({
    html: `${html}<iframe src="${otherSite.origin}"></iframe>`,
    rules,
  });
  const messages = [
    { type: 'keyboardScan', text: 'FORGED', medianIntervalMs: 1, isIncomplete: false },
    { type: 'navigating', isUnloaded: true },
  ].map((message) => `${runtime.bridge.document.token} ${JSON.stringify(message)}`);
  await page
    .frames()[1]
    .evaluate((lines) => lines.forEach(window.ReactNativeWebView.postMessage), messages);

  sendLines('A');

  await expectLog('parsedValue', ['A']);
});

test('does not connect to a page script that runs in a cross-origin frame', async () => {
  const otherSite = await startSite({ html });
  const { page, sendLines, expectValue } = await openScanPage({
    html: `${html}<iframe src="${otherSite.origin}"></iframe>`,
    rules,
  });
  await page.frames()[1].evaluate(PAGE_SCRIPT);

  sendLines('A');

  await expectValue('#tags', 'A');
});

test('keeps delivering while the page floods the bridge', async () => {
  const { evaluate, sendLines, expectLog } = await openScanPage({ html, rules });
  await evaluate(`let remainingCount = 50; const intervalId = setInterval(() => {
    for (let index = 0; index < 100; index += 1) ReactNativeWebView.postMessage(index % 2 ? 'scanbrowser:hello' : 'noise');
    if ((remainingCount -= 1) === 0) clearInterval(intervalId);
  }, 5)`);

  sendLines('A', 'B', 'C');

  await expectLog('status', ['posted', 'posted', 'posted']);
});

test('reports the scan in flight and the scans behind it when the renderer dies', async () => {
  const slowRules = [{ selector: '#tags', afterAction: 'tab', actionDelayMs: 5000 }];
  const { devtools, sendLines, expectValue, expectLog } = await openScanPage({
    html,
    rules: slowRules,
  });
  sendLines('A', 'B');
  await expectValue('#tags', 'A');

  devtools.send('Page.crash').catch(() => undefined);

  await expectLog('errorText', [
    'Delivery not confirmed',
    'No page is open. Open one and scan again.',
  ]);
});
