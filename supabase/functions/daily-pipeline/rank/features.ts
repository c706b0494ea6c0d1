import type { ExamId } from '../../_shared/study/exams.ts';
import type { Release } from '../types.ts';
import { carriesMeaning, scaledTo, tally, wordsOf } from '../words.ts';
import { CUES } from './cues.ts';
import { landmarkOf } from './landmarks.ts';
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
  words: 1.5,
  titleWords: 0.5,
  issuer: 0.4,
  theme: 0.6,
  titleCue: 0.4,
  leadCue: 0.1,
  landmark: 2,
  shape: 0.8,
  fit: 1.5,
};

const OPENING_CHARACTERS = 3000;
const LEAD_CHARACTERS = 400;

const INCIDENTAL = [CUES.courtesy, CUES.speech, CUES.visit, CUES.gathering, CUES.preview];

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
  const opening = text.slice(0, OPENING_CHARACTERS);
  const howOften = (pattern: RegExp, often: number) =>
    Math.min(1, (opening.match(pattern)?.length ?? 0) / often);
  const landmark = landmarkOf(release);
  const isIncidental = !landmark && INCIDENTAL.some((cue) => cue.test(title));
  const isReply = /written reply|(?:lok|rajya) sabha today/i.test(text);

  const shape = {
    constant: 4,
    incidental: isIncidental,
    reply: isReply,
    // PIB's explainers of a policy in the news name no ministry.
    explainer: /^(?:pib|press information bureau|$)/i.test(issuer),
    length: Math.min(1, text.length / 4000),
    long: Math.min(1, text.length / 12_000),
    figures: howOften(/\d[\d,.]*/g, 40),
    amounts: howOften(/\d\s*(?:crore|lakh|billion|million|%|per\s?cent)/gi, 10),
    provisions: howOften(/\b(?:act|rules|code|bill),? (?:19|20)\d\d|\b(?:section|article) \d/gi, 5),
    schemes: howOften(/\b(?:yojana|mission|scheme|abhiyaa?n)\b/gi, 8),
    quoted: howOften(/\b(?:said|he|she)\b/gi, 8),
    guests: howOften(/\b(?:shri|smt|dr|secretary|director)\b/gi, 10),
  };
  return {
    common: [
      ...family('words', wordWeights(`${title} ${withoutNames(opening)}`, rarity)),
      ...family('titleWords', wordWeights(title, rarity)),
      ...family('issuer', [[wordsOf(issuer).filter(carriesMeaning).join(' '), true]]),
      ...family('theme', themes),
      ...family('titleCue', cuesIn(title)),
      ...family('leadCue', cuesIn(text.slice(0, LEAD_CHARACTERS))),
      ...family('landmark', landmark ? [[landmark, true]] : []),
      ...family('shape', Object.entries(shape)),
    ],
    fit(examId) {
      const core = coreStrength(examId, themes);
      const any = leadingTheme(examId, themes).strength;
      // A decision counts for the exams whose syllabus it touches, and a visit counts for none.
      const manner = landmark
        ? 'landmark'
        : isIncidental
          ? 'incidental'
          : isReply
            ? 'reply'
            : 'news';
      return family(
        'fit',
        Object.entries({ core, any, [`core ${manner}`]: core, [`any ${manner}`]: any }),
      );
    },
  };
}
