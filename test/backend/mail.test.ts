import { once } from 'node:events';
import { createServer } from 'node:net';

import { startTestServer } from './support/testServer';

it('answers 503 with a message when the SMTP server stays silent', async () => {
  const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${silentServer.address().port}?greetingTimeout=50`;
  const server = await startTestServer({ settings: { SMTP_URL } });
  try {
    const response = await fetch(`${server.url}/auth/code`, {
      method: 'POST',
      body: '{"email":"a@example.com"}',
    });
    expect(response.status).toBe(503);
    expect((await response.json()).message).toContain('e-mail could not be sent');
  } finally {
    silentServer.close();
    await server.close();
  }
});
