import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Settings } from '../types.ts';

const SECRET = 'the test scheduler';

/** Runs the real function in a process of its own, with its own settings and a clock to set. */
export async function serveFunction(settings: Settings) {
  const clock = await Deno.makeTempFile();
  const script = `Date.now = () => Number(Deno.readTextFileSync(${JSON.stringify(clock)}));
    await import(${JSON.stringify(import.meta.resolve('../index.ts'))});`;
  const child = spawn(
    Deno.execPath(),
    ['eval', '--config', 'supabase/functions/deno.json', script],
    {
      env: {
        ...process.env,
        DENO_SERVE_ADDRESS: 'tcp:127.0.0.1:0',
        SUPABASE_SERVICE_ROLE_KEY: process.env.SUPABASE_SECRET_KEY,
        SCHEDULER_SECRET: SECRET,
        FEEDS: '',
        EXTRA_FEEDS: '',
        WRITER_MODEL_URL: '',
        ...settings,
      },
    },
  );
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    exited.then(() => reject(new Error('The function did not start.')));
    createInterface(child.stderr).on('line', (line) => {
      const address = /^Listening on .*?(http:[\w/.:]+)/.exec(line)?.[1];
      if (address) resolve(address);
      else console.error(line);
    });
  });

  async function kill() {
    child.kill('SIGKILL');
    await exited;
  }
  return {
    async tick(now: number, secret = SECRET) {
      if (Deno.readTextFileSync(clock) !== String(now)) Deno.writeTextFileSync(clock, String(now));
      const reply = await fetch(url, {
        method: 'POST',
        body: '{}',
        headers: { 'x-scheduler-secret': secret },
      });
      return { status: reply.status, ...(await reply.json()) };
    },
    kill,
    async [Symbol.asyncDispose]() {
      await kill();
      await Deno.remove(clock);
    },
  };
}
