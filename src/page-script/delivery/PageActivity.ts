import { checkPendingWaits } from '../dom/waiting';

/** What the page is doing, and so whether it can take a delivery now. */
export class PageActivity {
  /** True from the start of a delivery until the page has had time to consume its value. */
  isDelivering = false;
  isNavigating = false;
  #holdCount = 0;
  #isIdleAwaited = false;
  readonly #reportIdle: () => void;

  constructor(reportIdle: () => void) {
    this.#reportIdle = reportIdle;
  }

  get isBusy(): boolean {
    return this.isNavigating || this.#holdCount > 0;
  }

  /** Keeps the page busy until the returned function is called. Call it once. */
  acquireHold(): () => void {
    this.#holdCount += 1;
    return () => {
      this.#holdCount -= 1;
      this.#reportIfIdle();
    };
  }

  /** Keeps the page busy, and `isDelivering` true, while `deliver` runs. */
  async runDelivery(deliver: () => Promise<void>): Promise<void> {
    const releaseHold = this.acquireHold();
    this.isDelivering = true;
    try {
      await deliver();
    } finally {
      this.isDelivering = false;
      releaseHold();
    }
  }

  holdUntil(promise: Promise<void>): void {
    void promise.finally(this.acquireHold());
  }

  setNavigating(isNavigating: boolean): void {
    this.isNavigating = isNavigating;
    checkPendingWaits();
    this.#reportIfIdle();
  }

  /** Calls `reportIdle` once, as soon as the page is not busy. */
  requestIdleReport(): void {
    this.#isIdleAwaited = true;
    this.#reportIfIdle();
  }

  #reportIfIdle(): void {
    if (!this.#isIdleAwaited || this.isBusy) return;
    this.#isIdleAwaited = false;
    this.#reportIdle();
  }
}
