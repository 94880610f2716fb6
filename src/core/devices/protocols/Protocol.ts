import type { Clock } from '../../common/Clock';
import type { NdefTagAccess } from '../ndef/NdefTagAccess';

export interface ProtocolContext {
  clock: Clock;
  /** True if the device's parser takes an NDEF message instead of text or a UID. */
  expectsNdef: boolean;
  write(bytes: Uint8Array): void;
  /** Hands one value to stripping and the parser. `rawValue` is the frame that held it. */
  emitFrame(text: string, rawValue: string): void;
  emitError(errorText: string, rawValue: string): void;
}

export interface InventoryControl {
  start(): void;
  stop(): void;
}

/** Turns a byte stream into frames. One instance serves one connection. */
export interface Protocol {
  pushBytes(bytes: Uint8Array): void;
  /** Sends the commands without which the device stays silent. */
  start?(): void;
  dispose?(): void;
  inventory?: InventoryControl;
  tagAccess?: NdefTagAccess;
}

export type CreateProtocol = (context: ProtocolContext) => Protocol;
