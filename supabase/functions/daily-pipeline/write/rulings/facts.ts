import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import { byWorth, POINT_WORTH, type RulingPoint } from './points.ts';
import type { Story } from '../story/story.ts';
import { abbreviate, introduce } from '../text/abbreviations.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';

const WORDS = { most: 35, ofASpare: 40, ofAMainRule: 55 };
const WORDS_THAT_NAME_A_MATTER = 2;
const ROUTINE_WORTH = 1.6;
const MOST_LONG_FACTS = 2;
const SHARE_OF_A_REPEAT = 0.66;

const figuresIn = (text: string) =>
  new Set(text.match(/(?<!(?:Article|Section|Entry)s? )\b\d[\d,.]*\d|\d(?=%| lakh| crore)/g));

/** Rules on one matter share many words, so a repeat must share most of them and add no figure. */
export function saysAgain({ forms: [text = ''] }: RulingPoint, told: string): boolean {
  const [words, toldWords] = [keywords(text), keywords(told)];
  return (
    Math.max(shareIn(words, toldWords), shareIn(toldWords, words) - 0.1) >= SHARE_OF_A_REPEAT &&
    figuresIn(text).isSubsetOf(figuresIn(told))
  );
}

/** The ways to put a point as a fact, the clearest first and the shortest last. */
function wordingsOf(
  { forms }: RulingPoint,
  { title, label = '', shortLabel, abbreviations }: Story,
): string[] {
  const matter = keywords(`${title} ${label}`).difference(keywords(shortLabel ?? ''));
  const named = matter.intersection(keywords(introduce(forms.at(-1) ?? '', abbreviations))).size;
  const labels = shortLabel && named >= WORDS_THAT_NAME_A_MATTER ? [label, shortLabel] : [label];
  return labels.flatMap((name) =>
    [introduce, abbreviate].flatMap((spell) =>
      forms.map((form) => `${capitalise(name)}: ${capitalise(spell(form, abbreviations))}`),
    ),
  );
}

/** One chief rule is enough to study, and so are a few lesser ones that add up. */
const hasSubstance = (rules: RulingPoint[]): boolean =>
  rules.reduce((sum, { worth }) => sum + Math.max(0, worth - ROUTINE_WORTH), ROUTINE_WORTH) >=
  POINT_WORTH.chief;

/**
 * The facts of a circular or a judgment. A main rule is kept though it runs long, since a cut would
 * lose a condition. The date, reach and legal basis make up the number, if there is substance.
 */
export function writeRulingFacts(story: Story): string[] {
  const { points = [], spareFacts = [] } = story;
  const ranked = byWorth(points).filter(
    ({ follows, isBackground, worth }) => !follows && !isBackground && worth >= POINT_WORTH.minor,
  );
  const facts = new Map<RulingPoint, string>();
  const take = (point: RulingPoint, room: number, mayRunLong: boolean) => {
    if (
      facts.size >= room ||
      [...facts.keys()].some(({ forms: [told = ''] }) => saysAgain(point, told))
    )
      return;
    const wordings = wordingsOf(point, story);
    const fact =
      wordings.find((text) => countWords(text) <= WORDS.most) ??
      wordings.slice(-1).find((text) => mayRunLong && countWords(text) <= WORDS.ofAMainRule);
    if (fact) facts.set(point, fact);
  };
  const longFacts = () =>
    [...facts.values()].filter((text) => countWords(text) > WORDS.most).length;
  const main = ranked.filter(({ worth }) => worth >= POINT_WORTH.main);

  for (const point of main)
    take(
      point,
      REMEMBER_FACTS.max,
      longFacts() === 0 && facts.size < (point.worth >= POINT_WORTH.chief ? 3 : 1),
    );
  for (const point of ranked) take(point, REMEMBER_FACTS.min, false);
  for (const point of ranked)
    take(
      point,
      REMEMBER_FACTS.min - 1,
      longFacts() < MOST_LONG_FACTS && point.worth > ROUTINE_WORTH + 1,
    );

  const rules = [...facts.keys()].filter(({ worth }) => worth < POINT_WORTH.essential);
  if (!hasSubstance(rules)) return [];
  return [
    ...points.flatMap((point) => facts.get(point) ?? []),
    ...spareFacts.filter((fact) => countWords(fact) <= WORDS.ofASpare),
  ].slice(0, Math.max(facts.size, REMEMBER_FACTS.min));
}
