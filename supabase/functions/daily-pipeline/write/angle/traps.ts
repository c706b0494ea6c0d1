import { type GlossaryEntry, namesOf } from '../glossary/entry.ts';
import { presenceIn } from '../glossary/presence.ts';
import { type Kind, tells } from '../questions/blank.ts';
import type { Point } from '../questions/points.ts';
import { sizesIn } from '../questions/sizes.ts';
import type { Story } from '../story/story.ts';
import { mentions } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import { figureNameOf, type Topic } from './news.ts';

/** The wrong options that a topic's own figures and dates hand to an examiner. */
export function mixUpsAmong(points: Point[], { citation, date }: Story): string[] {
  return points.flatMap((point) => {
    const { before, answer, earlier, kind } = point;
    const what = figureNameOf(point);
    if (what && earlier)
      return `For ${what}, the earlier figure (${earlier}) is the tempting wrong option.`;
    if (kind === 'bench' && /:[1-9]/.test(answer))
      return 'The bench was divided, so a wrong option may offer the dissent as the law.';
    return citation && kind === 'date' && /(?:with effect|into force) (?:on|from) $/.test(before)
      ? `Do not take the date of issue (${date}) for the day on which it starts to apply.`
      : [];
  });
}

const PLURALS: Partial<Record<Kind, string>> = {
  amount: 'sums',
  percentage: 'figures',
  period: 'periods',
};
const MOST_TIMES_APART = 10;

/** Two figures of one kind and of like size, which a wrong option can exchange. */
export function swapsAmong(points: Point[]): string[] {
  const sizeOf = ({ answer }: Point) => sizesIn(answer)[0]?.value ?? 1;
  return points.flatMap((a, at) =>
    points
      .slice(0, at)
      .filter((b) => a.kind in PLURALS && b.kind === a.kind && !tells(b.answer, a))
      .filter((b) => Math.abs(Math.log(sizeOf(a) / sizeOf(b))) <= Math.log(MOST_TIMES_APART))
      .map(
        (b) =>
          `Its ${PLURALS[a.kind]} of ${b.answer} and ${a.answer} are easily swapped, so learn what each stands for.`,
      ),
  );
}

const LEAST_SHARED_WITH_THE_TOPIC = 0.35;

/** The glossary's pointers on the topic's own subject. */
export function pointersFor({ story: { title, citation }, facts, background }: Topic): string[] {
  const topic = [title, ...facts].join('. ');
  const presence = presenceIn({ title, topic });
  const isInTitle = (entry: GlossaryEntry) => presence.get(entry)?.title !== undefined;
  const isSpecific = ({ sector, generic }: GlossaryEntry) => !sector && !generic;

  function isOnTopic(entry: GlossaryEntry): boolean {
    const { pointer, generic, issuer } = entry;
    const namedIn = (text: string) =>
      new Set(namesOf(entry).filter((name) => mentions(text, name) || mentions(text, `${name}s`)));
    // An entry may cover several schemes, and its pointer one that the topic never touches.
    const pointedAt = namedIn(pointer);
    if (issuer || (pointedAt.size > 0 && pointedAt.isDisjointFrom(namedIn(topic)))) return false;
    // A rule for one kind of lender is not about that kind of lender.
    if (generic && (citation || !isInTitle(entry))) return false;
    return (
      isSpecific(entry) ||
      (isInTitle(entry) && pointedAt.size > 0) ||
      shareIn(keywords(pointer), keywords(topic)) >= LEAST_SHARED_WITH_THE_TOPIC
    );
  }
  return [...background, ...[...presence.keys()].filter(isSpecific).filter(isInTitle)]
    .filter(isOnTopic)
    .map(({ pointer }) => pointer)
    .filter((pointer) => !facts.includes(pointer));
}
