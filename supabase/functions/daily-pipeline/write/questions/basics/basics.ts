import { claimsMissingFrom } from '../../../check/claims.ts';
import type { Story } from '../../story/story.ts';
import { anyOf, countMatches, mentions, pattern } from '../../text/patterns.ts';
import { type Blank, filled } from '../blank.ts';
import { caseNameOf } from '../cases.ts';
import type { Chance } from '../chance.ts';
import { type Point, WORTH } from '../points.ts';
import { ECONOMY } from './economy.ts';
import { FIELDS } from './fields.ts';
import { FINANCE } from './finance.ts';
import { LAW } from './law.ts';
import { RURAL } from './rural.ts';
import { SCIENCE } from './science.ts';
import { SOCIETY } from './society.ts';

function blankOf(sentence: string): Blank {
  const [before = '', options = '', after = ''] = sentence.split(/[[\]]/);
  const [answer = '', ...wrongOptions] = options.split('|');
  return { before, answer, after, kind: 'basic', wrongOptions };
}

export const BASICS = [ECONOMY, FINANCE, LAW, RURAL, SCIENCE, SOCIETY, FIELDS].flatMap((subjects) =>
  subjects.map(([names, ...sentences]) => ({
    cue: pattern('g')`\b${anyOf(names)}s?\b`,
    blanks: sentences.map(blankOf),
    isBroad: subjects === FIELDS,
    suitsAJudgment: subjects === FIELDS || subjects === LAW,
  })),
);

const MENTIONS_OF_A_THEME = 4;

const timesIn = (text: string, cue: RegExp) =>
  Math.max(countMatches(text, cue), countMatches(text.toLowerCase(), cue));

/** Standing knowledge of what a topic mentions, the best first: a subject that it dwells on, and an answer that it has shown. */
export function basicPoints(
  news: string,
  background: string,
  story: Story,
  chance: Chance,
): Point[] {
  const { title, release } = story;
  const missingClaims = claimsMissingFrom([release]);
  const subjects = caseNameOf(story)
    ? BASICS.filter(({ suitsAJudgment }) => suitsAJudgment)
    : BASICS;
  return subjects
    .flatMap(({ cue, blanks, isBroad }) => {
      const isNamed = timesIn(title, cue) > 0;
      const isExplained = timesIn(`${background} ${release.issuer}`, cue) > 0;
      const times =
        MENTIONS_OF_A_THEME * Number(isNamed) + timesIn(news, cue) + Number(isExplained);
      if (times === 0) return [];
      const nearness =
        Math.min(times - MENTIONS_OF_A_THEME, isNamed || isExplained ? 0 : -1) *
          (isBroad ? 0.6 : 1.2) +
        Math.min(0.5, times / 30);
      return chance
        .shuffled(blanks)
        .filter((blank) => missingClaims(filled(blank)).length === 0)
        .map((blank) => ({
          ...blank,
          claim: { text: filled(blank) },
          worth:
            (isBroad ? WORTH.fair : WORTH.good) +
            nearness +
            0.3 * Number(mentions(`${news} ${background}`, blank.answer)),
        }));
    })
    .sort((a, b) => b.worth - a.worth);
}
