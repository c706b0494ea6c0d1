import { type GlossaryEntry, namesOf } from './entry.ts';

/** A name found in a text. Positions count words, and `end` is the word after the name. */
export interface Mention {
  entry: GlossaryEntry;
  /** As the glossary spells it. */
  name: string;
  ambiguous: boolean;
  start: number;
  end: number;
}

// Full stops count as words, so that no name is read across two sentences.
const WORD = /\d+(?:[.,]+\d+)+|[A-Za-z\d]+|[.;:]/g;
const ACRONYM = /^[A-Z]$|[A-Z].*[A-Z]/;
const LIST_OF_ARTICLES = /\bArticles\s+\d[\w()]*(?:(?:,|,?\s+and)\s+\d[\w()]*)+/g;

function wordsOf(text: string): string[] {
  const respelled = text
    .replaceAll('&', ' and ')
    .replace(LIST_OF_ARTICLES, (list) => list.replace(/\s(?=\d)/g, ' Article '))
    .replace(/['’]s\b/g, '')
    .replace(/\b(co)-(?=op)/gi, '$1')
    .replace(/(?<=[a-z]{3}i)z(?=ation|e)/g, 's')
    .replace(/\(?Amendment\)?\s+(?:Bill|Act)\b/g, 'Act')
    .replaceAll('ñ', 'n');
  return respelled.match(WORD) ?? [];
}

const singular = (word: string) => (word.endsWith('s') ? word.slice(0, -1) : word);
const folded = (word: string) => singular(word.toLowerCase().replace(/ies$/, 'y'));

function isSameWord(inName: string, inText = ''): boolean {
  const plain = ACRONYM.test(inName) ? singular : folded;
  return plain(inName) === plain(inText);
}

/** A name that is one plural word, as "securities" is, means something else in the singular. */
function standsAt(name: string[], words: string[], start: number): boolean {
  const isPluralOnly = name.length === 1 && name[0]?.endsWith('s');
  if (isPluralOnly && !/s$/i.test(words[start] ?? '')) return false;
  return name.every((part, at) => isSameWord(part, words[start + at]));
}

/** Returns a function that finds the entries' names in one pass. The longest name at a place wins. */
export function mentionFinder(entries: readonly GlossaryEntry[]): (text: string) => Mention[] {
  const names = entries
    .flatMap((entry) =>
      namesOf(entry).map((name) => ({
        entry,
        name,
        ambiguous: !entry.names.includes(name),
        isAcronym: ACRONYM.test(name),
        words: wordsOf(name),
      })),
    )
    .sort((a, b) => b.words.length - a.words.length || Number(b.isAcronym) - Number(a.isAcronym));
  const namesByFirstWord = Map.groupBy(names, ({ words: [first = ''] }) => folded(first));

  return (text) => {
    const words = wordsOf(text);
    const mentions: Mention[] = [];
    let end = 0;
    words.forEach((word, start) => {
      if (start < end) return;
      const found = namesByFirstWord
        .get(folded(word))
        ?.find((name) => standsAt(name.words, words, start));
      if (!found) return;
      end = start + found.words.length;
      const { entry, name, ambiguous } = found;
      mentions.push({ entry, name, ambiguous, start, end });
    });
    return mentions;
  };
}
