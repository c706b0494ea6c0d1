import { type ServiceClient, unwrap } from '../../_shared/server/database.ts';
import { reasonOf } from '../failure.ts';
import { istStamp, MINUTE_MS } from '../ist-time.ts';
import { type StepBudget, stepBudget } from '../step-budget.ts';
import type { Feed } from './feeds.ts';
import { download } from './site.ts';

export interface Collector {
  database: ServiceClient;
  feeds: Feed[];
  now: number;
}

const POLL_INTERVAL_MS = 30 * MINUTE_MS;

async function poll(feed: Feed, { database, now }: Collector, budget: StepBudget) {
  try {
    const { content } = await budget.waitFor(download(feed.url, feed));
    // Loaded on use: the parsers cost a cold worker a fifth of a second, and most ticks are idle.
    const { itemsOf } = await import('./items.ts');
    const { items, skipped } = itemsOf(await content.text(), feed, now);
    const queued = { feed: feed.url, seen_at: istStamp(now), next_try_at: istStamp(now) };
    const rows = items.map((item) => ({ ...item, ...queued }));
    const added = await database
      .from('feed_items')
      .upsert(rows, { ignoreDuplicates: true })
      .select('url');
    return { new_items: unwrap(added).length, skipped, problem: null };
  } catch (error) {
    return { new_items: 0, skipped: {}, problem: reasonOf(error) };
  }
}

/** Queues the new items of feeds that have not been read this half hour. Undefined if all have. */
export async function pollFeeds(collector: Collector) {
  const { database, feeds, now } = collector;
  const polls = () => database.from('feed_polls');
  const halfHour = istStamp(now - (now % POLL_INTERVAL_MS));
  const polled = unwrap(await polls().select('feed').eq('half_hour', halfHour));
  const due = feeds.filter(({ url }) => !polled.some(({ feed }) => feed === url));
  if (due.length === 0) return undefined;

  const budget = stepBudget();
  const problems: string[] = [];
  let newItems = 0;
  for (const feed of due) {
    // Recorded first, so that a feed that kills its step can't hold up the others.
    const key = { feed: feed.url, half_hour: halfHour };
    unwrap(await polls().upsert({ ...key, problem: 'The step was cut off.' }));
    const outcome = await poll(feed, collector, budget);
    unwrap(await polls().update(outcome).match(key));
    newItems += outcome.new_items;
    if (outcome.problem) problems.push(`${feed.url}: ${outcome.problem}`);
    if (budget.isSpent()) break;
  }
  return { step: 'poll', newItems, problems } as const;
}
