import type { z } from 'zod';

/** Returns a line such as `port: Enter a port.` for each issue of `input`. */
export function listSchemaErrors(schema: z.ZodType, input: unknown): string[] {
  const issues = schema.safeParse(input).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}
