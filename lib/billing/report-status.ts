import { DAY_MS } from '@study/days';
import type { Entitlement } from '@study/entitlement';
import * as z from 'zod/mini';
import type { Workspace } from '@/lib/account/workspace';
import { type Billing, PLAN_DAYS, type StoreStatus } from './billing';

/** A store that knows nothing, or only an older subscription, must not end one bought elsewhere. */
function isNews({ status, expiresAt }: StoreStatus, known: Entitlement): boolean {
  if (expiresAt === null) return false;
  if (!known.plan || !known.expiresAt || expiresAt > known.expiresAt) return true;
  const periodStart = known.expiresAt - PLAN_DAYS[known.plan] * DAY_MS;
  return status === 'expired' && expiresAt >= periodStart && expiresAt < known.expiresAt;
}

/** Tells the server of a status that the store has confirmed. The next sync brings the result. */
export async function reportStoreStatus(
  { server, store }: Workspace,
  billing: Billing,
  status: StoreStatus,
) {
  const known = store.getState().profile?.entitlement;
  if (!status.plan || !known || !isNews(status, known)) return;
  await server.rpc(
    'record_subscription',
    {
      store: billing.storeName,
      plan: status.plan,
      expires_at: new Date(status.expiresAt).toISOString(),
    },
    z.unknown(),
  );
}
