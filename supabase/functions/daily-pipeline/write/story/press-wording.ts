import type { Release } from '../../types.ts';
import type { Rewrite } from '../text/patterns.ts';

/** A breakdown means nothing apart from its total, so the two make one sentence. */
const BREAKDOWNS: Rewrite[] = [
  [/\.(?<=\d[^.]{0,80}\.) This includes (?=[^.]{0,20}\d)/g, ', including '],
  [/\.(?<=\d[^.]{0,80}\.) (?:Out of|Of) (?:which|these|this),? (?=[^.]{0,20}\d)/g, ', of which '],
];

const PLAIN_WORDS: Rewrite[] = [
  // A reader does not know which ministry is speaking. Its money, though, is not the whole government's.
  [
    /\b([Tt])h(?:e|is) (?:Ministry|Department|DoF)(?<!\b(?:of|to|for|under|with|in) th\w+ \w+)(?=,? [a-z]|\.)(?! of| for| related)(?<!(?:budget|allocat|expenditure)[^.]{0,200})(?![^.]{0,200}(?:budget|allocat|expenditure|received|spent))/g,
    '$1he Government',
  ],
  [/(?<=^|\. )(?:An? s|S)um of (?=₹)|(?<=^|\. )An amount of (?=₹)|\ba sum of (?=₹)/g, ''],
  [
    /(?<=implementing )an? (?:flagship|dedicated) (?:scheme|fund)(?: of the|,? namely,?(?: the)?)? (?=[“‘A-Z])/g,
    'the ',
  ],
  [/(?<=^|\. )Ministry(?= has (?:set|launched|issued) )/g, 'The Government'],
  [
    /(?<=between |and )the Government of the (?:Republic|State|Kingdom) of (?=[A-Z])(?!Korea|China|Congo)/g,
    '',
  ],
  [/\bunion budget\b/g, 'Union Budget'],
  [/\bwith effect from\b/g, 'from'],
  [/\b([Tt]he) the\b|(?<= )([a-z]{5,}) \2\b/g, '$1$2'],
  [/\bthese \w+ \((\w+ and \w+)\)/g, '$1'],
  [
    /\b([Tt])his (category|component|module)\b(?<=\2 (?:of|called|named) (“[^”]{3,40}”)[^“]{0,600})/g,
    '$1he $3 $2',
  ],
  [/(?<=\d{4}\)) (?=(?:Over|More than|Nearly) [\d₹])/g, '. '],
  [/, as (?:amended(?: from time to time)?|applicable)(?:,|(?=\.))/g, ''],
  [
    /(?<=under )the powers conferred (?:by|under) (?:(?:sub-section|clause) \(\w+\) (?:of|and) )*/g,
    '',
  ],
];

/** A ban told without the exception that follows it would be false. */
const EXCEPTION: Rewrite = [
  /\.(?<=(?:\bNo [^.]{0,120} shall|shall not|cannot|do(?:es)? not,?) [^.]{0,200}\.)(?<!(?:except|unless|without) [^.]{0,200}\.)(?= (?:[^.]{0,200}\. )?(?:However|Such [^.]{0,60} may ))/g,
  ', with exceptions.',
];

/** "The Budget" gets its year, when a release speaks of only one. */
function budgetNamedIn(text: string): Rewrite[] {
  const [year, ...others] = new Set(
    text.match(/(?<=Budget,? )20\d\d[–-]\d\d\b/gi)?.map((span) => span.replace('–', '-')),
  );
  return year && others.length === 0
    ? [
        [
          /(?<=(?:^|\. )The |, the )(?:Union )?Budget(?= (?:also |further )?(?:has|\w+s) )/g,
          `Budget ${year}`,
        ],
      ]
    : [];
}

/** "The two leaders" of a joint statement are its two countries. */
function partiesNamedIn(title: string): Rewrite[] {
  const other =
    /\bIndia(?: ?[–-] ?| and )((?:New |Sri |South |Saudi )?[A-Z][a-z]+)\b(?= (?:Joint|[a-z]))/.exec(
      title,
    )?.[1];
  return other
    ? [
        [
          /\b(?:[Tt]he (?:two )?|[Bb]oth )(?:[Ll]eaders|Prime Ministers|[Ss]ides)(?= (?:also |further )?(?:\w+ed|held)\b)/g,
          `India and ${other}`,
        ],
        [new RegExp(`(?<=^India and ${other} [^.]*\\. )They\\b`), `India and ${other}`],
      ]
    : [];
}

const DEFINED_PARTY = /((?:[A-Z\d][\w.&-]* ){1,8})\((Target|Acquirer|Seller)\)/g;

/** A merger notice calls each company by its part in the deal. */
function companiesNamedIn(text: string): Rewrite[] {
  const parties = new Map(
    [...text.matchAll(DEFINED_PARTY)].map(([, name = '', part]) => [part, name.trim()]),
  );
  return [...parties].flatMap(([part, name]): Rewrite[] => [
    [new RegExp(` \\(${part}\\)`, 'g'), ''],
    [new RegExp(`\\b(?:[Tt]he )?${part}\\b(?! [A-Z\\d])`, 'g'), name],
    [/\bProposed (?:Combination|Transaction)\b/gi, 'deal'],
  ]);
}

/** The rewrites that let a press release's sentences be read one at a time. */
export const wordingFor = ({ title, text }: Release): Rewrite[] => [
  ...BREAKDOWNS,
  EXCEPTION,
  ...PLAIN_WORDS,
  ...budgetNamedIn(`${title} ${text}`),
  ...partiesNamedIn(title),
  ...companiesNamedIn(text),
];
