import { EXAMS, type ExamId } from '../../../_shared/study/exams.ts';
import type { Placement } from '../../types.ts';
import type { GlossaryEntry } from '../glossary/glossary.ts';
import { listOf } from '../text/words.ts';

/** What a fact offers an examiner. The values stay out, since the sample question follows. */
const HOOKS = {
  'what the Court held': /\bCourt (?:\w+ )?(?:held|ruled|struck|declared|upheld)/,
  'the Article involved': /\bArticles? \d/,
  'the section relied on': /\b[Ss]ections? \d/,
  'the precedent it displaced': /\boverrul|\boverturn|\bdeparted from/,
  'the size of the bench': /\b[Bb]ench of \w+ judges|-judge\b/,
  'the policy rates': /\b(?:repo|bank) rate\b.*%/i,
  'the outlay': /\b(?:outlay|corpus|allocat\w+|budget)\b.*₹|₹.*\b(?:outlay|allocated)\b/i,
  'the cost': /\bcost\b[^,]*₹/,
  'the target': /\b(?:targets?|goal|aims? to)\b.*\d/i,
  'the funding pattern': /\b\d0:\d0\b/,
  'the size of the benefit':
    /\b(?:subsidy|assistance|incentive|subvention|pension|cover)\b[^,]*(?:₹|\d%)/i,
  'the limits set':
    /\b(?:at least|at most|minimum|maximum|limit|ceiling|capped|threshold|not exceed\w*)\b[^,]{0,30}(?:₹|\d%)/i,
  'the time allowed':
    /\b(?:within|later than|allows|has|given) \w+ (?:\w+ )?(?:hours|days|months)\b/,
  'the date it takes effect':
    /\b(?:takes? effect|took effect|into (?:force|effect)|effective from|with effect from)\b.*\d{4}/,
  'the inflation reading': /\binflation\b.*%/i,
  'the rate of growth': /\b(?:growth|grew|grow)\b.*%/i,
  'the trade figures': /\b(?:exports?|imports?|trade)\b.*\d (?:crore|lakh|billion|million)/i,
  'the output figures': /\b(?:production|output|produced|grew)\b.*(?:tonnes|MT)\b/i,
  'the capacity': /\bcapacity\b.*\d [GM]W|\d [GM]W\b.*\bcapacity/i,
  'the ranking': /\brank(?:s|ed)\b|\b(?:second|third|fourth)[- ]largest/i,
  'the launch date':
    /\b(?:launched|began|started|established|set up|introduced)\b[^,]{0,30} (?:in|on) [\w ]{0,14}\d{4}/i,
  'the money spent so far':
    /₹.*\b(?:released|disbursed|sanctioned)\b|\b(?:released|disbursed|sanctioned)\b.*₹/,
  'the coverage':
    /\d (?:lakh |crore )?(?:\w+ )?(?:States|districts|villages|cities|farmers|beneficiaries|households|families|accounts)\b/i,
  'the governing law': /\bunder (?:the )?[A-Z][\w ,()-]+ Act\b/,
  'the latest totals': /\b[Aa]s o[nf] [\w ]+\d{4}|\d (?:lakh|crore) .*\(reported /,
  'who signed what': /\bsigned\b/,
};
const MOST_HOOKS = 3;

const HABITS: Record<ExamId, string> = {
  RBI_B: 'Its questions turn on an exact figure, limit or date, with close options.',
  SEBI_A: 'Its questions turn on a threshold, a timeline or who regulates what.',
  NABARD_AB: 'Its questions pair a scheme or sector with its money, target or year.',
  UPSC_CSE: 'Prelims sets such news as statements to judge, with one detail changed.',
  CLAT_PG: 'It sets a passage, then asks what was laid down and under which provision.',
};

/** The examiner's angle: where the topic sits, what in it can be asked, and what to revise with it. */
export function writeAngle(
  { examId, subject }: Placement,
  facts: string[],
  terms: GlossaryEntry[],
): string {
  const hooks = Object.entries(HOOKS)
    .flatMap(([hook, cue]) => (facts.some((fact) => cue.test(fact)) ? [hook] : []))
    .slice(0, MOST_HOOKS);
  const basics = terms
    .slice(0, 2)
    .flatMap(({ names, generic }) => (generic ? [] : names.slice(0, 1)));
  return [
    `${EXAMS[examId].name} covers this under ${subject}. ${HABITS[examId]}`,
    hooks.length > 0
      ? `Here, expect to be asked ${listOf(hooks)}.`
      : 'Here, learn which figure goes with which name.',
    basics.length > 0 &&
      `News like this also prompts questions on the basics: ${basics.join('; ')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
