import { parseFeed } from 'feedsmith';
import { reasonOf } from '../failure.ts';
import type { Feed } from './feeds.ts';
import { htmlAt, parsePage, textAt, textOf, titleOf } from './html.ts';
import { oneLine } from './release.ts';

/** An item as its feed or listing gives it. Any part can be missing. */
export interface Entry {
  title: string;
  link?: string | null;
  date?: string;
  html?: string;
}

const MAX_ENTRIES = 300;

function listedEntries(html: string, listing: NonNullable<Feed['listing']>): Entry[] {
  const rows = [...parsePage(html).querySelectorAll(listing.row)];
  if (rows.length === 0 && !listing.mayBeEmpty) {
    throw new Error(`Nothing on the page matches "${listing.row}".`);
  }
  return rows.slice(0, MAX_ENTRIES).map((row) => {
    const anchor = row.querySelector(listing.link ?? 'a[href]') ?? row;
    return {
      link: anchor.getAttribute('href'),
      title: textAt(row, listing.title) || oneLine(textOf(anchor.innerHTML)),
      date: textAt(row, listing.date),
      html: listing.body && htmlAt(row, listing.body),
    };
  });
}

function syndicatedEntries(xml: string): Partial<Entry>[] {
  const { format, feed } = parseFeed(xml, { maxItems: MAX_ENTRIES });
  if (format === 'rss') {
    return (feed.items ?? []).map((item) => ({
      link: item.link ?? (item.guid?.isPermaLink === false ? undefined : item.guid?.value),
      title: item.title,
      date: item.pubDate ?? item.dc?.dates?.[0],
      html: item.content?.encoded ?? item.description,
    }));
  }
  if (format === 'atom') {
    return (feed.entries ?? []).map((entry) => ({
      link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
      title: entry.title?.value,
      date: entry.published ?? entry.updated,
      html: (entry.content ?? entry.summary)?.value,
    }));
  }
  throw new Error(`Its format is ${format}`);
}

/** The entries of an RSS feed, an Atom feed or a listing page. Throws if it is none of them. */
export function entriesOf(content: string, { listing }: Pick<Feed, 'listing'>): Entry[] {
  if (listing) return listedEntries(content, listing);
  if (/^\s*<(?:!doctype )?html/i.test(content)) throw new Error('It is an HTML page, not a feed.');
  try {
    return syndicatedEntries(content).map((entry) => ({
      ...entry,
      title: titleOf(entry.title ?? ''),
    }));
  } catch (cause) {
    throw new Error(`It is not well-formed RSS or Atom: ${reasonOf(cause)}.`, { cause });
  }
}
