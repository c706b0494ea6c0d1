import { parseRelease } from '../collect/release.ts';
import type { Release } from '../types.ts';

let made = 0;

export const aRelease = (fields: Partial<Release> = {}): Release => ({
  url: `https://example.org/${made++}`,
  title: 'A notice',
  publishedAt: '2026-03-09T12:00:00+05:30',
  source: 'pib',
  issuer: 'A ministry',
  text: fields.title ?? 'Its text.',
  ...fields,
});

export const SAMPLES = Deno.readTextFileSync('samples/releases.jsonl')
  .trim()
  .split('\n')
  .map((line) => parseRelease(JSON.parse(line)));

export const samplesFrom = (source: string, count: number, publishedAt?: string): Release[] =>
  SAMPLES.filter((sample) => sample.source === source)
    .slice(0, count)
    .map((sample) => ({ ...sample, publishedAt: publishedAt ?? sample.publishedAt }));
