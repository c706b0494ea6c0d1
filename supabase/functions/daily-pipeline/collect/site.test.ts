import assert from 'node:assert/strict';
import { serveSite } from '../testing/sites.ts';
import { addressOf, download, isOnSite } from './site.ts';

const get = (site, path, timeoutMs) =>
  download(site.origin + path, { url: site.origin }, timeoutMs);
const redirectTo = (location) => () => new Response(null, { status: 302, headers: { location } });

Deno.test("a feed's site is its host, with or without www, and the hosts under it", () => {
  const onSite = (url) => isOnSite(new URL(url), { url: 'https://www.bank.example/feed' });
  for (const url of [
    'http://bank.example/a',
    'https://WWW.bank.example',
    'https://docs.bank.example/a.pdf',
  ]) {
    assert.ok(onSite(url), url);
  }
  for (const url of [
    'https://mybank.example',
    'https://bank.example.other.example',
    'https://bank.example@other.example',
    'https://bank.example:8443',
    'ftp://bank.example',
    'javascript:void(0)',
  ]) {
    assert.ok(!onSite(url), url);
  }
});

Deno.test('links are mended into one address for each release', () => {
  const address = (link) => addressOf(link, 'https://www.a.example/news/feed')?.href;
  assert.equal(address(' item?id=1\n'), 'https://www.a.example/news/item?id=1');
  assert.equal(address('http://www.a.example/x'), 'https://www.a.example/x');
  assert.equal(address('https://www.a.example/https://www.a.example/x'), 'https://www.a.example/x');
  assert.equal(address('https://www.a.examplehttps://www.a.example/x'), 'https://www.a.example/x');
  for (const link of [
    'https://a.example/PressReleaseIframePage.aspx?PRID=5',
    '/PressReleasePage.aspx?PRID=5',
  ]) {
    assert.equal(address(link), 'https://www.a.example/PressReleasePage.aspx?PRID=5&reg=3&lang=1');
  }
  assert.equal(address(' '), undefined);
  assert.equal(address('https://'), undefined);
});

Deno.test('redirects are followed on the site only, and not for ever', async () => {
  using elsewhere = serveSite();
  using site = serveSite({
    '/old': redirectTo('/new'),
    '/new': 'here',
    '/loop': redirectTo('/loop'),
    '/hop': redirectTo('/away'),
    '/away': redirectTo(elsewhere.origin),
  });
  const { url, content } = await get(site, '/old');
  assert.deepEqual([url, await content.text()], [`${site.origin}/new`, 'here']);
  await assert.rejects(get(site, '/loop'), /redirects more than 4 times/);
  await assert.rejects(get(site, '/hop'), /leads off the feed's site/);
  assert.deepEqual(elsewhere.requests, []);
});

Deno.test('a site that is silent, stalls or sends too much is given up', async () => {
  using site = serveSite({
    '/silent': () => new Promise(() => {}),
    '/stalls': () =>
      new Response(new ReadableStream({ start: (body) => body.enqueue(new Uint8Array(9)) })),
    '/endless': () =>
      new Response(new ReadableStream({ pull: (body) => body.enqueue(new Uint8Array(1e6)) })),
  });
  await assert.rejects(get(site, '/silent', 50), /took over 0.05 s/);
  await assert.rejects(get(site, '/stalls', 50), /took over 0.05 s/);
  await assert.rejects(get(site, '/endless'), /over 8 MB/);
});
