import { main } from '../../lib/main.ts';
import { fitModel } from './fit.ts';
import { readGradedData } from './graded.ts';

const WEIGHTS_FILE = 'supabase/functions/daily-pipeline/rank/weights.json';

main(async () => {
  const { releases, graded, further } = readGradedData(Deno.args[0]);
  const model = fitModel([...graded, ...further], releases);
  await Deno.writeTextFile(WEIGHTS_FILE, `${JSON.stringify(model)}\n`);
  console.log(
    `Fitted ${model.weights.length} features to ${graded.length + further.length} graded releases: ${WEIGHTS_FILE}`,
  );
});
