import * as fc from 'fast-check';
import { compileGlob, matchesGlob } from './glob';

test('agrees with the equivalent regular expression', () => {
  const patterns = fc.string({ unit: fc.constantFrom('a', 'b', '*'), maxLength: 7 });
  const texts = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 8 });

  fc.assert(
    fc.property(patterns, texts, (pattern, text) => {
      const expected = new RegExp(`^${pattern.replaceAll('*', '.*')}$`).test(text);
      expect(matchesGlob(compileGlob(pattern), text)).toBe(expected);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('refuses a text on which a backtracking matcher would not finish', () => {
  const glob = compileGlob(`${'*a'.repeat(100)}*b*`);

  expect(matchesGlob(glob, 'a'.repeat(10_000))).toBe(false);
});
