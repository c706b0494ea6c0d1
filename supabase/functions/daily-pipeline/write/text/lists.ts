import { countWords } from '../../../_shared/study/layers.ts';
import { FINITE_VERB, isWholeSentence } from './grammar.ts';
import type { Paragraph } from './paragraphs.ts';
import { pattern } from './patterns.ts';
import { capitalise, decapitalise, isTitleCased, listOf } from './words.ts';

/** "Banks shall:" and "In case of a breach:" are the start of each item under them. */
const SHARED_START =
  /(?:^|(?<=\. ))(?:(?<verb>[A-Z][^.:]{3,200} (?:shall|must|(?:seeks|aims|proposes|directed|advised) to))|(?:In case|If|Where|For|In respect of) (?![^:]*\b(?:shall|will|follow\w+|under|below)\b)[^.:]{3,250}):$/;
const ITEM_END = /(?:[;,] ?(?:and)?|(?<=[a-z)]))$/;

/** Makes each item of a list a sentence, with the subject or the condition that opens the list. */
export function withWholeListItems(paragraphs: Paragraph[]): Paragraph[] {
  let start = '';
  return paragraphs.map((paragraph) => {
    const { text, isListItem } = paragraph;
    if (!isListItem || text.endsWith(':')) {
      const shared = SHARED_START.exec(text.slice(-300));
      start = shared?.[0].replace(/,?:$/, shared.groups?.verb ? ' ' : ', ') ?? '';
      return paragraph;
    }
    // A bare phrase, or one of several alternatives, does not hold by itself.
    const item =
      /\bor$/.test(text) || !(start || /\b(?:shall|must|may|will)\b/.test(text))
        ? text
        : text.replace(start ? ITEM_END : /; ?(?:and)?$/, '.');
    return { isListItem, text: start ? start + decapitalise(item) : item };
  });
}

const FEATURES_OF =
  /\b(?:features|provisions|highlights|objectives|benefits) of ((?:the )?[^.:,]{3,70}?) (?:are|include)\b[^.]*:$/;
const VERB_WITHOUT_SUBJECT = pattern(
  'i',
)`^(?=\w{3,}s (?!of|and|in|to|from|under|are|were|have))${FINITE_VERB}|^(?:Aims|Seeks) to\b`;
const ANNOUNCES_ITEMS =
  /(?<=\b(?:are|includes?|comprises?(?: of)?|consists? of|covers?)|\b(?:two|three|four|five|six|seven) [\w -]{3,30}s)(?: as (?:follows|under)| the following|, namely)?:$/;
const ITEMS = { most: 7, wordsEach: 12, wordsInAll: 36 };

/** The short phrases that a paragraph announces, if it is sure where their list ends. */
function phrasesAfter(at: number, paragraphs: Paragraph[]): string[] {
  const next = paragraphs.slice(at + 1, at + ITEMS.most + 2);
  const end = [...next, undefined].findIndex((paragraph) => !paragraph?.isListItem);
  const items = next.slice(0, end).map(({ text }) => text.replace(/[;,.]? ?(?:\band)?$/, ''));
  const isPhrase = (item: string) =>
    countWords(item) <= ITEMS.wordsEach && !/[:;]|\. |\bor$/.test(item) && !isWholeSentence(item);
  const fits = end > 1 && end <= ITEMS.most && countWords(items.join(' ')) <= ITEMS.wordsInAll;
  return fits && items.every(isPhrase) ? items : [];
}

/** Turns a press release's bullet points into prose: a subject for each verb, one sentence for a run of phrases. */
export function withBulletsAsProse(paragraphs: Paragraph[]): Paragraph[] {
  let subject: string | undefined;
  return paragraphs.map((paragraph, at) => {
    const { text, isListItem } = paragraph;
    const as = (prose: string) => ({ ...paragraph, text: prose });
    if (text.endsWith(':')) {
      subject = FEATURES_OF.exec(text.slice(-200))?.[1];
      const phrases = ANNOUNCES_ITEMS.test(text.slice(-80)) ? phrasesAfter(at, paragraphs) : [];
      return phrases.length > 0
        ? as(
            `${text.replace(ANNOUNCES_ITEMS, ':')} ${listOf(phrases.map(decapitalise))}.`
              .replace(/(?<=\b(?:are|includes?|comprises?|of|covers?)):/, '')
              .replace(/: (?=[^:]*$)/, ', namely '),
          )
        : paragraph;
    }
    const stopped = text.replace(ITEM_END, '.').replace(/(?<=[A-Z\d%])$/, '.');
    if (subject && VERB_WITHOUT_SUBJECT.test(text))
      return as(`${capitalise(subject)} ${stopped.charAt(0).toLowerCase()}${stopped.slice(1)}`);
    const lacksOnlyItsStop =
      isListItem &&
      /\b(?:has|have|is|are|was|were)\b/.test(text) &&
      !isTitleCased(text) &&
      !/\bor$/.test(text);
    return lacksOnlyItsStop ? as(stopped) : paragraph;
  });
}
