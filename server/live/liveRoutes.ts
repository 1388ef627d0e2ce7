import type { Express } from 'express';

import { liveStatusSchema } from '@core/wire/live';

import { authorizeBoat, readBoatCredentials } from '../access/authorize';
import type { ServerContext } from '../context';
import { readBody } from '../http/request';
import { sendJson } from '../http/response';
import { readLiveView } from './liveView';
import { saveLiveStatus } from './saveLiveStatus';

export function addLiveRoutes(app: Express, context: ServerContext): void {
  app.get('/boats/:boatId/live', async (request, response) => {
    sendJson(response, await readLiveView(context, readBoatCredentials(request)));
  });

  app.put('/boats/:boatId/live', async (request, response) => {
    const credentials = readBoatCredentials(request);
    // One statement checks access and writes, so the body is read first. A refusal of access
    // still outranks a bad body.
    const status = await readBody(request, liveStatusSchema).catch(async (bodyError) => {
      await authorizeBoat(context, request, 'primary', 'premium');
      throw bodyError;
    });
    const { isApplied, sequence } = await saveLiveStatus(context, credentials, status);
    sendJson(response, { isApplied, sequence });
  });
}
