import cors from 'cors';
import express, { type Express } from 'express';

import { RefusalError } from '@core/wire/refusal';

import { addAccountRoutes } from '../account/accountRoutes';
import { addAlarmRoutes } from '../alarms/alarmRoutes';
import { addAuthRoutes } from '../auth/authRoutes';
import { addBoatRoutes } from '../boats/boatRoutes';
import type { ServerContext } from '../context';
import { addLiveRoutes } from '../live/liveRoutes';
import { addMemberRoutes } from '../members/memberRoutes';
import { addPublicPageRoutes } from '../publicPage/publicPageRoutes';
import { addPurchaseRoutes } from '../purchases/purchaseRoutes';
import { addRollCallRoutes } from '../rollCalls/rollCallRoutes';
import { addSessionRoutes } from '../sessions/sessionRoutes';
import { addShareRoutes } from '../shares/shareRoutes';
import { createErrorHandler } from './errorHandler';
import { sendJson } from './response';

const PREFLIGHT_MAX_AGE_S = 7200;

export function createApp(context: ServerContext): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.config.trustedProxyCount);

  // The live routes take nearly all of the traffic, so they are matched before any middleware.
  addLiveRoutes(app, context);

  // The public page precedes CORS, as no other site needs to read it.
  addPublicPageRoutes(app, context);

  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_S }));
  addAlarmRoutes(app, context);
  addMemberRoutes(app, context);
  addRollCallRoutes(app, context);
  addSessionRoutes(app, context);
  addBoatRoutes(app, context);
  addShareRoutes(app, context);
  addAuthRoutes(app, context);
  addAccountRoutes(app, context);
  addPurchaseRoutes(app, context);

  app.get('/health', async (_request, response) => {
    await context.database.query('SELECT 1');
    sendJson(response, { status: 'ok' });
  });

  app.use((_request, _response, next) => next(new RefusalError('not_found')));
  app.use(createErrorHandler(context.logger));
  return app;
}
