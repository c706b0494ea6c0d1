import { createClient, type PostgrestSingleResponse } from '@supabase/supabase-js';
import type { Database } from '../database-types.ts';
import { HttpError } from './http.ts';

export type ServiceClient = ReturnType<typeof createServiceClient>;

function setting(name: string): string {
  const value = Deno.env.get(name);
  if (!value) throw new Error(`The setting ${name} is missing.`);
  return value;
}

/** A client that row-level security does not bind. Check the caller before using it. */
export function createServiceClient(
  url = setting('SUPABASE_URL'),
  secretKey = setting('SUPABASE_SERVICE_ROLE_KEY'),
) {
  return createClient<Database>(url, secretKey, {
    auth: { persistSession: false, autoRefreshToken: false },
  });
}

/** Our SQL raises `PT` plus an HTTP status for a refusal that the caller should read. */
export function unwrap<T>({ data, error }: PostgrestSingleResponse<T>): T {
  if (!error) return data;
  if (/^PT\d{3}$/.test(error.code)) throw new HttpError(Number(error.code.slice(2)), error.message);
  throw new Error(`Database call failed: ${error.message}`, { cause: error });
}
