import { emphasiseFigures, hideAnswers, markAnswers } from './figures';

const print = (spans) =>
  spans.map(({ kind, text }) => ({ plain: text, figure: `[${text}]`, blank: '_' })[kind]).join('');

function recall(title, ...texts) {
  const { headline, facts } = markAnswers(title, texts, '15 July 2027');
  return [headline, ...facts].map(hideAnswers).map(print);
}

test.each([
  ['An outlay of [₹1,00,000 crore] for [2026-27].', 'An outlay of ₹_ crore for [2026-27].'],
  ['It is [6.25%], down [25 basis points].', 'It is _%, down _ basis points.'],
  ['Under [Article 21] and [Section 35A(1)(b)].', 'Under Article _ and Section _.'],
  ['From [1 April 2026] to [March 31, 2027].', 'From _ to _.'],
  ['Due in [May 2026], on [15th August].', 'Due in _, on _.'],
  [
    'Up to [Rs. 2.5 lakh crore] or [US$ 4 billion] in [FY26].',
    'Up to Rs. _ lakh crore or US$ _ billion in [FY26].',
  ],
  [
    'A [five]-judge bench gave [90 days] to the [16th] panel.',
    'A _-judge bench gave _ days to the _ panel.',
  ],
  ['The G20 met on COVID-19, one of [12] items.', 'The G20 met on COVID-19, one of _ items.'],
  ['In [April-July 2026-27] it rose [13%].', 'In [April-July 2026-27] it rose _%.'],
  ['On [4–6 August 2026] and [June 3-5], [6] met.', 'On [4–6 August 2026] and [June 3-5], _ met.'],
  ['Shared [60:40], adding [500 GW].', 'Shared _, adding _ GW.'],
])('%s', (emphasised, hidden) => {
  const text = emphasised.replace(/[[\]]/g, '');
  expect(print(emphasiseFigures(text))).toBe(emphasised);
  expect(recall('Headline', text)).toEqual(['Headline', hidden]);
});

test('a fact with no figure, or only the date that is on show, still has something to recall', () => {
  const fact = 'The grounds of arrest must be given in writing';
  expect(
    recall('Ruling of 2027', `${fact}.`, `${fact} (reported July 2027).`, 'Due on 5 July 2027.'),
  ).toEqual([
    'Ruling of [2027]',
    'The grounds of arrest must be _',
    'The grounds of arrest must be _',
    'Due on _.',
  ]);
});

test('with its answers shown, each fact is whole', () => {
  const facts = ['It lends ₹900 crore by 2030.', 'Grounds must be written (July 2027).', 'Void.'];
  const shown = markAnswers('Headline', facts, '15 July 2027').facts;
  expect(shown.map((spans) => spans.map(({ text }) => text).join(''))).toEqual(facts);
});

test('neither the headline nor another fact gives an answer away', () => {
  expect(
    recall('₹1 lakh crore by 2030', 'The deadline is 2030.', 'It lends ₹1,00,000 crore by 2030.'),
  ).toEqual(['₹_ lakh crore by _', 'The deadline is _.', 'It lends ₹_ crore by _.']);
});
