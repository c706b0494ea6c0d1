import { abbreviate, type Abbreviations } from '../text/abbreviations.ts';
import { anyOf, pattern } from '../text/patterns.ts';
import { isFunctionWord, keywords, shareIn, withoutThe } from '../text/words.ts';

/** Releases use the words of a group for one another: a Yojana is later "the scheme". */
const KINDS = [
  'Scheme, Yojana, Yojna, Pariyojana, Mission, Programme, Program, Abhiyan, Abhiyaan, Initiative, Campaign, Fund',
  'Bill',
  'Act, Code, Sanhita, Adhiniyam',
  'Rules, Regulations',
  'Policy',
  'Agreement, Treaty',
  'Portal, Platform',
  'Survey',
  'Index',
  'Session',
  'Committee',
  'Summit',
  'Project',
].map((group) => group.split(', '));

export const KIND_WORD = anyOf(KINDS.flat().join(', '));

export const kindOf = (word: string): string | undefined =>
  KINDS.find((group) => group.some((kind) => kind.toLowerCase() === word.toLowerCase()))?.[0];

/** A scheme, law or the like that a release names. */
export interface Name {
  kind: string;
  /** As a sentence would put it: "PMFBY" or "the Jal Jeevan Mission". */
  text: string;
}

/** Any name that tells a reader what a sentence is about. */
export const PROPER_NAME =
  /(?<!^)\b(?!Kharif|Rabi|Government|Ministry|State|Union|Central|Department)[A-Z][a-z]+ [A-Z]|\b(?!UTs?\b|AI\b|FY|USD?\b)[A-Z]\w*[A-Z]/;

const NAME_WORD = /\b(?:e-?)?[A-Z][\w’/–-]*|\([A-Z][a-z][\w ]+\)/;
const FULL_NAME = pattern(
  'g',
)`(?:${NAME_WORD}(?::(?= \w+ \w+ Yojana))? (?:(?:of|for|on|and|&) (?=[A-Z]))?|(?:Micro|Small), (?:and )?){1,9}(${KIND_WORD})\b(?:(?<=PLI Scheme) for [A-Z][\w-]+(?: (?:and )?[A-Z]\w+){0,5}\b|(?<=Mission|Programme|Policy|Committee|Agreement) (?:for|on) ${NAME_WORD}(?: (?:(?:in|of|and) )?${NAME_WORD}){0,5}(?!, [A-Z]|\w| and))?(?:,? \d{4}\b(?!-)| \d\.0)?(?! [A-Z]| of [A-Z])`;
const QUOTED_SCHEME =
  /[“‘"]Scheme (?:for|to|of) [^“”‘’"]{8,90}[”’"]|(?<=[Ss]cheme,? (?:of |namely,? |called )?)[“‘"][^“”‘’"]{8,80}[”’"]|[“‘"][^“”‘’"]{8,80}[”’"](?= [Ss]cheme)/g;
const INITIALS_THEN_KIND = /(?<=\()[A-Z][A-Z -]{2,}(?=\) [Ss]cheme\b(?! for| on))/g;
const BRANDED_SCHEME =
  /(?:\bPM(?:[ -]?[A-Z]{2}|-[A-Z])[\w-]+|(?<=\b[Uu]nder (?:the )?)[A-Z][A-Z-]{3,}(?![\w-]| [A-Z]))(?: \d\.0)?/g;
/** Some names put their kind first, as "Mission Mausam" does. */
const KIND_FIRST =
  /(?<![A-Z]\w+ (?<!The |Under ))\b(?:Mission|Project) (?!Team|Director|Manage|Monitor|Report|Mode|Steering|Implement|Approv)[A-Z]\w+(?: \d\.0)?(?![\w-]| [A-Z]|, [A-Z])/g;
const NOT_A_NAME =
  /^(?:(?:Central(?:ly)?|Sector|Sponsored|Government|State|National|Amendment|Flagship|Umbrella|Model?|Mission|Draft|New) )*\w+(?:,? \d+)?$/;

const IN_A_LONGER_NAME = /[A-Z][a-z]+(?:,| from| at| against| with) $/;

const BODY =
  /^(?:Ministry|Department|Survey of)|(?:Committee|Council|Authority|Board|Institute|Unit|Monetary Fund|Mutual Fund|Investment Fund|of India|Organi[sz]ation|Managers?)$/;

function shortNamesIn(text: string, abbreviations: Abbreviations): Name[] {
  return [...abbreviations].flatMap(([short, full]) => {
    if (!text.includes(short) && !text.includes(full)) return [];
    const kind = full.split(/[ -]/).map(kindOf).findLast(Boolean);
    const isMentioned = text.includes(full) || pattern()`(?<![\w-])${short}(?![\w-])`.test(text);
    return kind && isMentioned && !NOT_A_NAME.test(full) && !BODY.test(full)
      ? [
          {
            kind,
            text:
              full.split(' ').length <= 3
                ? `the ${full}`
                : kind === 'Scheme'
                  ? short
                  : `the ${short}`,
          },
        ]
      : [];
  });
}

export function namesIn(text: string, abbreviations: Abbreviations): Name[] {
  const short = shortNamesIn(text, abbreviations);
  const full = [...abbreviate(text, abbreviations).matchAll(FULL_NAME)].flatMap(
    ({ 0: match, 1: word = '', index, input }) => {
      if (word === 'Act' && IN_A_LONGER_NAME.test(input.slice(0, index).slice(-40))) return [];
      const words = match.split(' ');
      const name = words
        .slice(
          words.findIndex(
            (first) => (first === 'All' || !isFunctionWord(first)) && !/^[GM]W$/.test(first),
          ),
        )
        .join(' ');
      const kind = kindOf(word);
      const isAlias = short.some(({ text: known }) => {
        const letters = withoutThe(known);
        const spelled = abbreviations.get(letters) ?? letters;
        return name.includes(letters) || spelled.includes(name) || name.includes(spelled);
      });
      return kind && !isAlias && !NOT_A_NAME.test(name) && !/[^s]’ /.test(name)
        ? [{ kind, text: `the ${name}` }]
        : [];
    },
  );
  const known = [...short, ...full];
  if (known.some(({ kind }) => kind === 'Scheme')) return known;
  const quoted = text
    .match(QUOTED_SCHEME)
    ?.map((name) => `the ${name}${name.includes('Scheme') ? '' : ' scheme'}`);
  const initialled = text.match(INITIALS_THEN_KIND)?.map((short) => `the ${short} Scheme`);
  const schemes =
    initialled ?? quoted ?? text.match(KIND_FIRST) ?? text.match(BRANDED_SCHEME) ?? [];
  return [
    ...known,
    ...schemes
      .filter((name) => !known.some((other) => other.text.includes(name)))
      .map((name) => ({ kind: 'Scheme', text: name })),
  ];
}

const editionOf = ({ text }: Name) => /(?:\d[\d.]*|\b[IVX]+)$/.exec(text)?.[0];

/** "The MMDR Bill" shortens "the Mines and Minerals (Development and Regulation) Bill". */
function shortens(short: Name, full: Name): boolean {
  const letters = /\b[A-Z][A-Z-]{2,}\b/.exec(short.text)?.[0];
  const initials = full.text.match(/\b[A-Z]/g)?.join('') ?? '';
  return (
    letters !== undefined &&
    (initials.startsWith(letters.replaceAll('-', '')) ||
      (short.text === letters && full.text === `the ${letters} Scheme`))
  );
}

/** Spellings vary, but a later phase of a scheme, or a law of another year, is another thing. */
export function isSameName(a: Name, b: Name): boolean {
  const [first, second] = [keywords(a.text), keywords(b.text)];
  const isSameEdition =
    editionOf(a) === editionOf(b) || (a.kind !== 'Scheme' && !(editionOf(a) && editionOf(b)));
  return (
    a.text === b.text ||
    (isSameEdition && a.kind === b.kind && (shortens(a, b) || shortens(b, a))) ||
    (isSameEdition &&
      a.text.includes(' ') &&
      Math.min(shareIn(first, second), shareIn(second, first)) >= 0.6)
  );
}
