import { z } from 'zod';
import { normalizeHost } from '../../browser/normalizeHost';
import { parseAddress } from '../../browser/parseAddress';
import { createIntegerField, type IntegerRange } from './integerField';

export const DEDUP_RANGE_SECONDS = { min: 1, max: 600 };
const IDLE_RESET_RANGE_SECONDS = { min: 30, max: 3600 };
const MAX_ADDRESS_LENGTH = 2000;

const INVALID_ADDRESS_TEXT = 'Enter a web address, such as wms.example.com/receiving.';
const INVALID_HOST_TEXT = 'Enter a host, such as wms.example.com or *.example.com.';

function createSecondsField(range: IntegerRange): z.ZodType<number, number | string> {
  return createIntegerField(
    range,
    `Enter a whole number from ${range.min} to ${range.max} seconds.`,
  );
}

/** Text that `normalizeText` converts to its stored form, or refuses by returning `null`. */
function createAddressField(
  normalizeText: (text: string) => string | null,
  errorText: string,
): z.ZodType<string, string> {
  return z
    .string(errorText)
    .max(MAX_ADDRESS_LENGTH, { error: errorText, abort: true })
    .transform(normalizeText)
    .pipe(z.string(errorText).max(MAX_ADDRESS_LENGTH, errorText));
}

/** The fields without the checks between them, for forms that `pick` a few. */
export const profileFieldsSchema = z.object({
  /** Empty for a blank page. */
  startUrl: createAddressField(
    (text) => (text.trim() === '' ? '' : parseAddress(text)),
    INVALID_ADDRESS_TEXT,
  ).default(''),
  allowedHosts: z
    .array(createAddressField(normalizeHost, INVALID_HOST_TEXT))
    .overwrite((hosts) => [...new Set(hosts)])
    .default([]),
  kioskEnabled: z.boolean().default(false),
  idleResetSeconds: createSecondsField(IDLE_RESET_RANGE_SECONDS).nullable().default(null),
  dedupMode: z.enum(['off', 'window', 'session']).default('off'),
  dedupSeconds: createSecondsField(DEDUP_RANGE_SECONDS).default(5),
  soundOn: z.boolean().default(true),
  autoplayMedia: z.boolean().default(false),
  logEnabled: z.boolean().default(true),
});

export const profileSchema = profileFieldsSchema.refine(
  ({ kioskEnabled, startUrl }) => !kioskEnabled || startUrl !== '',
  {
    path: ['startUrl'],
    error: 'Kiosk mode needs a start page. Enter one, or switch kiosk mode off.',
  },
);

export type Profile = z.output<typeof profileSchema>;
