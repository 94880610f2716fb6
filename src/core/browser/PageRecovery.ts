import type { CancelTimer, Clock } from '../common/Clock';
import type { Unsubscribe } from '../common/Unsubscribe';
import type { PageFailure } from './browserState';
import type { NavigationPolicy } from './navigationPolicy';
import type { PageLoader } from './PageLoader';

const RECOVERY_DELAYS_MS = [0, 2000, 5000, 10_000];
export const MAX_RECOVERY_DELAY_MS = 30_000;
/** A retry that has not begun to load by then was dropped, as Android does after a POST. */
export const DROPPED_RETRY_TIMEOUT_MS = 3000;
/** A failure this long after the previous attempt starts the delays over. */
export const BACKOFF_RESET_MS = 120_000;

interface PageRecoveryOptions {
  clock: Clock;
  loader: PageLoader;
  getPolicy(): NavigationPolicy;
}

/** Reloads with increasing delays: after a renderer crash, and after any failure in kiosk mode. */
export class PageRecovery {
  private attemptIndex = 0;
  private lastAttemptTimeMs = -Infinity;
  private cancelTimer: CancelTimer | null = null;
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly options: PageRecoveryOptions) {
    this.unsubscribe = options.loader.store.subscribe((state, previous) => {
      const hasRetryChanged =
        state.isRetrying !== previous.isRetrying ||
        (state.isRetrying && state.loadProgress !== previous.loadProgress);
      if (hasRetryChanged || state.failure !== previous.failure) this.updateSchedule();
    });
  }

  updateSchedule(): void {
    const { clock, loader } = this.options;
    const { failure } = loader.store.getState();
    this.cancelTimer?.();
    if (!failure) return;

    if (clock.getMonotonicTimeMs() - this.lastAttemptTimeMs >= BACKOFF_RESET_MS) {
      this.attemptIndex = 0;
    }
    // A network error does not clear at once, so it skips the immediate attempt.
    if (failure.reason === 'loadFailed') this.attemptIndex = Math.max(this.attemptIndex, 1);
    const delayMs = this.getDelayMs(failure);
    if (delayMs === null) return;
    this.cancelTimer = clock.startTimer(delayMs, () => this.recoverPage(failure));
  }

  dispose(): void {
    this.unsubscribe();
    this.cancelTimer?.();
  }

  /** Returns `null` if the next attempt is the operator's to make. */
  private getDelayMs({ reason }: PageFailure): number | null {
    const { isRetrying, loadProgress } = this.options.loader.store.getState();
    if (isRetrying && loadProgress === 1) return DROPPED_RETRY_TIMEOUT_MS;
    if (!this.options.getPolicy().isKioskLocked && reason !== 'rendererCrashed') return null;
    if (isRetrying) return MAX_RECOVERY_DELAY_MS;
    return RECOVERY_DELAYS_MS[this.attemptIndex] ?? MAX_RECOVERY_DELAY_MS;
  }

  private recoverPage({ reason, url }: PageFailure): void {
    const { clock, loader, getPolicy } = this.options;
    // The last allowed page may be the one that leads out of the kiosk, so it is tried only once.
    const shouldUseStartUrl = reason === 'notAllowed' && this.attemptIndex > 0;
    this.attemptIndex++;
    this.lastAttemptTimeMs = clock.getMonotonicTimeMs();
    loader.loadUrl(shouldUseStartUrl ? getPolicy().startUrl : url);
    this.updateSchedule();
  }
}
