import { MONTH } from './house-style.ts';
import { anyOf, pattern, rewrite, type Rewrite, wordsLike } from './patterns.ts';

/** Things that are done on one day, unlike totals that build up to it. */
export const HAPPENED = wordsLike(
  `amended, announced, approved, commenced, commissioned, constituted, deposited, enacted, established, extended, inaugurated, initiated, introduced, issued,
  launched, notified, published, received, released, secured, signed, started`,
  '',
);

const WHEN = pattern()`(?<![Aa]s )\b(?:[Oo]n (?:\d\d? ${MONTH} |\d\d?[./-]\d\d?[./-])|[Ii]n (?:${MONTH} )?)(?:19|20)\d\d\b(?![–-])`;
const SAME_CLAUSE =
  /(?:(?!\b(?:which|that|who|since|from|launch|held|was|is|has|have|[a-z]+ed)\b|, \w+ing |;).){0,160}?/;
const DATED_EVENT = pattern()`(?:(?=(?:been )?${HAPPENED}(?! \d)${SAME_CLAUSE}${WHEN})|(?=(?:been )?${HAPPENED})(?<=(?:^${WHEN},? ${SAME_CLAUSE}|^${SAME_CLAUSE}${WHEN},? |, ${WHEN}, )ha\w+ ))(?!.* and (?:been|taken|given) )`;

const TENSES: Rewrite[] = [
  [pattern()`\bhas ${DATED_EVENT}been `, 'was '],
  [pattern()`\bhave ${DATED_EVENT}been `, 'were '],
  [pattern()`\bha(?:s|ve) ${DATED_EVENT}`, ''],
  [
    pattern()`\bhad (?=${HAPPENED})(?<!\b(?:By|As o[nf]|Till|[Bb]efore|[Ee]arlier|[Ii]f|[Aa]fter|that|which|who)\b.*)(?!.*\b(?:before|earlier|but)\b)`,
    '',
  ],
];

const OPENER = anyOf(
  'A[st], After, By, During, For, From, If, In, O[fn], Out, Since, Through, Till, To, Under, When, Where, While, With, [A-Z][a-z]+(?:ing|ed)',
);
/** The comma before a law's year or inside a number sets nothing apart. */
const NO_COMMA = /(?:[^,]|,(?=\d| \d{4}\b))/;

const COMMAS: Rewrite[] = [
  [
    pattern()`^((?:${OPENER} ${NO_COMMA}+, (?!(?:which|who|an?|\w+ed|\w+ing|however)\b)|(?!${OPENER} ))${NO_COMMA}+),(?= (?:is|are|was|were|has|have|can|does|aims|provides|seeks) )(?<! (?:is|are|was|were|has|have|[a-z]+s (?:to|the|an?)) .*)`,
    '$1',
  ],
  [
    pattern()`^((?!${OPENER} )[^,]*[A-Z)]\w*, (?:an?|under the) (?:(?!\b(?:which|that|who|where|is|was|has)\b)[^,])+?)(?<!and)(?= (?:has|is|was) )(?<! [a-z]+(?:ed|s) .*,.*)`,
    '$1,',
  ],
  [pattern()`(?<=^(?:As o[fn]|On) (?:\d+ )?${MONTH} \d{4}) (?=[\d₹]|the )`, ', '],
  [/(?<=^Since|^Although|\bsuch as|\bthereby|\bunder which|\bincluding),(?= [^,]{25}| [“‘"])/g, ''],
  [/(?<=[a-z)]),? namely[;,:]? /g, ', namely '],
];

const WORDS: Rewrite[] = [
  [/(?<=\bcompris(?:es?|ing)) of\b|(?<=\b(?:recommends|urged|requested)) for(?= \w+ing )/g, ''],
  [/(?<=\b(?:emphasi[sz]e[sd]|stresse[sd]|discussed)) (?:up)?on(?= the )/g, ''],
  [/(?<=\bha(?:s|ve)) been(?= benefit+ed)|(?<=\d) (?:numbers?|[Nn]os\.?) of\b/g, ''],
  [/\ban(?= [B-DFGJ-NP-TV-Zb-dfgj-np-tv-z][a-z]{4})/g, 'a'],
  [/(?<=(?:^|, )₹[\d,.]+ (?:lakh|crore) )have\b/, 'has'],
  [/^(Total n|N)umber of (?=[a-z])/, 'The number of '],
  [/(?<=^The number of (?:(?!who|that|which)\w+ ){1,4})have\b/, 'has'],
  [/^Total(?:ly)? (?=\d)|^(?:An amount|A sum) of (?=₹)|^The (?=India['’]s |Mission [A-Z])/, ''],
  [/(?<= )a(?= (?!eu|on[ec])[aeio][a-z]{4})/g, 'an'],
  [/(?<=\bha(?:s|ve) )lead(?= to)/, 'led'],
  [/(?<=\bincludes?);|(?<=^A total) number(?= of \d)/, ''],
  [pattern()`(?<=ed )in(?= \d\d? ${MONTH} \d{4})`, 'on'],
  [/(?<=\breached) to(?= [\d₹A-Z])/, ''],
  [/^In order to\b/, 'To'],
];

const BODY_OR_SCHEME =
  anyOf(`Agency, Authority, Bank, Board, Bureau, Cabinet, Centre, Commission, Committee, Corporation, Council, Department, Directorate, Government, Institute,
  Ministry, Mission, Office, Organi[sz]ation, Plan, Policy, Programme, Scheme`);
const NAME_WORD = /(?:[A-Z][a-z]+|of|and|for|on|&)/;
/** "Central Water Commission (CWC) has" lacks its article. "Mission Mausam" and "Each Board" do not. */
const BARE_NAME = pattern()`(?=(?:National|Central|Union|Indian?|Reserve) |(?:Ministry|Department|Directorate|Bureau|Council|Government) |[^(,]+ \([A-Z]+\) )(?!${OPENER} |(?:The|This|That|Each|Every|No|Any|An|One|Its|Another|Mission|Pradhan|Prime) )(?=(?:${NAME_WORD} ){0,7}${BODY_OR_SCHEME}(?: (?:General )?(?:of|for|on)(?: ${NAME_WORD}){1,8})?(?: ?\([^()]+\))?(?:, | (?:had|will|shall|[a-z]+(?:ed|s))(?<! as| across|Government \w{4,}s) ))`;

const ARTICLES: Rewrite[] = [
  ...['country', 'project', 'scheme', 'majority', 'vast majority'].map((noun): Rewrite => [
    pattern('i')`^${noun}(?= (?:has|is|will|aims|(?<=majority )of) )`,
    `The ${noun}`,
  ]),
  [
    /(?<=\b(?:[Dd]uring|[Ii]n|[Oo]ver|for|within) )(?=(?:last|next|past) (?:\d+|[a-z]+) (?:financial )?(?:years|months|days)|country[ ,.](?!of))|(?<=\b(?:by|under) )(?=(?:Ministry|Department) of |Government of India)/g,
    'the ',
  ],
  [
    /(?<=\bwith )(?=total (?:\w+ )?(?:outlay|cost|capacity|investment) of)|(?<=\bon )(?=(?:dai|week|month|quarter|year)ly basis|(?:regular|pilot) basis)/g,
    'a ',
  ],
  [
    pattern()`^(?:${BARE_NAME}|(?=(?:Ministry|Department) of |Government (?:has|is |of |through|[a-z]+ed (?:the|an?|[“A-Z]))|Prime Minister [a-z]+ed ))`,
    'The ',
  ],
  [pattern()`^(${OPENER} [^,]*, )${BARE_NAME}(?<![A-Z][a-z]+, )`, '$1the '],
];

/** Mends the slips of grammar that are common in official prose. */
export const withoutSlips = (sentence: string): string =>
  rewrite(sentence, [...COMMAS, ...TENSES, ...WORDS, ...ARTICLES]);
