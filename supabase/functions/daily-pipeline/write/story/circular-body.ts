import { MONTH } from '../text/house-style.ts';
import { type Paragraph, paragraphsOf } from '../text/paragraphs.ts';
import { pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { capitalise, decapitalise, keywords } from '../text/words.ts';
import { withTablesAsSentences } from './circular-tables.ts';

const SALUTATION = /^[^]{0,2000}?\b(?:Dear )?(?:Madam|Sir)s?\b[ /,](?:\s|[/,]|Dear|Madam|Sirs?)*/;
const SIGNATURE = /^Yours (?:faithfully|sincerely)|^\(?(?:Chief |Deputy )?General Manager/im;
/** A covering letter may carry the rulebook itself. Any other annex is a form, or sets old rules beside new. */
const ENCLOSED_RULEBOOK = /^\W*(?:\w{1,2}\W+)?Short title\b/im;
const ENCLOSES_RULEBOOK = /\bguidelines\b[^.]{0,30} are enclosed/;

const PAGE_MATTER: Rewrite[] = [
  // A footnote runs from its number, alone on a line, to the foot of the page.
  [/^\d\n(?:.+\n){1,8}?(?=Page \d+ of \d+$)/gm, ''],
  [pattern('g')`(?<=${MONTH}\s\d\d?,\s\d{4})\d\b|(?<=[a-z]{4})\d(?=[ ,.]\D)| \(link\)`, ''],
  [/^.*[\u0900-\u097f].*\n+(?:Securities and Exchange Board of India\n)?/gm, ''],
  [/^ *Page \d+ of \d+ *\n/gm, ''],
  [/\bDy\. ?/g, 'Deputy '],
  [/‘([^‘’]{3,60})’(?=\s\([A-Z])/g, '$1'],
  [
    /(?:^|(?<=[.)] ))(?:(?:Illustration|Example)\b[ \dIV-]*: *\S|For (?:example|instance)|Suppose|Assume).*$/gm,
    '',
  ],
  [/(?<=\w-)\n(?=\w)/g, ''],
  [/^(?=Chapter[ –-]+[IVX]+\b[ –:-]+[A-Z])/gm, '• '],
  // A heading in a PDF would run on from the sentence before it.
  [/(?<=\.\n)(?=[A-Z][^.:\n]{5,80}\n\d+\.)/g, '• '],
  [/(?<=\b(?:that|to|shall|may|namely|under|follows)),? ?[–—-]$/gm, ':'],
  // A page's own numbering is lost, and leaves only the punctuation of a list.
  [
    /(?<=(?::|;|; and|; or)\n\n?)(?=[a-z]{3,} .{100}|[a-z]{3,} .*[;.](?: and| or)?\n\n)|(?<=; and\n\n?)(?=[A-Z]\w.{130})/g,
    '• ',
  ],
];

function withoutCoveringMatter(text: string): string {
  const [letter = '', ...rest] = text.replace(SALUTATION, '').split(SIGNATURE);
  const enclosure = rest.join('');
  const start = ENCLOSES_RULEBOOK.test(letter) ? 0 : enclosure.search(ENCLOSED_RULEBOOK);
  return start < 0 ? letter : `${letter}\n${enclosure.slice(start)}`;
}

const EDIT =
  /\b(?:shall|stands?|is|are) (?:be |stand |hereby )?(?:partially )?(?:substituted|inserted|added|replaced|amended|modified|revised|deleted|omitted|repealed|come into)\b/;
/** Struck-out words lose their line in plain text, so a partial edit reads as old and new at once. */
const PARTIAL_EDIT = /\bpartially modified\b(?!.*\b(?:insertion|adding)\b)/;
const OPENS_OLD_WORDING =
  /\b(?:deleted|omitted|repealed|withdrawn|(?<!and |to |be |shall |now )reads? as (?:under|follows)|(?:was|were) (?:mandated|specified|prescribed|advised)|(?:states|provides|stated|specifies|stipulates) (?:that|as \w+|the following.*))\W*:$/;
const NEW_WORDING =
  /(?:substituted|inserted|added|replaced|amended|modified|^Para\w* [\d.]+)[^:“]{0,80}: ?[“"‘](.{40,})$|“(.{80,})” shall be (?:inserted|added)/;
const OWN_NUMBER = /^(?:\(?\d+[A-Z]*(?:\.\d+)*[.)] ?|\(\w{1,4}\) ?)+/;

/** The words that an amendment puts in, without the instruction, and never those that it takes out. */
function withNewWording(paragraphs: Paragraph[]): Paragraph[] {
  let oldWording: 'next' | 'listed' | 'quoted' | undefined;
  return paragraphs.flatMap((paragraph) => {
    const { text, isListItem } = paragraph;
    if (PARTIAL_EDIT.test(text) || OPENS_OLD_WORDING.test(text)) {
      oldWording = PARTIAL_EDIT.test(text) ? 'quoted' : 'next';
      return [paragraph];
    }
    if (EDIT.test(text) || (oldWording === 'listed' && !isListItem)) oldWording = undefined;
    if (oldWording === 'next' && text.endsWith(':')) return [];
    if (oldWording) {
      const isQuoted = oldWording === 'quoted' || text.startsWith('“');
      const isClosed = /”\.?$/.test(text);
      oldWording = isClosed ? undefined : isQuoted ? 'quoted' : isListItem ? 'listed' : undefined;
      return [];
    }
    const [, after, before] = NEW_WORDING.exec(text) ?? [];
    const wording = (after ?? before)?.replace(OWN_NUMBER, '').replace(/\.?[”"’]?\.?$(?<!:)/, '.');
    const unquoted = (wording ?? text)
      .replace(/^[“"](?!.{0,60}[”"])/, '')
      .replace(/(?<=^[^“"]*(?:“[^“”]*”[^“"]*)*)(?:\.[”"]\.?|[”"]\.)$|\.\.$/, '.');
    return [{ text: unquoted, isListItem: isListItem && !wording }];
  });
}

const SHARED_START =
  /(?:^|(?<=\. ))(?:(?<verb>[A-Z][^.:]{3,250} (?:shall(?: not)?|must|may|shall ensure that|(?:directed|advised|required|permitted|decided) to|(?<=allow .*), ?to))|(?:In case|If|Where|For|In respect of) (?![^:]*\b(?:shall|will|follow\w+|under|below)\b)[^.:]{3,250}),?:$/;
const GRANTS_LEAVE = /\bdecided\b.* to (?:allow|permit) ([^.:]{3,120}) to:$/;
const OPENS_CONDITIONS =
  /\b(?:following|these|below) (?:\w+ ){0,2}(?:conditions|criteria|cases|circumstances|situations)\b.*:$|\b(?:if|where|provided(?: that)?|subject to(?: the following)?|unless):$/i;
const OPENS_EXAMPLE = /\b(?:illustrat|example)[^.]*$/i;

/** Gives each item the subject or condition that opens its list. A condition of something else is no rule by itself. */
function withWholeItems(paragraphs: Paragraph[]): Paragraph[] {
  let [start, governed] = ['', ''];
  return paragraphs.flatMap((paragraph, at) => {
    const { text, isListItem } = paragraph;
    if (!isListItem || text.endsWith(':')) {
      const shared = SHARED_START.exec(text.slice(-300));
      const permitted = GRANTS_LEAVE.exec(text)?.[1];
      start = permitted
        ? `${capitalise(permitted)} may `
        : (shared?.[0].replace(/,?:$/, shared.groups?.verb ? ' ' : ', ') ?? '');
      if (OPENS_EXAMPLE.test(text)) governed = 'an example';
      else if (OPENS_CONDITIONS.test(text)) governed = text;
      else if (!isListItem) governed = '';
      return [paragraph];
    }
    const isAlternative = [text, paragraphs[at - 1]?.text, paragraphs[at + 1]?.text].some((item) =>
      /[;,] or$/.test(item ?? ''),
    );
    if (isAlternative || (governed && keywords(governed).intersection(keywords(text)).size < 2))
      return [];
    const isRule = /\b(?:shall|must|may|will)\b/.test(text);
    const opening = isRule && /^[A-Z]/.test(text) && !start.endsWith(', ') ? '' : start;
    const item = text.replace(
      opening && at + 1 < paragraphs.length ? /(?:[;,] ?(?:and,?)?|(?<=[\w)]))$/ : /; ?(?:and,?)?$/,
      opening || isRule ? '.' : '$&',
    );
    return [{ isListItem, text: opening ? opening + decapitalise(item) : item }];
  });
}

/** A circular's provisions as whole paragraphs, each in the wording that now stands. */
export const provisionsOf = (text: string): Paragraph[] =>
  withWholeItems(
    withNewWording(
      paragraphsOf(withTablesAsSentences(withoutCoveringMatter(rewrite(text, PAGE_MATTER)))),
    ),
  );
