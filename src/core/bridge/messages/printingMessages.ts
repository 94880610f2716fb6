import { z } from 'zod';

export type PrintingCommand = {
  type: 'createPrintSnapshot';
  maxLength: number;
  /** Answers `printRequested`: the page returns the snapshot that it took during the call. */
  isPageRequest: boolean;
};

export const printingMessageSchemas = [
  /** The page called `window.print()`. */
  z.object({ type: z.literal('printRequested') }),
  /** `html` is `null` if the snapshot is longer than `maxLength`. */
  z.object({ type: z.literal('printSnapshot'), html: z.string().nullable() }),
] as const;
