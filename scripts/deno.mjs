// Runs Deno with the Edge Functions' settings: node scripts/deno.mjs <run|test|check> …
import { spawnSync } from 'node:child_process';

const [command, ...rest] = process.argv.slice(2);
const { status } = spawnSync(
  process.execPath,
  ['node_modules/deno/bin.cjs', command, '--config', 'supabase/functions/deno.json', ...rest],
  {
    stdio: 'inherit',
    env: {
      DENO_TLS_CA_STORE: 'system,mozilla',
      DENO_NO_UPDATE_CHECK: '1',
      DENO_NO_PACKAGE_JSON: '1',
      ...process.env,
    },
  },
);
process.exitCode = status ?? 1;
