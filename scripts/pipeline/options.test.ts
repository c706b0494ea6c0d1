import assert from 'node:assert/strict';
import { parseOptions } from './options.ts';

const parse = (...args) => parseOptions(args, '2026-08-20');

Deno.test('dates are read as people in India write them', () => {
  for (const date of ['2026-08-03', ' 2026-8-3 ', '03/08/2026', '3 Aug 2026', 'August 3, 2026']) {
    const { first, last } = parse('--from', 'x', '--date', date);
    assert.deepEqual([first, last], ['2026-08-03', '2026-08-03'], date);
  }
});

Deno.test('a wrong command line names its fault', () => {
  const faults = {
    '--replay': /--from needs a file/,
    '--live --dry-run': /--dry-run can't be used with --live/,
    '--from x --watch': /--watch can't be used with --from/,
    '--from x --date 2026-02-30': /--date needs a date/,
    '--from x --date 2026-08-05 --to 2026-08-04': /is before --date/,
    '--from x --date 2026-08-21': /in the future/,
    '--from x --date 2020-01-01 --to 2026-01-01': /at most 366 editions/,
    '--json': /Usage/,
  };
  for (const [line, fault] of Object.entries(faults))
    assert.throws(() => parse(...line.split(' ')), fault);
});
