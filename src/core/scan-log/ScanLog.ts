import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CancelTimer, Clock } from '../common/Clock';
import { OperationQueue } from '../common/OperationQueue';
import type { AppLifecycle } from '../common/systemServices';
import type { Unsubscribe } from '../common/Unsubscribe';
import type { UpdateScheduler } from '../common/UpdateScheduler';
import type { ConfigurationStore } from '../configuration/ConfigurationStore';
import type { ScanResult } from '../scanning/ScanResult';
import type { Database } from '../storage/Database';
import { listScanEvents, replaceScanEvents } from '../storage/scanEventRepository';
import type { ScanEvent } from './ScanEvent';
import { ScanEventBuffer } from './ScanEventBuffer';

export const WRITE_DELAY_MS = 500;
export const WRITE_RETRY_DELAY_MS = 5000;

interface ScanLogState {
  /** Newest first by `sequenceNumber`. Includes events that are not stored yet. */
  events: readonly ScanEvent[];
  /** `true` from a failed write until the next successful one. */
  hasWriteFailure: boolean;
}

interface ScanLogOptions {
  database: Database;
  configuration: ConfigurationStore;
  appLifecycle: AppLifecycle;
  clock: Clock;
  scheduler: UpdateScheduler;
  generateId(): string;
}

/** Keeps the latest scan results in memory and writes them to the database in batches. */
export class ScanLog {
  readonly store: StoreApi<ScanLogState>;

  private readonly buffer: ScanEventBuffer;
  private readonly writeQueue = new OperationQueue();
  private readonly unsubscribeFromLifecycle: Unsubscribe;
  private cancelWriteTimer: CancelTimer | null = null;
  private isClosed = false;

  private constructor(
    private readonly options: ScanLogOptions,
    /** The events that the database holds. */
    private storedEvents: readonly ScanEvent[],
  ) {
    this.buffer = new ScanEventBuffer(storedEvents, options.generateId);
    this.store = createStore<ScanLogState>(() => ({
      events: storedEvents,
      hasWriteFailure: false,
    }));
    // The system can end a background app without notice.
    this.unsubscribeFromLifecycle = options.appLifecycle.subscribeToForeground((isForeground) => {
      if (!isForeground) void this.flushEvents();
    });
  }

  static async load(options: ScanLogOptions): Promise<ScanLog> {
    return new ScanLog(options, await listScanEvents(options.database));
  }

  recordResult(result: ScanResult): void {
    if (!this.options.configuration.store.getState().profile.logEnabled) return;
    this.buffer.addResult(result);
    this.options.scheduler.scheduleUpdate(this.publishEvents);
    this.scheduleWrite(WRITE_DELAY_MS);
  }

  /** Writes the pending events, then returns what the database holds, newest first. */
  async listStoredEvents(): Promise<ScanEvent[]> {
    await this.flushEvents();
    return listScanEvents(this.options.database);
  }

  /** Deletes every event. If the database fails, rejects and keeps them all. */
  clear(): Promise<void> {
    return this.writeQueue.enqueueOperation(async () => {
      const clearedEvents = this.buffer.listEvents();
      await this.storeEvents([]);
      this.buffer.removeEvents(clearedEvents);
      this.publishEvents();
    });
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.unsubscribeFromLifecycle();
    await this.flushEvents();
  }

  private readonly publishEvents = (): void => {
    this.store.setState({ events: this.buffer.listEvents() });
  };

  private scheduleWrite(delayMs: number): void {
    if (this.cancelWriteTimer || this.isClosed) return;
    this.cancelWriteTimer = this.options.clock.startTimer(delayMs, () => void this.flushEvents());
  }

  private cancelScheduledWrite(): void {
    this.cancelWriteTimer?.();
    this.cancelWriteTimer = null;
  }

  /** Never rejects: a failure sets `hasWriteFailure` and schedules a retry. */
  private flushEvents(): Promise<void> {
    return this.writeQueue.enqueueOperation(async () => {
      // Until this point the timer counts as set, so a slow database accumulates no queued writes.
      this.cancelScheduledWrite();
      try {
        await this.storeEvents(this.buffer.listEvents());
      } catch {
        this.setWriteFailure(true);
        this.cancelScheduledWrite();
        this.scheduleWrite(WRITE_RETRY_DELAY_MS);
      }
    });
  }

  /** Makes the database equal to `events` by writing only the rows that differ. */
  private async storeEvents(events: readonly ScanEvent[]): Promise<void> {
    const deletedIds = subtractEvents(this.storedEvents, events).map(({ id }) => id);
    const insertedEvents = subtractEvents(events, this.storedEvents);
    if (deletedIds.length > 0 || insertedEvents.length > 0) {
      await replaceScanEvents(this.options.database, deletedIds, insertedEvents);
    }
    this.storedEvents = events;
    this.setWriteFailure(false);
  }

  private setWriteFailure(hasWriteFailure: boolean): void {
    if (this.store.getState().hasWriteFailure !== hasWriteFailure) {
      this.store.setState({ hasWriteFailure });
    }
  }
}

/** Compares by identity: events are immutable, so a changed row is a new object. */
function subtractEvents(
  events: readonly ScanEvent[],
  excludedEvents: readonly ScanEvent[],
): ScanEvent[] {
  const excludedSet = new Set(excludedEvents);
  return events.filter((event) => !excludedSet.has(event));
}
