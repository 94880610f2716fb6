import { parseWebUrl } from './webUrl';

const ADDRESS_PATTERN = /^(?:(https?)\s*:\s*\/\/)?([^/?#]*)(.*)$/i;
const AUTHORITY_PATTERN = /^(\[[\da-f:.]+\]|[^\s:@*,;!'"()[\]\\]+)(?::(\d+))?$/i;
const IPV4_PATTERN = /^\d+(\.\d+){3}$/;
const NUMERIC_HOST_PATTERN = /^[\d.]+$/;
const HTTPS_PORTS = ['443', '8443'];

/** Returns the `http:` or `https:` URL that typed `text` means, or `null` if it is no address. */
export function parseAddress(text: string): string | null {
  const [, scheme, typedAuthority = '', path = ''] = ADDRESS_PATTERN.exec(text.trim()) ?? [];
  // Phone keyboards insert a space after a period or a colon.
  const authority = typedAuthority
    .split(/([.:])/)
    .map((part) => part.trim())
    .join('')
    .toLowerCase();
  const [, host, port] = AUTHORITY_PATTERN.exec(authority) ?? [];
  if (!host || host.startsWith('.') || host.includes('..')) return null;
  // The URL parser would read a bare number, such as a barcode, as an IPv4 address.
  if (NUMERIC_HOST_PATTERN.test(host) && !IPV4_PATTERN.test(host)) return null;
  return (
    parseWebUrl(`${scheme ?? getDefaultScheme(host, port)}://${authority}${path}`)?.href ?? null
  );
}

/** Hosts that cannot have a public certificate default to `http`, as do non-TLS ports. */
function getDefaultScheme(host: string, port: string | undefined): 'http' | 'https' {
  if (port) return HTTPS_PORTS.includes(port) ? 'https' : 'http';
  const isLocalHost = !host.includes('.') || host.endsWith('.local') || IPV4_PATTERN.test(host);
  return isLocalHost ? 'http' : 'https';
}
