import { isEnglishWord } from '../text/dictionary.ts';
import { hasClosedBrackets, headlineHasVerb } from '../text/grammar.ts';
import { inHouseStyle, MONTH } from '../text/house-style.ts';
import { anyOf, countMatches, pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { withoutDignitaries, withoutPraise } from '../text/plain-voice.ts';
import { capitalise, isFunctionWord, isTitleCased } from '../text/words.ts';

const CHARACTERS = { min: 28, max: 100 };

const FRAMES: Rewrite[] = [
  [
    /^(?:parliament question|press (?:release|note|communique)(?: o[fn])?|english (?:rendering|translation) of)\s*[:–-]*\s*/i,
    '',
  ],
  [/ ?\((?:updated|revised)[^()]*\)/gi, ''],
  [/ \b[A-Z]+\/\S+\/\S+/g, ''],
  [/^(?:the )?government of india\b/i, 'Government'],
  [/[.\s]+$/, ''],
];

const WORD = /\p{L}[\p{L}\d]*/gu;
const ALWAYS_CAPITALISED = pattern('i')`^(?:${MONTH}|cabinet|parliament|centre|bill)$`;

/** Lowers a headline's capitals, except where the release's own sentences show a name. */
function inSentenceCase(headline: string, prose: string): string {
  const isShouted = !/[a-z]{3}/.test(headline);
  if (!isShouted && !isTitleCased(headline)) return headline;
  const uses = [...prose.matchAll(WORD)].map(({ 0: word, index }) => ({
    word,
    key: word.toLowerCase(),
    opensSentence: index === 0 || /[.:] $/.test(prose.slice(index - 2, index)),
  }));
  const keys = headline.toLowerCase().match(WORD) ?? [];
  let place = -1;

  return headline.replace(WORD, (word, offset: number) => {
    const [before, key = '', after] = [keys[place], keys[++place], keys[place + 1]];
    if (/\w['’]$/.test(headline.slice(0, offset))) return key;
    if (!isShouted && /^.+[A-Z\d]|^[B-Z]$/.test(word)) return word;
    const isBeside = (at: number, neighbour?: string) =>
      neighbour !== undefined && !isFunctionWord(neighbour) && uses[at]?.key === neighbour;
    const alone = uses.filter((use) => use.key === key);
    const inPhrase = uses.filter(
      (use, at) => use.key === key && (isBeside(at - 1, before) || isBeside(at + 1, after)),
    );
    const opensName = (use: (typeof uses)[number]) =>
      /^[A-Z]/.test(uses[uses.indexOf(use) + 1]?.word ?? '');
    const evidence = (inPhrase.length > 0 ? inPhrase : alone).filter(
      (use) => !use.opensSentence || opensName(use) || !isEnglishWord(key),
    );
    if (evidence.some((use) => use.word === key) || (isFunctionWord(key) && key !== 'may'))
      return key;
    const spelling = (evidence.find((use) => /[a-z]/.test(use.word)) ?? evidence[0])?.word;
    if (spelling && (inPhrase.length > 0 || !isEnglishWord(key) || /^[A-Z]+$/.test(spelling)))
      return spelling;
    if (isEnglishWord(key) && !ALWAYS_CAPITALISED.test(key)) return key;
    return key.length <= 4 && !ALWAYS_CAPITALISED.test(key) ? word : capitalise(key);
  });
}

/** The places where a long headline can end, the cleanest first. */
const ENDINGS = [
  /; | \| |\. (?=[A-Z][a-z]+ )(?<![A-Z]\. )/g,
  /: | [–—-] |—|, (?=[a-z]+(?:s|ing) |as |with )/g,
  pattern(
    'g',
  )` ${anyOf(`to (?:strengthen|boost|promote|enhance|support|ensure|improve|advance|accelerate|drive|enable|facilitate|provide|expand|build),
    on the (?:occasion|sidelines), in the presence, with an? , aimed at, through, during, under, at, across, towards, amid`)} `,
  / (?:for|in|with|by|on) /g,
];

function shortened(title: string): string {
  if (title.length <= CHARACTERS.max) return title;
  const cuts = ENDINGS.flatMap((ending) =>
    [...title.matchAll(ending)]
      .map(({ index }) => title.slice(0, index).replace(/,$/, ''))
      .reverse(),
  ).filter(
    (cut) =>
      cut.length >= CHARACTERS.min &&
      cut.length <= CHARACTERS.max &&
      hasClosedBrackets(cut) &&
      countMatches(cut, /‘/) <= countMatches(cut, /’(?!s)/),
  );
  return cuts.find((cut) => headlineHasVerb(cut) || !headlineHasVerb(title)) ?? title;
}

export function plainTitle(headline: string, prose: string): string {
  const bare = withoutDignitaries(rewrite(inHouseStyle(headline), FRAMES));
  return capitalise(shortened(withoutPraise(withoutDignitaries(inSentenceCase(bare, prose)))));
}
