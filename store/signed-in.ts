import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { type Account, openAccount } from '@/lib/account/account';
import { host } from '@/lib/account/host';
import { type User, userSchema } from '@/lib/account/sign-in';
import { toError } from '@/lib/errors';
import { notifier } from '@/lib/notifier/device-notifier';
import { replaceReminders } from '@/lib/notifier/replace-reminders';
import { FORMAT_PREFIX } from '@/lib/storage/device-store';
import { recordKind } from '@/lib/storage/records';

// The app's own record, because the SDK cannot say who is signed in without a connection.
const RECORD = recordKind(`${FORMAT_PREFIX}signed-in`, userSchema);

interface SignedIn {
  isRestored: boolean;
  account: Account | null;
  /** Why the user is back on Welcome, if it was not their choice. */
  notice: string | null;
}

export const useSignedIn = create<SignedIn>(() => ({
  isRestored: false,
  account: null,
  notice: null,
}));

const showFailure = (error: unknown) =>
  useSignedIn.setState({ isRestored: true, account: null, notice: toError(error).message });

async function open(user: User): Promise<void> {
  const account = await openAccount(host, user, () => {
    const notice = 'Please sign in again. Anything unsent is kept, and will be sent when you do.';
    signOut({ keepUnsent: true, notice }).catch(showFailure);
  });
  useSignedIn.setState({ isRestored: true, account, notice: null });
}

// Another tab of this browser has signed in or out.
if (Platform.OS === 'web') {
  addEventListener('storage', ({ key }) => key === RECORD.keyOf() && location.replace('/'));
}

export async function restoreSignIn(): Promise<void> {
  try {
    const stored = await AsyncStorage.getItem(RECORD.keyOf());
    const user = stored && RECORD.decode(stored);
    if (user) await open(user);
    else useSignedIn.setState({ isRestored: true });
  } catch (error) {
    showFailure(error);
  }
}

export async function signIn(user: User): Promise<void> {
  await AsyncStorage.setItem(...RECORD.encode(user));
  await open(user);
}

/** Works with no connection. */
export async function signOut({ keepUnsent, notice }: { keepUnsent: boolean; notice?: string }) {
  await useSignedIn.getState().account?.close({ keepUnsent });
  await AsyncStorage.removeItem(RECORD.keyOf());
  useSignedIn.setState({ account: null, notice: notice ?? null });
  await replaceReminders(notifier, [], null).catch(showFailure);
}
