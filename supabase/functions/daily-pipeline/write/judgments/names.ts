import { countWords } from '../../../_shared/study/layers.ts';
import { pattern } from '../text/patterns.ts';
import { capitalise, isSmallWord } from '../text/words.ts';

const LONGEST_PARTY_WORDS = 7;
const ACT_WITH_SHORT_NAME =
  /\bthe ((?:[A-Z(][\w()]* |(?:of|and) ){1,9}Act),? \d{4} ?\(“(?:the )?((?:\d{4} )?Act)”\)/g;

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
