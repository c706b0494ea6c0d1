import type { Release } from '../../types.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { anyOf, pattern, type Rewrite } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';

/** A breakdown means nothing apart from its total, so the two make one sentence. */
const BREAKDOWNS: Rewrite[] = [
  [/\.(?<=\d[^.]{0,80}\.) This includes (?=[^.]{0,20}\d)/g, ', including '],
  [
    /\.(?<=\d[^.%\d]{0,80}\.) (?:Out of|Of) (?:which|these|this)(?:, (?=[^.]{0,20}\d)| (?=[^.]{0,20}\d)(?![\d,]+ \w+,))/g,
    ', of which ',
  ],
];

const STARTS_A_SENTENCE =
  /(?=(?:The|This|These|It|Under the|In the) [a-z]|(?:The|A) (?:Government|Committee|Ministry|Member|Scheme) |(?:However|Further|Moreover), |(?:Over|More than|Nearly) [\d₹])/;

/** The stop that a sentence or a bullet point has lost. */
const LOST_STOP: Rewrite = [
  pattern(
    'g',
  )`(?<=\b[a-z]{4,}|\d|[%)]|[A-Z]{3}(?= Over| More))(?<!\b(?:that|with|from|under|through|titled|namely|including|like|theme|called|said|while|where|when|which|between)|(?:^|[.:] )[^.:]{0,40})(?: |, (?=Further, |However, |The Committee ))${STARTS_A_SENTENCE}`,
  '. ',
];

/** A colon that opens a list whose items are sentences. */
const COLON_BEFORE_SENTENCE: Rewrite = [
  /(?:(?<=\bas (?:follows|under|below))[:-]|:(?<=[^.:‘“"]{100} [a-z]+:)(?= (?:The|To|It|Under) )) (?=[A-Z])/g,
  '. ',
];

const DATE = pattern()`${FULL_DATE}|\d\d?[./-]\d\d?[./-]\d{4}`;
const PAPER =
  /(?:(?:its|an?|the) )?(?:[A-Z]\w+ ){0,2}(?:[Nn]otification|[Oo]rder|letter|[Mm]emorandum|advisory|Decision|O\.?M\b\.?|S\.O\.|G\.?S\.?R\b\.?)(?: ?(?:[Nn]o\b\.?|number|S\.O\.|G\.S\.R\.|[^\s,]*\d[^\s,]*(?<!\.)|\(E\)))*/;
const DETAILS =
  /(?:(?:the |its |their )?(?:[\w/]+[ -]wise )?(?:details|list|break-?up)(?: of (?:which|the same)| thereof)?|which)/;
const ELSEWHERE =
  /(?:(?:given|placed|provided|enclosed|attached|detailed|tabled|listed|shown|indicated) )?(?:(?:at|in|as) (?:the )?Annex\w*(?:[ –-]+(?:[IVX]+|[A-Z\d])\b)?|annexed|as (?:under|follows|below)|below)/;

/** A sentence keeps its point when it loses the paper that it cites or the annexure that it points to. */
const POINTERS: Rewrite[] = [
  [pattern('g')`,? vide ${PAPER},? dated (${DATE})(?! and )`, ' on $1'],
  [
    pattern(
      'g',
    )`,? vide ${PAPER}(?: and ${PAPER}, respectively)?(?=,? (?!and|dated)[a-z]|\.(?: |$))`,
    '',
  ],
  [/\bvide(?= which| (?:the |an? )?(?:amendment|(?:[A-Z(][\w()]* |and |of ){1,12}Act\b))/g, 'by'],
  [/\bVide(?= (?:the |an? )?amendment)/g, 'By'],
  [
    pattern(
      'g',
    )`(?:(?:[,;]|,? and) ${DETAILS} (?:is|are) |(?<!\b(?:is|are|was|were)),? as (?:per (?:the )?details )?(?!below))${ELSEWHERE}(?:\.|:$|$)`,
    '.',
  ],
  [/(?<=\d[^.]{0,200}),? with the following [a-z ]{3,40}:$/, '.'],
];

const STATE = pattern()`(?:Jammu (?:and|&) )?${anyOf(STATES.join(', '))}(?! (?:and|&) Nicobar)|[A-Z][a-z]+ [Dd]istrict`;
const ASKED_ABOUT = pattern()`including (?:in )?(?:the )?(?:[Ss]tates? of )?${STATE}(?:(?:,? and|,| of) ${STATE}){0,3}`;
const WHOLE_COUNTRY =
  /(?<=country|India|\bUTs?\)?|Territories|(?:all|all the|across|\d) [Ss]tates)/;

/** A reply names the State of the member who asked, which adds nothing to "the country". */
const MEMBERS_STATE: Rewrite = [
  pattern(
    'g',
  )`${WHOLE_COUNTRY}(?: \(${ASKED_ABOUT}\)|,? ${ASKED_ABOUT}(?:,(?= (?:is|are|has|have|to|since|into|under|through|for) )|(?=\.|, (?:[a-z]|[A-Z]{2})| [a-z])(?!,? and [A-Z]| including)))(?!.{0,400}\b(?:the|that) [Ss]tate\b(?! of| Gov))`,
  '',
];

const FEWER_WORDS: Rewrite[] = [
  [/\ban? (?:total |overall )?(?:financial|budgetary|budget) outlay\b/g, 'an outlay'],
  [/,? with (?:an?|the) (?:aim|objective|view) to(?= [a-z]+\b(?<!ing))/g, ' to'],
  [/\bStates(?: and |\/| & )Union Territories(?: \(UTs\))?/g, 'States and UTs'],
  [/\b([Dd]uring|[Ff]or) the (?:period|year) (?=(?:FY )?20\d\d)/g, '$1 '],
  [/\b([Aa]) Memorandum of Understanding(?: \(MoU\))?/g, '$1n MoU'],
  [/\bamounting to(?= ₹)/g, 'of'],
];

const PLAIN_WORDS: Rewrite[] = [
  // A reader does not know which ministry is speaking. Its money, though, is not the whole government's.
  [
    /\b([Tt])h(?:e|is) (?:Ministry|Department|DoF)(?<!\b(?:of|to|for|under|with|in) th\w+ \w+)(?=,? [a-z]|\.)(?! of| for| related)(?<!(?:budget|allocat|expenditure)[^.]{0,200})(?![^.]{0,200}(?:budget|allocat|expenditure|received|spent))/g,
    '$1he Government',
  ],
  [/\ba sum of (?=₹)/g, ''],
  [
    /(?:(?<=[Bb]etween |and )the Government of (?:the )?(?:Republic|State|Kingdom) of |(?<=Republic of India and )(?:the )?Government of |(?<=[Bb]etween )the Government of (?=\w+ and the Government of (?:the )?Republic))(?=[A-Z])(?!Korea|China|Congo)/g,
    '',
  ],
  [/\bwith effect from\b/g, 'from'],
  [/\b([Tt]he) the\b|(?<= )([a-z]{5,}) \2\b/g, '$1$2'],
  [/, as (?:amended(?: from time to time)?|applicable)(?:,|(?=\.))/g, ''],
  [/‘(?![^‘]*[’'])/g, ''],
];

/** A ban told without the exception that follows it would be false. */
const EXCEPTION: Rewrite = [
  /\.(?<=(?:\bNo [^.]{0,120} shall|shall not|cannot|do(?:es)? not(?=,? (?:\w+,? ){0,3}(?:need|require|apply|attract)),?) [^.]{0,200}\.)(?<!(?:except|unless|without) [^.]{0,200}\.)(?= (?:[^.]{0,200}\. )?(?:However|Such [^.]{0,60} may ))/g,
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

/** Growth is taken to be real, so a figure that includes inflation must say so. */
const pricesNamedIn = (text: string): Rewrite[] =>
  /current prices/i.test(text) && !/constant|\breal\b/i.test(text)
    ? [
        [
          /(?<=\b(?:GVA|GDP)\b(?![^.]*current prices)[^.]{0,80}growth of [\d.]+%)/g,
          ' at current prices',
        ],
      ]
    : [];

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
  LOST_STOP,
  COLON_BEFORE_SENTENCE,
  MEMBERS_STATE,
  ...POINTERS,
  ...BREAKDOWNS,
  EXCEPTION,
  ...PLAIN_WORDS,
  ...FEWER_WORDS,
  ...budgetNamedIn(`${title} ${text}`),
  ...partiesNamedIn(title),
  ...pricesNamedIn(text),
  ...companiesNamedIn(text),
];
