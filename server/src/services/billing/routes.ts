import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '..';
import { accountSchema } from '../auth/schema';
import { accountOf } from '../auth/session-hooks';
import { subscriptions } from '../db/tables/billing';
import { RULES } from '../limits/rules';

const storeSchema = z.enum(subscriptions.store.enumValues);
const receiptSchema = z.object({ store: storeSchema, receipt: z.string().min(1).max(20_000) });

export const billingRoutes: FastifyPluginAsyncZod<Services> = async (app, { billing, limits, sessions }) => {
  app.get('/billing/stores', { schema: { response: { 200: z.object({ stores: z.array(storeSchema) }) } } }, () => ({
    stores: billing.stores,
  }));

  app.post(
    '/billing/verify',
    { onRequest: sessions.requireUser, schema: { body: receiptSchema, response: { 200: accountSchema } } },
    async (request) => {
      const account = accountOf(request);
      await limits.enforce(RULES.purchasesByUser, account.id);
      await billing.verify(account.id, request.body.store, request.body.receipt);
      return billing.withPlan(account);
    },
  );
};
