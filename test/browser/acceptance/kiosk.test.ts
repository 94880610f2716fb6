import { useKioskBrowser } from '../../support/browser/useKioskBrowser';

const openKiosk = useKioskBrowser();

test('acceptance check 7: kiosk mode blocks other hosts', async () => {
  const kiosk = await openKiosk((port) => `<a href="http://other.test:${port}/">Other site</a>`);

  await kiosk.page.click('a', { noWaitAfter: true });

  await kiosk.expectNotices(['Not allowed']);
  expect(kiosk.page.url()).toBe(kiosk.startUrl);
  expect(kiosk.otherRequests).toEqual([]);
});
