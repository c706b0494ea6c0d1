import type { Abbreviations } from '../text/abbreviations.ts';
import { FINITE_VERB } from '../text/grammar.ts';
import { pattern } from '../text/patterns.ts';
import { capitalise, withoutThe } from '../text/words.ts';
import { isSameName, KIND_WORD, kindOf, type Name, namesIn } from './names.ts';

/** What a reader has in mind on reaching a sentence. */
export interface Context {
  title: string;
  /** The names in the release's title. */
  subjects: Name[];
  heading: string;
  /** The paragraph so far, with its heading. */
  before: string[];
  /** The last sentences of any paragraph, the latest first. */
  read: { text: string; names: Name[] }[];
  abbreviations: Abbreviations;
}

const MEMORY = 12;
/** It may be a scheme's, though it is not known for one. */
const ANY_NAME = /[A-Z]\w* ?[A-Z]/;
const OPENING_CHARACTERS = 60;

export const afterReading = (text: string, context: Context): Context => ({
  ...context,
  before: [...context.before, text].slice(-MEMORY),
  read: [{ text, names: namesIn(text, context.abbreviations) }, ...context.read].slice(0, MEMORY),
});

export const atNewParagraph = (context: Context): Context => ({
  ...context,
  heading: '',
  before: [],
});

const bare = ({ text }: Name): string => withoutThe(text);

/** "The scheme" and "is a central scheme" speak of one that is known already. */
const KNOWN_ONE = pattern(
  'g',
)`\b(?:[Tt]h(?:e|is) (?:said |entire )?|(?:is|as|,) an? (?:[\w%-]+,? ){0,5})(?:${KIND_WORD}|${KIND_WORD.toLowerCase()})\b(?! (?:for|titled|named?|called))`;
/** Each name that was recognised stands as "_". */
const KIND_BESIDE_A_NAME =
  /(?:_\W*(?:\d\.0 |[^()]*\) )?|(?<=[A-Z]\) ))(?:scheme|programme|initiative|portal|platform)\b|\bscheme,? (?:of |namely |called )?(?:the )?\W?_/gi;
const ANY_ONE = pattern('gi')`\b${KIND_WORD}\b`;
const OPENS_ON_A_SHORT_FORM =
  /^(?:The |Under (?:the )?)?[A-Z]{3}[\w-]+ (?:\(|\d\.0|ran|aims|focuses|provides|was launched)/;

/** Whether a sentence brings in a thing of some kind whose name was not recognised. */
function hasStranger(kind: string, { text, names }: Context['read'][number], context: Context) {
  const rest = names
    .flatMap((name) => [context.abbreviations.get(bare(name)) ?? bare(name), bare(name)])
    .reduce((left, name) => left.replaceAll(name, '_'), text)
    .replace(KIND_BESIDE_A_NAME, '')
    .replace(KNOWN_ONE, '');
  return (
    (kind === 'Scheme' && OPENS_ON_A_SHORT_FORM.test(rest)) ||
    (rest.match(ANY_ONE) ?? []).some(
      (word) => kindOf(word) === kind && !/^(?:[Ff]und|act|code)$/.test(word),
    )
  );
}

/** A sentence that opens on a name is about it, whatever else it mentions, unless it puts a new scheme under it. */
function leadsWith(name: Name, { text, names }: Context['read'][number]): boolean {
  const own = names.find((each) => isSameName(each, name));
  const before = own && text.split(bare(own))[0];
  return (
    before !== undefined &&
    before.length < OPENING_CHARACTERS &&
    !/\b[Uu]nder|Sub-/.test(before) &&
    !/sub-?scheme|component/i.test(text)
  );
}

const editionIn = (names: Name[], ofTitle: Name): Name =>
  names.find(
    (name) => isSameName(name, ofTitle) && /\d$/.test(name.text) !== /\d$/.test(ofTitle.text),
  ) ?? ofTitle;

/** The name that "the scheme" or the like would stand for here. Null when it may be one of several. */
function nameInView(kind: string, context: Context): Name | null | undefined {
  const { subjects, read, before } = context;
  const ofKind = (names: Name[]) => names.filter((name) => name.kind === kind);
  const only = ([name, ...others]: Name[]) =>
    name && (others.every((other) => isSameName(other, name)) ? name : null);
  const ofTitle = only(ofKind(subjects));
  for (const [back, sentence] of read.entries()) {
    if (ofTitle && leadsWith(ofTitle, sentence)) return editionIn(sentence.names, ofTitle);
    const name = hasStranger(kind, sentence, context) ? null : only(ofKind(sentence.names));
    if (name === undefined) continue;
    if (name && ofTitle && isSameName(name, ofTitle)) return editionIn([name], ofTitle);
    return back < before.length || (!ofTitle && /Bill|Act/.test(kind)) ? name : null;
  }
  return ofTitle;
}

/**
 * A paragraph often drifts from the scheme that it names, so only the title's scheme or a
 * heading's is sure to cover a sentence. Null when some scheme may cover it.
 */
export function schemeOf(context: Context): Name | null | undefined {
  const name = nameInView('Scheme', context);
  const owners = [...context.subjects, ...namesIn(context.heading, context.abbreviations)];
  const paragraph = context.read.slice(0, context.before.length);
  const hasDrifted =
    paragraph.every(({ names }) => names.length === 0) &&
    paragraph.slice(1).some(({ text }) => ANY_NAME.test(text));
  return name && (!hasDrifted && owners.some((owner) => isSameName(owner, name)) ? name : null);
}

const REFERENCE = pattern(
  'i',
)`\b(?:the|this) (?:said )?(${KIND_WORD})\b(?!,? (?:of|on|for|period|guidelines|implemented|repo|rate|cost|titled|name\w+|called)\b| [(\d“‘]|[-'’])`;
const NAMED_SUBJECT = pattern()`^(The (?:amendment|[Aa]greement|[Ss]cheme|portal|platform|report) |(?:The )?(?:[A-Z(‘][\w()’–-]*,? |(?:of|for|and|on|\d{4},?|\d\.0) ){1,14}?)(?!are|were|have)${FINITE_VERB}`;
const DOER =
  /Government|Ministry|Department|Minister|Cabinet|Centre|Parliament|^(?:It|This|There|He|She|In|On|Under|As|By|For|With|Since|During|Through)\b|\D, $|^(?:The )?(?!Scheme|Agreement)[A-Z][a-z]+ $|(?:[A-Z]|way)s $/;
/** What was made or launched is as likely to be "it" as its maker. */
const BRINGS_IN_A_THING = /\b(?:[a-z]+ed|set up|to \w+(?: off)?) (?:an?|the|its|India['’]s) /;

function withoutIt(sentence: string, previous = ''): string {
  const told = previous.replace(/^The implementation of the /, 'The ');
  const [, subject] = NAMED_SUBJECT.exec(told) ?? [];
  return subject &&
    !DOER.test(subject) &&
    !BRINGS_IN_A_THING.test(told.replace(/\baims to \w+/, ''))
    ? sentence.replace(/^It (?!(?:is|was|has been) (?:\w+ ){1,2}that)/, subject.replace(/, $/, ' '))
    : sentence;
}

function referentOf(word: string, context: Context): Name | undefined {
  const name = nameInView(kindOf(word) ?? '', context);
  if (!name) return undefined;
  const isSubject = context.subjects.some((each) => isSameName(each, name));
  const fullName = context.abbreviations.get(bare(name)) ?? name.text;
  const fits =
    fullName.includes(capitalise(word)) ||
    (isSubject ? !/initiative|program|code/i.test(word) : /scheme|act/i.test(word));
  return fits ? name : undefined;
}

/** Puts a name in place of "it" or "the scheme", where only one thing can be meant. */
export function withNames(told: string, context: Context): string {
  const sentence = withoutIt(told, context.before.at(-1));
  const named = sentence.replace(REFERENCE, (phrase, word: string, index: number) => {
    const hasOwnName =
      /^ [A-Z]/.test(sentence.slice(index + phrase.length)) ||
      namesIn(sentence.slice(0, index), context.abbreviations).length > 0 ||
      namesIn(sentence, context.abbreviations).some(({ kind }) => kind === kindOf(word));
    return (!hasOwnName && referentOf(word, context)?.text) || phrase;
  });
  return capitalise(named);
}
