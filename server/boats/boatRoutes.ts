import type { Express } from 'express';

import { boatRequestSchema, hideJoinCode, primaryRequestSchema } from '@core/wire/boat';
import { RefusalError } from '@core/wire/refusal';

import { authorizeAccount, authorizeBoat } from '../access/authorize';
import type { ServerContext } from '../context';
import { readBody } from '../http/request';
import { sendJson } from '../http/response';
import { attachDevice } from '../members/memberQueries';
import {
  deleteBoat,
  getBoat,
  replaceJoinCode,
  setPrimaryDevice,
  updateBoat,
  upsertBoat,
} from './boatQueries';
import { changeBoat, lockBoat } from './boatTransaction';

export function addBoatRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.post('/boats', async (request, response) => {
    const owner = await authorizeAccount(context, request, 'premium');
    const body = await readBody(request, boatRequestSchema);
    const boat = await database.runTransaction(async (transaction) => {
      const boatId = await upsertBoat(transaction, owner, body);
      await attachDevice(transaction, boatId, owner.deviceId);
      const { joinCode } = await getBoat(transaction, boatId);
      if (!joinCode) await replaceJoinCode(transaction, boatId);
      return getBoat(transaction, boatId);
    });
    sendJson(response, boat, 201);
  });

  app.get('/boats/:boatId', async (request, response) => {
    const { boatId, isOwner } = await authorizeBoat(context, request, 'member', 'free');
    const boat = await getBoat(database, boatId);
    sendJson(response, isOwner ? boat : hideJoinCode(boat));
  });

  app.put('/boats/:boatId', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'owner', 'free');
    const body = await readBody(request, boatRequestSchema);
    await changeBoat(database, boatId, (transaction) => updateBoat(transaction, boatId, body));
    sendJson(response, await getBoat(database, boatId));
  });

  app.delete('/boats/:boatId', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'owner', 'free');
    await changeBoat(database, boatId, (transaction) => deleteBoat(transaction, boatId));
    response.sendStatus(204);
  });

  app.post('/boats/:boatId/join-code', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'owner', 'premium');
    await lockBoat(database, boatId, (transaction) => replaceJoinCode(transaction, boatId));
    sendJson(response, await getBoat(database, boatId));
  });

  app.put('/boats/:boatId/primary', async (request, response) => {
    const { boatId, deviceId } = await authorizeBoat(context, request, 'owner', 'premium');
    const { expectedPrimaryDeviceId } = await readBody(request, primaryRequestSchema);
    await changeBoat(database, boatId, async (transaction, primaryDeviceId) => {
      if (primaryDeviceId === deviceId) return;
      if (expectedPrimaryDeviceId !== undefined && expectedPrimaryDeviceId !== primaryDeviceId) {
        throw new RefusalError('primary_changed');
      }
      await attachDevice(transaction, boatId, deviceId);
      await setPrimaryDevice(transaction, boatId, deviceId);
    });
    sendJson(response, await getBoat(database, boatId));
  });
}
