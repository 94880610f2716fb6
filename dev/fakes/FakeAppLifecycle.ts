import { ListenerSet } from '../../src/core/common/ListenerSet';
import type { AppLifecycle } from '../../src/core/common/systemServices';
import type { Unsubscribe } from '../../src/core/common/Unsubscribe';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new ListenerSet<boolean>();

  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    this.listeners.emitEvent(isForeground);
  }
}
