import { Platform } from 'react-native';
import NfcManager, {
  NfcAdapter as ReaderFlags,
  NfcError,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';
import { ListenerSet } from '../../core/common/ListenerSet';
import { OperationQueue } from '../../core/common/OperationQueue';
import type { Unsubscribe } from '../../core/common/Unsubscribe';
import { runOnAbort } from '../../core/devices/abortSignals';
import { NdefError } from '../../core/devices/ndef/NdefError';
import type {
  NfcAdapter,
  NfcState,
  NfcTag,
  NfcTagContent,
} from '../../core/devices/nfc/NfcAdapter';
import { mapTagContent, nativeNfcTag } from './nativeNfcTag';

const SESSION_OPTIONS = {
  alertMessage: 'Hold the top of the phone near the tag.',
  // Android's other mode pauses the activity for each tag, which looks like leaving the app.
  isReaderModeEnabled: true,
  readerModeFlags:
    ReaderFlags.FLAG_READER_NFC_A |
    ReaderFlags.FLAG_READER_NFC_B |
    ReaderFlags.FLAG_READER_NFC_F |
    ReaderFlags.FLAG_READER_NFC_V |
    ReaderFlags.FLAG_READER_NO_PLATFORM_SOUNDS,
};

function mapSessionError(error: unknown): unknown {
  // iOS closes its sheet after 60 s without a tag.
  const isCancelled = error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout;
  return isCancelled ? new NdefError('cancelled') : error;
}

export class NativeNfcAdapter implements NfcAdapter {
  readonly readsOnRequestOnly = Platform.OS === 'ios';
  private readonly stateListeners = new ListenerSet<NfcState>();
  /** The library has one registration and one request, and a request changes the registration. */
  private readonly queue = new OperationQueue();

  constructor() {
    // Android only. The library keeps a single listener for each event.
    NfcManager.setEventListener(NfcEvents.StateChanged, ({ state }) => {
      this.stateListeners.emitEvent(state === 'on' ? 'on' : 'off');
    });
  }

  async getState(): Promise<NfcState> {
    try {
      // It rejects without a chip. A repeated call registers Android's receiver on a new activity.
      await NfcManager.start();
      return (await NfcManager.isEnabled()) ? 'on' : 'off';
    } catch {
      return 'absent';
    }
  }

  subscribeToState(listener: (state: NfcState) => void): Unsubscribe {
    return this.stateListeners.addListener(listener);
  }

  listenForTags(listener: (content: NfcTagContent) => void, signal: AbortSignal): Promise<void> {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, (tag) => listener(mapTagContent(tag)));
    const registration = this.queue.enqueueOperation(() =>
      NfcManager.registerTagEvent(SESSION_OPTIONS),
    );
    runOnAbort(signal, () => {
      NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
      this.queue.enqueueOperation(() => NfcManager.unregisterTagEvent()).catch(() => undefined);
    });
    return registration;
  }

  runTagSession<Result>(
    signal: AbortSignal,
    action: (tag: NfcTag) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.enqueueOperation(async () => {
      if (signal.aborted) throw new NdefError('cancelled');
      let cancellation: Promise<void> | null = null;
      const endRequest = (): Promise<void> =>
        (cancellation ??= NfcManager.cancelTechnologyRequest());
      signal.addEventListener('abort', endRequest);
      try {
        // iOS accepts any tag for `Ndef`. Android resolves to null for a tag without it.
        await NfcManager.requestTechnology(NfcTech.Ndef, SESSION_OPTIONS);
        return await action(nativeNfcTag);
      } catch (error) {
        throw signal.aborted ? new NdefError('cancelled') : mapSessionError(error);
      } finally {
        signal.removeEventListener('abort', endRequest);
        await endRequest();
      }
    });
  }
}
