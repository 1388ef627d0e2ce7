import type { Express } from 'express';

import { authorizeAccount } from '../access/authorize';
import { deleteBoat } from '../boats/boatQueries';
import { changeBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { sendJson } from '../http/response';
import { refreshPlan } from '../purchases/refreshPlan';
import { deleteUser, getAccount } from './accountQueries';

export function addAccountRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.get('/account', async (request, response) => {
    const { userId, deviceId } = await authorizeAccount(context, request, 'free');
    await refreshPlan(context, userId);
    const acceptedStores = Object.entries(context.purchaseVerifiers ?? {}).flatMap(
      ([store, verifier]) => (verifier ? [store] : []),
    );
    sendJson(response, { ...(await getAccount(database, userId, deviceId)), acceptedStores });
  });

  app.delete('/account', async (request, response) => {
    const { userId, ownedBoatId } = await authorizeAccount(context, request, 'free');
    if (ownedBoatId) {
      await changeBoat(database, ownedBoatId, (transaction) =>
        deleteBoat(transaction, ownedBoatId),
      );
    }
    await deleteUser(database, userId);
    response.sendStatus(204);
  });
}
