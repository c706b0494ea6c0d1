import { countWords, READ_WORDS } from '../../../_shared/study/layers.ts';
import { byWorth, POINT_WORTH, type RulingPoint } from '../story/ruling.ts';
import type { Story } from '../story/story.ts';
import type { Read } from './read.ts';
import { saysAgain, spelledOut } from './ruling-facts.ts';

const ENOUGH_WORDS = 70;
const SHARED_SUBJECT = /^The (?:Court|majority|circular|change|rulebook) /;

/** The lead and the points of most worth, in the ruling's order. Lesser ones only make up the length. */
export function writeRulingRead({ lead = '', points = [], abbreviations, sentences }: Story): Read {
  const textOf = (told: Map<RulingPoint, string>) =>
    points
      .flatMap((point) => told.get(point) ?? [])
      .map((form, at, all) => {
        const [subject] = SHARED_SUBJECT.exec(form) ?? [];
        return subject && all[at - 1]?.startsWith(subject) ? form.replace(subject, 'It ') : form;
      })
      .reduce((text, form) => `${text} ${spelledOut(form, abbreviations, text)}`, lead);

  let told = new Map<RulingPoint, string>();
  for (const point of byWorth(points)) {
    const { forms, worth, follows } = point;
    if (worth < POINT_WORTH.main && countWords(textOf(told)) >= ENOUGH_WORDS) break;
    if (
      (follows && !told.has(follows)) ||
      [...told.values()].some((form) => saysAgain(point, form))
    )
      continue;
    told =
      forms
        .map((form) => new Map(told).set(point, form))
        .find((longer) => countWords(textOf(longer)) <= READ_WORDS.max) ?? told;
  }
  return {
    text: textOf(told),
    used: sentences.filter(({ text }) => [...told.keys()].some((point) => saysAgain(point, text))),
  };
}
