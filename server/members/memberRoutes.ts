import type { Express } from 'express';

import { hideJoinCode, joinRequestSchema } from '@core/wire/boat';
import { presenceSchema } from '@core/wire/member';
import { RefusalError } from '@core/wire/refusal';

import { authorizeBoat } from '../access/authorize';
import { requireRenewal } from '../access/premium';
import { hasPremium } from '../account/accountQueries';
import { findBoatByJoinCode, getBoat, replaceJoinCode } from '../boats/boatQueries';
import { changeBoat, lockBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { readBody, readIdParameter } from '../http/request';
import { sendJson } from '../http/response';
import { consumeAttempt, getIpKey, refundAttempt } from '../rateLimits/rateLimits';
import { createToken } from '../secrets';
import {
  attachDevice,
  detachDevice,
  listMembers,
  savePresence,
  upsertCrewDevice,
} from './memberQueries';

const MAX_MEMBER_COUNT = 30;

export function addMemberRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.put('/boats/:boatId/presence', async (request, response) => {
    const { deviceId } = await authorizeBoat(context, request, 'member', 'free');
    await savePresence(database, deviceId, await readBody(request, presenceSchema));
    response.sendStatus(204);
  });

  app.post('/boats/join', async (request, response) => {
    const body = await readBody(request, joinRequestSchema);
    await consumeAttempt(database, 'joinByIp', getIpKey(request));
    const boat = await findBoatByJoinCode(database, body.code);
    if (!boat) throw new RefusalError('unknown_join_code');
    await refundAttempt(database, 'joinByIp', getIpKey(request));
    if (!(await hasPremium(database, boat.ownerId))) await requireRenewal(context, boat.ownerId);

    const token = createToken();
    const deviceId = await lockBoat(database, boat.id, async (transaction) => {
      const crewDeviceId = await upsertCrewDevice(transaction, boat.id, body, token);
      const members = await listMembers(transaction, boat.id);
      if (members.length > MAX_MEMBER_COUNT) throw new RefusalError('crew_full');
      return crewDeviceId;
    });
    sendJson(response, { token, deviceId, boat: hideJoinCode(boat) });
  });

  app.get('/boats/:boatId/members', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'member', 'free');
    sendJson(response, await listMembers(database, boatId));
  });

  app.put('/boats/:boatId/members/me', async (request, response) => {
    const { boatId, deviceId } = await authorizeBoat(context, request, 'owner', 'premium');
    await lockBoat(database, boatId, (transaction) => attachDevice(transaction, boatId, deviceId));
    sendJson(response, await getBoat(database, boatId));
  });

  app.delete('/boats/:boatId/members/me', async (request, response) => {
    const { boatId, deviceId } = await authorizeBoat(context, request, 'member', 'free');
    await changeBoat(database, boatId, (transaction) =>
      detachDevice(transaction, boatId, deviceId),
    );
    response.sendStatus(204);
  });

  app.delete('/boats/:boatId/members/:deviceId', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'owner', 'free');
    const deviceId = readIdParameter(request, 'deviceId');
    await changeBoat(database, boatId, async (transaction) => {
      const wasMember = await detachDevice(transaction, boatId, deviceId);
      const { joinCode } = await getBoat(transaction, boatId);
      // The removed phone may know the current code.
      if (wasMember && joinCode) await replaceJoinCode(transaction, boatId);
    });
    response.sendStatus(204);
  });
}
