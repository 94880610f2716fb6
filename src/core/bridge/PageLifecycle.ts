import type { CancelTimer, Clock } from '../common/Clock';

/**
 * A download, a 204 response and a dismissed "leave page" prompt all begin a navigation that
 * brings no new document. It counts as abandoned once the web view has been idle for this long.
 */
const ABANDONED_NAVIGATION_DELAY_MS = 1000;

export interface PageDocument {
  token: string;
  /** The location at the handshake; client-side routes do not update it. */
  url: string;
  origin: string;
}

interface PageLifecycleOptions {
  clock: Clock;
  onChange(): void;
  onNavigationAbandoned(): void;
}

/** Tracks which document is open and whether it is being replaced. */
export class PageLifecycle {
  /** During a navigation, the document that is being replaced. */
  document: PageDocument | null = null;
  isNavigating = false;
  private isUnloaded = false;
  private isViewLoading = false;
  private cancelAbandonTimer: CancelTimer | null = null;

  constructor(private readonly options: PageLifecycleOptions) {}

  setDocument(pageDocument: PageDocument | null): void {
    this.document = pageDocument;
    this.isNavigating = false;
    this.isUnloaded = false;
    this.handleChange();
  }

  startNavigation({ isUnloaded }: { isUnloaded: boolean }): void {
    if (!this.document) return;
    this.isNavigating = true;
    this.isUnloaded ||= isUnloaded;
    this.handleChange();
  }

  setViewLoading(isViewLoading: boolean): void {
    this.isViewLoading = isViewLoading;
    this.handleChange();
  }

  private handleChange(): void {
    this.cancelAbandonTimer?.();
    this.cancelAbandonTimer = null;
    if (this.isNavigating && !this.isViewLoading) {
      this.cancelAbandonTimer = this.options.clock.startTimer(ABANDONED_NAVIGATION_DELAY_MS, () =>
        this.endNavigationWithoutDocument(),
      );
    }
    this.options.onChange();
  }

  private endNavigationWithoutDocument(): void {
    // An unloaded document was replaced by content that runs no page script, such as a PDF.
    if (this.isUnloaded) return this.setDocument(null);
    this.options.onNavigationAbandoned();
    this.setDocument(this.document);
  }
}
