import { anyOf, pattern } from '../text/patterns.ts';

export const ABOUT = /(?:(?:[Aa]bout|[Aa]round|[Nn]early|[Aa]pproximately|[Aa]lmost) )?/;
/** A date or a scheme that a sentence opens with. */
export const OPENING =
  /(?:(?:[Aa]s (?:o[nf]|per)|[Ii]n|[Uu]nder|[Dd]uring|[Ss]ince|[Tt]ill|According to) (?:[^,_]|, (?=\d{4})){3,80}, |(?:So far|Cumulatively), )*/;
export const PERIOD = /(?: (?:in|for|during) (?:[\w–-]+ ){0,3}(?:FY)?\d{4}(?:[–-]\d+)?)?/;
const NOT_IN_A_NOUN = anyOf(
  `the, an?, of, in, to, for, and, or, with, its, by, at, on, from, ha[sd], have, is, are, was, were, that, which, who, under, as, be, been, shall, will, may, must, can, could, should, would,
  their, this, such, any, all, no, over, per, across, through, more, other, about, during, since, so, also, into, including, having, within, between`,
);
export const WORD = pattern()`(?!${NOT_IN_A_NOUN} )[A-Za-z][\w’'/-]*`;
/** What a number counts, as in "seed banks" or "Self Help Groups (SHGs)". */
export const THINGS = pattern()`(?:${WORD} |\(\w+\) ){0,5}(?:${WORD}(?<=[^su’]s)|women|children|people)(?![\w/-])(?: \(\w+\))?`;
export const MOVED = anyOf(
  'rose, risen, grew, grown, fell, fallen, cut, (?:increas|declin|reduc|rais|enhanc|improv|decreas|revis)ed?, expanded, lowered',
);
export const DONE = pattern()`(?:(?:carried|rolled) out|disposed of|(?:credit )?[a-z]{3,}ed|set up|built|sold|paid|given|spent|made)\b`;
