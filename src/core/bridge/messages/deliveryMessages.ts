import { z } from 'zod';

/** One value for one field. */
export interface FieldValue {
  selector: string;
  text: string;
  /** Replaces `text` in a number input. */
  numberText?: string;
  /** Replaces `text` in a date input; an ISO 8601 date. */
  dateText?: string;
}

export type DeliveryCommand = { type: 'deliver' };

export const deliveryMessageSchemas = [z.object({ type: z.literal('settled') })] as const;
