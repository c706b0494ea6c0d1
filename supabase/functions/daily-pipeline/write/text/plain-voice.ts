import { FULL_DATE } from './house-style.ts';
import { anyOf, pattern, rewrite, type Rewrite } from './patterns.ts';
import { withoutSlips } from './slips.ts';
import { capitalise } from './words.ts';

const HONORIFIC = /\b(?:Shri|Smt|Sushri|Sh|Dr|Prof|Mr|Mrs|Ms|Thiru)\b\.? ?/;
const STYLE_OF_ADDRESS =
  /\b(?:(?:the )?(?:Rt\.? )?Hon\b\.?(?= [A-Z])|Hon['’]*ble|Honou?rable(?! mention)|(?:His|Her) Excellency,?|H\.E\.) ?/;
const PERSON = /(?:(?!India)[A-Z](?:[a-z]+|\.) ?){1,4}(?<! )/;
const PRIME_MINISTER = pattern()`(?:the )?(?:Prime Minister|PM)(?: of India)?(?:,? ${HONORIFIC}?${PERSON})?`;
/** In "Shri A, Minister of Coal, Shri B" the office is the first person's. */
const NO_NAME_BEFORE = pattern()`(?<!${HONORIFIC}${PERSON}, (?:the )?(?:Union )?)`;
const PORTFOLIOS = /(?:[A-Z(][\w()’'-]*|of|for|and|the|in|&)[,;]? /;

const DIGNITARIES: Rewrite[] = [
  [pattern('gi')`${STYLE_OF_ADDRESS}`, ''],
  [/\bRaksha Mantri\b/g, 'Defence Minister'],
  [
    /^(?:The )?Chief Guest, |^At the invitation of .{0,120}?, (?=(?:the )?(?:Prime Minister|President)\b)/,
    '',
  ],
  [pattern('g')`(?<=Cabinet|Affairs|\)),? chaired by ${PRIME_MINISTER},?`, ''],
  [
    pattern(
      'g',
    )`(?:,(?<!^(?:\w+ing|In|On|To|Since) [^,]*,))? ?\b(?:[Uu]nder|[Ii]n line with|[Gg]uided by|[Ii]nspired by) the (?:\w+ ){0,2}(?:leadership|guidance|vision) of ${PRIME_MINISTER}(?![a-z]| [A-Z])(?: and (?:the )?(?:\w+ )?guidance of [^,]{0,60}?${HONORIFIC}${PERSON}(?![a-z]))?(?! and),?`,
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
  [
    pattern()`^(?:The )?Minister (?:of|for) ${PORTFOLIOS}{6,25}?(?=Shri|Smt|Dr)${HONORIFIC}(${PERSON}),?`,
    'Minister $1',
  ],
  [/^(?:Shri |PM )Modi\b|^PM(?= [a-z]+ed )/, 'The Prime Minister'],
  // "PM SHRI" is a scheme, and "Dr. Ambedkar" is part of many names.
  [pattern('g')`${HONORIFIC}(?! ?(?:B\. ?R\. )?Ambedkar)(?=[A-Z])`, ''],
  [/ [Jj]i\b| alias (?:[A-Z]\w+ ?){1,3}(?<! ),?/g, ''],
];

const CONNECTIVE =
  anyOf(String.raw`Further(?:,? to (?:this|(?:the )?above))?, Furthermore, Also, Moreover, Additionally, (?:In addition|Besides|Apart)(?: to| from)?(?: this| these| (?:the )?above)?, That apart, As (?:mentioned|stated) (?:previously|earlier|above), Accordingly, Consequently,
  Yes, Friends, At (?:around |about )?[\d:]+ [AP]M, As per (?:the )?available information, Pursuant thereto, In fact, In reality, In contrast, (?:Speaking o|O)n (?:this|the) occasion, To(?:wards)? this end,
  (?:(?:In order t|T)o \w+(?: \w+)?|In (?:pursuance|line|continuation) \w+|Building on|Carrying|Complementing|Recogni[sz]ing|Along(?:side| with)|Against) (?:this|these)(?: [a-z-]+){0,3}, At the outset, At its core,
  As an? (?:overall )?result, Looking ahead, Going forward, Similarly, In the same way, Likewise, Meanwhile, Notably, Importantly, Significantly, Concurrently, Simultaneously, In parallel, At the same time,
  (?:First|Second|Third|Last)ly, (?:Subsequently|Thereafter)(?=.* (?:in|on|from) (?:\S+ ){0,2}(?:19|20)\d\d), In this (?:regard|context|connection|direction), In view of (?:this|the above), Overall, Therefore, Thus, Hence, However`);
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

const SUBJECT_NEXT = /(?=the |an? |Union |Minist|Prime Minister|Government|India |s?he )/;
const GESTURE = anyOf(
  `Acknowledging, Advancing, Describing, Emphasi[sz]ing, Explaining, Expressing, Highlighting, Reaffirming, Referring to, Reflecting, Reiterating, Setting the, Stressing, Taking a, Underlining, Underscoring`,
);

const OPENINGS: Rewrite[] = [
  [
    pattern()`^(?:${CONNECTIVE}, ?|(?:Further|Also|Accordingly|Moreover) (?=the|an?\b|it\b|[io]n\b|[A-Z]{2})|(?:And|Meanwhile|Additionally|Furthermore),? |In (?:view of this|this regard) (?=the |[A-Z]))+`,
    '',
  ],
  [
    pattern()`^(?:\w+ing|\w+ed|[Ii]n|[Uu]nder|[Ww]ith|[Aa]s) (?=[^,]*(?:Minister|Modi))[^,]*\b(?:vision|leadership|guidance|call)\b[^,]*, ${SUBJECT_NEXT}`,
    '',
  ],
  [
    /^(?:In|As|Marking) (?:an?|another|yet another) (?:major|significant|landmark|historic|key|big|important|decisive)\b[^,]*(?:, (?=the |an? )|(?<=\b[a-z]+|\)), (?=[A-Z]))/,
    '',
  ],
  [pattern()`^${GESTURE} [^,\d]*, ${SUBJECT_NEXT}`, ''],
  [
    /^It (?:is|was|has been|may be) (?:\w+ |to be )?(?:noted|informed|stated|mentioned|submitted|highlighted|noteworthy|reported|pertinent to (?:note|mention)|to (?:note|mention)) (?:(?:in|during) the \w+ )?that,? /i,
    '',
  ],
  // A State that reports a figure is often all that says whose figure it is.
  [
    /^(?:As per|According to) (?:the )?(?:written )?information (?:provided by|received from|made available by) (?![^,]*(?:Government|State) of)[^,]{3,110}, (?=the |as o[nf] |India)/,
    '',
  ],
];

const ORNAMENTS: Rewrite[] = [
  [/\b(?:is|are) pleased to announce/, 'announced'],
  [/\bgraced(?= the (?!occasion))/, 'attended'],
  [
    /(?<=[Tt]he Government|^Government)(?<!(?:and|of) the Government) of India\b(?! \(| Act| and|, (?:the )?Government)/g,
    '',
  ],
  [
    /, under the (?:\w+ )?(?:vision|leadership) of [^,]*(?:Minister|Modi)[^,]*(?=, [a-z]+ [a-z]+ (?:\w+ )?(?:was|has) )/,
    '',
  ],
  [
    pattern()`, (?:thereby |further )?${FLOURISH} \D*?((?<=, marking .*) on ${FULL_DATE}\.)?$`,
    '$1.',
  ],
  [/\.\.$|, which is an? (?:\w+ )?(?:achievement|milestone)\D*$/, '.'],
  [/(?:,? in the (?:august|gracious) presence|, under the (?:\w+ )?leadership) of \D*$/, '.'],
  ...PRAISING_WORDS,
  [/(?<!but|\bas|,) also\b(?! known| called)/, ''],
  [
    /(?<=\bha(?:s|ve)) further\b| further(?= (?:held|recommends|suggests|notes|proposes|provides|noted|clarified|directed|observed|states))/,
    '',
  ],
  [
    / at (?:around |about )?\d{4} hrs|\bDepartment[–\- ][Rr]elated (?=Parl)| recently(?=.* on \d+ \w+ \d{4})| in turn(?= has)|(?<=\w), GoI\b/g,
    '',
  ],
  [
    / (?:achieved|reached|crossed|marked) (?:an?|another|the) (?:\w+ )?(?:milestone|landmark)(?: in [^,\d]{0,60}?)? (?:by|of) (cross|reach|install|complet|achiev|surpass)ing /,
    ' $1ed ',
  ],
  [
    /,? (?:therefore|accordingly|in this (?:connection|regard)(?<=^The \w+, .*)),(?= [a-z])| therefore(?= [a-z])/,
    '',
  ],
  [/\bis of the (?:considered )?(?:view|opinion)(?: that)+/, 'holds that'],
  [/\s+/g, ' '],
  [
    /(?<!and|,) (?:hereby|officially|accordingly(?= \w+(?:s|ed) )|successfully|formally|actively|proactively)\b(?! and|,)/g,
    '',
  ],
  [
    /,? (?:in line with|in alignment with|(?<=, )aligned with) (?:\S+ ){1,5}vision of [^,₹%]*\.$(?<!\b(?:is|are) (?:\w+ )?in \w+ with.*)/,
    '.',
  ],
];

const SAID =
  anyOf(`said, stated, informed, noted, added, highlighted, emphasi[sz]ed, underlined, underscored, observed, mentioned,
  pointed out, remarked, stressed, reiterated, explained, asserted, answered, told, laid a statement, shared, recalled, announced`);
const SPEAKER = pattern()`\b(?:[Hh]e|[Ss]he|Mini?ster|Secretary|President|Speaker|Chair(?:man|person)|Sabha|House)\b|^The Government (?:has )?(?:further |also )?(?:stated|informed)|${HONORIFIC}`;
const ATTRIBUTION = pattern()`^(.{0,330}?)\b${SAID}\b(?:(?:[^,.]|,(?= in (?:the )?(?:Lok|Rajya))){0,70}? that,?|,|(?<=(?<!the )said)(?! (?:in|on|at|to|while|here|today|during)\b)) `;
const TRAILING_ATTRIBUTION = pattern()`, (?:he|she|(?:the )?(?:Union )?Minister\b.{0,330}?|${HONORIFIC}${PERSON}) (?:further )?${SAID}(?: (?:in|here|today)\b.{0,70})?\.$`;
/** What the speaker went on to say or do, which has no subject once the speaker is gone. */
const SPOKE_ON = pattern()`,? (?:and (?:also |further )?${SAID}|(?:while |and,? )?(?:adding|noting|stating|stressing|emphasi[sz]ing)) that,? |,? and (?=(?:urged|acknowledged|called (?:for|upon|on)|expressed|assured|stressed|emphasi[sz]ed|highlighted|reiterated) \D*$)`;

const SPOKESMAN = pattern()`(?:(?:[Tt]he|A) (?:[Ss]enior |written )?(?:reply|[Oo]fficial)|Officials)(?: (?:of|in) the \w+)?|(?:[Tt]he )?(?:Ministry|Department) of [^.]{3,70}? has`;
/** The release's own voice, under another name. */
const OWN_ATTRIBUTIONS: Rewrite[] = [
  [/^(?:In (?:a |his |her )?(?:written )?reply|Replying to)[^,]*, /, ''],
  [/ has (?:informed|stated) that it(?= (?:has|[a-z]+ed) )/, ''],
  [
    pattern()`(?<=^|^\w+, )${SPOKESMAN} (?:further |also )?(?:(?:said|stated|informed|added|noted|highlighted) that,?|said(?= as per| the)) (?!they|(?:[^,]*, )?its? )`,
    '',
  ],
  [/,? adding that (?=.*\d)/, ', and '],
  [pattern()`, ${SPOKESMAN} (?:further |also )?${SAID}\.$`, '.'],
];

export const withoutDignitaries = (text: string): string => rewrite(text, DIGNITARIES).trim();

/** "The Minister said that X" as "X". Courts, committees and studies keep their attribution. */
export function reportedClaim(sentence: string): string | undefined {
  const [attribution] = ATTRIBUTION.exec(sentence) ?? [];
  if (attribution && SPEAKER.test(attribution))
    return sentence
      .slice(attribution.length)
      .replace(pattern()`${SPOKE_ON}\D*$`, '.')
      .replace(SPOKE_ON, ', and ')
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
  withoutSlips(
    [OWN_ATTRIBUTIONS, DIGNITARIES, OPENINGS, ORNAMENTS].reduce(
      (text, rules) => capitalise(rewrite(text, rules).trim()),
      sentence,
    ),
  );
