import type { z } from 'zod';

import { RefusalError, refusalSchema } from '@core/wire/refusal';
import { TransportError, type TokenCall } from '@ports/backend';

export interface HttpRequest extends Partial<TokenCall> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  url: string;
  body?: object;
}

interface HttpResponse {
  status: number;
  text: string;
}

async function fetchResponse(request: HttpRequest): Promise<HttpResponse> {
  const { method, url, body, token, signal } = request;
  const headers: Record<string, string> = { Accept: 'application/json' };
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';
  try {
    const response = await fetch(url, { method, headers, signal, body: JSON.stringify(body) });
    return { status: response.status, text: await response.text() };
  } catch {
    throw new TransportError(signal?.aborted ? 'aborted' : 'network');
  }
}

function parseBody<Schema extends z.ZodType>(text: string, schema: Schema): z.output<Schema> {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new TransportError('foreign_response');
  }
}

/** Only a body with one of our codes, under that code's status, counts as a refusal. */
function throwFailure({ status, text }: HttpResponse): never {
  if (status >= 500) throw new TransportError('server_error');
  const { code, message, retryAfterS } = parseBody(text, refusalSchema);
  const refusal = new RefusalError(code, message, retryAfterS);
  throw refusal.status === status ? refusal : new TransportError('foreign_response');
}

export async function requestJson<Schema extends z.ZodType>(
  request: HttpRequest,
  schema: Schema,
): Promise<z.output<Schema>> {
  const response = await fetchResponse(request);
  if (response.status >= 300) throwFailure(response);
  return parseBody(response.text, schema);
}

/** Requires status 204, so that a captive portal's 200 is not taken for a completed write. */
export async function requestNoContent(request: HttpRequest): Promise<void> {
  const response = await fetchResponse(request);
  if (response.status !== 204) throwFailure(response);
}
