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
import { addRollCallRoutes } from '../rollCalls/rollCallRoutes';
import { addSessionRoutes } from '../sessions/sessionRoutes';
import { addShareRoutes } from '../shares/shareRoutes';
import { createErrorHandler } from './errorHandler';

const PREFLIGHT_MAX_AGE_S = 7200;

export function createApp(context: ServerContext): Express {
  const app = express();
  app.disable('x-powered-by');
  app.disable('etag');
  app.set('trust proxy', context.config.trustedProxyCount);

  // Any origin is safe to allow: credentials are bearer tokens, which no browser sends by itself.
  app.use(cors({ maxAge: PREFLIGHT_MAX_AGE_S }));
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('X-Content-Type-Options', 'nosniff');
    next();
  });

  // Routes are matched in order, and the live routes take nearly all of the traffic.
  addLiveRoutes(app, context);
  addAlarmRoutes(app, context);
  addMemberRoutes(app, context);
  addRollCallRoutes(app, context);
  addSessionRoutes(app, context);
  addBoatRoutes(app, context);
  addShareRoutes(app, context);
  addAuthRoutes(app, context);
  addAccountRoutes(app, context);

  app.get('/health', async (_request, response) => {
    await context.database.query('SELECT 1');
    response.json({ status: 'ok' });
  });

  app.use((_request, _response, next) => next(new RefusalError('not_found')));
  app.use(createErrorHandler(context.logger));
  return app;
}
