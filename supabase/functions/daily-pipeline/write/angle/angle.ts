import type { ExamId } from '../../../_shared/study/exams.ts';
import type { Placement } from '../../types.ts';
import type { GlossaryEntry } from '../glossary/glossary.ts';
import type { Aspect } from '../questions/aspects.ts';
import { type Item, tells } from '../questions/blank.ts';
import { chanceFrom } from '../questions/chance.ts';
import { inOrderFor, type Point } from '../questions/points.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { inMidSentence } from '../story/subject.ts';
import { detailsAmong, inBrief } from './details.ts';
import { habitsOf, newsKindOf } from './habits.ts';
import { placeOf } from './syllabus.ts';
import { mixUpsAmong, pointersFor } from './traps.ts';

interface Topic {
  story: Story;
  facts: string[];
  terms: GlossaryEntry[];
  points: Point[];
  basics: Point[];
}

const WORDINGS = {
  place: ['File _', 'Revise _', 'Study _'],
  details: ['Fix in memory _.', 'Be sure of _.', 'Learn _.'],
  pointer: ['Mind the usual slip: _', 'One thing to get right: _', 'Keep this straight: _'],
  basic: ['It may lead to a static question: _', 'Know the background too: _'],
};

/** What an exam would not ask to be learnt by heart. */
const NOT_ASKED: Partial<Record<ExamId, Aspect[]>> = {
  UPSC_CSE: ['tally'],
  CLAT_PG: ['tally', 'level', 'outlay', 'target', 'rank', 'launch', 'place'],
};

function placeSentence({ examId, subject }: Placement, { story, facts }: Topic): string {
  const [name, ...others] = story.citation ? [] : namesIn(story.title, story.abbreviations);
  const what = name && others.length === 0 ? name.text : 'this';
  return `${what} under ${placeOf(examId, subject, story.title, facts.join(' '))}.`;
}

/** A coach's note: where the topic sits, how the exam uses it, what to learn and the likely trap. It never answers the sample question. */
export function writeAngle(placement: Placement, topic: Topic, sample: Item): string {
  const { examId } = placement;
  const { story, facts, terms, basics } = topic;
  const chance = chanceFrom(`${story.release.url} ${examId}`);
  const oneOf = (texts: string[]) => chance.shuffled(texts)[0] ?? '';
  const worded = (part: keyof typeof WORDINGS, words: string) =>
    oneOf(WORDINGS[part]).replace('_', () => words);
  const keepsTheSample = (text: string) => !sample.gaps.some((gap) => tells(text, gap));

  const points = inOrderFor(examId, topic.points).filter(
    ({ aspect }) => aspect && !NOT_ASKED[examId]?.includes(aspect),
  );
  const details = detailsAmong(points, story).filter(({ name }) => keepsTheSample(name));
  const traps = [
    ...mixUpsAmong(details, story),
    ...pointersFor(terms, story.title, facts).map((pointer) =>
      worded('pointer', inMidSentence(pointer)),
    ),
    ...basics.map(({ claim }) => worded('basic', inMidSentence(claim.text))),
  ];
  return [
    worded('place', placeSentence(placement, topic)),
    oneOf(habitsOf(examId, newsKindOf(story, facts))),
    details.length > 0 && worded('details', inBrief(details, keepsTheSample)),
    traps.find(keepsTheSample),
  ]
    .filter(Boolean)
    .join(' ');
}
