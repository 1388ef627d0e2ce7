import type { Express } from 'express';

import { codeRequestSchema, SIGN_IN_CODE_LENGTH, signInRequestSchema } from '@core/wire/account';
import { RefusalError } from '@core/wire/refusal';

import { authorizeDevice } from '../access/authorize';
import { getAccount } from '../account/accountQueries';
import { changeBoat } from '../boats/boatTransaction';
import type { ServerContext } from '../context';
import { readBody } from '../http/request';
import { sendJson } from '../http/response';
import { consumeAttempt, getIpKey, refundAttempt } from '../rateLimits/rateLimits';
import { createCode, createToken } from '../secrets';
import { deleteDevice, insertAccountDevice, redeemSignInCode, saveSignInCode } from './authQueries';
import { sendSignInMail } from './signInMail';

export function addAuthRoutes(app: Express, context: ServerContext): void {
  const { database } = context;

  app.post('/auth/code', async (request, response) => {
    const { email } = await readBody(request, codeRequestSchema);
    await consumeAttempt(database, 'codeByIp', getIpKey(request));
    await consumeAttempt(database, 'codeByEmail', email);
    const code = createCode('0123456789', SIGN_IN_CODE_LENGTH);
    await saveSignInCode(database, email, code);
    await sendSignInMail(context, email, code);
    response.sendStatus(204);
  });

  app.post('/auth/session', async (request, response) => {
    const { email, code, deviceName } = await readBody(request, signInRequestSchema);
    await consumeAttempt(database, 'signInByIp', getIpKey(request));
    await consumeAttempt(database, 'signInByEmail', email);
    if (!(await redeemSignInCode(database, email, code))) throw new RefusalError('wrong_code');
    await refundAttempt(database, 'signInByIp', getIpKey(request));
    await refundAttempt(database, 'signInByEmail', email);

    const token = createToken();
    const { userId, deviceId } = await insertAccountDevice(database, { email, deviceName }, token);
    sendJson(response, { token, ...(await getAccount(database, userId, deviceId)) });
  });

  app.delete('/auth/session', async (request, response) => {
    const { deviceId, memberBoatId, ownedBoatId } = await authorizeDevice(context, request);
    const boatId = memberBoatId ?? ownedBoatId;
    if (boatId) {
      await changeBoat(database, boatId, (transaction) => deleteDevice(transaction, deviceId));
    } else {
      await deleteDevice(database, deviceId);
    }
    response.sendStatus(204);
  });
}
