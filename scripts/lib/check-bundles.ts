import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { LocalSupabase } from './local-supabase';

/** Fails if an exported bundle holds a secret, calls the auth service's admin API or has a wide letter. */
export function checkBundles(folder: string, { secretKey, schedulerSecret }: LocalSupabase): void {
  const bundles = readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  if (bundles.length === 0) throw new Error(`${folder} holds no bundle.`);
  for (const bundle of bundles) {
    const code = readFileSync(join(folder, bundle), 'utf8');
    if (
      code.includes(secretKey) ||
      code.includes(schedulerSecret) ||
      /sb_secret_\w{8}/.test(code)
    ) {
      throw new Error(`${bundle} holds a secret.`);
    }
    if (/\bauth\.admin\b/.test(code)) throw new Error(`${bundle} calls auth.admin.`);
    // A browser holds a script with one wide letter at two bytes a letter, and is slower to load it.
    const wide = /[\u0100-\uFFFF].{0,40}/.exec(code);
    if (wide) throw new Error(`${bundle} has a letter beyond Latin-1 at: ${wide[0]}`);
  }
}
