import { hash } from 'node:crypto';

import type { RequestHandler } from 'express';
import helmet from 'helmet';

import { MAPBOX_API_URL } from '@core/chart/mapboxTiles';

const setPrivacyHeaders: RequestHandler = (_request, response, next) => {
  response.set({ 'Cache-Control': 'no-store', 'X-Robots-Tag': 'noindex, nofollow, noarchive' });
  next();
};

/** The policy allows no script but `script`, and no other host but Mapbox, for images. */
export function createHeaderMiddleware(script: string, hasImagery: boolean): RequestHandler[] {
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: [`'sha256-${hash('sha256', script, 'base64')}'`],
        styleSrc: ["'self'"],
        fontSrc: ["'self'"],
        connectSrc: ["'self'"],
        imgSrc: hasImagery ? ["'self'", MAPBOX_API_URL] : ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    referrerPolicy: { policy: 'no-referrer' },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  return [setSecurityHeaders, setPrivacyHeaders];
}
