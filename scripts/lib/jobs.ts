import type { LocalSupabase } from './local-supabase';
import { deno, run } from './run';

export const stackSettings = (stack: LocalSupabase) => ({
  SUPABASE_URL: stack.apiUrl,
  SUPABASE_SECRET_KEY: stack.secretKey,
  SUPABASE_PUBLISHABLE_KEY: stack.publishableKey,
  SUPABASE_DB_URL: stack.dbUrl,
  SCHEDULER_SECRET: stack.schedulerSecret,
});

export const runPipeline = (stack: LocalSupabase, ...args: string[]) =>
  run(deno('run', '-A', 'scripts/pipeline/main.ts', ...args), stackSettings(stack));

/** Does what the Sunday schedule does on a hosted project. */
export async function buildWeeklySets({ apiUrl, publishableKey, schedulerSecret }: LocalSupabase) {
  const response = await fetch(`${apiUrl}/functions/v1/weekly-sets`, {
    method: 'POST',
    headers: { apikey: publishableKey, 'x-scheduler-secret': schedulerSecret },
  });
  if (!response.ok) throw new Error(`weekly-sets failed: ${await response.text()}`);
  return (await response.json()) as { weekStart: string; sets: Record<string, string> };
}
