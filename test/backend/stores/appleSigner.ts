import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';

import { KJUR } from 'jsrsasign';

/** The extensions by which Apple's library recognizes the App Store's certificates. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generateEcKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function createCertificate(
  name: string,
  extensions,
  issuer?: { name: string; privateKey: string },
) {
  const { publicKey, privateKey } = generateEcKeyPair();
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '20200101000000Z',
    notafter: '21000101000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

function encodeJson(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** A new certificate chain in the shape of Apple's, and a function that signs as the App Store. */
export function createAppleSigner() {
  const root = createCertificate('Test root', [CA_EXTENSION]);
  const intermediate = createCertificate(
    'Test intermediate',
    [CA_EXTENSION, INTERMEDIATE_MARKER],
    root,
  );
  const leaf = createCertificate('Test leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload: object): string {
    const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
    return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
  }

  return { rootCertificate: root.der, signPayload };
}
