import type { Verifier } from './types';

const TEST_PERIOD_MS = 30 * 86_400_000;

/** Takes any receipt as a paid month that does not renew. Only for a server that was started for local use. */
export const localVerifier: Verifier = {
  verify: async (_receipt, userId) => ({
    purchaseId: userId,
    status: 'active',
    currentPeriodEnd: new Date(Date.now() + TEST_PERIOD_MS),
  }),
  lookUp: async () => undefined,
};
