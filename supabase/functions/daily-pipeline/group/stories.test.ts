import assert from 'node:assert/strict';
import { isReply } from '../rank/cues.ts';
import { shippedRanker } from '../rank/ranker.ts';
import { aRelease, SAMPLES } from '../testing/releases.ts';
import { fingerprintOf } from './fingerprint.ts';
import { assignStories } from './stories.ts';

const { rarity } = shippedRanker;
const NEXT_DAY = '2026-03-10T12:00:00+05:30';

/** For each release, the place of the one that began its story. Batch size must not matter. */
function storiesOf(...releases) {
  const batch = releases.map((release) => ({
    ...release,
    fingerprint: fingerprintOf(release, rarity),
    isReply: isReply(release),
  }));
  const together = assignStories(batch, [], rarity);
  const singly = batch.reduce(
    (known, release) => [...known, ...assignStories([release], known, rarity)],
    [],
  );
  assert.deepEqual(singly, together);
  return together.map(({ story }) => releases.findIndex(({ url }) => url === story));
}

const SEAWEED =
  'The Seaweed Farming Mission has ₹2,340 crore for rafts, hatcheries and drying yards in coastal hamlets.';
const approval = (fields) =>
  aRelease({ title: 'Cabinet approves the Seaweed Farming Mission', text: SEAWEED, ...fields });

Deno.test('a decision that is posted again, that day or days later, is one story', () => {
  const other = aRelease({
    title: 'Cabinet approves the Hill Ropeways Mission',
    text: 'Cable cars will link pilgrim towns.',
  });
  assert.deepEqual(
    storiesOf(
      approval(),
      other,
      approval(),
      approval({ publishedAt: '2026-03-15T09:00:00+05:30' }),
    ),
    [0, 1, 0, 0],
  );
});

Deno.test("yesterday's reply about a scheme does not swallow today's decision on it", () => {
  const text =
    'Seaweed rafts need calm lagoons, and growers sell to hatcheries, said a written reply on coastal hamlets.';
  const reply = aRelease({ title: 'Status of seaweed farming', text });
  assert.deepEqual(storiesOf(reply, approval()), [0, 0]);
  assert.deepEqual(storiesOf(reply, approval({ publishedAt: NEXT_DAY })), [0, 1]);
});

Deno.test(
  "a summit's statement and its list of outcomes are one story, apart from another's",
  () => {
    const statement = (country, field) =>
      aRelease({
        title: `India-${country} Joint Statement`,
        text: `Leaders of India and ${country} spoke of ${field}. ${country} will host talks.`,
      });
    const outcomes = aRelease({
      title: 'List of Outcomes: visit to Peru',
      text: 'Peru signed papers on audiovisual work, customs, museums, telemedicine and quinoa.',
    });
    assert.deepEqual(
      storiesOf(
        statement('Peru', 'copper, lithium and visas'),
        outcomes,
        statement('Kenya', 'tea, wildlife and patrol boats'),
      ),
      [0, 0, 2],
    );
  },
);

Deno.test('an RBI rule is one story for all kinds of lender, and another rule is not', () => {
  const rule = (lender, subject, text) =>
    aRelease({
      source: 'rbi',
      title: `Reserve Bank of India (${lender} – ${subject}) Directions, 2026`,
      text,
    });
  assert.deepEqual(
    storiesOf(
      rule('Commercial Banks', 'Lockers', 'Rent is capped, and keys are logged by two custodians.'),
      rule(
        'Urban Co-operative Banks',
        'Lockers',
        'Members get vault receipts, with nominee forms attached.',
      ),
      rule('Commercial Banks', 'Dividends', 'Payouts depend on capital and on net profit.'),
    ),
    [0, 0, 2],
  );
});

Deno.test('the samples, which are all different events, stay apart', () => {
  assert.deepEqual(storiesOf(...SAMPLES), [...SAMPLES.keys()]);
});

Deno.test('applause for a decision joins its story, though it shares few of its words', () => {
  const text =
    'A proud moment for our hardworking fisherfolk, whose dreams and courage inspire everyone.';
  const later = (title) => aRelease({ title, text, publishedAt: NEXT_DAY });
  assert.deepEqual(storiesOf(approval(), later('PM hails seaweed decision')), [0, 0]);
  assert.deepEqual(storiesOf(approval(), later('PM hails chess champions')), [0, 1]);
});

Deno.test('two replies on one subject stay apart, unless one repeats the other', () => {
  const on = (title, text, signOff) => aRelease({ title, text: `${text} ${signOff}` });
  const pair = (signOff) => [
    on(
      'Camel census by drone',
      'Drones will photograph each camel herd, and an app will tally the census across dunes, salt flats, ravines, orchards and scrub.',
      signOff,
    ),
    on(
      'Breeds in the camel census',
      'The camel census will list nine breeds, with their milk yields, wool, pastures, saddles, fairs, ailments and herders.',
      signOff,
    ),
  ];
  const replies = pair('This was a written reply.');
  assert.deepEqual(storiesOf(...pair('')), [0, 0]);
  assert.deepEqual(storiesOf(...replies, on('Counting camels', replies[0].text, '')), [0, 1, 0]);
});

Deno.test(
  "a Bill's passage is news after its introduction, and a second report of it is not",
  () => {
    const about = 'The Inland Ferries Bill licenses boatmen, caps fares and insures passengers.';
    const stage = (title, news, day) =>
      aRelease({ title, text: `${about} ${news}`, publishedAt: `2026-03-${day}T12:00:00+05:30` });
    const tabled = stage(
      'Minister introduces the Inland Ferries Bill, 2026',
      'It was tabled at noon.',
      '09',
    );
    const vote = 'Both Houses agreed by voice vote';
    const passed = stage(
      'Parliament passes the Inland Ferries Bill, 2026',
      `${vote}, with two changes.`,
      '10',
    );
    const again = stage('Inland Ferries Bill, 2026 passed', vote, '11');
    assert.deepEqual(storiesOf(tabled, passed, again), [0, 1, 1]);
  },
);

Deno.test("an event joins yesterday's preview, but not one that may be a topic by now", () => {
  const preview = aRelease({
    title: 'Minister to launch the Seaweed Farming Mission',
    text: SEAWEED,
  });
  const launch = (publishedAt) =>
    aRelease({
      title: 'Minister launches the Seaweed Farming Mission',
      text: `${SEAWEED} The first 400 growers got licences, seedlings and nets at the harbour.`,
      publishedAt,
    });
  assert.deepEqual(storiesOf(preview, launch(NEXT_DAY)), [0, 0]);
  assert.deepEqual(storiesOf(preview, launch('2026-03-13T12:00:00+05:30')), [0, 1]);
});

Deno.test('two measures of one Budget are two stories', () => {
  const measure = (what) =>
    aRelease({
      title: `Union Budget proposes ${what}`,
      text: `The Union Budget proposes ${what}, the Finance Minister told Parliament.`,
    });
  assert.deepEqual(
    storiesOf(
      measure('grants for racquet and bat makers'),
      measure('tax relief for cattle feed and oilcake'),
    ),
    [0, 1],
  );
});
