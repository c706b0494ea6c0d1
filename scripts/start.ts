import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { projectProblem } from '@/lib/server/project';
import { buildWeeklySets, runPipeline } from './lib/jobs';
import { DEVELOPMENT_PORT, type LocalSupabase, startLocalSupabase } from './lib/local-supabase';
import { sentCodes } from './lib/mail';
import { main } from './lib/main';
import type { Environment } from './lib/run';
import { appSettings, buildWeb, expo, serveWeb } from './lib/web-build';

const BUILD = '.local/web';
const MAIL_POLL_MS = 300;

const parseOptions = () =>
  parseArgs({
    options: {
      from: { type: 'string' },
      live: { type: 'boolean' },
      dev: { type: 'boolean' },
      port: { type: 'string', default: '8081' },
    },
  }).values;

async function printSignInCodes(stack: LocalSupabase): Promise<never> {
  const lines = async () =>
    (await sentCodes(stack)).map(({ email, code }) => `Sign-in code for ${email}: ${code}`);
  for (let printed = new Set(await lines()); ; await sleep(MAIL_POLL_MS)) {
    const all = await lines();
    all.filter((line) => !printed.has(line)).forEach((line) => console.log(line));
    printed = new Set(all);
  }
}

async function openApp(settings: Environment, { dev, port }: ReturnType<typeof parseOptions>) {
  if (dev) return expo(['start', '--port', port], settings);
  await buildWeb(BUILD, settings);
  const { url } = await serveWeb(BUILD, Number(port));
  console.log(`Ready: ${url}`);
  if (process.stdout.isTTY) await (await import('open')).default(url);
}

main(async () => {
  const options = parseOptions();
  const { from, live } = options;
  ['.env.local', '.env'].filter(existsSync).forEach((file) => process.loadEnvFile(file));
  const url = process.env.EXPO_PUBLIC_SUPABASE_URL?.trim() ?? '';
  const key = process.env.EXPO_PUBLIC_SUPABASE_KEY?.trim() ?? '';

  if (url || key) {
    const problem = projectProblem({ url, key });
    if (problem) throw new Error(problem);
    if (from || live)
      throw new Error(
        '--from and --live fill only the emulator. For your project, use `npm run pipeline`.',
      );
    return openApp({}, options);
  }

  console.error('Starting the local Supabase…');
  const stack = await startLocalSupabase(DEVELOPMENT_PORT);
  await runPipeline(stack, ...(from ? ['--from', from, '--replay'] : ['--samples']));
  await buildWeeklySets(stack);
  await Promise.all([
    printSignInCodes(stack),
    openApp(appSettings(stack), options),
    live && runPipeline(stack, '--live', '--watch'),
  ]);
});
