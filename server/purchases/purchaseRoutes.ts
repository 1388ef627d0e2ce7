import type { Express } from 'express';

import { purchaseRequestSchema } from '@core/wire/purchase';
import { RefusalError } from '@core/wire/refusal';

import { authorizeAccount } from '../access/authorize';
import { getAccount } from '../account/accountQueries';
import type { ServerContext } from '../context';
import { readBody } from '../http/request';
import { sendJson } from '../http/response';
import { consumeAttempt } from '../rateLimits/rateLimits';
import { callStore } from './callStore';
import { savePurchase } from './purchaseQueries';

export function addPurchaseRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.post('/account/purchases', async (request, response) => {
    const { userId, deviceId } = await authorizeAccount(context, request, 'free');
    const { store, receipt } = await readBody(request, purchaseRequestSchema);
    await consumeAttempt(database, 'purchaseByAccount', userId);
    const purchase = await callStore(context, store, (verifier) => verifier.verifyReceipt(receipt));
    const holderId = await savePurchase(database, store, purchase, userId);
    if (holderId !== userId) throw new RefusalError('purchase_in_use');
    sendJson(response, await getAccount(database, userId, deviceId));
  });
}
