import { countWords } from '../../../_shared/study/layers.ts';
import { anyOf, pattern, wordsLike } from '../text/patterns.ts';
import type { Line } from './lines.ts';

/** A paragraph in its place: what stands over it, and what hangs from it. */
export interface Clause {
  text: string;
  /** The outermost first. */
  headings: string[];
  /** The list that its last sentence opens. */
  items: Clause[];
  /** An unnumbered paragraph or an explanation, which carries on from the clause before. */
  carriesOn: boolean;
  /** New wording for part of a paragraph, whose opening and heading the amendment does not show. */
  isExcerpt?: boolean;
}

export const PROVISO =
  /^(?:However,?|Provided,?(?: further| also| however)?(?:,? that)?[,:]?)(?: |$)/;

const PART = anyOf(
  '(?:sub-? ?)?(?:para(?:g\\w+)?|clause|section)s?, chapter, annex\\w*, words?, proviso, following, directions, circular, explanation, table, note',
);
const EDITED = anyOf(
  'substituted, inserted, included(?=:), added, replaced, amended, modified, revised, deleted, omitted, renumbered, renamed, effected',
);
/** Says how to edit a rulebook. It is no rule, though the wording after it may be. */
const INSTRUCTION = pattern(
  'i',
)`\b${PART}\b.*\b(?:shall|stands?|is|are) (?:be |stand |hereby )?(?:partially )?${EDITED}\b|\bDirections (?:shall )?modif|\bdecided to amend para.*:$`;
const EDITED_CHAPTER =
  /\bChapter[ –-]+[IVX]+(?:-?[A-Z])?(?: on [‘'“]?| ?[–:-] )((?:[A-Z(][\w()-]*|and|of|to|on|for|–| )+)(?<! |of)/;
/** Struck-out words lose their line in plain text, so a partial edit reads as old and new at once. */
const SHOWS_OLD_WORDING =
  /\bpartially modified\b(?!.*\b(?:insertion|adding)\b)|\b(?:deleted|omitted)\W*:$/;
const PART_OF_A_PARAGRAPH = /\bpara\w* \d+\w? ?\(\w+\)|\bsub-?para|\b(?:explanation|proviso)\b/i;
const CHAPTER = /^(?:Chapter|Part|Section)\b[ –:-]*(?:[IVX]+(?:-?[A-Z])?|[A-Z]|\d+)\b[ .–:-]*/i;
const HAS_VERB = wordsLike(
  'shall, will, may, must, should, is, are, has, have, means?, follow\\w+, as under, that(?=:)',
  '',
);
const RUN_IN_HEADING =
  /^((?!Please)[A-Z](?:[^:.()]|\(\w+\)){2,70}?)(?::| [–-]) (?=[A-Z“‘].* (?:shall|will|may|must|should|is|are|has|have) )/;
const ASIDE = /^(?:Explanation|Note)\b[ \dIV()]*(?:[:.–-]+ ?|$)/;
const FIRST_ITEM = /^\(?[1ai]\)|^[ai]\.$/;
const LIST_WITHOUT_COLON =
  /(?<=\b(?:following|below)\b[^.]*)\.$|(?<=\b(?:to|for|of|that|if))$|[,;]$| ?[–—-]$/;
/** Ends the quotation of a regulation, whose numbering would swallow the circular's own. */
const ENDS_A_QUOTATION = /^In this regard, the following\b/;
const LONGEST_HEADING_WORDS = 30;

interface Open {
  series: string;
  heading?: string;
  clause?: Clause;
}

/** Markers of one series have one shape: "4.2." and "4.3" are both "1.1". */
function seriesOf(marker: string, previous: string): string {
  const letter = /^\(?([ivx])\W/.exec(marker)?.[1] ?? '';
  const isLetter = previous.replace(/\W/g, '') === String.fromCharCode(letter.charCodeAt(0) - 1);
  return marker
    .replace(/\d+[A-Za-z]*/g, '1')
    .replace(/[a-z]+/g, (letters) => (/^[ivx]+$/.test(letters) && !isLetter ? 'i' : 'a'))
    .replace(/[A-Z]+/g, 'A')
    .replace(/\.$/, '');
}

const isHeading = (text: string): boolean =>
  /^[A-Z‘'].*[^.;,]$/.test(text) &&
  !/[;,] (?:and|or)$|^(?:In case|If|Where|For|In respect|Provided)\b.*:$/.test(text) &&
  !HAS_VERB.test(text) &&
  countWords(text) <= LONGEST_HEADING_WORDS;

/** What is still open once a line of some series begins. */
function stillOpen(open: Open[], series: string, isFirstItem: boolean, isTitle: boolean): Open[] {
  const sibling = open.findLastIndex((each) => each.series === series);
  if (series === 'chapter') return [];
  if (isFirstItem || series === '') return open;
  if (sibling >= 0) return open.slice(0, sibling);
  if (!/^(?:[1A]|title)/.test(series)) return open;
  const covers = (outer: Open) =>
    outer.clause
      ? outer.series !== '' && series.startsWith(outer.series)
      : !(isTitle && outer.series === 'title');
  return open.slice(0, open.findLastIndex(covers) + 1);
}

const EXEMPTS_FROM = /(\d+(?:\.\d+)+) (?:above )?shall not (?:be applicable|apply)/;

/** Nests a circular's lines by their numbering. Of an amendment, only the new wording is kept. */
export function outlineOf(lines: Line[]): Clause[] {
  // A paragraph whose exception is printed apart from it would be told as absolute.
  const limited = lines.map(({ text }) => EXEMPTS_FROM.exec(text)?.[1]);
  const outline: Clause[] = [];
  let open: Open[] = [];
  let edited: Open | undefined;
  let last: Clause | undefined;
  let [isOldWording, editsAPart] = [false, false];

  for (const [at, { marker, text: printed }] of lines.entries()) {
    const text = FIRST_ITEM.test(lines[at + 1]?.marker ?? '')
      ? printed.replace(LIST_WITHOUT_COLON, ':')
      : printed;
    const numbering = seriesOf(marker, lines[at - 1]?.marker ?? '');
    if (INSTRUCTION.test(text) && !/\bdecided (?!to amend)|[a-z)]{3}\. [A-Z]/.test(text)) {
      const heading = EDITED_CHAPTER.exec(text)?.[1];
      if (heading || edited?.series === numbering) edited = { series: numbering, heading };
      [open, last] = [[{ series: 'chapter', heading: edited?.heading }], undefined];
      [isOldWording, editsAPart] = [SHOWS_OLD_WORDING.test(text), PART_OF_A_PARAGRAPH.test(text)];
      // It is kept to mark where the new wording begins.
      if (text.endsWith(':')) outline.push({ text, headings: [], items: [], carriesOn: false });
      continue;
    }
    if (
      isOldWording ||
      limited.includes(marker.replace(/\.$/, '')) ||
      text.replace(ASIDE, '') === ''
    )
      continue;
    if (last && PROVISO.test(text)) {
      last.text = `${last.text.replace(/[:;,]$/, '.')} ${text}`;
      if (open.at(-1)?.clause !== last && text.endsWith(':'))
        open.push({ series: '', clause: last });
      continue;
    }

    // The next paragraph is no item of this one, whatever this one announces.
    const isNextParagraph = marker === `${Number(lines[at - 1]?.marker || NaN) + 1}.`;
    const opensList = last !== undefined && last.text.endsWith(':') && !isNextParagraph;
    if (!marker && ENDS_A_QUOTATION.test(text)) open = open.filter(({ clause }) => !clause);
    const isInList =
      opensList || (!marker && open.at(-1)?.clause?.text.endsWith(':') && !lines[at + 1]?.marker);
    const isTitle = isHeading(text) && !isInList;
    const series =
      isTitle && CHAPTER.test(text) ? 'chapter' : numbering || (isTitle ? 'title' : '');
    open = stillOpen(open, series, opensList || FIRST_ITEM.test(marker), isTitle);
    const list = open.findLast(({ clause }) => clause?.text.endsWith(':'))?.clause;
    if (isTitle && (open.at(-1)?.clause !== list || !list)) {
      open.push({ series, heading: text.replace(CHAPTER, '').replace(/:$/, '') });
      last = undefined;
      continue;
    }
    const body = text.replace(ASIDE, '').replace(PROVISO, '');
    const [runIn = '', heading] = HAS_VERB.test(RUN_IN_HEADING.exec(body)?.[1] ?? '')
      ? []
      : (RUN_IN_HEADING.exec(body) ?? []);
    const above = open.at(-1)?.clause;
    const headings = [...open, { heading }].flatMap((each) => each.heading || []);
    last = {
      text: body.slice(runIn.length),
      headings,
      isExcerpt:
        editsAPart && headings.every((words) => /^(?:Preliminary|Definitions)$/.test(words)),
      items: [],
      carriesOn:
        (ASIDE.test(text) && last !== undefined) || (above !== undefined && above !== list),
    };
    (list?.items ?? outline).push(last);
    if (marker || text.endsWith(':')) open.push({ series, heading, clause: last });
  }
  return outline;
}
