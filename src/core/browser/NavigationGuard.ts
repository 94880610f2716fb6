import type { SystemLinks } from '../common/systemServices';
import { BROWSER_NOTICES, createNotAllowedNotice, type BrowserNotice } from './browserNotices';
import { decideNavigation, type NavigationPolicy } from './navigationPolicy';
import type { PageLoader } from './PageLoader';
import type { LoadError, NavigationRequest } from './PageView';
import { parseWebUrl } from './webUrl';

const BLANK_PAGE_URL = 'about:blank';

interface NavigationGuardOptions {
  loader: PageLoader;
  systemLinks: SystemLinks;
  getPolicy(): NavigationPolicy;
  recordBlockedHost(host: string): void;
  showNotice(notice: BrowserNotice): void;
}

/** Carries out the navigation policy's decision for each way of leaving a page. */
export class NavigationGuard {
  private lastAllowedUrl: string | null = null;
  private forbiddenCommitUrl: string | null = null;

  constructor(private readonly options: NavigationGuardOptions) {}

  isUrlAllowed(url: string): boolean {
    return decideNavigation({ url }, this.options.getPolicy()) === 'load';
  }

  /** Returns whether the web view may load `request`; otherwise hands it over or reports it. */
  filterRequest(request: NavigationRequest): boolean {
    const decision = decideNavigation(request, this.options.getPolicy());
    if (decision === 'openExternally') this.openExternally(request.url);
    if (decision === 'block' && request.isTopFrame !== false) this.blockRequest(request.url);
    return decision === 'load';
  }

  /** Loads `url` in the one web view. A window that has no web address would erase the page. */
  openUrl(url: string): void {
    if (url === BLANK_PAGE_URL || !this.filterRequest({ url })) return;
    if (parseWebUrl(url)) this.options.loader.loadUrl(url);
    else this.options.showNotice(createNotAllowedNotice(null));
  }

  handleDownload(url: string): void {
    const { loader, getPolicy, showNotice } = this.options;
    loader.abandonLoad();
    if (getPolicy().isKioskLocked) showNotice(BROWSER_NOTICES.downloadBlocked);
    else this.openExternally(url);
  }

  /** Checks a URL that is already committed, because Android skips the filter for some. */
  handleCommit(url: string): void {
    const { loader, getPolicy } = this.options;
    const policy = getPolicy();
    if (!policy.isKioskLocked || this.isUrlAllowed(url)) {
      this.lastAllowedUrl = url;
      this.forbiddenCommitUrl = null;
      loader.recordCommit(url);
    } else if (url !== this.forbiddenCommitUrl) {
      this.forbiddenCommitUrl = url;
      const returnUrl =
        this.lastAllowedUrl && this.isUrlAllowed(this.lastAllowedUrl)
          ? this.lastAllowedUrl
          : policy.startUrl;
      const detail = this.reportBlockedUrl(url);
      loader.recordForbiddenCommit(url, { reason: 'notAllowed', url: returnUrl, detail });
    }
  }

  handleLoadError(error: LoadError): void {
    // Retry must not load a forbidden URL that skipped the filter and then failed.
    if (error.url && parseWebUrl(error.url) && !this.isUrlAllowed(error.url)) {
      this.handleCommit(error.url);
    } else {
      this.options.loader.recordLoadError(error);
    }
  }

  private blockRequest(url: string): void {
    const { loader, getPolicy } = this.options;
    const { isKioskLocked, startUrl } = getPolicy();
    const detail = this.reportBlockedUrl(url);
    // A start URL that redirects to a blocked host would otherwise leave an empty screen.
    if (isKioskLocked && (!loader.hasDocument() || loader.store.getState().isRetrying)) {
      loader.recordFailure({ reason: 'notAllowed', url: startUrl, detail });
    }
  }

  /** Returns the blocked host, or an empty string for a URL that has none. */
  private reportBlockedUrl(url: string): string {
    const host = parseWebUrl(url)?.hostname ?? null;
    if (host) this.options.recordBlockedHost(host);
    this.options.showNotice(createNotAllowedNotice(host));
    return host ?? '';
  }

  private openExternally(url: string): void {
    const { systemLinks, showNotice } = this.options;
    systemLinks.openExternalUrl(url).catch(() => showNotice(BROWSER_NOTICES.noAppForLink));
  }
}
