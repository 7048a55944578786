import { z } from 'zod';
import { subscriptions } from '../db/tables/billing';

export const accountSchema = z.object({
  id: z.string(),
  username: z.string(),
  plan: z.enum(['free', 'plus']),
  /** In the past once Plus has lapsed; null if there never was a purchase. */
  planExpiresAt: z.iso.datetime().nullable(),
  subscriptionStatus: z.enum(subscriptions.status.enumValues).nullable(),
});

export type Account = z.infer<typeof accountSchema>;
