import type { StoreApi } from 'zustand/vanilla';
import type { PageBridge } from '../bridge/PageBridge';
import type { Clock } from '../common/Clock';
import { ListenerSet } from '../common/ListenerSet';
import type { AppLifecycle, Printer, SystemLinks } from '../common/systemServices';
import type { Unsubscribe } from '../common/Unsubscribe';
import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import type { KioskController } from '../kiosk/KioskController';
import type { BrowserNotice } from './browserNotices';
import type { BrowserState } from './browserState';
import { IdleTimer } from './IdleTimer';
import { NavigationGuard } from './NavigationGuard';
import type { NavigationPolicy } from './navigationPolicy';
import { PageLoader } from './PageLoader';
import { PagePrinter } from './PagePrinter';
import { PageRecovery } from './PageRecovery';
import type {
  LoadError,
  NavigationRequest,
  PageViewDelegate,
  PageViewHandle,
  UrlChange,
} from './PageView';
import { parseWebUrl } from './webUrl';

interface BrowserSessionOptions {
  bridge: PageBridge;
  configuration: ConfigurationStore;
  kiosk: KioskController;
  printer: Printer;
  systemLinks: SystemLinks;
  appLifecycle: AppLifecycle;
  clock: Clock;
}

/** The one open page. Routes the screen's commands and the web view's events to the parts. */
export class BrowserSession implements PageViewDelegate {
  readonly store: StoreApi<BrowserState>;
  private readonly loader: PageLoader;
  private readonly guard: NavigationGuard;
  private readonly pagePrinter: PagePrinter;
  private readonly recovery: PageRecovery;
  private readonly idleTimer: IdleTimer;
  private readonly subscriptions: Unsubscribe[];
  private readonly noticeListeners = new ListenerSet<BrowserNotice>();
  private isShowing = true;
  /** Behind another activity, Android holds injected scripts and timers until the app returns. */
  private isForeground = true;

  constructor(private readonly options: BrowserSessionOptions) {
    const { bridge, configuration, kiosk, printer, systemLinks, appLifecycle, clock } = options;
    const showNotice = (notice: BrowserNotice): void => this.noticeListeners.emitEvent(notice);

    this.loader = new PageLoader(bridge);
    this.store = this.loader.store;
    this.guard = new NavigationGuard({
      loader: this.loader,
      systemLinks,
      getPolicy: () => this.getPolicy(),
      recordBlockedHost: (host) => kiosk.recordBlockedHost(host),
      showNotice,
    });
    this.pagePrinter = new PagePrinter({ bridge, printer, showNotice });
    this.recovery = new PageRecovery({
      clock,
      loader: this.loader,
      getPolicy: () => this.getPolicy(),
    });
    this.idleTimer = new IdleTimer(clock, () => this.loader.loadUrl(this.getPolicy().startUrl));

    bridge.setUrlFilter((url) => !this.getPolicy().isKioskLocked || this.guard.isUrlAllowed(url));
    this.subscriptions = [
      bridge.subscribe('ready', ({ url }) => this.handlePageReady(url)),
      bridge.subscribe('activity', () => this.recordActivity()),
      bridge.subscribe('printRequested', () => this.handlePrintRequest()),
      bridge.subscribe('formSubmissionRequested', ({ url }) => this.handleFormSubmission(url)),
      configuration.store.subscribe(() => this.applySettings()),
      appLifecycle.subscribeToForeground((isForeground) => {
        this.isForeground = isForeground;
        this.updateInputRouting();
      }),
      kiosk.store.subscribe((state, previousState) => {
        if (state.isLocked !== previousState.isLocked) this.handleLockChange();
        if (state.isExitPromptOpen !== previousState.isExitPromptOpen) this.updateInputRouting();
      }),
      this.store.subscribe((state, previousState) => {
        if (state.failure !== previousState.failure) this.updateInputRouting();
      }),
    ];
    this.applySettings();
  }

  openUrl(url: string): void {
    this.guard.openUrl(url);
  }

  /** Also the Retry action of a failed page. */
  reload(): void {
    this.loader.reload();
  }

  stopLoading(): void {
    this.loader.stopLoading();
  }

  goBack(): void {
    this.loader.goBack();
  }

  goForward(): void {
    this.loader.goForward();
  }

  async printPage({ isPageRequest = false } = {}): Promise<void> {
    await this.pagePrinter.printPage(isPageRequest);
    this.requestFocus();
  }

  /** Gives hardware keys back to the page, for example after a system sheet has closed. */
  requestFocus(): void {
    const { isEditingAddress } = this.store.getState();
    if (this.canReceiveScans() && !isEditingAddress) this.loader.requestFocus();
  }

  setShowing(isShowing: boolean): void {
    this.isShowing = isShowing;
    if (!isShowing) this.setEditingAddress(false);
    this.updateInputRouting();
  }

  setEditingAddress(isEditingAddress: boolean): void {
    this.store.setState({ isEditingAddress });
    this.requestFocus();
  }

  /** Postpones the kiosk's idle reset. */
  recordActivity(): void {
    this.idleTimer.recordActivity();
  }

  subscribeToNotices(listener: (notice: BrowserNotice) => void): Unsubscribe {
    return this.noticeListeners.addListener(listener);
  }

  attachView(handle: PageViewHandle): Unsubscribe {
    return this.loader.attachView(handle);
  }

  handleNavigationRequest(request: NavigationRequest): boolean {
    const isAllowed = this.guard.filterRequest(request);
    if (isAllowed) this.loader.recordRequest(request);
    return isAllowed;
  }

  handleNewWindow(url: string): void {
    this.guard.openUrl(url);
  }

  handleDownload(url: string): void {
    this.guard.handleDownload(url);
  }

  handleLoadProgress(progress: number): void {
    this.loader.setLoadProgress(progress);
    if (progress === 1) this.requestFocus();
  }

  handleUrlChange({ url, canGoBack, canGoForward }: UrlChange): void {
    this.loader.recordHistory({ canGoBack, canGoForward });
    this.guard.handleCommit(url);
  }

  handleLoadError(error: LoadError): void {
    this.guard.handleLoadError(error);
  }

  handleRendererCrash(): void {
    this.loader.recordRendererCrash();
  }

  handleMessage(data: string, senderUrl: string): void {
    this.options.bridge.handleMessage(data, senderUrl);
  }

  dispose(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.recovery.dispose();
    this.idleTimer.setTimeoutMs(null);
  }

  private getPolicy(): NavigationPolicy {
    const { startUrl, allowedHosts } = this.options.configuration.store.getState().profile;
    return { startUrl, allowedHosts, isKioskLocked: this.options.kiosk.store.getState().isLocked };
  }

  private canReceiveScans(): boolean {
    const { isExitPromptOpen } = this.options.kiosk.store.getState();
    const isCovered = isExitPromptOpen || this.store.getState().failure !== null;
    return this.isForeground && this.isShowing && !isCovered;
  }

  private updateInputRouting(): void {
    this.options.bridge.setSuspended(!this.canReceiveScans());
    this.requestFocus();
  }

  private applySettings(): void {
    const { autoplayMedia, idleResetSeconds } = this.options.configuration.store.getState().profile;
    const { isKioskLocked, startUrl } = this.getPolicy();
    const { url, shouldAutoplayMedia } = this.store.getState();

    const needsStartPage = startUrl !== '' && (url === null || !this.guard.isUrlAllowed(url));
    const nextUrl = needsStartPage ? startUrl : url;
    // iOS reads the autoplay setting only when the web view mounts.
    if (needsStartPage || autoplayMedia !== shouldAutoplayMedia) {
      if (nextUrl !== null) this.loader.loadUrlInNewView(nextUrl);
      this.store.setState({ shouldAutoplayMedia: autoplayMedia });
    }
    this.idleTimer.setTimeoutMs(isKioskLocked && idleResetSeconds ? idleResetSeconds * 1000 : null);
  }

  private handleLockChange(): void {
    this.applySettings();
    this.recovery.updateSchedule();
    this.setEditingAddress(false);
  }

  private handlePageReady(url: string): void {
    const { failure, isRetrying } = this.store.getState();
    // The script also runs in Android's error page, and in the page that iOS keeps after an error.
    if (!parseWebUrl(url) || (failure?.reason === 'loadFailed' && !isRetrying)) return;
    this.guard.handleCommit(url);
    this.requestFocus();
  }

  private handlePrintRequest(): void {
    if (this.canReceiveScans()) void this.printPage({ isPageRequest: true });
  }

  private handleFormSubmission(url: string): void {
    if (!this.guard.filterRequest({ url })) return;
    this.options.bridge.sendCommand({ type: 'allowFormSubmission', url });
  }
}
