import { presentOf } from '../text/grammar.ts';
import { capitalise, decapitalise, isFunctionWord, isTitleCased, keywords } from '../text/words.ts';
import { fittingTitle, titlesOn } from '../rulings/title.ts';
import { countMatches, pattern } from '../text/patterns.ts';
import { lowered } from '../circulars/names.ts';
import { byWorth, type RulingPoint } from '../rulings/points.ts';

const HOLDINGS_TRIED = 4;
const LONGEST_TELLING_TITLE = 140;

const OUTCOME =
  /^The Court (?:\w+ly )?(upheld|struck down|overruled|quashed|set aside|set up|declared) (.+?)(?:,? and \w+ed .*|, as .*)?\.$/;
const IN_THE_PRESENT: Record<string, string> = {
  upheld: 'upholds',
  'struck down': 'strikes down',
  'set aside': 'sets aside',
  'set up': 'sets up',
};
const NEEDS_ARTICLE =
  /^(?=(?:\w+ ){0,2}(?:scheme|term|use|plea|petition|power|right|extent|standard|need|validity|scope|quashing)\b)(?!the |whe)/i;
const STATES_A_HOLDING =
  /^(?!whe)(?:(?! that | which | who | whether ).)* (?:is|are|can|cannot|must) /;
const FRAMES = ['rules on', 'on'].map(
  (verb) => (matter: string) => `Supreme Court ${verb} ${matter}`,
);

function asHeadline(holding: string): string | undefined {
  const [, verb, object] = OUTCOME.exec(holding) ?? [];
  if (verb) return `Supreme Court ${IN_THE_PRESENT[verb] ?? presentOf(verb)} ${object}`;
  return /\b[Tt]he (?:Court|majority)\b/.test(holding)
    ? undefined
    : `Supreme Court: ${holding.slice(0, -1).replace(/^It was /, 'It is ')}`;
}

/** What the case was about, with less and less of it. A headnote that states a holding is never cut. */
function fromHeadnote(headnote: string): string[] {
  const plain = isTitleCased(headnote) ? lowered(headnote) : headnote;
  const matter = decapitalise(plain)
    .replace(/^(?:Whe|Habeas)/, (word) => word.toLowerCase())
    .replace(/^(?:\w+ )?challeng(?:e to|e against|ing) /i, '')
    .replace(NEEDS_ARTICLE, 'the ')
    .replace(/^when (is|can) ((?:an?|the) \w+)/, 'when $2 $1');
  if (STATES_A_HOLDING.test(matter)) return [`Supreme Court: ${capitalise(plain)}`];
  // Half a question asks something else.
  return matter.startsWith('whether')
    ? FRAMES.map((frame) => frame(matter))
    : titlesOn(matter, ...FRAMES);
}

/** The words of a long headnote that the judgment keeps coming back to. */
function keyPhraseOf(headnote: string, body: string): string | undefined {
  const words = headnote.match(/[\w-]+/g) ?? [];
  return words
    .flatMap((_, at) => [2, 3, 4, 5, 6].map((length) => words.slice(at, at + length)))
    .filter(
      (run) =>
        run.length > 1 &&
        ![run[0], run.at(-1)].some((word = '') => isFunctionWord(word) || /^[A-Z]/.test(word)),
    )
    .map((run) => run.join(' '))
    .map((phrase) => ({
      phrase,
      weight:
        phrase.length *
        countMatches(
          body,
          pattern('i')`\b(?:the|an?|of|all|for|given) ${phrase.replace(/s$/, '')}`,
        ),
    }))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight)[0]?.phrase;
}

/** What was held, if a short holding answers the headnote. Otherwise what the case was about. */
export function titleOf(
  headnote: string,
  holdings: RulingPoint[],
  name: string,
  body: string,
): string {
  const held = byWorth(holdings)
    .slice(0, HOLDINGS_TRIED)
    .flatMap(({ forms }, rank) => {
      const headline =
        asHeadline((forms.at(-1) ?? '').replace('the constitutional validity of ', '')) ?? '';
      const shared = keywords(headnote).intersection(
        keywords(headline.slice('Supreme Court'.length)),
      ).size;
      return shared > Math.min(rank, 2) && !/appellant|petitioner|respondent/i.test(headline)
        ? headline
        : [];
    });
  const phrase = name.endsWith('case') && keyPhraseOf(headnote, body);
  const plain = `Supreme Court decides the ${name}`;
  const title = fittingTitle([
    ...held,
    ...(headnote ? fromHeadnote(headnote) : [plain]),
    ...(phrase
      ? [`Supreme Court on ${phrase} in the ${name}`, `Supreme Court on ${phrase} (${name})`]
      : []),
  ]);
  return title.length > LONGEST_TELLING_TITLE ? plain : title;
}
