import type { PageContext } from '../bridge/messages/deliveryMessages';
import type { PageBridge } from '../bridge/PageBridge';
import type { Clock } from '../common/Clock';

/** A busy page is asked again after this long, in case its `idle` message was lost. */
const MAX_BUSY_WAIT_MS = 600;

/** What the open document has last reported about itself. */
export class PageObserver {
  private reportedContext: PageContext | null = null;
  private isBusy = false;

  constructor(
    private readonly bridge: PageBridge,
    private readonly clock: Clock,
  ) {
    bridge.subscribe('ready', () => {
      this.reportedContext = null;
      this.isBusy = false;
    });
    bridge.subscribe('deliveryResult', ({ context, isBusy }) => {
      this.reportedContext = context;
      this.isBusy = isBusy;
    });
    bridge.subscribe('idle', () => (this.isBusy = false));
  }

  get canTakeDelivery(): boolean {
    return !this.isBusy && !this.bridge.isNavigating;
  }

  /** The page checks this context in each delivery, so it may be out of date. */
  getContext(): PageContext {
    const pageDocument = this.bridge.document;
    return (
      (pageDocument && this.reportedContext) ?? { url: pageDocument?.url ?? '', chainRuleId: null }
    );
  }

  /** Resolves when `canTakeDelivery` or the document may have changed, or after `timeoutMs`. */
  waitForChange(timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
      const finishWaiting = (): void => {
        cleanups.forEach((cleanup) => cleanup());
        resolve();
      };
      const cleanups = [
        this.bridge.subscribeToState(finishWaiting),
        this.bridge.subscribe('idle', finishWaiting),
        this.clock.startTimer(Math.min(timeoutMs, MAX_BUSY_WAIT_MS), () => {
          this.isBusy = false;
          finishWaiting();
        }),
      ];
    });
  }
}
