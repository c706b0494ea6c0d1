import { FULL_DATE, MONTH } from '../text/house-style.ts';
import { countMatches, pattern, wordsLike } from '../text/patterns.ts';

const AMOUNT =
  /[₹$][\d,.]+(?: [a-z]+)?|\b(?:[Oo]ne|two|five|ten|thirty|fifty|ninety|twenty-five) (?:lakh|crore|per cent|days)|\d(?:%|:\d\d?(?!\d)| (?:lakh|crore|[mb]illion|trillion|[GM]W|km|tonnes|LMT|MMT|hectares|basis points|(?:working |calendar )?days|months|years)\b)/g;
const SPAN = /\b(?:last|past) \w+ (?:financial )?years/;
const PROVISION = /\b(?:[Ss]ection|Article|Entry|Rule|Regulation)s? \d/g;
export const DATED_LAW = /\b(?:Act|Code|Sanhita|Rules|Regulations),? (?:19|20)\d\d/;
const COUNT = pattern()`(?<![\w.,–-])(?!(?:19|20)\d\d\b)\d[\d,.]*(?<!\.0)(?: (?!${MONTH})[A-Za-z]|(?<=\d{3})\.$)`;
const COUNT_IN_WORDS =
  /(?<!the )\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|(?:twen|thir|for|fif|six|nine)ty|hundred|one(?= (?:year|month)))[ -]/i;
const DATE_OR_RANK = pattern()`${FULL_DATE}|(?:\b(?:(?<=(?:[a-z]ed|began|set up)(?<!expected|projected)\b.{0,80})(?:in|in \w+|from|year)|[Ss]ince|by|till|(?:law|decision|judge?ment) of) |\()(?:19|20)\d\d\b|\b\d+ ${MONTH}\b(?! \d)|\brank\w* \d`;

/** Words that state a decision, a rule or a record. */
const SUBSTANCE = wordsLike(
  `approved, launch(?:ed)?, notified, signed, passed, decided, amended, introduced, recommend(?:s|ed), voted,
  held that, ruled, struck down, overruled, overturned, upheld, quashed, set aside, declared, directed, unconstitutional,
  outlay, target, (?:takes|took) effect, into force, eligib\\w+, mandat\\w+, limit(?:ed)?, minimum, maximum, at least, within \\d+, penalty,
  shall, must, provides? for, proposes, empowers, prohibits, restricts, requires?, required to, designated, joined, agreed to, adopted, constituted, guarantees, repeals?, replaces?, exempt\\w*, comprises?,
  ranks?, ranked, first, largest, highest, repo rate, projected, nodal, (?:developed|designed|implemented|funded|regulated) by`,
  'gi',
);
export const SETS_A_RATE = /\b(?:voted|decided)\b.*\d%/;
export const DECIDES_POLICY = pattern()`${SETS_A_RATE}|\bdecided to .* stance\b|\b(?:GDP|CPI inflation)\b.* (?:projected at|growth of) \d|\b(?:deposit|standing) facility\b.*\d%`;

/** How much a text holds that can be learnt by heart. An amount counts as 1. */
export function figuresIn(text: string): number {
  const withoutSpan = text.replace(SPAN, '');
  const details = [COUNT, COUNT_IN_WORDS, DATE_OR_RANK, DATED_LAW].filter((detail) =>
    detail.test(withoutSpan),
  );
  return countMatches(withoutSpan, AMOUNT) + countMatches(text, PROVISION) + 0.5 * details.length;
}

export const substanceIn = (text: string): number => Math.min(2, countMatches(text, SUBSTANCE));

/** A headline rounds its figures, so their first two digits and their length are compared. */
export function hasFigureOf(title: string, text: string): boolean {
  const shapes = (words: string) =>
    new Set(
      words
        .replaceAll(',', '')
        .match(/(?<![\d.–-])(?!(?:19|20)\d\d\b)\d{3,}/g)
        ?.map((digits) => digits.slice(0, 2) + digits.length),
    );
  return !shapes(title).isDisjointFrom(shapes(text));
}
