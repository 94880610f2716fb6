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

export type ConnectionCommand =
  { type: 'connect'; settings: PageSettings } | { type: 'updateSettings'; settings: PageSettings };

export const connectionMessageSchemas = [
  /** Answers `connect`: the document can receive commands. */
  z.object({ type: z.literal('ready'), url: z.string() }),
] as const;
