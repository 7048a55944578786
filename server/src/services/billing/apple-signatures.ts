import { X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from 'jose';

// Apple's root also stands behind developers' own certificates. These extensions mark the App Store's.
const STORE_SIGNER = '1.2.840.113635.100.6.11.1';
const STORE_AUTHORITY = '1.2.840.113635.100.6.2.1';

/** The payload of a JWS whose certificate chain leads to `rootPem`, or undefined. */
export async function readSignedByApple(jws: string, rootPem: string): Promise<unknown> {
  const root = new X509Certificate(rootPem);
  try {
    const [signer, authority] = (decodeProtectedHeader(jws).x5c ?? [])
      .slice(0, 2)
      .map((der) => new X509Certificate(der));
    if (!signer?.getExtension(STORE_SIGNER) || !authority?.getExtension(STORE_AUTHORITY)) return undefined;
    const payload = decodeJwt<{ signedDate: number }>(jws);
    const date = new Date(payload.signedDate ?? Date.now());
    const chained =
      (await authority.verify({ publicKey: root.publicKey, date })) &&
      (await signer.verify({ publicKey: authority.publicKey, date }));
    if (!chained) return undefined;
    await compactVerify(jws, await importX509(signer.toString('pem'), 'ES256'), { algorithms: ['ES256'] });
    return payload;
  } catch {
    return undefined;
  }
}
