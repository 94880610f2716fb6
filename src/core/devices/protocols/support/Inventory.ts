import type { CancelTimer, Clock } from '../../../common/Clock';
import type { InventoryControl } from '../Protocol';

/** An inventory keeps at least this many of the most recently seen tags, and at most twice as many. */
export const TAG_GENERATION_SIZE = 25_000;
/** An inventory that the reader's own trigger started has ended after this long without a tag. */
export const TRIGGER_INVENTORY_TIMEOUT_MS = 10_000;
export const SILENT_READER_TIMEOUT_MS = 2000;

interface InventoryOptions {
  clock: Clock;
  sendPollCommand(): void;
  sendStopCommand(): void;
}

/** Keeps a UHF reader polling, and distinguishes the first report of each tag from its repeats. */
export class Inventory implements InventoryControl {
  private isRunning = false;
  private recentTags = new Set<string>();
  private olderTags = new Set<string>();
  private lastTagTimeMs = -Infinity;
  private cancelPollTimer: CancelTimer | null = null;

  constructor(private readonly options: InventoryOptions) {}

  start(): void {
    if (this.isRunning) return;
    this.clearTags();
    this.isRunning = true;
    this.pollReader();
  }

  /** Tags are kept until `handleReaderStopped`, because reports are still in transit. */
  stop(): void {
    this.isRunning = false;
    this.cancelPollTimer?.();
    this.options.sendStopCommand();
  }

  handleReaderStopped(): void {
    if (!this.isRunning) this.clearTags();
  }

  /** Returns true for the first report of `epc` in this inventory. */
  recordTag(epc: string): boolean {
    const timeMs = this.options.clock.getMonotonicTimeMs();
    if (timeMs - this.lastTagTimeMs > TRIGGER_INVENTORY_TIMEOUT_MS) this.handleReaderStopped();
    this.lastTagTimeMs = timeMs;

    if (this.recentTags.has(epc)) return false;
    const isNew = !this.olderTags.has(epc);
    if (this.recentTags.size >= TAG_GENERATION_SIZE) {
      this.olderTags = this.recentTags;
      this.recentTags = new Set();
    }
    this.recentTags.add(epc);
    return isNew;
  }

  /** Replaces the pending poll. It has no effect unless the inventory is running. */
  schedulePoll(delayMs: number): void {
    if (!this.isRunning) return;
    this.cancelPollTimer?.();
    this.cancelPollTimer = this.options.clock.startTimer(delayMs, () => this.pollReader());
  }

  dispose(): void {
    if (this.isRunning) this.stop();
  }

  private pollReader(): void {
    this.schedulePoll(SILENT_READER_TIMEOUT_MS);
    this.options.sendPollCommand();
  }

  private clearTags(): void {
    this.recentTags.clear();
    this.olderTags.clear();
  }
}
