import { countWords, READ_WORDS } from '../../../_shared/study/layers.ts';
import { POINT_WORTH, type RulingPoint, saysAgain } from './points.ts';
import type { Story } from '../story/story.ts';
import type { Read } from '../layers/read.ts';
import { spelledOut } from './short-forms.ts';

const ENOUGH_WORDS = 70;
const SHORT_POINT_WORDS = 24;
const SHARED_SUBJECT = /^The (?:Court|majority) /;

/** Two short rules say more than one long one. */
const worthForItsLength = ({ worth, forms }: RulingPoint): number =>
  worth -
  0.08 *
    Math.max(0, countWords(forms.at(-1) ?? '') - SHORT_POINT_WORDS) *
    Number(worth >= POINT_WORTH.main);

/** The lead and the points of most worth, in the ruling's order. Lesser ones only make up the length. */
export function writeRulingRead({ lead = '', points = [], abbreviations, sentences }: Story): Read {
  const opening = spelledOut(lead, abbreviations);
  const textOf = (told: Map<RulingPoint, string>) =>
    points
      .flatMap((point) => told.get(point) ?? [])
      .map((form, at, all) => {
        const [subject] = SHARED_SUBJECT.exec(form) ?? [];
        return subject && all[at - 1]?.startsWith(subject) ? form.replace(subject, 'It ') : form;
      })
      .reduce((text, form) => `${text} ${spelledOut(form, abbreviations, text)}`, opening);

  let told = new Map<RulingPoint, string>();
  for (const point of points.toSorted((a, b) => worthForItsLength(b) - worthForItsLength(a))) {
    const { forms, worth, follows } = point;
    if (worth < POINT_WORTH.main && countWords(textOf(told)) >= ENOUGH_WORDS) continue;
    if (
      (follows && !told.has(follows)) ||
      [...told.values()].some((form) => saysAgain(forms[0] ?? '', form))
    )
      continue;
    told =
      forms
        .map((form) => new Map(told).set(point, form))
        .find((longer) => countWords(textOf(longer)) <= READ_WORDS.max) ?? told;
  }
  return {
    text: textOf(told),
    used: sentences.filter(({ text }) =>
      [...told.keys()].some(({ forms: [form = ''] }) => saysAgain(form, text)),
    ),
  };
}
