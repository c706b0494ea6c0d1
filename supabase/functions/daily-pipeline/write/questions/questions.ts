import type { ExamId } from '../../../_shared/study/exams.ts';
import type { GlossaryEntry } from '../glossary/glossary.ts';
import type { Read } from '../layers/read.ts';
import type { Story } from '../story/story.ts';
import { introduce, isFamiliar } from '../text/abbreviations.ts';
import { type Blank, caseBlank } from './blanks.ts';
import { type Chance, chanceFrom } from './chance.ts';
import {
  headlineTells,
  type Item,
  pointQuestion,
  statementsQuestion,
  tells,
  termQuestion,
} from './formats.ts';
import { pairAmong } from './pairs.ts';
import { type Claim, claimOf, isFair, type Point, pointOf, pointsIn } from './points.ts';
import { reversalIn } from './reversals.ts';
import { definitionBlank, fullFormBlank, meaningBlank, properNameBlanks } from './terms.ts';

/** A topic asks only about what it has shown. */
interface Taught {
  facts: string[];
  read: Read;
  terms: GlossaryEntry[];
}

const QUESTIONS = { least: 2, few: 3, enough: 4, most: 5 };

/** Read's main sentences may be too long for facts, and still hold the figure that matters. */
function claimsOf({ facts, read }: Taught, story: Story): Claim[] {
  const { lead } = story;
  const main = read.used.filter(
    (sentence, at) =>
      (sentence.isKey ||
        (lead ? !sentence.isBackground || sentence.text.includes('its powers under') : at === 0)) &&
      !sentence.leansOnPrevious &&
      read.text.includes(sentence.text.slice(-30, -1)),
  );
  return [
    ...facts.map((fact) => claimOf(fact, story)),
    ...main.map(({ text }) => ({ text })),
    ...(lead ? [{ text: lead }] : []),
  ];
}

/** Questions on names and terms, for a topic that is short of figures. Each kind is made only if needed. */
function reservesOf({ facts, terms }: Taught, claims: Claim[], story: Story, chance: Chance) {
  const { abbreviations, release } = story;
  const onTerms = (blanks: (Blank | undefined)[]) =>
    blanks.filter(isFair).map((blank) => termQuestion(blank, chance));
  const specific = terms.filter(({ generic }) => !generic).slice(0, 2);
  const common = terms.filter(({ issuer }) => !issuer).slice(0, 3);
  const shortForms = [...abbreviations].filter(
    ([short, name]) =>
      !isFamiliar(short) &&
      !/^(?:Ministry|Department)/.test(name) &&
      /^.{2,}[A-Z]$/.test(short) &&
      facts.some((fact) => fact.includes(short)),
  );
  return {
    cases: () =>
      onTerms(claims.map(({ text, label }) => caseBlank(text, label, release.text, chance))).slice(
        0,
        1,
      ),
    definitions: () => onTerms(specific.map((term) => definitionBlank(term, chance))),
    names: () =>
      claims.flatMap((claim) => {
        const blank = properNameBlanks(
          introduce(claim.text, abbreviations),
          release.text,
          chance,
        ).find(isFair);
        return blank ? [pointQuestion(pointOf(blank, claim, story), story, chance)] : [];
      }),
    fullForms: () => onTerms(shortForms.map(([short, name]) => fullFormBlank(short, name, chance))),
    basics: () =>
      onTerms(
        common.flatMap((term) =>
          [definitionBlank(term, chance), meaningBlank(term, chance)].find(isFair),
        ),
      ),
  };
}

const givesAway = ({ question }: Item, { blanks }: Item): boolean =>
  blanks.some((blank) => tells(question.stem, blank));

const answersItself = (item: Item): boolean => item.blanks.length === 1 && givesAway(item, item);

/** Up to five questions on a topic's main facts and terms, and the one that suits each exam best. */
export function writeQuestions(taught: Taught, story: Story, attempt: string) {
  const chance = chanceFrom(`${story.release.url} ${attempt}`);
  const claims = claimsOf(taught, story);
  const points = pointsIn(claims, story, chance);
  const reserves = reservesOf(taught, claims, story, chance);
  const onPoints = (some: Point[]) =>
    some.map((point) => pointQuestion(point, story, chance)).filter((item) => !answersItself(item));
  const turns = claims.flatMap((claim) => {
    const blank = reversalIn(
      claim.text,
      Boolean(story.citation) || claim.text.includes('recommend'),
    );
    return blank ? [pointOf(blank, claim, story)] : [];
  });
  const onStatements = (isFit: (point: Point) => boolean) => {
    const pair = pairAmong([...points, ...turns].filter(isFit));
    return pair ? [statementsQuestion(pair, story, chance)] : [];
  };
  const main = onPoints(points.filter(({ weight }) => weight >= 0));

  // Two questions of a topic can meet in one test, so one tells the other's answer only as a last resort.
  const set: Item[] = [];
  const ask = (upTo: number, find: () => Item[], mayOverlap = false) => {
    for (const item of set.length < upTo ? find() : []) {
      const clashes = (other: Item) =>
        other.question.stem === item.question.stem ||
        other.blanks.map(({ answer }) => answer).join() ===
          item.blanks.map(({ answer }) => answer).join() ||
        (!mayOverlap &&
          (givesAway(item, other) ||
            givesAway(other, item) ||
            item.blanks.some(({ fact }) =>
              other.blanks.some((blank) => blank.fact.includes(fact) || fact.includes(blank.fact)),
            )));
      if (set.length < upTo && !answersItself(item) && !set.some(clashes)) set.push(item);
    }
  };
  const isUnasked = (point: Point) =>
    set.every(
      ({ question, blanks }) =>
        !tells(question.stem, point) &&
        !blanks.some((blank) => blank.fact === point.fact || tells(point.fact, blank)),
    );

  ask(QUESTIONS.least, () => main);
  ask(QUESTIONS.most, () => onStatements(isUnasked));
  ask(QUESTIONS.most, () => main);
  ask(QUESTIONS.enough, reserves.definitions);
  ask(QUESTIONS.few, reserves.names);
  ask(QUESTIONS.few, () => onStatements(isUnasked));
  // A figure near the end of its scale may draw no wrong options, so it is drawn again.
  const lastResorts = [
    () => onStatements(() => true),
    reserves.cases,
    () => main,
    reserves.basics,
    reserves.fullForms,
    () => onPoints([...points, ...pointsIn([...claims, ...claims], story, chance)]),
    reserves.names,
  ];
  for (const mayOverlap of [false, true])
    for (const find of lastResorts) ask(QUESTIONS.least, find, mayOverlap);

  // The reader shows the headline above the sample.
  const isHidden = (blank: Blank) => !headlineTells(story.title, blank);
  const [statements] = onStatements(isHidden);
  const singles = main.filter(({ blanks }) => blanks.every(isHidden));
  const ofKind = (kinds: RegExp) =>
    singles.find(({ blanks }) => blanks.every(({ kind }) => kinds.test(kind)));
  const favourites: Partial<Record<ExamId, Item>> = {
    UPSC_CSE: statements,
    CLAT_PG: ofKind(/provision|law/) ?? statements,
  };
  const onItsDate = () =>
    onPoints(pointsIn([...claims, ...claims], { ...story, date: '' }, chance));
  const usual =
    singles[0] ??
    statements ??
    [() => set, ...lastResorts, onItsDate]
      .values()
      .flatMap((find) => find())
      .find(({ blanks }) => blanks.every(isHidden));
  return {
    // A topic that teaches nothing beyond its headline is left without questions, and so fails its checks.
    questions: usual ? set.map(({ question }) => question) : [],
    sampleFor: (examId: ExamId): Item | undefined => favourites[examId] ?? usual,
  };
}
