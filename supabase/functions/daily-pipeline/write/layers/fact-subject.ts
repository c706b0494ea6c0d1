import { countWords } from '../../../_shared/study/layers.ts';
import { namesIn, PROPER_NAME } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { subjectOf } from '../story/subject.ts';
import { introduce } from '../text/abbreviations.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { mentions, pattern } from '../text/patterns.ts';
import { capitalise, keywords, shareIn, withoutThe } from '../text/words.ts';

const LONGEST_LABEL_WORDS = 8;
/** The least chances, by the network, at which a sentence is taken to stand. */
export const SURE = { underTitle: 0.6, ofABorrowedSubject: 0.7, alone: 0.6, aloneWithAName: 0.35 };

/** A label would credit a scheme with the whole country's figure, or with those of other schemes. */
const OF_THE_NATION =
  /^India\b|\bIndia['’]s|\bcountry['’]s|\b(?:exports|imports|production|output) (?:stood|rose|grew|increased|reached)|\bin India\b|\b(?:various|different|other) schemes\b/;
const SCHEME_NOUN = /^(?:scheme|mission|yojana|programme|abhiyan)$/;
const THE_SCHEME =
  /\bthe (proposed )?(?:scheme|mission|programme|yojana|abhiyan)\b(?! \w+ (?:basket|period))/i;
const UNDER_ITS_OWN =
  /\b[Uu]nder (?:the )?(?:[A-Z][\w-]* )+(?:\([^()]+\) )?(?:initiative|scheme|programme|campaign)\b/;
const THE_AMENDMENT = /^The (?:amendment|(?:\d{4} )?Bill)(?= \w+s )/;
const SETTING = /^(?:sector|state|region|district|city)$/;
const PARTIES = /^(?:sides|leaders|countries)$/;
/** "The amount" is whatever the sentences before it spoke of. */
const PART_OF_SOMETHING =
  /(?:^T|, t)he (?:\w+ )?(?:amounts?|funds|payments?|launch|signing|move|decision|approval|discussions|concessions|winner|reform|State Government|Ministry|Department|Society|Corporation|works?|results?),? (?!of \D(?<!₹)|for|under)/;

/** "The platform" is the release's own subject when its title or first sentence speaks of one. */
function isItsOwn(noun: string, { title, sentences }: Story): boolean {
  return PARTIES.test(noun)
    ? /\bIndia\b/.test(title)
    : mentions(SETTING.test(noun) ? title : `${title} ${sentences[0]?.text}`, noun);
}

/** "The Commission" is sure when the release names only one. */
function onlyBodyCalled([noun = '', ...others]: string[], { release }: Story): string | undefined {
  if (
    !/^(?:commission|council|board|authority)$/.test(noun) ||
    others.some((other) => other !== noun)
  )
    return undefined;
  const named = pattern(
    'g',
  )`\b(?!The |An? |New )(?:[A-Z][a-z]+ ){1,5}${capitalise(noun)}\b(?: (?:of|for) [A-Z])?|\b${capitalise(noun)} (?:of|for) [A-Z]`;
  const [name, ...rivals] = new Set(release.text.match(named));
  return rivals.length === 0 && name?.endsWith(capitalise(noun)) ? name : undefined;
}

/** A headline may name several things, so its name labels only "the survey" or the like that it explains. */
function topicOf(story: Story, unnamed: string[]): string | undefined {
  const { label, title, abbreviations } = story;
  const subject = subjectOf(story)?.replace(/^the /, '') ?? title;
  const name = title.includes(subject) ? subject : (abbreviations.get(subject) ?? subject);
  const fits =
    !headlineHasVerb(title) ||
    title.startsWith(name) ||
    unnamed.some(
      (noun) => SCHEME_NOUN.test(noun) || mentions(abbreviations.get(name) ?? name, noun),
    );
  const isShort = countWords(name) <= LONGEST_LABEL_WORDS && !headlineHasVerb(name);
  return label ?? (fits && isShort ? name : undefined);
}

/** In a paragraph on one scheme, "loans up to ₹2 crore are guaranteed by Y" is that scheme's limit and not Y's. */
const setsALimitUnderAnother = (form: string, sentence: Sentence, story: Story): boolean =>
  !sentence.opensParagraph &&
  /\bup to ₹/.test(form) &&
  namesIn(story.title, story.abbreviations).length > 0 &&
  PROPER_NAME.test(form) &&
  shareIn(keywords(story.title), keywords(introduce(form, story.abbreviations))) < 0.5 &&
  !sentence.scheme;

/** The name that a sentence needs beside it: none, a name, or undefined if it is not sure which. */
function labelFor(form: string, sentence: Sentence, story: Story): string | undefined {
  const { scheme, role } = sentence;
  const { law, citation, label, subjectWords, abbreviations } = story;
  const { standsAlone, standsUnderTitle } = sentence.appraisalOf(form);
  const unnamed = unnamedIn(form.replace(/\bthe (?=District and|[Ss]tate legislatures)/i, ''));
  const isNamed = namesIn(form, abbreviations).length > 0;
  const isOnSubject = !keywords(form).isDisjointFrom(subjectWords);
  const body = onlyBodyCalled(unnamed, story);
  if (body) return body;
  if (standsUnderTitle < SURE.underTitle || PART_OF_SOMETHING.test(form)) return undefined;
  if (citation || (label && /\bCommittee\b/.test(form))) return label;
  if (law && role === 'provisions') return isNamed ? '' : law.short;
  if (setsALimitUnderAnother(form, sentence, story)) return undefined;
  if (
    unnamed.length === 0 &&
    standsAlone >= (isNamed || OF_THE_NATION.test(form) ? SURE.aloneWithAName : SURE.alone)
  )
    return '';

  // From here on the sentence borrows its subject, so nothing else may be in view.
  if (standsUnderTitle < SURE.ofABorrowedSubject || OF_THE_NATION.test(form)) return undefined;
  if (UNDER_ITS_OWN.test(form)) return unnamed.length === 0 ? '' : undefined;
  if (!unnamed.every((noun) => (SCHEME_NOUN.test(noun) ? scheme !== null : isItsOwn(noun, story))))
    return undefined;
  if (scheme === null && !isOnSubject && unnamed.length === 0) return undefined;
  return (
    scheme?.text ??
    topicOf(story, unnamed) ??
    (isOnSubject && !THE_SCHEME.test(form) && !unnamed.some((noun) => PARTIES.test(noun))
      ? ''
      : undefined)
  );
}

/** The name goes in place of "the scheme" or "the survey" where it can, and otherwise in front. */
function labelled(
  fact: string,
  label: string,
  { scheme }: Sentence,
  { title, abbreviations }: Story,
): string {
  const name = withoutThe(label);
  if (
    !label ||
    (shareIn(keywords(name), keywords(introduce(fact, abbreviations))) >= 0.75 &&
      !THE_SCHEME.test(fact)) ||
    mentions(fact, name)
  )
    return fact;
  if (label === scheme?.text && THE_SCHEME.test(fact))
    return capitalise(
      fact.replace(THE_SCHEME, (_, proposed) => (proposed ? `the proposed ${name}` : label)),
    );
  if (mentions(title, `${name} scheme`) && THE_SCHEME.test(fact))
    return capitalise(fact.replace(THE_SCHEME, () => `the ${name} scheme`));
  const isProperName = /^[A-Z]\S* [A-Z].*[^)]$/.test(name) && !headlineHasVerb(name);
  const noun = unnamedIn(fact).find((word) => isProperName && mentions(name, word));
  if (!noun) return `${capitalise(name)}: ${fact}`;
  const article = name.toLowerCase().startsWith(noun) ? '' : 'the ';
  return capitalise(fact.replace(pattern('i')`\bthe (?:\S+ )?${noun}\b`, () => article + name));
}

/** A sentence that names its subject, or nothing if the subject is in doubt. */
export function withSubject(form: string, sentence: Sentence, story: Story): string | undefined {
  const { law } = story;
  const fact = law ? form.replace(THE_AMENDMENT, () => capitalise(law.short)) : form;
  const label = labelFor(fact, sentence, story);
  return label === undefined ? undefined : labelled(fact, label, sentence, story);
}
