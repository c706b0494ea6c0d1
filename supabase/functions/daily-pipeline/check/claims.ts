import type { NewsEvent } from '../types.ts';
import { isAmong, takeDates } from './dates.ts';
import { figuresMissingFrom } from './figures.ts';

/** Returns a function that lists the dates and figures of a text that no release states. */
export function claimsMissingFrom(releases: NewsEvent['releases']): (text: string) => string[] {
  const sources = releases
    .map(({ title, text, publishedAt }) => `${title} | ${text} | ${publishedAt.slice(0, 10)}`)
    .join(' | ');
  const releaseYear = Number(releases[0].publishedAt.slice(0, 4));
  const stated = takeDates(sources).dates;
  const missingFigures = figuresMissingFrom(sources);
  return (text) => {
    const { dates, rest } = takeDates(text);
    const missingDates = dates.filter((date) => !isAmong(date, stated, releaseYear));
    return [...missingDates.map((date) => date.text), ...missingFigures(rest)];
  };
}
