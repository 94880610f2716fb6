import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PageBridge } from '../bridge/PageBridge';
import type { Unsubscribe } from '../common/Unsubscribe';
import { BLANK_BROWSER_STATE, type BrowserState, type PageFailure } from './browserState';
import type { LoadError, NavigationRequest, PageViewHandle, UrlChange } from './PageView';
import { SAMPLE_PAGE } from './samplePage';
import { isFragmentNavigation, parseWebUrl } from './webUrl';

const INITIAL_LOAD_PROGRESS = 0.1;

/** Drives the web view and turns its load events into `BrowserState`. */
export class PageLoader {
  readonly store: StoreApi<BrowserState> = createStore(() => BLANK_BROWSER_STATE);
  private view: PageViewHandle | null = null;
  /** The URL that the view reports as its own, even behind a failure. */
  private viewUrl: string | null = null;
  private requestedUrl: string | null = null;
  private hasBackEntry = false;

  constructor(private readonly bridge: PageBridge) {}

  attachView(view: PageViewHandle): Unsubscribe {
    this.view = view;
    const detachBridge = this.bridge.attach((script) => view.injectScript(script));
    return () => {
      detachBridge();
      if (this.view === view) this.view = null;
    };
  }

  hasDocument(): boolean {
    return this.viewUrl !== null;
  }

  loadUrl(url: string): void {
    const { source, failure, isRetrying } = this.store.getState();
    // The bundled page cannot be reloaded or revisited through history. A retry that is still
    // unanswered may be the reload of a POST, which Android drops without an event.
    const isBundled = url === SAMPLE_PAGE.url || source?.html !== undefined;
    if (isBundled || isRetrying || failure?.reason === 'rendererCrashed') {
      this.loadUrlInNewView(url);
    } else if (url === this.viewUrl && this.view) {
      this.reloadView(this.view, url);
    } else if (isFragmentNavigation(this.viewUrl, url) && !failure) {
      this.store.setState({ url, source: { url } });
    } else {
      this.beginLoad(url, { source: { url } });
    }
  }

  /** Replaces the web view, which discards its history and session storage. */
  loadUrlInNewView(url: string): void {
    this.discardView();
    this.beginLoad(url, {
      source: url === SAMPLE_PAGE.url ? SAMPLE_PAGE : { url },
      viewKey: this.store.getState().viewKey + 1,
    });
  }

  reload(): void {
    const { url, failure } = this.store.getState();
    const reloadUrl = failure?.url ?? url;
    if (reloadUrl !== null) this.loadUrl(reloadUrl);
  }

  stopLoading(): void {
    this.view?.stopLoading();
    this.abandonLoad();
  }

  /** Restores the state of the open page after a load that produced no document. */
  abandonLoad(): void {
    const { url, failure } = this.store.getState();
    this.store.setState({ url: failure ? url : (this.viewUrl ?? url), isRetrying: false });
    this.setLoadProgress(1);
  }

  goBack(): void {
    if (this.isCoveringPreviousPage(this.store.getState().failure)) {
      const canGoBack = this.hasBackEntry;
      this.store.setState({ url: this.viewUrl, failure: null, isRetrying: false, canGoBack });
      this.bridge.restoreLostPage();
    } else {
      this.beginTraversal();
      this.view?.goBack();
    }
  }

  goForward(): void {
    this.beginTraversal();
    this.view?.goForward();
  }

  requestFocus(): void {
    this.view?.requestFocus();
  }

  setLoadProgress(loadProgress: number): void {
    this.store.setState({ loadProgress });
    this.bridge.setLoading(loadProgress < 1);
  }

  /** Records a navigation that the page began and the policy allowed. */
  recordRequest({ url, isTopFrame, navigationType }: NavigationRequest): void {
    if (isTopFrame === false) return;
    this.requestedUrl = url;
    const canKeepDocument =
      navigationType === 'backforward' || isFragmentNavigation(this.viewUrl, url);
    if (isTopFrame && !canKeepDocument) this.bridge.handleNavigationStart();
  }

  recordHistory({ canGoBack, canGoForward }: Omit<UrlChange, 'url'>): void {
    this.hasBackEntry = canGoBack;
    this.store.setState({ canGoBack, canGoForward });
  }

  /** Records the committed URL of a page that the policy allows. */
  recordCommit(url: string): void {
    // Android reports `about:blank` or a `data:` URL for the bundled page.
    if (!parseWebUrl(url)) return;
    const { failure, isRetrying } = this.store.getState();
    // Android commits its own error page under the URL that failed.
    const isErrorPage = failure?.reason === 'loadFailed' && failure.url === url && !isRetrying;
    this.viewUrl = url;
    if (!isErrorPage) this.store.setState({ url, failure: null, isRetrying: false });
  }

  /** Records the committed URL of a page that the policy forbids, and covers that page. */
  recordForbiddenCommit(url: string, failure: PageFailure): void {
    this.viewUrl = url;
    this.recordFailure(failure);
  }

  recordLoadError({ url, description }: LoadError): void {
    const failedUrl = [url, this.requestedUrl, this.viewUrl].find(
      (candidate) => candidate && parseWebUrl(candidate),
    );
    if (failedUrl) {
      this.recordFailure({ reason: 'loadFailed', url: failedUrl, detail: description });
    }
  }

  recordRendererCrash(): void {
    const { url } = this.store.getState();
    this.discardView();
    if (url !== null) this.recordFailure({ reason: 'rendererCrashed', url, detail: '' });
  }

  recordFailure(failure: PageFailure): void {
    this.bridge.handlePageLost();
    this.store.setState({
      url: failure.url,
      failure,
      isRetrying: false,
      loadProgress: 1,
      canGoBack: this.hasBackEntry || this.isCoveringPreviousPage(failure),
    });
  }

  /** iOS keeps the previous document after a failed load, so uncovering it is going back. */
  private isCoveringPreviousPage(failure: PageFailure | null): boolean {
    return failure?.reason === 'loadFailed' && this.hasDocument() && this.viewUrl !== failure.url;
  }

  private discardView(): void {
    this.view = null;
    this.viewUrl = null;
    this.recordHistory({ canGoBack: false, canGoForward: false });
  }

  /** Leaves the load state to the view's events, because a reload can be dropped without any. */
  private reloadView(view: PageViewHandle, url: string): void {
    const hasFailed = this.store.getState().failure !== null;
    this.requestedUrl = url;
    this.store.setState({ url, isRetrying: hasFailed });
    // After a POST, iOS reloads by posting the form again and Android does nothing. Navigating to
    // the same URL is a GET on both, unless the URL has a fragment.
    const canNavigate = !hasFailed && this.bridge.document !== null && !url.includes('#');
    if (canNavigate) view.injectScript(`location.replace(${JSON.stringify(url)})`);
    else view.reload();
  }

  /** The history entry can have the failed URL, and its commit must still clear the failure. */
  private beginTraversal(): void {
    this.store.setState(({ failure }) => ({ isRetrying: failure !== null }));
  }

  private beginLoad(url: string, changes: Partial<BrowserState>): void {
    const { failure } = this.store.getState();
    this.requestedUrl = url;
    this.bridge.handleNavigationStart();
    this.bridge.setLoading(true);
    this.store.setState({
      ...changes,
      url,
      loadProgress: INITIAL_LOAD_PROGRESS,
      isRetrying: failure !== null,
      isEditingAddress: false,
    });
  }
}
