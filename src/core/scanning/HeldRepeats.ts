import type { Scan } from './Scan';

/** Bounds the memory for the repeats of one queued scan; further repeats are only counted. */
const MAX_HELD_REPEAT_COUNT = 20;

interface Repeats {
  scans: Scan[];
  overflowCount: number;
}

/** The repeats of queued scans. Whether one is a duplicate, and masked, depends on the outcome. */
export class HeldRepeats {
  private readonly repeatsByKey = new Map<string, Repeats>();

  /** Holds the repeats of `original` from now until `releaseRepeats`. */
  trackOriginal(original: Scan): void {
    this.repeatsByKey.set(original.duplicateKey, { scans: [], overflowCount: 0 });
  }

  /** Returns true if `scan` repeats a tracked scan and is now held. */
  holdIfRepeat(scan: Scan): boolean {
    const repeats = this.repeatsByKey.get(scan.duplicateKey);
    if (!repeats) return false;
    if (repeats.scans.length < MAX_HELD_REPEAT_COUNT) repeats.scans.push(scan);
    else repeats.overflowCount += 1;
    return true;
  }

  releaseRepeats({ duplicateKey }: Scan): Repeats {
    const repeats = this.repeatsByKey.get(duplicateKey) ?? { scans: [], overflowCount: 0 };
    this.repeatsByKey.delete(duplicateKey);
    return repeats;
  }
}
