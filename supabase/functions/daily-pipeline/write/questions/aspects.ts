import { inMidSentence } from '../story/subject.ts';
import { anyOf, pattern } from '../text/patterns.ts';
import { filled, type Gap, type Kind, QUANTITIES } from './blank.ts';
import { ABOUT, DONE, OPENING, PERIOD, THINGS, WORD } from './phrases.ts';

/** What an examiner asks about, with how much each is worth asking. */
export const ASPECT_WORTH = {
  outlay: 4.5,
  target: 3.5,
  limit: 3.5,
  rank: 3.5,
  provision: 2.8,
  deadline: 2.4,
  body: 3,
  partner: 3,
  level: 1.9,
  holding: 2.4,
  launch: 2,
  place: 2,
  tally: 0.7,
};

export type Aspect = keyof typeof ASPECT_WORTH;

export interface Meaning {
  aspect: Aspect;
  /** What the answer is, as in "the target year". Absent when the sentence does not surely say. */
  name?: string;
}

const LIMIT_NOUN = anyOf(
  'limit, ceiling, cap, threshold, grant, subsidy, subvention, assistance, incentive, pension, cover, coverage, net[ -]worth, tenure, tenor, penalty, fine, fee, premium, weight, stipend',
);
const OUTLAY_NOUN = anyOf('outlay, corpus, cost, allocation, budget, funds? size');
const LEVEL_NOUN = anyOf(
  `capacity, growth, investment, share, rate, ratio, size, turnover, income, area, length, production, exports, imports, deficit, surplus, inflation, stake, tax, duty, tariff,
  output, reserves, trade, value, price, capital, expenditure, capex, revenue, receipts, collections?, borrowings?, inflows?, index, population, GDP, GVA, range, MSP, FDI, period`,
);
const QUANTITY_NOUN = pattern()`\b(?:${OUTLAY_NOUN}|${LIMIT_NOUN}|${LEVEL_NOUN}|target)\b`;

const valueOf = (noun: string) =>
  pattern()`\b(?:(?:[Aa]n?|[Tt]he|provid(?:es|ing)|with|and) |(?<=^|, ))(?<what>(?:${WORD}(?<![^s]s|ed) |(?:estimated|approved|installed|revised|administered|\w+-\w+ed) ){0,3}${noun}) (?:of|(?:unchanged )?at) (?:up to (?:a maximum of )?)?${ABOUT}_`;
const REACHES = anyOf(
  `(?:is|are|was|were|has been)(?: (?:estimated|projected|fixed|set|kept|assessed|capped|pegged) (?:at|as|to be))?, (?:shall|will|must) be, st(?:ood|ands?|ays) at, (?:ha(?:s|ve) )?reached,
  (?:(?:ha(?:s|ve)|was|were|is) )?(?:been )?(?:rose|risen|grew|grown|fell|fallen|(?:increas|declin|expand|reduc|rais|enhanc|improv|decreas|revis)ed)(?: \\w+ly)? to`,
);
const STATES_A_VALUE = pattern(
  'i',
)`^${OPENING}(?:the |(?=[^,_]*${QUANTITY_NOUN}))(?<what>(?:(?!(?:as|that|which|has|have|is|are|was|were|will|shall|said) )[^\s,_₹]+ ){0,15}?[^\s,_]+) ${REACHES} ${ABOUT}_(?<period>${PERIOD})(?=[.,]| \(| as | per | \w+ing | of GDP)`;
const RUNS = anyOf(
  'implement\\w+, administer\\w+, launched, developed, released, conduct\\w+, notified, approved, publish\\w+, prepared, regulat\\w+, established, issued, constituted, introduced, funded, organi[sz]ed',
);

type Sign = [Aspect, readonly Kind[], cue: RegExp, name?: string];
const FIGURES = QUANTITIES.filter((kind) => kind !== 'period');

/** The first sign that fits a sentence, read with "_" for the answer, gives its meaning. */
const SIGNS: Sign[] = [
  ['outlay', ['amount'], valueOf(OUTLAY_NOUN), 'the $<what>'],
  ['outlay', ['amount'], /_ (?<what>outlay|corpus)/, 'the $<what>'],
  [
    'outlay',
    ['amount'],
    /_ (?<what>(?:[A-Z]\w+ )+(?:Fund|Package|Scheme))/,
    'the size of the $<what>',
  ],
  [
    'outlay',
    ['amount'],
    /\b(?:outlay|allocat\w+|earmarked)\b[^,₹]*_|_ (?:\w+ ){1,2}(?:allocated|earmarked)/,
  ],
  ['target', FIGURES, valueOf('target'), 'the $<what>'],
  ['limit', QUANTITIES, valueOf(LIMIT_NOUN), 'the $<what>'],
  [
    'limit',
    QUANTITIES,
    valueOf(`(?:minimum|maximum) (?:${WORD.source} ){0,3}${WORD.source}`),
    'the $<what>',
  ],
  ['level', QUANTITIES, STATES_A_VALUE, 'the $<what>$<period>'],
  [
    'target',
    FIGURES,
    pattern()`\b(?:aims|seeks|plans) to (?:increase|enhance|raise|reduce|expand) (?:its )?(?<what>(?:the )?(?:${WORD} ){0,3}${WORD}) to ${ABOUT}_`,
    'the target for $<what>',
  ],
  [
    'level',
    QUANTITIES,
    pattern()`\b(?:raised|increased|enhanced|reduced|cut|revised|lowered) the (?<what>(?:[^\s,_]+ ){0,7}[^\s,_]+) to ${ABOUT}_(?<period>${PERIOD})`,
    'the $<what>$<period>',
  ],
  [
    'limit',
    ['period'],
    pattern()`\b(?:must|shall|(?:ordered|directed) the \w+ to) (?<what>(?!be |ensure |have )[a-z]+ (?:the|an?|its|their) (?:${WORD} ){0,3}${WORD})(?= \(| (?:of|to|with|within) |,)[^_]*\bwithin (?:a period of )?_`,
    'the time allowed to $<what>',
  ],
  [
    'limit',
    QUANTITIES,
    /(?:^|that |, )the (?!.*\blimit\b)(?<what>(?:(?!that )[^\s,_]+ ){0,9}[^\s,_]+) (?:does|do|must|shall|will|should) not exceed _/,
    'the cap on the $<what>',
  ],
  [
    'limit',
    ['period'],
    /(?<!recorded |achieved )\b(?:within|later than) (?:a period of )?_/,
    'the time limit',
  ],
  [
    'limit',
    ['amount'],
    /\b(?<what>loan|deposit|grant|subsidy|cover|assistance|payment|support|incentive)s? (?:of )?up to a maximum of _/,
    'the maximum $<what>',
  ],
  ['limit', ['period'], /^(?!.*%).*(?:\baged? (?:of )?_|_ of age)/, 'the qualifying age'],
  [
    'limit',
    QUANTITIES,
    /\b(?:(?:minimum|maximum|capped|limit|ceiling)(?: \w+){0,3}|not exceed|exceeding|beyond|every|(?:less|more) than|below|above) _|_ (?:or more|and above|(?:interest )?sub(?:sidy|vention))|\b(?:shall|must)\b/,
  ],
  [
    'limit',
    ['amount'],
    /_ (?:per|a) (?:month|year|annum|ha|hectare|quintal|family|beneficiary|day)\b/,
  ],
  ['limit', ['ratio'], /\b(?:Centre|fund|shar|cost)/i, 'the funding ratio'],
  ['limit', ['frequency'], /\b(?:must|shall|will)\b/],
  [
    'target',
    ['date'],
    /\b(?:aims?|target\w*|goal|envisag\w+|achiev\w+|will|projected|expected)\b(?!.* shall ).* by (?:the year |FY )?_/,
    'the target year',
  ],
  [
    'target',
    FIGURES,
    /\b(?:aims? (?:to|at)|target\w*|goal|envisag\w+|will (?:cover|benefit|create|open|add))\b[^,]*_|_[^,]* by 20\d\d/,
  ],
  [
    'deadline',
    ['date'],
    /\b(?:t(?:akes?|ook) effect|into (?:force|effect)|effective|with effect|appl(?:y|icable)) (?:on|from) _|\bon or after _/,
    'the date of effect',
  ],
  [
    'deadline',
    ['date'],
    /\b(?:(?:shall|must) .* by|(?:defer|deadline|timeline|last date).* (?:to|till|until)) (?:FY )?_/,
    'the deadline',
  ],
  [
    'deadline',
    ['date'],
    /\b(?:exten[ds]|continu|valid|exempt|holiday|withdr).* (?:to|till|until) (?:FY )?_/,
    'the end date',
  ],
  [
    'launch',
    ['date'],
    /\b[Ll]aunched (?:(?! and )[^,\d]){0,60}?(?:in|on) (?:the year |FY )?_/,
    'the launch date',
  ],
  [
    'launch',
    ['date'],
    /\b(?:established|set up|formed|enacted|started|introduced|amended|approved) in (?:the year |FY )?_/,
  ],
  [
    'rank',
    ['rank'],
    pattern()`^(?:[^,]*, )?India (?:is|has)\b[^,]* _[ -]largest (?<what>(?:${WORD} ){0,2}${WORD}(?: of (?:the )?(?:${WORD} )?${WORD})?)`,
    'India’s rank as $<what>',
  ],
  [
    'rank',
    ['rank'],
    pattern()`\bIndia rank(?:s|ed) _ (?:globally |in the world )?in (?!the world)(?<what>(?:the )?(?:${WORD} ){0,4}${WORD})`,
    'India’s rank in $<what>',
  ],
  ['rank', ['rank'], /_/],
  ['holding', ['wording'], /_/],
  ['provision', ['provision'], /[a-z] _|_ (?:of|does|is|\w+s)\b/],
  ['provision', ['bench'], /_ majority|majority of _/, 'how the bench divided'],
  ['level', ['bench'], /_/, 'the size of the bench'],
  ['provision', ['law', 'status'], /_/],
  [
    'body',
    ['ministry'],
    /_,? (?:is|has been) (?:implementing|the nodal)|_ (?:implements|administers|runs)|\b(?:initiative|scheme|programme|(?:implemented|administered)) (?:of|by) (?:the )?_/,
    'the ministry in charge',
  ],
  [
    'body',
    ['body'],
    /_ (?:is|as) the (?:nodal|implementing)|\bimplemented (?:by|through) (?:the )?_/,
    'the implementing body',
  ],
  [
    'body',
    ['ministry', 'body'],
    pattern()`_ (?:has |on \d+ \w+ \d+ )?${RUNS}|${RUNS} (?:jointly )?by (?:the )?_|\b(?:under|report of|registered with|approval of) (?:the )?_`,
  ],
  [
    'partner',
    ['country'],
    /\bIndia(?: and | & |[–-])(?:the )?_|_ and India|\b(?:signed|agreement|MoU|exercise|partnership)\b.* with (?:the )?_/i,
    'the partner country',
  ],
  [
    'place',
    ['city', 'country'],
    /\b(?:held|concluded|host\w+|began)\b[^,]* (?:in|at) _/,
    'the venue',
  ],
  [
    'place',
    ['city', 'State'],
    /\b(?:located|set up|inaugurated|established|discovered|commissioned|launched|foundation stone)\b[^,]* (?:in|at) _/,
    'the location',
  ],
  [
    'rank',
    ['State', 'country'],
    /_(?:['’]s)? (?:\w+ ){0,3}(?:top(?:s|ped)|leads|highest|largest|first)\b/,
  ],
  ['level', ['percentage'], /_ of |\b(?:is|was) _/],
  ['level', FIGURES, valueOf(`${WORD.source} ${LEVEL_NOUN}`), 'the $<what>'],
  [
    'level',
    ['amount', 'percentage', 'measure'],
    pattern(
      'i',
    )`${QUANTITY_NOUN}[^,\d]*_|_ (?:\w+ ){0,3}${QUANTITY_NOUN}|\b(?:gr[eo]w\w*|contribut\w+|accounts? for) (?:by |at )?${ABOUT}_`,
  ],
  [
    'tally',
    ['amount'],
    /(?<!of )_ (?:has been|have been|was|were) (?<what>released|disbursed|sanctioned|transferred|paid)/,
    'the sum $<what>',
  ],
  [
    'tally',
    ['count'],
    pattern()`_ (?<what>${THINGS}) are (?:now |currently )?(?<done>operational|functional|registered)`,
    'the number of $<what> $<done>',
  ],
  [
    'tally',
    ['count'],
    pattern()`_ (?<what>${THINGS}) (?:have been|were) (?<done>${DONE})(?! (?:into|with|as|to)\b)`,
    'the number of $<what> $<done>',
  ],
  [
    'tally',
    ['count'],
    pattern()`\bha(?:s|ve) (?<done>${DONE})(?<!reached) ${ABOUT}_ (?<what>${THINGS})`,
    'the number of $<what> $<done>',
  ],
  [
    'tally',
    ['count'],
    pattern()`\bcover(?:s|ing)? ${ABOUT}_ (?<what>${THINGS})`,
    'the number of $<what> covered',
  ],
  ['tally', QUANTITIES, /_/],
];

const EMPTY_WORDS =
  /\b(?:overall|positive|(?:total )?financial(?= outlay)|total(?= outlay| cost)|record|strong|key|present|robust|healthy|impressive|significant|highest[ -]ever) | ?\([^()]*\)|(?<=^)the (?!country|world)(?=\S+['’]s |an? |each |every )/gi;

/** What the answer is to its sentence. Undefined for a date or a name that is there in passing. */
export function meaningOf(gap: Gap): Meaning | undefined {
  const gapped = inMidSentence(filled(gap, '_'));
  for (const [aspect, kinds, cue, naming] of SIGNS) {
    const match = kinds.includes(gap.kind) && cue.exec(gapped);
    if (!match) continue;
    const name = naming
      ?.replace(/\$<(\w+)>/g, (_, group: string) => match.groups?.[group] ?? '')
      .replace(EMPTY_WORDS, '');
    return { aspect, name };
  }
  return undefined;
}
