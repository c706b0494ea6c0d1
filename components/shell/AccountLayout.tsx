import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Body, Header, Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { AccountContext, useAccount, useAccountState } from '@/lib/account/use-account';
import { useUpkeep } from '@/lib/account/use-upkeep';
import { useHasWaited } from '@/lib/use-has-waited';
import { type AccountState, selectSettings } from '@/store/account-state';
import { signOut, useSignedIn } from '@/store/signed-in';
import { Reminders } from './Reminders';
import { SyncNotice } from './SyncNotice';

const AFTER_ONBOARDING = [
  '(tabs)',
  'sectional',
  'paper/[id]',
  'settings',
  'paywall',
  'topic-review',
];
/** In these a sideways swipe changes the layer, so only one from the edge goes back. */
const READERS = ['topic/[id]', 'session'];

const FIRST_PAINT_MS = 100;

const selectIsOnboarded = (state: AccountState) =>
  !!state.profile && !!selectSettings(state).examId;

/** Shown once on a device, until the server has said whether this account is new. */
function FirstSync() {
  const { report } = useAccount();
  const hasFailed = useAccountState(({ problem }) => !!problem);
  return (
    <Screen>
      <Body>
        <Header title="Opening your account" />
        <SyncNotice offlineMessage="Your account needs a connection to open on this device." />
        {hasFailed ? (
          <Button
            kind="secondary"
            label="Sign out"
            onPress={() => signOut({ keepUnsent: true }).catch(report)}
          />
        ) : (
          <Skeleton shape="heroAndRows" />
        )}
      </Body>
    </Screen>
  );
}

function Upkeep() {
  useUpkeep(useAccount());
  return useAccountState(selectIsOnboarded) && <Reminders />;
}

/** Syncing and scheduling are slow to begin, so they wait until the first screen is drawn. */
function AfterFirstPaint({ children }: { children: ReactNode }) {
  return useHasWaited(FIRST_PAINT_MS) && children;
}

function AccountScreens() {
  const hasProfile = useAccountState(({ profile }) => !!profile);
  const isOnboarded = useAccountState(selectIsOnboarded);
  if (!hasProfile) return <FirstSync />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarded}>
        {AFTER_ONBOARDING.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {READERS.map((name) => (
          <Stack.Screen key={name} name={name} options={{ fullScreenGestureEnabled: false }} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export function AccountLayout() {
  const account = useSignedIn((state) => state.account);
  return (
    account && (
      <AccountContext key={account.user.id} value={account}>
        <QueryClientProvider client={account.queries}>
          <AccountScreens />
          <AfterFirstPaint>
            <Upkeep />
          </AfterFirstPaint>
        </QueryClientProvider>
      </AccountContext>
    )
  );
}
