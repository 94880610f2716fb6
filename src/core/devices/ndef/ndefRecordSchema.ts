import { z } from 'zod';

/** Exceeds the capacity of common tags. The tag's own capacity is checked when it is written. */
const MAX_PAYLOAD_LENGTH = 8192;
const URI_PATTERN = /^[a-z][a-z\d+.-]*:\S+$/i;

/** A record as the user types it for Write NDEF. */
export const ndefRecordSchema = z
  .object({
    kind: z.enum(['text', 'uri']),
    payload: z.string().max(MAX_PAYLOAD_LENGTH, `Use at most ${MAX_PAYLOAD_LENGTH} characters.`),
  })
  .overwrite(({ kind, payload }) => ({ kind, payload: kind === 'uri' ? payload.trim() : payload }))
  .refine(({ kind, payload }) => kind !== 'text' || payload !== '', {
    path: ['payload'],
    error: 'Enter the text to write.',
  })
  .refine(({ kind, payload }) => kind !== 'uri' || URI_PATTERN.test(payload), {
    path: ['payload'],
    error: 'Enter a whole link, starting with https:// or another scheme.',
  });
