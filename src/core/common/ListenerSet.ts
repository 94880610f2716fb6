import type { Unsubscribe } from './Unsubscribe';

/** The listeners of one event. */
export class ListenerSet<Event = void> {
  private readonly listeners = new Set<(event: Event) => void>();

  get size(): number {
    return this.listeners.size;
  }

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** A listener that is added during this call does not receive `event`. */
  emitEvent(event: Event): void {
    [...this.listeners].forEach((listener) => listener(event));
  }
}
