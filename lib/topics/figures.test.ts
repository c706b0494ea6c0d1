import { emphasiseFigures, hideFigures, hideHeadlineFigures } from './figures';

const print = (spans) =>
  spans.map(({ kind, text }) => ({ plain: text, figure: `[${text}]`, blank: '_' })[kind]).join('');

test.each([
  ['An outlay of [₹1,00,000 crore] for [2026-27].', 'An outlay of ₹_ crore for _.'],
  ['It is [6.25%], down [25 basis points].', 'It is _%, down _ basis points.'],
  ['Under [Article 21] and [Section 35A(1)(b)].', 'Under Article _ and Section _.'],
  ['From [1 April 2026] to [March 31, 2027].', 'From _ to _.'],
  ['Due in [May 2026], on [15th August].', 'Due in _, on _.'],
  [
    'Up to [Rs. 2.5 lakh crore] or [US$ 4 billion] in [FY26].',
    'Up to Rs. _ lakh crore or US$ _ billion in FY_.',
  ],
  [
    'A [five]-judge bench gave [90 days] to the [16th] panel.',
    'A _-judge bench gave _ days to the _ panel.',
  ],
  ['The G20 met on COVID-19, one of [12] items.', 'The G20 met on COVID-19, one of _ items.'],
  ['Shared [60:40], adding [500 GW].', 'Shared _, adding _ GW.'],
])('%s', (emphasised, hidden) => {
  const text = emphasised.replace(/[[\]]/g, '');
  expect(print(emphasiseFigures(text))).toBe(emphasised);
  expect(print(hideFigures(text))).toBe(hidden);
});

test('a fact with no figure still has something to recall, but a headline stays whole', () => {
  const text = 'The grounds of arrest must be given in writing.';
  expect(print(hideFigures(text))).toBe('The grounds of arrest must be _');
  expect(print(hideHeadlineFigures(text))).toBe(text);
  expect(print(hideHeadlineFigures('Repo rate held at 5.25%'))).toBe('Repo rate held at _%');
});
