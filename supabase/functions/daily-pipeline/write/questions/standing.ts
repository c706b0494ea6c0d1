import type { GlossaryEntry } from '../glossary/entry.ts';
import { presenceIn } from '../glossary/presence.ts';
import type { Story } from '../story/story.ts';
import { ASPECT_WORTH } from './aspects.ts';
import { type Blank, rootsOf, tells, WRONG_OPTIONS } from './blank.ts';
import type { Chance } from './chance.ts';
import { nameGapsIn } from './look-alikes.ts';
import { type Point, WORTH } from './points.ts';
import { reversalIn, withoutDenial } from './reversals.ts';
import { rivalsOf, subjectDefinedBy } from './subjects.ts';
import { wrongOptionsFor } from './wrong-options.ts';

/** What a scheme or a body is, against others of its field. A name that spells out what it does is not asked. */
function definitionOf(entry: GlossaryEntry, shown: string, chance: Chance): Blank | undefined {
  const subject = subjectDefinedBy(entry);
  if (!subject) return undefined;
  const { article, name, short = name, description, sort } = subject;
  const called = [article + name, short].find(
    (words) => entry.what.includes(words) && rootsOf(words).isDisjointFrom(rootsOf(description)),
  );
  const rivals = rivalsOf(entry, shown).filter((rival) => rival.sort === sort);
  if (!called || rivals.length === 0) return undefined;
  return {
    before: `${called} `,
    answer: description,
    after: '.',
    kind: 'definition',
    wrongOptions: chance.shuffled(rivals.map((rival) => rival.description)).slice(0, WRONG_OPTIONS),
  };
}

/** What can be asked of the sentences in which Understand explains the topic's subject. */
export function standingPoints(
  shown: string,
  background: GlossaryEntry[],
  story: Story,
  chance: Chance,
): Point[] {
  const blanksIn = (text: string, entry: GlossaryEntry) => [
    ...nameGapsIn(text)
      .filter(
        (gap) =>
          !tells(`${story.title}, ${entry.names.join()}`, gap) &&
          !/term|member|country/.test(gap.kind),
      )
      .map((gap) => {
        const wrongOptions = wrongOptionsFor(gap, { ...story.release, text: shown }, chance);
        return wrongOptions && { ...gap, wrongOptions };
      }),
    text === entry.what ? definitionOf(entry, shown, chance) : undefined,
    text === entry.what ? withoutDenial(reversalIn(text, 'fact')) : undefined,
  ];
  return background
    .filter(({ issuer }) => !issuer)
    .flatMap((entry) =>
      [entry.what, entry.why]
        .filter(
          (text) =>
            shown.includes(text) && (text === entry.what || presenceIn({ text }).has(entry)),
        )
        .flatMap((text) =>
          blanksIn(text, entry).flatMap((blank) =>
            blank
              ? {
                  ...blank,
                  claim: { text, isStanding: true },
                  worth: blank.kind === 'denial' ? ASPECT_WORTH.denial : WORTH.least,
                }
              : [],
          ),
        ),
    );
}
