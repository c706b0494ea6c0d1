import * as z from 'zod/mini';
import { describeIssue } from '../../_shared/server/http.ts';
import type { Release } from '../types.ts';
import { findPublishedAt } from './published-at.ts';

/** Longer texts are cut: what a release decides comes first, and annexes follow. */
export const MAX_TEXT_CHARACTERS = 12_000;
const MAX_TITLE_CHARACTERS = 600;
export const MAX_URL_CHARACTERS = 1000;

/** Postgres stores neither a null character nor half of a surrogate pair. */
export const storable = (text: string, maxCharacters: number) =>
  text.replaceAll('\0', '').normalize().trim().slice(0, maxCharacters).toWellFormed();

export const oneLine = (text: string) => storable(text.replace(/\s+/g, ' '), MAX_TITLE_CHARACTERS);

export function isEnglish(text: string): boolean {
  const opening = text.slice(0, 2000);
  return (
    opening.replace(/[^a-z]/gi, '').length >= opening.replace(/[^\p{L}\p{M}]/gu, '').length / 2
  );
}

/** A source's name chooses its ranking rules, so "RBI." must not pass for some other source. */
const sourceName = (typed: string) =>
  oneLine(
    typed
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[^\p{L}\p{N} -]/gu, ''),
  );

const webAddress = z.url({ protocol: /^https?$/ }).check(z.maxLength(MAX_URL_CHARACTERS));
const filled = z.string().check(z.trim(), z.minLength(1, 'is empty'));

const fields = z.object({
  url: webAddress,
  title: filled,
  publishedAt: filled,
  source: filled,
  issuer: z.nullish(z.string()),
  text: filled,
});

/** The one gate for releases, from a feed or a file. Throws with the field at fault. */
export function parseRelease(input: unknown): Release {
  const parsed = fields.safeParse(input);
  if (!parsed.success) throw new Error(describeIssue(parsed.error));
  const { url, title, source, issuer, text } = parsed.data;
  const publishedAt = findPublishedAt(oneLine(parsed.data.publishedAt));
  if (!publishedAt) {
    throw new Error(
      `publishedAt: "${oneLine(parsed.data.publishedAt)}" is not a date such as 2026-08-13`,
    );
  }
  if (!isEnglish(title)) throw new Error('title: is not in English');
  if (!isEnglish(text)) throw new Error('text: is not in English');
  return {
    url,
    title: oneLine(title),
    publishedAt,
    source: sourceName(source),
    issuer: oneLine(issuer ?? ''),
    text: storable(text.replace(/\r\n?/g, '\n'), MAX_TEXT_CHARACTERS),
  };
}
