import { EXAM_IDS } from '../../_shared/study/exams.ts';
import type { Release } from '../types.ts';
import { carriesMeaning, scaledTo, tally, wordsOf } from '../words.ts';
import { CUES } from './cues.ts';
import { leadingTheme, type ThemeStrengths } from './themes.ts';

export type Features = [name: string, value: number][];

/** Inverse document frequency: high for a word that few releases use. */
export type Rarity = (word: string) => number;

// Under one ridge penalty, a family with a larger scale is trusted on less evidence.
export const SCALE = {
  words: 1,
  issuer: 0.25,
  theme: 0.35,
  syllabus: 0.5,
  titleCue: 0.25,
  leadCue: 0.1,
  shape: 0.25,
  cross: 0.5,
};

const OPENING_CHARACTERS = 2000;
const LEAD_CHARACTERS = 400;
const TITLE_REPEATS = 3;

const DECISIVE = [CUES.cabinet, CUES.legislation, CUES.rules, CUES.treaty, CUES.statistics];
const INCIDENTAL = [
  CUES.courtesy,
  CUES.speech,
  CUES.visit,
  CUES.gathering,
  CUES.preview,
  CUES.oneState,
];

export function featuresOf(release: Release, themes: ThemeStrengths, rarity: Rarity): Features {
  const { title, text, issuer } = release;
  const opening = text.slice(0, OPENING_CHARACTERS);
  const words = wordsOf(`${title} `.repeat(TITLE_REPEATS) + opening).filter(carriesMeaning);
  const wordWeights = [...tally(words.filter((word) => /^[a-z]/.test(word)))].map(
    ([word, count]): Features[number] => [word, (1 + Math.log(count)) * rarity(word)],
  );

  const features = scaledTo(SCALE.words, wordWeights);
  const add = (family: keyof typeof SCALE, name: string, value: number | boolean) => {
    if (value) features.push([`${family}:${name}`, SCALE[family] * Number(value)]);
  };

  add('issuer', wordsOf(issuer).filter(carriesMeaning).join(' '), true);
  for (const [theme, strength] of themes) add('theme', theme, strength);
  for (const [name, cue] of Object.entries(CUES)) {
    add('titleCue', name, cue.test(title));
    add('leadCue', name, cue.test(text.slice(0, LEAD_CHARACTERS)));
  }

  // A decision counts for the exams whose syllabus it touches, and a visit counts for none.
  const isIncidental = INCIDENTAL.some((cue) => cue.test(title));
  const isDecisive = !isIncidental && DECISIVE.some((cue) => cue.test(title));
  for (const examId of EXAM_IDS) {
    const { strength } = leadingTheme(examId, themes);
    add('syllabus', examId, strength);
  }
  for (const [theme, strength] of themes) {
    if (isDecisive) add('cross', `${theme} decided`, strength * 0.6);
    if (!isIncidental) add('cross', `${theme} reported`, strength * 0.6);
  }

  add('shape', 'decisive', isDecisive);
  add('shape', 'incidental', isIncidental);
  add('shape', 'figures', Math.min(1, (opening.match(/\d[\d,.]*/g)?.length ?? 0) / 25));
  add('shape', 'quoted', Math.min(1, (opening.match(/\b(?:said|he|she)\b/gi)?.length ?? 0) / 6));
  add('shape', 'length', Math.min(1, text.length / 4000));
  add('shape', 'reply', /written reply/i.test(text));
  features.push(['shape:constant', 1]);
  return features;
}
