import { checkTopic } from '../check/check-topic.ts';
import type { Release, TopicDraft, TopicWriter, WritingBrief } from '../types.ts';
import { writeAngle } from './angle/angle.ts';
import { backgroundFor } from './glossary/background.ts';
import { withDecisionFact, withNewsFact } from './layers/news-facts.ts';
import { writeTitle } from './layers/headline.ts';
import { withDefinition, writeRead } from './layers/read.ts';
import { writeRemember } from './layers/remember.ts';
import { isOnTheMatter, writeRulingFacts } from './rulings/facts.ts';
import { writeRulingRead } from './rulings/read.ts';
import { writeUnderstand } from './layers/understand.ts';
import { leewayFor, sparesFor, withSpares } from './leeway.ts';
import { writeQuestions } from './questions/questions.ts';
import { type Story, storyOf, withTellings } from './story/story.ts';
import { splitSentences } from './text/split.ts';
import { keywords, shareIn } from './text/words.ts';

const MOST_RETELLINGS = 2;

function draftFrom(story: Story, brief: WritingBrief): TopicDraft {
  const leeway = leewayFor(brief);
  const news = story.points ? writeRulingRead(story) : writeRead(story);
  const title = writeTitle(story, news);
  const facts = story.points
    ? writeRulingFacts(story, news.text, leeway)
    : withNewsFact(withDecisionFact(writeRemember(story, news, leeway), story), title, story);
  const told = [news.text, ...facts].join(' ');
  const [opening = ''] = splitSentences(news.text);
  const background = backgroundFor({ title, opening, told }, story.release);
  const spares =
    story.points && !isOnTheMatter(story, background[0]) ? [] : sparesFor(leeway, background[0]);
  const read = withDefinition(news, spares[0]);
  const understandText = writeUnderstand(story, read, facts, background);
  const titled = { ...story, title };
  const { questions, points, sampleFor } = writeQuestions(
    { facts, read, understandText, background },
    titled,
    leeway.questions,
  );

  return {
    title,
    eventDate: story.release.publishedAt.slice(0, 10),
    readText: read.text,
    understandText,
    rememberFacts: withSpares(facts, spares, leeway),
    questions,
    angles: brief.placements.flatMap(({ examId }) => {
      const sample = sampleFor(examId);
      if (!sample) return [];
      const whyAngle = writeAngle(examId, { story: titled, facts, background, points }, sample);
      return [{ examId, whyAngle, sampleQuestion: sample.question }];
    }),
  };
}

function retells(other: Release, main: Release): boolean {
  const [a, b] = [keywords(other.text), keywords(main.text)];
  return Math.max(shareIn(a, b), shareIn(b, a)) >= 0.6;
}

/** A retry draws on the event's other releases too, and on facts that hold no figure. */
function writeTopic(brief: WritingBrief): TopicDraft {
  const [main, ...others] = brief.event.releases;
  const story = storyOf(main);
  // A rule reissued for another kind of lender may differ in any detail.
  if (brief.attempt === 'first' || story.points) return draftFrom(story, brief);

  const tellings = others.slice(0, MOST_RETELLINGS).map((other) => storyOf(other));
  const close = tellings.filter(({ release }) => retells(release, main));
  // A looser account is the last resort, and may give its figures for something else.
  const all = tellings.map((telling) =>
    close.includes(telling)
      ? telling
      : { ...telling, sentences: telling.sentences.filter(({ text }) => !/\d/.test(text)) },
  );
  const draft = draftFrom(withTellings(story, close), brief);
  const passes = (some: TopicDraft) => checkTopic(some, brief.event).length === 0;
  if (passes(draft) || tellings.length === 0) return draft;
  const withLooser = close.length < tellings.length ? [withTellings(story, all)] : [];
  const otherDrafts = [...close.slice(0, 1), ...withLooser]
    .values()
    .map((each) => draftFrom(each, brief));
  return otherDrafts.find(passes) ?? draft;
}

/** Writes from the release's own sentences and the glossary, with no model and no network. */
export const builtInWriter: TopicWriter = {
  name: 'built-in',
  write: async (brief) => writeTopic(brief),
};
