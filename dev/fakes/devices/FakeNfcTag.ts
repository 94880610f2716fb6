import type { NdefTag } from '../../../src/core/devices/ndef/createNdefTagAccess';
import { NdefError } from '../../../src/core/devices/ndef/NdefError';
import type { NfcTag, NfcTagContent } from '../../../src/core/devices/nfc/NfcAdapter';

/** An in-memory tag, by default an empty NTAG213. */
export class FakeNfcTag implements NfcTag {
  uid = '04A1B2C3D4E580';
  message: Uint8Array = new Uint8Array();
  capacityBytes = 137;
  isReadOnly = false;
  isFormatted = true;
  isRemovedDuringRead = false;
  isRemovedDuringWrite = false;

  async readContent(): Promise<NfcTagContent> {
    return { uid: this.uid, ndefMessage: await this.readMessage() };
  }

  async openNdef(): Promise<NdefTag> {
    if (!this.isFormatted) throw new NdefError('notNdef');
    return {
      isWritable: !this.isReadOnly,
      capacityBytes: this.capacityBytes,
      readMessage: () => this.readMessage(),
      writeMessage: async (message) => {
        // A write sets the message's length last, so an interrupted one leaves the tag empty.
        this.message = this.isRemovedDuringWrite ? new Uint8Array() : message;
        if (this.isRemovedDuringWrite) throw new Error('Tag was lost');
      },
    };
  }

  private async readMessage(): Promise<Uint8Array> {
    if (this.isRemovedDuringRead) throw new Error('Tag was lost');
    return this.message;
  }
}
