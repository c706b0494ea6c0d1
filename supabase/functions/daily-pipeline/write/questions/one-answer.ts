import { countWords } from '../../../_shared/study/layers.ts';
import { pattern } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { filled, type Gap, gapAt, isQuantity, tells } from './blank.ts';
import { ladderScales } from './scales.ts';
import { sizesIn, VALUE, YEAR } from './sizes.ts';

const COMFORTABLE_WORDS = 18;

const HEDGE = /(?:(?:over|more than|about|around|nearly|approximately|almost|just|only) )?/;
const WHEN = pattern()` (?:in|during|as o[nf]|at the end of) (?:[\w–-]+ ){0,3}(?:FY)?\d{4}(?:[–-]\d+)?`;
const EARLIER = pattern()`from (?:the (?:existing|earlier) )?${HEDGE}(?<value>${VALUE})(?: (?!in |to )[A-Za-z]+){0,3}(?: \(\D+\))?(?<when>${WHEN}| \([\d–-]+\))?`;
const EARLIER_BEFORE = pattern()`(?<=\b(?:increas|rais|reduc|ris|rose|grew|grow|fell|fall|declin|enhanc|revis|improv|expand|surg|doubl|cut|down|decreas|jump)[^,\d]{0,70}),? ${EARLIER}(?= to (?:an? \w+ of )?${HEDGE}$)`;
const EARLIER_AFTER = pattern()`(?<=^[^,]{0,45})(?:,? (?:up |down )?${EARLIER}|,? (?:as )?(?:compared (?:to|with)|against) ${HEDGE}${VALUE}[^,]*)(?=\.$)`;
/** The answer in another unit, or the parts that add up to it. */
const RESTATED = pattern()`(?<=^(?: \w+){0,2}) \((?:${HEDGE}${VALUE}(?: \w+)?|[^()]*\d[^()]*(?:[;,] | and )[^()]*\d[^()]*)\)|^,? (?:comprising|including|of which|equivalent to) .*\d.*(?=\.$)`;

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

/** An answer that the rest of the sentence adds up, lists or dates. */
const TOLD_AFTERWARDS =
  /^ (?:[\w-]+ ){0,8}?[\w-]+,? (?:\((?:[^,()]+,){2}|i\.e\.|namely|viz|(?<=, )first )|^,? (?:i\.e|that is)\b|^(?: [\w-]+){0,4},? from .*\d.* to \D{0,12}\d|^ \w+(?: \w+)? ?[:—–] ?\w/;
const SPAN = pattern()`${YEAR}\S* (?:to|till) .{0,14}${YEAR}|${YEAR}[–-]\d`;

/** The sum of the other figures, the sum or difference of two of them, or a percentage that links two. */
function canBeWorkedOut(text: string, { answer }: Gap): boolean {
  const [size] = sizesIn(answer);
  const others = sizesIn(text);
  const parts = others.flatMap(({ value, unit }) => (unit === size?.unit ? value : []));
  const results = parts.flatMap((a, at) =>
    parts.slice(at + 1).flatMap((b) => [a + b, Math.abs(a - b)]),
  );
  const sums = others.flatMap(({ value, unit }) => (unit === 'percent' ? [] : value));
  const growths =
    size?.unit === 'percent'
      ? sums.flatMap((a) => sums.flatMap((b) => [(100 * a) / b, 100 * Math.abs(a / b - 1)]))
      : [];
  const shares = others.flatMap(({ value, unit }) => (unit === 'percent' ? value / 100 : []));
  const scaled = shares.flatMap((share) =>
    parts.flatMap((part) => [part * share, part / share, part * (1 + share)]),
  );
  return [parts.reduce((sum, part) => sum + part, 0), ...results, ...scaled, ...growths].some(
    (result) => size && Math.abs(result / size.value - 1) < (size.unit === 'percent' ? 0.03 : 0.01),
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

/** Cuts from a sentence whatever tells the answer to its gap. Undefined if that cannot be done. */
export function withOneAnswer(whole: Gap, thisYear: string): Gap | undefined {
  const gap = trimmed(whole);
  const exact = isQuantity(gap)
    ? {
        ...gap,
        before: gap.before.replace(EARLIER_BEFORE, ''),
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
    (isQuantity(gap) && TOLD_AFTERWARDS.test(exact.after)) ||
    (gap.kind === 'period' && SPAN.test(exact.after.slice(0, 45))) ||
    /respectively|\b(?:by [\d.]+%|fold|times),? from [^_]* to _|(?:month|year)s? from [^,]* (?:to|till) _/.test(
      rest,
    );
  return isTold ? undefined : exact;
}
