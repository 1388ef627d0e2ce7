import type { Express } from 'express';

import { authorizeBoat } from '../access/authorize';
import { changeBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { readIdParameter } from '../http/request';
import { sendJson } from '../http/response';
import { getRollCallReport, insertRollCall } from './rollCallQueries';

export function addRollCallRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.put('/boats/:boatId/roll-calls/:rollCallId', async (request, response) => {
    const access = await authorizeBoat(context, request, 'owner', 'premium');
    const rollCallId = readIdParameter(request, 'rollCallId');
    await changeBoat(database, access.boatId, (transaction) =>
      insertRollCall(transaction, access, rollCallId),
    );
    sendJson(response, await getRollCallReport(database, access.boatId, rollCallId));
  });

  app.get('/boats/:boatId/roll-calls/:rollCallId', async (request, response) => {
    const { boatId } = await authorizeBoat(context, request, 'member', 'free');
    const rollCallId = readIdParameter(request, 'rollCallId');
    sendJson(response, await getRollCallReport(database, boatId, rollCallId));
  });
}
