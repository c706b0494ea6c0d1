import { abbreviate, type Abbreviations } from '../text/abbreviations.ts';
import { anyOf, pattern } from '../text/patterns.ts';
import { isFunctionWord } from '../text/words.ts';

/** Releases use the words of a group for one another: a Yojana is later "the scheme". */
const KINDS = [
  'Scheme, Yojana, Yojna, Mission, Programme, Program, Abhiyan, Abhiyaan, Initiative, Campaign, Fund',
  'Bill',
  'Act, Code, Sanhita, Adhiniyam',
  'Rules, Regulations',
  'Policy',
  'Agreement, Treaty',
  'Portal, Platform',
  'Survey',
  'Index',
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

const NAME_WORD = /(?:e-)?[A-Z][\w’-]*|\([A-Z][a-z][\w ]+\)/;
const FULL_NAME = pattern(
  'g',
)`(?:${NAME_WORD} (?:(?:of|for|on|and|&) (?=[A-Z]))?|(?:Micro|Small), ){1,9}(${KIND_WORD})\b(?:(?<=Mission|Programme|Policy) (?:for|on) ${NAME_WORD}(?: (?:(?:in|of|and) )?${NAME_WORD}){0,5})?(?:,? \d{4}\b(?!-)| \d\.0)?(?! [A-Z])`;
const NOT_A_NAME =
  /^(?:(?:Central(?:ly)?|Sector|Sponsored|Government|State|National|Amendment|Flagship|Umbrella|Model|Draft|New) )*\w+(?:,? \d+)?$/;

function shortNamesIn(text: string, abbreviations: Abbreviations): Name[] {
  return [...abbreviations].flatMap(([short, full]) => {
    const kind = full.split(/[ -]/).map(kindOf).findLast(Boolean);
    const isMentioned =
      text.includes(full) ||
      (text.includes(short) && pattern()`(?<![\w-])${short}(?![\w-])`.test(text));
    return kind && isMentioned && !NOT_A_NAME.test(full)
      ? [{ kind, text: kind === 'Scheme' ? short : `the ${short}` }]
      : [];
  });
}

export function namesIn(text: string, abbreviations: Abbreviations): Name[] {
  const short = shortNamesIn(text, abbreviations);
  const full = [...abbreviate(text, abbreviations).matchAll(FULL_NAME)].flatMap(
    ([match, word = '']) => {
      const words = match.split(' ');
      const name = words.slice(words.findIndex((first) => !isFunctionWord(first))).join(' ');
      const kind = kindOf(word);
      const isAlias = short.some(({ text: known }) => {
        const letters = known.replace(/^the /, '');
        const spelled = abbreviations.get(letters) ?? letters;
        return name.includes(letters) || spelled.includes(name) || name.includes(spelled);
      });
      return kind && !isAlias && !NOT_A_NAME.test(name) ? [{ kind, text: `the ${name}` }] : [];
    },
  );
  return [...short, ...full];
}
