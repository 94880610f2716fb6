import { SAMPLE_PAGE } from './samplePage';
import { parseWebUrl } from './webUrl';

export interface AddressDescription {
  host: string;
  /** Everything after the host; empty for a site's root. */
  path: string;
  security: 'secure' | 'insecure' | 'none';
}

/** Splits `url` for display. A user name is left out, since it can imitate a host. */
export function describeAddress(url: string | null): AddressDescription {
  if (url === SAMPLE_PAGE.url) return { host: 'Sample page', path: '', security: 'none' };
  const parsedUrl = parseWebUrl(url ?? '');
  if (!parsedUrl) return { host: '', path: '', security: 'none' };
  const path = parsedUrl.pathname + parsedUrl.search + parsedUrl.hash;
  return {
    host: parsedUrl.host,
    path: path === '/' ? '' : path,
    security: parsedUrl.protocol === 'https:' ? 'secure' : 'insecure',
  };
}
