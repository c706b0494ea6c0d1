import { countWords } from '../../../_shared/study/layers.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { hasClosedBrackets } from '../text/grammar.ts';
import { FULL_DATE, MONTH } from '../text/house-style.ts';
import { anyOf, pattern, rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';

const COMFORTABLE_WORDS = 27;

/** Regulators capitalise ordinary words. Names keep their capitals. */
export const lowered = (words: string): string =>
  words.replace(
    /(?:[A-Z][a-z]+ )+(?:Act|Card|Scheme)\b|Bank Rate|\b(?!India)[A-Z][a-z]+\b/g,
    (word) =>
      isEnglishWord(word) ||
      /^(?:Co|Non|Re|Pre|Micro|Rupee|Standalone)$|(?:tion|ial|[eo]r|or(?:y|ie)|it(?:y|ie)|ing|ment|line|ure|ive|[sz]ed|nce|able|man)s?$/.test(
        word,
      )
        ? word.toLowerCase()
        : word,
  );

const CONDITION = wordsLike(
  'subject to, provided, unless, except, excluding, only, if, other than, but, respectively, where, when, in case, until, till',
);
const SETS_SCOPE = anyOf(
  'For, From, If, Where, In (?:case|respect), With (?:effect|regard|respect), As regards',
);
const PARAGRAPH =
  /(?:the )?(?:sub-)?(?:[Pp]ara(?:graph)?|[Cc]lause)s? [\d(][\w.()]*(?<!\.)(?: (?:and|to) [\d(][\w.()]*(?<!\.))?(?: (?:above|below|of (?:this|these|the) (?:said |Master )?(?:[Cc]ircular|[Dd]irections?)|of Master Circular))?/;
const POINTED_AT = anyOf(
  'stated, mentioned, specified, provided, prescribed, stipulated, referred(?: to)?',
);

const inThirdPerson = (decider: string): Rewrite[] => [
  // The reasons for a decision can go, unless they hold a figure or say whom it is for.
  [
    pattern()`^(?!${SETS_SCOPE}\b)(?:(?!₹|\d%|\bonly\b|\bin case\b).)*?,? (?=it (?:has (?:\w+ )?been|is) decided)`,
    '',
  ],
  [/, in (?:supersession|partial modification) of .{0,90}?\d{4},/, ''],
  [/\b[Ii]t has (?:\w+ )?been decided by (the [A-Z][\w ()]{3,60}?) (?=to|that)/, '$1 has decided '],
  [
    /\b[Ii]t (?:has (?:\w+ )?been|is) decided that,? (?=.* (?:shall|will|may) )(?:keeping in view [^,]*, )?/,
    '',
  ],
  [/\b[Ii]t (?:has (?:\w+ )?been|is) decided\b(?! by)/g, `${decider} has decided`],
  [
    /\b[Ii]t (?:is|may be) (?:\w+ )?(?:advised|clarified|informed|specified|reiterated|noted) that,? /g,
    '',
  ],
  [
    /\b([Tt])(?:his|hese|he) (?:Amendment |Master )?[Dd]irections\b(?! on| [(–-])/g,
    '$1he directions',
  ],
  [/\b([Tt])his [Cc]ircular\b/g, '$1he circular'],
  [/^The above amendments? shall come into (?:force|effect) for\b/, 'The change shall apply to'],
];

const WITHOUT_POINTERS: Rewrite[] = [
  [
    /^(?:Accordingly|Consequently|Further|Henceforth|In this regard|In view of (?:the )?above|Thus), /,
    '',
  ],
  [/^(?:As announced in|In order to ensure compliance with) [^,]*, /, ''],
  [/^In terms of Regulation [^,]*(?:, \d{4}[^,]*)?, /, ''],
  [
    pattern(
      'g',
    )`, (?:as ${POINTED_AT} (?:under|in|at)|in (?:compliance with|terms of)) ${PARAGRAPH},`,
    '',
  ],
  // "Specified" keeps the limit that the pointer set.
  [
    pattern(
      'g',
    )`\b([Tt]he) ((?:[a-z-]+ )?[A-Za-z-]+)(?<! as) \(?(?:as )?${POINTED_AT} (?:under|in|at) ${PARAGRAPH}\)?(?! of)(?=[ ,.])`,
    '$1 specified $2',
  ],
  [
    /(?<=subject to the )((?:[a-z]+ ){1,3})specified in (?:the )?\w+ Schedule of [\w ()]+ Regulations, \d{4}/,
    'specified $1',
  ],
  [/ ,/g, ','],
  [/,? as (?:stated|mentioned) above(?=[,.])/g, ''],
  [/(?<=, )in terms of Regulation [\d()]+(?: and Regulation [\d()]+)? and (?=subject to)/, ''],
  [/\bthe said (timelines?|[Cc]ircular)\b/g, 'the $1'],
  [/\b[Ss]uch (?:an? )?(?=(?:policy|certificate|pledge|register)\b)/g, 'the '],
  [/^The above provisions\b/, 'The new rules'],
  [/^((?:[A-Z][\w-]+ ){1,4}([A-Z][a-z]+)): This \2\b/i, 'The $1'],
];

const PLAIN_WORDS: Rewrite[] = [
  [
    /,? \(?as (?:the case may be|amended from time to time)\)?(?:,(?= (?:shall|may|will)))?| from time to time/g,
    '',
  ],
  [/(?<=[a-zA-Z]{3}) ?\((e?s)\)/g, '$1'],
  [/ \((?:Act )?\d+ of \d{4}\)/g, ''],
  [/\b(?:[Tt]he )?Securities and Exchange Board of India(?: \(SEBI\))?/g, 'SEBI'],
  [
    /\b(?:([Tt])he )?Reserve Bank(?: of India)?(?: \(RBI\))?(?! of India| \(| Act| notes)/g,
    'the RBI',
  ],
  [
    /\b(?:is|are) (?:also )?required to mandatorily\b|\bshall (?:be required to|mandatorily|necessarily|invariably|ensure to)\b/g,
    'must',
  ],
  [/\b(?:is|are) mandated not to\b/g, 'must not'],
  [/\bshall be (?:permitted|allowed) to\b(?<!\b[Nn]o .*)/g, 'may'],
  [/\b(shall|will)( not| only)? be applicable (?:to|in case of)\b/g, '$1$2 apply to'],
  [/\b(for|within|of) a (minimum |maximum )?period of (?<!(?:minimum|maximum) period of )/g, '$1 '],
  [/\bon (?:an? )?(daily|weekly|monthly|quarterly|half-yearly) basis\b/g, '$1'],
  [/\bon (?:an )?annual basis\b/g, 'annually'],
  [/\b([Ww])ith effect from\b/g, 'from'],
  [/\b[Pp]rior to\b/g, 'before'],
  [/\bin accordance with\b/g, 'in line with'],
  [pattern('g')`\b(${MONTH}) 0?(\d\d?)\b(?!,? ?\d)`, '$2 $1'],
  [pattern('g')`\b(?:latest by|not later than|on or before) (?=\d+ ${MONTH})`, 'by '],
  [pattern('g')`\bpost (?=${FULL_DATE})`, 'after '],
  [/, however, /, ', but '],
  [/^In (?:case|(?:cases|scenarios|situations),? where), |^In (?:scenarios|cases), where /, 'If '],
  [/ shall denote /, ' refers to '],
  [/,? i\.e\.?,? (?=(?:till |by )?\d)/, ', that is, '],
  // A press release can lose these words as ornament, but a rule can't.
  [/\bactively managed\b/g, 'active'],
  [/\bmore robust\b/g, 'stronger'],
  [/\bshall stand (?=\w+(?:ed|awn)\b)/g, 'shall be '],
  [/\bstands (?=\w+(?:ed|awn)\b)/g, 'has been '],
  [/\bstand (?=\w+(?:ed|awn)\b)/g, 'have been '],
  [/y\(ies\)/g, 'ies'],
  [/ \(as (?:provided|prescribed|specified) in [^()]*\)/g, ''],
];

const MODAL = / (?:shall|must|will|may) /;
const JOINT = /;(?: and)? |,? and (?=(?:the|an?) (?:\S+ ){1,7}?(?:shall|will) |(?:shall|must) )/g;
const BARE_SUBJECT = /^(?:[^\s,]+ ){1,6}?(?=(?:shall|must|will) )/;

/** Two rules in one long sentence, apart. They stay together if a condition or period may cover both. */
function apart(sentence: string): string[] {
  if (countWords(sentence) <= COMFORTABLE_WORDS || CONDITION.test(sentence)) return [sentence];
  const [subject] = BARE_SUBJECT.exec(sentence) ?? [];
  for (const { 0: joint, index } of subject ? sentence.matchAll(JOINT) : []) {
    const [first, rest] = [sentence.slice(0, index), sentence.slice(index + joint.length)];
    const second = /^(?:shall|must) /.test(rest) ? subject + rest : capitalise(rest);
    const isWhole = [first, second].every((part) => MODAL.test(part) && hasClosedBrackets(part));
    if (isWhole && !/\b(?:that|which|who)\b|^(?:In|For|From|On)\b/.test(first))
      return [`${first}.`, second];
  }
  return [sentence];
}

/** Returns a function that puts a provision in fewer and plainer words, as one sentence or two. */
export function plainRules(decider: string, date: string): (sentence: string) => string[] {
  const rules: Rewrite[] = [
    ...inThirdPerson(decider),
    [/\bthe date of (?:issu\w+ of )?the (?:circular|directions)\b/g, date],
    ...WITHOUT_POINTERS,
    ...PLAIN_WORDS,
  ];
  return (sentence) =>
    apart(rules.reduce((text, rule) => capitalise(rewrite(text, [rule])), sentence));
}

/** Spells out "the above three limits" from the list in the sentence before. */
export const withNamedItems = (paragraph: string): string =>
  paragraph.replace(
    /(\(i\) [^.]{10,200})\. ([^.]*)\bthe above (?:two|three|four) [a-z]+s\b/,
    (_, items: string, start: string) =>
      `${items}. ${start}the ${items.replace(/\([ivx]+\) /g, '')}`,
  );

const OLD_RULE_OPENING =
  /^(?:At present|Presently|Currently|(?:As per|Under) the (?:existing|current) [\w ]{3,30}), /;
const IN_THE_PAST: Record<string, string> = {
  is: 'was',
  are: 'were',
  can: 'could',
  has: 'had',
  have: 'had',
};

/** The rule that a circular replaces, put in the past. Undefined unless all its verbs can be. */
export function asFormerRule(sentence: string): string | undefined {
  if (!OLD_RULE_OPENING.test(sentence) || MODAL.test(sentence)) return undefined;
  const past = sentence.replace(
    /(?<!to )\b(?:is|are|can|has|have)\b/g,
    (verb) => IN_THE_PAST[verb] ?? verb,
  );
  return past === sentence ? undefined : past.replace(OLD_RULE_OPENING, 'Previously, ');
}
