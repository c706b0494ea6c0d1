import { abbreviate, type Abbreviations, isFamiliar } from '../text/abbreviations.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { BASE_VERB, FINITE_VERB, hasClosedBrackets, headlineHasVerb } from '../text/grammar.ts';
import { anyOf, countMatches, pattern } from '../text/patterns.ts';
import { isFunctionWord } from '../text/words.ts';
import { BOAST } from './title-boasts.ts';

export const TITLE_CHARACTERS = { best: 70, most: 90 };

/** A way to put a headline, with what its changes cost in ease of reading. The whole of its meaning is worth 1. */
interface Form {
  text: string;
  cost: number;
}

const COSTS = {
  familiarShortForm: 0.03,
  ownShortForm: 0.25,
  strangeShortForm: 0.5,
  label: 0.1,
  firstClause: 0.45,
};
const FEWEST_WORDS_OF_A_CUT = 4;
const MOST_FORMS = 200;

const BETWEEN_PARTS = /; | \| |(?<=[a-z]{4}|\d)\. (?=[A-Z])|(?<!Ghar): (?!20\d\d)| ?— ?/g;

/** The places where a headline can end, with the cost of ending there. */
const ENDINGS: [RegExp, number][] = [
  [
    pattern(
      'g',
    )`,? (?:(?<=, )(?:(?=\w+s )${FINITE_VERB}|\w+ing|as|to|with|compared|an?|the(?!.* and ))|following|due to|including|such as|aimed at|amid|on the (?:occasion|sidelines)|as (?:part|another)|and (?=\w+s )${FINITE_VERB}(?! (?:of|for|in|under)\b)) `,
    0,
  ],
  [/, (?:reflecting|marking|reinforcing|underscoring|ensuring|advancing|to create) /g, -0.3],
  [
    pattern(
      'g',
    )` to (?:further )?${anyOf('strengthen, boost, promote, enhance, support, ensure, improve, advance, accelerate, drive, deepen, transform, catalyse')} `,
    -0.08,
  ],
  [
    pattern(
      'g',
    )` (?:to ${BASE_VERB}|through|during|with|across|at|paving|causing|having|based on|related to|as of|as an?(?= \w+,)|as(?= [A-Z]\S* \w+s )) `,
    0.1,
  ],
  [/ (?:under|towards|for|in|by|from|on|connecting|which) /g, 0.17],
  [pattern('g')`, (?=(?:\S+ ){2,}\S+, and )|(?<=States) of `, 0.17],
];
/** Words that wait for what would have followed them. */
const UNFINISHED = pattern(
  'i',
)`\bfrom \S*\d(?!.* to )|\bbetween (?!.* and )|\bconnecting (?!.* (?:with|and|to) )|\b${anyOf(`steps, measures, framework, MoU, able, efforts?, association, collaboration, consultation, partnership,
  line, focus, emphasis, impact, access, reports?, based, up, set, ready, forward, free, exempt, safe, (?:aim|seek|call|lay)s?, (?<=to )${BASE_VERB}, (?<=be )\\w+, (?!launched|inaugurated|unveiled|signed|released|notified|approved)[a-z]{3,}ed, held, puts \\w+, [a-z]{3,}ing`)}$`;

export const ACTING_MINISTRY = pattern()`^(?:Ministry|Department) (?:of|for) (?:[A-Z]\w+,? |and )+(?:\(\w+\) )?(?=has |is |(?=\w+s )${FINITE_VERB})`;

/** Shorter ways to say the same, each with its cost. */
const ECONOMIES: [(text: string) => string, number][] = [
  [(text) => text.replace(/(?<=[a-z]) \((?=[A-Za-z-]*[A-Z]\w*[A-Z])[\w&+ –-]{2,14}\)/g, ''), 0.01],
  [
    (text) =>
      text.replace(
        /(?<!\b(?:as|is|per|once|of|at|in)|[,:]|[‘“][^’”]*) (?:the|an?|its)(?= (?!day|year|decade))/g,
        '',
      ),
    0.02,
  ],
  [(text) => text.replace(ACTING_MINISTRY, 'Centre '), 0.06],
  [
    (text) =>
      text.replace(
        /\bUnion (?=Budget)|(?<=\b(?:for|on|approves) )(?:the )?(?:effective )?(?:issuance|implementation|[Pp]romotion|construction|grant) of /g,
        '',
      ),
    0.03,
  ],
  [(text) => text.replace(/ \((?:\w+ )+\w+\)(?!.* (?:Act|Bill|Rules|Regulations))/g, ''), 0.02],
  [
    (text) =>
      text
        .replace(/, an? [^,]+,(?= [a-z]+s )| in consultation with (?:[A-Z]\w+ |of )+(?=[a-z])/, ' ')
        .replace('  ', ' '),
    0.02,
  ],
];

/** A verb straight after its subject, as in "Farm Budget jumps". */
const ENDS_ON_ITS_VERB = /^(?:(?:\S*[A-Z\d]\S*|of|and|for) )+[a-z]+s$/;

/** A cut may part neither "Trade in Goods" nor a verb from its figure. */
function splitsAPhrase(text: string, at: number): boolean {
  const last = /[A-Z][a-z]+$/.exec(text.slice(0, at))?.[0] ?? '';
  const next = /^ (?:for|in|on|to) ([A-Z][a-z]+)/.exec(text.slice(at))?.[1] ?? '';
  const isBeforeFigure = /^ (?:from|by|at|to) (?:\w+ )?(?:US)?[₹$\d](?!\d*(?:st|nd|rd|th))/.test(
    text.slice(at),
  );
  return isBeforeFigure || (next !== 'India' && isEnglishWord(last) && isEnglishWord(next));
}

const isBalanced = (text: string): boolean =>
  hasClosedBrackets(text) &&
  countMatches(text, /(?:^| )['‘]/) <= countMatches(text, /\S['’](?!s\b)/i);

function isWhole(cut: string, from: string): boolean {
  const words = cut.split(' ');
  return (
    words.length >= FEWEST_WORDS_OF_A_CUT &&
    !isFunctionWord(words.at(-1) ?? '') &&
    !UNFINISHED.test(cut) &&
    !ENDS_ON_ITS_VERB.test(cut) &&
    isBalanced(cut) &&
    (headlineHasVerb(cut) || !headlineHasVerb(from.replace(/ to .*/, '')))
  );
}

/** Each run of a headline's parts, as divided by colons and the like. */
function partsOf(headline: string): Form[] {
  const joints = [...headline.matchAll(BETWEEN_PARTS)];
  const starts = [0, ...joints.map(({ 0: joint, index }) => index + joint.length)];
  const ends = [...joints.map(({ index }) => index), headline.length];
  return starts.flatMap((start) => {
    const dropped = headline.slice(0, start);
    const cost =
      start &&
      ((dropped.includes(';') || headlineHasVerb(dropped)) && !BOAST.test(dropped)
        ? COSTS.firstClause
        : COSTS.label);
    // A later part must be a sentence with a subject of its own.
    const standsAlone = (text: string) =>
      start === 0 || (/^[A-Z₹]/.test(text) && (headlineHasVerb(text) || /₹|\d\.\d/.test(text)));
    return ends
      .map((end) => ({ text: headline.slice(start, end), cost }))
      .filter(({ text }) => text === headline || (isBalanced(text) && standsAlone(text)));
  });
}

const cutsOf = ({ text, cost }: Form): Form[] =>
  ENDINGS.flatMap(([ending, price]) =>
    [...text.matchAll(ending)]
      .filter(({ index }) => !splitsAPhrase(text, index))
      .map(({ index }) => ({ text: text.slice(0, index).replace(/,$/, ''), cost: cost + price })),
  ).filter((cut) =>
    isWhole(cut.text.split(BETWEEN_PARTS).at(-1) ?? '', text.split(BETWEEN_PARTS).at(-1) ?? ''),
  );

/** Every way to shorten a headline that still ends where a phrase ends, and the headline itself. */
export function formsOf(headline: string, abbreviations: Abbreviations): Form[] {
  const shortForms = [...abbreviations].map(([short, name]): (typeof ECONOMIES)[number] => [
    (text) =>
      abbreviate(
        text.includes(`(${short})`) ? text : text.replace(name, `${name} (${short})`),
        new Map([[short, name]]),
      ),
    isFamiliar(short)
      ? COSTS.familiarShortForm
      : headline.includes(short)
        ? COSTS.ownShortForm
        : COSTS.strangeShortForm,
  ]);
  return [...shortForms, ...ECONOMIES]
    .reduce(
      (forms, [shorten, price]) =>
        forms.slice(0, MOST_FORMS).flatMap((form) => {
          const text = shorten(form.text);
          const helps = text !== form.text && form.text.length > TITLE_CHARACTERS.best;
          return helps ? [form, { text, cost: form.cost + price }] : [form];
        }),
      partsOf(headline),
    )
    .flatMap((form) =>
      form.text.length > TITLE_CHARACTERS.best || BOAST.test(form.text)
        ? [form, ...cutsOf(form)]
        : [form],
    );
}
