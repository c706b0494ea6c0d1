import type { ExamId } from '../../_shared/study/exams.ts';
import { countWords, REMEMBER_FACTS } from '../../_shared/study/layers.ts';
import { checkTopic } from '../check/check-topic.ts';
import { claimsMissingFrom } from '../check/claims.ts';
import type { Release, TopicDraft, TopicWriter, WritingBrief } from '../types.ts';
import { findGlossaryEntries, type GlossaryEntry } from './glossary/glossary.ts';
import { writeRead } from './layers/read.ts';
import { FACT_WORDS, writeRemember } from './layers/remember.ts';
import { withRulingFacts } from './layers/ruling-facts.ts';
import { writeUnderstand } from './layers/understand.ts';
import { writeAngle } from './layers/why-it-matters.ts';
import { writeQuestions } from './questions/questions.ts';
import { type Story, storyOf } from './story/story.ts';
import { keywords, shareIn } from './text/words.ts';

const EXAMS_WITH_LITTLE_NEWS: ExamId[] = ['SEBI_A', 'CLAT_PG'];
const MOST_RETELLINGS = 2;

/** The glossary's entries for what the topic says, or else for related matter in its release. */
function termsOf({ title, release }: Story, topicText: string): GlossaryEntry[] {
  const missingClaims = claimsMissingFrom([release]);
  const central = findGlossaryEntries(title, topicText);
  const isRelated = ({ what, why }: GlossaryEntry) =>
    shareIn(keywords(title), keywords(`${what} ${why}`)) >= 0.3;
  const entries =
    central.length > 0 ? central : findGlossaryEntries(title, release.text).filter(isRelated);
  return entries.filter(
    ({ names, what, why }) => missingClaims(`${names[0]} | ${what} ${why}`).length === 0,
  );
}

/**
 * How many facts may lack a figure. An event that has stand-ins is dropped rather than written
 * with little to learn by heart.
 */
function allowanceFor({ attempt, placements }: WritingBrief): number {
  if (attempt === 'first') return 0;
  if (placements.some(({ importance }) => importance === 3)) return REMEMBER_FACTS.min;
  return placements.some(
    ({ examId, importance }) => importance === 2 || EXAMS_WITH_LITTLE_NEWS.includes(examId),
  )
    ? 2
    : 1;
}

/** Fills a short list with minor facts or one definition, but never with more than it has of substance. */
function withSpares(
  facts: string[],
  allowance: number,
  story: Story,
  terms: GlossaryEntry[],
): string[] {
  const definitions = terms.filter(({ generic }) => !generic).map(({ what }) => what);
  const spares = (story.citation ? [] : definitions.slice(0, 1)).filter(
    (spare) => countWords(spare) <= FACT_WORDS.max,
  );
  const unusedAllowance = allowance - facts.filter((fact) => !/\d/.test(fact)).length;
  const ofSubstance = facts.filter((fact) => !/takes effect on [\w ]+\.$/.test(fact)).length;
  const count = Math.min(REMEMBER_FACTS.min - facts.length, unusedAllowance, ofSubstance);
  return [...facts, ...spares.slice(0, Math.max(0, count))];
}

function draftFrom(release: Release, brief: WritingBrief): TopicDraft {
  const allowance = allowanceFor(brief);
  const story = storyOf(release);
  const read = writeRead(story);
  const facts = withRulingFacts(writeRemember(story, read, allowance), story, read);
  const terms = termsOf(story, [read.text, ...facts].join(' '));
  const { questions, sampleFor } = writeQuestions({ facts, read, terms }, story, brief.attempt);

  return {
    title: story.title,
    eventDate: release.publishedAt.slice(0, 10),
    readText: read.text,
    understandText: writeUnderstand(story, read, terms),
    rememberFacts: withSpares(facts, allowance, story, terms),
    questions,
    angles: brief.placements.flatMap((placement) => {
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
