import assert from 'node:assert/strict';
import { feedsFromSettings } from './feeds.ts';

const sources = (settings) => [...new Set(feedsFromSettings(settings).map(({ source }) => source))];

Deno.test('feeds are off until they are named, however the names are typed', () => {
  assert.deepEqual(sources({}), []);
  assert.deepEqual(sources({ FEEDS: ' ', EXTRA_FEEDS: ' ' }), []);
  assert.deepEqual(sources({ FEEDS: ' RBI, sebi;Sci ' }), ['rbi', 'sebi', 'sci']);
  assert.deepEqual(sources({ FEEDS: 'All' }), ['pib', 'rbi', 'sebi', 'nabard', 'sci']);
});

Deno.test("an operator's entry replaces the built-in one for its address", () => {
  const [{ url }] = feedsFromSettings({ FEEDS: 'nabard' });
  const mended = { source: 'nabard', url, listing: { row: 'li' } };
  assert.deepEqual(feedsFromSettings({ FEEDS: 'nabard', EXTRA_FEEDS: JSON.stringify([mended]) }), [
    mended,
  ]);
});

Deno.test('a wrong setting is named', () => {
  assert.throws(() => sources({ FEEDS: 'pib, rib' }), /FEEDS names "rib"/);
  assert.throws(() => sources({ EXTRA_FEEDS: '[{' }), /EXTRA_FEEDS is not a JSON list/);
  assert.throws(() => sources({ EXTRA_FEEDS: '[{"source":"a","url":"a.example"}]' }), /0\.url/);
});
