import type { ExamId } from '../../_shared/study/exams.ts';
import type { Release } from '../types.ts';
import { carriesMeaning, scaledTo, tally, wordsOf } from '../words.ts';
import { CUES } from './cues.ts';
import { landmarkOf } from './landmarks.ts';
import { LEAD_CHARACTERS, OPENING_CHARACTERS, shapeOf } from './shape.ts';
import { coreStrength, leadingTheme, type ThemeStrengths } from './themes.ts';

export type Features = [name: string, value: number][];

export interface Description {
  common: Features;
  /** How the release meets one exam's syllabus. Every exam has the same names here. */
  fit(examId: ExamId): Features;
}

/** Inverse document frequency: high for a word that few releases use. */
export type Rarity = (word: string) => number;

// Under one penalty, a family with a larger scale is trusted on less evidence.
const SCALE = {
  words: 1.3,
  titleWords: 0.5,
  issuer: 0.6,
  theme: 0.5,
  titleCue: 0.4,
  leadCue: 0.1,
  landmark: 1.3,
  shape: 0.6,
  fit: 1.5,
};

const INCIDENTAL = [
  CUES.courtesy,
  CUES.speech,
  CUES.quotation,
  CUES.visit,
  CUES.gathering,
  CUES.preview,
];

const family = (
  name: keyof typeof SCALE,
  values: Iterable<readonly [string, number | boolean]>,
): Features =>
  [...values].flatMap(([key, value]) =>
    value ? [[`${name}:${key}`, SCALE[name] * Number(value)]] : [],
  );

function wordWeights(text: string, rarity: Rarity): Features {
  const words = wordsOf(text).filter((word) => carriesMeaning(word) && /^[a-z]/.test(word));
  return scaledTo(
    1,
    [...tally(words)].map(([word, count]) => [word, (1 + Math.log(count)) * rarity(word)]),
  );
}

// What the model learned of a minister's name would be wrong after the next reshuffle.
const withoutNames = (text: string) =>
  text.replace(/\b(?:Shri|Smt|Dr|Prof)\b\.?(?:\s+[A-Z][\w.]*){1,3}/g, '');

const cuesIn = (text: string) =>
  Object.entries(CUES).map(([name, cue]) => [name, cue.test(text)] as const);

export function describe(release: Release, themes: ThemeStrengths, rarity: Rarity): Description {
  const { text, issuer } = release;
  const title = withoutNames(release.title);
  const lead = text.slice(0, LEAD_CHARACTERS);
  // The earlier a word comes, the more often it counts.
  const wording = [title, title, title, lead, lead, text.slice(0, OPENING_CHARACTERS)].join('\n');
  const landmark = landmarkOf(release);
  const isIncidental = !landmark && INCIDENTAL.some((cue) => cue.test(release.title));
  const shape = shapeOf(release);
  return {
    common: [
      ...family('words', wordWeights(withoutNames(wording), rarity)),
      ...family('titleWords', wordWeights(title, rarity)),
      ...family('issuer', [[wordsOf(issuer).filter(carriesMeaning).join(' '), true]]),
      ...family('theme', themes),
      ...family('titleCue', cuesIn(release.title)),
      ...family('leadCue', cuesIn(lead)),
      ...family('landmark', landmark ? [[landmark, true]] : []),
      ...family('shape', Object.entries({ ...shape, incidental: isIncidental })),
    ],
    fit(examId) {
      const core = coreStrength(examId, themes);
      const any = leadingTheme(examId, themes).strength;
      // A decision counts for the exams whose syllabus it touches, and a visit counts for none.
      const manner = landmark
        ? 'landmark'
        : isIncidental
          ? 'incidental'
          : shape.reply
            ? 'reply'
            : 'news';
      return family(
        'fit',
        Object.entries({
          constant: 2,
          core,
          any,
          [`core ${manner}`]: core,
          [`any ${manner}`]: any,
        }),
      );
    },
  };
}
