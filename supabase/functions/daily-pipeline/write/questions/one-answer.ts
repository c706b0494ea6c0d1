import { countWords } from '../../../_shared/study/layers.ts';
import { pattern, rewrite, wordsLike } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { capitalise } from '../text/words.ts';
import { filled, type Gap, gapAt, isQuantity, tells } from './blank.ts';
import { ladderScales } from './scales.ts';
import { sizesIn, VALUE, YEAR } from './sizes.ts';

const COMFORTABLE_WORDS = 18;

const OVER = /\b(?:[Oo]ver|[Mm]ore than|[Aa]bove) $/;
const HEDGE = /(?:(?:over|more than|about|around|nearly|approximately|almost|just|only) )?/;
const WHEN = pattern()` (?:in|during|as o[nf]|at the end of) (?:[\w–-]+ ){0,3}(?:FY)?\d{4}(?:[–-]\d+)?`;
const EARLIER = pattern()`from (?:the (?:existing|earlier) )?${HEDGE}(?<value>${VALUE})(?: (?!in |to )[A-Za-z]+){0,3}(?: \(\D+\))?(?<when>${WHEN}| \([\d–-]+\))?`;
const EARLIER_BEFORE = pattern()`(?<=\b(?:increas|rais|reduc|ris|rose|grew|grow|fell|fall|declin|enhanc|revis|improv|expand|surg|doubl|cut|down|decreas|jump)[^,\d]{0,70}),? ${EARLIER}(?= to (?:an? \w+ of )?${HEDGE}$)`;
const EARLIER_AFTER = pattern()`(?<=^[^,]{0,45})(?:,? (?:up |down )?${EARLIER}|,? (?:as )?(?:compared (?:to|with)|against) ${HEDGE}${VALUE}[^,]*)(?=\.$)`;
/** The answer in another unit, or the parts that add up to it. */
const RESTATED = pattern()`(?<=^(?: \w+){0,2}) \((?:${HEDGE}${VALUE}|[^()]*\d[^()]*(?:[;,] | and )[^()]*\d[^()]*)\)|^,? (?:comprising|including|of which|equivalent to) .*\d.*(?=\.$)`;

/** The figure that the answer replaces or is set against, with its period. */
export function earlierFigureOf({ before, after }: Gap): string | undefined {
  const { value, when = '' } =
    (EARLIER_BEFORE.exec(before) ?? (/ to $/.test(before) ? EARLIER_AFTER.exec(after) : null))
      ?.groups ?? {};
  return value && !YEAR.test(value) ? value + when : undefined;
}

/** The gap in the shortest safe form of a long sentence. */
function trimmed(gap: Gap): Gap {
  if (countWords(filled(gap)) <= COMFORTABLE_WORDS) return gap;
  const lead = gap.before.slice(-10);
  const around = lead + gap.answer + (/^ \w+/.exec(gap.after) ?? '');
  const form = shorterForms(filled(gap)).findLast((shorter) => shorter.includes(around));
  return form ? gapAt(form, form.indexOf(around) + lead.length, gap.answer, gap.kind) : gap;
}

/** After these words, "over 50" draws a line. Elsewhere it rounds a total. */
const DRAWS_A_LINE = wordsLike(
  'shall, must, should, may, [Ii]f, [Ww]hen, [Ww]here, not?, eligible, requir\\w+, mandatory, appl(?:y|ies|icable), aged?, having, (?:for|to) [^,]* with',
  '',
);

/** Any smaller total is also "over", and any smaller loan is also "up to", so the words must ask for the very figure. */
const withExactBound = (before: string): string =>
  rewrite(before, [
    [/\b(?<!of )[Aa]t least $/, 'a minimum of '],
    [/\b(?<!maximum [^,]*)up ?to $/, 'up to a maximum of '],
    [OVER, DRAWS_A_LINE.test(before) ? '$&' : 'about '],
    [/\b(?:crossed|surpassed|exceeded) $/, 'reached about '],
    [/(?<=\b(?:cumulative|total) [^,]*)exceeding $/, 'of about '],
    [/(?<=(?:ed|fell|fallen) to )(?:less than|below|under) $/, 'about '],
  ]);

/** An answer that the rest of the sentence adds up, lists or dates. */
const TOLD_AFTERWARDS =
  /^ (?:[\w-]+ ){0,8}?[\w-]+,? (?:\((?:[^,()]+,){2}|i\.e\.|namely|viz)|^,? (?:i\.e|that is)\b|^ from [^,]*\d.* to ₹?\d|^ \w+(?: \w+)? ?[:—–] ?\w/;
const SPAN = pattern()`${YEAR}\S* (?:to|till) .{0,14}${YEAR}|${YEAR}[–-]\d`;

/** The sum of the other figures, or the sum or difference of two of them. */
function canBeWorkedOut(text: string, { answer }: Gap): boolean {
  const [size] = sizesIn(answer);
  const parts = sizesIn(text).flatMap(({ value, unit }) => (unit === size?.unit ? value : []));
  const results = parts.flatMap((a, at) =>
    parts.slice(at + 1).flatMap((b) => [a + b, Math.abs(a - b)]),
  );
  return [parts.reduce((sum, part) => sum + part, 0), ...results].some(
    (result) => size && Math.abs(result / size.value - 1) < 0.005,
  );
}

/** An examiner asks in which year something began, and for the day only while it is news. */
function byYear(gap: Gap, thisYear: string): Gap {
  const [year] = / (\d{4})$/.exec(gap.answer)?.slice(1) ?? [];
  return year &&
    year < thisYear &&
    /\b(?:[Ll]aunched|established|set up|approved)\b[^,]* [io]n $/.test(gap.before)
    ? { ...gap, before: gap.before.replace(/on $/, 'in '), answer: year }
    : gap;
}

/** A made-up section with the same clauses would look made up, and a heading in brackets tells its number. */
function asBareProvision(gap: Gap): Gap {
  const isFamous = ladderScales(gap.answer).length > 0;
  const answer = isFamous ? gap.answer : gap.answer.replace(/\(.*/, '');
  return {
    ...gap,
    answer,
    after: gap.after.replace(/^((?: of the Constitution)?) \([^()]{9,}\)/, '$1'),
  };
}

/** Rewords a sentence so that only one option fits its gap, and nothing else in it tells which. */
export function withOneAnswer(whole: Gap, thisYear: string): Gap | undefined {
  const gap = trimmed(whole);
  const isTotal = isQuantity(gap) && !(gap.kind === 'period' && OVER.test(gap.before));
  const exact = isTotal
    ? {
        ...gap,
        before: capitalise(withExactBound(gap.before.replace(EARLIER_BEFORE, ''))),
        after: gap.after
          .replace(RESTATED, '')
          .replace(EARLIER_AFTER, (words) =>
            words.startsWith(' from') && !earlierFigureOf(gap) ? words : '',
          ),
      }
    : byYear(gap.kind === 'provision' ? asBareProvision(gap) : gap, thisYear);
  const rest = filled(exact, '_');
  const isTold =
    canBeWorkedOut(rest, exact) ||
    tells(rest, exact) ||
    (isTotal && TOLD_AFTERWARDS.test(exact.after)) ||
    (gap.kind === 'period' && SPAN.test(exact.after)) ||
    /respectively|\bby [\d.]+%,? from [^_]* to _|(?:month|year)s? from [^,]* (?:to|till) _/.test(
      rest,
    );
  return isTold ? undefined : exact;
}
