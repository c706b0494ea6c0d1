import { Chrono, configuration } from 'chrono-node/en';
import { DAY_MS } from '../../_shared/study/days.ts';
import { istStamp } from '../ist-time.ts';

const IST_OFFSET_MINUTES = 330;
const dayFirst = new Chrono(configuration.createConfiguration(true, true));

/**
 * The first full date in a text, as an IST stamp. A time with no zone is IST, and 03/04 is 3 April.
 * A date with no time counts as the end of its day, so that no edition can use it too early.
 */
export function findPublishedAt(text: string): string | undefined {
  const found = dayFirst
    .parse(text.replace(/\s+/g, ' '), { timezone: IST_OFFSET_MINUTES })
    .find(({ start }) => start.isCertain('year') && start.isCertain('day'))?.start;
  if (!found) return undefined;
  const stamp = istStamp(found.date().getTime());
  return found.isCertain('hour') ? stamp : `${stamp.slice(0, 10)}T23:59:00+05:30`;
}

/** A site can list a text weeks after its date, and it is still worth collecting. */
const MAX_AGE_DAYS = 60;

export const TOO_OLD = `over ${MAX_AGE_DAYS} days old`;

export const isTooOld = (publishedAt: string, now: number) =>
  Date.parse(publishedAt) < now - MAX_AGE_DAYS * DAY_MS;
