import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { RefusalError } from '@core/wire/refusal';

import { describeError } from '../logging';
import { sendJson } from './response';

function convertToRefusal(error: unknown): RefusalError {
  if (error instanceof RefusalError) return error;
  // The router throws a URIError for a path parameter with invalid percent-encoding.
  return new RefusalError(error instanceof URIError ? 'not_found' : 'internal_error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const refusal = convertToRefusal(error);
    // The route pattern is logged instead of the URL, which can contain a share token.
    const entry = { method: request.method, route: request.route?.path, refusal: refusal.code };
    if (refusal.code === 'internal_error') {
      logger.error({ ...entry, ...describeError(error) }, 'Request failed');
    } else {
      logger.info(entry, 'Request refused');
    }
    if (refusal.retryAfterS) response.set('Retry-After', String(refusal.retryAfterS));
    sendJson(response, refusal, refusal.status);
  };
}
