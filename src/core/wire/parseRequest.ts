import type { z } from 'zod';

import { RefusalError } from './refusal';

/** Parses `input`, or throws `invalid_request` with the message of the first invalid field. */
export function parseRequest<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  throw new RefusalError('invalid_request', result.error.issues[0]?.message);
}

function describeIssue({ path }: { path?: PropertyKey[] }): string {
  return path?.length
    ? `“${path.join('.')}” is missing or not valid.`
    : 'The request must be a JSON object.';
}
