import { parseUrl } from '../browser/webUrl';
import { compileGlob, matchesGlob, type Glob } from './glob';
import { memoizeByText } from './memoizeByText';

const PATTERN_PARTS = /^(?:([a-z*][a-z\d+.*-]*):\/\/)?([^/?#]*)([^]*)$/i;
/** Spaces and non-ASCII characters, which `location.href` holds percent-encoded. */
const ENCODED_CHARACTERS = /[^!-~\ud800-\udfff]+/gu;
/** The escapes of " ' < > ^ ` { | }, which browsers apply in some parts of a URL and not in others. */
const OPTIONAL_ESCAPES = /%(?:2[27]|3[CE]|5E|60|7[B-D])/gi;
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };

interface UrlPattern {
  scheme: Glob;
  host: Glob;
  /** Covers the path, the query and the fragment. */
  path: Glob;
}

interface UrlParts {
  scheme: string;
  hostname: string;
  hostWithPort: string;
  path: string;
}

/** Returns whether `pattern` covers the whole of `url`. A pattern without a port accepts any. */
export function matchesUrlPattern(pattern: string, url: string): boolean {
  const { scheme, host, path } = compileUrlPattern(pattern);
  const parts = splitUrl(url);
  return (
    matchesGlob(path, parts.path) &&
    (matchesGlob(host, parts.hostname) || matchesGlob(host, parts.hostWithPort)) &&
    matchesGlob(scheme, parts.scheme)
  );
}

/**
 * Returns whether `outerPattern` matches every URL that `innerPattern` matches. Each wildcard of
 * `innerPattern` is compared as a literal `*`, which only a wildcard of `outerPattern` can match.
 */
export function coversUrlPattern(outerPattern: string, innerPattern: string): boolean {
  const outer = compileUrlPattern(outerPattern);
  const inner = compileUrlPattern(innerPattern);
  return (
    matchesGlob(outer.path, inner.path.join('*')) &&
    matchesGlob(outer.host, inner.host.join('*')) &&
    matchesGlob(outer.scheme, inner.scheme.join('*'))
  );
}

/** Returns a pattern for the page at `url` that also matches its query strings and record IDs. */
export function suggestUrlPattern(url: string): string {
  const parsedUrl = parseUrl(url);
  if (!parsedUrl?.host) return '*';
  const route = /^#!?\/[^?]*/.exec(parsedUrl.hash)?.[0] ?? '';
  const path = parsedUrl.pathname + (route && parsedUrl.search ? '*' : '') + route;
  // A segment with a number of two or more digits, or with only digits, is taken for a record ID.
  const generalPath = path.replace(/\/(?:\d+|[^/#]*\d\d[^/#]*)(?=[/#]|$)/g, '/*');
  return `${parsedUrl.host}${generalPath}*`.replace(/\*+/g, '*');
}

const compileUrlPattern = memoizeByText((pattern): UrlPattern => {
  const [, scheme = '*', host = '', path = ''] =
    PATTERN_PARTS.exec(pattern.replace(/\*+/g, '*')) ?? [];
  return {
    scheme: compileGlob(scheme.toLowerCase()),
    host: compileGlob(host.toLowerCase()),
    path: compileGlob(normalizePath(completePath(host, path))),
  };
});

function completePath(host: string, path: string): string {
  // A wildcard that names no host, or that no slash follows, also covers the start of the path.
  if (host === '*' || (host.endsWith('*') && !path.startsWith('/'))) return `*${path}`;
  return path.startsWith('/') ? path : `/${path}`;
}

function normalizePath(path: string): string {
  return path.replace(ENCODED_CHARACTERS, encodeURI).replace(OPTIONAL_ESCAPES, decodeURI);
}

const splitUrl = memoizeByText((url): UrlParts => {
  const parsedUrl = parseUrl(url);
  if (!parsedUrl) return { scheme: '', hostname: '', hostWithPort: '', path: url };
  const { protocol, hostname, port, pathname, search, hash } = parsedUrl;
  const scheme = protocol.slice(0, -1);
  return {
    scheme,
    hostname,
    hostWithPort: `${hostname}:${port || DEFAULT_PORTS[scheme] || ''}`,
    path: normalizePath(pathname + search + hash),
  };
});
