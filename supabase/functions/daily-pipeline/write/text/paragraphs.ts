import { countWords } from '../../../_shared/study/layers.ts';
import type { Release } from '../../types.ts';
import { isEnglishWord } from './dictionary.ts';
import { hasClosedBrackets, isWholeSentence } from './grammar.ts';
import { inHouseStyle } from './house-style.ts';
import { pattern } from './patterns.ts';
import { unglue } from './unglue.ts';
import { isFunctionWord, isTitleCased } from './words.ts';

export interface Paragraph {
  text: string;
  /** A lettered or bulleted item, which may depend on the words that open its list. */
  isListItem: boolean;
}

const BULLET = /[Ø•·●▪◦➢✓❖\uf0a7\uf0b7\uf0d8]/;
const ITEM_LETTER =
  /\(?(?:[a-z]|[ivx]{1,5}[a-z]?)[.)](?![a-z]\.)|\(\d{1,2}[A-Za-z]?\)|\d{1,2}\)|[o*–-](?= )/;
const PARAGRAPH_NUMBER =
  /\d{1,3}[A-Z]{0,2}(?:\.\d{1,2})*\.(?!\d)|\d{1,3}[A-Z]?(?:\.\d{1,2}|\(\w{1,4}\))+(?= [A-Z“"])|(?:[A-Z]|[IVX]{2,4})\.\d?(?= )|\([A-H]\)(?= ?\d| The )/;
const ITEM_MARKER = pattern()`^[“"‘]?(?:${BULLET}|${ITEM_LETTER}|(?:\d+\.){2,} )`;
const PARTS_OF_A_REPLY = /\([a-h]\)(?: ?(?:to|&|and|,) ?\([a-h]\))* ?:?/;
const MARKERS = pattern()`^(?:${PARTS_OF_A_REPLY}\s*|[“"‘]?(?:${BULLET}|${ITEM_LETTER}|${PARAGRAPH_NUMBER})(?! ?(?:[Ll]akh|[Cc]rore|[GM]W|LMT))\s*)+`;
const LIGATURE = /[\ufb00-\ufb06]/g;
const PAGE_NUMBER = /^Page \d+ of \d+$/;
const SENTENCE_END = /(?<!\b(?:Rs|Dr|Smt|No|Mr|Prof|viz))[.?!:][”"’]?$/;
export const PDF_LINE = { shortest: 55, longest: 130 };

/** Pages break lines at inline tags, and PDFs at the margin. Neither ends a paragraph. */
function continues([previous = '', line = '', next = '']: string[], isWrapped: boolean): boolean {
  if (/^[,.;:)%]|^-\d\d$/.test(line)) return true;
  if (MARKERS.test(line) && !(isWrapped && /[a-z,]$/.test(previous) && /^\d{3}|^\d+\.$/.test(line)))
    return false;
  if (SENTENCE_END.test(previous))
    return /^[a-z]/.test(line) || (isWrapped && previous.endsWith('.'));
  if (/^[a-z(]/.test(line) || (isWrapped && previous.length >= PDF_LINE.shortest)) return true;
  if (/^[a-z]/.test(previous) && /^[‘“]/.test(line)) return true;
  const lastWord = previous.split(' ').at(-1) ?? '';
  if (isFunctionWord(lastWord) || /[,.(&“‘₹–-]$|^(?:Shri|FY)$/.test(lastWord)) return true;
  const [firstWord = ''] = line.split(/[ ,]/);
  const opensSentence =
    isFunctionWord(firstWord) ||
    (/^[A-Z][a-z]/.test(line) &&
      isEnglishWord(firstWord) &&
      !isTitleCased(line) &&
      /^[A-Z]/.test(previous));
  return (
    /^[a-z]/.test(lastWord) &&
    (countWords(line) < 12 || /^(?:₹|Rs)/.test(line)) &&
    !opensSentence &&
    !SENTENCE_END.test(line) &&
    // A name set in bold has more of its sentence after it, and an item of a list has not.
    (/^[a-z,.;:(]/.test(next) || /^₹| [a-z]{1,4}$|,$/.test(line)) &&
    !MARKERS.test(next)
  );
}

function joinLines(text: string): string[] {
  const lines = text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line && !PAGE_NUMBER.test(line));
  const isWrapped =
    lines.every((line) => line.length <= PDF_LINE.longest) &&
    text.split(/\n\s*\n/).length < lines.length / 2;
  const joined: string[] = [];
  lines.forEach((line, at) => {
    const previous = lines[at - 1];
    if (!previous || !continues(lines.slice(at - 1, at + 2), isWrapped)) joined.push(line);
    else joined.push(`${joined.pop()}${/^[B-Z]$/.test(previous) ? '' : ' '}${line}`);
  });
  return joined;
}

export const isHeading = (paragraph: string): boolean =>
  countWords(paragraph) <= 14 && !/[.;,][”"’]?$/.test(paragraph);

const TITLE_WORDS =
  /(?!(?:The|An?|In|On|Under|As|By|For|From|With|At|Since|During|After|Through|Till|Of|Out|Across|To) )[A-Z]\S*(?<!,) (?:(?:[A-Z(&]\S*(?:(?<!,)|, \d{4}(?= (?:The|To|Under) ))|\d+\)|of|for|and|or|to|in|on|the) ){0,13}?/;
/** A heading that lost its line break shows by the start of a sentence in mid-sentence. */
const GLUED_HEADING = pattern()`^${TITLE_WORDS}(?<! (?:of|for|and|to|in|on|the|&) )(?:[–-] ?(?=[A-Z][a-z]+ (?!(?:is|was|has|scheme|and|for)\b)[a-z]+ [a-z]|(?:The|Although|In|Under) )|(?=(?:The|This|These|Both|India and(?= [A-Z]\w+ \w+ed )|Since|Under|Launched) |(?:An?|In|To|It|As|Over|With) [a-z\d](?<!(?:Part|Group|Grade|Category|Class|Schedule|Form|Vitamin) A .))|(?<=(?:\)|Programme|Scheme|Mission|Yojana) )(?=(?!(?:19|20)\d\d|\d\.0)[\d₹][\d,.]* [a-z]))`;

/** "Pond Day Pond Day is", or "Pond Rules The Pond Rules are". */
const DOUBLED_HEADING =
  /^([A-Z][^.]{2,80}) (?=(?:The )?\1[ ,])|^(?:(?:[A-Z]\w+|and|of) ){2,8}\(?([A-Z]\w{2,})\)? (?=\2 [a-z])/;
/** In "Awas Yojana – Gramin is" the dash is part of a name, so what follows it must open as a sentence does. */
const DASHED_HEADING =
  /^(?!(?:The|Under|In|As|To|For|With) )[A-Z][^,.;:“‘"]{2,90}?(?:(?<=\b[a-z]+) ?[–—-] (?=[A-Z\d₹])| ?[–—-] (?=(?:The|An?|As|In|Over|Across|Around|Nearly|More|Under|Since|India) (?!\()|[\d₹][\d,.]* [a-z](?<! (?:19|20)\d\d .| \d(?:\.0)? .)))/;

/** The heading that a sentence starts with. Empty when it has none. */
export function runInHeadingOf(
  sentence: string,
  { title, text }: Pick<Release, 'title' | 'text'>,
): string {
  const [heading = '', lastWord = '', next = ''] =
    /^[^:.]{0,110}?(\S+): (?=([A-Z\d₹]\w*))/.exec(sentence) ?? [];
  // Some names hold a colon, and then the same words come again, or their short form does.
  const isInName =
    !isFunctionWord(next) &&
    /^[A-Z]/.test(lastWord) &&
    (`${title} ${text}`.split(`${lastWord}: ${next}`).length > 2 ||
      /^[\w ]{3,30} \([A-Z]+: ?[A-Z]+\)/.test(sentence.slice(heading.length)));
  if (heading && !isInName && hasClosedBrackets(heading) && !/‘[^’]*$|^Under /.test(heading))
    return heading;
  const [dashed = ''] = DASHED_HEADING.exec(sentence) ?? [];
  const rest = sentence.slice(dashed.length);
  if (dashed && isWholeSentence(rest) && !/^[^,]{0,60} [–—-] /.test(rest)) return dashed;
  return (DOUBLED_HEADING.exec(sentence) ?? GLUED_HEADING.exec(sentence))?.[0] ?? '';
}

export const proseOf = (paragraphs: Paragraph[]): string =>
  paragraphs
    .flatMap(({ text }) => (/[.:;]$|[a-z]{3}\. /.test(text) && !isTitleCased(text) ? [text] : []))
    .join(' ');

/** A release's text as whole paragraphs in house style, without their numbers and bullets. */
export function paragraphsOf(text: string): Paragraph[] {
  return joinLines(unglue(text.replace(LIGATURE, (letters) => letters.normalize('NFKC'))))
    .flatMap((block) => block.split(pattern()`(?=${BULLET}|(?<=\. )(?:Claim|Myth) ?\d*:)`))
    .map((block) => ({
      text: inHouseStyle(block.replace(MARKERS, '')),
      isListItem: ITEM_MARKER.test(block),
    }))
    .filter((paragraph) => paragraph.text);
}
