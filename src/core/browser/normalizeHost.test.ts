import { normalizeHost } from './normalizeHost';

test.each([
  [' WMS.Example.test ', 'wms.example.test'],
  ['https://wms.example.test:8443/receiving?po=1', 'wms.example.test'],
  ['10.0.4.21:8080', '10.0.4.21'],
  ['*.Example.test', '*.example.test'],
  ['https://*.example.test/*', '*.example.test'],
])('reduces %j to %s', (text, expectedHost) => {
  expect(normalizeHost(text)).toBe(expectedHost);
});

test.each(['', '*', '*.', 'wms.*.test', 'two words', 'mailto:a@example.test'])(
  'refuses %j',
  (text) => {
    expect(normalizeHost(text)).toBeNull();
  },
);
