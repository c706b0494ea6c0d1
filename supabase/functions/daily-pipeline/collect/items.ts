import { noiseReason } from '../rank/noise.ts';
import { tally } from '../words.ts';
import { entriesOf, type Entry } from './entries.ts';
import type { Feed } from './feeds.ts';
import { findPublishedAt, isTooOld, TOO_OLD } from './published-at.ts';
import { isEnglish, MAX_URL_CHARACTERS, storable } from './release.ts';
import { addressOf, isOnSite } from './site.ts';

/** An entry that is worth fetching. */
export interface FeedItem {
  url: string;
  title: string;
  published_at: string | null;
  html: string | null;
}

const MAX_HTML_CHARACTERS = 100_000;

function itemOrReason(
  { link, title, date, html }: Entry,
  feed: Feed,
  now: number,
): FeedItem | string {
  const url = addressOf(link ?? '', feed.url);
  if (!title || !url || url.href.length > MAX_URL_CHARACTERS) return 'no usable title or link';
  if (!isOnSite(url, feed)) return "link off the feed's site";
  if (!isEnglish(title)) return 'not in English';
  const publishedAt = findPublishedAt(date ?? '');
  if (publishedAt && isTooOld(publishedAt, now)) return TOO_OLD;
  // Noise stops here, so that an order against a private person is never even stored.
  return (
    noiseReason({ url: url.href, title, source: feed.source }) ?? {
      url: url.href,
      title,
      published_at: publishedAt ?? null,
      html: html ? storable(html, MAX_HTML_CHARACTERS) : null,
    }
  );
}

/** Sorts a feed's content into the items to fetch and a count of the rest, by reason. */
export function itemsOf(content: string, feed: Feed, now: number) {
  const entries = entriesOf(content, feed);
  if (!isEnglish(entries.map(({ title }) => title).join(' ')))
    throw new Error('It is not in English.');
  const sorted = entries.map((entry) => itemOrReason(entry, feed, now));
  return {
    items: sorted.filter((item) => typeof item !== 'string'),
    skipped: Object.fromEntries(tally(sorted.filter((reason) => typeof reason === 'string'))),
  };
}
