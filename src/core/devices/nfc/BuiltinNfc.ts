import { runOnAbort } from '../abortSignals';
import { createNdefTagAccess } from '../ndef/createNdefTagAccess';
import { toNdefError } from '../ndef/NdefError';
import type { NdefTagAccess } from '../ndef/NdefTagAccess';
import type { NfcAdapter, NfcTag, NfcTagContent } from './NfcAdapter';

interface TagListener {
  onTag(content: NfcTagContent): void;
  onReadError(errorText: string): void;
}

/** Shares the one NFC chip between connected devices and the NDEF actions of Device detail. */
export class BuiltinNfc {
  readonly tagAccess: NdefTagAccess = createNdefTagAccess((signal, action) =>
    this.runSession(signal, async (tag) => action(await tag.openNdef())),
  );
  private readonly listeners = new Set<TagListener>();
  /** Aborts when the last listener leaves. */
  private listeningController: AbortController | null = null;
  private sessionCount = 0;

  constructor(readonly adapter: NfcAdapter) {}

  /** Reports tags until `signal` aborts, except those that `tagAccess` reads or writes. */
  async addListener(listener: TagListener, signal: AbortSignal): Promise<void> {
    this.listeners.add(listener);
    runOnAbort(signal, () => this.removeListener(listener));
    if (signal.aborted || this.listeningController) return;
    this.listeningController = new AbortController();
    if (this.adapter.readsOnRequestOnly) return;
    await this.adapter.listenForTags((content) => {
      if (this.sessionCount === 0) this.reportTag(content);
    }, this.listeningController.signal);
  }

  /** Requests one tag for the listeners. Does nothing without one, or during another request. */
  async scanTag(): Promise<void> {
    if (!this.listeningController || this.sessionCount > 0) return;
    try {
      // Reporting inside the session does not wait for the system's sheet to close.
      await this.runSession(this.listeningController.signal, async (tag) =>
        this.reportTag(await tag.readContent()),
      );
    } catch (error) {
      const { code, message } = toNdefError(error, 'readFailed');
      if (code !== 'cancelled') this.listeners.forEach((listener) => listener.onReadError(message));
    }
  }

  private reportTag(content: NfcTagContent): void {
    this.listeners.forEach((listener) => listener.onTag(content));
  }

  private removeListener(listener: TagListener): void {
    this.listeners.delete(listener);
    if (this.listeners.size > 0) return;
    this.listeningController?.abort();
    this.listeningController = null;
  }

  private async runSession<Result>(
    signal: AbortSignal,
    action: (tag: NfcTag) => Promise<Result>,
  ): Promise<Result> {
    this.sessionCount += 1;
    try {
      return await this.adapter.runTagSession(signal, action);
    } finally {
      this.sessionCount -= 1;
    }
  }
}
