import assert from 'node:assert/strict';
import { inHouseStyle } from './house-style.ts';

Deno.test('the day of a date is never taken for a year', () => {
  const dates = {
    'It began on May 19, 2023.': 'It began on 19 May 2023.',
    'It began on 4 Feb 26.': 'It began on 4 February 2026.',
    'It began in Feb 2026.': 'It began in February 2026.',
    'It ends on May 30.': 'It ends on May 30.',
  };
  for (const [typed, spelled] of Object.entries(dates)) assert.equal(inHouseStyle(typed), spelled);
});

Deno.test('a band keeps both of its sides', () => {
  assert.equal(inHouseStyle('Bids stay within +3% of par.'), 'Bids stay within ±3% of par.');
  assert.equal(inHouseStyle('Bids stay within +3% to -1%.'), 'Bids stay within +3% to -1%.');
});
