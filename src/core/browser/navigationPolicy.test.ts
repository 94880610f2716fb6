import { decideNavigation } from './navigationPolicy';

const LOCKED_POLICY = {
  isKioskLocked: true,
  startUrl: 'https://start.test/receiving',
  allowedHosts: ['example.test', '*.sso.test'],
};
const UNLOCKED_POLICY = { ...LOCKED_POLICY, isKioskLocked: false };

test.each([
  ['https://start.test/shipping', 'load'],
  ['http://EXAMPLE.test:8080/', 'load'],
  ['https://sso.test/', 'load'],
  ['https://eu.login.sso.test/', 'load'],
  ['https://wms.example.test/', 'block'],
  ['https://notsso.test/', 'block'],
  ['https://example.test.other.test/', 'block'],
  ['https://example.test@other.test/', 'block'],
  ['https://other.test\\@example.test/', 'block'],
  ['https://other.test/example.test', 'block'],
  ['ftp://example.test/', 'block'],
  ['blob:https://example.test/1', 'block'],
  ['data:text/html,page', 'block'],
  ['tel:5550100', 'block'],
  ['not a URL', 'block'],
])('in kiosk mode, decides %s: %s', (url, expectedDecision) => {
  expect(decideNavigation({ url }, LOCKED_POLICY)).toBe(expectedDecision);
});

test.each([
  ['https://other.test/', 'load'],
  ['blob:https://other.test/1', 'load'],
  ['tel:5550100', 'openExternally'],
  ['mailto:dock@example.test', 'openExternally'],
  ['file:///data/app.db', 'block'],
  ['intent://settings', 'block'],
])('outside kiosk mode, decides %s: %s', (url, expectedDecision) => {
  expect(decideNavigation({ url }, UNLOCKED_POLICY)).toBe(expectedDecision);
});

test('lets a frame load another host in kiosk mode', () => {
  const request = { url: 'https://other.test/', isTopFrame: false };

  expect(decideNavigation(request, LOCKED_POLICY)).toBe('load');
});

test('never lets a frame open another app', () => {
  expect(decideNavigation({ url: 'tel:5550100', isTopFrame: false }, UNLOCKED_POLICY)).toBe(
    'block',
  );
});
