import {
  createServiceClient,
  type ServiceClient,
} from '../../supabase/functions/_shared/server/database.ts';
import { DEVELOPMENT_PORT, startLocalSupabase } from '../lib/local-supabase.ts';

/** The project in the settings, or else the emulator that `npm start` uses. */
export async function connect(): Promise<ServiceClient> {
  const url = Deno.env.get('SUPABASE_URL')?.trim();
  const key = Deno.env.get('SUPABASE_SECRET_KEY')?.trim();
  if (url && key) return createServiceClient(url, key);
  if (url || key) {
    throw new Error(
      'Set both SUPABASE_URL and SUPABASE_SECRET_KEY, or neither to use the local emulator.',
    );
  }
  const { apiUrl, secretKey } = await startLocalSupabase(DEVELOPMENT_PORT);
  return createServiceClient(apiUrl, secretKey);
}
