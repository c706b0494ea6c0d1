import type { Release } from '../types.ts';
import { carriesMeaning, wordsOf } from '../words.ts';
import { wordsLike } from '../write/text/patterns.ts';

const LENDERS = wordsLike(
  `(?:commercial|small finance|payments?|local area|regional rural|(?:urban|rural) co-?operative) banks?,
    (?:non-banking financial|housing finance|asset reconstruction|credit information) compan(?:y|ies),
    (?:mortgage guarantee|core investment) compan(?:y|ies), all india financial institutions?,
    standalone primary dealers?, rrbs?`,
  'gi',
);
const TITLE_FRAME = wordsLike(
  `reserve bank of india, amendment, directions?, first, second, third, \\w+(?:th), \\d+`,
  'gi',
);

export const withoutLender = (text: string) => text.replace(LENDERS, ' ');

/** RBI issues one rule once for each kind of lender. All of a day's copies get the same key. */
export function reissueKey({ title, publishedAt }: Pick<Release, 'title' | 'publishedAt'>) {
  if (!/^reserve bank of india\b.*\bdirections/i.test(title)) return undefined;
  const rule = wordsOf(withoutLender(title).replace(TITLE_FRAME, ' ')).filter(carriesMeaning);
  return rule.length > 0 ? `${publishedAt.slice(0, 10)} ${rule.join(' ')}` : undefined;
}
