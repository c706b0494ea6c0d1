import type { ExamId } from '../../../_shared/study/exams.ts';
import { type Item, tells } from '../questions/blank.ts';
import { introduce } from '../text/abbreviations.ts';
import { keywords, shareIn } from '../text/words.ts';
import { habitOf } from './habits.ts';
import { lawsToKnow } from './laws-to-know.ts';
import { newsOf, type Topic } from './news.ts';
import { mixUpsAmong, pointersFor, swapsAmong } from './traps.ts';

/** A coach's note: how the exam uses such news, and the likely trap. It never answers the sample question. */
export function writeAngle(examId: ExamId, topic: Topic, sample: Item): string {
  const { story, points } = topic;
  const keepsTheSample = (text = '') => !sample.gaps.some((gap) => tells(text, gap));
  const { news, name } = newsOf(topic);
  const isSameThing = (other: string) =>
    shareIn(keywords(other), keywords(introduce(name ?? '', story.abbreviations))) >= 0.5;
  const trap = [
    ...pointersFor(topic).map((pointer) => `Keep this clear: ${pointer}`),
    ...mixUpsAmong(points, story),
    ...swapsAmong(points),
    ...lawsToKnow(topic, (other) => keepsTheSample(other) && !isSameThing(other)),
  ].find(keepsTheSample);
  const habit = habitOf(examId, news, keepsTheSample(name) ? name : undefined);
  return trap ? `${habit} ${trap}` : habit;
}
