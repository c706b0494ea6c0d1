import assert from 'node:assert/strict';
import { checkTopic } from '../../check/check-topic.ts';
import { builtInWriter } from '../built-in-writer.ts';
import { storyOf } from '../story/story.ts';
import { briefFor, releaseWith } from '../test-releases.ts';
import { withSubject } from './fact-subject.ts';

// Every release here is made up.
const write = (title, ...paragraphs) =>
  builtInWriter.write(briefFor(releaseWith({ title, text: paragraphs.join('\n\n') }), 'retry'));

async function writeMajor(...releases) {
  const event = { releases: releases.map(releaseWith) };
  const placements = [{ examId: 'UPSC_CSE', subject: 'Economy', importance: 3 }];
  const topic = await builtInWriter.write({ event, placements, attempt: 'retry' });
  assert.deepEqual(checkTopic(topic, event), []);
  return topic;
}

const SEED_BANKS = releaseWith().text;

Deno.test('a policy statement leads with the repo rate, in every layer', async () => {
  const topic = await writeMajor({
    source: 'rbi',
    title: 'Governor’s Statement: March 11, 2026',
    text: `Good morning. Markets abroad have been restless, but the Indian economy is on a firm footing.
2. After a careful look at prices and output, the Monetary Policy Committee (MPC) voted unanimously to reduce the policy repo rate under the liquidity adjustment facility (LAF) by 25 basis points to 4.75 per cent with immediate effect; consequently, the rate on the standing deposit facility stands at 4.50 per cent from now on. The MPC also decided to retain the neutral stance.
3. Harvests were good.^1 Real GDP growth for 2026-27 is projected at 6.9 per cent.^2
4. CPI inflation for 2026-27 is projected at 3.8 per cent on a normal monsoon.`,
  });
  assert.equal(topic.title, 'MPC votes to reduce repo rate by 25 basis points to 4.75%');
  assert.match(
    topic.readText,
    /^11 March 2026: The Monetary Policy Committee \(MPC\) voted .* 4\.75%/,
  );
  assert.match(topic.rememberFacts[0], /repo rate .* 4\.75%/);
  assert.match(topic.rememberFacts.slice(1).join(' '), /4\.50%.*neutral stance.*6\.9%\. .*3\.8%/);
});

Deno.test('major news with no figures is told through its names', async () => {
  const topic = await writeMajor({
    title: 'India-Kenya joint statement',
    text: `India and Kenya today signed a Coastal Shipping Agreement in Kochi during an official visit.

The two leaders agreed to open talks on a Bilateral Investment Treaty before the winter. They decided to set up a Joint Ports Council with an office in Mombasa.

The Indian Maritime University will train harbour pilots from Kenya at its main campus. UNCTAD will advise both governments on cutting delays at customs posts.`,
  });
  assert.match(topic.rememberFacts.join(' '), /India and Kenya agreed .* India and Kenya decided/);
  assert.match(topic.understandText, /African countries/);
  for (const { stem, options, correctIndex } of topic.questions)
    assert.ok(!stem.includes(options[correctIndex]), stem);
});

Deno.test('a retry gathers facts from two short releases of one event', async () => {
  const [news, ...rest] = SEED_BANKS.split('\n\n');
  const topic = await writeMajor(
    { text: `${news}\n\n${rest[1]}` },
    { text: `${news}\n\n${rest[0]}\n\n${rest[2]}` },
  );
  assert.match(topic.rememberFacts.join(' '), /9 months.*12,000 seed banks/);
});

Deno.test('a Bill is named once in Read, and told by what it does', async () => {
  const topic = await write(
    'Ferries and River Crossings (Safety) Amendment Bill, 2026',
    'The Ferries and River Crossings (Safety) Amendment Bill, 2026 has been passed by both Houses of Parliament. The Bill makes certain changes to the law. The Bill strives to provide stability and confidence.',
    'Key Provisions of the Bill',
    'The Bill requires every ferry to carry a life jacket for each passenger.',
    'The Bill empowers District Magistrates to close a crossing during floods.',
    'No ferry shall sail after dark on a tidal river. However, a State may allow it for ambulances.',
    'An owner who overloads a boat will lose the licence for two years.',
  );
  assert.equal(topic.readText.match(/River Crossings/g).length, 1);
  const facts = topic.rememberFacts.join(' ');
  assert.match(facts, /life jacket.*District Magistrates/);
  assert.doesNotMatch(facts + topic.readText, /certain changes|strives|tidal river\./);
  for (const fact of topic.rememberFacts) assert.match(fact, /Amendment Bill, 2026/);
});

Deno.test('Read opens on what happened, not on praise or an older decision', async () => {
  const { readText, rememberFacts } = await write(
    'Centre receives 14 bids to build cold stores',
    'India’s farming story is reaching new heights, with a vibrant and inclusive ecosystem.',
    'On 2 May 2025, the Union Cabinet approved the Cold Store Mission with an outlay of Rs 900 crore.',
    'The Centre has received 14 bids to build cold stores under the Cold Store Mission.',
    'The pre-bid conference of the Cold Store Mission was held on 6 January 2026.',
  );
  assert.match(readText, /^11 March 2026: The Centre has received 14 bids/);
  assert.doesNotMatch(readText + rememberFacts.join(' '), /pre-bid/);
});

Deno.test('a dateline never makes an old event look new, or follows another date', async () => {
  const opening = async (text) => (await write('Pond Revival Mission', text)).readText;
  const launch = 'The Government launched the Pond Revival Mission in every dry district';
  assert.match(await opening(`${launch}.`), /^Status on 11 March 2026: The Government/);
  assert.match(await opening(`${launch} on 2 May 2020.`), /^The Government [^:]* 2020\.$/);
  assert.match(
    await opening(`${launch}.\n\nThis was stated in a written reply in the Lok Sabha.`),
    /^Lok Sabha reply, 11 March 2026: The Government/,
  );
});

Deno.test('a slogan or a long sentence gives way to a short title', async () => {
  const titles = {
    'A milestone in the journey of growth': 'Cabinet approves VSBS with an outlay of ₹4,280 crore',
    'Village Seed Bank Scheme: Building a Greener Future': 'Village Seed Bank Scheme',
    'The Village Seed Bank Scheme is being implemented in a phased manner':
      'Village Seed Bank Scheme',
    'Government gives highest priority to local seed for small farmers in the country':
      'Local seed for small farmers',
    'Cabinet approves Village Seed Bank (VSBS)': 'Cabinet approves Village Seed Bank Scheme (VSBS)',
    'Cabinet: not every seed store is a seed bank': 'Cabinet: not every seed store is a seed bank',
  };
  for (const [title, plain] of Object.entries(titles))
    assert.equal((await write(title, SEED_BANKS)).title, plain);
});

Deno.test("a ministry's money never becomes the whole government's", async () => {
  const { rememberFacts, readText } = await write(
    'Money for ports',
    'The Union Budget 2026-27 has set aside more money for ports in every coastal State.',
    'The Ministry of Ports has received Rs 9,000 crore for ports in 2026-27.',
    'The Department has spent Rs 7,000 crore on ports in 2025-26.',
  );
  assert.match(rememberFacts.join(' '), /The Ministry of Ports has received/);
  assert.doesNotMatch(readText + rememberFacts.join(' '), /The Government/);
});

Deno.test(
  "a Cabinet decision's first fact has its outlay, wherever the release puts it",
  async () => {
    const { rememberFacts } = await write(
      'Cabinet approves continuation of the Pond Revival Mission',
      'The Union Cabinet has approved continuation of the Pond Revival Mission till 2031. An outlay of Rs 900 crore has been approved for this period.',
    );
    assert.deepEqual(rememberFacts, [
      'In March 2026, the Cabinet approved continuation of the Pond Revival Mission, with an outlay of ₹900 crore.',
    ]);
  },
);

Deno.test('news whose opening is too long for a fact is told by its headline and day', async () => {
  const { rememberFacts } = await write(
    'Centre signs pact with Post Office on seed samples',
    'A pact was signed today by the Department of Seeds of the Ministry of Farms and the Post Office Board of the Ministry of Letters and Parcels for the sealed and tracked carriage of samples of seed from the shops of any district where they are drawn to any laboratory that is listed for testing them.',
    'India has 190 laboratories for testing under the Seeds Act, 1966.',
  );
  assert.equal(
    rememberFacts[0],
    'Centre signs pact with Post Office on seed samples (11 March 2026).',
  );
});

Deno.test("work under a named initiative is not credited to a heading's scheme", () => {
  const story = storyOf(releaseWith());
  const sentence = {
    ...story.sentences[1],
    scheme: { kind: 'Scheme', text: 'VSBS' },
    appraisalOf: () => ({ standsAlone: 0.1, standsUnderTitle: 0.9 }),
  };
  const fact = 'Weavers have been registered under the LOOM (Local Online Mart) initiative.';
  assert.equal(withSubject(fact, sentence, story), fact);
  assert.match(withSubject('Weavers have been registered.', sentence, story), /^VSBS: /);
});
