import { promisify } from 'node:util';

import { json, type Request, type Response } from 'express';
import type { z } from 'zod';

import { idSchema } from '@core/wire/fields';
import { parseRequest } from '@core/wire/parseRequest';
import { RefusalError } from '@core/wire/refusal';

import { hashSecret } from '../secrets';

const parseJson = promisify(json({ limit: '32kb', inflate: false, type: () => true }));

/** Routes call this after their access check, so a 401, 402 or 403 outranks a bad body. */
export async function readBody<Schema extends z.ZodType>(
  request: Request,
  schema: Schema,
): Promise<z.output<Schema>> {
  try {
    await parseJson(request, request.res as Response);
  } catch (error) {
    if ((error as { status?: number }).status === 413) throw new RefusalError('body_too_large');
    throw new RefusalError('invalid_request', 'The request is not valid JSON.');
  }
  return parseRequest(schema, request.body ?? {});
}

export function readIdParameter(request: Request, name: string): string {
  const result = idSchema.safeParse(request.params[name]);
  if (!result.success) throw new RefusalError('not_found');
  return result.data;
}

export function readTokenHash(request: Request): Buffer {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new RefusalError('unauthorized', 'Sign in first.');
  return hashSecret(token);
}
