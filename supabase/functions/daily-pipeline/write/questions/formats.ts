import type { Question } from '../../../_shared/study/layers.ts';
import { isJudgmentSummary } from '../story/judgment.ts';
import { namesIn } from '../story/names.ts';
import { unnamedIn } from '../story/references.ts';
import type { Story } from '../story/story.ts';
import { inMidSentence, namesAMatter, subjectOf, withArticle } from '../story/subject.ts';
import { introduce } from '../text/abbreviations.ts';
import { mentions } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import { asked } from './asking.ts';
import { type Blank, filledWith, sidesOf } from './blanks.ts';
import type { Chance } from './chance.ts';
import type { Point } from './points.ts';

/** A question, with the details that it turns on. */
export interface Item {
  question: Question;
  blanks: Blank[];
}

const VERDICTS = ['1 only', '2 only', 'Both 1 and 2', 'Neither 1 nor 2'];
const YEAR = /\b(?:19|20)\d\d\b/;
const NUMBER = /\d+(?:[.,]\d+)*/g;

/** Whether a text states a blank's answer. A small count is known by what it counts. */
export function tells(text: string, blank: Blank): boolean {
  const { answer, kind } = blank;
  const { before, after } = sidesOf(blank);
  if (kind === 'words')
    return answer.startsWith('Central') && /central(?: sector|ly sponsored)/i.test(text);
  if (kind === 'ministry')
    return /ministry/i.test(text) && mentions(text, answer.split(' ')[2] ?? answer);
  if (kind === 'provision') return mentions(text, `${before.trim().split(' ').at(-1)} ${answer}`);
  return mentions(
    text,
    /^(?:\d\d?|[a-z]+)$/.test(answer) ? answer + (/^[ -]\w+/.exec(after) ?? '') : answer,
  );
}

/** A headline rounds its figures and changes their unit, so their first digits are compared. */
export function headlineTells(title: string, blank: Blank): boolean {
  if (tells(title, blank)) return true;
  const startsOf = (text: string) =>
    new Set(
      text
        .replace(/\b(?:19|20)\d\d(?:[–-]\d+)?\b/g, '')
        .match(NUMBER)
        ?.map((number) => number.replace(/[.,]/g, '').slice(0, 2)),
    );
  return /\d/.test(blank.answer)
    ? !startsOf(title).isDisjointFrom(startsOf(blank.answer))
    : shareIn(keywords(blank.answer), keywords(title)) >= 0.5;
}

function itemOf(stem: string, blank: Blank, explanation: string, chance: Chance): Item {
  const options = chance.shuffled([blank.answer, ...blank.wrongOptions]);
  return {
    question: { stem, options, correctIndex: options.indexOf(blank.answer), explanation },
    blanks: [blank],
  };
}

/** A question on standing knowledge, which needs no setting. */
export const termQuestion = (blank: Blank, chance: Chance): Item =>
  itemOf(blank.stem ?? asked(blank), blank, blank.fact, chance);

/** A test mixes topics and comes weeks later, so a stem says what it is about and when, unless its own words do. */
function withSetting(words: string, points: Point[], story: Story): string {
  const { title, month, citation, abbreviations, subjectWords, release } = story;
  const rest = inMidSentence(words);
  const isSafe = (text: string) => !points.some((point) => headlineTells(text, point));
  if (citation) {
    const source = isSafe(citation) ? citation : `a ruling of ${month}`;
    if (points.length > 1) return `With reference to ${source}, ${rest}`;
    if (!isJudgmentSummary(release)) return `As per ${source}, ${rest}`;
    return /^the (?:Court|majority)/.test(rest)
      ? `In ${source}, ${rest.replace(/^the Court/, 'the Supreme Court')}`
      : `As per the Supreme Court’s judgment in ${source}, ${rest}`;
  }

  const [label] = points.map(({ claim }) => claim.label);
  const isShared = points.every(({ claim }) => claim.label === label);
  const subject = label && namesAMatter(label) && isShared ? withArticle(label) : subjectOf(story);
  const shortNames = title.match(/\b[A-Z][a-z]?[A-Z]\w*(?<=\w{3})/g)?.filter(namesAMatter) ?? [];
  const isDated = points.every((point) => YEAR.test(point.fact) && !point.claim.reported);
  const namesItself = ({ fact, claim }: Point) =>
    (!claim.label || mentions(fact, claim.label)) &&
    (namesIn(fact, abbreviations).length > 0 ||
      (subject !== undefined && mentions(fact, subject)) ||
      /^(?:[^,]*, )?India\b/.test(fact) ||
      shortNames.some((name) => fact.includes(name)) ||
      (isDated &&
        subjectWords.intersection(keywords(fact)).size >= 2 &&
        unnamedIn(fact).length === 0));
  const isLasting = ({ fact, claim }: Point) =>
    !claim.reported &&
    namesIn(fact, abbreviations).length > 0 &&
    !/\b(?:was|were|ha[sv]e?|[a-z]+ed \d)\b/.test(fact);
  if (points.every(namesItself))
    return isDated || points.every(isLasting)
      ? words
      : `${points.length > 1 ? `With reference to the news of` : points[0]?.claim.reported ? 'As of' : 'As reported in'} ${month}, ${rest}`;

  if (subject && isSafe(subject))
    return `With reference to ${subject}${isDated || YEAR.test(subject) ? '' : ` (${month})`}, ${rest}`;
  return isSafe(title)
    ? `In the news in ${month}: ${title}.\n${words}`
    : `${label ? `With reference to ${label} (${month})` : `As reported in ${month}`}, ${rest}`;
}

/** The size of a bench and the source of a power are always asked in the same way. */
function standardStem(point: Point, { citation }: Story): string | undefined {
  const { before, after } = sidesOf(point);
  if (after.startsWith('-judge bench of the Supreme Court decided'))
    return `How many judges sat on the bench that decided ${citation}?`;
  const act = before.endsWith('its powers under Section ') && /^ of (.+? \d{4})/.exec(after)?.[1];
  return act ? `Which section of ${act} gave the power for ${citation}?` : undefined;
}

export function pointQuestion(point: Point, story: Story, chance: Chance): Item {
  const stem =
    standardStem(point, story) ??
    introduce(withSetting(asked(point), [point], story), story.abbreviations);
  return itemOf(stem, point, point.claim.text, chance);
}

/** Two statements to judge, where a false one has one detail changed. */
export function statementsQuestion(pair: Point[], story: Story, chance: Chance): Item {
  const correctIndex = chance.below(VERDICTS.length);
  const isTrue = (at: number) => correctIndex === at || correctIndex === 2;
  const subject = subjectOf(story) ?? '';
  const statements = pair.map((point, at) => {
    const { label } = point.claim;
    const isInSetting =
      !label ||
      !namesAMatter(label) ||
      story.citation ||
      mentions(subject, label) ||
      pair.every(({ claim }) => claim.label === label);
    const text = isTrue(at)
      ? point.fact
      : filledWith(point, chance.shuffled(point.wrongOptions)[0] ?? '');
    return `${at + 1}. ${isInSetting ? '' : `${label}: `}${text}`;
  });
  const stem = [
    withSetting('Consider the following statements:', pair, story),
    ...statements,
    'Which of the statements given above is/are correct?',
  ].join('\n');
  const explanation = pair
    .map(
      ({ fact }, at) =>
        `Statement ${at + 1} is ${isTrue(at) ? 'correct.' : `wrong. It should read: ${fact}`}`,
    )
    .join(' ');
  return {
    question: {
      stem: introduce(stem, story.abbreviations),
      options: VERDICTS,
      correctIndex,
      explanation,
    },
    blanks: pair,
  };
}
