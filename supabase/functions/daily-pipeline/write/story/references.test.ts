import assert from 'node:assert/strict';
import { leansOnPrevious } from './references.ts';

Deno.test('"such assets" points back, though "such as" does not', () => {
  assert.ok(leansOnPrevious('Banks may lend against such assets for a year.'));
  assert.ok(leansOnPrevious('A court may fine a firm for such offences.'));
  assert.ok(!leansOnPrevious('Banks may lend against metals such as gold.'));
});
