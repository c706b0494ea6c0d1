import { countWords } from '../../../_shared/study/layers.ts';
import { lacksItsPeriod } from '../story/context.ts';
import { namesIn, PROPER_NAME } from '../story/names.ts';
import { leansOnPrevious, unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { mentions, wordsLike } from '../text/patterns.ts';
import { capitalise, isTitleCased, keywords, shareIn } from '../text/words.ts';

/** True on the day, but a fact is drilled for months. */
const GOES_STALE = wordsLike(
  '(?:this|past|last|next|current) (?:financial |fiscal )?(?:year|quarter|month|week), recent(?:ly)?, soon, next \\w+ days, years ago',
);
const RUNNING_TOTAL =
  /\d.*\bha(?:s|ve) been \w+|\bha(?:s|ve) (?:(?:been )?(?!launched)(?:\w+ed|risen|grown|built) [^%]*|over |about |nearly )?\d(?![\d.]*(?:%| (?:\w+ )?(?:hours|days|months)))|\b(?:now|[Cc]urrently|[Aa]t present|[Pp]resently|(?:last|past|next) \w+ years)\b/;
const EVENT =
  /\bha(?:s|ve) (?:been )?(?:launched|approved|signed|notified|introduced|constituted|established|issued|amended|decided|set up)\b/;
const SELF_EXPLAINING_WORDS = 16;
const LEADING_NAME =
  /^(?!The|Union|Supreme|Prime|PM [a-z]|Minist|Department|Vice|President)(?:[A-Z]\S* ){2,5}(?=[a-z]+s |to )/;
const SETTING = /^(?:sector|state|region|district|city)$/;
const HEADLINE_FRAME =
  /^(?:(?:(?:status|progress|implementation|impact|promotion|strengthening|objectives?|and) )+of|.* under) (?:the )?/i;

/** The name that a title is about: all of a short title, or the start of a headline. Never a slogan or a person. */
function matterOf(title: string): string | undefined {
  const [start = ''] = (headlineHasVerb(title) ? title : title.replace(HEADLINE_FRAME, '')).split(
    /: (?=[a-z])/,
  );
  const isPhrase = countWords(start) <= 8 && !headlineHasVerb(start);
  const matter = isPhrase ? start : (LEADING_NAME.exec(start)?.[0].trim() ?? '');
  const isName =
    /[A-Z]\S*[A-Z]|\d{4}/.test(matter) ||
    (/ [A-Z]\w+$/.test(matter) && isTitleCased(matter) && matter.split(' ').some(isEnglishWord));
  return isName && !/, [a-z]/.test(matter) ? matter : undefined;
}

/** What to put before a sentence so that it names its subject: nothing, a name, or null if unsure. */
function labelFor(
  form: string,
  { scheme, opensParagraph, isListItem }: Sentence,
  story: Story,
): string | null {
  const subject = story.subjectWords;
  const shared = shareIn(subject, keywords(form)) * subject.size;
  const unnamed = unnamedIn(form);
  if (story.label) {
    return unnamed.some((noun) => /list|policy|process/.test(noun))
      ? null
      : (shared >= 2 && story.shortLabel) || story.label;
  }

  const isComplete = unnamed.length === 0;
  if (isComplete && (namesIn(form, story.abbreviations).length > 0 || /^India\b/.test(form)))
    return '';
  if (scheme === null) return null;
  if (scheme) {
    const isItsScheme = unnamed.every((noun) => /^(?:scheme|mission|yojana)$/.test(noun));
    const hasOwnSubject = isComplete && opensParagraph && PROPER_NAME.test(form);
    return hasOwnSubject ? '' : isItsScheme ? scheme.text.replace(/^the /, '') : null;
  }

  const anchors =
    shared +
    Number(PROPER_NAME.test(form) || /\b(?:India|the country|nationwide)/.test(form)) -
    Number(isListItem);
  if (isComplete && anchors >= (opensParagraph ? 1 : 2)) return '';
  // "The platform" is the release's own subject when its title or first sentence speaks of one.
  const opening = `${story.title} ${story.sentences[0]?.text}`;
  const isAboutTitle = isComplete
    ? !isListItem || anchors > 0
    : !isListItem &&
      unnamed.every((noun) => mentions(SETTING.test(noun) ? story.title : opening, noun));
  const isClearEnough = isComplete
    ? anchors > 0 || (countWords(form) >= SELF_EXPLAINING_WORDS && !RUNNING_TOTAL.test(form))
    : anchors >= 2;
  const isTitlesOwn =
    !isComplete &&
    countWords(story.title) <= 8 &&
    unnamed.every((noun) => mentions(story.title, noun));
  if (!isAboutTitle) return null;
  if (isComplete && PROPER_NAME.test(form)) return '';
  return matterOf(story.title) ?? (isTitlesOwn ? story.title : isClearEnough ? '' : null);
}

/** A sentence with the subject and the date that it needs to be true by itself, months later. */
export function asFact(form: string, sentence: Sentence, story: Story): string | undefined {
  const leaningWasCut = leansOnPrevious(sentence.text) && !leansOnPrevious(form);
  if ((sentence.leansOnPrevious && !leaningWasCut) || GOES_STALE.test(form)) return undefined;
  if (lacksItsPeriod(form)) return undefined;
  const label = labelFor(form, sentence, story);
  if (label === null) return undefined;
  const isUndated =
    (RUNNING_TOTAL.test(form) || EVENT.test(form)) &&
    !/\b(?:19|20)\d\d\b/.test(form) &&
    !story.lead;
  const dated = isUndated ? form.replace(/\.$/, ` (reported ${story.month}).`) : form;
  return label && !mentions(form, label) ? `${capitalise(label)}: ${dated}` : dated;
}
