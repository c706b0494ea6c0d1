import type { Feed } from '../collect/feeds.ts';
import { OFFICIAL_FEEDS } from '../collect/official-feeds.ts';
import type { Release } from '../types.ts';

type Page = string | (() => Response | Promise<Response>);

/** A web site on loopback. Pages are found by path and query, and can be added at any time. */
export function serveSite(pages: Record<string, Page> = {}) {
  const requests: string[] = [];
  const closing = new AbortController();
  const server = Deno.serve(
    { hostname: '127.0.0.1', port: 0, signal: closing.signal, onListen() {} },
    (request) => {
      const { pathname, search } = new URL(request.url);
      requests.push(pathname + search);
      const page = pages[pathname + search] ?? (() => new Response(null, { status: 404 }));
      return typeof page === 'string' ? new Response(page) : page();
    },
  );
  return {
    origin: `http://127.0.0.1:${server.addr.port}`,
    pages,
    requests,
    [Symbol.dispose]: () => closing.abort(),
  };
}

/** The settings of the official feed whose address holds `part`, for a look-alike at `url`. */
export function lookAlike(part: string, url: string): Feed {
  const official = OFFICIAL_FEEDS.find((feed) => feed.url.includes(part));
  if (!official) throw new Error(`No official feed has "${part}" in its address.`);
  return { ...official, url };
}

const escaped = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

export const paragraphs = (text: string) =>
  text
    .split(/\n+/)
    .map((line) => `<p><span>${escaped(line)}</span></p>`)
    .join('');

export function rss(items: Record<string, string>[]): string {
  const fieldsOf = (item: object) =>
    Object.entries(item)
      .map(([tag, value]) => `<${tag}><![CDATA[${value}]]></${tag}>`)
      .join('');
  const entries = items.map((item) => `<item>${fieldsOf(item)}</item>`).join('');
  return `<?xml version="1.0"?><rss version="2.0"><channel><title>News</title>${entries}</channel></rss>`;
}

/** Menus that bring a page up to the 75 KB of a real one. */
const MENUS = `<ul>${'<li><a href="/index.aspx" class="menu-link">Another part of the site</a></li>'.repeat(900)}</ul>`;

/** As PIB prints it: `01 OCT 2026 2:31PM`. */
function pibDate(stamp: string): string {
  const clock = new Date(`${stamp.slice(0, 19)}Z`);
  const time = clock.toLocaleTimeString('en-US', { timeZone: 'UTC', timeStyle: 'short' });
  return `${clock.toUTCString().slice(5, 16).toUpperCase()} ${time.replace(/\s/, '')}`;
}

export const pibPath = (id: number) => `/PressReleasePage.aspx?PRID=${id}&reg=3&lang=1`;

const pibPage = ({ issuer, title, publishedAt, text }: Release) => `<html><body>${MENUS}
  <div class="innner-page-main-about-us-content-right-part">
    <div class="MinistryNameSubhead">${escaped(issuer)}</div><h2 id="Titleh2">${escaped(title)}</h2>
    <div class="ReleaseDateSubHeaddateTime">प्रविष्टि तिथि: ${pibDate(publishedAt)} by PIB Delhi</div>
    ${paragraphs(text)}<span id="ReleaseId">(Release ID: 7)</span><span id="lblViews">Visitors: 9</span>
  </div></body></html>`;

/** A feed at `/feed` that gives titles and links only, as PIB's does, and a page for each release. */
export const pibPages = (releases: Release[]): Record<string, Page> => ({
  '/feed': rss(
    releases.map(({ title }, id) => ({ title, link: `/PressReleaseIframePage.aspx?PRID=${id}` })),
  ),
  ...Object.fromEntries(releases.map((release, id) => [pibPath(id), pibPage(release)])),
});

/** A PDF with 50 lines to a page. It needs no cross-reference table, which readers rebuild. */
export function pdfOf(lines: string[]): string {
  const pages = [...Map.groupBy(lines, (_, at) => Math.floor(at / 50)).values()];
  const font = '<< /Font << /F1 << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >> >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, at) => `${3 + 2 * at} 0 R`).join(' ')}] >>`,
    ...pages.flatMap((page, at) => {
      const drawing = `BT /F1 9 Tf 14 TL 30 800 Td ${page.map((line) => `(${line.replace(/[^\w .,%-]/g, '')}) '`).join(' ')} ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources ${font} /Contents ${4 + 2 * at} 0 R >>`,
        `<< /Length ${drawing.length} >>\nstream\n${drawing}\nendstream`,
      ];
    }),
  ];
  const body = objects.map((object, at) => `${at + 1} 0 obj\n${object}\nendobj\n`).join('');
  return `%PDF-1.4\n${body}trailer\n<< /Root 1 0 R >>\n%%EOF`;
}
