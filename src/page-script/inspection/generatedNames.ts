/** Capitals that follow each other more closely than the words of a camel-case name. */
const RANDOM_CASE = /[A-Z][a-z][A-Z]+[a-z][A-Z]|[a-z][A-Z][a-z][A-Z][a-z]?$/;
/** Five consonants in a row, or a run of hexadecimal letters. */
const RANDOM_WORD = /[b-df-hj-np-tv-xz]{5}|[a-f]{7}/;

/**
 * Tells whether a person probably wrote `id`. Generators use counters (`mui-12`), punctuation
 * (`:r1:`, `_r_a_`) or hashes.
 */
export function isAuthoredId(id: string): boolean {
  return /^[a-z][a-z_-]*$/i.test(id) && !/_r_/i.test(id) && !hasRandomLetters(id);
}

/** Looser than `isAuthoredId`, since servers read names such as `lines[0].sku` and `address2`. */
export function isAuthoredName(name: string): boolean {
  return !/^[:«]|_r_|\d{3}|\d[a-z]|[-_]\d+$/i.test(name) && !hasRandomLetters(name);
}

function hasRandomLetters(text: string): boolean {
  const words = text.replace(/[A-Z]+/g, ' $&').toLowerCase();
  return RANDOM_CASE.test(text) || RANDOM_WORD.test(words);
}
