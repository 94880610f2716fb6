import { ListenerSet } from '../../../src/core/common/ListenerSet';
import type { Unsubscribe } from '../../../src/core/common/Unsubscribe';
import type {
  BluetoothRadio,
  BluetoothState,
} from '../../../src/core/devices/bluetooth/BluetoothRadio';

export class FakeBluetoothRadio implements BluetoothRadio {
  /** The state after the user answers the permission prompt. */
  promptAnswer: BluetoothState = 'on';
  promptCount = 0;
  private state: BluetoothState = 'unknown';
  private readonly listeners = new ListenerSet<BluetoothState>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.listeners.emitEvent(state);
  }

  async getState(): Promise<BluetoothState> {
    return this.state;
  }

  async requestAccess(): Promise<BluetoothState> {
    if (this.state === 'unknown') {
      this.promptCount += 1;
      this.setState(this.promptAnswer);
    }
    return this.state;
  }

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }
}
