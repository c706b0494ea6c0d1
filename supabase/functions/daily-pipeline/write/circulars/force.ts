import { countWords } from '../../../_shared/study/layers.ts';
import { FULL_DATE, inHouseStyle } from '../text/house-style.ts';
import { pattern } from '../text/patterns.ts';
import { lowered } from './names.ts';

const ITSELF =
  /\b(?:[Cc]ircular|[Dd]irections?|[Aa]mendments?|provisions|instructions|[Gg]uidelines|above|\d{4} and|(?:markets?|herewith) and)/;
/** A sentence on when, or to whom, the circular itself applies. */
export const COMMENCES = pattern()`${ITSELF} (?:(?:shall|will|would) )?(?:comes? in ?to (?:force|effect)|(?:be|are|is) (?:effective|applicable)|apply)\b`;
const AT_ONCE =
  /^ (?:(?:with|from) immediate effect|immediately|(?:with effect )?(?:from|on) (?:the )?date of (?:its )?(?:issu\w+(?: of th\w+ \w+)?|this circular)\.)/;
const FROM_A_DATE = pattern()`^ (?:with effect )?(?:from|on) (?:the date .* or from )?(${FULL_DATE}|FY \d{4}-\d\d)`;
const FOR_NEW_BUSINESS = pattern()`^ (?:for|to|in cases? of) (.{5,90} (?:on or after|from) ${FULL_DATE})\.`;

function startIn(words: string): string | undefined {
  const [date, business] = [FROM_A_DATE, FOR_NEW_BUSINESS].map((form) => form.exec(words)?.[1]);
  if (/\b(?:except|unless|other than)\b/.test(words)) return undefined;
  if (AT_ONCE.test(words))
    return `with immediate effect${/ until further \w+/.exec(words)?.[0] ?? ''}`;
  if (business) return `to apply to ${business.replace('with effect ', '')}`;
  if (date && /\bearlier\b/.test(words)) return `to take effect by ${date} at the latest`;
  return date && `with effect from ${date}`;
}

const STARTS_LATER = /as (?:under|follows)|\b(?:expiry|phases?|phased|months|days)\b/;

/** A rule that starts in stages has no one date, but must not pass for one in force. */
export function startOf(title: string, text: string): string | undefined {
  const [stated] = /(?<=\(Effective) from [^)]+/.exec(inHouseStyle(title)) ?? [];
  if (stated) return startIn(stated);
  const starts = [...text.matchAll(pattern('g')`${COMMENCES}(.*?(?:\.(?= [A-Z])|\n|$))`)]
    .filter(
      ([whole, words = '']) =>
        !/^ (?:only )?(?:to|for|in) /.test(words) ||
        FOR_NEW_BUSINESS.test(words) ||
        whole.includes('force'),
    )
    .map(([, words = '']) => words);
  const [start, ...others] = new Set(starts.map(startIn));
  if (start && others.length === 0) return start;
  return starts.some((words) => STARTS_LATER.test(words) && !startIn(words))
    ? 'with a later start for some or all of it'
    : undefined;
}

const LEGAL_BASIS =
  /(?:exercise of (?:the )?powers|issued under).{0,50}?\b[Ss](ections? \d(?:[\dA-Z(), ]|and|read with|[Ss]ection)*?) of (?:Chapter \w+ of )?(?:[Tt]he )?([A-Z][\w ]{1,60}? Act)(?: \(\w+\))?,? ?(\d{4})([^.]*\b(?:Act|Regulations|laws)\b)?/;

export function legalBasisOf(text: string): string | undefined {
  const [, sections, act = '', year, otherLaws] = LEGAL_BASIS.exec(text.replace(/\s+/g, ' ')) ?? [];
  const law = `${act.replace(/^Securities and Exchange .*India/, 'SEBI')}, ${year}`;
  return (
    sections &&
    `S${sections.replace(/ (?=\(|[A-Z]\b)/g, '')} of the ${law}${otherLaws ? ', among other laws' : ''}`
  );
}

const LONGEST_REACH_WORDS = 30;

/** Whom the directions bind, where that is only some of a kind of lender or is not in their title. */
export function reachOf(text: string): { whom?: string; isLimited: boolean } {
  const [, whom = '', end] =
    /(?:[Dd]irections|The framework) shall (?:be applicable|apply) ((?:only )?to .*?)(\.(?= [A-Z]|$)|:$|$)/m.exec(
      text,
    ) ?? [];
  const isPlain = end === '.' && countWords(whom) <= LONGEST_REACH_WORDS && !FULL_DATE.test(whom);
  return {
    whom: isPlain ? lowered(whom) : undefined,
    isLimited: /₹|\b(?:having|or more|more than|following|Layers?|only)\b/.test(whom),
  };
}
