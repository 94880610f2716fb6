import type { ScanResult } from '../scanning/ScanResult';
import { MAX_SCAN_EVENT_COUNT, selectRetainedEvents } from './retention';
import { createEventFromResult, type ScanEvent } from './ScanEvent';

/** The number of device-and-value pairs whose `repeatCount` is kept while their row is evicted. */
export const MAX_TRACKED_DUPLICATE_COUNT = 5000;

/** The log in memory. Adding a result takes constant time; sorting and eviction run in batches. */
export class ScanEventBuffer {
  private readonly changedEventsById = new Map<string, ScanEvent>();
  private readonly duplicateEventsByKey = new Map<string, ScanEvent>();
  /** Results are numbered from 1 at each app start; events continue after the stored ones. */
  private readonly sequenceOffset: number;

  /** `events` are the stored events, newest first. */
  constructor(
    private events: readonly ScanEvent[],
    private readonly generateId: () => string,
  ) {
    this.sequenceOffset = events[0]?.sequenceNumber ?? 0;
  }

  addResult(result: ScanResult): void {
    const event =
      result.status === 'duplicate'
        ? this.mergeDuplicate(result)
        : this.createEvent(result, this.generateId());
    this.changedEventsById.set(event.id, event);
    // Android suspends timers in the background, so the size limit cannot depend on a timer.
    if (this.changedEventsById.size >= MAX_SCAN_EVENT_COUNT) this.applyChanges();
  }

  /** Returns the events, newest first. An unchanged event keeps its object identity. */
  listEvents(): readonly ScanEvent[] {
    if (this.changedEventsById.size > 0) this.applyChanges();
    return this.events;
  }

  removeEvents(events: readonly ScanEvent[]): void {
    const removedEvents = new Set(events);
    this.events = this.listEvents().filter((event) => !removedEvents.has(event));
    this.deleteEvictedDuplicates();
  }

  private mergeDuplicate(result: ScanResult): ScanEvent {
    const previousEvent = this.duplicateEventsByKey.get(result.duplicateKey);
    let event = this.createEvent(result, previousEvent?.id ?? this.generateId());
    if (previousEvent) {
      const latestEvent =
        event.sequenceNumber > previousEvent.sequenceNumber ? event : previousEvent;
      event = { ...latestEvent, repeatCount: previousEvent.repeatCount + result.repeatCount };
    }
    this.duplicateEventsByKey.set(result.duplicateKey, event);
    return event;
  }

  private createEvent(result: ScanResult, id: string): ScanEvent {
    return createEventFromResult(result, id, this.sequenceOffset + result.sequenceNumber);
  }

  private applyChanges(): void {
    const events = this.events
      .filter(({ id }) => !this.changedEventsById.has(id))
      .concat(Array.from(this.changedEventsById.values()))
      .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
    this.events = selectRetainedEvents(events);
    this.changedEventsById.clear();
    if (this.duplicateEventsByKey.size > MAX_TRACKED_DUPLICATE_COUNT)
      this.deleteEvictedDuplicates();
  }

  private deleteEvictedDuplicates(): void {
    const retainedEvents = new Set(this.events);
    this.duplicateEventsByKey.forEach((event, duplicateKey) => {
      if (!retainedEvents.has(event)) this.duplicateEventsByKey.delete(duplicateKey);
    });
  }
}
