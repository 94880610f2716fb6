import * as fc from 'fast-check';
import { coversUrlPattern, matchesUrlPattern, suggestUrlPattern } from './urlPattern';

describe('matchesUrlPattern', () => {
  test.each([
    ['*', 'https://wms.example.test/a?b#c'],
    ['*', 'about:blank'],
    ['*/receiving*', 'https://wms.example.test/receiving'],
    ['*/receiving*', 'http://10.0.4.21:8080/app/receiving/7?dock=3'],
    ['*/receiving*', 'https://wms.example.test/#/receiving'],
    ['https://*/receiving', 'https://wms.example.test/app/receiving'],
    ['*://wms.example.test/*', 'http://wms.example.test/'],
    ['HTTPS://WMS.Example.TEST/a', 'https://wms.example.test/a'],
    ['*.example.test/*', 'https://wms.example.test/a'],
    ['wms.example.test', 'https://wms.example.test/'],
    ['wms.example.test*', 'https://wms.example.test/a/b'],
    ['wms.example.test/*', 'https://wms.example.test:8443/a'],
    ['wms.example.test:443/*', 'https://wms.example.test/a'],
    ['localhost:*/a', 'http://localhost:8081/a'],
    ['[::1]:8080/*', 'http://[::1]:8080/a'],
    ['*/a?b=(1)+2', 'https://wms.example.test/a?b=(1)+2'],
    ['*/réception 2*', 'https://wms.example.test/r%C3%A9ception%202'],
    ["*/a|b?id='7'", 'https://wms.example.test/a%7Cb?id=%277%27'],
    ['*/a%7Cb', 'https://wms.example.test/a|b'],
  ])('%s matches %s', (pattern, url) => {
    expect(matchesUrlPattern(pattern, url)).toBe(true);
  });

  test.each([
    ['*/receiving', 'https://wms.example.test/receiving/7'],
    ['*/receiving*', 'https://receiving.example.test/'],
    ['*/receiving*', 'https://wms.example.test/Receiving'],
    ['*/a?c', 'https://wms.example.test/abc'],
    ['https://wms.example.test/*', 'http://wms.example.test/a'],
    ['*.example.test/*', 'https://other.test/wms.example.test/a'],
    ['*.example.test/*', 'https://other.test/?next=https://wms.example.test/a'],
    ['*.example.test/*', 'https://example.test/a'],
    ['*example.test*', 'https://other.test/example.test'],
    ['wms.example.test/*', 'https://wms.example.test.other.test/a'],
    ['wms.example.test*', 'https://wms.example.test@other.test/a'],
    ['wms.example.test', 'https://wms.example.test/a'],
    ['wms.*/a', 'https://wms.example.test/b/a'],
    ['wms.example.test:8080/*', 'https://wms.example.test:8443/a'],
  ])('%s does not match %s', (pattern, url) => {
    expect(matchesUrlPattern(pattern, url)).toBe(false);
  });

  test('accepts any text as a pattern or a URL', () => {
    const texts = fc.string({ unit: 'binary' });

    fc.assert(
      fc.property(texts, texts, (pattern, url) => {
        expect(() => matchesUrlPattern(`${pattern}\ud800`, url)).not.toThrow();
      }),
      { seed: 1 },
    );
  });
});

describe('coversUrlPattern', () => {
  test.each([
    ['*', 'wms.example.test/ship/*', true],
    ['*/receiving*', 'wms.example.test/receiving/*', true],
    ['*.example.test/*', 'https://WMS.example.test/a', true],
    ['wms.example.test/*', '*/receiving*', false],
    ['https://wms.example.test/*', 'wms.example.test/*', false],
    ['*/receiving', '*/receiving*', false],
  ])('%s over %s is %s', (outerPattern, innerPattern, expected) => {
    expect(coversUrlPattern(outerPattern, innerPattern)).toBe(expected);
  });
});

describe('suggestUrlPattern', () => {
  test.each([
    ['https://wms.example.test/receiving?dock=3#top', 'wms.example.test/receiving*'],
    ['http://10.0.4.21:8080/', '10.0.4.21:8080/*'],
    ['https://wms.example.test/v2/orders/PO-20418/lines', 'wms.example.test/v2/orders/*/lines*'],
    ['https://wms.example.test/app?user=1#/ship/7?tab=2', 'wms.example.test/app*#/ship/*'],
    ['about:blank', '*'],
  ])('suggests for %s the pattern %s', (url, expected) => {
    expect(suggestUrlPattern(url)).toBe(expected);
  });

  test('suggests a pattern that matches the page', () => {
    const urls = fc.webUrl({ withQueryParameters: true, withFragments: true });

    fc.assert(
      fc.property(urls, (url) => {
        expect(matchesUrlPattern(suggestUrlPattern(url), url)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
