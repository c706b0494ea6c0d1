import { countWords } from '../../../_shared/study/layers.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { namesIn } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { keywords, shareIn } from '../text/words.ts';
import { type Aspect, ASPECT_WORTH, aspectOf } from './aspects.ts';
import { type Blank, filled, type Gap, isQuantity, isWording, tells } from './blank.ts';
import { isOpenTotal } from './bounds.ts';
import { caseNameOf } from './cases.ts';
import type { Chance } from './chance.ts';
import type { Claim } from './claims.ts';
import { figureGapsIn } from './figures.ts';
import { nameGapsIn } from './look-alikes.ts';
import { namedThingsIn } from './named-things.ts';
import { earlierFigureOf, withOneAnswer } from './one-answer.ts';
import { reversalIn } from './reversals.ts';
import { sizesIn } from './sizes.ts';
import { isTooExact, isTrivia, leansOnOtherText } from './trivia.ts';
import { wrongOptionsFor } from './wrong-options.ts';

/** Something that can be asked of a claim. */
export interface Point extends Blank {
  claim: Claim;
  aspect?: Aspect;
  worth: number;
  isTrivial?: boolean;
  /** The figure that it replaces. */
  earlier?: string;
}

/** Below `least`, a point only saves a worthwhile topic from being dropped. A `good` one is asked even when the topic has its two questions. */
export const WORTH = { least: 0, fair: 1.3, good: 2.8 };

/** The share of the title's words that a sentence on the topic's own subject has. */
const NEAR = 0.3;
const COMFORTABLE_WORDS = 27;

/** A name is asked in its short form or in capitals, which its fact may not use. */
export const explanationOf = (point: Point): string =>
  point.kind === 'name' ? filled(point) : point.claim.text;

function isOfAnotherScheme(text: string, { abbreviations, subjectWords, citation }: Story) {
  const schemes = citation
    ? []
    : namesIn(text, abbreviations).filter(({ kind }) => kind === 'Scheme');
  return (
    schemes.length > 0 && schemes.every((name) => shareIn(keywords(name.text), subjectWords) < 0.6)
  );
}

function worthOf(point: Blank, aspect: Aspect, claim: Claim, story: Story): number {
  const { title, subjectWords, citation } = story;
  const gapped = filled(point, '_');
  const isAside = isOfAnotherScheme(`${claim.label ?? ''}, ${claim.text}`, story);
  const nearness = shareIn(subjectWords, keywords(gapped));
  // The headline's figure is the news, but a name in the headline is too easy to ask.
  const isInTitle = !isWording(point) && tells(introduce(title, story.abbreviations), point);
  return (
    ASPECT_WORTH[aspect] +
    Number(isInTitle) * (isQuantity(point) ? 2 : -2.5) +
    Math.min(2, Math.abs(ASPECT_WORTH[aspect])) * nearness -
    Number(isOpenTotal(point)) -
    Number(isTooExact(point)) -
    Number(aspect === 'tally' && !isInTitle && nearness < NEAR) -
    Number(!citation && !claim.label && nearness === 0) -
    1.5 * Number(gapped.startsWith('The change ')) -
    0.12 * Math.max(0, countWords(gapped) - COMFORTABLE_WORDS) -
    0.15 * sizesIn(gapped).length -
    Number(!citation && !claim.label && unnamedIn(gapped).length > 0) -
    0.5 * Number(isAside && aspect !== 'name') -
    1.2 * Number(aspect === 'launch' && (isAside || nearness < NEAR))
  );
}

/** What is worth asking of some claims, the best first. */
export function pointsIn(
  claims: Claim[],
  story: Story,
  background: GlossaryEntry[],
  chance: Chance,
): Point[] {
  const blankOf = (whole: Gap) => {
    const gap = withOneAnswer(whole, story.date.slice(-4));
    const wrongOptions = gap && wrongOptionsFor(gap, story.release, chance);
    return gap && wrongOptions && { ...gap, wrongOptions, earlier: earlierFigureOf(whole) };
  };
  const sort = caseNameOf(story) ? 'holding' : story.citation ? 'rule' : 'fact';
  const blanksIn = (text: string) => [
    ...[...figureGapsIn(text), ...nameGapsIn(text)].map(blankOf),
    ...namedThingsIn(text, story, background, chance),
    reversalIn(text, sort),
  ];
  return claims
    .filter(({ text }) => !leansOnOtherText(text))
    .flatMap((claim, place) =>
      blanksIn(claim.text).flatMap((blank) => {
        if (!blank) return [];
        const found = aspectOf(blank);
        const aspect = found ?? 'detail';
        return {
          ...blank,
          aspect,
          claim,
          isTrivial: !found || isTrivia(blank, found, story),
          worth: worthOf(blank, aspect, claim, story) - 0.1 * place,
        };
      }),
    )
    .sort((a, b) => b.worth - a.worth);
}
