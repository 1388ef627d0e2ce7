import { accountSchema, signInResultSchema } from '@core/wire/account';
import { boatSchema, joinResultSchema } from '@core/wire/boat';
import { liveViewSchema, liveWriteResultSchema } from '@core/wire/live';
import { memberSchema } from '@core/wire/member';
import { rollCallReportSchema } from '@core/wire/rollCall';
import { storedSessionSchema } from '@core/wire/session';
import { shareLinkSchema } from '@core/wire/share';
import type { Backend, BoatCall, Call } from '@ports/backend';

import { requestJson, requestNoContent, type HttpRequest } from './httpTransport';

type Method = HttpRequest['method'];

export function createHttpBackend(baseUrl: string): Backend {
  const rootUrl = baseUrl.replace(/\/$/, '');

  function buildRequest(call: Call, method: Method, path: string, body?: object): HttpRequest {
    return { ...call, method, url: rootUrl + path, body };
  }

  function buildBoatRequest(call: BoatCall, method: Method, path = '', body?: object): HttpRequest {
    return buildRequest(call, method, `/boats/${call.boatId}${path}`, body);
  }

  return {
    requestCode: (call, body) => requestNoContent(buildRequest(call, 'POST', '/auth/code', body)),
    signIn: (call, body) =>
      requestJson(buildRequest(call, 'POST', '/auth/session', body), signInResultSchema),
    signOut: (call) => requestNoContent(buildRequest(call, 'DELETE', '/auth/session')),
    getAccount: (call) => requestJson(buildRequest(call, 'GET', '/account'), accountSchema),
    deleteAccount: (call) => requestNoContent(buildRequest(call, 'DELETE', '/account')),
    submitPurchase: (call, body) =>
      requestJson(buildRequest(call, 'POST', '/account/purchases', body), accountSchema),

    createBoat: (call, body) => requestJson(buildRequest(call, 'POST', '/boats', body), boatSchema),
    getBoat: (call) => requestJson(buildBoatRequest(call, 'GET'), boatSchema),
    updateBoat: (call, body) => requestJson(buildBoatRequest(call, 'PUT', '', body), boatSchema),
    deleteBoat: (call) => requestNoContent(buildBoatRequest(call, 'DELETE')),
    renewJoinCode: (call) =>
      requestJson(buildBoatRequest(call, 'POST', '/join-code', {}), boatSchema),
    claimPrimary: (call, body) =>
      requestJson(buildBoatRequest(call, 'PUT', '/primary', body), boatSchema),

    joinBoat: (call, body) =>
      requestJson(buildRequest(call, 'POST', '/boats/join', body), joinResultSchema),
    followBoat: (call) => requestJson(buildBoatRequest(call, 'PUT', '/members/me', {}), boatSchema),
    leaveBoat: (call) => requestNoContent(buildBoatRequest(call, 'DELETE', '/members/me')),
    listMembers: (call) =>
      requestJson(buildBoatRequest(call, 'GET', '/members'), memberSchema.array()),
    removeMember: (call, id) =>
      requestNoContent(buildBoatRequest(call, 'DELETE', `/members/${id}`)),
    putPresence: (call, body) => requestNoContent(buildBoatRequest(call, 'PUT', '/presence', body)),

    putLive: (call, body) =>
      requestJson(buildBoatRequest(call, 'PUT', '/live', body), liveWriteResultSchema),
    getLive: (call) => requestJson(buildBoatRequest(call, 'GET', '/live'), liveViewSchema),
    reportAlarm: (call, body) => requestNoContent(buildBoatRequest(call, 'POST', '/alarms', body)),
    acknowledgeRing: (call, body) =>
      requestNoContent(buildBoatRequest(call, 'POST', '/acknowledgements', body)),
    startRollCall: (call, id) =>
      requestJson(buildBoatRequest(call, 'PUT', `/roll-calls/${id}`, {}), rollCallReportSchema),
    getRollCall: (call, id) =>
      requestJson(buildBoatRequest(call, 'GET', `/roll-calls/${id}`), rollCallReportSchema),

    putSession: (call, id, body) =>
      requestNoContent(buildBoatRequest(call, 'PUT', `/sessions/${id}`, body)),
    getSession: (call, id) =>
      requestJson(buildBoatRequest(call, 'GET', `/sessions/${id}`), storedSessionSchema),
    endSession: (call, id, body) =>
      requestNoContent(buildBoatRequest(call, 'POST', `/sessions/${id}/end`, body)),
    deleteSession: (call, id) =>
      requestNoContent(buildBoatRequest(call, 'DELETE', `/sessions/${id}`)),

    createShare: (call, body) =>
      requestJson(buildRequest(call, 'POST', '/shares', body), shareLinkSchema),
    listShares: (call) =>
      requestJson(buildRequest(call, 'GET', '/shares'), shareLinkSchema.array()),
    revokeShare: (call, id) => requestNoContent(buildRequest(call, 'DELETE', `/shares/${id}`)),
  };
}
