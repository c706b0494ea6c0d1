import assert from 'node:assert/strict';
import { appraise } from '../../../supabase/functions/daily-pipeline/write/appraisal/network.ts';
import { fitNetwork } from './fit.ts';
import { endsOf, labelOf, truthOf } from './labels.ts';

Deno.test('the network learns its labels, and the same way each time', () => {
  const releases = Array.from({ length: 200 }, () => [
    { features: ['always', 'figures'], truth: truthOf('3A') },
    { features: ['always', 'praise'], truth: truthOf('0') },
  ]);
  const network = fitNetwork(releases);
  assert.ok(appraise(['always', 'figures'], network).memorable > 0.9);
  assert.ok(appraise(['always', 'praise'], network).memorable < 0.1);
  assert.deepEqual(fitNetwork(releases), network);
});

Deno.test("a label outlives a change to one end of its sentence, and is never another's", () => {
  const [start, end] = [
    'The Pond Revival Mission was launched in all dry districts',
    'with an outlay of ₹900 crore for the five years up to 2031.',
  ];
  const labels = [[...endsOf(`${start} ${end}`), '3A'].join(' ')];
  assert.equal(labelOf(`${start} last year.`, labels), '3A');
  assert.equal(labelOf(`It began ${end}`, labels), '3A');
  assert.equal(labelOf('Ferries must carry a life jacket for each passenger.', labels), undefined);
});
