import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { paragraphsOf, proseOf } from '../text/paragraphs.ts';
import { keywords, shareIn } from '../text/words.ts';
import type { Account } from './account.ts';
import { plainTitle } from './title.ts';

const SIGN_OFF =
  /^\*{3}|^(?:This|The above) (?:information )?was (?:given|stated|informed|provided|shared|submitted)\b|^(?:Annexure\b.{0,8}|References:?)$/i;
const NAMED_ISSUER =
  /^(?:Ministry|Department) of |Commission\b|^Reserve Bank|Board of India$|^Supreme Court/;

export function pressReleaseAccount({ title, text, issuer }: Release): Account {
  const all = paragraphsOf(text);
  const end = all.findIndex((paragraph, at) => at > 2 && SIGN_OFF.test(paragraph.text));
  const paragraphs = end < 0 ? all : all.slice(0, end);
  const plain = plainTitle(title, proseOf(paragraphs));
  // A title may be nothing but a short form.
  return { title: /[a-z]/.test(plain) ? plain : `${issuer}: ${plain}`, paragraphs };
}

/** Dates a sentence by when it was said, since the thing that it tells of may be much older. */
export function attributed(sentence: string, { issuer, text, publishedAt }: Release): string {
  // Releases are sometimes filed under the wrong ministry.
  const speaker =
    NAMED_ISSUER.test(issuer) && shareIn(keywords(issuer), keywords(text)) > 0.5
      ? issuer.replace('&', 'and').replace(/,(?! )/g, ', ')
      : 'government';
  const house = /\brepl(?:y|ying)\b[^.]{0,60}?\b(Lok|Rajya) ?Sabha/i.exec(text)?.[1];
  const said = house ? `told the ${house} Sabha` : 'said';
  return sentence.replace(
    /\.([”"’]?)$/,
    `$1, the ${speaker} ${said} on ${spellDay(publishedAt.slice(0, 10))}.`,
  );
}
