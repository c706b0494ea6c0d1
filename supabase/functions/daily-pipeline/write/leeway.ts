import type { ExamId } from '../../_shared/study/exams.ts';
import { countWords, REMEMBER_FACTS } from '../../_shared/study/layers.ts';
import type { WritingBrief } from '../types.ts';
import type { GlossaryEntry } from './glossary/entry.ts';
import { FACT_WORDS, type Leeway } from './layers/remember.ts';

const EXAMS_WITH_LITTLE_NEWS: ExamId[] = ['SEBI_A', 'CLAT_PG'];

const isMajor = ({ placements }: WritingBrief): boolean =>
  placements.some(({ importance }) => importance === 3);

const isWanted = ({ placements }: WritingBrief): boolean =>
  placements.some(
    ({ examId, importance }) => importance > 1 || EXAMS_WITH_LITTLE_NEWS.includes(examId),
  );

/** An event that has stand-ins is dropped rather than written with little to learn by heart. */
export function leewayFor(brief: WritingBrief): Leeway {
  if (brief.attempt === 'first') return { withoutFigure: 1, tooLong: 0 };
  if (isMajor(brief)) return { withoutFigure: REMEMBER_FACTS.min, tooLong: 1 };
  return isWanted(brief) ? { withoutFigure: 3, tooLong: 1 } : { withoutFigure: 1, tooLong: 0 };
}

/** A retry may count a definition as a fact. Only news that must not be missed is worth two. */
export function sparesFor(brief: WritingBrief, background?: GlossaryEntry): string[] {
  if (brief.attempt === 'first' || !background) return [];
  if ((background.generic || background.sector) && !isWanted(brief)) return [];
  return isMajor(brief) ? [background.what, background.pointer] : [background.what];
}

/** Fills a short list with spares, but never with more than it has of substance. */
export function withSpares(facts: string[], allowance: number, spares: string[]): string[] {
  const unusedAllowance = allowance - facts.filter((fact) => !/\d/.test(fact)).length;
  const ofSubstance = facts.filter((fact) => !/takes effect on [\w ]+\.$/.test(fact)).length;
  const count = Math.min(REMEMBER_FACTS.min - facts.length, unusedAllowance, ofSubstance);
  const short = spares.filter((spare) => countWords(spare) <= FACT_WORDS.max);
  return [...facts, ...short.slice(0, Math.max(0, count))];
}
