import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { mentions } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';
import type { Account } from '../story/account.ts';
import { addresseesOf, advisersOf, aimOf, legalBasisOf, reachOf, startOf } from './force.ts';
import { deedIn, termIn, themeOf } from './headline.ts';
import { linesOf } from './lines.ts';
import { shortFormsIn } from './names.ts';
import { openingOf } from './opening.ts';
import { outlineOf } from './outline.ts';
import { provisionsOf } from './provisions.ts';
import { rulesIn } from './rules.ts';
import { plainWords, withNamedItems } from './wording.ts';
import { aside, POINT_WORTH, toldBy } from '../rulings/points.ts';

export const isCircular = ({ text }: Release): boolean =>
  /^(?:(?:MASTER )?CIRCULAR$|(?:RBI|SEBI|HO|NB)\/\S+\/|(?:Madam|Dear Sir)\b)/m.test(
    text.slice(0, 1500),
  );

/** A regulator's circular: what it decides, for whom, from when, and under which law. */
export function circularAccount(release: Release): Account {
  const regulator = release.source === 'rbi' ? 'the RBI' : release.source.toUpperCase();
  const date = spellDay(release.publishedAt.slice(0, 10));
  const lines = linesOf(release).map((line) => ({ ...line, text: withNamedItems(line.text) }));
  const whole = lines.map(({ text }) => text).join('\n');
  const provisions = provisionsOf(outlineOf(lines));
  const abbreviations = shortFormsIn(whole);
  const { whom, isLimited } = reachOf(whole);
  const { itself, lenders, isMiscellany, ...opening } = openingOf(release, regulator, {
    body: whole,
    deed: deedIn(provisions, release.title),
    theme: themeOf(whole, provisions),
    term: termIn(provisions),
    bindsOnlySome: isLimited,
  });
  // A regulator also passes on what the Government has decided.
  const decider = /Government of India has (?:approved|decided)/.test(whole)
    ? 'the Government'
    : regulator;
  const rules = rulesIn(isMiscellany ? [] : provisions, {
    subject: opening.label,
    title: `${opening.title} ${opening.label}`,
    abbreviations,
    inPlainWords: plainWords(decider, date),
  });

  const [start, basis, addressees, aim] = [
    startOf(whole, date),
    legalBasisOf(whole),
    addresseesOf(release.text),
    aimOf(whole),
  ];
  const isImmediate = start?.startsWith('took');
  // In a circular that puts off another, "the circular" could be taken for either.
  const commencement =
    start && (itself || !isImmediate) && `${itself ?? 'The deferred circular now'} ${start}.`;
  const authority = basis && `${capitalise(regulator)} used its powers under ${basis}.`;
  const reach =
    itself &&
    (isLimited || !lenders) &&
    (whom
      ? `${itself} applies ${whom}.`
      : addressees && `${itself} is addressed to ${addressees}.`);
  const advisers = advisersOf(whole);
  const advice = advisers && `${capitalise(regulator)} acted after consulting its ${advisers}.`;
  const closing = [
    aim && aside(`The aim is to ${aim}.`, POINT_WORTH.minor),
    advice && aside(advice, POINT_WORTH.minor),
    reach && aside(reach, isLimited ? POINT_WORTH.main : POINT_WORTH.filler),
    commencement &&
      (isImmediate
        ? aside(`${itself} took effect at once.`, POINT_WORTH.essential)
        : { forms: [commencement], worth: itself ? POINT_WORTH.essential : POINT_WORTH.chief }),
    authority && aside(authority, POINT_WORTH.filler),
  ].flatMap((point) => point || []);
  const spares = [isImmediate && commencement, advice, authority, reach].flatMap(
    (fact) => fact || [],
  );

  return {
    ...opening,
    ...toldBy([...rules, ...closing]),
    spareFacts: [...spares.map((fact) => `${capitalise(opening.label)}: ${fact}`), opening.lead],
    // The title and each label name the lenders, so their short form needs no spelling out.
    jargon: [...abbreviations].filter(
      ([, name]) => !mentions(lenders ?? '', `${name.replace(/s$/, '')}s`),
    ),
  };
}
