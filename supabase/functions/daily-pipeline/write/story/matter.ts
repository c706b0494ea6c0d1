import { countWords } from '../../../_shared/study/layers.ts';
import type { Abbreviations } from '../text/abbreviations.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { MONTH } from '../text/house-style.ts';
import { anyOf, mentions, pattern } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';
import { isSameName, namesIn } from './names.ts';

const FRAME =
  /^(?:(?:(?:status|progress|implementation|impact|promotion|strengthening|objectives?|update|salient|features?|achievements|and) )+o[fn]|.* under) (?:the )?/i;
const NAME_RUN =
  /(?:e-?)?[A-Z][\w/–-]*(?: (?:(?:for|of|on|[–-]) )?(?:[A-Z][\w/–-]*|\([A-Z][a-z][\w ]+\)))*(?:,? \d{4}(?![\d–-])| \d\.0)?/g;
const NOT_A_MATTER = pattern()`\b(?:Minist|Budget|Supreme Court|Department|Government|Cabinet|President|Parliament|Sabha|Secretary|Modi|${MONTH})|^${anyOf(`India, Indian, Centre, PM, FY.*, USD?, New Delhi, ${STATES.join(', ')}`)}$`;
const LONGEST_WORDS = 8;
const FEWEST_MENTIONS = 2;
const OPENING_CHARACTERS = 900;

/** The name in a title that its release keeps coming back to. Never a slogan, a place or a person. */
export function matterOf(title: string, text: string): string | undefined {
  const isPerson = (name: string) =>
    pattern()`\b(?:Shri|Smt|Dr)\.? (?:\w+ ){0,2}${name.match(/\w+/g)?.at(-1) ?? ''}`.test(text);
  const isName = (name: string) =>
    name.length > 2 &&
    !/^(?:[MD]o[A-Z]|MeitY|ToR|GDP|GVA|AI$)|-[a-z]+ed$/.test(name) &&
    (/ |.[A-Z]/.test(name) || !(isEnglishWord(name) || text.includes(name.toLowerCase())));
  const isPlace = (name: string) =>
    ['in', 'at', 'to', 'from'].some((word) => title.includes(` ${word} ${name}`));
  const [best] = (title.replace(FRAME, headlineHasVerb(title) ? '$&' : '').match(NAME_RUN) ?? [])
    .map((name) => name.replace(/^(?:The|[A-Z][a-z]+ing(?= India)) /, ''))
    .filter((name) => isName(name) && !NOT_A_MATTER.test(name) && !isPerson(name) && !isPlace(name))
    .filter(
      (name) =>
        !title.includes(`${name} and `) &&
        !title.includes(` and ${name}`) &&
        !title.includes(` and the ${name}`) &&
        !/\bbetween\b/.test(title.split(name)[0] ?? '') &&
        !title.includes(`${name}, `),
    )
    .filter(
      (name) =>
        text.slice(0, OPENING_CHARACTERS).includes(name) && !/^(?:Act|Bill|Rules)\b/.test(name),
    )
    .map((name) => ({ name, count: text.split(name).length - 1 }))
    .filter(
      ({ name, count }) =>
        count * countWords(name) >= FEWEST_MENTIONS && countWords(name) <= LONGEST_WORDS,
    )
    .sort((a, b) => b.count * b.name.length - a.count * a.name.length);
  return best?.name;
}

/** A short title without a verb names a theme, as "Cooperative sugar mills" does. */
export function themeOf(title: string): string | undefined {
  const [theme = ''] = title
    .replace(FRAME, '')
    .split(pattern()`: | in ${anyOf(STATES.join(', '))}`);
  const isPhrase = !headlineHasVerb(title) && !/^(?:The |\w+ing )/.test(theme);
  return isPhrase && countWords(theme) <= LONGEST_WORDS - 2 ? theme : undefined;
}

export interface Law {
  full: string;
  short: string;
}

/** The one Bill that a release opens with, or of the Act in its title. */
export function lawOf(
  title: string,
  sentences: { text: string }[],
  abbreviations: Abbreviations,
): Law | undefined {
  const namesOf = (kind: string, texts: string[]) =>
    texts.flatMap((text) => namesIn(text, abbreviations)).filter((name) => name.kind === kind);
  const bills = namesOf('Bill', [title, ...sentences.slice(0, 3).map(({ text }) => text)]);
  const [law, ...others] = (bills.length > 0 ? bills : namesOf('Act', [title])).sort(
    (a, b) => a.text.length - b.text.length,
  );
  if (!law || !others.every((other) => isSameName(other, law))) return undefined;
  const [, words = ''] =
    /^the (.{25,}?)(?: \(Amendment\)| Amendment)? (?:Bill|Act)\b/.exec(law.text) ?? [];
  const initials = words.match(/\b[A-Z]/g)?.join('') ?? '';
  const isKnownByInitials =
    initials.length > 2 && sentences.some(({ text }) => mentions(text, initials));
  return {
    full: law.text,
    short: isKnownByInitials ? law.text.replace(words, initials) : law.text,
  };
}
