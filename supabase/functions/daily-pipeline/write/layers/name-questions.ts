import type { Question } from '../../../_shared/study/layers.ts';
import type { Blank } from '../questions/blanks.ts';
import { type Chance, chanceFrom } from '../questions/chance.ts';
import { headlineTells, type Item, termQuestion } from '../questions/formats.ts';
import type { Story } from '../story/story.ts';
import { anyOf, pattern } from '../text/patterns.ts';
import { LARGER_STATES } from '../text/places.ts';
import { FAMILIES } from './name-families.ts';

const DATELINE = /^[^:]{0,40} \d{4}: /;
const SHORT_FORM = /^ \([A-Z]+\)/;
const STATE_OF_A_CITY = pattern()`(?<=\b(?:at|in) [A-Z]\w+), ${anyOf(LARGER_STATES.join(', '))},?`;
const YEAR_OF_A_LAW = /(?<=\b(?:Act|Rules|Code),? )(?:19|20)\d\d\b/g;

function familyBlanks(sentence: string, { release }: Story, chance: Chance): Blank[] {
  return FAMILIES.flatMap(({ kind, names, member }) => {
    const [match, ...others] = sentence.matchAll(member);
    if (!match || others.length > 0) return [];
    const { 0: answer, index } = match;
    const end = index + answer.length;
    const fact = sentence.slice(0, end) + sentence.slice(end).replace(SHORT_FORM, '');
    const wrongOptions = chance
      .shuffled(
        names.filter(
          (name) => name !== answer && (kind === 'number' || !release.text.includes(name)),
        ),
      )
      .slice(0, 3);
    return wrongOptions.length === 3 ? [{ fact, index, answer, kind, wrongOptions }] : [];
  });
}

function lawYearBlanks(fact: string, { date }: Story, chance: Chance): Blank[] {
  const thisYear = Number(date.slice(-4));
  return [...fact.matchAll(YEAR_OF_A_LAW)].flatMap(({ 0: answer, index }) => {
    const latest = Math.min(thisYear - 1, Number(answer) + chance.below(4));
    const wrongOptions = [0, 1, 2, 3]
      .map((back) => String(latest - back))
      .filter((year) => year !== answer);
    const isFair = wrongOptions.length === 3 && fact.split(answer).length === 2;
    return isFair ? [{ fact, index, answer, kind: 'year', wrongOptions }] : [];
  });
}

/** Asks who, where or under which law, for news that has too few figures to ask about. */
export function nameQuestions(sentences: string[], asked: Question[], story: Story): Item[] {
  const chance = chanceFrom(story.release.url);
  const blanks = sentences
    .map((sentence) => sentence.replace(DATELINE, '').replace(STATE_OF_A_CITY, ''))
    .flatMap((sentence) => [
      ...familyBlanks(sentence, story, chance),
      ...lawYearBlanks(sentence, story, chance),
    ])
    .filter(({ answer }) =>
      asked.every(({ options, correctIndex }) => options[correctIndex] !== answer),
    )
    .filter(
      ({ answer }, at, all) =>
        all.findIndex(
          (other) => other.answer.startsWith(answer) || answer.startsWith(other.answer),
        ) === at,
    )
    .sort((a, b) => Number(headlineTells(story.title, a)) - Number(headlineTells(story.title, b)));
  return blanks.map((blank) => {
    const { fact, index, answer, kind } = blank;
    const gapped = `${fact.slice(0, index)}_____${fact.slice(index + answer.length)}`;
    const stem = `In the news in ${story.month}: which ${kind} fills the gap?\n${gapped.replace(/ \((?:reported|as of) \w+ \d{4}\)/, '')}`;
    return termQuestion({ ...blank, stem }, chance);
  });
}
