import { countWords } from '../../../_shared/study/layers.ts';
import { namesIn, PROPER_NAME } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Story } from '../story/story.ts';
import { subjectOf } from '../story/subject.ts';
import { introduce } from '../text/abbreviations.ts';
import { mentions } from '../text/patterns.ts';
import { capitalise, keywords, withoutThe } from '../text/words.ts';
import { filled, tells } from './blank.ts';
import type { Point } from './points.ts';
import { sizesIn } from './sizes.ts';

const LONGEST_TITLE_WORDS = 10;
const OF_INDIA = /(?<!-)\bIndia\b/;

function namesItsSubject(point: Point, story: Story): boolean {
  const { abbreviations, citation, matter, subjectWords } = story;
  if (point.claim.isStanding) return true;
  if (citation) return false;
  const { label } = point.claim;
  const text = introduce(filled(point, '_'), abbreviations);
  if (label) return mentions(text, label);
  if (namesIn(text, abbreviations).length > 0 || (matter && mentions(text, matter))) return true;
  if (matter && !PROPER_NAME.test(text) && !OF_INDIA.test(text)) return false;
  const shared = subjectWords.intersection(keywords(text)).size;
  const anchors = shared + Number(PROPER_NAME.test(text)) + 2 * Number(OF_INDIA.test(text));
  return unnamedIn(text).length === 0 && anchors >= 2;
}

/** A test mixes topics. This is the line that says what a question is about, unless its own words do. */
export function captionFor(points: Point[], story: Story): string | undefined {
  const { citation, title } = story;
  if (points.every((point) => namesItsSubject(point, story))) return undefined;
  const news = points.filter(({ claim }) => !claim.isStanding);
  const [label, ...others] = new Set(news.map(({ claim }) => claim.label));
  const isInTitle = label && mentions(title, label) && countWords(title) <= LONGEST_TITLE_WORDS;
  // A figure in the title may be the answer to the topic's other question.
  const captions = [
    citation,
    others.length === 0 && !isInTitle && label,
    sizesIn(title).length === 0 && title,
    label,
    subjectOf(story),
  ];
  const caption = captions.find((text) => text && !news.some((point) => tells(text, point)));
  if (caption) return capitalise(withoutThe(caption));
  return news.some((point) => unnamedIn(filled(point)).length > 0) ? title : undefined;
}

/** A running total keeps the month that Remember gave it. Nothing else is dated by its release. */
export const dated = (text: string, { claim: { asOf } }: Point): string =>
  asOf ? text.replace(/[.?]$/, ` (as of ${asOf})$&`) : text;
