import { z } from 'zod';
import { parseStep } from '../../measurement/parseStep';

const INVALID_STEP_TEXT = 'Enter a step above 0, such as 0.005 or 1/16.';

export const measurementSchema = z.object({
  unit: z.enum(['m', 'ft', 'in']).default('m'),
  /** Stored as typed. A configuration file may also give a JSON number. */
  step: z
    .union([z.string(), z.number()], INVALID_STEP_TEXT)
    .transform((step) => String(step).trim())
    .refine((step) => parseStep(step) !== null, INVALID_STEP_TEXT)
    .default('0.001'),
});

export type MeasurementSettings = z.output<typeof measurementSchema>;
