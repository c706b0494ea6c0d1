import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type Environment = Record<string, string>;

/** Runs a command to its end, and throws if it fails. Its output goes to stderr. */
export async function run([command = '', ...args]: string[], env: Environment = {}): Promise<void> {
  const child = spawn(command, args, { stdio: ['inherit', 2, 2], env: { ...process.env, ...env } });
  const stop = () => child.kill();
  process.once('exit', stop);
  const [status] = (await once(child, 'exit')) as [number | null];
  process.off('exit', stop);
  if (status !== 0) throw new Error(`\`${[command, ...args].join(' ')}\` failed.`);
}

export const deno = (...args: string[]) => ['node', 'scripts/deno.mjs', ...args];
