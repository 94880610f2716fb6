import type { z } from 'zod';

const MAX_QUOTED_LENGTH = 40;

const TYPE_DESCRIPTIONS: Partial<Record<string, string>> = {
  string: 'text in double quotes',
  number: 'a number, without quotes',
  int: 'a whole number',
  boolean: 'true or false, without quotes',
  array: 'a list in [ ]',
  object: 'a group of fields in { }',
};

export function quoteText(text: string): string {
  return `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
}

/** Returns a label such as `Rule 2 “SKU”` for the list entry at the 0-based `index`. */
export function formatRecordLabel(noun: 'Device' | 'Rule', index: number, name: unknown): string {
  const label = `${noun} ${index + 1}`;
  return typeof name === 'string' && name.trim() ? `${label} ${quoteText(name)}` : label;
}

/** Returns a line such as `Device 1 “Scale”, port: Enter a port from 1 to 65535.` */
export function formatProblem(recordLabel: string, fieldPath: string, message: string): string {
  const sentence = /[.?]$/.test(message) ? message : `${message}.`;
  return `${fieldPath ? `${recordLabel}, ${fieldPath}` : recordLabel}: ${sentence}`;
}

/** A zod error map for the issues that a schema has no text of its own for. */
export function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return 'This field is missing. Add it';
  switch (issue.code) {
    case 'invalid_type':
      return `Use ${TYPE_DESCRIPTIONS[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `Use ${issue.values.length > 1 ? 'one of: ' : ''}${issue.values.join(', ')}`;
    case 'unrecognized_keys':
      return 'There is no such field. Check its spelling';
    default:
      return undefined;
  }
}
