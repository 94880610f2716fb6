import { z } from 'zod';

export const ruleSchema = z.object({
  id: z.string(),
  name: z.string(),
  urlPattern: z.string(),
  selector: z.string(),
  nextSelector: z.string().nullable().default(null),
  sourceDeviceId: z.string().nullable().default(null),
  valueRegex: z.string().nullable().default(null),
  captureGroup: z.int().min(0).default(0),
  onMismatch: z.enum(['reject', 'nextRule']).default('reject'),
  afterAction: z.enum(['none', 'tab', 'enter', 'submit']).default('none'),
  inputMode: z.enum(['setValue', 'keystrokes', 'event']).default('setValue'),
  insertMode: z.enum(['replace', 'appendLine']).default('replace'),
  actionDelayMs: z.int().min(0).max(5000).default(0),
  gs1Targets: z.array(z.object({ ai: z.string(), selector: z.string() })).default([]),
  enabled: z.boolean().default(true),
});

export type Rule = z.output<typeof ruleSchema>;
