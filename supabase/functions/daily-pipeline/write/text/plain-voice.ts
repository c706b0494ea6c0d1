import { anyOf, pattern, rewrite, type Rewrite } from './patterns.ts';
import { capitalise } from './words.ts';

const HONORIFIC = /\b(?:Shri|Smt|Sushri|Sh|Dr|Prof|Mr|Mrs|Ms|Thiru)\b\.? ?/;
const STYLE_OF_ADDRESS =
  /\b(?:Hon['’]*ble|Honou?rable(?! mention)|(?:His|Her) Excellency,?|H\.E\.) ?/;
const PERSON = /(?:[A-Z](?:[a-z]+|\.) ?){1,4}(?<! )/;
const PRIME_MINISTER = pattern()`(?:the )?(?:Prime Minister|PM)(?: of India)?(?:,? ${HONORIFIC}?${PERSON})?`;
/** In "Shri A, Minister of Coal, Shri B" the office is the first person's. */
const NO_NAME_BEFORE = pattern()`(?<!${HONORIFIC}${PERSON}, (?:the )?(?:Union )?)`;
const PORTFOLIOS = /(?:[A-Z(][\w()’'-]*|of|for|and|the|in|&)[,;]? /;

const DIGNITARIES: Rewrite[] = [
  [pattern('gi')`${STYLE_OF_ADDRESS}`, ''],
  [pattern('g')`(?<=Cabinet|Affairs|\)),? chaired by ${PRIME_MINISTER},?`, ''],
  [
    pattern(
      'g',
    )`,? ?\b(?:[Uu]nder|[Ii]n line with|[Gg]uided by|[Ii]nspired by) the (?:\w+ )?(?:leadership|guidance|vision) of ${PRIME_MINISTER}(?![a-z]| [A-Z])(?: and (?:the )?(?:\w+ )?guidance of [^,]{0,60}?${HONORIFIC}${PERSON}(?![a-z]))?(?! and),?`,
    '',
  ],
  [
    pattern(
      'g',
    )`${NO_NAME_BEFORE}(?:[Tt]he )?(?:Union )?Minister of State ${PORTFOLIOS}{1,45}?${HONORIFIC}(${PERSON}),?`,
    'Minister of State $1',
  ],
  [
    pattern(
      'g',
    )`${NO_NAME_BEFORE}(?:[Tt]he )?Union (?:\w+ (?:(?:and|&) \w+ )?)?Minister,? ${PORTFOLIOS}{0,25}?${HONORIFIC}(${PERSON}),?`,
    'Union Minister $1',
  ],
  [
    pattern(
      'g',
    )`(?:[Tt]he )?(Prime Minister|Vice[- ]President|President)(?: of India)?, ${HONORIFIC}(${PERSON}),?`,
    '$1 $2',
  ],
  [pattern()`^The Prime Minister, (${PERSON}),`, 'Prime Minister $1'],
  [/^(?:Shri |PM )Modi\b/, 'The Prime Minister'],
  // "PM SHRI" is a scheme, and "Dr. Ambedkar" is part of many names.
  [pattern('g')`${HONORIFIC}(?! ?(?:B\. ?R\. )?Ambedkar)(?=[A-Z])`, ''],
  [/ [Jj]i\b| alias (?:[A-Z]\w+ ?){1,3}(?<! ),?/g, ''],
];

const CONNECTIVE =
  anyOf(`Further, Furthermore, Also, Moreover, Additionally, In addition(?: to (?:this|the above))?, Besides(?: this)?, Accordingly,
  Yes, Friends, At (?:around |about )?[\\d:]+ [AP]M, \\w+ years later(?=, in \\d), As per (?:the )?available information, Pursuant thereto, In fact, In reality, (?:Speaking o|O)n (?:this|the) occasion, To(?:wards)? this end,
  (?:To \w+(?: \w+)?|In (?:pursuance|line|continuation) \w+|Building on|Complementing|Alongside|Against) (?:this|these)(?: [a-z-]+){0,3}, At the outset, As a result, Looking ahead, Going forward, Similarly, Likewise, Meanwhile, Notably, Importantly, Significantly, Concurrently, Simultaneously, In parallel, At the same time,
  In this (?:regard|context|connection|direction), In view of (?:this|the above), Apart from (?:this|the above), Overall, Therefore, Thus, Hence, However`);
const PRAISE = anyOf(
  `landmark, historic, path-?breaking, transformative, prestigious, remarkable, ambitious, momentous, unwavering, impressive, commendable, revolutionary, robust, visionary, whopping,
  wonderful, iconic, immense, revered, world[- ]class, state-of-the-art, overwhelming, phenomenal`,
);
const FLOURISH = anyOf(
  `marking, underscoring, reflecting, reaffirming, reinforcing, highlighting, demonstrating, showcasing, underlining, signall?ing, ushering, paving, setting the stage`,
);

const PRAISING_WORDS: Rewrite[] = [
  [pattern('g')`\ban? ${PRAISE} (?=US[D$]|[₹\d])`, ''],
  [pattern('g')`\b([Aa])n? ${PRAISE} (?!and|of|in |for)(?=[aeioAEIO])`, '$1n '],
  [pattern('g')`\b([Aa])n? ${PRAISE} (?!for)(?=[^aeiouAEIOU])`, '$1 '],
  [
    pattern(
      'g',
    )`(?<!\b(?:[Aa]n?|and|is|was|as|been|most)|,) ${PRAISE} (?!and|of|in |for|high|low|site|monument|city|town)`,
    ' ',
  ],
];

export const withoutPraise = (text: string): string => rewrite(text, PRAISING_WORDS);

const ORNAMENTS: Rewrite[] = [
  [
    /^(?:\w+ing|\w+ed|In|Under|With|As) [^,]{0,60}\b(?:vision|leadership|guidance) of [^,]{0,20}Minister[^,]*, (?=the |an? |Union |Minist|Government|India )/,
    '',
  ],
  [/\b(?:is|are) pleased to announce/, 'announced'],
  [
    /(?<=[Tt]he Government)(?<!(?:and|of) the Government) of India\b(?! \(| Act| and|, (?:the )?Government)/g,
    '',
  ],
  [
    pattern()`^(?:${CONNECTIVE}, ?|(?:Further|Also|Accordingly|Moreover) (?=the|an?\b|it\b|[io]n\b))+`,
    '',
  ],
  [
    /^(?:In|As|Marking) (?:an?|another|yet another) (?:major|significant|landmark|historic|key|big|important|decisive)\b[^,]*(?:, (?=the |an? )|(?<=\b[a-z]+|\)), (?=[A-Z]))/,
    '',
  ],
  [
    /^It (?:is|was|may be) (?:\w+ )?(?:noted|informed|stated|mentioned|submitted|noteworthy|reported|pertinent to (?:note|mention)|to (?:note|mention)) that,? /i,
    '',
  ],
  [pattern()`, (?:thereby |further )?${FLOURISH} \D*$`, '.'],
  [
    /,? in (?:the )?(?:august )?presence of .{0,300}?,(?= (?:launched|inaugurated|released|unveiled|signed) )/,
    '',
  ],
  [/^(?=(?:Ministry|Department) of |(?:Central )?Government (?:of India|has|is) )/, 'The '],
  [/^The Government of India(?= has| is)/, 'The Government'],
  ...PRAISING_WORDS,
  [/(?<!but|\bas|,) also\b(?! known| called)/, ''],
  [/\b(has|have) further\b/, '$1'],
  [
    / further(?= (?:held|recommends|notes|proposes|provides|noted|clarified|directed|observed|states))/,
    '',
  ],
  [/ on behalf of the [\w. ]{0,20}people of India/, ''],
  [
    / at (?:around |about )?\d{4} hrs|\bDepartment[- ][Rr]elated (?=Parl)| recently(?=.* on \d+ \w+ \d{4})| in turn(?= has)|(?<=\d) number of/g,
    '',
  ],
  [
    / (?:achieved|reached|crossed|marked) (?:an?|another|the) (?:\w+ )?(?:milestone|landmark)(?: in [^,\d]{0,60}?)? (?:by|of) (cross|reach|install|complet|achiev|surpass)ing /,
    ' $1ed ',
  ],
  [
    /(?<=\bsigned) (?:between|by) (?=.*(?:Secretary|Director|Negotiator))(?:[A-Z]\w+ ){1,2}[A-Z]\w+, .*?,(?= on \d)/,
    '',
  ],
  [
    / marked an? (?:\w+ )?(?:moment|milestone) .{0,60}? with the (announc|launch)(?:ement)? of /,
    ' $1ed ',
  ],
  [/(?<=^(?:To|In|Keeping|With) [^,]*[a-z], )(?=Ministry of |Government (?:has|is) )/, 'the '],
  [/,? (?:therefore|accordingly),(?= [a-z])| therefore(?= [a-z])/, ''],
  [/\bis of the (?:considered )?(?:view|opinion) that/, 'holds that'],
  [
    /^At the invitation of .{0,120}?, (?:Narendra Modi, Prime Minister of (?:the Republic of )?India,|the Prime Minister of (?:the Republic of )?India, Narendra Modi,?)/,
    'Prime Minister Narendra Modi',
  ],
  [
    /^As per (?:the )?information (?:provided by|received from|made available by) (?![^,]*(?:Government|State) of)[^,]{3,70}, (?=the |as o[nf] )/,
    '',
  ],
  [/^(?:The )?\w+ (?:has been|is|are) (?:clear|simple|substantial|evident): /, ''],
  [
    /,? while presenting the (Union Budget \S+) in (?:the )?Parliament( on \d+ \w+ \d{4})?,/,
    ', presenting the $1$2,',
  ],
  [/presented\/laid/, 'presented'],
  [/(?<=\w), GoI\b|^The (?=India['’]s |Mission [A-Z])/g, ''],
  [/^Total(?:ly)? (?=\d)/, ''],
  [/(?<=^As o[fn] (?:\d+ )?\w+ \d{4}) (?=[\d₹]|the )/, ', '],
  [/, a first-of-its-kind \w+,/, ''],
  [/\s+/g, ' '],
  [/(?<=[a-z)]), (?=(?:was|were|has|have) (?:been )?\w+ed\b)(?<!,.*,.*)/, ' '],
  [
    /(?<!and|,) (?:hereby|officially|accordingly(?= \w+(?:s|ed) )|successfully|formally|actively|proactively)\b(?! and|,)/g,
    '',
  ],
  [/,? and (?:advance|reali[sz]e|further|fulfil+) the (?:\S+ ){0,3}vision of \D*$/, '.'],
  [/,? (?:in line with|in alignment with|aligned with) the (?:\S+ ){0,3}vision of [^,₹%]*\.$/, '.'],
];

const SAID =
  anyOf(`said, stated, informed, noted, added, highlighted, emphasi[sz]ed, underlined, underscored, observed, mentioned,
  pointed out, remarked, stressed, reiterated, explained, asserted, told, laid a statement, shared, recalled, announced`);
const SPEAKER = pattern()`\b(?:[Hh]e|[Ss]he|Minister|Secretary|President|Speaker|Chair(?:man|person)|Sabha|House)\b|^The (?:Government|reply) (?:has )?(?:further |also )?(?:stated|informed)|${HONORIFIC}`;
const ATTRIBUTION = pattern()`^(.{0,330}?)\b${SAID}\b(?:(?:[^,.]|,(?= in (?:the )?(?:Lok|Rajya))){0,70}? that,?|,|(?<=(?<!the )said)(?! (?:in|on|at|to|while|here|today|during)\b)) `;
const TRAILING_ATTRIBUTION = pattern()`, (?:he|she|(?:the )?(?:Union )?Minister\b.{0,330}?|${HONORIFIC}${PERSON}) (?:further )?${SAID}(?: (?:in|here|today)\b.{0,70})?\.$`;
const IN_A_REPLY = /^(?:In (?:a |his |her )?(?:written )?reply|Replying to)[^,]*, /;

export const withoutDignitaries = (text: string): string => rewrite(text, DIGNITARIES).trim();

/** "The Minister said that X" as "X". Courts, committees and studies keep their attribution. */
export function reportedClaim(sentence: string): string | undefined {
  const [attribution] = ATTRIBUTION.exec(sentence) ?? [];
  if (attribution && SPEAKER.test(attribution))
    return sentence
      .slice(attribution.length)
      .replace(/,? and that (?=[a-z]{2,} )/, ', and ')
      .replace(/\bour (?=people|country|nation|farmers|youth)/g, 'the ');
  return TRAILING_ATTRIBUTION.test(sentence)
    ? sentence.replace(TRAILING_ATTRIBUTION, '.')
    : undefined;
}

/** The office of whoever a sentence reports, as in "Prime Minister". */
export const speakerIn = (sentence: string): string | undefined =>
  /\b(?:(?:Prime|Finance|Home) Minister|Minister|Vice[- ]President|President|Secretary|Speaker)\b/.exec(
    ATTRIBUTION.exec(sentence)?.[0] ?? '',
  )?.[0];

/** A sentence without honorifics, praise, or the words that tied it to the one before. */
export const inPlainVoice = (sentence: string): string =>
  capitalise(
    rewrite(capitalise(withoutDignitaries(sentence.replace(IN_A_REPLY, ''))), ORNAMENTS).trim(),
  );
