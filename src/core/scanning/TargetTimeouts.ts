import type { Clock } from '../common/Clock';
import type { PlannedDelivery } from './planDelivery';

const TARGET_TIMEOUT_MS = 1000;

/** The outcomes that the page reports only after it has awaited the target in vain. */
const TIMED_OUT_OUTCOMES = ['noField', 'blockedFrame', 'disabled', 'readOnly'];

/** Lets a run of queued scans await a missing target once. */
export class TargetTimeouts {
  private readonly timeoutTimesMs = new Map<string, number>();

  constructor(private readonly clock: Clock) {}

  /** Returns how long the page awaits the target of a scan that arrived at `arrivalTimeMs`. */
  getTimeoutMs(planned: PlannedDelivery, arrivalTimeMs: number): number {
    if (!planned.rule || planned.plan.purpose === 'probe') return 0;
    const timeoutTimeMs = this.timeoutTimesMs.get(getTargetKey(planned)) ?? -Infinity;
    return arrivalTimeMs > timeoutTimeMs ? TARGET_TIMEOUT_MS : 0;
  }

  /** Records the `outcome` of a delivery that was given `timeoutMs`. */
  recordOutcome(planned: PlannedDelivery, timeoutMs: number, outcome: string): void {
    const key = getTargetKey(planned);
    if (outcome === 'done') this.timeoutTimesMs.delete(key);
    else if (timeoutMs > 0 && TIMED_OUT_OUTCOMES.includes(outcome))
      this.timeoutTimesMs.set(key, this.clock.getMonotonicTimeMs());
  }
}

function getTargetKey({ rule, plan }: PlannedDelivery): string {
  return `${rule?.id} ${plan.purpose}`;
}
