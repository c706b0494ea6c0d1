import { MAX_TEXT_CHARACTERS } from '../../collect/release.ts';
import type { Release } from '../../types.ts';
import { inHouseStyle, MONTH } from '../text/house-style.ts';
import { PDF_LINE } from '../text/paragraphs.ts';
import { mentions, pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { isFunctionWord } from '../text/words.ts';

/** A paragraph, item or heading, without its number. */
export interface Line {
  text: string;
  /** Its number or letter as printed, such as "4.1." or "(b)". Empty if it has none. */
  marker: string;
}

const SALUTATION = /^[^]{0,2000}?\b(?:Dear )?(?:Madam|Sir)s?\b[ /,](?:\s|[/,]|Dear|Madam|Sirs?)*/;
const SIGNATURE =
  /^.{0,10}Yours (?:faithfully|sincerely)|^.*\n+\(?(?:Chief |Deputy )?General Manager\b.{0,12}$/im;
/** A covering letter may carry the rulebook itself. Any other annex is a form, or sets old rules beside new. */
const ENCLOSED_RULEBOOK = /^\W*(?:\w{1,2}\W+)?Short title\b/im;
const ENCLOSES_RULEBOOK =
  /\b(?:guidelines|instructions|framework|directions?)\b[^.]{0,120}\b(?:enclosed|herewith|annexed|(?:at|in) (?:the )?Annex\b)/i;
const OLD_BESIDE_NEW =
  /\b(?:existing|extant|current)\b.{0,40}\b(?:revised|amended|modified|new)\b/i;

const PAGE_MATTER: Rewrite[] = [
  // A footnote runs from its number, alone on a line, to the foot of the page.
  [/^\d\n(?:.+\n){1,8}?(?=Page \d+ of \d+$)/gm, ''],
  [
    pattern(
      'g',
    )`(?<=${MONTH}\s\d\d?,\s\d{4})\d\b|(?<=[a-z]{4})\d(?=[ ,.]\D)| \((?:link|URL: \S+)\)`,
    '',
  ],
  [/^(?!.*Yours).*[\u0900-\u097f].*\n+(?:Securities and Exchange Board of India\n)?/gm, ''],
  [/^ *Page \d+ of \d+ *\n/gm, ''],
  [/(?<=been)\s(?:further|also|now)(?=\sdecided)/g, ''],
  [/\bLtd\.(?= \()/g, 'Limited'],
  [/‘([^‘’]{3,60})’(?=\s\([A-Z])/g, '$1'],
  [/(?<=\w-)(?<!following-)\n(?=\w)/g, ''],
  [
    /(?<=\b(?:that|to|shall|may|namely|under|follows|below|following|if|for|stating|decided|specified)),? ?[–—-]$/gm,
    ':',
  ],
  [/(?<=^Provided(?: further)? that),?$|(?<=\bas (?:under|follows))[.;]?$/gm, ':'],
];

const BRACKETED = /\((?:\d{1,2}(?:\.\d)?[A-Za-z]?|[a-zA-Z]|[ivx]{1,5}[a-z]?)\)/;
const MARKER = pattern()`^[“"‘]?(?:${[
  String.raw`[•·●▪◦➢\uf0a7\uf0b7\uf0d8]`,
  String.raw`\d{1,3}[A-Z]{0,2} ?(?:${BRACKETED.source})+\.?(?= [A-Z“"‘])`,
  String.raw`(?:${BRACKETED.source})+\.?|Para [\d.]+:(?= “)`,
  String.raw`\d{1,3}[A-Z]{0,2}(?:\.\d{1,2})*(?:\.[ivx]+)?\.(?!\d)|\d{1,3}[A-Z]?(?:\.\d{1,2})+(?= [A-Z“"‘])`,
  String.raw`(?:[a-z]|[ivx]{2,5}|\d{1,2})[.)](?= )`,
  String.raw`(?:[A-Z]{1,2}|[IVX]{3,4})(?:(?:\.?\d{1,2})*\.|(?:\.\d{1,2})+)(?= )`,
].join('|')}) *`;
const SENTENCE =
  /^(?!Sub(?:ject)? ?[:–-]).*\b(?:is|are|was|has|have|had|shall|may|refer|issues|repeals|aims)\b.*[.:]\W?$|^1\. .{100}/;
const FRONT_MATTER = /^Sub(?:ject)? ?[:–-]|\b20\d\d\b/;
const CONTENTS = /^(?:(?:Table of )?Contents|Index)$/i;
const MONTH_FIRST = pattern('g')`\b(${MONTH}) 0?(\d\d?)(?:st|nd|rd|th)?\b`;
/** A table loses its layout in plain text, so a figure can't be tied to its row and column. */
const TABLE_ROW = /^.*\|.*$/gm;

function withoutCoveringMatter(text: string): string {
  const [letter = '', ...rest] = text.replace(SALUTATION, '').split(SIGNATURE);
  const enclosure = rest.join('');
  const start =
    ENCLOSES_RULEBOOK.test(letter) && !OLD_BESIDE_NEW.test(enclosure.slice(0, 1000))
      ? 0
      : enclosure.search(ENCLOSED_RULEBOOK);
  return start < 0
    ? letter
    : `${letter}\n${enclosure.slice(start).replace(/^(?:.{0,130}[^.:\n]\n+)*/, '')}`;
}

/** A PDF breaks its lines at the margin, and a page now and then at a link. */
function runsOn(previous: string, line: string, next: string, isWrapped: boolean): boolean {
  const hasEnded = /(?<!\b(?:Rs|Nos?|viz|i\.e))[.:;][”"’-]?$|[;,] (?:and|or)$/.test(previous);
  const hangs = !hasEnded && isFunctionWord(previous.split(' ').at(-1) ?? '');
  if (MARKER.test(line))
    return isWrapped && (hangs || /\b(?:para\w*|clause|section|regulation) ?\d*$/i.test(previous));
  if (!isWrapped) return hangs && !/\b(?:and|or)$/.test(previous);
  const isHeading = /^[A-Z][^.:;,]*$/.test(line) && MARKER.test(next);
  if (!hasEnded)
    return (
      hangs ||
      /^[a-z(]/.test(line) ||
      (previous.length >= PDF_LINE.shortest && !/^(?:The|In|An?|Any|If|For) [a-z]/.test(line))
    );
  if (/(?:and|or)$/.test(previous)) return true;
  return /[.;]$/.test(previous) && previous.length >= PDF_LINE.shortest && !isHeading;
}

/** Without the quotes that an amendment puts round its new wording, which span many lines. */
function unquoted(text: string): string {
  const opened = text.replace(/^[“"](?!.{0,60}[”"] \S)/, '');
  const isStray = (opened.match(/[“”"]/g) ?? []).length % 2 === 1;
  return isStray ? opened.replace(/\.[”"]\.?$|[”"]\.$/, '.').replace(/[”"]$/, '') : opened;
}

function lineOf(block: string): Line {
  const [marker = ''] = MARKER.exec(block) ?? [];
  // "116. (1)" opens a run of items, and the next is "(2)".
  const [inner = ''] = MARKER.exec(block.slice(marker.length)) ?? [];
  return {
    marker: (inner || marker).replace(/[“"‘ ]/g, ''),
    text: unquoted(
      inHouseStyle(block.slice(marker.length + inner.length).replace(MONTH_FIRST, '$2 $1')),
    ),
  };
}

/** The body of a circular in whole paragraphs. */
export function linesOf({ title, text }: Release): Line[] {
  // A long text is cut off in mid-sentence, or even in mid-figure.
  const whole =
    text.length > 0.99 * MAX_TEXT_CHARACTERS ? text.slice(0, text.lastIndexOf('.\n') + 1) : text;
  const printed = withoutCoveringMatter(rewrite(whole.normalize('NFKC'), PAGE_MATTER))
    .replace(TABLE_ROW, '')
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  const isWrapped =
    text.split('\n').every(({ length }) => length <= PDF_LINE.longest) &&
    text.split(/\n\s*\n/).length < printed.length / 2;
  const blocks: string[] = [];
  printed.forEach((line, at) => {
    const continues =
      at > 0 && runsOn(printed[at - 1] ?? '', line, printed[at + 1] ?? '', isWrapped);
    blocks.push(continues ? `${blocks.pop()} ${line}` : line);
  });
  // The letterhead, subject line and contents come before the first sentence, and are no headings of it.
  const front = blocks.slice(
    0,
    Math.max(
      0,
      blocks.findIndex((block) => SENTENCE.test(block)),
    ),
  );
  const start = front.findLastIndex((block) => FRONT_MATTER.test(block) || mentions(block, title));
  return blocks
    .slice(front.some((block) => CONTENTS.test(block)) ? front.length : start + 1)
    .map(lineOf)
    .filter((line) => line.text);
}
