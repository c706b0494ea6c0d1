import type { ExamId } from '../../_shared/study/exams.ts';
import type { Release } from '../types.ts';
import { tally, wordsOf } from '../words.ts';
import { IMPLIED_THEMES, landmarkOf } from './landmarks.ts';
import { type Theme, type ThemeName, THEMES } from './syllabus.ts';

/** How much a release is about each theme: 0 for not at all, 1 or more for mainly. */
export type ThemeStrengths = Map<ThemeName, number>;

const OPENING_CHARACTERS = 2500;
const PASSING_MENTION = 0.3;

const SUBJECT_WITHOUT_THEME: Required<Theme['subjects']> = {
  RBI_B: 'General Awareness',
  SEBI_A: 'General Awareness',
  NABARD_AB: 'General Awareness',
  UPSC_CSE: 'Polity and Governance',
  CLAT_PG: 'Administrative Law',
};

const TERMS = (Object.keys(THEMES) as ThemeName[]).flatMap((theme) =>
  THEMES[theme].terms.split(',').map((term) => ({ theme, words: wordsOf(term) })),
);
const TERMS_BY_FIRST_WORD = Map.groupBy(TERMS, ({ words }) => words[0]);

/** Several different terms are better evidence than one term many times. */
function evidenceIn(text: string): [ThemeName, number][] {
  const found = wordsOf(text).flatMap(
    (first, at, all) =>
      TERMS_BY_FIRST_WORD.get(first)?.filter(({ words }) =>
        words.every((word, offset) => all[at + offset] === word),
      ) ?? [],
  );
  return [...Map.groupBy(found, ({ theme }) => theme)].map(([theme, terms]) => {
    const counts = [...tally(terms.map(({ words }) => words.join(' '))).values()];
    return [theme, counts.reduce((sum, count) => sum + 1 + Math.log(count), 0)];
  });
}

export function themesOf({
  title,
  issuer,
  text,
}: Pick<Release, 'title' | 'issuer' | 'text'>): ThemeStrengths {
  const strengths: ThemeStrengths = new Map();
  for (const [theme, evidence] of evidenceIn(`${issuer} ${text.slice(0, OPENING_CHARACTERS)}`)) {
    strengths.set(theme, evidence / (evidence + 6));
  }
  for (const [theme, evidence] of evidenceIn(title)) {
    strengths.set(theme, (strengths.get(theme) ?? 0) + (0.7 * evidence) / (evidence + 1));
  }
  const landmark = landmarkOf({ title, text });
  const implied = landmark && IMPLIED_THEMES[landmark];
  if (implied) strengths.set(implied, (strengths.get(implied) ?? 0) + PASSING_MENTION);
  return strengths;
}

/** The strongest of the themes that are on an exam's syllabus. */
export function leadingTheme(examId: ExamId, themes: ThemeStrengths) {
  let leading: { subject: string; strength: number } = {
    subject: SUBJECT_WITHOUT_THEME[examId],
    strength: 0,
  };
  for (const [name, strength] of themes) {
    const { subjects }: Theme = THEMES[name];
    const subject = subjects[examId];
    if (subject && strength > leading.strength) leading = { subject, strength };
  }
  return leading;
}

/** How much a release is about the exam's main subjects. */
export function coreStrength(examId: ExamId, themes: ThemeStrengths): number {
  const isCore = ({ coreOf }: Theme) => coreOf.includes(examId);
  return Math.max(
    0,
    ...[...themes].map(([name, strength]) => (isCore(THEMES[name]) ? strength : 0)),
  );
}

export function subjectFor(examId: ExamId, themes: ThemeStrengths): string {
  const { subject, strength } = leadingTheme(examId, themes);
  // UPSC has no subject that takes all comers, so there a passing mention is the best guide.
  return strength < PASSING_MENTION && examId !== 'UPSC_CSE'
    ? SUBJECT_WITHOUT_THEME[examId]
    : subject;
}
