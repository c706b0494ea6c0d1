import { useState } from 'react';
import { useAccount } from '@/lib/account/use-account';
import { useTask } from '@/lib/use-task';
import type { Billing, StoreStatus } from './billing';
import { reportStoreStatus } from './report-status';

export const NO_STORE = 'Purchases are unavailable in this version of the app.';

/** Asks the store, tells the server what it confirmed, and fetches the result. */
export function useStoreAction() {
  const account = useAccount();
  const { run, isBusy, failure } = useTask();
  const [outcome, setOutcome] = useState<string | null>(null);

  const ask = (
    action: (billing: Billing) => Promise<StoreStatus>,
    ifPro: string,
    otherwise: string,
  ) =>
    run(async () => {
      setOutcome(null);
      if (!account.billing) throw new Error(NO_STORE);
      const status = await action(account.billing);
      await reportStoreStatus(account, account.billing, status).catch((cause: unknown) => {
        throw new Error(
          'The store has confirmed it, but the server has not yet. The app will keep trying.',
          { cause },
        );
      });
      await account.refresh();
      setOutcome(status.status === 'pro' ? ifPro : otherwise);
    });

  const restore = () =>
    ask(
      (billing) => billing.restore(),
      'Your subscription is restored.',
      'The store has no active subscription for you.',
    );

  return { ask, restore, isBusy, failure, outcome };
}
