import type { GlossaryEntry } from '../glossary/glossary.ts';
import type { Story } from '../story/story.ts';
import { mentions } from '../text/patterns.ts';
import type { Detail } from './details.ts';

const EASILY_SWAPPED = { amount: 'sums', percentage: 'percentages', period: 'periods' };

/** The ways in which the details just named can be mixed up, the most telling first. */
export function mixUpsAmong(details: Detail[], { citation, date }: Story): string[] {
  const ofChanges = details.flatMap(({ earlier }) =>
    earlier ? `The earlier figure, ${earlier}, makes a tempting wrong option.` : [],
  );
  const ofPairs = Object.entries(EASILY_SWAPPED).flatMap(([kind, plural]) =>
    details.filter((detail) => detail.kind === kind).length > 1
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

/** The pointer of a term that is named in passing would send the reader to the wrong chapter. */
export function pointersFor(terms: GlossaryEntry[], title: string, facts: string[]): string[] {
  return terms.flatMap(({ names, ambiguousNames = [], pointer, generic, issuer }) => {
    if (!pointer || issuer) return [];
    const known = [...names, ...ambiguousNames];
    const namedIn = (text: string) =>
      known.filter((name) => mentions(text, name) || mentions(text, `${name}s`));
    const isIn = (text: string) => namedIn(text).length > 0;
    const isCentral = isIn(title) || (!generic && facts.filter(isIn).length >= facts.length / 2);
    // An entry may cover several schemes, and its pointer only one of them.
    const inTopic = namedIn([title, ...facts].join(' '));
    const isOnTopic = !isIn(pointer) || namedIn(pointer).some((name) => inTopic.includes(name));
    return isCentral && isOnTopic ? pointer : [];
  });
}
