import type { CancelTimer } from '../../common/Clock';
import { formatHex, formatSpacedHex } from '../bytes';
import { createNdefTagAccess, type NdefTag } from '../ndef/createNdefTagAccess';
import { NdefError, toNdefError } from '../ndef/NdefError';
import type { NdefTagAccess } from '../ndef/NdefTagAccess';
import { openType2Tag } from '../ndef/openType2Tag';
import { READ_BLOCK_BYTES } from '../ndef/Type2Memory';
import type { CreateProtocol, Protocol, ProtocolContext } from './Protocol';
import { Pn532Link } from './support/Pn532Link';

const COMMAND = { samConfiguration: 0x14, dataExchange: 0x40, listPassiveTarget: 0x4a };
const SAM_NORMAL_MODE = [0x01, 0x00, 0x00];
const ONE_TYPE_A_TARGET = [0x01, 0x00];
const TARGET_NUMBER = 0x01;
const TAG_COMMAND = { read: 0x30, write: 0xa2 };
const STATUS_MASK = 0x3f;
const TYPE_2_SAK = 0x00;
const UID_LENGTHS = [4, 7, 10];
const POLL_DELAY_MS = 100;

interface Target {
  uid: Uint8Array;
  isType2: boolean;
}

/** A Read NDEF or Write NDEF that waits for a tag. */
interface TagRequest {
  resolve(tag: Promise<NdefTag>): Promise<void>;
  reject(error: NdefError): void;
}

export const createPn532Protocol: CreateProtocol = (context) => new Pn532Protocol(context);

/** Polls for a tag, and emits its UID or NDEF message once each time that it is presented. */
class Pn532Protocol implements Protocol {
  readonly tagAccess: NdefTagAccess = createNdefTagAccess((signal, action) =>
    this.runWithTag(signal, action),
  );
  private readonly link: Pn532Link;
  private presentUid: string | null = null;
  private hasUnreadTag = false;
  private request: TagRequest | null = null;
  private isDisposed = false;
  private cancelPollTimer: CancelTimer | null = null;

  constructor(private readonly context: ProtocolContext) {
    this.link = new Pn532Link({
      clock: context.clock,
      write: context.write,
      onResponse: (command, parameters) => {
        if (command === COMMAND.listPassiveTarget) this.handleTarget(parseTarget(parameters));
      },
    });
  }

  start(): void {
    void this.pollReader().then(() => {
      if (this.isDisposed) return;
      this.cancelPollTimer = this.context.clock.startTimer(POLL_DELAY_MS, () => this.start());
    });
  }

  pushBytes(bytes: Uint8Array): void {
    this.link.pushBytes(bytes);
  }

  dispose(): void {
    this.isDisposed = true;
    this.cancelPollTimer?.();
    this.link.dispose();
    this.request?.reject(new NdefError('readerUnavailable'));
  }

  private async pollReader(): Promise<void> {
    if (!this.link.isChipResponding) {
      this.link.wakeChip();
      await this.link.sendCommand(COMMAND.samConfiguration, SAM_NORMAL_MODE);
      if (!this.link.isChipResponding) {
        return this.request?.reject(new NdefError('readerUnavailable'));
      }
    }
    // The chip answers only once a tag is in its field, so a timeout means that there is none.
    const response = await this.link.sendCommand(COMMAND.listPassiveTarget, ONE_TYPE_A_TARGET);
    const target = response && parseTarget(response);
    const { hasUnreadTag } = this;
    this.hasUnreadTag = false;
    if (!target) {
      if (this.link.isChipResponding) this.handleTarget(null);
    } else if (this.request) {
      await this.request.resolve(this.openTag(target));
    } else if (hasUnreadTag) {
      await this.emitNdefMessage(target);
    }
  }

  private handleTarget(target: Target | null): void {
    const previousUid = this.presentUid;
    this.presentUid = target && formatHex(target.uid);
    if (!target || this.presentUid === previousUid || this.request) return;
    if (this.context.expectsNdef) this.hasUnreadTag = true;
    else this.context.emitFrame(formatHex(target.uid), formatSpacedHex(target.uid));
  }

  private async emitNdefMessage(target: Target): Promise<void> {
    try {
      const message = await (await this.openTag(target)).readMessage();
      if (message.length > 0) this.context.emitFrame(formatHex(message), formatSpacedHex(message));
      else this.context.emitError('Tag is empty. Use another tag.', formatSpacedHex(target.uid));
    } catch (error) {
      this.context.emitError(toNdefError(error, 'readFailed').message, formatSpacedHex(target.uid));
    }
  }

  private runWithTag<Result>(
    signal: AbortSignal,
    action: (tag: NdefTag) => Promise<Result>,
  ): Promise<Result> {
    if (signal.aborted) return Promise.reject(new NdefError('cancelled'));
    if (this.isDisposed) return Promise.reject(new NdefError('readerUnavailable'));
    this.request?.reject(new NdefError('cancelled'));

    return new Promise((resolve, reject) => {
      const cancelRequest = (): void => request.reject(new NdefError('cancelled'));
      const removeRequest = (): void => {
        this.request = null;
        signal.removeEventListener('abort', cancelRequest);
      };
      const request: TagRequest = {
        // Once a tag is found the action runs to its end, so that no write is left half done.
        resolve(tag) {
          removeRequest();
          return tag.then(action).then(resolve, reject);
        },
        reject(error) {
          removeRequest();
          reject(error);
        },
      };
      this.request = request;
      signal.addEventListener('abort', cancelRequest);
    });
  }

  private async openTag(target: Target): Promise<NdefTag> {
    if (!target.isType2) throw new NdefError('notNdef');
    return openType2Tag({
      readBlock: (pageIndex) => this.exchangeData([TAG_COMMAND.read, pageIndex], READ_BLOCK_BYTES),
      writePage: async (pageIndex, bytes) => {
        await this.exchangeData([TAG_COMMAND.write, pageIndex, ...bytes], 0);
      },
    });
  }

  private async exchangeData(tagCommand: number[], dataLength: number): Promise<Uint8Array> {
    const parameters = [TARGET_NUMBER, ...tagCommand];
    const response = await this.link.sendCommand(COMMAND.dataExchange, parameters);
    const status = response?.[0];
    const isSuccess = status !== undefined && (status & STATUS_MASK) === 0;
    if (!response || !isSuccess || response.length <= dataLength) {
      throw new Error(`Tag command ${tagCommand[0]} failed with status ${status ?? 'none'}`);
    }
    return response.subarray(1, 1 + dataLength);
  }
}

/** Parameters: target count, target number, ATQA (2), SAK, UID length, UID. */
function parseTarget(parameters: Uint8Array): Target | null {
  const [targetCount, , , , sak, uidLength = 0] = parameters;
  const uid = parameters.slice(6, 6 + uidLength);
  if (!targetCount || !UID_LENGTHS.includes(uidLength) || uid.length < uidLength) return null;
  return { uid, isType2: sak === TYPE_2_SAK };
}
