import { countWords } from '../../../_shared/study/layers.ts';
import { lacksItsPeriod } from '../story/context.ts';
import { themeOf } from '../story/matter.ts';
import { namesIn, PROPER_NAME } from '../story/names.ts';
import { leansOnPrevious, unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { FINITE_VERB, headlineHasVerb, PAST_VERB } from '../text/grammar.ts';
import { mentions, pattern, wordsLike } from '../text/patterns.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';

/** True on the day, but a fact is drilled for months. */
const GOES_STALE = wordsLike(
  '(?:this|past|last|next|current) (?:financial |fiscal )?(?:year|quarter|month|week), recent(?:ly)?, soon, next \\w+ days, years ago',
);
const RUNNING_TOTAL =
  /\d.*\bha(?:s|ve) been \w+|\bha(?:s|ve) (?:(?:been )?(?!launched)(?:\w+ed|risen|grown|built) (?!an? )[^%]*|over |about |nearly )?\d(?![\d.]*(?:%| (?:\w+ )?(?:hours|days|months)))|^(?=.*\d).*\b(?:now|[Cc]urrently|[Pp]resent(?:ly)?|stands at|yet to|under (?:construction|various)|(?:last|past|next) \w+ years)\b/;
/** A deed or a promise, unlike a rule or a definition, belongs to a time. */
const EVENT = pattern()`\bha(?:s|ve) (?:been )?(?:${PAST_VERB}|taken|undertaken)|\b(?:joined|completed|voted|decided|agreed|welcomed|announced|thanked|said that|(?:was|were) (?:signed|launched|held)|(?:is|are) being|is no plan)\b`;
/** What a scheme has paid, built or laid down, which is true only with the scheme's name. */
const OF_A_SCHEME = wordsLike(
  `sanctioned, released, disbursed, allocat\\w+, approved, covered, benefit\\w*, beneficiaries, eligible, assistance, subsidy, incentives?, grants?, outlay, target\\w*,
  penalty, premium, provided, supported, trained, completed, applications, projects, proposals`,
);
const LONGEST_LABEL_WORDS = 8;
const THE_AMENDMENT = /^The (?:amendment|(?:\d{4} )?Bill)(?= \w+s )/;
const THE_SCHEME = /\bthe (proposed )?(?:scheme|mission|programme)\b/i;
const SETTING = /^(?:sector|state|region|district|city)$/;
const SCHEME_NOUN = /^(?:scheme|mission|yojana|programme|abhiyan|initiative)$/;
/** "The amount" or "The remaining works" is whatever the sentences before it spoke of. */
const BARE_SUBJECT = pattern()`^(?:[^,]{0,40}, t|T)he (?!government|country)(?:[a-z-]+ ){1,2}${FINITE_VERB}`;

const PART_OF_SOMETHING =
  /(?:^T|, t)he (?:\w+ )?(?:amounts?|funds|payments?|subsidy|assistance|benefits?|aim|focus|launch|rollout|signing|move|changes|beneficiaries|works?|results?) (?!of|for|under)/;

/** What to put before a sentence so that it names its subject: nothing, a name, or null if unsure. */
function labelFor(form: string, sentence: Sentence, story: Story): string | null {
  const { scheme, opensParagraph, isListItem, role } = sentence;
  const { subjectWords, title, matter } = story;
  const shared = shareIn(subjectWords, keywords(form)) * subjectWords.size;
  const unnamed = unnamedIn(form);
  if (story.label) {
    return unnamed.some((noun) => /list|policy|process/.test(noun))
      ? null
      : (shared >= 2 && story.shortLabel) || story.label;
  }

  const isBare =
    unnamed.length === 0 &&
    BARE_SUBJECT.test(form) &&
    (shared === 0 || PART_OF_SOMETHING.test(form));
  const isComplete = unnamed.length === 0 && !isBare;
  const isNamed = PROPER_NAME.test(form);
  const isNational = /\b(?:India|the country|nationwide)/i.test(form);
  if (
    isComplete &&
    (namesIn(form, story.abbreviations).length > 0 ||
      /^India\b/.test(form) ||
      (matter && form.includes(matter)))
  )
    return '';
  const topic = matter ?? themeOf(title);
  if (role === 'provisions' && story.law && !isBare) return story.law.short;
  if (scheme === null)
    return isComplete &&
      !OF_A_SCHEME.test(form) &&
      shared + Number(isNamed) + Number(isNational) >= 2
      ? ''
      : null;
  if (scheme) {
    if (
      isComplete &&
      isNamed &&
      (/^The Government has/.test(form) || (opensParagraph && !OF_A_SCHEME.test(form)))
    )
      return '';
    return unnamed.every((noun) => SCHEME_NOUN.test(noun) && noun !== 'initiative') &&
      !(isBare && !opensParagraph)
      ? scheme.text
      : null;
  }
  if (isBare) return null;

  const echoesOpening = shareIn(keywords(form), story.openingWords) >= 0.3;
  const anchors = shared + Number(isNamed || isNational || echoesOpening) - Number(isListItem);
  if (isComplete) {
    if (anchors + Number(/\b20\d\d\b/.test(form)) >= (opensParagraph || isNamed ? 1 : 2)) return '';
    return isListItem && anchors <= 0 && !role ? null : (topic ?? (anchors > 0 ? '' : null));
  }
  // "The platform" is the release's own subject when its title or first sentence speaks of one.
  const opening = `${title} ${story.sentences[0]?.text}`;
  const isItsOwn = (noun: string) =>
    /^(?:sides|leaders|countries)$/.test(noun) ||
    mentions(SETTING.test(noun) ? title : opening, noun);
  const lacksItsScheme =
    unnamed.some((noun) => SCHEME_NOUN.test(noun)) && (!matter || form.includes(matter));
  if (isListItem || lacksItsScheme || !unnamed.every(isItsOwn)) return null;
  return (
    topic ??
    (countWords(title) <= LONGEST_LABEL_WORDS ? title : isNamed && anchors >= 2 ? '' : null)
  );
}

/** Puts the name in place of "the scheme" where it can, and otherwise before the sentence. */
function labelled(fact: string, label: string, isScheme: boolean): string {
  const name = label.replace(/^the /, '');
  if (!label || mentions(fact, name)) return fact;
  if (/^[A-Z\d .-]+$/.test(name) && THE_SCHEME.test(fact) && isScheme)
    return capitalise(fact.replace(THE_SCHEME, (_, kept = '') => (kept && `the ${kept}`) + name));
  const noun = unnamedIn(fact).find(
    (word) =>
      mentions(label, word) &&
      /^(?:the )?[A-Z]\S* [A-Z]/.test(label) &&
      !headlineHasVerb(label) &&
      !label.endsWith(')'),
  );
  if (!noun) return `${capitalise(name)}: ${fact}`;
  const article = name.toLowerCase().startsWith(noun) ? '' : 'the ';
  return capitalise(fact.replace(pattern('i')`\bthe (?:\S+ )?${noun}\b`, article + name));
}

/** A sentence with the subject and the date that it needs to be true by itself, months later. */
export function asFact(form: string, sentence: Sentence, story: Story): string | undefined {
  const leaningWasCut = leansOnPrevious(sentence.text) && !leansOnPrevious(form);
  if ((sentence.leansOnPrevious && !leaningWasCut) || GOES_STALE.test(form)) return undefined;
  if (lacksItsPeriod(form)) return undefined;
  if (story.law && THE_AMENDMENT.test(form))
    return asFact(form.replace(THE_AMENDMENT, capitalise(story.law.short)), sentence, story);
  const label = labelFor(form, sentence, story);
  if (label === null) return undefined;
  const isUndated =
    (RUNNING_TOTAL.test(form) || EVENT.test(form)) &&
    !/\b(?:19|20)\d\d\b/.test(label + ' ' + form) &&
    !story.lead;
  const dated = isUndated
    ? form.replace(/\.$/, ` (${RUNNING_TOTAL.test(form) ? 'as of' : 'reported'} ${story.month}).`)
    : form;
  return labelled(dated, label, label === sentence.scheme?.text);
}
