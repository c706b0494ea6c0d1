import type { Abbreviations } from '../text/abbreviations.ts';
import { FINITE_VERB } from '../text/grammar.ts';
import { pattern } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';
import { isSameName, KIND_WORD, kindOf, type Name, namesIn } from './names.ts';

/** What a reader has in mind on reaching a sentence. */
export interface Context {
  /** The names in the release's title. */
  subjects: Name[];
  /** The last names of each kind in the paragraphs before. */
  recent: Name[];
  /** The names in the paragraph just before. */
  justBefore: Name[];
  heading: string;
  /** The paragraph so far, with its heading. */
  before: string[];
  /** The names in `before`. */
  named: Name[];
  abbreviations: Abbreviations;
}

const MEMORY = 12;
/** It may be a scheme's, though it is not known for one. */
const ANY_NAME = /[A-Z]\w* ?[A-Z]/;

export const afterReading = (text: string, context: Context): Context => ({
  ...context,
  before: [...context.before, text].slice(-MEMORY),
  named: [...context.named, ...namesIn(text, context.abbreviations)].slice(-MEMORY),
});

export const atNewParagraph = ({ named, recent, ...context }: Context): Context => ({
  ...context,
  recent: [...named, ...recent.filter(({ kind }) => !named.some((name) => name.kind === kind))],
  justBefore: named,
  heading: '',
  before: [],
  named: [],
});

/** The one name of a kind that can be meant. Null when there are rivals. */
function nameInView(
  kind: string | undefined,
  { subjects, recent, named }: Context,
): Name | null | undefined {
  const ofKind = (names: Name[]) => names.filter((name) => name.kind === kind);
  const near = ofKind(named);
  const [name, ...rivals] = near.length > 0 ? near : ofKind([...subjects, ...recent]);
  return name && (rivals.every((rival) => isSameName(rival, name)) ? name : null);
}

/**
 * A paragraph often drifts from the scheme that it names, so only the title's scheme or a
 * heading's is sure to cover a sentence. Null when some scheme may cover it.
 */
export function schemeOf(context: Context, opensOnItsOwn: boolean): Name | null | undefined {
  const { subjects, before, named, heading, abbreviations } = context;
  const inView = nameInView('Scheme', context);
  if (inView === undefined) return undefined;
  const owners = [...subjects, ...namesIn(heading, abbreviations)];
  const hasUnnamedRival = before
    .slice(0, -1)
    .some(
      (text) =>
        /\b(?:this|an?(?: \S+){0,3}) (?:programme|scheme|initiative|module)\b/i.test(text) &&
        namesIn(text, abbreviations).length === 0,
    );
  const isInParagraph =
    named.length > 0 || !before.slice(0, -1).some((text) => ANY_NAME.test(text));
  if (
    inView &&
    isInParagraph &&
    !hasUnnamedRival &&
    owners.some((owner) => isSameName(owner, inView))
  )
    return inView;
  return opensOnItsOwn ? undefined : null;
}

const REFERENCE = pattern(
  'i',
)`\b(?:the|this) (?:said )?(${KIND_WORD})\b(?! (?:of|on|for|period|guidelines|implemented|repo|rate|cost)\b| [(\d]|[-'’])`;
/** Anything at all may be called an initiative or a platform. */
const LOOSE_WORD = /initiative|campaign|program|platform|fund|policy|project|session|summit/i;
const NAMED_SUBJECT = pattern()`^(The (?:amendment|agreement|scheme|portal|platform|report) |(?:The )?(?:[A-Z(‘][\w()’–-]*,? |(?:of|for|and|on|\d{4},?|\d\.0) ){1,14}?)(?!are|were|have)${FINITE_VERB}`;
const OTHER_SCHEME =
  /(?<![Tt]he |[Tt]his |Sector |Sponsored )\bScheme\b|^[A-Z]{3,}[ -](?:[IVX]+|\d\.0) /;
const DOER =
  /Government|Ministry|Department|Minister|Cabinet|Centre|Parliament|^(?:It|This|There|He|She|In|On|Under|As|By|For|With|Since|During|Through)\b|\D, $|^(?:The )?[A-Z][a-z]+ $/;

function withoutIt(sentence: string, previous = ''): string {
  const [, subject] =
    NAMED_SUBJECT.exec(previous.replace(/^The implementation of the /, 'The ')) ?? [];
  const isSure =
    subject &&
    !DOER.test(subject) &&
    !/\b(?:launched|developed|introduced|established|set up|issued) (?:an?|the) /.test(previous);
  return isSure
    ? sentence.replace(/^It (?!(?:is|was|has been) (?:\w+ ){1,2}that)/, subject.replace(/, $/, ' '))
    : sentence;
}

/** The name that "the <word>" stands for, if the paragraph or the title leaves no doubt. */
function referentOf(word: string, context: Context): Name | undefined {
  const { subjects, named, before, abbreviations } = context;
  const name = nameInView(kindOf(word), context);
  if (!name) return undefined;
  const subject = subjects.find(
    (each) => isSameName(each, name) && /\d$/.test(each.text) === /\d$/.test(name.text),
  );
  const isSubject = subjects.some((each) => isSameName(each, name));
  const fullName = abbreviations.get(name.text.replace(/^the /, '')) ?? name.text;
  const fits =
    (isSubject && !/initiative|program/i.test(word)) ||
    !LOOSE_WORD.test(word) ||
    fullName.includes(capitalise(word));
  const runsOn =
    !LOOSE_WORD.test(word) &&
    context.justBefore.includes(name) &&
    !before.some((text) => ANY_NAME.test(text));
  const isNear = isSubject || runsOn || named.includes(name) || /Bill|Act/.test(name.kind);
  const another = pattern()`\ban? (?:\S+ ){0,3}${word.toLowerCase()}\b`;
  const hasUnnamedRival = before.some(
    (text) => another.test(text) && !text.includes(name.text.replace(/^the /, '')),
  );
  // A paragraph may be about a scheme whose name was not recognised.
  const isElsewhere = !named.includes(name) && before.some((text) => OTHER_SCHEME.test(text));
  return fits && isNear && !(name.kind === 'Scheme' && isElsewhere) && !hasUnnamedRival
    ? (subject ?? name)
    : undefined;
}

/** Puts a name in place of "it" or "the scheme", where only one thing can be meant. */
export function withNames(sentence: string, context: Context): string {
  const named = sentence.replace(REFERENCE, (phrase, word: string, index: number) => {
    const hasOwnName =
      /^ [A-Z]/.test(sentence.slice(index + phrase.length)) ||
      namesIn(sentence, context.abbreviations).some(({ kind }) => kind === kindOf(word));
    return (!hasOwnName && referentOf(word, context)?.text) || phrase;
  });
  return capitalise(withoutIt(named, context.before.at(-1)));
}
