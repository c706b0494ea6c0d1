import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { type Day, daysBetween } from '../../supabase/functions/_shared/study/days.ts';
import { findPublishedAt } from '../../supabase/functions/daily-pipeline/collect/published-at.ts';

export const USAGE = `Usage: npm run pipeline -- <one of these>
  --from <file or folder> [--date D] [--to D]   Editions from recorded releases; D is today in IST by default
  --from <file or folder> --replay              Its last 7 recorded days, as editions ending today
  --samples                                     Today's edition from samples/, unless there is an edition
  --live [--watch]                              Turn the feeds on and do what is due, once or every minute
With --from or --samples:
  --dry-run   Use no database
  --json      Print the topics on standard output`;

const MAX_DAYS = 366;

const COMPANIONS = {
  live: ['watch'],
  samples: ['dry-run', 'json'],
  replay: ['from', 'dry-run', 'json'],
  from: ['date', 'to', 'dry-run', 'json'],
};

function dayFrom(option: string, text: string): Day {
  const stamp = findPublishedAt(text);
  if (!stamp) throw new Error(`--${option} needs a date such as 2026-08-13, not "${text}".`);
  return stamp.slice(0, 10);
}

export function parseOptions(args: string[], today: Day) {
  const [text, flag] = [{ type: 'string' }, { type: 'boolean' }] as const;
  const { values } = parseArgs({
    args,
    options: {
      from: text,
      date: text,
      to: text,
      replay: flag,
      samples: flag,
      live: flag,
      watch: flag,
      'dry-run': flag,
      json: flag,
    },
  });

  const [mode, companions] = Object.entries(COMPANIONS).find(([name]) => name in values) ?? [];
  if (!companions) throw new Error(USAGE);
  const stray = Object.keys(values).find((name) => name !== mode && !companions.includes(name));
  if (stray) throw new Error(`--${stray} can't be used with --${mode}.`);
  if (companions.includes('json') && !values.samples && !values.from) {
    throw new Error('--from needs a file or a folder of releases.');
  }

  const first = dayFrom('date', values.date ?? today);
  const last = dayFrom('to', values.to ?? first);
  if (last < first) throw new Error(`--to (${last}) is before --date (${first}).`);
  if (daysBetween(first, last) >= MAX_DAYS)
    throw new Error(`One run makes at most ${MAX_DAYS} editions.`);
  if (last > today && !values['dry-run'])
    throw new Error(`${last} is in the future, so it can only be a --dry-run.`);

  // npm runs scripts from the project's root, and says where the user was.
  const from = values.from && resolve(Deno.env.get('INIT_CWD') ?? '.', values.from);
  return { ...values, from, first, last };
}
