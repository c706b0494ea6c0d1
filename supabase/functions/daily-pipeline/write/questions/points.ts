import { countWords } from '../../../_shared/study/layers.ts';
import { namesIn } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Story } from '../story/story.ts';
import { STATES } from '../text/places.ts';
import { keywords, shareIn } from '../text/words.ts';
import { ASPECT_WORTH, type Meaning, meaningOf } from './aspects.ts';
import { type Blank, filled, type Gap, isQuantity, tells } from './blank.ts';
import { caseNameOf } from './cases.ts';
import type { Chance } from './chance.ts';
import type { Claim } from './claims.ts';
import { figureGapsIn } from './figures.ts';
import { nameGapsIn } from './look-alikes.ts';
import { earlierFigureOf, withOneAnswer } from './one-answer.ts';
import { reversalIn } from './reversals.ts';
import { sizesIn } from './sizes.ts';
import { wrongOptionsFor } from './wrong-options.ts';

/** Something that can be asked of a claim. */
export interface Point extends Blank, Partial<Meaning> {
  claim: Claim;
  worth: number;
  /** The figure that it replaces. */
  earlier?: string;
}

/** A `least` point is asked only when the news offers no other. A `good` point is asked even when the topic has its two questions. */
export const WORTH = { least: 0.2, fair: 1, good: 2.2 };

const COMFORTABLE_WORDS = 27;
const TOO_EXACT = /(?:\d[,.]?){4}[1-9]/;

/** Each is read with "_" for the answer. */
const MINOR: [RegExp, cost: number][] = [
  // The older of two figures, a part of a total, or one in brackets.
  [
    /(?:\b(?:from|out of|among|against|of which|including|comprising|compared (?:to|with))(?: \w+){0,2} (?<!(?:effect|force|effective) from )|\([^)]*)_/,
    3,
  ],
  [
    /_ (?:\w+ ){0,2}(?:participants|delegates|personnel|meetings|sessions|sittings|workshops|camps|officers|officials|speakers|stalls|events|witnesses|pages|saplings|publications|programmes)\b|\bresponse rate\b|\b(?:information \w+|informed|reported) (?:by|from) (?:the )?_/i,
    4,
  ],
  [/\b(?:[Aa]s o[nf]|dated) _|^Against [^,]*_/, 4],
  // It leans on a text that the reader of a test does not have.
  [
    /\b(?:the (?:above|said)|above cases|aforesaid|thereof|para(?:graph)?s? \d|[Aa]nnex\w*|\d+\.\d+\.\d+|th(?:is|ese) )/,
    3,
  ],
  [
    /\bits powers under\b|\bsub-(?:section|clause)\b|_ and \d|\bCourt (?:directed|ordered)\b.* (?:within|by) _/,
    2.5,
  ],
  [/\b(?:component|sub-scheme|campaign|helpline|feature)\b.* launched .*_/, 2],
  // What happened to one party is not the law.
  [/\b(?:[Aa]ppellant|[Pp]etitioner|[Rr]espondent)/, 1],
];

function isOfAnotherScheme(text: string, { abbreviations, subjectWords, citation }: Story) {
  const schemes = citation
    ? []
    : namesIn(text, abbreviations).filter(({ kind }) => kind === 'Scheme');
  return (
    schemes.length > 0 && schemes.every((name) => shareIn(keywords(name.text), subjectWords) < 0.6)
  );
}

function pointOf(blank: Blank, claim: Claim, place: number, story: Story): Point {
  const { title, subjectWords, citation, sentences } = story;
  const gapped = filled(blank, '_');
  const meaning = meaningOf(blank);
  const isAside = isOfAnotherScheme(`${claim.label ?? ''}, ${claim.text}`, story);
  const isLocal =
    !citation &&
    STATES.some(
      (state) => gapped.includes(state) && !`${title} ${sentences[0]?.text}`.includes(state),
    );
  const nearness = shareIn(subjectWords, keywords(gapped));
  const isHeadline = isQuantity(blank) && !blank.before.endsWith('from ') && tells(title, blank);
  const base = meaning ? ASPECT_WORTH[meaning.aspect] : -2;
  const worth =
    base +
    2 * Number(isHeadline) -
    0.8 * Number(/^[Ss]ection/.test(blank.answer)) +
    0.8 * Number(meaning?.name !== undefined) +
    2 * nearness -
    0.15 * place -
    (meaning?.name ? 0.12 : 0.16) * Math.max(0, countWords(gapped) - COMFORTABLE_WORDS) -
    (meaning?.name ? 0.15 : 0.35) * sizesIn(gapped).length -
    Number(!citation && !claim.label && unnamedIn(gapped).length > 0) -
    0.7 * Number(meaning?.aspect === 'tally' && !isHeadline && TOO_EXACT.test(blank.answer)) -
    0.5 * Number(isAside) -
    2 * Number(meaning?.aspect === 'launch' && (isAside || nearness < 0.3)) -
    MINOR.reduce((sum, [cue, cost]) => sum + cost * Number(cue.test(gapped)), 0);
  return { ...blank, ...meaning, claim, worth: isLocal ? Math.min(0, worth - 3) : worth };
}

/** What can be asked of some claims, the best first. The day of the release is not worth asking. */
export function pointsIn(claims: Claim[], story: Story, chance: Chance): Point[] {
  const blanksOf = (whole: Gap) => {
    const gap = withOneAnswer(whole, story.date.slice(-4));
    const wrongOptions = gap && wrongOptionsFor(gap, story.release, chance);
    return gap && wrongOptions ? [{ ...gap, wrongOptions, earlier: earlierFigureOf(whole) }] : [];
  };
  return claims
    .flatMap((claim, place) =>
      [
        ...[...figureGapsIn(claim.text), ...nameGapsIn(claim.text)]
          .filter(({ kind, answer }) => kind !== 'date' || !story.date.endsWith(answer))
          .flatMap(blanksOf),
        reversalIn(claim.text, caseNameOf(story) !== undefined),
      ].flatMap((blank) => (blank ? pointOf(blank, claim, place, story) : [])),
    )
    .sort((a, b) => b.worth - a.worth);
}
