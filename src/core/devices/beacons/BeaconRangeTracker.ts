import type { Clock } from '../../common/Clock';

export const BEACON_EXIT_TIMEOUT_MS = 10_000;
/** The signal of a stationary beacon fluctuates, so a beacon leaves at a weaker level than it enters. */
const BEACON_HYSTERESIS_DB = 8;

export class BeaconRangeTracker {
  /** The last sighting of each beacon in range, oldest first. */
  private readonly sightingTimesMs = new Map<string, number>();

  constructor(private readonly options: { minRssiDbm: number; clock: Clock }) {}

  /** Returns `true` if this sighting brings the beacon into range. */
  recordSighting(beaconId: string, rssiDbm: number): boolean {
    const { minRssiDbm, clock } = this.options;
    const timeMs = clock.getMonotonicTimeMs();
    this.removeSightingsUntil(timeMs - BEACON_EXIT_TIMEOUT_MS);

    const wasInRange = this.sightingTimesMs.has(beaconId);
    const thresholdDbm = wasInRange ? minRssiDbm - BEACON_HYSTERESIS_DB : minRssiDbm;
    // Both systems report 127 when they have no measurement.
    if (rssiDbm < thresholdDbm || rssiDbm >= 0) return false;
    this.sightingTimesMs.delete(beaconId);
    this.sightingTimesMs.set(beaconId, timeMs);
    return !wasInRange;
  }

  private removeSightingsUntil(cutoffTimeMs: number): void {
    for (const [beaconId, timeMs] of this.sightingTimesMs) {
      if (timeMs > cutoffTimeMs) return;
      this.sightingTimesMs.delete(beaconId);
    }
  }
}
