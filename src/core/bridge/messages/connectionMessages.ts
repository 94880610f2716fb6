import { z } from 'zod';

export interface KeyboardSettings {
  maxKeyIntervalMs: number;
  terminator: 'enter' | 'tab' | 'none';
  keyLayout: 'system' | 'us';
}

export interface PageSettings {
  keyboard: KeyboardSettings;
  isKioskLocked: boolean;
}

/** The only message without a token: a page script asks for one. Any frame can forge it. */
export type HelloMessage = 'scanbrowser:hello';

export type ConnectionCommand =
  /** Offers a token. A document keeps the first one that it receives. */
  | { type: 'connect'; settings: PageSettings }
  | { type: 'updateSettings'; settings: PageSettings }
  /** The navigation that the document reported ended without a new document. */
  | { type: 'resume' };

export const connectionMessageSchemas = [
  /** Answers `connect`: the document can receive commands. */
  z.object({ type: z.literal('ready'), url: z.string() }),
  /** The document is about to be replaced. `isUnloaded` means that this can no longer fail. */
  z.object({ type: z.literal('navigating'), isUnloaded: z.boolean() }),
] as const;
