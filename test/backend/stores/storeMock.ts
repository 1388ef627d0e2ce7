import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { AppStoreServerAPIClient } from '@apple/app-store-server-library';

import { createStoreVerifiers } from '../../../server/purchases/storeVerifiers';
import { createAppleSigner, generateEcKeyPair } from './appleSigner';

function writeCredentials(directory: string, rootCertificate: Buffer) {
  function writeFile(name: string, content: string | Buffer) {
    writeFileSync(path.join(directory, name), content);
    return path.join(directory, name);
  }
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const serviceAccount = {
    client_email: 'server@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  return {
    apple: {
      issuerId: 'issuer-id',
      keyId: 'key-id',
      appId: 1,
      privateKeyFile: writeFile('apple.p8', generateEcKeyPair().privateKey),
      rootCertificateFiles: [writeFile('root.cer', rootCertificate)],
    },
    googleServiceAccountFile: writeFile('google.json', JSON.stringify(serviceAccount)),
  };
}

/** Sends every request of both stores' clients to `origin`, keeping its path. */
function createLoopbackTransports(origin: string) {
  class AppleApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(urlPath, _query, method, body, headers): Promise<any> {
      return fetch(origin + urlPath, { method, body, headers });
    }
  }
  const fetchFromGoogle = (url, options) => fetch(origin + new URL(url).pathname, options);
  return { AppleApiClient, fetchFromGoogle };
}

/** Registers the Jest hooks for a loopback server that answers for Apple and Google. */
export function setUpStoreMock() {
  const appleSigner = createAppleSigner();
  /** By URL path. Any other path gets an empty 404. */
  const responses = new Map<string, { status?: number; body: object }>();
  const requests: { path?: string; authorization?: string; body: string }[] = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    requests.push({
      path: url,
      authorization: headers.authorization,
      body: await readText(request),
    });
    const { status = 200, body } = responses.get(url ?? '') ?? { status: 404, body: {} };
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
  });
  let directory, credentials;

  beforeAll(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'store-credentials-'));
    credentials = writeCredentials(directory, appleSigner.rootCertificate);
    await once(server.listen(0, '127.0.0.1'), 'listening');
  });
  beforeEach(() => {
    responses.clear();
    requests.length = 0;
  });
  afterAll(async () => {
    rmSync(directory, { recursive: true });
    await once(server.close(), 'close');
  });

  /** The real verifiers, with new credentials. */
  function createVerifiers({ acceptsTestPurchases = false } = {}) {
    const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const config = { ...credentials, acceptsTestPurchases };
    const { apple, google } = createStoreVerifiers(config, createLoopbackTransports(origin));
    return { apple: apple!, google: google! };
  }

  return { appleSigner, responses, requests, createVerifiers };
}

export function decodeJwtPayload(jwt: string) {
  return JSON.parse(Buffer.from(jwt.split('.')[1], 'base64url').toString());
}
