import type { GlossaryEntry } from '../glossary/entry.ts';
import { sizesIn } from '../questions/sizes.ts';
import type { Story } from '../story/story.ts';
import { mentions } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import type { Detail } from './details.ts';

const EASILY_SWAPPED = { amount: 'sums', percentage: 'percentages', period: 'periods' };

const MOST_TIMES_APART = 20;

function areAlike(details: Detail[]): boolean {
  const sizes = details.map(({ answer }) => sizesIn(answer)[0]?.value ?? 1);
  return sizes.length > 1 && Math.max(...sizes) <= MOST_TIMES_APART * Math.min(...sizes);
}

/** The ways in which the details just named can be mixed up, the most telling first. */
export function mixUpsAmong(details: Detail[], { citation, date }: Story): string[] {
  const ofChanges = details.flatMap(({ earlier }) =>
    earlier ? `The earlier figure, ${earlier}, makes a tempting wrong option.` : [],
  );
  const ofPairs = Object.entries(EASILY_SWAPPED).flatMap(([kind, plural]) =>
    areAlike(details.filter((detail) => detail.kind === kind))
      ? `A wrong option is likely to swap these ${plural}.`
      : [],
  );
  const ofRulings = (citation ? details : []).flatMap(({ name }) => {
    if (name === 'how the bench divided') return 'A wrong option may offer the dissent as the law.';
    return name === 'the date of effect'
      ? `Do not take the date of issue (${date}) for the day it starts to apply.`
      : [];
  });
  return [...ofChanges, ...ofPairs, ...ofRulings];
}

const LEAST_SHARED_WITH_A_WIDE_POINTER = 0.3;

/** An entry may cover several schemes or a whole field, and its pointer a part that the topic never touches. */
export function pointersFor(background: GlossaryEntry[], title: string, facts: string[]): string[] {
  const topic = [title, ...facts].join(' ');
  return background.flatMap(({ names, ambiguousNames = [], pointer, sector, issuer }) => {
    const namedIn = (text: string) =>
      [...names, ...ambiguousNames].filter(
        (name) => mentions(text, name) || mentions(text, `${name}s`),
      );
    const [pointedAt] = namedIn(pointer).sort((a, b) => b.length - a.length);
    const isOnTopic =
      sector || issuer
        ? shareIn(keywords(pointer), keywords(topic)) >= LEAST_SHARED_WITH_A_WIDE_POINTER
        : !pointedAt || namedIn(topic).includes(pointedAt);
    return isOnTopic ? pointer : [];
  });
}
