import { countWords } from '../../../_shared/study/layers.ts';
import { abbreviationsIn } from '../text/abbreviations.ts';
import { anyOf, countMatches, pattern } from '../text/patterns.ts';
import { keywords } from '../text/words.ts';
import { lowered, within } from './names.ts';
import type { Provision } from './provisions.ts';
import { namesAMatter } from './scope.ts';
import { FIGURE } from './worth.ts';

const WORDS = { deed: 13, theme: 11 };
const FEWEST_USES_OF_A_THEME = 4;

const MOST_RULES_ON_ONE_TERM = 3;
const NAMES_A_BODY = /Banks?\b|India|Compan|Dealer|’/;

const DECISION = pattern()`\bdecided to (\w+ly )?(${anyOf('allow, permit, introduce, withdraw, open, raise, increase, reduce, exempt, discontinue, cap, enhance, remove, include, extend')}) (?:an? |the )?(.+)\.$`;

/** The circular's first decision as a headline, if a few words of it say what it is about. */
export function deedIn(provisions: Provision[], title: string): string | undefined {
  const first = provisions.find(({ text }) => /\bbeen decided\b/.test(text));
  const [, manner = '', verb, object = ''] = DECISION.exec(first?.text ?? '') ?? [];
  const matter = lowered(within(WORDS.deed, object.replace(/ \([a-z][^()]*\)/g, '')));
  const isTelling =
    keywords(matter).intersection(keywords(title)).size >= 2 &&
    !/\b(?:above|said|such|th[ie]se?|for$|of$)\b/.test(matter);
  return isTelling && countWords(matter) <= WORDS.deed ? `${manner}${verb}s ${matter}` : undefined;
}

const STATED_THEME =
  /(?:(?:revised|comprehensive) instructions|review of (?:\w+ )?(?:instructions|regulations)|clarification) (?:pertaining to|on|regarding) (?!the subject)((?:(?!(?<!, \w+) and \w+ of )[^.])+)|amend the (?:same to review|provisions? relating to) ([^.]+)|^Instructions on ‘([^’]+)’/m;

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

/** The one thing that a short amendment names as it sets a figure. */
export function termIn(provisions: Provision[]): string | undefined {
  const rules = provisions.filter(({ text }) => FIGURE.test(text));
  const [term] = abbreviationsIn(rules[0]?.text ?? '').values();
  return term && rules.length <= MOST_RULES_ON_ONE_TERM && !NAMES_A_BODY.test(term)
    ? lowered(term)
    : undefined;
}

/** An amendment to a wide rulebook is often about one thing, which it states, heads or keeps naming. */
export function themeOf(body: string, provisions: Provision[]): string | undefined {
  return [
    STATED_THEME.exec(body)?.slice(1).find(Boolean),
    firstHeading(provisions),
    commonTerm(body, provisions),
  ]
    .flatMap((theme) => (theme ? lowered(within(WORDS.theme, theme)) : []))
    .find((theme) => countWords(theme) <= WORDS.theme);
}
