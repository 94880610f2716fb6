import type { Device } from '../../configuration/schemas/deviceSchema';
import { runOnAbort } from '../abortSignals';
import { formatHex } from '../bytes';
import type { BuiltinNfc } from '../nfc/BuiltinNfc';
import type { NfcTagContent } from '../nfc/NfcAdapter';
import { ConnectionError } from './ConnectionError';
import { RECEIVE_ONLY_CONNECTION } from './receiveOnlyConnection';
import type { Connection, ConnectionListener, Transport } from './Transport';

const EMPTY_TAG_TEXT = 'Nothing to read on this tag. Try again or use another.';

/** Reports each tag as hex: its NDEF message for the `ndefText` parser, and otherwise its UID. */
export class NfcTransport implements Transport {
  constructor(private readonly nfc: BuiltinNfc) {}

  async connect(
    device: Device,
    listener: ConnectionListener,
    signal: AbortSignal,
  ): Promise<Connection> {
    const { adapter } = this.nfc;
    const state = await adapter.getState();
    if (state !== 'on') throw new ConnectionError(state === 'off' ? 'nfcOff' : 'nfcAbsent');
    const unsubscribe = adapter.subscribeToState((newState) => {
      if (newState !== 'on') listener.onClose();
    });
    runOnAbort(signal, unsubscribe);

    const onTag = ({ uid, ndefMessage }: NfcTagContent): void => {
      const text = device.parser === 'ndefText' ? formatHex(ndefMessage) : uid;
      if (text === '') listener.onReadError(EMPTY_TAG_TEXT);
      else listener.onText(text);
    };
    await this.nfc.addListener({ onTag, onReadError: listener.onReadError }, signal);
    return RECEIVE_ONLY_CONNECTION;
  }
}
