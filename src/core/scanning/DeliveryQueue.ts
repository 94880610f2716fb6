export const MAX_WAITING_SCAN_COUNT = 5000;

/** Processes entries one at a time, in order of `sequenceNumber`. */
export class DeliveryQueue<Entry extends { sequenceNumber: number }> {
  private readonly waitingEntries: Entry[] = [];
  private isProcessing = false;

  /** `processEntry` must not reject. */
  constructor(private readonly processEntry: (entry: Entry) => Promise<void>) {}

  /** The number of entries that are waiting or in flight. */
  get size(): number {
    return this.waitingEntries.length + (this.isProcessing ? 1 : 0);
  }

  get isFull(): boolean {
    return this.waitingEntries.length >= MAX_WAITING_SCAN_COUNT;
  }

  /** On an idle queue, processing starts synchronously. */
  addEntry(entry: Entry): void {
    const previousIndex = this.waitingEntries.findLastIndex(
      ({ sequenceNumber }) => sequenceNumber < entry.sequenceNumber,
    );
    this.waitingEntries.splice(previousIndex + 1, 0, entry);
    if (!this.isProcessing) void this.processEntries();
  }

  private async processEntries(): Promise<void> {
    this.isProcessing = true;
    try {
      for (let entry = this.waitingEntries.shift(); entry; entry = this.waitingEntries.shift()) {
        await this.processEntry(entry);
      }
    } finally {
      this.isProcessing = false;
    }
  }
}
