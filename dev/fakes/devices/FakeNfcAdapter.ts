import { ListenerSet } from '../../../src/core/common/ListenerSet';
import type { Unsubscribe } from '../../../src/core/common/Unsubscribe';
import { runOnAbort } from '../../../src/core/devices/abortSignals';
import { NdefError } from '../../../src/core/devices/ndef/NdefError';
import type {
  NfcAdapter,
  NfcState,
  NfcTag,
  NfcTagContent,
} from '../../../src/core/devices/nfc/NfcAdapter';
import { FakeNfcTag } from './FakeNfcTag';

export class FakeNfcAdapter implements NfcAdapter {
  /** Set it before a device connects, to behave as an iPhone. */
  readsOnRequestOnly = false;
  readonly tag = new FakeNfcTag();
  private state: NfcState = 'on';
  private readonly stateListeners = new ListenerSet<NfcState>();
  private tagListener: ((content: NfcTagContent) => void) | null = null;
  private pendingSession: { resolve(): void; reject(error: NdefError): void } | null = null;

  get isWaitingForTag(): boolean {
    return this.pendingSession !== null;
  }

  get listenerCount(): number {
    return this.stateListeners.size + (this.tagListener ? 1 : 0);
  }

  setState(state: NfcState): void {
    this.state = state;
    this.stateListeners.emitEvent(state);
  }

  /** Taps the tag once. As on Android, the listener also receives a tag that answers a session. */
  presentTag(): void {
    if (this.state !== 'on') return;
    this.tagListener?.({ uid: this.tag.uid, ndefMessage: this.tag.message });
    this.pendingSession?.resolve();
  }

  /** Closes the system's sheet, as the user can on an iPhone. */
  dismissSheet(): void {
    this.pendingSession?.reject(new NdefError('cancelled'));
  }

  async getState(): Promise<NfcState> {
    return this.state;
  }

  subscribeToState(listener: (state: NfcState) => void): Unsubscribe {
    return this.stateListeners.addListener(listener);
  }

  async listenForTags(
    listener: (content: NfcTagContent) => void,
    signal: AbortSignal,
  ): Promise<void> {
    this.tagListener = listener;
    runOnAbort(signal, () => (this.tagListener = null));
  }

  async runTagSession<Result>(
    signal: AbortSignal,
    action: (tag: NfcTag) => Promise<Result>,
  ): Promise<Result> {
    let session: typeof this.pendingSession = null;
    try {
      await new Promise<void>((resolve, reject) => {
        session = this.pendingSession = { resolve, reject };
        runOnAbort(signal, () => reject(new NdefError('cancelled')));
      });
    } finally {
      if (this.pendingSession === session) this.pendingSession = null;
    }
    return action(this.tag);
  }
}
