import type { PlanId } from '@study/entitlement';
import * as z from 'zod/mini';

export const PLAN_DAYS: Record<PlanId, number> = { monthly: 30, yearly: 365 };

export const storeStatusSchema = z.union([
  z.object({ status: z.literal('free'), plan: z.null(), expiresAt: z.null() }),
  z.object({
    status: z.literal(['pro', 'expired']),
    plan: z.enum(['monthly', 'yearly']),
    expiresAt: z.number(),
  }),
]);

export type StoreStatus = z.infer<typeof storeStatusSchema>;

export interface Plan {
  id: PlanId;
  /** In the store's own words and currency. */
  price: string;
}

/** A store's subscriptions. A failure is thrown with the store's message, and changes nothing. */
export interface Billing {
  /** The name under which the operator has registered this store with the server. */
  storeName: string;
  /** The store's own page for changing or cancelling a subscription. */
  manageUrl?: string;
  getPlans(): Promise<Plan[]>;
  /** A cancelled purchase gives the status as it was. */
  purchase(plan: PlanId): Promise<StoreStatus>;
  restore(): Promise<StoreStatus>;
  getStatus(): Promise<StoreStatus>;
}
