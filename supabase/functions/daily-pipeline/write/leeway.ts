import type { ExamId } from '../../_shared/study/exams.ts';
import { countWords, REMEMBER_FACTS } from '../../_shared/study/layers.ts';
import type { WritingBrief } from '../types.ts';
import type { GlossaryEntry } from './glossary/entry.ts';
import { FACT_WORDS, type Leeway } from './layers/remember.ts';
import type { QuestionStandard } from './questions/questions.ts';

const EXAMS_WITH_LITTLE_NEWS: ExamId[] = ['SEBI_A', 'CLAT_PG'];

/** An event that has stand-ins is dropped rather than written with little to learn by heart. */
const LEEWAYS = {
  first: { withoutFigure: 0, tooLong: 0, leastWorth: 0, spares: 0, questions: 'good' },
  minor: { withoutFigure: 1, tooLong: 0, leastWorth: -0.4, spares: 0, questions: 'fair' },
  scarce: { withoutFigure: 3, tooLong: 1, leastWorth: -1.2, spares: 2, questions: 'any' },
  wanted: { withoutFigure: 2, tooLong: 2, leastWorth: -1.2, spares: 2, questions: 'any' },
  major: { withoutFigure: 4, tooLong: 3, leastWorth: -2.5, spares: 2, questions: 'any' },
} satisfies Record<string, Leeway & { questions: QuestionStandard }>;

export function leewayFor({ attempt, placements }: WritingBrief) {
  if (attempt === 'first') return LEEWAYS.first;
  const importance = Math.max(...placements.map((placement) => placement.importance));
  if (importance === 3) return LEEWAYS.major;
  if (placements.some(({ examId }) => EXAMS_WITH_LITTLE_NEWS.includes(examId)))
    return LEEWAYS.scarce;
  return importance === 2 ? LEEWAYS.wanted : LEEWAYS.minor;
}

/** Standing facts on a topic's subject, for a release that is short of its own. */
export function sparesFor(leeway: Leeway, background?: GlossaryEntry): string[] {
  if (!background) return [];
  // A wide entry's pointer may be on anything in its field.
  const { what, why, pointer, sector } = background;
  return [what, sector ? why : pointer].slice(0, leeway.spares);
}

/** Fills a short list with spares, but never with more than it has of its own. */
export function withSpares(facts: string[], spares: string[], leeway: Leeway): string[] {
  const allowance = leeway.withoutFigure - facts.filter((fact) => !/\d/.test(fact)).length;
  const count = Math.min(REMEMBER_FACTS.min - facts.length, facts.length, allowance);
  const short = spares.filter((spare) => countWords(spare) <= FACT_WORDS.max);
  return [...facts, ...short.slice(0, Math.max(0, count))];
}
