import type { Placement } from '../../types.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { type Item, tells } from '../questions/blank.ts';
import { caseNameOf } from '../questions/cases.ts';
import { chanceFrom } from '../questions/chance.ts';
import type { Point } from '../questions/points.ts';
import { askedBy } from '../questions/tastes.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { mentions } from '../text/patterns.ts';
import { detailsAmong, inBrief, keyFactsAmong } from './details.ts';
import { habitsOf, newsKindOf } from './habits.ts';
import { placeOf } from './syllabus.ts';
import { themesOf } from './themes.ts';
import { mixUpsAmong, pointersFor } from './traps.ts';

interface Topic {
  story: Story;
  facts: string[];
  background: GlossaryEntry[];
  points: Point[];
}

const WORDINGS = {
  place: ['File _.', 'Revise _.', 'Study _.'],
  details: ['Fix in memory _.', 'Be sure of _.', 'Memorise _.'],
  fact: ['The fact to keep: _', 'If you keep one thing, keep this: _'],
  pointer: ['Mind the usual slip: _', 'Candidates often slip here: _', 'Watch for this: _'],
  groundwork: ['Alongside it, go over _.', 'While you are at it, go over _.'],
};

/** The case, or the one scheme, law or survey of the facts that the title names. */
function nameOf({ story, facts }: Topic, sample: Item): string {
  const { title, citation, abbreviations } = story;
  if (citation)
    return (sample.gaps.every(({ kind }) => kind !== 'case') && caseNameOf(story)) || 'this';
  const [name, ...others] = new Set(
    facts
      .flatMap((fact) => namesIn(fact, abbreviations))
      .filter(({ kind }) => /Scheme|Bill|Act|Survey|Index/.test(kind))
      .map(({ text }) => text)
      .filter((text) => mentions(title, text.replace(/^the /, ''))),
  );
  return name && others.length === 0 ? name : 'this';
}

/** A coach's note: where the topic sits, how the exam uses it, what to learn and the likely trap. It never answers the sample question. */
export function writeAngle({ examId, subject }: Placement, topic: Topic, sample: Item): string {
  const { story, facts, background } = topic;
  const chance = chanceFrom(`${story.release.url} ${examId}`);
  const oneOf = (texts: string[]) => chance.shuffled(texts)[0] ?? '';
  const worded = (part: keyof typeof WORDINGS, words: string) =>
    oneOf(WORDINGS[part]).replace('_', () => words);
  const keepsTheSample = (text: string) => !sample.gaps.some((gap) => tells(text, gap));

  const themes = themesOf(story.title, facts);
  const place = placeOf(
    examId,
    themes.map(({ name }) => name),
    subject,
  );
  const points = askedBy(examId, topic.points);
  const details = detailsAmong(points, story).filter(({ name }) => keepsTheSample(name));
  const fact = keyFactsAmong(points, story).find(keepsTheSample);
  const closings = [
    ...mixUpsAmong(details, story),
    ...pointersFor(background, story.title, facts).map((pointer) => worded('pointer', pointer)),
    ...themes.map(({ groundwork }) => worded('groundwork', groundwork)),
  ];
  return [
    worded('place', `${nameOf(topic, sample)} under ${place}`),
    oneOf(habitsOf(examId, newsKindOf(story, facts))),
    details.length > 0
      ? worded('details', inBrief(details, keepsTheSample))
      : fact && worded('fact', fact),
    closings.find(keepsTheSample),
  ]
    .filter(Boolean)
    .join(' ');
}
