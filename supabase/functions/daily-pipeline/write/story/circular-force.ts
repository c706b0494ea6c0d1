import { FULL_DATE } from '../text/house-style.ts';
import { pattern } from '../text/patterns.ts';
import { listOf } from '../text/words.ts';
import { lowered } from './circular-wording.ts';

const TAKES_EFFECT = pattern(
  'g',
)`(?<=(?:[Cc]ircular|[Dd]irections?|[Aa]mendments?|provisions|instructions|[Gg]uidelines|\d{4} and) (?:(?:shall|will|would) )?)\b(?:comes?|be) (?:in ?to (?:force|effect)|effective|applicable) (?:with effect )?(?:(?:from|on) (${FULL_DATE})(,? or\b)?|(?:with|from) immediate effect|immediately|(?:from|on) (?:the )?date of (?:its )?issu)([^.]*\b(?:except|unless|other than)\b)?`;
const LEGAL_BASIS =
  /(?:exercise of (?:the )?powers|issued under).{0,50}?\b[Ss]ections? (\d+-?[A-Z]*(?: ?\(\w+\))*(?:(?:,| and|, and) \d[\w()]*)*(?: read with [Ss]ection \d+[A-Z]*(?: ?\(\w+\))*)?) of (?:Chapter \w+ of )?(?:[Tt]he )?([A-Z][\w ()]{1,60}? Act),? (\d{4})([^.]{0,90}? Act\b)?/;
const ADDRESSEE =
  /^(?:To,?\s+)?All (?:the )?(?:recogni[sz]ed |registered )?([\w -]{5,60}?)(?: \(\W?\w+\W?\))?(?: through .*)?[,/;]?$/i;
const MOST_ADDRESSEES = 3;

/** Undefined for a rule that starts in stages, which has no one starting date. */
export function startOf(text: string, issuedOn: string): string | undefined {
  const starts = [...text.matchAll(TAKES_EFFECT)].map(([, date, orEarlier, exception]) => {
    if (exception) return undefined;
    if (!date) return `took effect at once, on ${issuedOn}`;
    return orEarlier ? `takes effect by ${date} at the latest` : `takes effect on ${date}`;
  });
  return new Set(starts).size === 1 ? starts[0] : undefined;
}

export function legalBasisOf(text: string): string | undefined {
  const [, sections, act = '', year, otherAct] = LEGAL_BASIS.exec(text) ?? [];
  if (!sections) return undefined;
  const name = act.replace('Securities and Exchange Board of India', 'SEBI');
  return `Section${/,|and/.test(sections) ? 's' : ''} ${sections.replaceAll(' (', '(')} of the ${name}, ${year}${otherAct ? ', among other laws' : ''}`;
}

/** Whom a circular is addressed to. A class with exceptions is not named. */
export function addresseesOf(text: string): string | undefined {
  const [, block = ''] =
    /^((?:To,?\s+)?All [^]{0,400}?)\s*(?:Dear |Madam|Sir\b)/m.exec(text.slice(0, 900)) ?? [];
  const names = block.split(/(?<!^To,?\s*)\s*\n\s*/).map((line) => ADDRESSEE.exec(line)?.[1] ?? '');
  const named = names.filter(Boolean).slice(0, MOST_ADDRESSEES);
  return named.length > 0
    ? `${lowered(listOf(named))}${named.length < names.length ? ', among others' : ''}`
    : undefined;
}
