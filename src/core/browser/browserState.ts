import type { PageSource } from './PageView';

export interface PageFailure {
  reason: 'loadFailed' | 'rendererCrashed' | 'notAllowed';
  /** The URL that Retry loads. */
  url: string;
  /** The web view's own error text, or the host that is not allowed. */
  detail: string;
}

export interface BrowserState {
  /** The address to display; `null` on the blank page. */
  url: string | null;
  /** `null` until the app has loaded a URL; no web view is mounted then. */
  source: PageSource | null;
  /** The web view's React key. It changes only when the view must be replaced. */
  viewKey: number;
  shouldAutoplayMedia: boolean;
  /** The address bar has the keyboard, so the page must not take focus. */
  isEditingAddress: boolean;
  canGoBack: boolean;
  canGoForward: boolean;
  /** Between 0 and 1; 1 when nothing is loading. */
  loadProgress: number;
  /** While set, the page is covered and receives no scan. */
  failure: PageFailure | null;
  /** A load that can clear `failure` is under way. */
  isRetrying: boolean;
}

export const BLANK_BROWSER_STATE: BrowserState = {
  url: null,
  source: null,
  viewKey: 0,
  shouldAutoplayMedia: false,
  isEditingAddress: true,
  canGoBack: false,
  canGoForward: false,
  loadProgress: 1,
  failure: null,
  isRetrying: false,
};
