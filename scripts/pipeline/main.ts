import { istDay } from '../../supabase/functions/_shared/study/days.ts';
import { databaseStore } from '../../supabase/functions/daily-pipeline/edition/database-store.ts';
import { deskFromSettings } from '../../supabase/functions/daily-pipeline/edition/desk.ts';
import { createRanker } from '../../supabase/functions/daily-pipeline/rank/ranker.ts';
import { main } from '../lib/main.ts';
import { connect } from './connect.ts';
import { editionsBetween, makeEditions, replayEditions } from './editions.ts';
import { memoryStore } from './memory-store.ts';
import { parseOptions, USAGE } from './options.ts';
import { readReleases } from './release-files.ts';

main(async () => {
  if (Deno.args.includes('--help')) return console.log(USAGE);
  const today = istDay(Date.now());
  const options = parseOptions(Deno.args, today);

  const releases = readReleases(options.from ?? 'samples');
  const editions = options.replay
    ? replayEditions(releases, today)
    : editionsBetween(options.first, options.last).map((edition) => ({
        ...edition,
        isSample: Boolean(options.samples),
      }));
  const entries = await makeEditions(editions, releases, {
    desk: deskFromSettings(Deno.env.toObject()),
    ranker: createRanker(),
    store: options['dry-run'] ? memoryStore() : databaseStore(await connect()),
  });
  if (options.json) console.log(JSON.stringify(entries, null, 2));
});
