export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns `null` unless `text` is an absolute `http:` or `https:` URL. */
export function parseWebUrl(text: string): URL | null {
  const url = parseUrl(text);
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url : null;
}

/** Returns whether going from `currentUrl` to `nextUrl` only scrolls to a fragment. */
export function isFragmentNavigation(currentUrl: string | null, nextUrl: string): boolean {
  return nextUrl.includes('#') && currentUrl?.split('#')[0] === nextUrl.split('#')[0];
}
