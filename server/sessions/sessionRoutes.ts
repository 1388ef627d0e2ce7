import type { Express } from 'express';

import { anchorSessionSchema, sessionEndSchema } from '@core/wire/session';

import { authorizeBoat } from '../access/authorize';
import { lockBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { readBody, readIdParameter } from '../http/request';
import { sendJson } from '../http/response';
import {
  deleteSession,
  endSession,
  ensureSession,
  getSession,
  saveSessionDetails,
} from './sessionQueries';

export function addSessionRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.put('/boats/:boatId/sessions/:sessionId', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'primary', 'premium');
    const key = { boatId, sessionId: readIdParameter(request, 'sessionId') };
    const session = await readBody(request, anchorSessionSchema);
    await lockBoat(database, boatId, async (transaction) => {
      await ensureSession(transaction, key);
      await saveSessionDetails(transaction, key, session);
      if (session.state === 'ended') await endSession(transaction, key, session);
    });
    response.sendStatus(204);
  });

  app.get('/boats/:boatId/sessions/:sessionId', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'owner', 'free');
    const key = { boatId, sessionId: readIdParameter(request, 'sessionId') };
    sendJson(response, await getSession(database, key));
  });

  app.post('/boats/:boatId/sessions/:sessionId/end', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'owner', 'free');
    const key = { boatId, sessionId: readIdParameter(request, 'sessionId') };
    const end = await readBody(request, sessionEndSchema);
    await lockBoat(database, boatId, (transaction) => endSession(transaction, key, end));
    response.sendStatus(204);
  });

  app.delete('/boats/:boatId/sessions/:sessionId', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'owner', 'free');
    const key = { boatId, sessionId: readIdParameter(request, 'sessionId') };
    await lockBoat(database, boatId, (transaction) => deleteSession(transaction, key));
    response.sendStatus(204);
  });
}
