import { type Day, shiftDay } from '@study/days';
import type { Importance } from '@study/exams';
import { toQueueItem, type Ratings } from '@study/history';
import { planDay } from '@study/plan';
import type { fillSession } from '@study/session';
import { type Card, createEmptyCard, fsrs, Rating as Grade } from 'ts-fsrs';
import { seededRandom } from '../lib/random';

const DAYS = 180;
const FIRST_DAY = '2027-01-01';
const EXAM_DATE = shiftDay(FIRST_DAY, DAYS);
const EDITION: Importance[] = [3, 3, 2, 2, 2, 2, 1, 1, 1, 1];
const EDITIONS_KEPT = 14;
const WINDOW_TIMES = ['08:00', '19:00'];
const WINDOW_MINUTES = 15;
const GRADES = {
  again: Grade.Again,
  shaky: Grade.Hard,
  good: Grade.Good,
  easy: Grade.Easy,
} as const;

export type Habit = (dayNumber: number, random: () => number) => boolean;

export interface Outcome {
  /** Topics at 90% recall or more on exam day. */
  retained: number;
  read: number;
  /** The share of all importance-3 topics that were read. */
  importantCovered: number;
}

/** One simulated aspirant, whose memory is FSRS, studies by the real scheduler and plan. */
export function simulateAspirant(
  studiesOn: Habit,
  fill: typeof fillSession,
  seed: number,
): Outcome {
  const random = seededRandom(seed);
  const memory = fsrs();
  const importances = new Map<string, Importance>();
  const studied = new Map<string, Ratings & { trace: Card }>();
  let recent: string[] = [];

  function rate(topicId: string, on: Day, at: Date): void {
    const known = studied.get(topicId);
    const isForgotten = known && random() > memory.get_retrievability(known.trace, at, false);
    const draw = random();
    const rating = isForgotten ? 'again' : draw < 0.2 ? 'shaky' : draw < 0.9 ? 'good' : 'easy';
    studied.set(topicId, {
      importance: importances.get(topicId) ?? 1,
      ratings: [...(known?.ratings ?? []), { on, rating }],
      restedOn: null,
      trace: memory.next(known?.trace ?? createEmptyCard(at), at, GRADES[rating]).card,
    });
  }

  for (let dayNumber = 0; dayNumber < DAYS; dayNumber++) {
    const today = shiftDay(FIRST_DAY, dayNumber);
    const edition = EDITION.map((importance, index) => {
      importances.set(`${today}/${index}`, importance);
      return `${today}/${index}`;
    });
    recent = [...edition, ...recent].slice(0, EDITIONS_KEPT * EDITION.length);
    if (!studiesOn(dayNumber, random)) continue;

    for (const time of WINDOW_TIMES) {
      const queue = [...studied].map(([topicId, history]) => toQueueItem(topicId, history, today));
      const plan = planDay({ queue, today, examDate: EXAM_DATE, hasFullAccess: true });
      const unread = recent.filter((topicId) => !studied.has(topicId));
      for (const { topicId } of fill(plan, unread, WINDOW_MINUTES)) {
        rate(topicId, today, new Date(`${today}T${time}Z`));
      }
    }
  }

  const examMorning = new Date(`${EXAM_DATE}T09:00Z`);
  const topics = [...studied.values()];
  const countImportant = (all: Importance[]) => all.filter((importance) => importance === 3).length;
  return {
    retained: topics.filter(
      ({ trace }) => memory.get_retrievability(trace, examMorning, false) >= 0.9,
    ).length,
    read: topics.length,
    importantCovered:
      countImportant(topics.map(({ importance }) => importance)) /
      countImportant([...importances.values()]),
  };
}
