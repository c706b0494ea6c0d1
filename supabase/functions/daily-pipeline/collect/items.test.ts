import assert from 'node:assert/strict';
import { lookAlike, rss } from '../testing/sites.ts';
import { itemsOf } from './items.ts';

const SITE = 'https://site.example';
const read = (feed, content) =>
  itemsOf(content, lookAlike(feed, `${SITE}/feed`), Date.parse('2026-10-05'));

Deno.test('RSS with a byte-order mark, entities in titles and Indian dates', () => {
  const dates = {
    'Fri, 02 Oct 2026 17:05:00': '2026-10-02T17:05:00+05:30',
    'Fri, 02 Oct 2026 20:05:00 GMT': '2026-10-03T01:35:00+05:30',
    '30 Sep, 2026 +0530': '2026-09-30T23:59:00+05:30',
    soon: null,
  };
  const entries = Object.keys(dates).map((pubDate, id) => ({
    title: 'New <i>limit</i> of &#8377;5 lakh',
    link: `/${id}`,
    pubDate,
  }));
  const { items } = read('rbi', `\uFEFF${rss(entries)}`);
  assert.deepEqual(
    items.map((item) => item.published_at),
    Object.values(dates),
  );
  assert.equal(items[0].title, 'New limit of ₹5 lakh');
});

Deno.test('Atom', () => {
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title><entry><title>A rule</title>
    <link rel="edit" href="/edit"/><link href="/rule"/><updated>2026-10-01T06:30:00Z</updated>
    <content type="html">&lt;p>Its text&lt;/p></content></entry></feed>`;
  assert.deepEqual(read('rbi', atom).items, [
    {
      url: `${SITE}/rule`,
      title: 'A rule',
      published_at: '2026-10-01T12:00:00+05:30',
      html: '<p>Its text</p>',
    },
  ]);
});

Deno.test('entries that need no fetching are counted by reason', () => {
  const { items, skipped } = read(
    'sebi',
    rss([
      { title: 'Shorter settlement for bonds', link: '/kept' },
      { title: 'Adjudication order in the matter of a trader', link: '/a' },
      { title: 'A notice', link: '/enforcement/b' },
      { title: 'निवेशकों के लिए सूचना', link: '/c' },
      { title: 'An old rule', link: '/d', pubDate: '1 Jan 2026' },
      { title: 'A rule elsewhere', link: 'https://other.example/e' },
      { title: 'A script', link: 'javascript:void(0)' },
      { title: 'No link' },
    ]),
  );
  assert.deepEqual(
    items.map(({ url }) => url),
    [`${SITE}/kept`],
  );
  assert.deepEqual(skipped, {
    'enforcement against a named party': 2,
    'not in English': 1,
    'over 60 days old': 1,
    "link off the feed's site": 2,
    'no usable title or link': 1,
  });
});

Deno.test("listing pages are read by each official source's selectors", () => {
  const pib =
    '<div class="content-area"><a href="/PressReleasePage.aspx?PRID=4">A scheme </a></div>';
  assert.deepEqual(read('allRel', pib).items, [
    {
      url: `${SITE}/PressReleasePage.aspx?PRID=4&reg=3&lang=1`,
      title: 'A scheme',
      published_at: null,
      html: null,
    },
  ]);
  const nabard =
    '<div class="circulars_row"><div class="circulars_date">01 October 2026</div><a href="c.pdf">Refinance</a></div>';
  assert.deepEqual(read('nabard', nabard).items, [
    {
      url: `${SITE}/c.pdf`,
      title: 'Refinance',
      published_at: '2026-10-01T23:59:00+05:30',
      html: null,
    },
  ]);
  const court = `<table><tr><th>Date</th></tr><tr><td>1</td><td>03-09-2026</td><td>A v. State</td>
    <td>On bail</td><td>The summary <a href="/view-pdf/?diary_no=1"></a></td></tr></table>`;
  const [judgment, ...others] = read('sci', court).items;
  assert.deepEqual(
    [judgment.title, judgment.published_at, others],
    ['A v. State', '2026-09-03T23:59:00+05:30', []],
  );
  assert.match(judgment.html, /On bail.*The summary/);
});

Deno.test(
  "a listing with no rows is a fault, except PIB's list of a day that has just begun",
  () => {
    assert.throws(
      () => read('nabard', '<p>A new design</p>'),
      /Nothing on the page matches ".circulars_row"/,
    );
    assert.deepEqual(read('allRel', '<div class="content-area"></div>').items, []);
  },
);
