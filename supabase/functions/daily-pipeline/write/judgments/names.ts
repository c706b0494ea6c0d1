import { countWords } from '../../../_shared/study/layers.ts';
import { type Abbreviations, abbreviationsIn } from '../text/abbreviations.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { pattern } from '../text/patterns.ts';
import { capitalise, isSmallWord } from '../text/words.ts';

const LONGEST_PARTY_WORDS = 7;
const ACT = /(?:[A-Z(][\w()]* |(?:of|and) ){1,9}Act/;
const ACT_WITH_SHORT_NAME = pattern('g')`\bthe (${ACT}),? \d{4} ?\(“(?:the )?((?:\d{4} )?Act)”\)`;

export const inNameCase = (parties: string): string =>
  parties
    .toLowerCase()
    .replace(
      / (?:@|through|\(jv\)) .*?(?= v\.? |$)| (?= )| co\. ?ltd\.?| \.(?= |$)| v\.?$| etc\b\.?|m\/s\.? | (?:&|and) (?:ors|anr)\b\.?/g,
      '',
    )
    .replace(/[a-z]+/g, (word) =>
      isSmallWord(word) && word !== 'a'
        ? word
        : /[aeiouy]|^md$/.test(word)
          ? capitalise(word)
          : word.toUpperCase(),
    )
    .replace(/ V\.? (?:the )?(?!.* V\.? )/, ' v ');

/** A case goes by the name of its private party, if that is short. */
export function knownAs(name: string): string {
  const parties = name
    .replace(/^In re /, '')
    .replace('Government of NCT', 'NCT')
    .split(' v ')
    .filter((party) => countWords(party) <= LONGEST_PARTY_WORDS);
  const party =
    parties.find((other) => !/^(?:The )?(?:State|Union|Government|Office)\b/.test(other)) ??
    parties[0];
  return party ? `${party} case` : 'Supreme Court';
}

/** An earlier case's short name is set in italics, which lose the spaces around them. */
export function withSpacedCases(text: string): string {
  const names = [...text.matchAll(/ v\. [^“]{5,120}\(“([\w .]{4,50})”\)/g)].map(([, name = '']) =>
    name.trim(),
  );
  return names
    .reduce(
      (spaced, name) =>
        spaced.replace(
          pattern('g')`${name.replaceAll(' ', ' ?')}(s(?=had|was|is|to|in|and|\b))?`,
          ` ${name}$1 `,
        ),
      text,
    )
    .replace(/\bAct(?=[a-z]{3})(?!io|ua|iv|in|or|res)/g, 'Act ')
    .replace(/\bArt(s?)\. ?(?=\d)/g, 'Article$1 ')
    .replace(/(?<=[\w.])(?=\(“)/g, ' ')
    .replace(/\bCr\. ?P\. ?C\b\.?(?! [A-Z])/g, 'CrPC')
    .replace(
      /(?<=\b(?:doctrine|principle|maxim) of)(?=[a-z]{3})|(?<=[a-z]{3})(?=\([a-z]+ )|(?<=\b\d{4})(?=[A-Z]{2})/g,
      ' ',
    );
}

/** "The 1996 Act" means nothing in a fact that is read by itself. */
export const withNamedActs = (text: string): string =>
  [...text.matchAll(ACT_WITH_SHORT_NAME)].reduce(
    (named, [, name = '', short = '']) =>
      named.replace(
        pattern('g')`(?<=${short === 'Act' ? '[\\d)] of the' : '[Tt]he'} )${short}\b`,
        name,
      ),
    text,
  );

/** Italics lose the spaces round them, and not all can be put back. */
export const hasGluedWords = (text: string): boolean =>
  (text.match(/\b[A-Za-z][a-z]{13,}\b/g) ?? []).some(
    (word) => !isEnglishWord(word) && !/(?:ity|tion|ally|ness)$/.test(word),
  ) || /\bCourt[a-z]{4}/.test(text);

/** A section is given with its Act, where the question of the case ties it to only one. */
export function withItsAct(holding: string, question: string): string {
  if (/\b(?:Act|Code|[A-Z]\w*[A-Z])\b(?<!\d[A-Z])/.test(holding)) return holding;
  return holding.replace(
    /\b(Section \d+[A-Z]*)(?:\(\w+\))*(?=[,.]| (?!of|and|\())/,
    (section, number) => {
      const acts = [...question.matchAll(pattern('g')`${number} of (?:the )?(${ACT})`)].map(
        ([, act]) => act,
      );
      return new Set(acts).size === 1 ? `${section} of the ${acts[0]}` : section;
    },
  );
}

/** A summary puts its short forms in quotes, and may jumble their letters. */
export function shortFormsIn(text: string): Abbreviations {
  const letters = (word: string) => [...word.toUpperCase()].sort().join('');
  const jumbled = [...text.matchAll(/([\w ]{10,80}?) ?\(“([A-Z]{3,})”\)/g)].flatMap(
    ([, before = '', short = '']): [string, string][] => {
      const name = before
        .split(' ')
        .map((_, at, words) => words.slice(-at - 1))
        .find(
          (words) =>
            letters(words.map((word) => (isSmallWord(word) ? '' : word.charAt(0))).join('')) ===
            letters(short),
        );
      return name ? [[short, name.join(' ')]] : [];
    },
  );
  return new Map([...abbreviationsIn(inHouseStyle(text)), ...jumbled]);
}
