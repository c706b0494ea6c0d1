import { fillSession, MINUTES_A_CARD } from '@study/session';
import { parseArgs } from 'node:util';
import { type Habit, type Outcome, simulateAspirant } from './aspirant';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const HABITS = {
  steady: () => true,
  patchy: (day, random) => random() < 0.6 && (day < 60 || day > 80),
  'starts 60 days before': (day) => day >= 120,
} satisfies Record<string, Habit>;

/** The plan to compare with: as many new topics as fit, and reviews in what time is left. */
const newTopicsFirst: typeof fillSession = (plan, unread, minutes) => {
  const fresh = unread.slice(0, minutes / MINUTES_A_CARD.new);
  return [
    ...fresh.map((topicId) => ({ topicId, kind: 'new' as const })),
    ...fillSession(plan, [], minutes - fresh.length * MINUTES_A_CARD.new),
  ];
};

function meanOutcome(habit: Habit, fill = fillSession): Outcome {
  const runs = SEEDS.map((seed) => simulateAspirant(habit, fill, seed));
  const mean = (key: keyof Outcome) => runs.reduce((sum, run) => sum + run[key], 0) / runs.length;
  return {
    retained: mean('retained'),
    read: mean('read'),
    importantCovered: mean('importantCovered'),
  };
}

if (parseArgs({ options: { json: { type: 'boolean' } } }).values.json) {
  const steady = meanOutcome(HABITS.steady).retained;
  console.log(JSON.stringify({ steady, patchy: meanOutcome(HABITS.patchy).retained }));
} else {
  console.table(
    Object.entries(HABITS).flatMap(([user, habit]) =>
      Object.entries({ ours: fillSession, 'new topics first': newTopicsFirst }).map(
        ([plan, fill]) => {
          const { retained, read, importantCovered } = meanOutcome(habit, fill);
          const covered = `${Math.round(importantCovered * 100)}%`;
          return { user, plan, 'at 90% recall': retained, read, 'importance 3 covered': covered };
        },
      ),
    ),
  );
}
