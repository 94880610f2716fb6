import { z } from 'zod';

export type InspectionCommand = { type: 'checkSelector' };

export const inspectionMessageSchemas = [z.object({ type: z.literal('selectorChecked') })] as const;
