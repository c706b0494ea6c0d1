import { countWords } from '../../../_shared/study/layers.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { mentions, wordsLike } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';
import { shorterForms } from '../text/shorten.ts';
import { keywords, shareIn } from '../text/words.ts';
import { type Blank, blanksIn, filledWith, sidesOf } from './blanks.ts';
import type { Chance } from './chance.ts';

/** A fact without the words that Remember adds to make it stand alone. */
export interface Claim {
  text: string;
  label?: string;
  /** The month in which a running total was given. */
  reported?: string;
}

/** Something that can be asked of a claim. */
export interface Point extends Blank {
  claim: Claim;
  /** Below zero for trivia. */
  weight: number;
}

const COMFORTABLE_WORDS = 22;

export function claimOf(fact: string, { release }: Story): Claim {
  const [start = '', label, lastWord, next] =
    /^([^:]{0,130}?(\S+)): (?=([A-Z\d₹“‘]\w*))/.exec(fact) ?? [];
  // Some names hold a colon.
  const isLabelled = label !== undefined && !release.text.includes(`${lastWord}: ${next}`);
  const [when = '', reported] = / \((?:reported|as of) (\w+ \d{4})\)(?=\.$)/.exec(fact) ?? [];
  const text = fact.slice(isLabelled ? start.length : 0).replace(when, '');
  return { text, reported, label: isLabelled ? label : undefined };
}

/** An answer that the rest of the sentence restates, adds up, lists or dates. */
const TOLD_AFTERWARDS =
  /^ \([^()]*\d (?:lakh|crore|[mb]illion)|^ (?:[\w-]+ ){0,8}?[\w-]+,? (?:\((?:[^,()]+,){2}|i\.e\.|namely)|^,? (?:i\.e|that is)\b|^ from [\d.]+% to \d/;

export const isFair = (blank: Blank | undefined): blank is Blank =>
  blank?.wrongOptions.length === 3 &&
  !TOLD_AFTERWARDS.test(sidesOf(blank).after) &&
  !(
    blank.kind === 'period' &&
    /\d{4}\S* (?:to|till) .{0,14}\d{4}/.test(sidesOf(blank).after.slice(0, 50))
  ) &&
  !mentions(filledWith(blank, ' '), blank.answer);

/** Each test sees the words before the answer, a gap, and the words after it. */
const CUES: [RegExp, weight: number][] = [
  [
    /\b(?:outlay|corpus|target|aims? to|limit|ceiling|minimum|maximum|at least|not exceed|within|repo rate|up to)\b[^,]{0,40}_/i,
    1.5,
  ],
  [
    /\b(?:launched|established|set up|effect|effective)\b[^,]{0,12}_|\b(?:implemented|developed|administered) by (?:the )?_|\bby _/,
    0.5,
  ],
  [/\b(?:Court|majority)\b.{0,25} (?:held|ruled|upheld|struck)\b/, 1],
  // The older of two figures, one in brackets, or one of a pair.
  [
    /(?:\b(?:from|out of|against|compared (?:to|with))(?: \w+)? (?<!(?:effect|force|effective|^From) from )|\([^)]*)_|_ and \d|\d and _|(?:Act|\)), _/,
    -2,
  ],
  [
    /\b(?:held|met|meeting|dated|released|conducted|introduced|passed|returned|submit\w*|issued|notified|organi[sz]ed)\b[^,]{0,40} (?:on|dated) _/,
    -3,
  ],
  [
    /_ (?:\w+ ){0,2}(?:participants|delegates|meetings|sessions|sittings|workshops|camps|officers|officials|speakers|stalls|events|witnesses|pages|mm|cm)\b|\bresponse rate\b|\b(?:information \w+|informed|reported) (?:by|from) (?:the )?_|_ (?:told|informed|explained|said)\b|^\w* ?workshops\b/i,
    -3,
  ],
];
const WEIGHT_OF_KIND: Record<string, number> = {
  amount: 1,
  figure: 1,
  period: 1,
  provision: 1,
  ministry: 1,
  number: 0.4,
};
const FORMALITY = wordsLike('used its powers under, is addressed to');

function weightOf(blank: Blank, { title, subjectWords, abbreviations }: Story): number {
  const gapped = filledWith(blank, '_');
  const isLocalDetail =
    blank.kind !== 'State' &&
    STATES.some((state) => gapped.includes(state) && !title.includes(state));
  const schemes = namesIn(blank.fact, abbreviations).filter(({ kind }) => kind === 'Scheme');
  const isOfAnotherScheme = schemes.some(({ text }) => shareIn(keywords(text), subjectWords) < 0.6);
  return (
    CUES.reduce((sum, [cue, weight]) => sum + weight * Number(cue.test(gapped)), 1) +
    (WEIGHT_OF_KIND[blank.kind] ?? 0) +
    1.5 * shareIn(subjectWords, keywords(gapped)) -
    3.5 * Number(isLocalDetail) -
    Number(isOfAnotherScheme) -
    4 * Number(FORMALITY.test(gapped))
  );
}

/** The blank in the shortest safe form of a long sentence. */
function trimmed(blank: Blank): Blank {
  if (countWords(blank.fact) <= COMFORTABLE_WORDS) return blank;
  const { before, after } = sidesOf(blank);
  const lead = before.slice(-10);
  const around = lead + blank.answer + (/^ \w+/.exec(after)?.[0] ?? '');
  const fact = shorterForms(blank.fact).findLast((form) => form.includes(around)) ?? blank.fact;
  return { ...blank, fact, index: fact.indexOf(around) + lead.length };
}

export const pointOf = (blank: Blank, claim: Claim, story: Story): Point => ({
  ...trimmed(blank),
  claim,
  weight: weightOf(blank, story),
});

/** What can be asked of some claims, the best first. The day of the release is not worth asking. */
export const pointsIn = (claims: Claim[], story: Story, chance: Chance): Point[] =>
  claims
    .flatMap((claim, place) =>
      blanksIn(claim.text, story.release, chance)
        .filter(
          (blank) =>
            !story.date.endsWith(blank.answer) &&
            isFair(blank) &&
            (blank.kind === 'provision' || !FORMALITY.test(blank.fact)),
        )
        .map((blank) => pointOf(blank, claim, story))
        .map((point) => ({ ...point, weight: point.weight - 0.15 * place })),
    )
    .sort((a, b) => b.weight - a.weight);
