import type { AppLifecycle } from '../../src/core/common/systemServices';
import type { Unsubscribe } from '../../src/core/common/Unsubscribe';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(isForeground: boolean) => void>();

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  setForeground(isForeground: boolean): void {
    this.listeners.forEach((listener) => listener(isForeground));
  }
}
