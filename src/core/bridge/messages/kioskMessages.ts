import { z } from 'zod';

export type KioskCommand = { type: 'resolveFormSubmission' };

export const kioskMessageSchemas = [z.object({ type: z.literal('activity') })] as const;
