import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseEnv } from 'node:util';
import type { ServiceClient } from '../../supabase/functions/_shared/server/database.ts';
import { feedsFromSettings } from '../../supabase/functions/daily-pipeline/collect/feeds.ts';
import { reasonOf } from '../../supabase/functions/daily-pipeline/failure.ts';
import { MINUTE_MS } from '../../supabase/functions/daily-pipeline/ist-time.ts';
import { tick, type TickOutcome } from '../../supabase/functions/daily-pipeline/tick.ts';
import type { Settings } from '../../supabase/functions/daily-pipeline/types.ts';
import { describeRun } from './editions.ts';

const SETTINGS_FILE = 'supabase/functions/.env';

/** The function's settings, with every official feed on if they name none. */
function liveSettings(): Settings {
  const saved = existsSync(SETTINGS_FILE) ? parseEnv(Deno.readTextFileSync(SETTINGS_FILE)) : {};
  const settings = { ...saved, ...Deno.env.toObject() };
  return feedsFromSettings(settings).length > 0 ? settings : { ...settings, FEEDS: 'all' };
}

function describeStep(done: TickOutcome): string {
  switch (done.step) {
    case 'poll':
      return [`New items in the feeds: ${done.newItems}`, ...done.problems].join('\n  ');
    case 'fetch':
      return [`Releases fetched: ${done.releases}`, ...done.problems].join('\n  ');
    case 'group':
      return `Releases grouped: ${done.releases}`;
    case 'rank':
      return `Stories ranked: ${done.stories}`;
    case 'write':
      return `Drafts written: ${done.drafts}`;
    case 'publish':
      return describeRun(done.day, done.report);
    case 'none':
      return done.reason;
  }
}

/** Takes every step that is due, and gives the reason for stopping. */
async function catchUp(database: ServiceClient, settings: Settings): Promise<string> {
  for (;;) {
    const done = await tick(database, settings, Date.now());
    if (done.step === 'none') return describeStep(done);
    console.error(describeStep(done));
  }
}

/** Stands in for the scheduler, which the local emulator lacks. */
export async function runLive(database: ServiceClient, { watch }: { watch: boolean }) {
  const settings = liveSettings();
  console.error(await catchUp(database, settings));
  while (watch) {
    await sleep(MINUTE_MS);
    await catchUp(database, settings).catch((error: unknown) =>
      console.error(`${reasonOf(error)} Trying again in a minute.`),
    );
  }
}
