import { showControlCharacters } from './showControlCharacters';

test.each([
  ['10AB\x1d17', '10AB␝17'],
  ['\x02A\r\n', '␂A␍␊'],
  ['\x00\x7f', '␀␡'],
  ['Größe 12 3/8', 'Größe 12 3/8'],
])('shows %j as %j', (text, expectedText) => {
  expect(showControlCharacters(text)).toBe(expectedText);
});
