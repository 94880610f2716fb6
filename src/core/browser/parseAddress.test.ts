import * as fc from 'fast-check';
import { parseAddress } from './parseAddress';

test.each([
  ['wms.example.test', 'https://wms.example.test/'],
  ['WMS.Example.test/Receiving?po=A#top', 'https://wms.example.test/Receiving?po=A#top'],
  ['10.0.4.21:8080', 'http://10.0.4.21:8080/'],
  ['10.0.4.21', 'http://10.0.4.21/'],
  ['[::1]:8080', 'http://[::1]:8080/'],
  ['wms', 'http://wms/'],
  ['dock.local', 'http://dock.local/'],
  ['wms.example.test:8443', 'https://wms.example.test:8443/'],
  ['HTTP://wms.example.test', 'http://wms.example.test/'],
  ['  wms.example.test/receiving \n', 'https://wms.example.test/receiving'],
  ['wms. example. test', 'https://wms.example.test/'],
  ['https:// 10.0.4.21: 8080 /a b', 'https://10.0.4.21:8080/a%20b'],
])('reads %j as %s', (text, expectedUrl) => {
  expect(parseAddress(text)).toBe(expectedUrl);
});

test.each([
  '',
  'hex bolts near me',
  '4006381333931',
  '12345',
  '10.0.4',
  '10.0.4.256',
  'wms..test',
  'wms.example.test:99999',
  'example.test@other.test',
  'javascript:alert(1)',
  'file:///data',
  'ftp://example.test',
  'https://',
])('refuses %j', (text) => {
  expect(parseAddress(text)).toBeNull();
});

test('returns a web URL or null for any text', () => {
  fc.assert(
    fc.property(fc.string(), (text) => /^https?:\/\/./.test(parseAddress(text) ?? 'http://none')),
    { seed: 1 },
  );
});
