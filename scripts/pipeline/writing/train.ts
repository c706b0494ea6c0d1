import { main } from '../../lib/main.ts';
import { fitNetwork } from './fit.ts';
import { readLabelled } from './labels.ts';

const WEIGHTS_FILE = 'supabase/functions/daily-pipeline/write/appraisal/weights.json';

main(async () => {
  const releases = readLabelled(Deno.args[0]).map(({ examples }) => examples);
  const network = fitNetwork(releases);
  await Deno.writeTextFile(WEIGHTS_FILE, `${JSON.stringify(network)}\n`);
  console.log(
    `Fitted ${Object.keys(network.features).length} features to ${releases.flat().length} sentences of ${releases.length} releases: ${WEIGHTS_FILE}`,
  );
});
