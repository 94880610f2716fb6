import type { CancelTimer, Clock } from '../common/Clock';
import type { UpdateScheduler } from '../common/UpdateScheduler';
import type { ScanResult } from '../scanning/ScanResult';
import type { Database } from '../storage/Database';
import { loadLastReadTimes, saveLastReadTimes } from '../storage/lastReadRepository';
import type { LastRead } from './DevicesState';

export const LAST_READ_SAVE_INTERVAL_MS = 5_000;

interface LastReadTrackerOptions {
  database: Database;
  clock: Clock;
  scheduler: UpdateScheduler;
  onChange(lastReads: Record<string, LastRead>): void;
}

/** Tracks each device's last read. Only the time is stored, because a value can be a credential. */
export class LastReadTracker {
  private storedReads: Record<string, LastRead> = {};
  private readonly results = new Map<string, ScanResult>();
  private readonly unsavedTimesMs = new Map<string, number>();
  private cancelSaveTimer: CancelTimer | null = null;

  constructor(private readonly options: LastReadTrackerOptions) {}

  async loadStoredTimes(): Promise<void> {
    for (const [deviceId, time] of await loadLastReadTimes(this.options.database)) {
      this.storedReads[deviceId] = { timeMs: Date.parse(time), value: null, unit: null };
    }
    this.publishLastReads();
  }

  recordResult(result: ScanResult): void {
    const { deviceId, parsedValue, sequenceNumber, timeMs } = result;
    const lastSequenceNumber = this.results.get(deviceId)?.sequenceNumber ?? 0;
    if (parsedValue === '' || sequenceNumber < lastSequenceNumber) return;
    this.results.set(deviceId, result);
    this.unsavedTimesMs.set(deviceId, timeMs);
    this.options.scheduler.scheduleUpdate(this.publishLastReads);
    this.cancelSaveTimer ??= this.options.clock.startTimer(
      LAST_READ_SAVE_INTERVAL_MS,
      () => void this.saveTimes(),
    );
  }

  removeDevice(deviceId: string): void {
    delete this.storedReads[deviceId];
    this.results.delete(deviceId);
    this.unsavedTimesMs.delete(deviceId);
    this.publishLastReads();
  }

  /** Stores the unsaved times now. Never rejects: the scan log reports a failing database. */
  async saveTimes(): Promise<void> {
    this.cancelSaveTimer?.();
    this.cancelSaveTimer = null;
    if (this.unsavedTimesMs.size === 0) return;
    const times = new Map<string, string>();
    this.unsavedTimesMs.forEach((timeMs, id) => times.set(id, new Date(timeMs).toISOString()));
    this.unsavedTimesMs.clear();
    await saveLastReadTimes(this.options.database, times).catch(() => undefined);
  }

  private readonly publishLastReads = (): void => {
    const lastReads = { ...this.storedReads };
    for (const { deviceId, timeMs, parsedValue, unit } of this.results.values()) {
      lastReads[deviceId] = { timeMs, value: parsedValue, unit };
    }
    this.options.onChange(lastReads);
  };
}
