import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpBackend } from './httpBackend';

const CALL = { token: 'token' };
const PORTAL_PAGE = '<html><body>Sign in to the marina Wi-Fi</body></html>';
const UNAUTHORIZED_BODY = '{"code":"unauthorized","message":"Sign in again."}';

let handleRequest, backend;
const httpServer = createServer((request, response) => handleRequest(request, response));

beforeAll(async () => {
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  backend = createHttpBackend(`http://127.0.0.1:${httpServer.address().port}/`);
});

afterAll(() => httpServer.close().closeAllConnections());

function setResponse(status, body) {
  handleRequest = (_request, response) => response.writeHead(status).end(body);
}

it('reports a refusal with its status, code and message', async () => {
  setResponse(401, UNAUTHORIZED_BODY);
  await expect(backend.getAccount(CALL)).rejects.toMatchObject({
    name: 'RefusalError',
    status: 401,
    code: 'unauthorized',
    message: 'Sign in again.',
  });
});

it.each([
  [200, PORTAL_PAGE, 'foreign_response'],
  [200, '{"ok":true}', 'foreign_response'],
  [401, PORTAL_PAGE, 'foreign_response'],
  [401, '{"code":"login","message":"Log in"}', 'foreign_response'],
  [403, UNAUTHORIZED_BODY, 'foreign_response'],
  [502, 'Bad Gateway', 'server_error'],
  [503, '{"code":"unavailable","message":"Try again."}', 'server_error'],
])('classifies status %i with %s as %s, for reads and writes', async (status, body, reason) => {
  setResponse(status, body);
  const expectedError = { name: 'TransportError', reason };
  await expect(backend.getAccount(CALL)).rejects.toMatchObject(expectedError);
  await expect(backend.deleteAccount(CALL)).rejects.toMatchObject(expectedError);
});

it('reports a dropped connection as a network failure', async () => {
  handleRequest = (request) => request.socket.destroy();
  await expect(backend.getAccount(CALL)).rejects.toMatchObject({ reason: 'network' });
});

it('aborts a response that stalls', async () => {
  const controller = new AbortController();
  handleRequest = (_request, response) => response.write('{', () => controller.abort());
  const call = backend.getAccount({ ...CALL, signal: controller.signal });
  await expect(call).rejects.toMatchObject({ reason: 'aborted' });
});
