import { createClient, type SupportedStorage } from '@supabase/supabase-js';
import { NO_ANSWER, toError } from '@/lib/errors';
import type { Database } from '@/types/database';
import type { Project } from './project';

const TIMEOUT_MS = 14_000;

export interface Network {
  project: Project;
  fetch: typeof fetch;
}

/**
 * Gives a request that fails or hangs a reply of its own. On a thrown error the SDK would keep
 * trying for half a minute, and the caller could not fall back to what the device holds.
 */
const answering =
  (send: typeof fetch): typeof fetch =>
  async (input, init) => {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
    try {
      const response = await send(input, { ...init, signal: controller.signal });
      const { status, headers } = response;
      return new Response((await response.text()) || null, { status, headers });
    } catch (error) {
      return new Response(JSON.stringify({ message: toError(error).message }), {
        status: NO_ANSWER,
      });
    } finally {
      clearTimeout(timer);
    }
  };

export const createSupabase = ({ project, fetch }: Network, storage: SupportedStorage) =>
  createClient<Database>(project.url, project.key, {
    // A token is refreshed when a call needs it, so nothing runs in the background.
    auth: { storage, autoRefreshToken: false, detectSessionInUrl: false },
    global: { fetch: answering(fetch) },
  });

export type Supabase = ReturnType<typeof createSupabase>;
