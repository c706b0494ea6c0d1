import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { isWholeSentence } from '../text/grammar.ts';
import { withSubject } from '../text/notes.ts';
import { splitSentences } from '../text/split.ts';

const LIST_TITLE = /^List of Outcomes ?[:–-] ?(.*\bvisit\b.*?)\s*$/i;
const ROW = /^\d+\.? \| ([^|]+?)\.?(?: \| ([^|]+))?(?: \|.*)?$/;
const DOCUMENT =
  /^(?!\w+ing )(?:\S+ ){0,5}(?:Mo[UC]|Eo[LN]|Memorandum|Agreement|Arrangement|Declaration|Statement|Roadmap|Plan|Partnership)\b/;
const AN_ACTION = /^(?!Memorandum)(?:[A-Z][a-z]+(?: up| over)? of|Cooperation on)\b/;

const named = (outcome: string): string =>
  /^\S+['’]s /.test(outcome)
    ? outcome
    : `the ${outcome.replace(AN_ACTION, (words) => words.toLowerCase())}`;

function rowAsProse(line: string): string[] {
  const [, outcome = DOCUMENT.test(line) ? line : '', description = ''] = ROW.exec(line) ?? [];
  const isThing = DOCUMENT.test(outcome) || AN_ACTION.test(outcome);
  const sentences = splitSentences(description.replace(/(?<=[^.])$/, '.')).map((note, at) =>
    isThing ? withSubject(note, at === 0 ? named(outcome) : 'it') : note,
  );
  if (isWholeSentence(sentences[0] ?? '')) return [sentences.join(' ')];
  return isThing || (outcome && !description) ? [`The outcomes include ${named(outcome)}.`] : [];
}

/** The outcomes of a State visit come as a bare table, with a row for each and no sentence at all. */
export function visitOutcomesAsProse({ title, text, publishedAt }: Release): string | undefined {
  const visit = LIST_TITLE.exec(title)?.[1]
    ?.replace(/\b(?:Official|Visit)\b/g, (word) => word.toLowerCase())
    .replace(/^the |(?<=\bof )(?=Prime Minister to)/i, (article) => (article ? '' : 'the '));
  const rows = visit ? text.split('\n').flatMap((line) => rowAsProse(line.trim())) : [];
  if (rows.length === 0) return undefined;
  const date = spellDay(publishedAt.slice(0, 10));
  return [`The outcomes of the ${visit} were announced on ${date}.`, ...rows].join('\n\n');
}
