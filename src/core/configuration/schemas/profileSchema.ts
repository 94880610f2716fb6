import { z } from 'zod';

export const profileSchema = z.object({
  startUrl: z.string().default(''),
  allowedHosts: z.array(z.string()).default([]),
  kioskEnabled: z.boolean().default(false),
  idleResetSeconds: z.int().min(30).max(3600).nullable().default(null),
  dedupMode: z.enum(['off', 'window', 'session']).default('off'),
  dedupSeconds: z.int().min(1).max(600).default(5),
  soundOn: z.boolean().default(true),
  autoplayMedia: z.boolean().default(false),
  logEnabled: z.boolean().default(true),
});

export type Profile = z.output<typeof profileSchema>;
