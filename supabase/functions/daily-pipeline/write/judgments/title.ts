import { TITLE_MAX_CHARACTERS } from '../../check/check-topic.ts';
import { presentOf } from '../text/grammar.ts';
import { capitalise, decapitalise, isTitleCased, keywords } from '../text/words.ts';
import { lowered } from '../circulars/names.ts';
import { byWorth, type RulingPoint } from '../rulings/points.ts';

const BEST_TITLE_CHARACTERS = 125;
const HOLDINGS_TRIED = 4;

const OUTCOME =
  /^The Court (?:\w+ly )?(upheld|struck down|overruled|quashed|set aside|set up|declared) (.+?)(?:,? and \w+ed .*|, as .*)?\.$/;
const IN_THE_PRESENT: Record<string, string> = {
  upheld: 'upholds',
  'struck down': 'strikes down',
  'set aside': 'sets aside',
  'set up': 'sets up',
};
const NEEDS_ARTICLE =
  /^(?=(?:\w+ ){0,2}(?:challenge|plea|petition|power|right|extent|standard|need|validity|scope|quashing) )(?!the |whe)/i;

function asHeadline(holding: string): string | undefined {
  const [, verb, object] = OUTCOME.exec(holding) ?? [];
  if (verb) return `Supreme Court ${IN_THE_PRESENT[verb] ?? presentOf(verb)} ${object}`;
  return /\b[Tt]he (?:Court|majority)\b/.test(holding)
    ? undefined
    : `Supreme Court: ${holding.slice(0, -1).replace(/^It was /, 'It is ')}`;
}

function fromHeadnote(headnote: string): string[] {
  const plain = isTitleCased(headnote) ? lowered(headnote) : headnote;
  const matter = decapitalise(plain)
    .replace(/^Whe/, 'whe')
    .replace(NEEDS_ARTICLE, 'the ')
    .replace(/^when (is|can) ((?:an?|the) \w+)/, 'when $2 $1');
  const isAHolding =
    /^(?!whe)(?:(?! that | which | who | whether ).)* (?:is|are|can|cannot|must) /.test(matter);
  return [
    ...(isAHolding ? [] : [`Supreme Court rules on ${matter}`]),
    `Supreme Court: ${capitalise(plain)}`,
  ];
}

/** What was held, if a short holding answers the headnote. Otherwise what the case was about. */
export function titleOf(headnote: string, holdings: RulingPoint[], name: string): string {
  const held = byWorth(holdings)
    .slice(0, HOLDINGS_TRIED)
    .flatMap(({ forms }, rank) => {
      const holding = (forms.at(-1) ?? '').replace(
        / under (?:Section|Article) \S+ of the [\w ]+(?=\.$)/,
        '',
      );
      const headline = asHeadline(holding) ?? '';
      const shared = keywords(headnote).intersection(
        keywords(headline.slice('Supreme Court'.length)),
      ).size;
      return shared > Math.min(rank, 2) && !/appellant|petitioner|respondent/i.test(headline)
        ? headline
        : [];
    });
  const titles = [...held, ...(headnote ? fromHeadnote(headnote) : [])];
  const within = (limit: number) => titles.find(({ length }) => length <= limit);
  return within(BEST_TITLE_CHARACTERS) ?? within(TITLE_MAX_CHARACTERS) ?? name;
}
