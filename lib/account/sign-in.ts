import type { AuthError } from '@supabase/supabase-js';
import * as z from 'zod/mini';
import { NO_ANSWER } from '@/lib/errors';
import { createSupabase } from '@/lib/server/client';
import { openDeviceStore } from '@/lib/storage/device-store';
import type { Host } from './workspace';

export const userSchema = z.object({ id: z.string(), email: z.string() });
export type User = z.infer<typeof userSchema>;

const BAD_ADDRESS = 'Enter an e-mail address, such as name@example.com.';

function explain(error: AuthError): Error {
  const say = (message: string) => new Error(message, { cause: error });
  if (error.status === 429) return say('Too many tries. Wait a minute, then try again.');
  if (error.code === 'otp_expired')
    return say('That code is wrong or has expired. Check it, or ask for a new one.');
  if (error.code === 'email_address_invalid') return say(BAD_ADDRESS);
  if (error.status === NO_ANSWER)
    return say('Could not reach the sign-in service. Check your connection and try again.');
  return say('The sign-in service could not answer. Try again in a moment.');
}

/** Sign-in by e-mail code. Nothing is stored on the device until a code is accepted. */
export function createSignIn(host: Host) {
  const pending = new Map<string, string>();
  const { auth } = createSupabase(host, {
    getItem: (key) => pending.get(key) ?? null,
    setItem: (key, value) => void pending.set(key, value),
    removeItem: (key) => void pending.delete(key),
  });

  return {
    /** Gives the address as it was sent. */
    async sendCode(typedEmail: string): Promise<string> {
      const email = typedEmail.trim().toLowerCase();
      if (!z.email().safeParse(email).success) throw new Error(BAD_ADDRESS);
      const { error } = await auth.signInWithOtp({ email });
      if (error) throw explain(error);
      return email;
    },

    async verifyCode(email: string, typedCode: string): Promise<User> {
      const token = typedCode.normalize('NFKC').replace(/\D/g, '');
      if (token.length < 6) throw new Error('Enter all the digits of the code in the e-mail.');
      const { data, error } = await auth.verifyOtp({ email, token, type: 'email' });
      if (error) throw explain(error);
      const user = userSchema.parse(data.user);
      await openDeviceStore(host.disk, user.id, async () => false).write([...pending]);
      pending.clear();
      await auth.dispose();
      return user;
    },
  };
}
