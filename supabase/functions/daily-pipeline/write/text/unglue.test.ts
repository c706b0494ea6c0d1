import assert from 'node:assert/strict';
import { unglue } from './unglue.ts';

function assertMends(cases: Record<string, string>): void {
  for (const [broken, whole] of Object.entries(cases)) assert.equal(unglue(broken), whole);
}

Deno.test('a small word is parted from its neighbour', () =>
  assertMends({
    'Ponds account forabout half.': 'Ponds account for about half.',
    'Money was given tostrengthen the banks.': 'Money was given to strengthen the banks.',
    'The Programmewill cover 27places.': 'The Programme will cover 27 places.',
  }),
);

Deno.test('two full words are parted once the text shows the fault elsewhere', () =>
  assertMends({
    'Guards continuouslymonitor the gates ofKochi.':
      'Guards continuously monitor the gates of Kochi.',
    'It hasbeen alarge pond.': 'It has been a large pond.',
  }),
);

Deno.test("a scheme's name is spaced, and a brand's is not", () =>
  assertMends({
    'DhartiAaba and Gram SwarajAbhiyan': 'Dharti Aaba and Gram Swaraj Abhiyan',
    'AgriStack, eGramSwaraj and BharatNet': 'AgriStack, eGramSwaraj and BharatNet',
  }),
);

Deno.test('quotation marks, possessives and ampersands get their spaces', () =>
  assertMends({
    "It launched'Pond Watch' as the world'slargest.":
      "It launched 'Pond Watch' as the world's largest.",
    'Jammu &Kashmir funds R&D.': 'Jammu & Kashmir funds R&D.',
  }),
);

Deno.test('a word or a figure that a page broke is joined', () =>
  assertMends({
    'Built u nder a plan b y the inaugu ral board.': 'Built under a plan by the inaugural board.',
    'It has 4 .25 crore users, up from 3. 10 crore.':
      'It has 4.25 crore users, up from 3.10 crore.',
    'The board has setup a new setup.': 'The board has set up a new setup.',
  }),
);

Deno.test('whole words, names and separate figures are left alone, even in a faulty text', () => {
  for (const whole of [
    'Groundwater, shipbuilding, sugarcane and cybersecurity are developmental.',
    'The counterparty kept its shareholding thereunder.',
    'Francis met Anil in Daman about Awas and Gramin.',
    'Part B and Form C are in formation vis a vis the rest.',
    'It began in 2019. 12 lakh joined in Phase 2. 40% stayed.',
  ])
    assert.equal(unglue(`It hasbeen said. ${whole}`), `It has been said. ${whole}`);
});
