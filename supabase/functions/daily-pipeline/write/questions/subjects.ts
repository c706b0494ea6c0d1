import { AREAS } from '../glossary/areas.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { mentions, pattern } from '../text/patterns.ts';

/** The named thing that a glossary entry defines, as its `what` sentence puts it. */
export interface Subject {
  sort: 'law' | 'scheme' | 'body' | 'figure';
  article: string;
  name: string;
  short?: string;
  /** The rest of the sentence, from its verb. */
  description: string;
}

const NAME_WORD = /(?:e-?)?[A-Z][\w’:-]*|\([A-Z][a-z][\w ]+\)/;
const NAME = pattern()`${NAME_WORD}(?: (?:(?:of|for|on|in|and) )?(?:${NAME_WORD}|\d+))*?(?: of the Constitution)?`;
const DEFINITION = pattern()`^(?<article>The |)(?!An? )(?<name>${NAME})(?: \((?<short>[A-Z][\w -]*[A-Z]\w*)\))? (?<description>(?!rules|schemes|programmes|banks)[a-z]+s .*)\.$`;

const SORTS: [Subject['sort'], RegExp][] = [
  ['body', /^(?:Ministry|Department) of/],
  ['law', /\b(?:Act|Code|Sanhita|Adhiniyam|Constitution)\b/],
  ['figure', /\b(?:Index|Survey(?! of India))\b/],
  ['scheme', /\b(?:[Ss]cheme|[Mm]ission|Yojana|Pariyojana|Abhiyan|[Pp]rogramme|PM)\b/],
  [
    'body',
    /\b(?:[Aa]uthority|Board|Bureau|Commission|Committee|Council|Corporation|[Oo]rgani[sz]ation|Tribunal|Institute|Bank|Survey of India|[Aa]gency|body|grouping|bloc)\b/,
  ],
];

const isShortFor = (name: string, short: string) =>
  short.replace('-', '') === name.match(/\b[A-Z]/g)?.join('') ||
  (short === name && !/[a-z]/.test(name));

export const sortOf = (words: string) => SORTS.find(([, cue]) => cue.test(words))?.[0];

export function subjectDefinedBy(entry: GlossaryEntry): Subject | undefined {
  const {
    article = '',
    name = '',
    short = entry.names.find((own) => isShortFor(name, own)),
    description = '',
  } = DEFINITION.exec(entry.what)?.groups ?? {};
  const isItsOwn = entry.names.some((own) =>
    [own, `${own}s`].some((form) => mentions(`${name} ${short}`, form)),
  );
  if (entry.sector || !isItsOwn) return undefined;
  const [genus = ''] = /^(?:is|was)(?: (?!that|of|for|by)\S+){1,5}/.exec(description) ?? [];
  const sort = sortOf(name) ?? sortOf(genus);
  return sort && { sort, article, name, short, description };
}

const isNamedIn = (text: string, { names }: GlossaryEntry) =>
  names.some((name) => text.toLowerCase().includes(name.toLowerCase()));

/** The other subjects of an entry's field. One that is named with it may be a part of it, and is left out. */
export function rivalsOf(entry: GlossaryEntry, source: string): Subject[] {
  return (AREAS.find((area) => area.includes(entry)) ?? [])
    .filter((other) => other !== entry && !isNamedIn(`${other.what} ${other.why}`, entry))
    .filter((other) => !isNamedIn(`${entry.what} ${entry.why} ${source}`, other))
    .flatMap((other) => subjectDefinedBy(other) ?? []);
}
