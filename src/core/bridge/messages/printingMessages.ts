import { z } from 'zod';

export type PrintingCommand = { type: 'createPrintSnapshot' };

export const printingMessageSchemas = [z.object({ type: z.literal('printSnapshot') })] as const;
