import type { Express } from 'express';

import { RefusalError } from '@core/wire/refusal';
import { shareRequestSchema, type ShareLink } from '@core/wire/share';

import { authorizeAccount } from '../access/authorize';
import { lockBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { readBody, readIdParameter } from '../http/request';
import { sendJson } from '../http/response';
import { ensureSession } from '../sessions/sessionQueries';
import { listActiveShares, revokeShare, upsertShare, type ShareRow } from './shareQueries';

export function addShareRoutes(app: Express, context: ServerContext): void {
  const { database, config } = context;

  function createShareLink(share: ShareRow): ShareLink {
    return { ...share, url: `${config.publicUrl}/s/${share.token}` };
  }

  app.post('/shares', async (request, response) => {
    const { ownedBoatId: boatId } = await authorizeAccount(context, request, 'premium');
    const body = await readBody(request, shareRequestSchema);
    if (!boatId) throw new RefusalError('boat_required');
    const share = await lockBoat(database, boatId, async (transaction) => {
      await ensureSession(transaction, { boatId, sessionId: body.sessionId });
      return upsertShare(transaction, boatId, body);
    });
    if (!share) throw new RefusalError('forbidden');
    if (share.revokedAt) throw new RefusalError('share_revoked');
    sendJson(response, createShareLink(share), 201);
  });

  app.get('/shares', async (request, response) => {
    const { ownedBoatId } = await authorizeAccount(context, request, 'free');
    const shares = ownedBoatId ? await listActiveShares(database, ownedBoatId) : [];
    sendJson(response, shares.map(createShareLink));
  });

  app.delete('/shares/:shareId', async (request, response) => {
    const { ownedBoatId } = await authorizeAccount(context, request, 'free');
    const shareId = readIdParameter(request, 'shareId');
    const isRevoked = ownedBoatId && (await revokeShare(database, ownedBoatId, shareId));
    if (!isRevoked) throw new RefusalError('forbidden');
    response.sendStatus(204);
  });
}
