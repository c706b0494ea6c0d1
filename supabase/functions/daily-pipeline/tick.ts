import { type ServiceClient, unwrap } from '../_shared/server/database.ts';
import { feedsFromSettings } from './collect/feeds.ts';
import { fetchItems } from './collect/fetch-items.ts';
import { type Collector, pollFeeds } from './collect/poll-feeds.ts';
import { databaseStore } from './edition/database-store.ts';
import {
  EDITION_FIRST_UNTIL_MS,
  editionAt,
  HURRY_AFTER_MS,
  publishingTime,
} from './edition/timetable.ts';
import { istStamp } from './ist-time.ts';
import type { Settings } from './types.ts';

/** One tick can die by chance. After this many in a row, the work itself is to blame. */
const INTERRUPTIONS_OF_A_STUCK_STEP = 2;

async function nextStep(collector: Collector, settings: Settings, interruptions: number) {
  const { database, now } = collector;
  const store = databaseStore(database);
  const edition = editionAt(now);
  const run = await store.openRun(edition);
  const ageMs = now - Date.parse(run.startedAt);
  const isHurried = ageMs >= HURRY_AFTER_MS;

  async function advance() {
    if (run.isPublished) return undefined;
    const { advanceEdition, openNewsroom } = await import('./edition/steps.ts');
    // With no settings, the built-in writer takes over from an operator's slow model.
    const done = await advanceEdition(edition, openNewsroom(store, isHurried ? {} : settings), {
      mayPublish: now >= publishingTime(edition.day),
      isStuck: interruptions >= INTERRUPTIONS_OF_A_STUCK_STEP,
    });
    if (done?.step !== 'publish') return done;
    unwrap(await database.rpc('prune_pipeline', { as_of: istStamp(now) }));
    return { step: done.step, day: edition.day, report: done.report };
  }

  const collect = async () => (await pollFeeds(collector)) ?? fetchItems(collector);
  return isHurried && ageMs < EDITION_FIRST_UNTIL_MS
    ? ((await advance()) ?? collect())
    : ((await collect()) ?? advance());
}

/** Does the one step that is most due at `now`. The scheduler calls it every minute. */
export async function tick(database: ServiceClient, settings: Settings, now: number) {
  const feeds = feedsFromSettings(settings);
  if (feeds.length === 0) return { step: 'none', reason: 'No feed is turned on.' } as const;

  const holder = crypto.randomUUID();
  const interruptions = unwrap(await database.rpc('take_pipeline_lease', { new_holder: holder }));
  if (interruptions === null) return { step: 'none', reason: 'Another tick is at work.' } as const;
  try {
    const done = await nextStep({ database, feeds, now }, settings, interruptions);
    return done ?? ({ step: 'none', reason: 'Nothing is due.' } as const);
  } finally {
    unwrap(await database.from('pipeline_lease').update({ holder: null }).eq('holder', holder));
  }
}

export type TickOutcome = Awaited<ReturnType<typeof tick>>;
