import {
  appraise,
  VERDICTS,
} from '../../../supabase/functions/daily-pipeline/write/appraisal/network.ts';
import { main } from '../../lib/main.ts';
import { fitNetwork } from './fit.ts';
import { readLabelled } from './labels.ts';

const FOLDS = 4;

/** How often a sentence that has the quality is rated above one that lacks it. */
function areaUnderCurve(results: { chance: number; isSo: boolean }[]): number {
  let [without, wins] = [0, 0];
  for (const { isSo } of results.toSorted((a, b) => a.chance - b.chance)) {
    if (isSo) wins += without;
    else without++;
  }
  return wins / without / (results.length - without);
}

main(async () => {
  const labelled = readLabelled(Deno.args[0]);
  // Releases of one day repeat each other, so a day is held out whole.
  const foldOf = ({ release }: (typeof labelled)[number]) =>
    Number(release.publishedAt.slice(8, 10)) % FOLDS;
  const results = [...Map.groupBy(labelled, foldOf)].flatMap(([fold, heldOut]) => {
    const others = labelled.filter((each) => foldOf(each) !== fold);
    const network = fitNetwork(others.map(({ examples }) => examples));
    return heldOut
      .flatMap(({ examples }) => examples)
      .map(({ features, truth }) => ({ appraisal: appraise(features, network), truth }));
  });
  for (const verdict of VERDICTS) {
    const judged = results
      .filter(({ truth }) => verdict in truth)
      .map(({ appraisal, truth }) => ({
        chance: appraisal[verdict],
        isSo: Boolean(truth[verdict]),
      }));
    console.log(verdict.padEnd(18), areaUnderCurve(judged).toFixed(2));
  }
});
