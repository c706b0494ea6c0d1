import * as z from 'zod/mini';

export const FREE_REVIEWS_A_DAY = 10;

export const entitlementSchema = z.object({
  status: z.enum(['trial', 'free', 'pro', 'expired']),
  plan: z.nullable(z.enum(['monthly', 'yearly'])),
  expiresAt: z.nullable(z.number()),
  trialEndsAt: z.number(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type AccessStatus = Entitlement['status'];
export type PlanId = NonNullable<Entitlement['plan']>;

/** Ages the server's last word, for a device that is offline. A clock can only take access away. */
export function statusAt(
  { status, expiresAt, trialEndsAt }: Entitlement,
  nowMs: number,
): AccessStatus {
  if (!hasFullAccess(status)) return status;
  if (status === 'pro' && expiresAt !== null && nowMs < expiresAt) return 'pro';
  if (nowMs < trialEndsAt) return 'trial';
  return expiresAt === null ? 'free' : 'expired';
}

export const hasFullAccess = (status: AccessStatus): boolean =>
  status === 'trial' || status === 'pro';
