import type { Chain } from '../delivery/Chain';
import type { PageActivity } from '../delivery/PageActivity';
import type { PageChannel } from '../PageChannel';
import { KeyBurst, MAX_STALL_MS } from './KeyBurst';
import { PendingInput } from './PendingInput';

/** A timer that is this late means a blocked page, whose remaining keys may still be queued. */
const MAX_TIMER_LAG_MS = 50;
/** A person can roll over two keys at a scanner's speed, but hardly over three. */
const MIN_ARRIVING_LENGTH = 3;

/** A burst that may turn out to be a scan. */
interface Candidate {
  burst: KeyBurst;
  input: PendingInput;
  /** It began while the page was taking a scan, so its keys must stay out of the fields. */
  isIsolated: boolean;
  restoreChain(): void;
}

/** Groups characters into bursts, and reports each burst as a scan or returns it to the page. */
export class ScanDetector {
  lastScanTimeMs = -Infinity;
  #listeningSinceMs = performance.now();
  #candidate: Candidate | null = null;
  #releaseHold: (() => void) | null = null;
  #isArriving = false;
  #timerId = 0;
  readonly #channel: PageChannel;
  readonly #activity: PageActivity;
  readonly #chain: Chain;

  constructor(channel: PageChannel, activity: PageActivity, chain: Chain) {
    this.#channel = channel;
    this.#activity = activity;
    this.#chain = chain;
  }

  /** Returns the candidate that an event at `timeMs` continues. An older one is ended. */
  getCandidateAt(timeMs: number): Candidate | null {
    if (this.#candidate?.burst.isContinuedAt(timeMs) === false) this.endWithoutTerminator();
    return this.#candidate;
  }

  addText(text: string, timeMs: number): Candidate {
    const candidate = this.getCandidateAt(timeMs) ?? this.#startCandidate(timeMs);
    const { burst } = candidate;
    const couldBeScan = burst.canBeScan;
    burst.addText(text, timeMs);
    // A person's typing holds nothing back, so it needs no timer: the next event ends its burst.
    if (!couldBeScan && !burst.canBeScan) return candidate;
    // Isolated keys cannot mix with a delivery, and a stream of scans must not hold up its own.
    this.#setHold(burst.canBeScan && !candidate.isIsolated);
    this.#setArriving(burst.isFast && burst.text.length >= MIN_ARRIVING_LENGTH);
    if (burst.canBeScan) this.#startTimer(burst.timeoutMs);
    else clearTimeout(this.#timerId);
    return candidate;
  }

  /** Returns true if a terminator at `timeMs` completes a scan, which is then reported. */
  endWithTerminator(timeMs: number): boolean {
    const isScan = this.getCandidateAt(timeMs)?.burst.isScanWithTerminatorAt(timeMs) ?? false;
    if (isScan) this.lastScanTimeMs = timeMs;
    this.#endCandidate(isScan);
    return isScan;
  }

  endWithoutTerminator(): void {
    this.#endCandidate(this.#candidate?.burst.isScanWithoutTerminator() ?? false);
  }

  /** The document that has the keyboard is unloading, and no one hears the keys that follow. */
  handleUnload(): void {
    this.#listeningSinceMs = performance.now();
    this.#endCandidate(this.#isArriving);
  }

  #startCandidate(timeMs: number): Candidate {
    this.#candidate = {
      burst: new KeyBurst(timeMs, this.#channel.settings.keyboard),
      input: new PendingInput(),
      isIsolated: this.#activity.isDelivering || timeMs - this.lastScanTimeMs <= MAX_STALL_MS,
      restoreChain: this.#chain.createCheckpoint(),
    };
    return this.#candidate;
  }

  #endCandidate(isScan: boolean): void {
    const candidate = this.#candidate;
    if (!candidate) return;
    this.#candidate = null;
    clearTimeout(this.#timerId);
    if (isScan) {
      const { burst } = candidate;
      candidate.input.restoreFields();
      candidate.restoreChain();
      this.#channel.send({
        type: 'keyboardScan',
        text: burst.text,
        medianIntervalMs: burst.getMedianIntervalMs(),
        isIncomplete: burst.startTimeMs - this.#listeningSinceMs < MAX_STALL_MS,
      });
    } else {
      candidate.input.replayKeys();
    }
    this.#setHold(false);
    this.#setArriving(false);
  }

  #setArriving(isArriving: boolean): void {
    if (isArriving !== this.#isArriving) this.#channel.send({ type: 'keyBurst', isArriving });
    this.#isArriving = isArriving;
  }

  #setHold(shouldHold: boolean): void {
    if (shouldHold) {
      this.#releaseHold ??= this.#activity.acquireHold();
    } else {
      this.#releaseHold?.();
      this.#releaseHold = null;
    }
  }

  #startTimer(delayMs: number): void {
    clearTimeout(this.#timerId);
    const dueTimeMs = performance.now() + delayMs;
    this.#timerId = setTimeout(() => {
      if (performance.now() - dueTimeMs > MAX_TIMER_LAG_MS) this.#startTimer(MAX_TIMER_LAG_MS);
      else this.endWithoutTerminator();
    }, delayMs);
  }
}
