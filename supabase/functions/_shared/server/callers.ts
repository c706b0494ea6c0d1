import { isAuthRetryableFetchError } from '@supabase/supabase-js';
import { createHash, timingSafeEqual } from 'node:crypto';
import type { ServiceClient } from './database.ts';
import { HttpError } from './http.ts';

/** The id of the signed-in caller. The publishable key alone passes the gateway, but not this. */
export async function requireUser(request: Request, database: ServiceClient): Promise<string> {
  const token = request.headers.get('authorization')?.replace(/^Bearer /i, '');
  if (!token) throw new HttpError(401, 'Sign in first.');
  const { data, error } = await database.auth.getUser(token);
  if (isAuthRetryableFetchError(error)) throw new HttpError(503, 'Sign-in is unavailable.');
  if (error) throw new HttpError(401, 'Sign in first.');
  return data.user.id;
}

const digest = (text: string) => createHash('sha256').update(text).digest();

export function requireScheduler(request: Request): void {
  const secret = Deno.env.get('SCHEDULER_SECRET');
  if (!secret) throw new HttpError(503, 'SCHEDULER_SECRET is not set, so no job can run.');
  if (!timingSafeEqual(digest(request.headers.get('x-scheduler-secret') ?? ''), digest(secret))) {
    throw new HttpError(401, 'Only the scheduler may run this job.');
  }
}
