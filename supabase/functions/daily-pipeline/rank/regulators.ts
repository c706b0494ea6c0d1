import { withoutLender } from '../group/reissues.ts';
import type { Release } from '../types.ts';
import { anyOf } from './cues.ts';
import type { Scores } from './model.ts';
import type { ThemeName } from './syllabus.ts';
import { themesOf, type ThemeStrengths } from './themes.ts';

// The model has only seen grades of PIB releases, so these sources are scored by rule.
const MUST_KNOW = 2.7;
const MAJOR = 2;
const USEFUL = 1.5;
const MARGINAL = 0.9;
const TECHNICAL = 0.6;

const POLICY_DECISION =
  anyOf(`monetary policy (?:statement|committee), governor.s statement, repo rate, mpc,
  financial stability report, annual report, trend and progress, developmental and regulatory policies,
  change in rates, sebi board`);
const NEW_RULE = anyOf(`framework, scheme, regulations, master direction, (?<!amendment )directions,
  guidelines, introduc\\w+, index, balance of payments`);
const HOUSEKEEPING =
  anyOf(`repeal, corrigendum, withdrawal of, extension of, deferment, clarification,
  reporting (?:under|instructions), returns?, formats?, miscellaneous, master circular, survey, speech, address`);
const PUBLIC_INTEREST =
  anyOf(`upi, digital (?:rupee|payments?), financial inclusion, priority sector,
  kisan credit, deposit insurance, ombudsman scheme, balance of payments, gold loans?`);

type Strength = (...names: ThemeName[]) => number;

function weightOf({ title, text }: Release): number {
  if (POLICY_DECISION.test(title)) return MUST_KNOW;
  if (HOUSEKEEPING.test(title)) return MARGINAL;
  // A short amendment only points at a paragraph of some other rule.
  if (/amendment directions/i.test(title) && text.length < 2500) return TECHNICAL;
  return NEW_RULE.test(title) ? MAJOR : USEFUL;
}

const when = (holds: boolean, score: number) => (holds ? score : 0);

const RULES: Record<string, (release: Release, about: Strength) => Partial<Scores>> = {
  rbi(release, about) {
    const weight = weightOf(release);
    if (weight === MUST_KNOW)
      return { RBI_B: weight, SEBI_A: MAJOR, NABARD_AB: MAJOR, UPSC_CSE: MAJOR };
    const awareness = when(weight >= USEFUL, TECHNICAL);
    return {
      RBI_B: weight,
      SEBI_A: about('securities', 'companies') >= 0.55 ? Math.min(weight, USEFUL) : awareness,
      NABARD_AB: about('ruralFinance', 'farming', 'ruralDevelopment') >= 0.55 ? weight : awareness,
      UPSC_CSE: when(PUBLIC_INTEREST.test(release.title), Math.min(weight, USEFUL)),
    };
  },
  sebi(release) {
    const weight = weightOf(release);
    return {
      SEBI_A: weight + 0.3,
      RBI_B: when(weight >= USEFUL, weight - 0.8),
      UPSC_CSE: when(weight === MUST_KNOW, USEFUL),
    };
  },
  nabard(release) {
    const weight = weightOf(release);
    return { NABARD_AB: weight, RBI_B: when(weight >= MAJOR, MARGINAL) };
  },
  sci(release, about) {
    const isLargeBench = /constitution bench|(?:five|seven|nine)[- ]judge/i.test(release.text);
    return {
      CLAT_PG: isLargeBench ? MUST_KNOW : MAJOR,
      UPSC_CSE: when(about('constitution', 'environment') >= 0.4, isLargeBench ? MAJOR : USEFUL),
      SEBI_A: when(about('securities', 'companies') >= 0.5, USEFUL),
      RBI_B: when(about('banking') >= 0.6, USEFUL),
    };
  },
};

/** The theme that a source is about unless a release shows another. */
const HOME_THEMES = new Map<string, ThemeName>([
  ['rbi', 'banking'],
  ['sebi', 'securities'],
  ['nabard', 'ruralFinance'],
  ['sci', 'judiciary'],
]);

/** Scores a release of RBI, SEBI, NABARD or the Supreme Court. Undefined for any other source. */
export function judgeByRule(
  release: Release,
): { scores: Partial<Scores>; themes: ThemeStrengths } | undefined {
  const home = HOME_THEMES.get(release.source);
  const rule = RULES[release.source];
  if (!home || !rule) return undefined;
  // A rule for every lender is not rural news in its copy for rural banks.
  const themes = themesOf({
    title: withoutLender(release.title),
    text: withoutLender(release.text),
  });
  const scores = rule(release, (...names) =>
    Math.max(...names.map((name) => themes.get(name) ?? 0)),
  );
  // Every judgment says "court" and every circular says "bank", which tells nothing of its subject.
  themes.set(home, release.source === 'sci' ? 0.35 : 0.55);
  return { scores, themes };
}
