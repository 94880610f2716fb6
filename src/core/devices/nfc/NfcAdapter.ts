import type { Unsubscribe } from '../../common/Unsubscribe';
import type { NdefTag } from '../ndef/createNdefTagAccess';

export type NfcState = 'on' | 'off' | 'absent';

export interface NfcTagContent {
  /** Hex digits in transmission order. */
  uid: string;
  /** Empty if the tag has no message or the system could not read it. */
  ndefMessage: Uint8Array;
}

export interface NfcTag {
  readContent(): Promise<NfcTagContent>;
  /** Rejects with the `NdefError` `notNdef` if the tag is not formatted. */
  openNdef(): Promise<NdefTag>;
}

/** The phone's own NFC chip. */
export interface NfcAdapter {
  /** `true` on iPhone, where tags are read only inside `runTagSession`. */
  readonly readsOnRequestOnly: boolean;
  /** Never rejects. */
  getState(): Promise<NfcState>;
  subscribeToState(listener: (state: NfcState) => void): Unsubscribe;
  /** Reports every tag, a session's included, until `signal` aborts. One listener at a time. */
  listenForTags(listener: (content: NfcTagContent) => void, signal: AbortSignal): Promise<void>;
  /**
   * Waits for a tag, runs `action` on it and releases it. Rejects with the `NdefError`
   * `cancelled` if `signal` aborts or the user closes the system's sheet.
   */
  runTagSession<Result>(
    signal: AbortSignal,
    action: (tag: NfcTag) => Promise<Result>,
  ): Promise<Result>;
}
