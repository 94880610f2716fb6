/** The serialization of an opaque origin, such as that of `about:blank`. */
const OPAQUE_ORIGIN = 'null';

export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the origin of `url`. Android reports an opaque sender as `null`, which is no URL. */
export function getOrigin(url: string): string {
  return parseUrl(url)?.origin ?? OPAQUE_ORIGIN;
}

export function hasWebScheme({ protocol }: URL): boolean {
  return protocol === 'http:' || protocol === 'https:';
}

/** Returns `null` unless `text` is an absolute `http:` or `https:` URL. */
export function parseWebUrl(text: string): URL | null {
  const url = parseUrl(text);
  return url && hasWebScheme(url) ? url : null;
}

/** Returns whether going from `currentUrl` to `nextUrl` only scrolls to a fragment. */
export function isFragmentNavigation(currentUrl: string | null, nextUrl: string): boolean {
  return nextUrl.includes('#') && currentUrl?.split('#')[0] === nextUrl.split('#')[0];
}
