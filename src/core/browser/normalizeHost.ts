import { parseAddress } from './parseAddress';

export const SUBDOMAIN_WILDCARD = '*.';

/**
 * Reduces a typed host or a pasted URL to an `allowedHosts` entry: a lower-case host name with no
 * port, keeping a leading `*.`. Returns `null` if `text` names no host.
 */
export function normalizeHost(text: string): string | null {
  const address = text.trim().replace(/^https?:\/\//i, '');
  const prefix = address.startsWith(SUBDOMAIN_WILDCARD) ? SUBDOMAIN_WILDCARD : '';
  const url = parseAddress(address.slice(prefix.length));
  return url === null ? null : prefix + new URL(url).hostname;
}
