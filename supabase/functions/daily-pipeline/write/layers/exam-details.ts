import { claimOf } from '../questions/points.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { inMidSentence } from '../story/subject.ts';
import { FULL_DATE, MONTH } from '../text/house-style.ts';
import { anyOf, mentions, pattern } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';
import { keywords, shareIn } from '../text/words.ts';

/** Something in a fact that an examiner can ask for, as in "the outlay" of "₹90 crore". */
export interface Detail {
  name: string;
  value: string;
  /** Details of one sort can be taken for each other. */
  sort: 'money' | 'rate' | 'period' | 'date' | 'provision' | 'count' | 'name';
  /** The name surely belongs to the value. */
  isExact: boolean;
}

const NUMBER = /\d+(?:[.,]\d+)*(?: (?:lakh|crore|[mb]illion|trillion))*/;
const HEDGE = /(?:(?:over|about|around|nearly|approximately|more than|up to|at least) )?/;
const PERIOD =
  /(?:\d+|one|two|three|four|five|six|seven|ten|twelve|\w+teen|\w+ty) (?:working |calendar |trading )?(?:hour|day|month|year)s?\b/;
const MONEY = pattern()`${HEDGE}(?:₹|US\$|USD )${NUMBER}`;
const MEASURE = pattern()`${HEDGE}${NUMBER}(?:%| (?:[GM]W|km|tonnes|LMT|MMT|hectares)\b)`;
const VALUE = pattern()`(?<value>${MONEY}|${MEASURE}|${HEDGE}${PERIOD})(?![\d–-]|[.,]\d| to [₹\d])`;
const WHEN = pattern()`(?<value>${FULL_DATE}|(?:${MONTH} )?(?:19|20)\d\d(?:[–-]\d\d)?)\b`;
const WORD =
  /(?!(?:the|an?|of|in|to|for|and|with|its|by|at|on|from|has|have|is|are|was|were|that|which|under|or|as|be|been|shall|will|may|their|this|such|any|all|no|over|about|per|lakh|crore|[mb]illion|India|country|\w*(?<!s|ic|service|good|custom)s|\w+(?<!install|regist.r|estimat|approv)ed|\w+(?<!manufactur|lend|process|generat|borrow|work)ing|increase|reduce|enhance|provides?|extend|accept|maintain|raise|boost|receive)\b)(?<![\w’'-])(?:[a-z][a-z-]+|[A-Z]{3,6})/;
const QUANTITY =
  anyOf(`outlay, corpus, cost, allocation, budget, target, limit, ceiling, threshold, grant, subsidy, subvention, assistance, incentive, pension, cover, coverage,
  capacity, net[ -]worth, tenure, tenor, (?<=maturity |lock-in )period, penalty, fine, fee, growth, investment, share, rate, ratio, size, turnover, income, area, length, production, exports, imports, deficit, inflation, shareholding, stake, tax, duty, tariff, weight, commission, output, reserves`);
/** "Rate" or "limit" says little without the word before it. */
const NAMED_QUANTITY = pattern()`(?:${WORD} ){1,2}${QUANTITY}(?! ${QUANTITY})|outlay|corpus|allocation|exports|imports|inflation|subsidy|penalty|investment(?! [a-z]+s)|target`;
const COUNTED = anyOf(
  'beneficiaries, farmers, households, families, districts, villages, cities, towns, countries, projects, houses, accounts, transactions, startups, centres, courts, species, sites, societies, members, Bills, sectors, schools, cases, enterprises, jobs, users, workers, students, sellers, phases, groups, SHGs, women, candidates, vehicles, habitations, cooperatives',
);
const EMPTY_WORD =
  /\b(?:total|overall|positive|financial(?= outlay)|estimated|approved(?= outlay)|record|strong|stellar|key|present|robust|healthy|impressive|significant) /g;
const DONE = anyOf(
  'sanctioned, completed, released, disbursed, approved, allocated, registered, covered, created, issued, trained, opened, established, installed, enrolled, provided, set up',
);

/** Each pattern finds a value, and the words that name it. */
const DETAILS: [RegExp, name: string][] = [
  [
    pattern(
      'g',
    )`\b(?:[Aa]n?|[Tt]he) (?<what>(?:${WORD} ){0,2}${QUANTITY}) (?:of|(?:unchanged )?at) ${VALUE}`,
    'the $<what>',
  ],
  [
    pattern(
      'g',
    )`(?:^|, )(?:the |India['’]s )?(?<what>(?:${WORD} ){0,3}${QUANTITY})\b(?:(?! and | that )[^,₹%]){0,130}? (?:is|was|were|(?:shall|will) be|(?:stood|stands|estimated|projected) at|reached) ${VALUE}`,
    'the $<what>',
  ],
  [
    pattern(
      'g',
    )`\b(?:shall|must) (?<what>submit|report|inform|pay|return|refund|dispose|enrol|apply)\b[^.]*? within (?<value>${PERIOD})`,
    'the time allowed to $<what>',
  ],
  [pattern('g')`\b(?:shall|must)\b[^.]*? within (?<value>${PERIOD})`, 'the time limit'],
  [pattern('g')`\b(?:has|given|allows|later than) (?<value>${PERIOD})`, 'the time limit'],
  [
    pattern(
      'g',
    )`\b(?:until|(?:shall|must) [^.]* by|(?:extend|defer)\w* [^.]* (?:to|till)) (?<value>${FULL_DATE})`,
    'the deadline',
  ],
  [pattern('g')`\bat least ${VALUE}`, 'the minimum required'],
  [
    pattern(
      'g',
    )`\b(?:not exceed|not? more than|at most|as much as|capped at)(?: \w+ for)? ${VALUE}`,
    'the upper limit',
  ],
  [
    pattern('g')`\b(?<what>loan|deposit|grant|subsidy)s? (?:of )?up to (?<value>${MONEY})`,
    'the $<what> limit',
  ],
  [
    pattern('g')`(?<!of )(?<value>${MONEY}) (?:has been|have been|was|were) (?<what>${DONE})`,
    'the sum $<what>',
  ],
  [
    pattern(
      'gi',
    )`(?<=^|[a-z,] )(?<!of |to )(?!(?:19|20)\d\d )(?<value>${HEDGE}${NUMBER}) (?!lakh|crore)(?<what>(?:${WORD} ){0,2}[a-z]+s) (?:have been|were) (?<done>${DONE})`,
    'the number of $<what> $<done>',
  ],
  [
    pattern(
      'g',
    )`\b(?:covers|covering|implemented in|across) (?<value>${HEDGE}${NUMBER}) (?<what>States|districts|villages|cities|blocks|sectors)\b(?![/-]| and U)`,
    'the number of $<what> covered',
  ],
  [
    pattern('g')`\b(?:aims?|targets?|will|goal)\b[^.]*? by (?<value>20\d\d(?:[–-]\d\d)?)\b`,
    'the target year',
  ],
  [
    pattern('g')`\b(?:takes effect|into (?:force|effect)|effective) (?:on|from) ${WHEN}`,
    'the starting date',
  ],
  [pattern('g')`\b[Ll]aunched (?:under [^,]{3,50}? )?(?:in|on) ${WHEN}`, 'the launch date'],
  [pattern('g')`\bapproved (?:by the \w+ )?(?:in|on) ${WHEN}`, 'the date of approval'],
  [
    /\bIndia\b[^,]{0,40}\b(?<value>(?:second|third|fourth|fifth|sixth)[ -]largest)/g,
    'India’s world rank',
  ],
  [/\b(?<value>\d0:\d0)\b(?! ?[AaPp]\.?[Mm])/g, 'the sharing ratio'],
  [/\b(?<value>Central Sector|Centrally Sponsored) Scheme/gi, 'whether the Centre alone pays'],
  [
    /\b(?:implemented|developed|administered) (?:by|through) (?:the )?(?<value>[A-Z]\w+(?: (?:of |and )?[A-Z]\w+)*)/g,
    'the body in charge',
  ],
  [/\b(?<value>[Aa]rticle \d+-?[A-Z]*(?:\(\w+\))*)/g, 'the Article involved'],
  [/(?<!powers under .*)\b(?<value>[Ss]ection \d+[A-Z]*(?:\(\w+\))*)/g, 'the section that applies'],
  [/(?<!powers )\bunder the (?<value>[A-Z][\w ()]{3,60} Act)\b/g, 'the parent Act'],
  [/\b\d[:-]\d(?= majority)|(?<=majority of )\d:\d/g, 'how the bench divided'],
  [
    /\b(?<value>(?:Ministry|Department) of [\w ]+?) (?:is|has been) implementing/g,
    'the ministry in charge',
  ],
  [/\b(?<value>overruled)\b/g, 'the precedent overruled'],
];

/** These find what a figure is about, but not surely enough to print the two together. */
const LOOSE_DETAILS: typeof DETAILS = [
  [
    pattern(
      'g',
    )`\b(?<what>${NAMED_QUANTITY})\b(?:(?! and |${QUANTITY})[^,;₹%]){0,70}?(?: from \S+(?: \S+){0,4} to)? ${VALUE}`,
    'the $<what>',
  ],
  [pattern('g')`${VALUE} (?:of )?(?<!% of )(?<what>${NAMED_QUANTITY})\b`, 'the $<what>'],
  [
    pattern(
      'g',
    )`(?<value>${NUMBER}%) (?:of|to) (?:(?:the|India['’]s|national|total) )*(?<what>GDP|GVA|(?:${WORD} )?(?:exports|imports|output|production))\b`,
    'the share of $<what>',
  ],
  [
    pattern('g')`\b(?<what>(?:real |nominal )?G(?:DP|VA))\b[^,%]{0,50}\bgrow\w* (?:by|at) ${VALUE}`,
    'the $<what> growth',
  ],
  [
    pattern(
      'gi',
    )`(?<=^|[a-z,] )(?!(?:19|20)\d\d )(?<value>${NUMBER}) (?<what>(?:${WORD} ){0,2}${COUNTED})\b`,
    'the number of $<what>',
  ],
];

const CHANGE = pattern()`\b(${NAMED_QUANTITY})\b(?:(?!${QUANTITY})[^.;\d]){0,60}?\b(?:increas|rais|reduc|ris|rose|grew|grown|fell|fallen|declin|enhanc|revis|cut)\w*(?: \w+ly| by [\w ]{3,20})? from (?:just |about |around )?((?:₹|US\$)?${NUMBER}(?:%| [A-Za-z]+)??(?: in (?:FY ?)?\d{4}(?:[–-]\d+)?)?) to `;

/** The figures that the news replaces, as in "turnover limit (₹90 crore)". */
export const earlierFiguresIn = (facts: string[], story: Story): string[] =>
  facts.flatMap((fact) => {
    const [, what, value] = CHANGE.exec(inMidSentence(claimOf(fact, story).text)) ?? [];
    return what ? [`${what.replace(EMPTY_WORD, '')} (${value})`] : [];
  });

function sortOf(value: string): Detail['sort'] {
  if (/₹|US/.test(value) && /\d/.test(value)) return 'money';
  if (value.endsWith('%')) return 'rate';
  if (PERIOD.test(value)) return 'period';
  if (/^(?:Article|Section)/i.test(value)) return 'provision';
  if (/\b(?:19|20)\d\d\b/.test(value)) return 'date';
  return /\d/.test(value) && !/\d[:-]\d/.test(value) ? 'count' : 'name';
}

/** The details of a topic's facts, in order. One that belongs to another scheme or to one State says so. */
export function detailsIn(facts: string[], story: Story, subject = ''): Detail[] {
  const { title, abbreviations, citation } = story;
  const details = facts.flatMap((fact) => {
    const { text } = claimOf(fact, story);
    const owners = citation
      ? []
      : [
          ...namesIn(fact, abbreviations)
            .filter(
              ({ kind, text: name }) =>
                kind === 'Scheme' &&
                !mentions(subject, name) &&
                shareIn(keywords(name), keywords(subject)) < 1,
            )
            .map((name) => `under ${name.text}`),
          ...STATES.filter((state) => text.includes(state) && !title.includes(state)).map(() => ''),
        ];
    if (owners.length > 1 || owners[0] === '' || /response rate|respectively/.test(text)) return [];
    // "The PLI Scheme for…" is one of many that share a short name.
    const isOfAFamily = owners.length > 0 && /Scheme for [a-z]/.test(text);
    const isOwned = Boolean(citation) || namesIn(fact, abbreviations).length === 1;
    return [...DETAILS, ...LOOSE_DETAILS].flatMap(([cue, naming], at) =>
      [...inMidSentence(text).matchAll(cue)].map(({ 0: words, groups = {} }) => {
        const { value = words } = groups;
        const name = naming
          .replace(/\$<(\w+)>/g, (_, group: string) => groups[group] ?? '')
          .replace(EMPTY_WORD, '');
        const sort = sortOf(value);
        return {
          name: [name, ...(/name|provision/.test(sort) ? [] : owners)]
            .join(' ')
            .replace(/(?<=date|approval) under/, ' of'),
          value,
          sort,
          isExact:
            at < DETAILS.length &&
            !isOfAFamily &&
            ((sort !== 'date' && / .* /.test(name)) ||
              (isOwned && !/growth|share|rat|size|area|limit/.test(name))),
        };
      }),
    );
  });
  return details.filter(
    ({ value }, at) =>
      details.findIndex((other) => mentions(other.value, value) || mentions(value, other.value)) ===
      at,
  );
}
