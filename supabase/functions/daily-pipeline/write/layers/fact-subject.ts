import { countWords } from '../../../_shared/study/layers.ts';
import { themeOf } from '../story/matter.ts';
import { namesIn, PROPER_NAME } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Sentence, Story } from '../story/story.ts';
import { FINITE_VERB, headlineHasVerb } from '../text/grammar.ts';
import { mentions, pattern, wordsLike } from '../text/patterns.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';

const LONGEST_LABEL_WORDS = 8;

/** What a scheme has paid, built or laid down, which is true only with the scheme's name. */
const OF_A_SCHEME = wordsLike(
  `sanctioned, released, disbursed, allocat\\w+, approved, covered, benefit\\w*, beneficiaries, eligible, assistance, subsidy, incentives?, grants?, outlay, target\\w*,
  penalty, premium, provided, supported, trained, completed, applications, projects, proposals`,
);
/** A label would credit a scheme with the whole country's figure. */
const OF_THE_NATION =
  /\bIndia['’]s|\bcountry['’]s|\b(?:exports|imports|production|output) (?:stood|rose|grew|increased|reached)|\b(?:are|is) (?:functioning|operating|registered)\b.*\b(?:the country|India)\b|\bin India\b/;
const SCHEME_NOUN = /^(?:scheme|mission|yojana|programme|abhiyan)$/;
const THE_SCHEME =
  /\bthe (proposed )?(?:scheme|mission|programme|yojana|abhiyan)\b(?! \w+ (?:basket|period))/i;
const THE_AMENDMENT = /^The (?:amendment|(?:\d{4} )?Bill)(?= \w+s )/;
const SETTING = /^(?:sector|state|region|district|city)$/;
const PARTIES = /^(?:sides|leaders|countries)$/;
const BARE_SUBJECT = pattern()`^(?:[^,]{0,40}, t|T)he (?!government|country)(?:[a-z-]+ ){1,3}${FINITE_VERB}`;
const PART_OF_SOMETHING =
  /(?:^T|, t)he (?:\w+ )?(?:amounts?|funds|payments?|subsidy|assistance|benefits?|aim|focus|launch|rollout|signing|move|decision|approval|discussions|changes|beneficiaries|concessions|Acquirers?|Target|winner|reform|helpline|centre|tool|State Government|Ministry|Department|Society|Corporation|Plan|works?|results?),? (?!of \D(?<!₹)|for|under)/;

/** How far a sentence says by itself what it is about. */
function bearingsOf(form: string, { subjectWords, openingWords }: Story) {
  const words = keywords(form);
  const shared = subjectWords.intersection(words).size;
  const unnamed = unnamedIn(form.replace(/\bthe (?=District and|[Ss]tate legislatures)/, ''));
  // "The amount" is whatever the sentences before it spoke of.
  const isBare =
    PART_OF_SOMETHING.test(form) ||
    (unnamed.length === 0 && shared === 0 && BARE_SUBJECT.test(form));
  const isNamed = PROPER_NAME.test(form);
  const isPlaced = /\b(?:India|the country|nationwide|20\d\d\b)/i.test(form);
  const echoesOpening = shareIn(words, openingWords) >= 0.3;
  return {
    shared,
    unnamed,
    isBare,
    isNamed,
    anchors: shared + Number(isNamed || echoesOpening) + Number(isPlaced),
  };
}

/** "The platform" is the release's own subject when its title or first sentence speaks of one. */
function isItsOwn(noun: string, { title, sentences }: Story): boolean {
  return (
    PARTIES.test(noun) ||
    mentions(SETTING.test(noun) ? title : `${title} ${sentences[0]?.text}`, noun)
  );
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

/** The name that a sentence needs beside it: none, a name, or null if it is not sure which. */
function labelFor(form: string, sentence: Sentence, story: Story): string | null {
  const { scheme, opensParagraph, isListItem, role } = sentence;
  const { title, matter, law } = story;
  const { shared, unnamed, isBare, isNamed, anchors } = bearingsOf(form, story);
  if (story.label) {
    return unnamed.some((noun) => /list|policy|process/.test(noun))
      ? null
      : (shared >= 2 && story.shortLabel) || story.label;
  }
  if (
    !(opensParagraph && sentence === story.sentences[0]) &&
    (isBare || /\bth(?:is|ese)\b|^It (?!is mandatory)/.test(form))
  )
    return null;

  const isComplete = unnamed.length === 0;
  const alias = [...story.abbreviations]
    .find(([, name]) => matter && name.startsWith(matter))?.[0]
    .replace(/s$/, '');
  const namesItsMatter = [matter, alias].some((name) => name && form.includes(name));
  if (
    isComplete &&
    (namesItsMatter || /^India\b/.test(form) || namesIn(form, story.abbreviations).length > 0)
  )
    return '';
  const body = unnamed.length > 0 && onlyBodyCalled(unnamed, story);
  if (body) return body;
  if (law && role === 'provisions') return law.short;
  const isApart = isComplete && !OF_A_SCHEME.test(form);
  if (isApart && OF_THE_NATION.test(form)) return anchors > 0 ? '' : null;
  if (scheme !== undefined) {
    if (scheme === null)
      return isApart && (anchors >= 2 || isNamed || (opensParagraph && shared > 0)) ? '' : null;
    if (
      isComplete &&
      isNamed &&
      ((isApart && opensParagraph) || form.startsWith('The Government has'))
    )
      return '';
    return unnamed.every((noun) => SCHEME_NOUN.test(noun) || noun === 'projects')
      ? scheme.text
      : null;
  }

  const topic = matter ?? themeOf(title);
  if (isComplete) {
    const footing = anchors - Number(isListItem && !role);
    if (footing >= (opensParagraph || isNamed ? 1 : 2)) return '';
    return isListItem && footing <= 0 ? null : (topic ?? (footing > 0 ? '' : null));
  }
  const lacksItsScheme =
    unnamed.some((noun) => SCHEME_NOUN.test(noun)) && (!matter || namesItsMatter);
  if (
    isListItem ||
    lacksItsScheme ||
    !unnamed.every((noun) => role === 'provisions' || isItsOwn(noun, story))
  )
    return null;
  return (
    topic ??
    (countWords(title) <= LONGEST_LABEL_WORDS && !headlineHasVerb(title)
      ? title
      : isNamed && anchors >= 2
        ? ''
        : null)
  );
}

/** The name goes in place of "the scheme" or "the survey" where it can, and otherwise in front. */
function labelled(fact: string, label: string, { scheme }: Sentence, { title }: Story): string {
  const name = label.replace(/^the /, '');
  if (!label || mentions(fact, name)) return fact;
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
  return label === null ? undefined : labelled(fact, label, sentence, story);
}
