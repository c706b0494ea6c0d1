import { useNavigation } from 'expo-router';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { AccountState } from '@/store/account-state';
import type { Account } from './account';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('This screen needs a signed-in account.');
  return account;
}

export const useAccountState = <T>(select: (state: AccountState) => T): T =>
  useStore(useAccount().store, select);

/** A covered screen waits until it is shown again, so a rating never pays for the whole plan. */
export function useShownState<T>(select: (state: AccountState) => T): T {
  const { store } = useAccount();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (update: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && update()),
        navigation.addListener('focus', update),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
