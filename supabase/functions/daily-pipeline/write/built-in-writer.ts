import type { ExamId } from '../../_shared/study/exams.ts';
import { countWords, REMEMBER_FACTS } from '../../_shared/study/layers.ts';
import { checkTopic } from '../check/check-topic.ts';
import { claimsMissingFrom } from '../check/claims.ts';
import type { Placement, Release, TopicDraft, TopicWriter, WritingBrief } from '../types.ts';
import { findGlossaryEntries, type GlossaryEntry } from './glossary/glossary.ts';
import { writeRead } from './layers/read.ts';
import { FACT_WORDS, writeRemember } from './layers/remember.ts';
import { writeUnderstand } from './layers/understand.ts';
import { writeAngle } from './layers/why-it-matters.ts';
import { writeQuestions } from './questions/questions.ts';
import { type Story, storyOf } from './story/story.ts';
import { keywords, shareIn } from './text/words.ts';

const EXAMS_WITH_LITTLE_NEWS: ExamId[] = ['SEBI_A', 'CLAT_PG'];
const MOST_SPARE_FACTS = 2;
const MOST_RETELLINGS = 2;

/** The glossary's entries for what the topic says, or else for the rest of its release. */
function termsOf({ title, release }: Story, topicText: string): GlossaryEntry[] {
  const missingClaims = claimsMissingFrom([release]);
  const central = findGlossaryEntries(title, topicText);
  const entries =
    central.length > 0 ? central : findGlossaryEntries(title, release.text).slice(0, 1);
  return entries.filter(
    ({ names, what, why }) => missingClaims(`${names[0]} | ${what} ${why}`).length === 0,
  );
}

/** Any other event has stand-ins, so it is dropped rather than written with few figures. */
const isHardToReplace = ({ examId, importance }: Placement): boolean =>
  importance > 1 || EXAMS_WITH_LITTLE_NEWS.includes(examId);

function draftFrom(release: Release, { placements, attempt }: WritingBrief): TopicDraft {
  const isLastChance = attempt === 'retry' && placements.some(isHardToReplace);
  const mostWithoutFigure = isLastChance ? REMEMBER_FACTS.min : Number(attempt === 'retry');
  const story = storyOf(release);
  const read = writeRead(story);
  const facts = writeRemember(story, read, mostWithoutFigure);
  const terms = termsOf(story, [read.text, ...facts].join(' '));
  const { questions, sampleFor } = writeQuestions({ facts, read, terms }, story, attempt);
  const spares = [story.spareFact ?? [], ...terms.map(({ generic, what }) => (generic ? [] : what))]
    .flat()
    .filter((fact) => isLastChance && countWords(fact) <= FACT_WORDS.max)
    .slice(0, Math.min(MOST_SPARE_FACTS, Math.max(0, REMEMBER_FACTS.min - facts.length)));

  return {
    title: story.title,
    eventDate: release.publishedAt.slice(0, 10),
    readText: read.text,
    understandText: writeUnderstand(story, read, terms),
    rememberFacts: [...facts, ...spares],
    questions,
    angles: placements.flatMap((placement) => {
      const { examId } = placement;
      const sampleQuestion = sampleFor(examId);
      return sampleQuestion
        ? [{ examId, whyAngle: writeAngle(placement, facts, terms), sampleQuestion }]
        : [];
    }),
  };
}

function retells(other: Release, main: Release): boolean {
  const [a, b] = [keywords(other.text), keywords(main.text)];
  return Math.max(shareIn(a, b), shareIn(b, a)) >= 0.6;
}

/** A retry turns to the event's other releases, and to facts that hold no figure. */
function writeTopic(brief: WritingBrief): TopicDraft {
  const [main, ...others] = brief.event.releases;
  const retellings =
    brief.attempt === 'retry' ? others.filter((other) => retells(other, main)) : [];
  const sound = retellings
    .slice(0, MOST_RETELLINGS)
    .map((release) => draftFrom(release, brief))
    .find((draft) => checkTopic(draft, brief.event).length === 0);
  return sound ?? draftFrom(main, brief);
}

/** Writes from the release's own sentences and the glossary, with no model and no network. */
export const builtInWriter: TopicWriter = {
  name: 'built-in',
  write: async (brief) => writeTopic(brief),
};
