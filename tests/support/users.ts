import type { Settings } from '@study/settings';
import { randomUUID } from 'node:crypto';
import { ageAccount } from '../../scripts/lib/age-account';
import { sentCodes } from '../../scripts/lib/mail';
import { waitFor } from '../../scripts/lib/wait';
import { database, request, sql, stack } from './stack';

export const newEmail = () => `aspirant-${randomUUID().slice(0, 8)}@example.com`;

/** The code that the emulator mails as a result of `ask`. */
export async function mailedCode(email: string, ask: () => Promise<unknown>): Promise<string> {
  const latest = async () =>
    (await sentCodes(stack)).findLast((mail) => mail.email === email)?.code;
  const before = await latest();
  await ask();
  return waitFor(
    `a code for ${email}`,
    () => latest().then((code) => code !== before && code),
    20_000,
  );
}

export const stamped = <T extends object>(entry: T) => ({
  id: randomUUID(),
  at: Date.now(),
  ...entry,
});

/** A user who has signed in and finished onboarding. */
export async function newUser(settings: Partial<Settings> = {}) {
  const email = newEmail();
  const code = await mailedCode(email, () => request('auth/v1/otp', { email, create_user: true }));
  const { body } = await request('auth/v1/verify', { email, token: code, type: 'email' });
  const id: string = body.user.id;
  const token: string = body.access_token;
  const invoke = (name: string, args: unknown = {}) =>
    request(`functions/v1/${name}`, args, { token });
  const sync = async (entries: unknown[] = [], cursor = 0) =>
    (await invoke('sync', { entries, cursor })).body;

  await sync([stamped({ kind: 'settings', changes: { examId: 'UPSC_CSE', ...settings } })]);
  return {
    id,
    email,
    token,
    invoke,
    sync,
    rpc: (name: string, args: unknown = {}) => request(`rest/v1/rpc/${name}`, args, { token }),
    age: (days: number) => ageAccount(database, id, days),
    makeEditor: () => sql("update users set role = 'editor' where id = $1", id),
  };
}

export type TestUser = Awaited<ReturnType<typeof newUser>>;
