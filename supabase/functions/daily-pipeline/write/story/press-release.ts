import type { Release } from '../../types.ts';
import { withWholeListItems } from '../text/lists.ts';
import { type Paragraph, paragraphsOf, proseOf } from '../text/paragraphs.ts';
import { countMatches } from '../text/patterns.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import type { Account } from './account.ts';
import { plainTitle } from './title.ts';

const SIGN_OFF =
  /^\*{3}|^(?:This|The above) (?:information )?was (?:given|stated|informed|provided|shared|submitted)\b|^(?:Annexure\b.{0,8}|References:?)$/i;
const NAMED_ISSUER =
  /^(?:Ministry|Department) of |Commission\b|^Reserve Bank|Board of India$|^Supreme Court/;

const HEADER_ROW =
  /^(?:S[lr]?\. ?No\b|(?:(?:[A-Z(][\w()/-]*|No\.|of|and|&|\/) ){3,}(?:The|An?|1\.?) )/;
const CELL_JOINT = /[a-z\d)%] (?:The|This|These|It|In|Under|No|Any) [a-z]/g;

/** A table run into one line can't be read safely: its columns may set the old rule beside the new. */
const isFlattenedTable = (paragraph: string): boolean =>
  HEADER_ROW.test(paragraph) ||
  countMatches(paragraph, CELL_JOINT) > 1 ||
  /\b(?:Earlier|Before|Existing|Old)\b[^.]{0,40}\b(?:Now|After|Revised|Proposed|New)\b/.test(
    paragraph.slice(0, 150),
  );

const REBUTTED =
  /^(?:\w+ )?(?:Claim|Myth|Allegation|Misconception|Rumou?r|Concern|Fiction)s?\b ?#?\d*\s?(?:[:.–-]|$)/i;
const ASKED_IN_PARLIAMENT = /^(?:whether|if so|the (?:details|salient|steps|number|reasons))\b/;

/** Words that a release quotes only to deny or to answer them. */
const isNotItsOwn = ({ text }: Paragraph, at: number, all: Paragraph[]): boolean =>
  REBUTTED.test(text) ||
  ASKED_IN_PARLIAMENT.test(text) ||
  all[at - 1]?.text.replace(REBUTTED, '') === '';

export function pressReleaseAccount({ title, text, issuer, source }: Release): Account {
  const all = withWholeListItems(paragraphsOf(text));
  const end = all.findIndex((paragraph, at) => at > 2 && SIGN_OFF.test(paragraph.text));
  const paragraphs = all
    .slice(0, end < 0 ? undefined : end)
    .filter(
      (paragraph, at) => !isFlattenedTable(paragraph.text) && !isNotItsOwn(paragraph, at, all),
    );
  const plain = plainTitle(title, proseOf(paragraphs));
  // A title may be nothing but a short form, or an office that many bodies have.
  return {
    title: /[a-z]/.test(plain)
      ? plain.replace(/^(?=Governor’s)/, `${source.toUpperCase()} `)
      : `${issuer}: ${plain}`,
    paragraphs,
  };
}

/** Who said it and where, as in "the Ministry of Mines told the Lok Sabha". */
export function attributionOf({ issuer, text }: Release): (sentence: string) => string {
  // Releases are sometimes filed under the wrong ministry.
  const isVouchedFor = NAMED_ISSUER.test(issuer) && shareIn(keywords(issuer), keywords(text)) > 0.5;
  const name = `the ${issuer.replace('&', 'and').replace(/,(?! )/g, ', ')}`;
  const house = /\brepl(?:y|ying)\b[^.]{0,60}?\b(Lok|Rajya) ?Sabha/i.exec(text)?.[1];
  return (sentence) => {
    const isNamed =
      isVouchedFor && !/\b(?:Ministry|Department) of/.test(sentence) && !sentence.includes(issuer);
    if (!house) return `${isNamed ? name : 'an official release'} said`;
    return `${isNamed ? name : 'a minister'} told the ${capitalise(house.toLowerCase())} Sabha`;
  };
}
