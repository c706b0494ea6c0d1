import { namesIn, PROPER_NAME } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Story } from '../story/story.ts';
import { subjectOf } from '../story/subject.ts';
import { introduce } from '../text/abbreviations.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { mentions } from '../text/patterns.ts';
import { capitalise, keywords } from '../text/words.ts';
import { filled, tells } from './blank.ts';
import type { Point } from './points.ts';
import { YEAR } from './sizes.ts';

const OF_INDIA = /(?<!-)\bIndia\b/;

function namesItsSubject(point: Point, story: Story): boolean {
  const { abbreviations, citation, matter, subjectWords } = story;
  if (point.kind === 'basic') return true;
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

/**
 * A test mixes topics and comes weeks later. This is the line that says what a question is about
 * and when, or nothing if its own words do.
 */
export function captionFor(points: Point[], story: Story): string | undefined {
  const { citation, title, month } = story;
  if (points.every((point) => namesItsSubject(point, story))) return undefined;
  const news = points.filter(({ kind }) => kind !== 'basic');
  const [label, ...others] = new Set(news.map(({ claim }) => claim.label));
  const captions = [
    citation,
    others.length === 0 && label,
    !headlineHasVerb(title) && !title.includes(':') && title,
    subjectOf(story),
    title,
  ];
  const caption =
    captions.find((text) => text && !news.some((point) => tells(text, point))) || citation || title;
  const isDated = YEAR.test(caption) || news.every((point) => YEAR.test(filled(point)));
  return capitalise(caption.replace(/^the /, '')) + (isDated ? '' : ` (${month})`);
}

const HAPPENED =
  /\b(?:was|were|ha(?:s|ve) \w+(?:ed|en|wn)|will|now|currently|proposes?|approved|signed)\b/;

/** A sentence or a question with its month, if it has no year and would not stay true without one. */
export function dated(text: string, point: Point, { month, citation }: Story): string {
  const { asOf, text: whole } = point.claim;
  const isTimeless = citation || (!asOf && point.aspect !== 'level' && !HAPPENED.test(whole));
  if (isTimeless || YEAR.test(text) || /date|basic/.test(point.kind)) return text;
  return text.replace(/[.?]$/, ` (${asOf ? 'as of ' : ''}${month})$&`);
}
