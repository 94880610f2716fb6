import { z } from 'zod';
import { ConfigurationError } from './ConfigurationError';
import { describeIssue, formatProblem } from './problemText';

type RecordResult<Output> =
  { isValid: true; record: Output } | { isValid: false; problems: string[] };

/** Parses `input` with `schema`. Each problem names `recordLabel` and the field. */
export function validateRecord<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  recordLabel: string,
): RecordResult<Output> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return { isValid: true, record: result.data };
  const problems = result.error.issues.flatMap((issue) =>
    listFieldPaths(issue).map((path) =>
      formatProblem(recordLabel, z.core.toDotPath(path), issue.message),
    ),
  );
  return { isValid: false, problems };
}

/** Like `validateRecord`, but throws the problems as a `ConfigurationError`. */
export function parseRecord<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  recordLabel: string,
): Output {
  const result = validateRecord(schema, input, recordLabel);
  if (!result.isValid) throw new ConfigurationError(result.problems);
  return result.record;
}

/** zod reports all unknown fields of an object as one issue at the object's path. */
function listFieldPaths(issue: z.core.$ZodIssue): PropertyKey[][] {
  return issue.code === 'unrecognized_keys'
    ? issue.keys.map((key) => [...issue.path, key])
    : [issue.path];
}
