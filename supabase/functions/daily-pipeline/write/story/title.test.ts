import assert from 'node:assert/strict';
import { builtInWriter } from '../built-in-writer.ts';
import { briefFor, releaseWith } from '../test-releases.ts';
import { plainTitle } from './title.ts';

// Every headline here is made up, and "A B" stands for a person's name.
function assertTitles(titles: Record<string, string>, prose = ''): void {
  for (const [headline, title] of Object.entries(titles))
    assert.equal(plainTitle(headline, prose), title);
}

Deno.test('names keep their capitals, from the release, the glossary or their form', () =>
  assertTitles(
    {
      'FUNDS FOR POND REVIVAL MISSION IN WEST BENGAL':
        'Funds for Pond Revival Mission in West Bengal',
      'Finance Commission Hears Prime Minister Of Japan':
        'Finance Commission hears Prime Minister of Japan',
      'Work Of National Ferry Safety Board': 'Work of National Ferry Safety Board',
    },
    'Work under the Pond Revival Mission goes on.',
  ),
);

Deno.test('ordinary words lose their capitals, even where the release gives them some', () =>
  assertTitles(
    {
      'Testing Of Groundwater And Oilseeds': 'Testing of groundwater and oilseeds',
      'Loans For Village Ponds': 'Loans for village ponds',
      'FIRMS IN SPACE RESEARCH': 'Firms in space research',
    },
    'The Village Ponds need Groundwater. Such ponds are seen from space, says IN-SPACe in a note.',
  ),
);

Deno.test('a minister gives way to the Centre or to the event', () =>
  assertTitles({
    'Union Minister of Ports Shri A B Approves Rs 90 crore for Ferries':
      'Centre approves ₹90 crore for ferries',
    'Union Minister Smt. A B launches ferry portal in Kochi': 'Ferry portal launched in Kochi',
    'Shri A B chairs the 9th meeting on river ferries': '9th meeting on river ferries',
    'Ferry traffic doubles in five years: Dr. A B': 'Ferry traffic doubles in five years',
    'Pact signed in the presence of Union Minister Shri A B on ferry dues':
      'Pact signed on ferry dues',
  }),
);

Deno.test('a boast or a slogan leaves the news or the subject', () =>
  assertTitles({
    'Major Relief for Boatmen: Centre Approves New Jetties': 'Centre approves new jetties',
    'Government has taken several steps to make ferries safer in the country':
      'Steps to make ferries safer',
    'Nauka Yojana serves as a powerful catalyst for change': 'Nauka Yojana',
    'Government strengthens safety of river ferries through audits and training':
      'Safety of river ferries',
    'No boatman will be left behind: Shri A B at 4th meeting of ferry operators':
      '4th meeting of ferry operators',
    'River Ferries: Sailing Towards Prosperity': 'River ferries',
  }),
);

Deno.test('a long headline loses its least telling words, and ends where a phrase ends', () =>
  assertTitles({
    'Ferry traffic rises by 12% in April 2026, reflecting steady progress towards cleaner transport for all':
      'Ferry traffic rises by 12% in April 2026',
    'Ministry of Ports, Shipping and Waterways invites bids for 40 electric ferries on the Brahmaputra':
      'Centre invites bids for 40 electric ferries on the Brahmaputra',
    'CCI approves the proposed combination involving acquisition of certain shareholding in Nauka Private Limited by Tarini Ltd.':
      'CCI approves acquisition of stake in Nauka by Tarini',
  }),
);

Deno.test('a cut never parts a verb from its figure, or a quotation from its end', () => {
  const rise =
    'Budget for river ferries and jetties in the eastern States jumps from ₹200 crore to ₹900 crore in twelve years';
  assert.match(plainTitle(rise, ''), /jumps from ₹200 crore to ₹900 crore$/);
  const paper =
    'Centre publishes paper ‘Ferries: Boats for Rivers, Lakes and Coasts’ for discussion with the boat owners';
  assert.match(plainTitle(paper, ''), /Coasts’/);
});

Deno.test('a cut never changes the sense of the word before it', () => {
  const headline =
    'Government aims to keep every river free from plastic and sewage while ensuring a clean and pleasant ride for all';
  assert.doesNotMatch(plainTitle(headline, ''), /free$/);
});

Deno.test('a web address does not make a short form look like a word', () =>
  assertTitles(
    { 'ROADS UNDER PRMY': 'Roads under PRMY' },
    'PRMY lists each PRMY road at prmy.example.',
  ),
);

Deno.test('a title that is little more than a short form gives the full name', async () => {
  const { title } = await builtInWriter.write(briefFor(releaseWith({ title: 'UPDATE ON VSBS' })));
  assert.equal(title, 'Village Seed Bank Scheme (VSBS)');
});

Deno.test("a ministry's praise of the Budget is titled by its portfolio", async () => {
  const release = releaseWith({
    title: 'Union Budget 2026-27 is historic and will lift every village: Shri A B',
    issuer: 'Ministry of Rural Development',
  });
  const { title } = await builtInWriter.write(briefFor(release));
  assert.equal(title, 'Union Budget 2026-27: Rural Development');
});

Deno.test('a headline of the greatest length allowed still gives a title that passes', () => {
  const title = plainTitle('Ferry plan for the river: boats to run; '.repeat(15), '');
  assert.match(title, /^Ferry plan for (?:the )?river.{0,66}$/);
});
