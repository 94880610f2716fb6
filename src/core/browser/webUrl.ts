export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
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
