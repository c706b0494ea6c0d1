import { Readability } from '@mozilla/readability';
import { countWords } from '../../_shared/study/layers.ts';
import type { Release } from '../types.ts';
import type { Feed } from './feeds.ts';
import { htmlAt, type PageElement, parsePage, textAt, textOf } from './html.ts';
import type { FeedItem } from './items.ts';
import { isPdf, pdfText } from './pdf.ts';
import { isTooOld, TOO_OLD } from './published-at.ts';
import { parseRelease } from './release.ts';
import type { Download } from './site.ts';

type Downloader = (url: string) => Promise<Download>;

interface Article {
  text: string;
  date?: string | null;
  issuer?: string;
}

/** Finding the article in a longer page would not fit in one step. */
const MAX_ARTICLE_BYTES = 300_000;
/** Less than this in a feed is a teaser for the page. */
const WORDS_OF_A_WHOLE_TEXT = 120;
/** Less than this on a page is a cover note for its PDF. */
const WORDS_OF_A_COVER_NOTE = 50;

/** SEBI shows a circular in a viewer, whose `file` parameter is the PDF's address. */
function embeddedPdf(page: PageElement, pageUrl: string): string | undefined {
  const source = page.querySelector(':is(iframe, embed)[src*=".pdf" i]')?.getAttribute('src');
  if (!source) return undefined;
  const viewer = new URL(source, pageUrl);
  return new URL(viewer.searchParams.get('file') ?? viewer, viewer).href;
}

function linkedPdf(html: string, pageUrl: string): string | undefined {
  const link = parsePage(html).querySelector('a[href*=".pdf" i]')?.getAttribute('href');
  return link ? new URL(link, pageUrl).href : undefined;
}

function bodyOf(page: PageElement, { body, omit }: Feed['page'] = {}): string {
  if (omit) page.querySelectorAll(omit).forEach((element) => element.remove());
  return (body && htmlAt(page, body)) || (new Readability(page).parse()?.content ?? '');
}

async function articleAt(address: string, feed: Feed, download: Downloader): Promise<Article> {
  const { url, content } = await download(address);
  if (await isPdf(content)) return { text: await pdfText(content) };

  const page = parsePage(await content.slice(0, MAX_ARTICLE_BYTES).text());
  const issuer = textAt(page, feed.page?.issuer);
  const date =
    textAt(page, feed.page?.date) ||
    page.querySelector('meta[property="article:published_time"]')?.getAttribute('content');

  let pdf = embeddedPdf(page, url);
  if (!pdf) {
    const body = bodyOf(page, feed.page);
    const text = textOf(body);
    pdf = countWords(text) < WORDS_OF_A_COVER_NOTE ? linkedPdf(body, url) : undefined;
    if (!pdf) return { issuer, date, text };
  }
  return { issuer, date, text: await pdfText((await download(pdf)).content) };
}

/** An item's release, with its text from the feed, its page or its PDF. */
export async function releaseOf(
  item: FeedItem,
  feed: Feed,
  download: Downloader,
  now: number,
): Promise<Release> {
  const given = textOf(item.html ?? '');
  const { text, date, issuer }: Article =
    countWords(given) >= WORDS_OF_A_WHOLE_TEXT || feed.listing?.body
      ? { text: given }
      : await articleAt(item.url, feed, download);

  // The day of collection is no stand-in: a wrong date would be taught as a fact.
  const publishedAt = item.published_at ?? date;
  if (!publishedAt) throw new Error('Neither the feed nor the page gives its date.');
  const release = parseRelease({
    ...item,
    publishedAt,
    source: feed.source,
    issuer: issuer || feed.issuer,
    text,
  });
  if (isTooOld(release.publishedAt, now)) throw new Error(`It is ${TOO_OLD}.`);
  return release;
}
