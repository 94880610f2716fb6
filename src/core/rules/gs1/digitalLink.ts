const LINK_PATTERN = /^https?:\/\/[^/?#]+\/([^?#]*)(?:\?([^#]*))?/i;
const PRIMARY_KEY_AI_PATTERN = /^(00|01|25[35]|40[12]|41[457]|800[346]|801[0378])$/;
const AI_PATTERN = /^\d{2,4}$/;
const GTIN_LENGTH = 14;

/**
 * Returns the application identifiers of a GS1 Digital Link with their decoded data, or `null` for
 * any other text. Throws a URIError for malformed percent-encoding.
 */
export function splitDigitalLink(text: string): [ai: string, data: string][] | null {
  const [, path = '', query = ''] = LINK_PATTERN.exec(text) ?? [];
  const pathPairs = splitPath(path);
  if (!pathPairs) return null;

  const queryPairs = query
    .split('&')
    .map((parameter) => parameter.split('='))
    .filter(([name = '']) => AI_PATTERN.test(name));
  return [...pathPairs, ...queryPairs].map(([ai = '', ...encodedParts]) => {
    const data = decodeURIComponent(encodedParts.join('='));
    // Links made before version 1.4 of the standard hold a GTIN without its leading zeros.
    const isShortGtin = ai === '01' && /^(\d{8}|\d{12,13})$/.test(data);
    return [ai, isShortGtin ? data.padStart(GTIN_LENGTH, '0') : data];
  });
}

/** Reads pairs from the end back to the primary key, because any path can precede that key. */
function splitPath(path: string): string[][] | null {
  const segments = path.replace(/\/$/, '').split('/');
  const pairs: string[][] = [];
  while (segments.length >= 2) {
    const [ai = '', data = ''] = segments.splice(-2);
    if (!AI_PATTERN.test(ai)) return null;
    pairs.unshift([ai, data]);
    if (PRIMARY_KEY_AI_PATTERN.test(ai)) return pairs;
  }
  return null;
}
