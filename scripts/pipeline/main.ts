import { istDay } from '../../supabase/functions/_shared/study/days.ts';
import { databaseStore } from '../../supabase/functions/daily-pipeline/edition/database-store.ts';
import { openNewsroom } from '../../supabase/functions/daily-pipeline/edition/steps.ts';
import { main } from '../lib/main.ts';
import { connect } from './connect.ts';
import { editionsBetween, makeEditions, replayEditions } from './editions.ts';
import { runLive } from './live.ts';
import { memoryStore } from './memory-store.ts';
import { parseOptions, USAGE } from './options.ts';
import { readReleases } from './release-files.ts';

main(async () => {
  if (Deno.args.includes('--help')) return console.log(USAGE);
  const today = istDay(Date.now());
  const options = parseOptions(Deno.args, today);
  if (options.live) return runLive(await connect(), { watch: Boolean(options.watch) });

  const releases = readReleases(options.from ?? 'samples');
  const editions = options.replay
    ? replayEditions(releases, today)
    : editionsBetween(options.first, options.last).map((edition) => ({
        ...edition,
        isSample: Boolean(options.samples),
      }));
  const store = options['dry-run'] ? memoryStore() : databaseStore(await connect());
  const entries = await makeEditions(editions, releases, openNewsroom(store, Deno.env.toObject()));
  if (options.json) console.log(JSON.stringify(entries, null, 2));
});
