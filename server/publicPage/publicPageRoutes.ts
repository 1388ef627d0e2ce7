import compression from 'compression';
import { Router, type ErrorRequestHandler, type Express, type Response } from 'express';

import { unitSystemSchema } from '@core/units/length';

import type { ServerContext } from '../context';
import { describeError } from '../logging';
import { buildPageAssets } from './pageAssets';
import { createHeaderMiddleware } from './pageHeaders';
import { findSharedWatch } from './publicPageQueries';
import { renderDocument, renderMessage, type PageContent } from './renderDocument';
import { renderWatch } from './renderWatch';

const TOKEN_PATTERN = /^[\w-]+$/;
const ASSET_CACHE_CONTROL = 'public, max-age=31536000, immutable';

const unitsParameterSchema = unitSystemSchema.catch('metric');

/** The same for revoked, deleted and unknown links, so it reveals nothing about a token. */
const NOT_FOUND_PAGE: PageContent = {
  title: 'Link not found',
  main: renderMessage(
    'Link not found',
    'This link is no longer shared, or part of it is missing. Ask the skipper for a new one.',
  ),
};

const UNAVAILABLE_PAGE: PageContent = {
  title: 'Not available',
  isOutage: true,
  main: renderMessage(
    'Not available just now',
    'The fault is with our server, and says nothing about the boat. This page keeps trying.',
  ),
};

export function addPublicPageRoutes(app: Express, context: ServerContext): void {
  const { database, logger, config } = context;
  const { mapboxToken } = config;
  const { script, version, files } = buildPageAssets(mapboxToken ? 'satellite' : 'standard');
  const assetRoute = `/assets/${version}`;
  const assetPath = new URL(config.publicUrl + assetRoute).pathname;

  function sendPage(response: Response, statusCode: number, content: PageContent): void {
    response.status(statusCode).send(renderDocument(content, assetPath).source);
  }

  const handleError: ErrorRequestHandler = (error, _request, response, _next) => {
    // The router throws a URIError for a token with invalid percent-encoding.
    if (error instanceof URIError) return sendPage(response, 404, NOT_FOUND_PAGE);
    logger.error(describeError(error), 'Public page failed');
    sendPage(response, 503, { ...UNAVAILABLE_PAGE, script });
  };

  const router = Router();
  router.use(compression(), createHeaderMiddleware(script, Boolean(mapboxToken)));
  router.get('/:token', async ({ params: { token }, query }, response, next) => {
    const watch = TOKEN_PATTERN.test(token) && (await findSharedWatch(database, token));
    if (!watch) return next();
    const main = renderWatch(watch, {
      units: unitsParameterSchema.parse(query.units),
      mapboxToken,
    });
    sendPage(response, 200, { title: watch.boatName, main, script });
  });
  router.use((_request, response) => sendPage(response, 404, NOT_FOUND_PAGE));
  router.use(handleError);
  app.use('/s', router);

  for (const [fileName, body] of Object.entries(files)) {
    app.get(`${assetRoute}/${fileName}`, compression(), (_request, response) => {
      response.type(fileName).set('Cache-Control', ASSET_CACHE_CONTROL).send(body);
    });
  }
}
