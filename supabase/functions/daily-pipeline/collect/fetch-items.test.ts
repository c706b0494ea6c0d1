import assert from 'node:assert/strict';
import { MINUTE_MS } from '../ist-time.ts';
import { database, emptyPipeline, rowsOf } from '../testing/database.ts';
import { aRelease } from '../testing/releases.ts';
import { lookAlike, pibPages, pibPath, serveSite } from '../testing/sites.ts';
import { fetchItems } from './fetch-items.ts';
import { pollFeeds } from './poll-feeds.ts';

const after = (minutes, site) => ({
  database,
  feeds: [lookAlike('RssMain', `${site.origin}/feed`)],
  now: Date.parse('2026-03-09T13:00:00+05:30') + minutes * MINUTE_MS,
});

Deno.test.beforeEach(emptyPipeline);
Deno.test.afterAll(emptyPipeline);

Deno.test('a feed is read each half hour, and only its new links are queued', async () => {
  using site = serveSite(pibPages([aRelease()]));
  assert.equal((await pollFeeds(after(0, site))).newItems, 1);
  Object.assign(site.pages, pibPages([aRelease(), aRelease(), aRelease()]));
  assert.equal(await pollFeeds(after(29, site)), undefined);
  assert.equal((await pollFeeds(after(30, site))).newItems, 2);
  Object.assign(site.pages, pibPages([]));
  assert.deepEqual(await pollFeeds(after(60, site)), { step: 'poll', newItems: 0, problems: [] });
});

Deno.test(
  'a failing page is tried four times over seven hours, and holds up no other',
  async () => {
    using site = serveSite({
      ...pibPages([aRelease(), aRelease()]),
      [pibPath(0)]: () => new Response(null, { status: 500 }),
    });
    await pollFeeds(after(0, site));
    const tries = [];
    for (const minutes of [1, 2, 11, 70, 71, 431, 5000]) {
      await fetchItems(after(minutes, site));
      tries.push(site.requests.filter((path) => path === pibPath(0)).length);
    }
    assert.deepEqual(tries.slice(1), [1, 2, 2, 3, 4, 4]);
    assert.equal((await rowsOf('source_events')).length, 1);
    assert.deepEqual(
      (await rowsOf('feed_items')).flatMap(({ problem }) => problem ?? []),
      ['The site answered 500.'],
    );
  },
);

Deno.test(
  'markup, quotes and odd characters in a feed are stored as the text they are',
  async () => {
    const text = `<img src=x onerror=run()> '); drop table topics; -- \\u0000 {"a":1}`;
    using site = serveSite(pibPages([aRelease({ title: `${text}\0`, text })]));
    await pollFeeds(after(0, site));
    await fetchItems(after(1, site));
    const [{ title, body }] = await rowsOf('source_events');
    assert.deepEqual([title, body], [text, text]);
  },
);
