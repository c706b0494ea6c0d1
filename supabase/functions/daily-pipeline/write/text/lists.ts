import type { Paragraph } from './paragraphs.ts';
import { decapitalise } from './words.ts';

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
