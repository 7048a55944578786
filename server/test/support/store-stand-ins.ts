// Stand-ins for Apple's and Google's servers on loopback, with keys made for the test.
// They follow the stores' documented formats; they cannot show that the real stores agree.
import { generateKeyPairSync, type KeyObject, webcrypto } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Extension, type X509Certificate, X509CertificateGenerator } from '@peculiar/x509';
import { jwtVerify, SignJWT } from 'jose';

export const APP_ID = 'test.notice.explainer';
const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = Uint8Array.of(5, 0);
const pem = (key: KeyObject) => key.export({ type: 'pkcs8', format: 'pem' }).toString();

interface Issued {
  keys: webcrypto.CryptoKeyPair;
  certificate: X509Certificate;
}
type Answer = [status: number, body?: object];
export type Stores = Awaited<ReturnType<typeof startStores>>;

async function issue(subject: string, issuer?: Issued, mark?: string): Promise<Issued> {
  const keys = await webcrypto.subtle.generateKey(ECDSA, true, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(Date.now() - 60_000),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ECDSA,
    extensions: mark ? [new Extension(mark, false, DER_NULL)] : [],
  });
  return { keys, certificate };
}

/** A certificate chain shaped like the App Store's, and a way to sign with it. */
export async function signingChain({
  root,
  signerMark = '1.2.840.113635.100.6.11.1',
}: { root?: Issued; signerMark?: string } = {}) {
  root ??= await issue('CN=Test root');
  const authority = await issue('CN=Test authority', root, '1.2.840.113635.100.6.2.1');
  const signer = await issue('CN=Test signer', authority, signerMark);
  const x5c = [signer, authority, root].map(({ certificate }) => certificate.toString('base64'));
  const sign = (payload: object) =>
    new SignJWT({ signedDate: Date.now(), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(signer.keys.privateKey);
  return { root, sign };
}

export async function startStores() {
  const chain = await signingChain();
  const appleKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const googleKey = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const stores = {
    chain,
    /** By original transaction id. */
    apple: new Map<string, { status: number; transaction: object; renewal?: object }>(),
    /** By purchase token: a SubscriptionPurchaseV2. */
    google: new Map<string, Record<string, unknown>>(),
    /** `down` answers 503 and `silent` never answers. */
    mode: 'up',
    requests: 0,
    transaction: (id: string, fields: object) => ({
      originalTransactionId: id,
      bundleId: APP_ID,
      environment: 'Production',
      ...fields,
    }),
  };

  async function answerApple(id: string, bearer: string): Promise<Answer> {
    const expected = { audience: 'appstoreconnect-v1', issuer: 'test-issuer' };
    const { payload, protectedHeader } = await jwtVerify(bearer, appleKey.publicKey, expected);
    if (payload.bid !== APP_ID || protectedHeader.kid !== 'TESTKEY') return [401];
    const known = stores.apple.get(id);
    if (!known) return [404, { errorCode: 4040010 }];
    const latest = {
      originalTransactionId: id,
      status: known.status,
      signedTransactionInfo: await chain.sign(stores.transaction(id, known.transaction)),
      signedRenewalInfo: await chain.sign({ autoRenewStatus: 1, ...known.renewal }),
    };
    return [200, { data: [{ lastTransactions: [latest] }] }];
  }

  async function answer(request: IncomingMessage): Promise<Answer> {
    const { url = '', headers } = request;
    const bearer = headers.authorization?.replace('Bearer ', '') ?? '';
    const [, appleId] = /^\/inApps\/v1\/subscriptions\/(\w+)$/.exec(url) ?? [];
    if (appleId) return answerApple(appleId, bearer);
    if (url === '/token') {
      const assertion = new URLSearchParams(await text(request)).get('assertion') ?? '';
      await jwtVerify(assertion, googleKey.publicKey, { audience: `${origin}/token`, issuer: 'billing@example.test' });
      return [200, { access_token: 'test-access', token_type: 'Bearer', expires_in: 3600 }];
    }
    if (bearer !== 'test-access') return [401];
    const path = url.replace(`/androidpublisher/v3/applications/${APP_ID}/purchases/`, '');
    const [, token = '', acknowledge] = /^subscriptions(?:v2|\/plus)\/tokens\/([^:]+)(:acknowledge)?$/.exec(path) ?? [];
    const known = stores.google.get(token);
    if (known && acknowledge) known.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    return known ? [200, known] : [400];
  }

  const server = createServer(async (request, response) => {
    stores.requests++;
    if (stores.mode === 'silent') return;
    const [status, body = {}]: Answer = stores.mode === 'down' ? [503] : await answer(request).catch(() => [401]);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return Object.assign(stores, {
    env: {
      APP_STORE_API_URL: origin,
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_ISSUER_ID: 'test-issuer',
      APP_STORE_KEY_ID: 'TESTKEY',
      APP_STORE_PRIVATE_KEY: pem(appleKey.privateKey),
      APP_STORE_ROOT_CERTIFICATE: chain.root.certificate.toString('pem'),
      GOOGLE_PLAY_API_URL: origin,
      GOOGLE_PLAY_TOKEN_URL: `${origin}/token`,
      GOOGLE_PLAY_PACKAGE_NAME: APP_ID,
      GOOGLE_PLAY_CLIENT_EMAIL: 'billing@example.test',
      GOOGLE_PLAY_PRIVATE_KEY: pem(googleKey.privateKey),
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
