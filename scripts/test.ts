import { readdirSync, readFileSync } from 'node:fs';
import { installBrowser } from './lib/browser';
import { checkBundles } from './lib/check-bundles';
import { DATABASE_TYPES_FILE, generateDatabaseTypes } from './lib/database-types';
import { runPipeline, stackSettings } from './lib/jobs';
import { runSupabase } from './lib/local-supabase';
import { main } from './lib/main';
import { deno, run } from './lib/run';
import { startTestStack, TEST_PORT } from './lib/test-stack';
import { appSettings, buildWeb, expo, serveWeb } from './lib/web-build';

const WEB_BUILD = '.local/test-web';
const PHONE_BUILD = '.local/test-phones';
const FUNCTIONS = readdirSync('supabase/functions')
  .filter((name) => /^[a-z-]+$/.test(name))
  .map((name) => `supabase/functions/${name}`);
// supabase-js needs a WebSocket class, which Node 20 has only behind a flag.
const AS_A_PHONE_IN_INDIA = {
  NODE_OPTIONS: '--experimental-websocket --no-warnings',
  TZ: 'Asia/Kolkata',
};

/** Each step that needs the database starts it empty. Further arguments go to the step's tool. */
const STEPS: Record<string, (args: string[]) => Promise<unknown>> = {
  lint: () =>
    Promise.all([run(['eslint', '--max-warnings', '0', '.']), run(['prettier', '--check', '.'])]),

  types: () =>
    Promise.all([
      run(['tsc', '--noEmit']),
      run(
        deno(
          'check',
          '--quiet',
          ...[...FUNCTIONS, 'scripts/pipeline'].flatMap((folder) =>
            readdirSync(folder, { recursive: true, encoding: 'utf8' })
              .filter((file) => file.endsWith('.ts') && !/test/.test(file))
              .map((file) => `${folder}/${file}`),
          ),
        ),
      ),
    ]),

  unit: (args) => run(['jest', ...args, '--selectProjects', 'unit', 'ios', 'android']),

  async database() {
    const { dbUrl } = await startTestStack();
    console.error(runSupabase(TEST_PORT, 'test', 'db'));
    if (generateDatabaseTypes(dbUrl) !== readFileSync(DATABASE_TYPES_FILE, 'utf8')) {
      throw new Error('The database types are out of date. Run `npm run types`.');
    }
  },

  async functions(args) {
    const settings = stackSettings(await startTestStack());
    await run(
      deno('test', '-A', '--no-check', ...args, ...FUNCTIONS, 'scripts/pipeline'),
      settings,
    );
  },

  async server(args) {
    await startTestStack();
    await run(['jest', ...args, '--runInBand', '--selectProjects', 'server'], AS_A_PHONE_IN_INDIA);
  },

  async browser(args) {
    const stack = await startTestStack();
    await Promise.all([
      installBrowser(),
      runPipeline(stack, '--samples'),
      buildWeb(WEB_BUILD, appSettings(stack)),
    ]);
    checkBundles(WEB_BUILD, stack);
    const { url, stop } = await serveWeb(WEB_BUILD);
    await run(['playwright', 'test', ...args], { APP_URL: url }).finally(stop);
  },

  async bundles() {
    const stack = await startTestStack();
    const platforms = ['--platform', 'android', '--platform', 'ios'];
    await expo(['export', ...platforms, '--no-bytecode', '--output-dir', PHONE_BUILD], {
      CI: '1',
      ...appSettings(stack),
    });
    checkBundles(PHONE_BUILD, stack);
  },
};

/** These need no emulator, and leave alone one that another run is using. */
const STATIC_STEPS = ['lint', 'types', 'unit'];

async function runInTurn(names: string[], args: string[] = []): Promise<void> {
  for (const name of names) {
    const step = STEPS[name];
    if (!step)
      throw new Error(`There is no step "${name}". Choose from: ${Object.keys(STEPS).join(', ')}.`);
    const startedAt = Date.now();
    await step(args);
    console.log(`✓ ${name} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
  }
}

main(async () => {
  const [only, ...args] = process.argv.slice(2);
  try {
    if (only) return await runInTurn([only], args);
    // The second three mostly wait for the database, which leaves a core to the first three.
    await Promise.all([runInTurn(STATIC_STEPS), runInTurn(['database', 'functions', 'server'])]);
    await runInTurn(['browser', 'bundles']);
  } finally {
    if (!STATIC_STEPS.includes(only ?? '')) runSupabase(TEST_PORT, 'stop');
  }
});
