import assert from 'node:assert/strict';
import { abbreviate, abbreviationsIn, introduce } from './abbreviations.ts';
import { paragraphsOf } from './paragraphs.ts';
import { inPlainVoice, reportedClaim } from './plain-voice.ts';
import { withRealDates } from './real-dates.ts';
import { splitSentences } from './split.ts';

const plain = (text) =>
  paragraphsOf(text)
    .flatMap((paragraph) => splitSentences(paragraph.text))
    .map((sentence) =>
      inPlainVoice(withRealDates(reportedClaim(sentence) ?? sentence, '2026-03-11')),
    )
    .join('|');

function assertRewrites(pairs) {
  for (const [text, expected = text] of pairs) assert.equal(plain(text), expected);
}

Deno.test('amounts and dates get one spelling', () =>
  assertRewrites([
    [
      'It paid Rs. 5,000 Crores, or 4 per cent, on March 02, 2026.',
      'It paid ₹5,000 crore, or 4%, on 2 March 2026.',
    ],
  ]),
);

Deno.test('"today" becomes a date only where it dates an event', () =>
  assertRewrites([
    ['The port was opened here today.', 'The port was opened on 11 March 2026.'],
    ['Today, India is a large exporter.', 'India is a large exporter.'],
    ['So far, 40 ports have been built.', 'As of March 2026, 40 ports have been built.'],
  ]),
);

Deno.test('honorifics, speakers, praise and connectives go', () =>
  assertRewrites([
    ['The Minister told the Lok Sabha that 40 ports are open.', '40 ports are open.'],
    [
      'Further, the Hon’ble Court has also given a landmark order.',
      'The Court has given an order.',
    ],
    ['The port has opened, reflecting the nation’s resolve.', 'The port has opened.'],
    ['In a major step for Micro, Small and Medium firms, the port has opened.'],
    [
      'Shri Rao, Minister of State for Ports, Shri Sen and others came.',
      'Rao, Minister of State for Ports, Sen and others came.',
    ],
    ['Some stars are more massive than the Sun after stellar mergers.'],
    ['The Committee noted that the port is late.'],
  ]),
);

Deno.test('broken lines and glued words are mended, and whole words are left alone', () =>
  assertRewrites([
    ['The port of\nKochi\nhas opened\n, at last.', 'The port of Kochi has opened, at last.'],
    [
      'The 15thFinance Commission hasbeen set up byParliament in2017.',
      'The 15th Finance Commission has been set up by Parliament in 2017.',
    ],
    [
      'The ToR ofAgriStack binds the lessor seamlessly.',
      'The ToR of AgriStack binds the lessor seamlessly.',
    ],
  ]),
);

Deno.test('a sentence does not end at a short form', () =>
  assertRewrites([
    [
      'Delta Pte. Ltd. bought one part, i.e. Unit Two. It paid.',
      'Delta Pte. Ltd. bought one part, i.e. Unit Two.|It paid.',
    ],
  ]),
);

Deno.test('a short form is spelled out once, and never splits a name or changes a number', () => {
  const known = abbreviationsIn('the Pond Revival Mission (PRM) buys lakh metric tonnes (LMT)');
  assert.equal(introduce('Under PRM, 4 LMT', known), 'Under the Pond Revival Mission (PRM), 4 LMT');
  assert.equal(introduce('Under PRM', known, 'Pond Revival Mission (PRM)'), 'Under PRM');
  assert.equal(
    abbreviate('the Coastal Pond Revival Mission (PRM)', known),
    'the Coastal Pond Revival Mission (PRM)',
  );
});
