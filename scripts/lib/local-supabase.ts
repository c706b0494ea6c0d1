import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { waitFor } from './wait.ts';

const DEFAULT_PORT = 54321;
const FUNCTION_SETTINGS = 'supabase/functions/.env';

/** The emulator that `npm start` uses. */
export const DEVELOPMENT_PORT = Number(process.env.LOCAL_SUPABASE_PORT ?? DEFAULT_PORT);

export interface LocalSupabase {
  apiUrl: string;
  dbUrl: string;
  publishableKey: string;
  secretKey: string;
  schedulerSecret: string;
  /** Sent mail is in Mailpit with the official CLI, and in a log file otherwise. */
  mailpitUrl?: string;
  mailLog?: string;
}

/** Runs the `supabase` command against the emulator whose API is on `port`. */
export function runSupabase(port: number, ...args: string[]): string {
  const help = spawnSync('supabase', ['--help'], { encoding: 'utf8' });
  if (help.error) {
    throw new Error(
      'The `supabase` command is not on PATH. Install the Supabase CLI ' +
        '(https://supabase.com/docs/guides/local-development), or copy .env.example to .env ' +
        'and set EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_KEY to a hosted project.',
    );
  }
  // The official CLI has no --port, and takes overrides of config.toml from the environment.
  const portFlag = help.stdout.includes('--port') ? ['--port', String(port)] : [];
  const overrides = port !== DEFAULT_PORT && {
    SUPABASE_PROJECT_ID: `exam-current-affairs-${port}`,
    SUPABASE_API_PORT: String(port),
    SUPABASE_DB_PORT: String(port + 1),
    SUPABASE_INBUCKET_PORT: String(port + 2),
  };
  return execFileSync('supabase', [...args, ...portFlag], {
    encoding: 'utf8',
    env: { ...process.env, ...overrides },
  });
}

function ensureSchedulerSecret(): string {
  const settings = existsSync(FUNCTION_SETTINGS) ? readFileSync(FUNCTION_SETTINGS, 'utf8') : '';
  const saved = (parseEnv(settings) as NodeJS.Dict<string>).SCHEDULER_SECRET;
  if (saved) return saved;
  const secret = randomBytes(32).toString('hex');
  appendFileSync(FUNCTION_SETTINGS, `\nSCHEDULER_SECRET=${secret}\n`, { mode: 0o600 });
  return secret;
}

export function describeLocalSupabase(port: number): LocalSupabase {
  const status = parseEnv(runSupabase(port, 'status', '-o', 'env')) as NodeJS.Dict<string>;
  const required = (name: string) => {
    const value = status[name];
    if (!value) throw new Error(`\`supabase status\` did not give ${name}.`);
    return value;
  };
  return {
    apiUrl: required('API_URL'),
    dbUrl: required('DB_URL'),
    publishableKey: required('PUBLISHABLE_KEY'),
    secretKey: required('SECRET_KEY'),
    schedulerSecret: ensureSchedulerSecret(),
    mailpitUrl: status.MAILPIT_URL,
  };
}

/** Starts and migrates the emulator. Its data is kept unless `wipe` is set. */
export async function startLocalSupabase(port: number, { wipe = false } = {}) {
  ensureSchedulerSecret();
  const output = runSupabase(port, 'start');
  const stack: LocalSupabase = {
    ...describeLocalSupabase(port),
    mailLog: /^Log\b.*: (.+)$/m.exec(output)?.[1],
  };
  if (new URL(stack.apiUrl).port !== String(port)) {
    throw new Error(`The emulator is at ${stack.apiUrl}, not on port ${port}. It was left alone.`);
  }
  runSupabase(port, ...(wipe ? ['db', 'reset'] : ['migration', 'up']));
  await waitFor('the Edge Functions', async () => {
    return (await fetch(`${stack.apiUrl}/functions/v1/sync`, { method: 'OPTIONS' })).ok;
  });
  return stack;
}
