import { SUBDOMAIN_WILDCARD } from './normalizeHost';
import type { NavigationRequest } from './PageView';
import { hasWebScheme, parseUrl, parseWebUrl } from './webUrl';

const GENERATED_DOCUMENT_SCHEMES = ['about:', 'blob:', 'data:'];
const EXTERNAL_SCHEMES = ['tel:', 'mailto:', 'sms:'];

export interface NavigationPolicy {
  isKioskLocked: boolean;
  startUrl: string;
  allowedHosts: readonly string[];
}

export type NavigationDecision = 'load' | 'openExternally' | 'block';

/** Decides for links, redirects, form posts, new windows and committed URLs alike. */
export function decideNavigation(
  { url, isTopFrame = true }: NavigationRequest,
  policy: NavigationPolicy,
): NavigationDecision {
  const parsedUrl = parseUrl(url);
  if (!parsedUrl) return 'block';
  const { protocol, hostname } = parsedUrl;
  const isWebUrl = hasWebScheme(parsedUrl);

  if (policy.isKioskLocked && isTopFrame) {
    return isWebUrl && isHostAllowed(hostname, policy) ? 'load' : 'block';
  }
  if (isWebUrl || GENERATED_DOCUMENT_SCHEMES.includes(protocol)) return 'load';
  return isTopFrame && EXTERNAL_SCHEMES.includes(protocol) ? 'openExternally' : 'block';
}

function isHostAllowed(host: string, { startUrl, allowedHosts }: NavigationPolicy): boolean {
  if (host === parseWebUrl(startUrl)?.hostname) return true;
  return allowedHosts.some((entry) => {
    if (!entry.startsWith(SUBDOMAIN_WILDCARD)) return host === entry;
    const domain = entry.slice(SUBDOMAIN_WILDCARD.length);
    return host === domain || host.endsWith(`.${domain}`);
  });
}
