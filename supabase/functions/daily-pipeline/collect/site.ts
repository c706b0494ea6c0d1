import type { Feed } from './feeds.ts';

const MAX_REDIRECTS = 4;
const MAX_MEGABYTES = 8;
const TIMEOUT_MS = 15_000;

const siteOf = ({ host }: URL) => host.replace(/^www\./, '');

/** A feed's site is its host, with or without `www`, and the hosts under it. */
export function isOnSite(url: URL, feed: Pick<Feed, 'url'>): boolean {
  return /^https?:$/.test(url.protocol) && `.${url.host}`.endsWith(`.${siteOf(new URL(feed.url))}`);
}

/** The address at which a link's release is read and cited. Null if the link is no address. */
export function addressOf(link: string, pageUrl: string): URL | null {
  // SEBI's feed can put its host in front of a whole address.
  const url = URL.parse(link.trim().replace(/^https?:\/\/[^/]+?\/?(?=https?:\/\/)/, ''), pageUrl);
  if (!url || !link.trim()) return null;
  if (url.protocol === 'http:' && pageUrl.startsWith('https:')) url.protocol = 'https:';

  // PIB links one release under several pages, and only this one is sure to be in English.
  const releaseId = /^\/PressRele\w+\.aspx\?PRID=(\d+)/i.exec(url.pathname + url.search)?.[1];
  return releaseId && isOnSite(url, { url: pageUrl })
    ? new URL(`/PressReleasePage.aspx?PRID=${releaseId}&reg=3&lang=1`, pageUrl)
    : url;
}

export interface Download {
  /** Where the redirects ended. */
  url: string;
  content: Blob;
}

async function contentOf(response: Response): Promise<Blob> {
  const chunks: Uint8Array<ArrayBuffer>[] = [];
  let bytesLeft = MAX_MEGABYTES * 1e6;
  for await (const chunk of response.body ?? []) {
    bytesLeft -= chunk.length;
    if (bytesLeft < 0) throw new Error(`It is over ${MAX_MEGABYTES} MB.`);
    chunks.push(chunk);
  }
  return new Blob(chunks);
}

async function follow(url: URL, feed: Pick<Feed, 'url'>, signal: AbortSignal): Promise<Download> {
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    if (!isOnSite(url, feed)) throw new Error(`It leads off the feed's site, to ${url.origin}.`);
    const response = await fetch(url, {
      redirect: 'manual',
      signal,
      headers: {
        'accept-language': 'en-IN, en',
        'user-agent': 'Mozilla/5.0 (compatible; ExamCurrentAffairs/1.0)',
      },
    });
    if (response.ok) return { url: url.href, content: await contentOf(response) };
    await response.body?.cancel();
    const location = response.status < 400 && response.headers.get('location');
    if (!location) throw new Error(`The site answered ${response.status}.`);
    url = new URL(location, url);
  }
  throw new Error(`It redirects more than ${MAX_REDIRECTS} times.`);
}

/** Downloads from the feed's own site only, within the limits of time and size. */
export async function download(url: string, feed: Pick<Feed, 'url'>, timeoutMs = TIMEOUT_MS) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await follow(new URL(url), feed, signal);
  } catch (cause) {
    throw signal.aborted ? new Error(`It took over ${timeoutMs / 1000} s.`, { cause }) : cause;
  }
}
