import type { ExamId } from '../../_shared/study/exams.ts';
import { countWords } from '../../_shared/study/layers.ts';
import type { Release } from '../types.ts';
import { isPreview, isReply } from './cues.ts';
import { describe, type Rarity } from './features.ts';
import { landmarkOf, LEAST_SCORES } from './landmarks.ts';
import { type Model, perExam, predictorFrom, rarityFrom, type Scores } from './model.ts';
import { noiseReason } from './noise.ts';
import { judgeByRule } from './regulators.ts';
import { isLocalReply } from './shape.ts';
import { subjectFor, themesOf } from './themes.ts';
import shippedModel from './weights.json' with { type: 'json' };

export interface Merit {
  scores: Scores;
  subjects: Record<ExamId, string>;
  words: number;
  isReply: boolean;
  isPreview: boolean;
}

export type Relevance = Merit | { noise: string };

export interface Ranker {
  rarity: Rarity;
  judge(release: Release): Relevance;
}

/** Enough to fill a thin day, and no more. */
const LOCAL_INTEREST = 0.7;

export function createRanker(model: Model): Ranker {
  const rarity = rarityFrom(model);
  const predict = predictorFrom(model);

  function judgeByModel(release: Release) {
    const themes = themesOf(release);
    const predicted = predict(describe(release, themes, rarity));
    const landmark = landmarkOf(release);
    const least = landmark && LEAST_SCORES[landmark];
    const most = !landmark && isLocalReply(release) ? LOCAL_INTEREST : Infinity;
    const bounded = (id: ExamId) => Math.min(most, Math.max(predicted[id], least?.[id] ?? 0));
    return { themes, scores: perExam(bounded) };
  }

  return {
    rarity,
    judge(release) {
      const noise = noiseReason(release);
      if (noise) return { noise };
      const { scores, themes } = judgeByRule(release) ?? judgeByModel(release);
      return {
        scores: perExam((examId) => Number((scores[examId] ?? 0).toFixed(2))),
        subjects: perExam((examId) => subjectFor(examId, themes)),
        words: countWords(release.text),
        isReply: isReply(release),
        isPreview: isPreview(release),
      };
    },
  };
}

export const shippedRanker = createRanker(shippedModel as Model);
