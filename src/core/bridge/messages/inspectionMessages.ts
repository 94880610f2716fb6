import { z } from 'zod';

export type InspectionCommand =
  | { type: 'startPicking' }
  | { type: 'stopPicking' }
  | { type: 'checkSelectors'; selectors: string[] };

const pickedFieldSchema = z.object({
  selector: z.string(),
  label: z.string().nullable(),
  /**
   * `positional` depends on the page's layout. `ambiguous` finds another field first, because no
   * selector distinguishes the two.
   */
  quality: z.enum(['stable', 'positional', 'ambiguous']),
});
export type PickedField = z.output<typeof pickedFieldSchema>;

const selectorStatusSchema = z.enum(['found', 'missing', 'invalid']);
export type SelectorStatus = z.output<typeof selectorStatusSchema>;

export const inspectionMessageSchemas = [
  /** Sent when picking starts and whenever these values change. */
  z.object({
    type: z.literal('fieldsOutlined'),
    fieldCount: z.int().min(0),
    hasBlockedFrame: z.boolean(),
  }),
  z.object({ type: z.literal('fieldPicked'), field: pickedFieldSchema }),
  z.object({ type: z.literal('blockedFrameTapped') }),
  /** Answers `checkSelectors`, in the order of its `selectors`. */
  z.object({ type: z.literal('selectorsChecked'), statuses: z.array(selectorStatusSchema) }),
] as const;
