import { countWords } from '../../../_shared/study/layers.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { pattern } from '../text/patterns.ts';
import { listOf } from '../text/words.ts';
import { lowered, withoutShortForms } from './names.ts';

const ITSELF =
  /\b(?:[Cc]ircular|[Dd]irections?|[Aa]mendments?|provisions|instructions|[Gg]uidelines|above|\d{4} and|(?:markets?|herewith) and)/;
/** A sentence on when, or to whom, the circular itself applies. */
export const COMMENCES = pattern()`${ITSELF} (?:(?:shall|will|would) )?(?:comes? in ?to (?:force|effect)|(?:be|are|is) (?:effective|applicable)|apply)\b`;
const AT_ONCE =
  /^ (?:(?:with|from) immediate effect|immediately|(?:with effect )?(?:from|on) (?:the )?date of (?:its )?(?:issu\w+(?: of th\w+ \w+)?|this circular)\.)/;
const FROM_A_DATE = pattern()`^ (?:with effect )?(?:from|on) (?:the date .* or from )?(${FULL_DATE}|FY \d{4}-\d\d)`;
const FOR_NEW_BUSINESS = pattern()`^ (?:for|to|in cases? of) (.{5,90} (?:on or after|from) ${FULL_DATE})\.`;
const AFTER_A_WHILE =
  /^ (?:with effect from )?(\w+ (?:days|months)) from the date of (?:issu\w+ of )?this circular/;

function startIn(words: string, issuedOn: string): string | undefined {
  const [date, business, wait] = [FROM_A_DATE, FOR_NEW_BUSINESS, AFTER_A_WHILE].map(
    (form) => form.exec(words)?.[1],
  );
  if (/\b(?:except|unless|other than)\b/.test(words)) return undefined;
  if (AT_ONCE.test(words)) return `took effect at once, on ${issuedOn}`;
  if (business) return `applies to ${business.replace('with effect ', '')}`;
  if (wait) return `takes effect ${wait} after ${issuedOn}`;
  if (date && /\bearlier\b/.test(words)) return `takes effect by ${date} at the latest`;
  return date && `takes effect ${date.startsWith('FY') ? 'from' : 'on'} ${date}`;
}

/** Undefined for a rule that starts in stages, which has no one starting date. */
export function startOf(text: string, issuedOn: string): string | undefined {
  const starts = [...text.matchAll(pattern('g')`${COMMENCES}(.*?(?:\.(?= [A-Z])|\n|$))`)]
    .filter(
      ([whole, words = '']) =>
        !/^ (?:only )?(?:to|for|in) /.test(words) ||
        FOR_NEW_BUSINESS.test(words) ||
        whole.includes('force'),
    )
    .map(([, words = '']) => startIn(words, issuedOn));
  return new Set(starts).size === 1 ? starts[0] : undefined;
}

const SECTION = /\d+[ -]?[A-Z]{0,2}(?: ?\(\w+\))*/;
const LEGAL_BASIS = pattern()`(?:exercise of (?:the )?powers|issued under).{0,50}?\b[Ss]ections? (${SECTION}(?:(?:,| and|, and|,? read with) (?:[Ss]ection )?${SECTION})*) of (?:Chapter \w+ of )?(?:[Tt]he )?([A-Z][\w ()]{1,60}? Act|FEMA)(?: \(\w+ ?\w*\))?,? ?(\d{4})([^.]{0,90}? Act\b)?`;

const AMONG_OTHERS = ', among other laws';
const CHAPTER_AS_BASIS =
  /exercise of (?:the )?powers.{0,40}?\b(Chapter [IVX]+[ -]?[A-Z]? of the [A-Z][\w ]{1,60}? Act, \d{4})([^.]{0,90} Act\b)?/;

export function legalBasisOf(text: string): string | undefined {
  const [, sections, act = '', year, otherAct] = LEGAL_BASIS.exec(text) ?? [];
  if (!sections) {
    const [, chapter, more] = CHAPTER_AS_BASIS.exec(text) ?? [];
    return chapter && (more ? chapter + AMONG_OTHERS : chapter);
  }
  const name = withoutShortForms(act)
    .replace(/^Securities and Exchange .*India/, 'SEBI')
    .replace('FEMA', 'Foreign Exchange Management Act');
  return `Section${/, \d|and \d/.test(sections) ? 's' : ''} ${sections.replace(/(?<=\d) (?=\(|[A-Z]\b)|,(?= read| and)/g, '')} of the ${name}, ${year}${otherAct ? AMONG_OTHERS : ''}`;
}

const ADDRESSEE =
  /^(?:To,?\s+)?(?:All (?:the )?|(?=.* through ))(?:recogni[sz]ed |registered )?([\w -]{5,70}?)(?: \(\W?\w+\W?\))?(?: through .*)?[,/;]?$/i;
const MOST_ADDRESSEES = 3;

/** Whom a circular is addressed to. A class with exceptions is not named. */
export function addresseesOf(text: string): string | undefined {
  const [, block = ''] =
    /^((?:To,?\s+)?All [^]{0,400}?)\s*(?:Dear |Madam|Sir\b)/m.exec(text.slice(0, 600)) ?? [];
  const names = block.split(/(?<!^To,?\s*)\s*\n\s*/).map((line) => ADDRESSEE.exec(line)?.[1] ?? '');
  const named = names.filter(Boolean).slice(0, MOST_ADDRESSEES);
  return named.length > 0
    ? `${lowered(listOf(named))}${named.length < names.length ? ', among others' : ''}`
    : undefined;
}

const LONGEST_REACH_WORDS = 30;

/** Whom the directions bind, where that is only some of a kind of lender or is not in their title. */
export function reachOf(text: string): { whom?: string; isLimited: boolean } {
  const [, whom = '', end] =
    /[Dd]irections shall (?:be applicable|apply) ((?:only )?to .*?)(\.(?= [A-Z]|$)|:$|$)/m.exec(
      text,
    ) ?? [];
  const isPlain = end === '.' && countWords(whom) <= LONGEST_REACH_WORDS && !FULL_DATE.test(whom);
  return {
    whom: isPlain ? lowered(whom) : undefined,
    isLimited: /₹|\b(?:having|or more|more than|following|Layers?|only)\b/.test(whom),
  };
}

const ADVISERS =
  /\b(?:recommendations? of|deliberat\w+ (?:by|in)|discussions? (?:in|with)) (?:the )?((?:[A-Z]\w+ ){1,5}Advisory Committee)/;

export const advisersOf = (text: string): string | undefined => ADVISERS.exec(text)?.[1];

const AIM =
  /(?:\b(?:[Ii]n order|[Ww]ith a view|with the objective|need to (?:further )?amend the same) to) (?!\w+ing\b|be\b|comply)((?:[^,.\n]|, (?!it has|the |[A-Z]))+)(?=, it has (?:\w+ )?been decided|(?<=(?:decided|need to|has reviewed) [^.\n]*)\.)/;
const LONGEST_AIM_WORDS = 24;

/** What the decision is for, if the sentence that takes it says so. */
export function aimOf(text: string): string | undefined {
  const aim = AIM.exec(text)?.[1];
  return aim &&
    countWords(aim) <= LONGEST_AIM_WORDS &&
    !/\b(?:th(?:is|ese)|such|same|above|said)\b/.test(aim)
    ? aim
    : undefined;
}
