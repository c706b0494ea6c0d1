import { subjectsIn } from '../glossary/presence.ts';
import { type Abbreviations, abbreviationsIn } from '../text/abbreviations.ts';
import { capitalise, keywords } from '../text/words.ts';
import { BOAST } from './title-boasts.ts';
import { ACTING_MINISTRY, formsOf, TITLE_CHARACTERS } from './title-forms.ts';

const COSTS = {
  secondClause: 0.3,
  boast: 0.7,
  lostSubject: 0.3,
  perCharacterOverBest: 0.005,
  overMost: 0.1,
  perCharacterOverMost: 0.028,
};
const WEIGHT_OF_A_FIGURE = 5;
const WORDS_THAT_A_NAME_IS_WORTH = 2;

/** The share of a headline's meaning that a form keeps. A word counts for more the more its release uses it. */
function meaningIn(
  headline: string,
  prose: string,
  abbreviations: Abbreviations,
): (text: string) => number {
  const lowerProse = prose.toLowerCase();
  const termsIn = (text: string): Set<string> => {
    const named = [...abbreviations].reduce(
      (short, [letters, name]) => short.replace(name, letters),
      text.replace(ACTING_MINISTRY, '').replace('Budget', ''),
    );
    return keywords(named).union(
      new Set(named.match(/[₹$]?\d[\d,.]*(?:%| lakh| crore| billion| [GM]W)|\b[A-Z]+-\d\w*/g)),
    );
  };
  const names = keywords([...abbreviations.keys()].join(' '));
  const weightOf = (term: string) =>
    /\d/.test(term)
      ? WEIGHT_OF_A_FIGURE
      : Math.log2(1 + lowerProse.split(term).length) *
        (names.has(term) ? WORDS_THAT_A_NAME_IS_WORTH : 1);
  const weights = new Map([...termsIn(headline)].map((term) => [term, weightOf(term)]));
  const total = (text: string) =>
    [...termsIn(text)].reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);
  const whole = Math.max(1, total(headline));
  return (text) => total(text) / whole;
}

function costOfReading(text: string): number {
  const over = (limit: number) => Math.max(0, text.length - limit);
  return (
    COSTS.perCharacterOverBest * over(TITLE_CHARACTERS.best) +
    COSTS.perCharacterOverMost * over(TITLE_CHARACTERS.most) +
    (text.length > TITLE_CHARACTERS.most ? COSTS.overMost : 0) +
    (text.includes(';') ? COSTS.secondClause : 0) +
    (BOAST.test(text) ? COSTS.boast : 0)
  );
}

/** The form of a headline that says the most in the least space. */
export function shortTitle(headline: string, prose: string): string {
  const abbreviations = new Map(
    [...abbreviationsIn(`${headline}. ${prose}`)].filter(([, name]) => headline.includes(name)),
  );
  const meaningOf = meaningIn(headline, prose, abbreviations);
  const hasSubject = subjectsIn(headline).length > 0;
  const lossOf = (text: string) =>
    hasSubject && subjectsIn(text).length === 0 ? COSTS.lostSubject : 0;
  const [best] = formsOf(headline, abbreviations)
    .map(({ text, cost }) => ({
      text,
      worth: meaningOf(text) - cost - costOfReading(text) - lossOf(text),
    }))
    .sort((a, b) => b.worth - a.worth);
  return capitalise((best?.text ?? headline).replace(/^(?:the|an?) /i, ''));
}
