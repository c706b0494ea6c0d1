import type { Pool } from 'pg';

/** Moves all that an account has done `days` into the past. Its devices follow at their next sync. */
export async function ageAccount(database: Pool, userId: string, days: number): Promise<void> {
  await database.query(
    `with shift as (select make_interval(days => $2) as span),
    events as (
      update review_events set happened_at = happened_at - span, happened_on = happened_on - $2,
        change_number = default from shift where user_id = $1),
    reads as (update read_records set read_at = read_at - span from shift where user_id = $1),
    items as (update review_items set due_on = due_on - $2 where user_id = $1)
    -- No real cap is this date, so the next sync works out every item again.
    update users set created_at = created_at - span, trial_ends_at = trial_ends_at - span,
      review_cap_on = 'epoch' from shift where id = $1`,
    [userId, days],
  );
}
