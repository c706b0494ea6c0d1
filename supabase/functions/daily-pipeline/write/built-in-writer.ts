import { claimsMissingFrom } from '../check/claims.ts';
import type { TopicDraft, TopicWriter, WritingBrief } from '../types.ts';
import { findGlossaryEntries } from './glossary/glossary.ts';
import { writeRead } from './layers/read.ts';
import { writeRemember } from './layers/remember.ts';
import { writeUnderstand } from './layers/understand.ts';
import { writeAngle } from './layers/why-it-matters.ts';
import { writeQuestions } from './questions/questions.ts';
import { storyOf } from './story/story.ts';

const MOST_QUESTIONS = 5;

function writeTopic({ event, placements, attempt }: WritingBrief): TopicDraft {
  const [release] = event.releases;
  const story = storyOf(release);
  const read = writeRead(story);
  const facts = writeRemember(story, read);

  const missingClaims = claimsMissingFrom([release]);
  const terms = findGlossaryEntries(story.title, [read.text, ...facts].join(' ')).filter(
    ({ names, what, why }) => missingClaims(`${names[0]} | ${what} ${why}`).length === 0,
  );

  const { gaps, statements } = writeQuestions(facts, story, `${release.url} ${attempt}`);
  const questions = [...(statements ? [statements] : []), ...gaps].slice(0, MOST_QUESTIONS);
  const [anyQuestion] = questions;
  if (!anyQuestion) throw new Error('The release holds nothing exact enough to ask about.');

  return {
    title: story.title,
    eventDate: release.publishedAt.slice(0, 10),
    readText: read.text,
    understandText: writeUnderstand(story, read, terms),
    rememberFacts: facts,
    questions,
    angles: placements.map((placement) => ({
      examId: placement.examId,
      whyAngle: writeAngle(placement, facts, terms),
      sampleQuestion: (placement.examId === 'UPSC_CSE' ? statements : gaps[0]) ?? anyQuestion,
    })),
  };
}

/** Writes from the release's own sentences and the glossary, with no model and no network. */
export const builtInWriter: TopicWriter = {
  name: 'built-in',
  write: async (brief) => writeTopic(brief),
};
