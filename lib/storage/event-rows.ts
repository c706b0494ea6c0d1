import type { Day } from '@study/days';
import type { ReviewEvent } from '@study/entries';
import type { Importance } from '@study/exams';
import type { Rating } from '@study/schedule';

/** Events are the bulk of a year's records, so they are stored as rows without field names. */
export type EventRow = [
  id: string,
  at: number,
  on: Day,
  ...([Rating, Importance] | ['read' | 'rest'] | ['undo', string]),
];

export function toEventRow(event: ReviewEvent): EventRow {
  const { id, at, on } = event;
  if (event.kind === 'rate') return [id, at, on, event.rating, event.importance];
  return event.kind === 'undo' ? [id, at, on, 'undo', event.voids] : [id, at, on, event.kind];
}

export function fromEventRow(topicId: string, row: EventRow): ReviewEvent {
  const [id, at, on] = row;
  if (row.length === 4) return { id, at, on, topicId, kind: row[3] };
  if (row[3] === 'undo') return { id, at, on, topicId, kind: 'undo', voids: row[4] };
  return { id, at, on, topicId, kind: 'rate', rating: row[3], importance: row[4] };
}
