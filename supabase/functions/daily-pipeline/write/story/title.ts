import { abbreviate, abbreviationsIn } from '../text/abbreviations.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { hasClosedBrackets, headlineHasVerb } from '../text/grammar.ts';
import { inHouseStyle, MONTH } from '../text/house-style.ts';
import { anyOf, countMatches, pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { withoutDignitaries, withoutPraise } from '../text/plain-voice.ts';
import { capitalise, isFunctionWord, isTitleCased } from '../text/words.ts';

const CHARACTERS = { min: 28, best: 90, max: 125 };

const FRAMES: Rewrite[] = [
  [
    /^(?:parliament question|press (?:release|note|communique)(?: o[fn])?|english (?:rendering|translation) of)\s*[:–-]*\s*/i,
    '',
  ],
  [/ ?\((?:updated|revised)[^()]*\)/gi, ''],
  [/ \b[A-Z]+\/\S+\/\S+/g, ''],
  [/^(?:the )?government of india\b/i, 'Government'],
  [/,? \b(?:today|tomorrow|yesterday)\b/gi, ''],
  [/[.\s]+$/, ''],
];

const WORD = /[\p{L}\d]+/gu;
const ALWAYS_CAPITALISED = pattern('i')`^(?:${MONTH}|india|cabinet|parliament|centre|bills?|act)$`;

const contentWords = (text: string): string[] =>
  (text.match(WORD) ?? []).filter((word) => !isFunctionWord(word) && word !== 's');
const keyOf = (...words: (string | undefined)[]): string =>
  words.map((word) => word?.toLowerCase().replace(/s$/, '')).join(' ');
const isLowerCase = (word = ''): boolean => /^[a-z]+$/.test(word);

/** Lowers a headline's capitals, except where the release's own sentences show a name. */
function inSentenceCase(headline: string, prose: string): string {
  const isShouted = !/[a-z]{3}/.test(headline);
  if (!isShouted && !isTitleCased(headline)) return headline;
  const used = contentWords(prose);
  const spellings = Map.groupBy(used, (word) => word.toLowerCase());
  const pairs = Map.groupBy(
    used.map((word, at) => [word, used[at + 1]]),
    (pair) => keyOf(...pair),
  );
  const isName = (...pair: (string | undefined)[]) => {
    const uses = pairs.get(keyOf(...pair)) ?? [];
    return uses.filter((use) => !use.some(isLowerCase)).length > uses.length / 2;
  };
  const words = contentWords(headline.toLowerCase());
  let at = -1;

  return headline.replace(WORD, (word) => {
    const lower = word.toLowerCase();
    if (lower !== words[at + 1])
      return lower === 'may' ? capitalise(lower) : word === 'IT' && !isShouted ? word : lower;
    at++;
    const seen = spellings.get(lower) ?? [];
    const isShortForm = (spelling: string) => /^.+[A-Z\d]|^[A-Z]$/.test(spelling);
    if (!isShouted && isShortForm(word)) return word;
    if (seen[0] && seen.every(isShortForm)) return seen[0];
    if (
      ALWAYS_CAPITALISED.test(lower) ||
      isName(words[at - 1], lower) ||
      isName(lower, words[at + 1])
    )
      return capitalise(lower);
    return isEnglishWord(lower) || seen.some(isLowerCase)
      ? lower
      : (seen[0] ?? (lower.length > 4 ? capitalise(lower) : word));
  });
}

/** The places where a long headline can end, the cleanest first. */
const ENDINGS = [
  /; | \| |\. (?=[A-Z][a-z]+ )(?<![A-Z]\. )/g,
  /: | [–—-] |—|, (?=[a-z]+(?:s|ing) |as |with )/g,
  pattern(
    'g',
  )` ${anyOf(`to (?:strengthen|boost|promote|enhance|support|ensure|improve|advance|accelerate|drive|enable|facilitate|provide|expand|build),
    on the (?:occasion|sidelines), in the presence, with an? , aimed at, as (?:an?|another|part), through, during, at, amid, and (?:has|is|addresses)`)} `,
];

const LAST_RESORT = / (?:under|across|towards|for|in|with|by|on|located) |, /g;

function cutsOf(title: string, ending: RegExp): string[] {
  return [...title.matchAll(ending)]
    .map(({ index }) => title.slice(0, index).replace(/,$/, ''))
    .filter(
      (cut) =>
        cut.length >= CHARACTERS.min &&
        hasClosedBrackets(cut) &&
        countMatches(cut, /‘/) <= countMatches(cut, /’(?!s)/),
    )
    .filter((cut) => headlineHasVerb(cut) || !headlineHasVerb(title))
    .reverse();
}

function shortened(title: string): string {
  const clean = [title, ...ENDINGS.flatMap((ending) => cutsOf(title, ending))];
  const within = (limit: number, cuts: string[]) => cuts.find((cut) => cut.length <= limit);
  return (
    within(CHARACTERS.best, clean) ??
    within(CHARACTERS.max, [...clean, ...cutsOf(title, LAST_RESORT)]) ??
    title
  );
}

const WHO_SAID_IT =
  /^(?:Union Minister|Minister of State)(?: [A-Z][\w.]*)+ (?:highlights|outlines|underlines|says)(?: that)? |(?::|,? says) (?:Union Minister |Minister of State )?(?:Shri|Smt|Dr)\b.*$/;

export function plainTitle(headline: string, prose: string): string {
  const bare = withoutDignitaries(rewrite(inHouseStyle(headline), FRAMES).replace(WHO_SAID_IT, ''));
  const plain = withoutPraise(withoutDignitaries(inSentenceCase(bare, prose))).replace(
    WHO_SAID_IT,
    '',
  );
  const brief = plain.length > CHARACTERS.best ? abbreviate(plain, abbreviationsIn(plain)) : plain;
  return capitalise(shortened(brief));
}
