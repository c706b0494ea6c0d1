import assert from 'node:assert/strict';
import { aRelease } from '../testing/releases.ts';
import { lookAlike, paragraphs, pdfOf, pibPages, pibPath, serveSite } from '../testing/sites.ts';
import { releaseOf } from './article.ts';
import { download } from './site.ts';

const LONG_TEXT = 'Lenders must tell each borrower the full yearly cost of a loan, in writing. '
  .repeat(12)
  .trim();

function fetched(site, source, path, fields = {}) {
  const feed = lookAlike(source, `${site.origin}/feed`);
  const item = {
    url: site.origin + path,
    title: 'A rule',
    published_at: '2026-03-09T06:30:00+00:00',
    html: null,
    ...fields,
  };
  return releaseOf(item, feed, (url) => download(url, feed), Date.parse('2026-03-10'));
}

Deno.test("PIB's page gives the date, the ministry and the text alone", async () => {
  const release = aRelease({
    title: 'A rule',
    publishedAt: '2026-03-09T14:31:00+05:30',
    text: 'First.\nSecond.',
  });
  using site = serveSite(pibPages([release]));
  assert.deepEqual(await fetched(site, 'pib', pibPath(0), { published_at: null }), {
    ...release,
    url: site.origin + pibPath(0),
  });
});

Deno.test(
  'a whole text in the feed is used, and a teaser leads to the article on the page',
  async () => {
    using site = serveSite({
      '/a': `<html><body><nav><a href="/">Home</a></nav><article>${paragraphs(LONG_TEXT)}</article></body></html>`,
    });
    assert.equal(
      (await fetched(site, 'rbi', '/a', { html: paragraphs(LONG_TEXT) })).text,
      LONG_TEXT,
    );
    assert.deepEqual(site.requests, []);
    const { text, issuer, publishedAt } = await fetched(site, 'rbi', '/a', {
      html: 'Lenders must…',
    });
    assert.deepEqual(
      [text, issuer, publishedAt],
      [LONG_TEXT, 'Reserve Bank of India', '2026-03-09T12:00:00+05:30'],
    );
  },
);

Deno.test('a PDF is read when it is the link, in a viewer, or behind a cover note', async () => {
  using site = serveSite({
    '/c.pdf': pdfOf(['The limit is 25 crore.', 'It applies from April.']),
    '/viewer': '<html><body><iframe src="web/?file=/c.pdf"></iframe></body></html>',
    '/note':
      '<html><body><p>The circular is <a href="c.pdf">attached</a> for all lenders.</p></body></html>',
  });
  for (const path of ['/c.pdf', '/viewer', '/note']) {
    assert.equal(
      (await fetched(site, 'sebi', path)).text,
      'The limit is 25 crore.\nIt applies from April.',
    );
  }
});

Deno.test("an item that can't be trusted or read says why", async () => {
  using elsewhere = serveSite();
  using site = serveSite({
    ...pibPages([
      aRelease({ text: 'मंत्रिमंडल ने नई योजना को मंजूरी दी' }),
      aRelease({ publishedAt: '2024-01-01T10:00:00+05:30' }),
    ]),
    '/undated': paragraphs(LONG_TEXT),
    '/away': `<iframe src="web/?file=${elsewhere.origin}/c.pdf"></iframe>`,
    '/scan.pdf': pdfOf(['']),
    '/torn.pdf': '%PDF-1.4 and no more',
  });
  const undated = { published_at: null };
  await assert.rejects(fetched(site, 'pib', pibPath(0), undated), /not in English/);
  await assert.rejects(fetched(site, 'pib', pibPath(1), undated), /over 60 days old/);
  await assert.rejects(fetched(site, 'pib', '/undated', undated), /gives its date/);
  await assert.rejects(fetched(site, 'sebi', '/away'), /off the feed's site/);
  await assert.rejects(fetched(site, 'sebi', '/scan.pdf'), /text: is empty/);
  await assert.rejects(fetched(site, 'sebi', '/torn.pdf'), /Invalid PDF/);
  assert.deepEqual(elsewhere.requests, []);
});
