import { countWords } from '../../../_shared/study/layers.ts';
import { abbreviationsIn } from '../text/abbreviations.ts';
import { countMatches, pattern } from '../text/patterns.ts';
import { lowered, NAMES_A_BODY, within } from './names.ts';
import type { Provision } from './provisions.ts';
import { namesAMatter } from './scope.ts';
import { FIGURE } from './worth.ts';

const LONGEST_THEME_WORDS = 14;
const MOST_RULES_ON_ONE_TERM = 3;
const FEWEST_USES_OF_A_THEME = 4;

const STATED_THEME =
  /(?:(?:revised|comprehensive) instructions|review of (?:\w+ )?(?:instructions|regulations)|clarification) (?:pertaining to|on|regarding) (?!the subject)(?:regulatory framework including )?((?:(?!, as well as|(?<!, \w+) and \w+ of )[^.])+)|amend the (?:same to review|provisions? relating to) ([^.]+)|^Instructions on ‘([^’]+)’/m;

function firstHeading(provisions: Provision[]): string | undefined {
  const rules = provisions.filter(({ text }) => /\b(?:shall|may)\b.*\.$/.test(text));
  const heading = rules
    .flatMap(({ headings }) => headings)
    .find((words) => namesAMatter(words) && !/^\w+ \w+ and \w+$/.test(words));
  return rules.filter(({ headings }) => headings.includes(heading ?? '')).length > rules.length / 3
    ? heading?.replace(/^(?:Prudential Norms|Directions|Guidelines) on /, '')
    : undefined;
}

function commonTerm(body: string, provisions: Provision[]): string | undefined {
  return [...abbreviationsIn(body)]
    .map(([short, name]) => ({
      name,
      uses: countMatches(body, pattern()`\b${short.replace(/s$/, '')}`),
    }))
    .filter(
      ({ name, uses }) =>
        uses >= Math.max(FEWEST_USES_OF_A_THEME, provisions.length / 4) && !NAMES_A_BODY.test(name),
    )
    .sort((a, b) => b.uses - a.uses)[0]?.name;
}

/** The one thing for which a short amendment sets a figure. */
export function termIn(provisions: Provision[]): string | undefined {
  const rules = provisions.filter(({ text }) => FIGURE.test(text));
  const [term] = abbreviationsIn(rules[0]?.text.replace(/ shall .*/, '') ?? '').values();
  return term && rules.length <= MOST_RULES_ON_ONE_TERM && !NAMES_A_BODY.test(term)
    ? lowered(term)
    : undefined;
}

/** An amendment to a wide rulebook is often about one thing, which it states, heads or keeps naming. */
export function themeOf(
  body: string,
  provisions: Provision[],
  keyTerm?: string,
): string | undefined {
  return [
    STATED_THEME.exec(body)?.slice(1).find(Boolean),
    firstHeading(provisions),
    keyTerm,
    commonTerm(body, provisions),
  ]
    .flatMap((theme) => (theme ? lowered(within(LONGEST_THEME_WORDS, theme)) : []))
    .find((theme) => countWords(theme) <= LONGEST_THEME_WORDS);
}
