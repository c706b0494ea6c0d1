import { withoutLender } from '../group/reissues.ts';
import type { Release } from '../types.ts';
import { wordsLike } from '../write/text/patterns.ts';
import type { Scores } from './model.ts';
import type { ThemeName } from './syllabus.ts';
import { themesOf, type ThemeStrengths } from './themes.ts';

// The model has only seen grades of PIB releases, so these sources are scored by rule.
const MUST_KNOW = 2.7;
const MAJOR = 2;
const USEFUL = 1.7;
const MARGINAL = 0.9;
const TECHNICAL = 0.6;
const BACKGROUND = 0.35;
const FAVOURITE = 0.3;

const POLICY_DECISION =
  wordsLike(`monetary policy (?:statement|committee), governor.s statement, repo rate, mpc,
  financial stability report, annual report, trend and progress, developmental and regulatory policies,
  change in rates, sebi board`);
const NEW_RULE =
  wordsLike(`framework, scheme, regulations, master direction, (?<!amendment )directions,
  guidelines, introduc\\w+, index, balance of payments`);
const HOUSEKEEPING =
  wordsLike(`repeal, corrigendum, withdrawal of, extension (?:of|towards), deferment, faqs, forms for, schedule of, clarification,
  reporting (?:under|instructions), returns?, formats?, miscellaneous, master circular, survey, speech, address`);
const PUBLIC_INTEREST =
  wordsLike(`upi, digital (?:rupee|payments?), financial inclusion, priority sector,
  kisan credit, deposit insurance, ombudsman scheme, balance of payments, gold loans?,
  basic savings, msmes?, collateral.free`);

type Strength = (...names: ThemeName[]) => number;

function weightOf({ title, text }: Release): number {
  if (HOUSEKEEPING.test(title)) return MARGINAL;
  if (POLICY_DECISION.test(title)) return MUST_KNOW;
  // A short amendment only points at a paragraph of some other rule.
  if (/amendment directions/i.test(title) && text.length < 2500) return TECHNICAL;
  return NEW_RULE.test(title) ? MAJOR : USEFUL;
}

/** A summary also cites other benches, so its own list of judges counts where it has one. */
function isConstitutionBench({ text }: Release): boolean {
  const judges = /Justices:([^]{0,600}?)Question/.exec(text)?.[1];
  if (judges) return judges.split('Justice').length > 5;
  return /constitution bench|(?:five|seven|nine)[- ]judge/i.test(text);
}

const when = (holds: boolean, score: number) => (holds ? score : 0);

const RULES: Record<string, (release: Release, about: Strength) => Partial<Scores>> = {
  rbi(release, about) {
    const weight = weightOf(release);
    if (weight === MUST_KNOW)
      return { RBI_B: weight, SEBI_A: MAJOR, NABARD_AB: MAJOR, UPSC_CSE: MAJOR };
    // SEBI's paper has a section on finance, in which any banking rule is fair game.
    const inFinance = weight >= MAJOR ? TECHNICAL : when(weight >= USEFUL, BACKGROUND);
    const isOfPublicInterest = PUBLIC_INTEREST.test(release.title);
    return {
      RBI_B: weight + when(isOfPublicInterest, FAVOURITE),
      SEBI_A: about('securities', 'companies') >= 0.55 ? Math.min(weight, USEFUL) : inFinance,
      NABARD_AB:
        about('ruralFinance', 'farming', 'ruralDevelopment') >= 0.55
          ? weight
          : when(weight >= MAJOR, TECHNICAL),
      UPSC_CSE: when(isOfPublicInterest, Math.min(weight, USEFUL)),
    };
  },
  sebi(release) {
    const weight = weightOf(release);
    return {
      SEBI_A: weight + FAVOURITE,
      RBI_B: when(weight >= USEFUL, weight - USEFUL + TECHNICAL),
      UPSC_CSE: when(weight === MUST_KNOW, USEFUL),
    };
  },
  nabard(release) {
    const weight = weightOf(release);
    return { NABARD_AB: weight, RBI_B: when(weight >= MAJOR, MARGINAL) };
  },
  sci(release, about) {
    const isLargeBench = isConstitutionBench(release);
    return {
      CLAT_PG: isLargeBench ? MUST_KNOW : MAJOR,
      UPSC_CSE: when(about('constitution', 'environment') >= 0.4, isLargeBench ? MAJOR : USEFUL),
      SEBI_A: when(about('securities', 'companies') >= 0.4, USEFUL),
      RBI_B: when(about('banking') >= 0.6, USEFUL),
    };
  },
};

/** What a source can be about. The first theme holds unless a release shows another. */
const SOURCE_THEMES = new Map<string, [ThemeName, ...ThemeName[]]>([
  ['rbi', ['banking', 'monetaryPolicy', 'securities', 'trade', 'growth', 'ruralFinance']],
  ['sebi', ['securities', 'companies']],
  ['nabard', ['ruralFinance', 'farming', 'alliedSectors']],
  [
    'sci',
    [
      'judiciary',
      'constitution',
      'administration',
      'criminalLaw',
      'commercialLaw',
      'familyLaw',
      'labourLaw',
      'environment',
      'securities',
      'companies',
      'tax',
      'banking',
    ],
  ],
]);

/** Scores a release of RBI, SEBI, NABARD or the Supreme Court. Undefined for any other source. */
export function judgeByRule(
  release: Release,
): { scores: Partial<Scores>; themes: ThemeStrengths } | undefined {
  const possible = SOURCE_THEMES.get(release.source);
  const rule = RULES[release.source];
  if (!possible || !rule) return undefined;
  // A rule for every lender is not rural news in its copy for rural banks.
  const themes = themesOf({
    title: withoutLender(release.title),
    issuer: '',
    text: withoutLender(release.text),
  });
  const scores = rule(release, (...names) =>
    Math.max(...names.map((name) => themes.get(name) ?? 0)),
  );
  // Every judgment says "court" and every circular says "bank", which tells nothing of its subject.
  themes.set(possible[0], release.source === 'sci' ? 0.35 : 0.55);
  if (release.source === 'sci' && isConstitutionBench(release))
    themes.set('constitution', (themes.get('constitution') ?? 0) + 0.15);
  return { scores, themes: new Map([...themes].filter(([name]) => possible.includes(name))) };
}
