import assert from 'node:assert/strict';
import { figuresMissingFrom } from '../../check/figures.ts';
import { pressLanguageIn } from '../../check/press-language.ts';
import { leansOnPrevious } from '../story/references.ts';
import { AREAS } from './areas.ts';
import { namesOf } from './entry.ts';
import { mentionFinder } from './mentions.ts';

const ENTRIES = AREAS.flat();
const proseOf = (entry) => `${entry.what} ${entry.why}`;

Deno.test('an entry holds no figure beyond the name that matched it', () => {
  for (const entry of ENTRIES) {
    for (const name of namesOf(entry)) {
      assert.deepEqual(figuresMissingFrom(name)(proseOf(entry)), [], name);
    }
  }
});

Deno.test('no entry uses press-office language', () => {
  assert.deepEqual(ENTRIES.map(proseOf).flatMap(pressLanguageIn), []);
});

Deno.test('each half of an entry is one sentence that opens with no pronoun', () => {
  for (const sentence of ENTRIES.flatMap(({ what, why }) => [what, why])) {
    assert.match(sentence, /^[A-Z][^.]+\.$/);
    assert.doesNotMatch(sentence, /^(?:It|Its|They|Their|This|These|Those|Such)\b/);
  }
});

Deno.test('why a sector matters may serve as a fact, so it points back to nothing', () => {
  for (const { why } of ENTRIES.filter(({ sector }) => sector)) {
    assert.equal(leansOnPrevious(why), false, why);
    assert.doesNotMatch(why, /\b[Tt]he (?:two|region|islands|crops|methods)\b|\btherefore\b/);
  }
});

Deno.test('a pointer is one sentence that stands alone, with no figure to go stale', () => {
  for (const { pointer } of ENTRIES) {
    assert.match(pointer, /^(?!(?:It|They|This|These|Such) )[A-Z][^.\d]+\.$/);
    assert.deepEqual(pressLanguageIn(pointer), []);
  }
});

Deno.test('an entry is long enough to be an Understand layer by itself', () => {
  for (const prose of ENTRIES.map(proseOf)) assert.ok(prose.split(' ').length >= 40, prose);
});

Deno.test('every name leads to its own entry and no other', () => {
  const mentionsIn = mentionFinder(ENTRIES);
  for (const entry of ENTRIES) {
    for (const name of namesOf(entry)) {
      const found = mentionsIn(name).map((mention) => mention.entry);
      assert.deepEqual(found, [entry], name);
    }
  }
});
