import { runOnAbort, throwIfAborted } from '../../../src/core/devices/abortSignals';

/** The link to one fake Bluetooth reader, which can leave and re-enter range. */
export class FakeRadioLink {
  /** Receives what the app writes to the reader. */
  onWrite: (bytes: Uint8Array) => void = () => undefined;
  isInRange = true;
  private onDisconnect: (() => void) | null = null;

  get isConnected(): boolean {
    return this.onDisconnect !== null;
  }

  /** Leaving range drops the connection. */
  setInRange(isInRange: boolean): void {
    this.isInRange = isInRange;
    if (!isInRange) this.onDisconnect?.();
  }

  /** Out of range, the attempt stays pending until `signal` aborts, as it does on iOS. */
  protected async openLink(onDisconnect: () => void, signal: AbortSignal): Promise<void> {
    if (!this.isInRange) await new Promise<void>((resolve) => runOnAbort(signal, resolve));
    throwIfAborted(signal);
    this.onDisconnect = onDisconnect;
    runOnAbort(signal, () => (this.onDisconnect = null));
  }
}
