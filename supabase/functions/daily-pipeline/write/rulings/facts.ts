import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import { legalBasisOf } from '../circulars/force.ts';
import { FIGURE } from '../circulars/worth.ts';
import { backgroundFor } from '../glossary/background.ts';
import { type GlossaryEntry, namesOf } from '../glossary/entry.ts';
import { FACT_WORDS, type Leeway } from '../layers/remember.ts';
import { sparesFor, withSpares } from '../leeway.ts';
import type { Story } from '../story/story.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { countMatches, pattern } from '../text/patterns.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import { byWorth, POINT_WORTH, type RulingPoint, saysAgain } from './points.ts';
import { spelledBriefly, spelledOut } from './short-forms.ts';

const LONGEST_CHIEF_RULE_WORDS = 55;
const WORDS_THAT_NAME_A_MATTER = 2;
const ROUTINE_WORTH = 1.6;
const LARGE_BENCH = /^A (?:five|seven|nine)-judge/;
const IS_DEFINITE = pattern()`${FIGURE}|\b(?:now|discontinued|withdrawn|permitted|may(?! be| ensure))\b`;

/** The ways to put a point as a fact, the clearest first and the shortest last. */
function wordingsOf(
  { forms }: RulingPoint,
  { label = '', shortLabel, abbreviations }: Story,
  read: string,
): string[] {
  const matter = keywords(label).difference(keywords(shortLabel ?? ''));
  const named = matter.intersection(keywords(spelledOut(forms.at(-1) ?? '', abbreviations))).size;
  const labels = shortLabel && named >= WORDS_THAT_NAME_A_MATTER ? [label, shortLabel] : [label];
  const unsaid = new Map(
    [...abbreviations].filter(([, name]) => !keywords(name).isSubsetOf(keywords(shortLabel ?? ''))),
  );
  const sentences = [
    ...forms.map((form) => spelledOut(form, unsaid)),
    ...['', read].flatMap((taught) => forms.map((form) => spelledBriefly(form, unsaid, taught))),
  ];
  return labels.flatMap((name) =>
    sentences.map((sentence) => `${capitalise(name)}: ${capitalise(sentence)}`),
  );
}

/** A standing fact suits a ruling only if it is on the very matter, and not on the lender or the field. */
export function isOnTheMatter({ title, shortLabel = '' }: Story, entry?: GlossaryEntry): boolean {
  const matter = keywords(title).difference(keywords(`${shortLabel} Supreme Court`));
  return (
    entry !== undefined &&
    !entry.sector &&
    namesOf(entry).some((name) => shareIn(keywords(name), matter) === 1)
  );
}

/** One chief rule that sets a figure or changes something is enough to study, and so are a few lesser ones that add up. */
const hasSubstance = (rules: RulingPoint[]): boolean =>
  (rules.length > 1 ||
    rules.some(({ isDecision, forms: [text = ''] }) => isDecision || IS_DEFINITE.test(text))) &&
  rules.reduce((sum, { worth }) => sum + Math.max(0, worth - ROUTINE_WORTH), ROUTINE_WORTH) >=
    POINT_WORTH.chief;

/** The law behind a circular teaches least, so it is a fact only where standing facts won't fill the list. */
function withLegalBasis(facts: string[], story: Story, read: string, leeway: Leeway): string[] {
  const { title, lead: opening = '', label = '', release } = story;
  if (facts.length >= REMEMBER_FACTS.min || !story.shortLabel || leeway.spares === 0) return facts;
  const basis = legalBasisOf(release.text);
  if (!basis) return facts;
  const [entry] = backgroundFor({ title, opening, told: [read, ...facts].join(' ') }, release);
  const spares = isOnTheMatter(story, entry) ? sparesFor(leeway, entry) : [];
  const fact = `${capitalise(label)}: The rules were issued under ${basis}.`;
  return withSpares(facts, spares, leeway).length < REMEMBER_FACTS.min &&
    countWords(fact) <= FACT_WORDS.max
    ? [...facts, fact]
    : facts;
}

/**
 * The facts of a circular or a judgment. If they are few, one chief rule may run long, since a cut
 * would lose a condition, and the lead is a fact too. So is a lead with a later start or a large bench.
 */
export function writeRulingFacts(story: Story, read: string, leeway: Leeway): string[] {
  const { points = [], lead = '' } = story;
  const ranked = byWorth(points).filter(
    ({ follows, isBackground, worth }) => !follows && !isBackground && worth >= POINT_WORTH.minor,
  );
  const facts = new Map<RulingPoint, string>();
  const take = (point: RulingPoint, mostWords: number): boolean => {
    const [text = ''] = point.forms;
    if ([...facts.keys()].some(({ forms: [told = ''] }) => saysAgain(text, told))) return false;
    const wordings = wordingsOf(point, story, read).filter((fact) => countWords(fact) <= mostWords);
    const fact =
      wordings.find((wording) => countWords(wording) <= FACT_WORDS.max) ?? wordings.at(-1);
    if (fact) facts.set(point, fact);
    return fact !== undefined;
  };
  for (const point of ranked) {
    const room = point.worth >= POINT_WORTH.main ? REMEMBER_FACTS.max : REMEMBER_FACTS.min;
    if (facts.size < room) take(point, FACT_WORDS.max);
  }
  if (leeway.spares > 0 && facts.size < REMEMBER_FACTS.min - 1) {
    const untold = ranked.filter((point) => point.worth >= POINT_WORTH.chief && !facts.has(point));
    untold.some((point) =>
      take(point, leeway.tooLong > 0 ? LONGEST_CHIEF_RULE_WORDS : FACT_WORDS.asLastResort),
    );
  }

  if (!hasSubstance([...facts.keys()])) return [];
  const rules = points.flatMap((point) => facts.get(point) ?? []);
  const isWorthLearning = countMatches(lead, FULL_DATE) > 1 || LARGE_BENCH.test(lead);
  const needsItsLead =
    rules.length < REMEMBER_FACTS[isWorthLearning ? 'max' : 'min'] &&
    countWords(lead) <= FACT_WORDS.max;
  return withLegalBasis(needsItsLead ? [lead, ...rules] : rules, story, read, leeway);
}
