import { unwrap } from '../../_shared/server/database.ts';
import { databaseStore } from '../edition/database-store.ts';
import { reasonOf } from '../failure.ts';
import { istStamp, MINUTE_MS } from '../ist-time.ts';
import { stepBudget } from '../step-budget.ts';
import type { Collector } from './poll-feeds.ts';
import { download } from './site.ts';

const MAX_ITEMS_PER_STEP = 12;

/** The wait after each failed try. After the last, the item is given up. */
const RETRY_MINUTES = [10, 60, 360];

/** Turns queued items into stored releases. Undefined if none is due. */
export async function fetchItems({ database, feeds, now }: Collector) {
  const items = () => database.from('feed_items');
  const due = unwrap(
    await items()
      .select()
      .lte('next_try_at', istStamp(now))
      .order('tries')
      .order('next_try_at')
      .limit(MAX_ITEMS_PER_STEP),
  );
  if (due.length === 0) return undefined;

  const { releaseOf } = await import('./article.ts');
  const budget = stepBudget();
  const problems: string[] = [];
  let releases = 0;
  for (const item of due) {
    const record = async (change: Partial<typeof item>) =>
      unwrap(await budget.waitFor(items().update(change).eq('url', item.url)));
    const closed = { next_try_at: null, html: null };

    // The try is counted first, so that an item that kills its step is given up like any other.
    const wait = RETRY_MINUTES[item.tries];
    const nextTry = wait ? { next_try_at: istStamp(now + wait * MINUTE_MS) } : closed;
    await record({ ...nextTry, tries: item.tries + 1, problem: 'The step was cut off.' });
    try {
      const feed = feeds.find(({ url }) => url === item.feed);
      if (!feed) throw new Error('Its feed has been turned off.');
      const release = await releaseOf(
        item,
        feed,
        (url) => budget.waitFor(download(url, feed)),
        now,
      );
      await budget.waitFor(
        databaseStore(database).addReleases([{ ...release, listedAt: item.seen_at }], false),
      );
      await record({ ...closed, problem: null });
      releases += 1;
    } catch (error) {
      await record({ problem: reasonOf(error) });
      problems.push(`${item.url}: ${reasonOf(error)}`);
    }
    if (budget.isSpent()) break;
  }
  return { step: 'fetch', releases, problems } as const;
}
