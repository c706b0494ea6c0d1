import { lengthProblems, type Question } from '../../_shared/study/layers.ts';
import type { NewsEvent, TopicDraft } from '../types.ts';
import { claimsMissingFrom } from './claims.ts';
import { pressLanguageIn } from './press-language.ts';

export const TITLE_MAX_CHARACTERS = 160;
export const FEWEST_QUESTIONS = 2;

const isBlank = (text: string): boolean => text.trim() === '';

function titleProblems(title: string): string[] {
  if (isBlank(title)) return ['The title is empty.'];
  if (title.length > TITLE_MAX_CHARACTERS) {
    return [`The title may have ${TITLE_MAX_CHARACTERS} characters, and has ${title.length}.`];
  }
  return /\p{Ll}/u.test(title) ? [] : ['The title is in capitals.'];
}

function questionProblems({ stem, options, correctIndex, explanation }: Question): string[] {
  const distinct = new Set(options.map((option) => option.trim().toLowerCase()).filter(Boolean));
  return [
    isBlank(stem) && 'has no stem',
    (options.length !== 4 || distinct.size !== 4) && 'needs four different options',
    options[correctIndex] === undefined && 'has no right option',
    isBlank(explanation) && 'has no explanation',
  ].flatMap((fault) => (fault ? [`A question ${fault}.`] : []));
}

/** "Statement 2" and "1 only" point into the stem, and claim nothing. */
const withoutStatementNumbers = (text: string): string =>
  text.replace(
    /\b(?:statements?|both|neither) \d(?:(?:,| and| nor) \d)*\b|^\d(?:(?:,| and) \d)* only$|^1, 2 and 3$/gim,
    '',
  );

/** What is wrong with a topic from any writer. Empty when it may be published. */
export function checkTopic(draft: TopicDraft, event: NewsEvent): string[] {
  const questions = [...draft.questions, ...draft.angles.map((angle) => angle.sampleQuestion)];
  const missingClaims = claimsMissingFrom(event.releases);

  // Stems and wrong options are false on purpose, so only the answers count as claims.
  const parts = Object.entries({
    'The title': draft.title,
    'The event date': draft.eventDate,
    Read: draft.readText,
    Understand: draft.understandText,
    Remember: draft.rememberFacts.join(' | '),
    'Why it matters': draft.angles.map((angle) => angle.whyAngle).join(' | '),
    'An answer': questions
      .flatMap(({ options, correctIndex, explanation }) => [
        options[correctIndex] ?? '',
        explanation,
      ])
      .map(withoutStatementNumbers)
      .join(' | '),
  });

  const problems = [
    ...titleProblems(draft.title),
    ...Object.values(lengthProblems(draft)),
    ...(draft.rememberFacts.some(isBlank) ? ['A Remember fact is empty.'] : []),
    ...(draft.angles.some((angle) => isBlank(angle.whyAngle)) ? ['An exam angle is empty.'] : []),
    ...(draft.questions.length < FEWEST_QUESTIONS ? ['A topic needs two or more questions.'] : []),
    ...questions.flatMap(questionProblems),
    ...parts.flatMap(([part, text]) => [
      ...missingClaims(text).map((claim) => `${part} gives "${claim}", which no source states.`),
      ...pressLanguageIn(text).map((found) => `${part} holds ${found}.`),
    ]),
  ];
  return [...new Set(problems)];
}
