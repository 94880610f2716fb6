import type { CancelTimer, Clock } from '../common/Clock';
import type { Unsubscribe } from '../common/Unsubscribe';
import type { NavigationPolicy } from '../kiosk/navigationPolicy';
import type { PageFailure } from './browserState';
import type { PageLoader } from './PageLoader';

const RECOVERY_DELAYS_MS = [0, 2000, 5000, 10_000];
export const MAX_RECOVERY_DELAY_MS = 30_000;
/** A failure this long after the previous attempt starts the delays over. */
export const BACKOFF_RESET_MS = 120_000;

interface PageRecoveryOptions {
  clock: Clock;
  loader: PageLoader;
  getPolicy(): NavigationPolicy;
}

/** Reloads with increasing delays: after a dead renderer, and after any failure in kiosk mode. */
export class PageRecovery {
  private attemptIndex = 0;
  private lastAttemptTimeMs = -Infinity;
  private cancelTimer: CancelTimer | null = null;
  private readonly unsubscribe: Unsubscribe;

  constructor(private readonly options: PageRecoveryOptions) {
    this.unsubscribe = options.loader.store.subscribe((state, previous) => {
      const hasChanged =
        state.failure !== previous.failure || state.isRetrying !== previous.isRetrying;
      if (hasChanged) this.updateSchedule();
    });
  }

  updateSchedule(): void {
    const { clock, loader, getPolicy } = this.options;
    const { failure, isRetrying } = loader.store.getState();
    this.cancelTimer?.();
    if (!failure || !(getPolicy().isKioskLocked || failure.reason === 'rendererCrashed')) return;

    if (clock.getMonotonicTimeMs() - this.lastAttemptTimeMs >= BACKOFF_RESET_MS) {
      this.attemptIndex = 0;
    }
    // A network error does not clear at once, so it skips the immediate attempt.
    if (failure.reason === 'loadFailed') this.attemptIndex = Math.max(this.attemptIndex, 1);
    // While a retry is under way, the timer only covers one that neither loads nor fails.
    const delayMs = isRetrying ? undefined : RECOVERY_DELAYS_MS[this.attemptIndex];
    this.cancelTimer = clock.startTimer(delayMs ?? MAX_RECOVERY_DELAY_MS, () => {
      this.recoverPage(failure);
    });
  }

  dispose(): void {
    this.unsubscribe();
    this.cancelTimer?.();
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
