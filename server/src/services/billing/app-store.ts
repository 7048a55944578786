import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { Outgoing } from '../../utils/outgoing';
import type { Settings } from '../../utils/settings';
import { readSignedByApple } from './apple-signatures';
import { STORE_TIMEOUT_MS, type Purchase, type Verifier } from './types';

type AppStoreSettings = NonNullable<Settings['appStore']>;

const STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  environment: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});
const renewalSchema = z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() });
const latestSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusesSchema = z.object({ data: z.array(z.object({ lastTransactions: z.array(latestSchema) })) });

function standingOf(
  status: number,
  { expiresDate, revocationDate }: z.infer<typeof transactionSchema>,
  renewal: z.infer<typeof renewalSchema>,
): Omit<Purchase, 'purchaseId'> {
  const until = (time: number) => ({ currentPeriodEnd: new Date(time) });
  if (status === STATUS.active)
    return { status: renewal.autoRenewStatus ? 'active' : 'canceled', ...until(expiresDate) };
  if (status === STATUS.gracePeriod)
    return { status: 'past_due', ...until(renewal.gracePeriodExpiresDate ?? expiresDate) };
  const ended = until(Math.min(revocationDate ?? expiresDate, Date.now()));
  return { status: status === STATUS.billingRetry ? 'past_due' : 'canceled', ...ended };
}

/** A signed transaction shows who bought; the App Store Server API says whether the subscription still stands. */
export function appStoreVerifier(settings: AppStoreSettings, send: Outgoing): Verifier {
  const readSigned = (jws: string) => readSignedByApple(jws, settings.rootCertificate);

  const apiToken = async () =>
    new SignJWT({ bid: settings.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId, typ: 'JWT' })
      .setIssuer(settings.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(settings.privateKey, 'ES256'));

  async function lookUp(purchaseId: string, environment?: string): Promise<Purchase | undefined> {
    const response = await send(
      new URL(`/inApps/v1/subscriptions/${encodeURIComponent(purchaseId)}`, settings.apiUrl),
      {
        headers: { authorization: `Bearer ${await apiToken()}` },
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      },
    );
    if (response.status === 400 || response.status === 404) return undefined;
    if (!response.ok) throw new Error(`The App Store answered ${response.status}.`);

    const latest = statusesSchema
      .parse(await response.json())
      .data.flatMap((group) => group.lastTransactions)
      .find((entry) => entry.originalTransactionId === purchaseId);
    if (!latest) return undefined;
    const transaction = transactionSchema.parse(await readSigned(latest.signedTransactionInfo));
    // A free sandbox purchase must not claim a real one that happens to have its number.
    if (environment && environment !== transaction.environment) return undefined;
    const renewal = renewalSchema.parse(await readSigned(latest.signedRenewalInfo));
    return { purchaseId, ...standingOf(latest.status, transaction, renewal) };
  }

  return {
    lookUp,
    async verify(receipt) {
      const transaction = transactionSchema.safeParse(await readSigned(receipt)).data;
      if (transaction?.bundleId !== settings.bundleId) return undefined;
      return lookUp(transaction.originalTransactionId, transaction.environment);
    },
  };
}
