import Storage from 'expo-sqlite/kv-store';
import BleManager, { BleState } from 'react-native-ble-manager';
import { ListenerSet } from '../../core/common/ListenerSet';
import { OperationQueue } from '../../core/common/OperationQueue';
import type { Unsubscribe } from '../../core/common/Unsubscribe';
import type { BluetoothRadio, BluetoothState } from '../../core/devices/bluetooth/BluetoothRadio';
import { hasBluetoothPermissions, requestBluetoothPermissions } from './bluetoothPermissions';

// Neither system distinguishes "never asked" from "denied" without a prompt, so the app stores it.
const ACCESS_REQUESTED_KEY = 'isBluetoothAccessRequested';

const STATES: Record<BleState, BluetoothState> = {
  [BleState.On]: 'on',
  [BleState.Off]: 'off',
  [BleState.TurningOn]: 'off',
  [BleState.TurningOff]: 'off',
  [BleState.Resetting]: 'off',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unsupported',
  [BleState.Unknown]: 'unknown',
};

export class NativeBluetoothRadio implements BluetoothRadio {
  private readonly listeners = new ListenerSet<BluetoothState>();
  /** Android shows one permission dialog at a time, and a state read must wait for its answer. */
  private readonly queue = new OperationQueue();
  private startup: Promise<boolean> | null = null;
  private isAccessRequested = false;

  getState(): Promise<BluetoothState> {
    return this.queue.enqueueOperation(() => this.readState());
  }

  requestAccess(): Promise<BluetoothState> {
    return this.queue.enqueueOperation(async () => {
      this.isAccessRequested = true;
      // Without the stored flag, the next launch asks again when it needs Bluetooth.
      await Storage.setItem(ACCESS_REQUESTED_KEY, 'true').catch(() => undefined);
      await requestBluetoothPermissions();
      const state = await this.readState();
      this.listeners.emitEvent(state);
      return state;
    });
  }

  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  private async readState(): Promise<BluetoothState> {
    this.isAccessRequested ||= await Storage.getItem(ACCESS_REQUESTED_KEY).then(
      Boolean,
      () => false,
    );
    if (!this.isAccessRequested) return 'unknown';
    if (!(await hasBluetoothPermissions())) return 'denied';
    // A second start() would replace the iOS central manager and lose its connections.
    this.startup ??= this.startManager();
    return (await this.startup) ? STATES[await BleManager.checkState()] : 'unsupported';
  }

  /** On iOS this shows the permission prompt. Resolves to `false` without Bluetooth hardware. */
  private async startManager(): Promise<boolean> {
    // iOS reports `unknown` until it has powered up and the user has answered the prompt.
    const firstKnownState = new Promise<void>((resolve) => {
      BleManager.onDidUpdateState(({ state }) => {
        if (state === BleState.Unknown) return;
        resolve();
        this.listeners.emitEvent(STATES[state]);
      });
    });
    try {
      await BleManager.start({ showAlert: false });
    } catch {
      return false;
    }
    if ((await BleManager.checkState()) === BleState.Unknown) await firstKnownState;
    return true;
  }
}
