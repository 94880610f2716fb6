import { z } from 'zod';

export const measurementSchema = z.object({
  unit: z.enum(['m', 'ft', 'in']).default('m'),
  step: z.string().default('0.001'),
});

export type MeasurementSettings = z.output<typeof measurementSchema>;
