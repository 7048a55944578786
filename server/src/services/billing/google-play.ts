import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';
import type { Outgoing } from '../../utils/outgoing';
import type { Settings } from '../../utils/settings';
import { STORE_TIMEOUT_MS, type Purchase, type Verifier } from './types';

type GooglePlaySettings = NonNullable<Settings['googlePlay']>;

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A token is a path segment, so dots alone would be a step up the path. */
const PURCHASE_TOKEN = /^\w[\w.-]{0,1999}$/;
const UNKNOWN_TOKEN = [400, 404, 410];

/** `paid` is whether the user keeps Plus until the expiry time. A pending purchase is not listed: it grants nothing. */
const STATES: Record<string, { status: Purchase['status']; paid: boolean }> = {
  SUBSCRIPTION_STATE_ACTIVE: { status: 'active', paid: true },
  SUBSCRIPTION_STATE_CANCELED: { status: 'canceled', paid: true },
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: { status: 'past_due', paid: true },
  SUBSCRIPTION_STATE_ON_HOLD: { status: 'past_due', paid: false },
  // It resumes by itself, so it must stay among the purchases that are checked again.
  SUBSCRIPTION_STATE_PAUSED: { status: 'active', paid: false },
  SUBSCRIPTION_STATE_EXPIRED: { status: 'canceled', paid: false },
};

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
});

/** Asks the Google Play Developer API about a purchase token, as a service account. */
export function googlePlayVerifier(settings: GooglePlaySettings, send: Outgoing): Verifier {
  const purchasesUrl = (path: string) =>
    new URL(`/androidpublisher/v3/applications/${settings.packageName}/purchases/${path}`, settings.apiUrl);

  async function authorise(signal: AbortSignal) {
    const assertion = await new SignJWT({ scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(settings.clientEmail)
      .setAudience(settings.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(settings.privateKey, 'RS256'));
    const body = new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion });
    const response = await send(new URL(settings.tokenUrl), { method: 'POST', body, signal });
    if (!response.ok) throw new Error(`Google's token service answered ${response.status}.`);
    const { access_token } = z.object({ access_token: z.string() }).parse(await response.json());
    return { authorization: `Bearer ${access_token}` };
  }

  async function lookUp(token: string): Promise<Purchase | undefined> {
    if (!PURCHASE_TOKEN.test(token)) return undefined;
    const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
    const headers = await authorise(signal);
    const response = await send(purchasesUrl(`subscriptionsv2/tokens/${token}`), { headers, signal });
    if (UNKNOWN_TOKEN.includes(response.status)) return undefined;
    if (!response.ok) throw new Error(`Google Play answered ${response.status}.`);

    const subscription = subscriptionSchema.parse(await response.json());
    const state = STATES[subscription.subscriptionState];
    const item = subscription.lineItems.find((line) => line.expiryTime);
    if (!state || !item?.expiryTime) return undefined;

    // Google refunds a purchase that is not acknowledged within three days.
    async function acknowledge(productId: string) {
      await send(purchasesUrl(`subscriptions/${productId}/tokens/${token}:acknowledge`), {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: '{}',
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
    }
    const unacknowledged = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      purchaseId: token,
      status: state.status,
      currentPeriodEnd: state.paid ? item.expiryTime : new Date(Math.min(item.expiryTime.getTime(), Date.now())),
      replaces: subscription.linkedPurchaseToken,
      acknowledge: unacknowledged ? () => acknowledge(item.productId) : undefined,
    };
  }

  return { verify: lookUp, lookUp };
}
