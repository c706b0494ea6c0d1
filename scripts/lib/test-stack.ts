import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { type LocalSupabase, startLocalSupabase } from './local-supabase.ts';

/** Tests have an emulator of their own, so they never wipe what `npm start` holds. */
export const TEST_PORT = Number(process.env.TEST_SUPABASE_PORT ?? 54421);

const DESCRIPTION = `.local/stack-${TEST_PORT}.json`;

export async function startTestStack(): Promise<LocalSupabase> {
  const stack = await startLocalSupabase(TEST_PORT, { wipe: true });
  mkdirSync('.local', { recursive: true });
  writeFileSync(DESCRIPTION, JSON.stringify(stack));
  return stack;
}

export const runningTestStack = () =>
  JSON.parse(readFileSync(DESCRIPTION, 'utf8')) as LocalSupabase;
