import { expectStableValue } from '../support/browser/expectStableValue';
import { useKioskBrowser } from '../support/browser/useKioskBrowser';

const openKiosk = useKioskBrowser();

const createLink = (url, attributes = '') => `<a id="exit" href="${url}" ${attributes}>Exit</a>`;
const createPostForm = (url, button = '<button id="exit" name="step" value="save">Save</button>') =>
  `<form method="post" action="${url}"><input name="action" value="BIN-42">${button}</form>`;
const clickExit = ({ page }) => page.click('#exit', { noWaitAfter: true });

test.each([
  ['a link', (port) => createLink(`http://other.test:${port}/`)],
  ['a redirect', () => createLink('/redirect')],
  ['a form post', (port) => createPostForm(`http://other.test:${port}/`)],
  [
    'a form post by script',
    (port) =>
      createPostForm(
        `http://other.test:${port}/`,
        '<button id="exit" type="button" onclick="form.submit()">Save</button>',
      ),
  ],
  [
    'a button’s formaction',
    (port) =>
      createPostForm(
        '/',
        `<button id="exit" formaction="http://other.test:${port}/">Save</button>`,
      ),
  ],
  [
    'window.open',
    (port) => `<button id="exit" onclick="window.open('http://other.test:${port}/')">Open</button>`,
  ],
  ['target=_blank', (port) => createLink(`http://other.test:${port}/`, 'target="_blank"')],
  ['another scheme', () => createLink('tel:5550100')],
  ['example.test.other.test', (port) => createLink(`http://example.test.other.test:${port}/`)],
  ['example.test@other.test', (port) => createLink(`http://example.test@other.test:${port}/`)],
])(
  'blocks leaving the kiosk by %s, and the next scan stays in the kiosk',
  async (_, createHtml) => {
    const kiosk = await openKiosk(createHtml);

    await clickExit(kiosk);
    await kiosk.expectNotices(['Not allowed']);
    kiosk.sendLines('4006381333931');

    await kiosk.expectValue('#sku', '4006381333931');
    expect(kiosk.page.url()).toBe(kiosk.startUrl);
    expect([kiosk.otherRequests, kiosk.harness.services.systemLinks.openedUrls]).toEqual([[], []]);
  },
);

test('blocks leaving the kiosk by a navigation that skipped the filter', async () => {
  const kiosk = await openKiosk((port) => createLink(`http://other.test:${port}/`));
  // The scan arrives at the moment when the forbidden page is committed.
  kiosk.runtime.kiosk.store.subscribe(() => queueMicrotask(() => kiosk.sendLines('BIN-42')));

  kiosk.skipNextFilterCall();
  await clickExit(kiosk);

  await kiosk.expectNotices(['Not allowed']);
  await kiosk.expectLog('status', ['noTarget']);
  await expectStableValue(() => kiosk.page.url(), kiosk.startUrl);
  expect(kiosk.otherRequests).toEqual(['other.test']);
});

test('delivers scans again after returning from a forbidden page', async () => {
  const kiosk = await openKiosk((port) => createLink(`http://other.test:${port}/`));
  kiosk.skipNextFilterCall();
  await clickExit(kiosk);
  await kiosk.expectNotices(['Not allowed']);
  await expectStableValue(() => kiosk.runtime.bridge.document?.url, kiosk.startUrl);

  kiosk.sendLines('BIN-42');

  await kiosk.expectValue('#sku', 'BIN-42');
});

test('offers a blocked host to the administrator', async () => {
  const kiosk = await openKiosk(() => createLink('/redirect'));

  await clickExit(kiosk);

  await expectStableValue(() => kiosk.runtime.kiosk.store.getState().blockedHosts, ['other.test']);
});

test('opens an allowed new window in the same view', async () => {
  const kiosk = await openKiosk(() => createLink('/shipping', 'target="_blank"'));

  await clickExit(kiosk);

  await expectStableValue(() => new URL(kiosk.page.url()).pathname, '/shipping');
});

test('posts a form to another allowed host once, running its handler once', async () => {
  const countSubmits = `<script>
    document.addEventListener('submit', ({ target }) => (target.elements.action.value += '+'));
  </script>`;
  const kiosk = await openKiosk(
    (port) => createPostForm(`http://sso.test:${port}/`) + countSubmits,
    { allowedHosts: ['sso.test'] },
  );

  await clickExit(kiosk);

  await expectStableValue(() => kiosk.otherSite.submissions, [{ action: 'BIN-42+', step: 'save' }]);
});

test('ignores the action of a form that the page submits by itself', async () => {
  const cancelSubmit = `<script>
    document.addEventListener('submit', (event) => event.preventDefault());
  </script>`;
  const kiosk = await openKiosk(
    (port) => createPostForm(`http://other.test:${port}/`) + cancelSubmit,
  );

  await clickExit(kiosk);

  await kiosk.expectNotices([]);
});

test('lets a form post anywhere after kiosk mode is exited', async () => {
  const kiosk = await openKiosk((port) => createPostForm(`http://other.test:${port}/`));
  await kiosk.runtime.kiosk.pauseKiosk('2468');

  await clickExit(kiosk);

  await expectStableValue(() => kiosk.otherSite.submissions, [{ action: 'BIN-42', step: 'save' }]);
});

test.each([
  ['a touch', ({ page }) => page.click('#sku')],
  ['a key', ({ page }) => page.keyboard.press('ArrowDown')],
])('reports %s as activity', async (_, sendInput) => {
  const kiosk = await openKiosk(() => '');
  const listener = jest.fn();
  kiosk.runtime.bridge.subscribe('activity', listener);

  await sendInput(kiosk);

  await expectStableValue(() => listener.mock.calls.length, 1);
});

test('prints from window.print() in kiosk mode', async () => {
  const kiosk = await openKiosk(() => '<button onclick="print()">Print</button>');

  await kiosk.page.click('button');

  await expectStableValue(() => kiosk.harness.services.printer.printedDocuments.length, 1);
});
