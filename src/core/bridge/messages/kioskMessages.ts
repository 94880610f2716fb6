import { z } from 'zod';

export type KioskCommand = { type: 'allowFormSubmission'; url: string };

export const kioskMessageSchemas = [
  /** A touch or a key press in the page, which postpones the idle reset. */
  z.object({ type: z.literal('activity') }),
  /** The page holds back a submission to `url` until `allowFormSubmission` arrives. */
  z.object({ type: z.literal('formSubmissionRequested'), url: z.string() }),
] as const;
