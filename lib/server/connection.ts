import { type AuthError, isAuthApiError, isAuthSessionMissingError } from '@supabase/supabase-js';
import * as z from 'zod/mini';
import { ServerError, SignedOutError } from '@/lib/errors';
import type { DeviceStore } from '@/lib/storage/device-store';
import type { Database } from '@/types/database';
import { createSupabase, type Network, type Supabase } from './client';

type SqlFunctions = Database['public']['Functions'];
type EdgeFunction = 'sync' | 'flag-topic' | 'request-deletion';
type Send = (client: Supabase) => Promise<{ data: unknown; failure?: ServerError }>;

const TROUBLE = 'The server could not answer. Try again in a moment.';
const refusalSchema = z.object({ error: z.string() });

// A reply with no error code is from a gateway or a proxy, not from the auth service.
const isDefiniteRefusal = (error: AuthError) =>
  isAuthSessionMissingError(error) ||
  (isAuthApiError(error) && !!error.code && [400, 401, 403].includes(error.status));

/** One account's line to the server. Its sign-in is kept with that account's records. */
export function openConnection(network: Network, device: DeviceStore) {
  let client: Supabase | undefined;
  let lastSaved: string | null = null;

  const currentClient = () =>
    (client ??= createSupabase(network, {
      async getItem(key) {
        if (!device.isClosed()) lastSaved = await device.readOne(key);
        return lastSaved;
      },
      async setItem(key, value) {
        lastSaved = value;
        if (!device.isClosed()) await device.write([[key, value]]);
      },
      // The SDK would drop the sign-in on any odd reply. It goes when the account's records go.
      removeItem: () => undefined,
    }));

  async function authorise(method: 'getSession' | 'refreshSession'): Promise<Supabase> {
    const used = currentClient();
    const { data, error } = await used.auth[method]();
    if (data.session && !device.isClosed()) return used;
    if (!error || isDefiniteRefusal(error))
      throw new SignedOutError('Sign in again.', { cause: error });
    // After a failed refresh a client will not try again for a minute, but a new one will.
    client = undefined;
    await used.auth.dispose();
    throw new ServerError(error.status ?? 500, TROUBLE, error);
  }

  async function call<T>(send: Send, schema: z.ZodMiniType<T>): Promise<T> {
    let reply = await send(await authorise('getSession'));
    // A slow clock makes an expired token look fresh.
    if (reply.failure?.status === 401) reply = await send(await authorise('refreshSession'));
    if (reply.failure) throw reply.failure;
    const parsed = schema.safeParse(reply.data);
    if (!parsed.success) throw new ServerError(502, TROUBLE, parsed.error);
    return parsed.data;
  }

  return {
    rpc: <Name extends keyof SqlFunctions, T>(
      name: Name,
      args: SqlFunctions[Name]['Args'] | undefined,
      schema: z.ZodMiniType<T>,
    ) =>
      call(async (used) => {
        const { data, error, status } = await used.rpc(name, args);
        if (!error) return { data };
        // Only our own refusals, whose codes start with PT, are worded for users.
        const message = /^PT/.test(error.code) ? error.message : TROUBLE;
        return { data, failure: new ServerError(status, message, error) };
      }, schema),

    invoke: <T>(name: EdgeFunction, body: Record<string, unknown>, schema: z.ZodMiniType<T>) =>
      call(async (used) => {
        const { data, error, response } = await used.functions.invoke<unknown>(name, { body });
        if (!error) return { data };
        const isJson = response?.headers.get('content-type')?.includes('json');
        const refusal = refusalSchema.safeParse(isJson && (await response?.json())).data?.error;
        return {
          data,
          failure: new ServerError(response?.status ?? 500, refusal ?? TROUBLE, error),
        };
      }, schema),

    /** Asks the server to end the sign-in. The device has forgotten it whatever the answer. */
    async revoke(): Promise<void> {
      const { auth } = currentClient();
      const { error } = await auth.signOut({ scope: 'local' });
      await auth.dispose();
      if (error) throw error;
    },
  };
}

export type Connection = ReturnType<typeof openConnection>;
