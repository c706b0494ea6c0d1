import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { NO_ANSWER, ServerError } from '@/lib/errors';
import type { Account } from './account';

const CLOCK_MS = 15_000;
const REFRESH_MS = 180_000;

// NetInfo would otherwise probe a third party's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the clock moving, and syncs at the start, on foreground, on reconnect and now and then. */
export function useUpkeep({ host, store, refresh, report }: Account): void {
  useEffect(() => {
    const tick = () => store.setState({ nowMs: host.now() });
    const wake = () => {
      if (AppState.currentState === 'background') return;
      tick();
      void refresh();
    };
    let wasConnected = true;
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) report(new ServerError(NO_ANSWER, 'Offline'));
      else if (!wasConnected) wake();
      wasConnected = isConnected !== false;
    });
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && wake());
    const timers = [setInterval(tick, CLOCK_MS), setInterval(wake, REFRESH_MS)];
    wake();
    return () => {
      stopWatchingNetwork();
      foreground.remove();
      timers.forEach(clearInterval);
    };
  }, [host, store, refresh, report]);
}
