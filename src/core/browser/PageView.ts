// The contract between BrowserSession and the web view component.
import type { Unsubscribe } from '../common/Unsubscribe';

/** The view loads each new source object, unless `url` is the URL that it already shows. */
export interface PageSource {
  /** An `http:` or `https:` URL. */
  url: string;
  /** The document itself, for a page that is bundled with the app. */
  html?: string;
}

export interface PageViewHandle {
  injectScript(script: string): void;
  goBack(): void;
  goForward(): void;
  reload(): void;
  stopLoading(): void;
  /** Takes native focus, without which hardware keys do not reach the page. */
  requestFocus(): void;
}

export interface NavigationRequest {
  url: string;
  /** Reported by iOS only. */
  isTopFrame?: boolean;
  /** Reported by iOS only; `backforward` is a history traversal. */
  navigationType?: string;
}

export interface UrlChange {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface LoadError {
  /** Absent on iOS, which reports the previous page's URL instead. */
  url?: string;
  description: string;
}

export interface PageViewDelegate {
  attachView(handle: PageViewHandle): Unsubscribe;
  /** Returns whether the navigation may proceed. Android skips this call for some navigations. */
  handleNavigationRequest(request: NavigationRequest): boolean;
  handleNewWindow(url: string): void;
  /** Receives a response that the view cannot display. Android downloads it without this call. */
  handleDownload(url: string): void;
  /** `progress` is between 0 and 1. */
  handleLoadProgress(progress: number): void;
  /** Receives each committed URL, at least once. Android also reports the URL of a failed load. */
  handleUrlChange(change: UrlChange): void;
  handleLoadError(error: LoadError): void;
  handleRendererCrash(): void;
  handleMessage(data: string, senderUrl: string): void;
}

export interface PageViewProps {
  source: PageSource;
  delegate: PageViewDelegate;
  isKioskLocked: boolean;
  /** Must not change while the view is mounted. */
  shouldAutoplayMedia: boolean;
}
