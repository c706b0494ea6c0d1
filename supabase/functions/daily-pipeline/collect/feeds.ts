import * as z from 'zod/mini';
import { describeIssue, HttpError } from '../../_shared/server/http.ts';
import { reasonOf } from '../failure.ts';
import type { Settings } from '../types.ts';
import { OFFICIAL_FEEDS } from './official-feeds.ts';

const filled = z.string().check(z.trim(), z.minLength(1));
const selector = z.optional(filled);

const feedSchema = z.strictObject({
  /** A regulator's or the court's name here has its releases ranked by that body's rules. */
  source: filled.check(z.toLowerCase()),
  url: z.url({ protocol: /^https?$/ }),
  issuer: z.optional(filled),
  /** For a web page in place of RSS or Atom. The other selectors apply within each `row`. */
  listing: z.optional(
    z.strictObject({
      row: filled,
      link: selector,
      title: selector,
      date: selector,
      body: selector,
      mayBeEmpty: z.optional(z.boolean()),
    }),
  ),
  /** Where things are on an item's own page. With no `body`, the main article is taken. */
  page: z.optional(
    z.strictObject({ body: selector, omit: selector, date: selector, issuer: selector }),
  ),
});

export type Feed = z.infer<typeof feedSchema>;

const MAX_EXTRA_FEEDS = 10;
const extraFeedsSchema = z.array(feedSchema).check(z.maxLength(MAX_EXTRA_FEEDS));

function officialFeeds(name: string): Feed[] {
  const feeds = OFFICIAL_FEEDS.filter(({ source }) => name === 'all' || name === source);
  if (feeds.length > 0) return feeds;
  const names = [...new Set(OFFICIAL_FEEDS.map(({ source }) => source))].join(', ');
  throw new HttpError(503, `FEEDS names "${name}". It takes "all", or any of: ${names}.`);
}

function extraFeeds(json: string): Feed[] {
  try {
    return extraFeedsSchema.parse(JSON.parse(json));
  } catch (error) {
    const reason = error instanceof z.core.$ZodError ? describeIssue(error) : reasonOf(error);
    throw new HttpError(503, `EXTRA_FEEDS is not a JSON list of feeds (${reason}).`);
  }
}

/** The feeds that the operator has turned on. There are none by default. */
export function feedsFromSettings(settings: Settings): Feed[] {
  const names = settings.FEEDS?.toLowerCase().match(/[^\s,;]+/g) ?? [];
  const feeds = [
    ...names.flatMap(officialFeeds),
    ...extraFeeds(settings.EXTRA_FEEDS?.trim() || '[]'),
  ];
  // The operator's entry for an address replaces the built-in one.
  return [...new Map(feeds.map((feed) => [feed.url, feed])).values()];
}
