import { anyOf, pattern } from '../text/patterns.ts';
import { filled, type Gap, type Kind, QUANTITIES } from './blank.ts';
import { ABOUT, MOVED, THINGS } from './phrases.ts';

/** What an examiner asks about, with how much each is worth asking. */
export const ASPECT_WORTH = {
  outlay: 4.8,
  target: 3.8,
  limit: 3.8,
  rank: 3.8,
  provision: 2.8,
  deadline: 2.8,
  body: 3,
  partner: 3,
  level: 2.4,
  holding: 2.4,
  launch: 2,
  place: 2.2,
  name: 1.8,
  feature: 2,
  role: 1.7,
  term: 1.5,
  member: 1,
  tally: 0.7,
  edition: 0.6,
  detail: -1,
  denial: -4,
};

export type Aspect = keyof typeof ASPECT_WORTH;

const LIMIT_NOUN = anyOf(
  'limit, ceiling, cap, threshold, grant, subsidy, subvention, assistance, incentive, pension, cover, net[ -]worth, tenure, tenor, penalty, fine, fee, premium, weight, stipend',
);
const OUTLAY_NOUN = anyOf('outlay, corpus, cost, allocation, budget, funds? size');
const LEVEL_NOUN = anyOf(
  `capacity, growth, investment, share, rate, ratio, size, turnover, income, area, length, production, exports, imports, deficit, surplus, inflation, stake, tax, duty, tariff, coverage,
  output, reserves, trade, value, price, capital, expenditure, capex, revenue, receipts, collections?, borrowings?, inflows?, index, population, GDP, GVA, range, MSP, FDI`,
);
const QUANTITY_NOUN = pattern()`\b(?:${OUTLAY_NOUN}|${LIMIT_NOUN}|${LEVEL_NOUN})\b`;
const RUNS = anyOf(
  'implement\\w+, administer\\w+, launched, conduct\\w+, publish\\w+, regulat\\w+, funded, (?:designed and )?developed(?= by)',
);

const valueOf = (noun: string) =>
  pattern('i')`\b${noun} (?:of|is|(?:unchanged )?at) (?:up to (?:a maximum of )?)?${ABOUT}_`;

const FIGURES = QUANTITIES.filter((kind) => kind !== 'period');

/** The first sign that fits a sentence, read with "_" for the answer, gives its aspect. */
const SIGNS: [Aspect, readonly Kind[], cue: RegExp][] = [
  ['tally', ['amount'], /\d (?:\w+ )?(?:projects|works|proposals)\b.*_/],
  ['outlay', ['amount'], valueOf(OUTLAY_NOUN)],
  ['outlay', ['amount'], /_ (?:outlay|corpus|(?:[A-Z]\w+ )+(?:Fund|Package|Scheme))/],
  [
    'outlay',
    ['amount'],
    /\b(?:outlay|allocat\w+|earmarked)\b[^,₹]*_|_ (?:\w+ ){1,2}(?:allocated|earmarked)/,
  ],
  ['target', FIGURES, valueOf('target')],
  ['tally', ['amount'], /_.* (?:been|was|were) (?:released|disbursed|sanctioned|provided|paid)/],
  ['limit', QUANTITIES, valueOf(`${LIMIT_NOUN}(?: (?:for|on) [^,]{3,50})?`)],
  [
    'limit',
    ['period'],
    /(?<!recorded |achieved )\b(?:within|later than|allows|gets|has) (?:a period of )?_|\baged? (?:of )?_|_ of (?:age|(?:\w+ ){0,2}employment)/,
  ],
  [
    'limit',
    QUANTITIES,
    /\b(?:(?:minimum|maximum|capped|limit|ceiling)(?: \w+){0,3}|not exceed|beyond|every|up ?to|at least) _|_ (?:or more|and above|(?:\w+ )?sub(?:sidy|vention))|\b(?:shall|must|requir(?:es|ed)|eligible)\b/,
  ],
  [
    'limit',
    ['amount'],
    /_ (?:per|a) (?:month|year|annum|ha|hectare|quintal|family|beneficiary|day)\b/,
  ],
  ['limit', ['ratio'], /\b(?:Centre|fund|shar|cost)/i],
  ['limit', ['frequency'], /\b(?:must|shall|will)\b/],
  [
    'target',
    ['date'],
    /\b(?:aims?|target\w*|goal|envisag\w+|planned)\b(?!.* shall ).* by (?:the year |FY )?_/,
  ],
  [
    'target',
    FIGURES,
    /\b(?:aims? (?:to|at)|target\w*|goal|envisag\w+|will (?:cover|benefit|create|open|add))\b[^,]*_|_[^,]* by 20[3-9]\d/,
  ],
  [
    'deadline',
    ['date'],
    /\b(?:t(?:akes?|ook) effect|into (?:force|effect)|effective|with effect|appl(?:y|ies|icable)) (?:on|from) _|\bon or after _/,
  ],
  [
    'deadline',
    ['date'],
    /\b(?:(?:shall|must) .* by|(?:defer|deadline|timeline|last date|exten[ds]|continu|valid|exempt).* (?:to|till|until)) (?:FY )?_/,
  ],
  [
    'launch',
    ['date'],
    /\b(?:[Ll]aunched (?:(?! and )[^,\d]){0,60}?[io]n|(?:established|set up|formed|enacted|notified|amended|started|introduced) in) (?:the year |FY )?_/,
  ],
  ['rank', ['rank'], /_/],
  ['holding', ['wording'], /_/],
  ['denial', ['denial'], /_/],
  ['provision', ['provision'], /[a-z] _|_ (?:of|does|is|\w+s)\b/],
  ['detail', ['bench'], /_ bench/i],
  ['provision', ['bench', 'law', 'status'], /_/],
  [
    'body',
    ['ministry', 'body'],
    pattern()`_,? (?:is |has |has been |on \d+ \w+ \d+ )?${RUNS}|_ (?:is|as) the (?:nodal|implementing)|${RUNS} (?:jointly )?(?:by|through) (?:the )?_|\b(?:under|(?:initiative|scheme|programme|report|approval) of|registered with) (?:the )?_`,
  ],
  [
    'partner',
    ['country'],
    /^(?=.*\b(?:signed|[Ee]xercise|\d{4})\b).*(?:\bIndia(?: and | & |[–-])(?:the )?_|_ and India|\bwith (?:the )?_)/,
  ],
  [
    'place',
    ['city', 'country'],
    /^(?=.*\b(?:summit|meeting|conference|exercise|session|games)\b).*\b(?:held|concluded|host\w+|began|organi[sz]ed)\b.* (?:in|at) _/i,
  ],
  [
    'place',
    ['city', 'State', 'country'],
    /\b(?:located|situated|built|discovered|commissioned|tested|[Ss]ite|Sanctuary|Reserve|Park|Plant|Project|Port|district)(?: (?:in|at|off|of)(?: [A-Z]\w+,)?|,) _/,
  ],
  [
    'rank',
    ['State', 'country'],
    /_(?:['’]s)? (?:\w+ ){0,3}(?:top(?:s|ped)|leads|highest|largest|first)\b/,
  ],
  ['name', ['name'], /_/],
  [
    'feature',
    ['count'],
    /_ (?:\w+ )?(?:pillars|components|verticals|sub-schemes|languages)\b.{0,30}$/,
  ],
  ['feature', ['count'], /Constitution Bench of _/],
  ['level', ['percentage'], /_ of /],
  ['level', ['amount', 'percentage', 'measure', 'period'], /\b(?:is|was|at(?: a record)?) _/],
  ['level', QUANTITIES, pattern()`\b${MOVED}\b(?:[^,]|,\d)* to (?:an? \w+ |just )?${ABOUT}_`],
  [
    'level',
    ['amount', 'percentage', 'measure'],
    pattern(
      'i',
    )`${QUANTITY_NOUN}[^,\d]*_|_ (?:\w+ ){0,3}${QUANTITY_NOUN}|\b(?:gr[eo]w\w*|contribut\w+|accounts? for) (?:by |at )?${ABOUT}_`,
  ],
  ['role', ['body', 'ministry'], /_/],
  ['role', ['city', 'State', 'country'], /\b(?:at|in|to|from) (?:[^,]*, )?_/],
  ['term', ['term', 'frequency'], /(?<!^The )_(?! of [\d$₹])/],
  ['member', ['member'], /_/],
  ['edition', ['edition'], /_/],
  ['edition', ['date'], /\b(?:Act|Code|Policy|Rules|Regulations|(?:Act|law|decision) of),? _/],
  [
    'detail',
    ['date'],
    /\b(?:[a-z]+ed|held|launch|took effect)\b.* (?<!\d \w+ )(?:in|on|from) _|\bsince _|^(?:In|On) _/,
  ],
  ['tally', ['amount', 'percentage', 'measure', 'period'], /_/],
  ['tally', ['count'], pattern()`_ ${THINGS}|\bnumber of .* _`],
];

/** What the answer is to its sentence. Undefined for a figure or a name that is there in passing. */
export function aspectOf(gap: Gap): Aspect | undefined {
  const gapped = filled(gap, '_');
  return SIGNS.find(([, kinds, cue]) => kinds.includes(gap.kind) && cue.test(gapped))?.[0];
}
