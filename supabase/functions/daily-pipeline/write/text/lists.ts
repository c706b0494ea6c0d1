import { countWords } from '../../../_shared/study/layers.ts';
import { isWholeSentence } from './grammar.ts';
import type { Paragraph } from './paragraphs.ts';
import { decapitalise, listOf } from './words.ts';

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

const COUNTS = 'two three four five six seven eight nine ten'.split(' ');
const COUNTED = new RegExp(
  String.raw`\b(?:(?:the )?following )?(?<!(?:last|past|next) )(${COUNTS.join('|')}|(?<![\d,.–-])[2-9]) ((?:[\w-]+ ){0,3}[\w-]+s)(?: are)?(?: as (?:follows|under)|, namely)?:$`,
);
const ANNOUNCES_ITEMS =
  /(?<=\b(?:are|includes?|including|comprises?(?: of)?|consists? of|covers?))(?: as (?:follows|under)| the following)?:$/;
const ITEMS = { most: 10, wordsEach: 12, wordsInAll: 48 };

const isPhrase = (item: string): boolean =>
  countWords(item) <= ITEMS.wordsEach &&
  !/[:;|]|\. |\bor$|^[\d\W]*$|^\w+[ -](?:[IVX]+|[A-Z\d])$/.test(item) &&
  !isWholeSentence(item);

/** The items after a paragraph, if their bullets or their announced count make it sure where they end. */
function itemsAfter(at: number, paragraphs: Paragraph[], count?: number): string[] {
  const next = paragraphs.slice(at + 1, at + ITEMS.most + 2);
  const bullets = [...next, undefined].findIndex((paragraph) => !paragraph?.isListItem);
  const items = next.map(({ text }) => text.replace(/[;,.]? ?(?:\band)?$/, ''));
  if (!count) return items.slice(0, Math.max(bullets, 0));
  // An item that goes on to describe itself is known by its label.
  const labels = items.map((item) => item.replace(/(?::| [–—]) (?:\S+ ){5}.*/, ''));
  const length = bullets || [...labels, '.'].findIndex((label) => !isPhrase(label));
  return length === count ? labels.slice(0, count) : [];
}

/** Makes one sentence of a run of short phrases and the words that announce it. */
export function withShortListsJoined(paragraphs: Paragraph[]): Paragraph[] {
  return paragraphs.map((paragraph, at) => {
    const { text } = paragraph;
    const ending = text.slice(-100);
    const [, count = ''] = COUNTED.exec(ending) ?? [];
    const isAnnounced = ANNOUNCES_ITEMS.test(ending);
    if (!count && !isAnnounced) return paragraph;
    const items = itemsAfter(
      at,
      paragraphs,
      count ? Number(count) || COUNTS.indexOf(count) + 2 : undefined,
    );
    if (
      items.length < 2 ||
      countWords(items.join(' ')) > ITEMS.wordsInAll ||
      !items.every(isPhrase)
    )
      return paragraph;
    const opening = isAnnounced
      ? text.replace(ANNOUNCES_ITEMS, '')
      : text.replace(COUNTED, '$1 $2, namely');
    const phrases = items.map(decapitalise);
    const list = items.some((item) => item.includes(', '))
      ? `${phrases.slice(0, -1).join('; ')}; and ${phrases.at(-1)}`
      : listOf(phrases);
    return { ...paragraph, text: `${opening} ${list}.` };
  });
}
