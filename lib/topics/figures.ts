/** A run of text. An answer is what a review asks for, and a blank stands in its place. */
export type Span = { kind: 'plain' | 'figure' | 'answer' | 'blank'; text: string };

const any = (...patterns: string[]) => `(?:${patterns.join('|')})`;
const { raw } = String;

// Not in raw templates, which a minifier cannot escape: one such letter doubles the bundle in memory.
const DASHES = '-–';
const CURRENCY_SIGNS = '₹$€£';

const MONTH = raw`\b(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)\b`;
const DAY = raw`\d{1,2}(?:st|nd|rd|th)?\b`;
const orRange = (pattern: string) => `${pattern}(?:[${DASHES}]${pattern})?`;
/** As in 2026 or 2026-27. */
const YEAR = raw`(?:1[89]|20)\d\d(?:[${DASHES}](?:\d\d){1,2})?\b`;
const DATE = any(
  raw`\b${orRange(DAY)}\s${MONTH}(?:,?\s${YEAR})?`,
  raw`${MONTH}\s${orRange(DAY)}(?:,?\s${YEAR})?`,
  raw`${orRange(MONTH)},?\s${YEAR}`,
);

const DIGITS = raw`\d+(?:[,.]\d+)*`;
const NUMBER = raw`${DIGITS}(?:[${DASHES}/:]${DIGITS})*(?:(?:st|nd|rd|th)\b)?`;
// "One" alone is too often a pronoun.
const NUMBER_WORD = raw`\b(?:one(?=[- ](?:third|fourth|fifth|half|day|month|year|lakh|crore|per ?cent))|[Tt]wo|[Tt]hree|[Ff]our|[Ff]ive|[Ss]ix|[Ss]even|[Ee]ight|[Nn]ine|[Tt]en|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty)(?:-(?:one|two|three|four|five|six|seven|eight|nine|thirds?|fourths?|fifths?|half))?\b`;
const CURRENCY = raw`(?:\bRs\.?|\bINR|\bUSD|\bUS\s?\$|[${CURRENCY_SIGNS}]|\bFY)\s?`;
const PROVISION = raw`\b(?:[Aa]rticle|[Ss]ection|[Rr]ule|[Rr]egulation|[Cc]lause|Schedule|Entry)s?\s`;
const UNIT = raw`(?:\s?%|\s?(?:per\s?cent|percentage points?|basis points?|bps|[Ll]akhs?|[Cc]rores?|[Mm]illion|[Bb]illion|[Tt]rillion|thousand|[GMk]Wh?|LMT|MMT|MT|km|kg|tonnes?|hectares?|(?:working |calendar )?(?:hour|day|week|month|year)s?)\b)*`;

// Each way of writing a figure captures what leads it, its value, and what follows it.
const FIGURE = new RegExp(
  any(
    raw`(${PROVISION})(\d+(?:\.\d+)*(?:-?[A-Z]{1,3}\b)?(?:\s?\(\w{1,4}\))*)()`,
    raw`()(${DATE})()`,
    // A number inside a name, as in G20 or COVID-19, is no figure.
    raw`(${CURRENCY}|(?<![A-Za-z\d]|[A-Z]-|\d[.,]))(${NUMBER}|${NUMBER_WORD})(${UNIT})`,
  ),
  'g',
);

type Figure = { lead: string; value: string; unit: string };

function toFigure(match: RegExpMatchArray): Figure {
  const [lead = '', value = '', unit = ''] = match.slice(1).filter((group) => group !== undefined);
  return { lead, value, unit };
}

function spansOf(text: string, render: (figure: Figure) => Span[]): Span[] {
  const spans: Span[] = [];
  let end = 0;
  for (const match of text.matchAll(FIGURE)) {
    spans.push({ kind: 'plain', text: text.slice(end, match.index) }, ...render(toFigure(match)));
    end = match.index + match[0].length;
  }
  spans.push({ kind: 'plain', text: text.slice(end) });
  return spans.filter((span) => span.text);
}

const shown = ({ lead, value, unit }: Figure): Span[] => [
  { kind: 'figure', text: lead + value + unit },
];

// The currency and the unit stay, to say what kind of answer is wanted.
const asAnswer = ({ lead, value, unit }: Figure): Span[] => [
  { kind: 'plain', text: lead },
  { kind: 'answer', text: value },
  { kind: 'plain', text: unit },
];

export const emphasiseFigures = (text: string): Span[] => spansOf(text, shown);

const PERIOD = new RegExp(raw`^(?:${DATE}|FY.*|${YEAR})$`);
const isPeriod = ({ lead, value, unit }: Figure) => PERIOD.test(lead + value + unit);

function figuresIn(text: string): Figure[] {
  return [...text.matchAll(FIGURE)].map(toFigure);
}

/** Amounts and provisions. Dates are the cue for those, and are asked only where there are none. */
function keyFiguresIn(fact: string, eventDate: string): Figure[] {
  const figures = figuresIn(fact);
  const amounts = figures.filter((figure) => !isPeriod(figure));
  return amounts.length > 0
    ? amounts
    : figures.filter(({ value }) => !` ${eventDate}`.includes(` ${value}`));
}

function askLastWords(fact: string, render: (figure: Figure) => Span[]): Span[] {
  // A closing bracket often holds only the date, which is no use as an answer.
  const words = fact.replace(/ \([^()]*\)\.?$/, '').split(' ');
  const kept = words.slice(0, -Math.min(4, Math.ceil(words.length / 4)));
  const cue = kept.map((word) => `${word} `).join('');
  return [...spansOf(cue, render), { kind: 'answer', text: fact.slice(cue.length) }];
}

/**
 * Marks each fact's key figures wherever they appear, or its last words if it has none, so that
 * there is something to recall. `eventDate`, as in "5 March 2026", is on show and never asked.
 */
export function markAnswers(headline: string, facts: string[], eventDate: string) {
  const keys = facts.map((fact) => keyFiguresIn(fact, eventDate));
  const asked = new Set(keys.flat().map(({ value }) => value));
  // Every amount goes, since a headline may give one in other words: 1 lakh for 1,00,000.
  const render = (figure: Figure) =>
    (!isPeriod(figure) || asked.has(figure.value) ? asAnswer : shown)(figure);
  return {
    headline: spansOf(headline, render),
    facts: facts.map((fact, index) => (keys[index]?.length ? spansOf : askLastWords)(fact, render)),
  };
}

// The eye sees a bar of one length, and a screen reader says the word.
const BLANK: Span = { kind: 'blank', text: '\u00A0blank\u00A0' };

export const hideAnswers = (spans: Span[]) =>
  spans.map((span) => (span.kind === 'answer' ? BLANK : span));
