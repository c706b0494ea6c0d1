import { kindOf, namesIn } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { mentions } from '../text/patterns.ts';
import { withoutThe } from '../text/words.ts';
import { SURE } from './fact-subject.ts';

/** Returns a test of whether a reader who has seen only some text would take the sentence as meant. */
export function clarityOf(
  sentence: Sentence,
  { abbreviations, lead, title, sentences }: Story,
): (seen: string) => boolean {
  const { text, scheme, leansOnPrevious } = sentence;
  const { standsAlone, standsUnderTitle } = sentence.appraisalOf(text);
  const unnamed = unnamedIn(text);
  const isUnderScheme =
    scheme !== undefined && standsAlone < SURE.alone && namesIn(text, abbreviations).length === 0;
  // A figure from a paragraph on one scheme must not be read as another's.
  const needsScheme =
    isUnderScheme && (/\d/.test(text) || unnamed.some((noun) => kindOf(noun) === 'Scheme'));
  // "The concessions" in mid-paragraph are that paragraph's, not those last told of.
  const continuesItsParagraph =
    !sentence.opensParagraph &&
    /^The (?:[a-z]+ ){1,2}(?:is|are|was|were|will|shall|has|have)\b/.test(text) &&
    unnamed.length === 0;
  // "The Bill" far into a release is some other Bill, unless the release opens with one.
  const opening = `${title} ${sentences[0]?.text}`;
  const meansAnother =
    !lead &&
    unnamed.some(
      (noun) =>
        /^(?:bill|act|sector|project|portal|platform)$/.test(noun) && !mentions(opening, noun),
    );
  const mayBeAnothers =
    needsScheme && !scheme && (unnamed.length === 0 || standsUnderTitle < SURE.ofABorrowedSubject);
  if (leansOnPrevious || continuesItsParagraph || meansAnother || mayBeAnothers) return () => false;

  const needed = [
    ...unnamed.map((noun) =>
      /^(?:sides|countries)$/.test(noun) ? 'india' : noun.replace(/s$/, ''),
    ),
    ...(needsScheme && scheme ? [withoutThe(scheme.text).toLowerCase()] : []),
  ];
  // Talk of "schemes" in general names none.
  return (seen) =>
    needed.every((word) => seen.toLowerCase().replaceAll('schemes', '').includes(word));
}
