import type { FieldValue } from '../bridge/messages/deliveryMessages';

/** What one rule makes of one scanned value. */
export type Extraction =
  | { kind: 'extracted'; fields: FieldValue[] }
  /** The value is of another kind, so `onMismatch` applies. */
  | { kind: 'mismatch'; errorText: string }
  /** The value is of the rule's kind but corrupt, so no later rule may post it. */
  | { kind: 'invalid'; errorText: string };
