import { EXAMS } from '../../_shared/study/exams.ts';
import { countWords, READ_WORDS, type Question } from '../../_shared/study/layers.ts';
import { spellDay } from '../check/dates.ts';
import { pressLanguageIn } from '../check/press-language.ts';
import type { TopicDraft, TopicWriter, WritingBrief } from '../types.ts';
import { chanceFrom } from './questions/chance.ts';
import { splitSentences } from './text/sentences.ts';

const HONORIFIC = /\b(?:Shri|Smt|Hon['’]?ble)\b\.? ?/gi;

function blankQuestion(fact: string): Question {
  const answer = Number(/\d+/.exec(fact)?.[0]);
  const correctIndex = Math.min(answer, chanceFrom(fact).below(4));
  const options = [0, 1, 2, 3].map((place) => String(answer + place - correctIndex));
  return { stem: fact.replace(/\d+/, '____'), options, correctIndex, explanation: fact };
}

function writeTopic({ event, placements, attempt }: WritingBrief): TopicDraft {
  const [release] = event.releases;
  const eventDate = release.publishedAt.slice(0, 10);
  const text = release.text.replace(/\s+/g, ' ').replace(HONORIFIC, '');
  const sentences = splitSentences(text.replace(/\btoday\b/g, `on ${spellDay(eventDate)}`))
    .filter((sentence) => countWords(sentence) >= 6 && pressLanguageIn(sentence).length === 0)
    .slice(attempt === 'retry' ? 1 : 0);
  const read = [`Reported on ${spellDay(eventDate)}.`];
  for (const sentence of sentences) {
    if (countWords([...read, sentence].join(' ')) <= READ_WORDS.max) read.push(sentence);
  }
  const facts = sentences.filter((sentence) => /^\D* \d+ /.test(sentence)).slice(0, 6);
  const questions = facts.slice(0, 3).map(blankQuestion);
  const [sampleQuestion] = questions;
  if (!sampleQuestion) throw new Error('The source has no figure to ask about.');
  const title = release.title.replace(HONORIFIC, '').slice(0, 160);
  return {
    title: /[a-z]/.test(title) ? title : title.charAt(0) + title.slice(1).toLowerCase(),
    eventDate,
    readText: read.join(' '),
    understandText: sentences
      .filter((sentence) => !read.includes(sentence))
      .slice(0, 3)
      .join(' '),
    rememberFacts: [...new Set([...facts, ...sentences])].slice(0, 5),
    questions,
    angles: placements.map(({ examId, subject }) => ({
      examId,
      whyAngle: `${EXAMS[examId].name} asks about this under ${subject}.`,
      sampleQuestion,
    })),
  };
}

export const builtInWriter: TopicWriter = {
  name: 'built-in',
  write: async (brief) => writeTopic(brief),
};
