import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import cors from 'cors';
import express from 'express';

import { findSignInCode, type ReceivedMail } from './smtpSink';
import { TEST_LOGIN_EMAIL } from './testLogin';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Serves the dev panel the newest code in `mails` for `TEST_LOGIN_EMAIL`, and for no other address. */
export async function startTestLoginServer(mails: readonly ReceivedMail[], port: number) {
  const httpServer = express()
    .use(cors({ origin: LOOPBACK_ORIGIN }))
    .get('/test-login-code', (_request, response) => {
      response.json(findSignInCode(mails, TEST_LOGIN_EMAIL));
    })
    .listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    close: () => once(httpServer.close(), 'close'),
  };
}
