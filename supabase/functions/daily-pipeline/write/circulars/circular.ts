import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import type { Account } from '../story/account.ts';
import { reachOf, startOf } from './force.ts';
import { termIn, themeOf } from './theme.ts';
import { definitionOf, keyTermOf } from './key-term.ts';
import { linesOf } from './lines.ts';
import { shortFormsIn } from './names.ts';
import { openingOf } from './opening.ts';
import { outlineOf } from './outline.ts';
import { provisionsOf } from './provisions.ts';
import { aimOf, purposesIn } from './purpose.ts';
import { formerRuleIn } from './recital.ts';
import { rulesIn } from './rules.ts';
import { plainWords } from './wording.ts';
import { paragraphOf } from '../rulings/context.ts';
import { aside, POINT_WORTH, toldBy } from '../rulings/points.ts';

export const isCircular = ({ text }: Release): boolean =>
  /^(?:(?:MASTER )?CIRCULAR$|(?:RBI|SEBI|HO|NB)\/\S+\/|(?:Madam|Dear Sir)\b)/m.test(
    text.slice(0, 1500),
  );

/** A regulator's circular: what it is about, what it decides, for whom and from when. */
export function circularAccount(release: Release): Account {
  const regulator = release.source === 'rbi' ? 'the RBI' : release.source.toUpperCase();
  const lines = linesOf(release);
  const body = lines.map(({ text }) => text).join('\n');
  const provisions = provisionsOf(outlineOf(lines));
  const abbreviations = shortFormsIn(`${release.title}\n${body}`);
  const { whom, isLimited } = reachOf(body);
  const term = keyTermOf(provisions, release.title);
  const { matter, teachesNothing, ...opening } = openingOf(release, regulator, {
    theme: themeOf(body, provisions, term?.name),
    start: startOf(release.title, body),
    term: termIn(provisions),
    whom,
    bindsOnlySome: isLimited,
  });
  // A regulator also passes on what the Government has decided.
  const decider = /Government of India has (?:approved|decided)/.test(body)
    ? 'the Government'
    : regulator;
  const setting = {
    matter,
    subject: opening.label,
    title: `${opening.title} ${opening.label} ${opening.citation}`,
    abbreviations,
    inPlainWords: plainWords(decider, spellDay(release.publishedAt.slice(0, 10)), body),
  };
  const aim = aimOf(body);
  const formerRule = formerRuleIn(provisions, setting);
  const definition = term ? definitionOf(term, setting) : [];

  return {
    ...opening,
    ...toldBy([
      ...definition,
      ...(whom && isLimited ? [aside(`The rules apply ${whom}.`, POINT_WORTH.essential)] : []),
      ...rulesIn(teachesNothing ? [] : provisions, setting),
      ...(formerRule ? [{ forms: [formerRule], worth: POINT_WORTH.minor }] : []),
      ...(aim ? [aside(aim, POINT_WORTH.minor)] : []),
    ]),
    context: paragraphOf(
      [definition[0]?.forms.at(-1), ...purposesIn(provisions, setting), aim].flatMap((text, at) =>
        text ? { text, worth: -at } : [],
      ),
    ),
    jargon: [...abbreviations],
  };
}
