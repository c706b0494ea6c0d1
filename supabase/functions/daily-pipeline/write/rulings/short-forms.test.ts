import assert from 'node:assert/strict';
import { spelledBriefly, spelledOut } from './short-forms.ts';

const NAMES = new Map([
  ['LKO', 'Locker Key Officer'],
  ['UVR', 'urban vault room'],
]);

Deno.test(
  'a short form is spelled out after "an" and beside a slash, with the right article',
  () => {
    assert.equal(
      spelledOut('An LKO must lock a UVR/safe within an hour.', NAMES),
      'A Locker Key Officer (LKO) must lock an urban vault room (UVR)/safe within an hour.',
    );
  },
);

Deno.test('a brief fact keeps only the short forms that Read has taught', () => {
  assert.equal(
    spelledBriefly('An LKO must lock a UVR.', NAMES, 'Each bank has a Locker Key Officer (LKO).'),
    'An LKO must lock an urban vault room.',
  );
});

Deno.test('the letter of a section or a class is never taken for an article', () => {
  const text = 'Section 153-A of the Code and Form A apply to Class A officers.';
  assert.equal(spelledOut(text, NAMES), text);
});
