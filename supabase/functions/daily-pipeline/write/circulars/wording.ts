import { countWords } from '../../../_shared/study/layers.ts';
import { withFittingArticles } from '../rulings/short-forms.ts';
import { hasClosedBrackets } from '../text/grammar.ts';
import { FULL_DATE, MONTH } from '../text/house-style.ts';
import { anyOf, pattern, rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { capitalise, decapitalise } from '../text/words.ts';

const COMFORTABLE_WORDS = 27;

const CONDITION = wordsLike(
  'subject to, provided, unless, except, excluding, only, if, other than, but, respectively, where, when, in case, until, till',
);
const SETS_SCOPE = anyOf(
  'For, From, If, Where, In (?:case|respect), With (?:effect|regard|respect), As regards',
);
const RULEBOOK = pattern()`(?:the )?[‘']?(?:Master Direction [–-] )?Reserve Bank of India ?[([][^)\]]+[)\]] (?:\w+ ){0,2}Directions,? \d{4}[’']?(?:,? dated ${FULL_DATE})?`;
const PARAGRAPH = pattern()`(?:the )?(?:sub-)?(?:[Pp]ara(?:graph)?|[Cc]lause|Table)s? [\d(][\w.()]*(?<!\.)(?: (?:and|to) (?:paragraph )?[\d(][\w.()]*(?<!\.))?(?: (?:above|below|of (?:this |these |the )?(?:said |Master )?(?:[Cc]ircular|[Dd]irections?)|of ${RULEBOOK}))?|\w+ Schedule of SEBI \([^)]+\) Regulations, \d{4}`;
const POINTED_AT = pattern()`${anyOf('stated, mentioned, specified, provided, prescribed, stipulated, laid down, defined, referred(?: to)?')} (?:under|in|at)`;

const inThirdPerson = (decider: string): Rewrite[] => [
  // The reasons for a decision can go, unless they hold a figure or say whom it is for.
  [
    pattern()`^(?!${SETS_SCOPE}\b)(?:(?!₹|\d%|\bonly\b|\bin case\b).)*?,? (?=it (?:has (?:\w+ )?been|is) decided)`,
    '',
  ],
  [/\b[Ii]t has (?:\w+ )?been decided by (the [A-Z][\w ()]{3,60}?) (?=to|that)/, '$1 has decided '],
  [/\b[Ii]t (?:has (?:\w+ )?been|is) decided that,? (?=.* (?:shall|will|may|should) )/, ''],
  [/\b[Ii]t (?:has (?:\w+ )?been|is) decided\b(?! by)/g, `${decider} has decided`],
  [
    /(?:^For [\w ]+ (?:doubts?|clarity), )?\b[Ii]t (?:is|may be) (?:\w+ )?(?:advised|clarified|informed|specified|reiterated|noted) that,? /g,
    '',
  ],
  [
    /\b([Tt])(?:his|hese|he) (?:Amendment |Master )?[Dd]irections\b(?! on| [(–-])/g,
    '$1he directions',
  ],
  [/\b([Tt])his [Cc]ircular\b/g, '$1he circular'],
];

const WITHOUT_POINTERS: Rewrite[] = [
  [
    /^(?:(?:Accordingly|Consequently|Further(?:more)?|Additionally|Similarly|Also|In addition|Henceforth|In other words|In this (?:regard|context)|(?:In view of|Irrespective of|Notwithstanding) (?:the )?above|To implement this), )+/,
    '',
  ],
  [
    /,? \(?as (?:the case may be|applicable|(?:amended|updated) from time to time)\)?(?:,(?= (?:shall|may|will)))?(?=[ ,.])(?! to| for)| from time to time|,? if any,?(?= )/g,
    '',
  ],
  [
    /^(?:(?:In view of the above and b|B)ased on the (?:feedback|recommendations?)|As announced in|In order to ensure compliance with|Keeping in view) [^,]*, | under this Chapter\b/,
    '',
  ],
  [/\b[Ii]n terms of (?:Regulation [\d()]+ and )+(?=subject)/, ''],
  [pattern()`^In terms of (?:${RULEBOOK}|A\.P\. [^,]*|[Rr]egulation [^,]*(?:, \d{4}[^,]*)?), `, ''],
  [pattern()`(?<=^The )([\w ]+), as ${POINTED_AT} ${PARAGRAPH},`, 'specified $1'],
  [
    pattern(
      'g',
    )`, (?:as ${POINTED_AT}|in (?:compliance with|terms of)) (?:${PARAGRAPH}|${RULEBOOK})(?:,|(?=\.$))`,
    '',
  ],
  [
    pattern(
      'g',
    )` \(as ${POINTED_AT} (?:[^()]|\([^()]*\))*\)|(?: as defined (?:under|in|at)|(?<=(?:qualif\w+ as|, consisting of) [\w ]+) (?:in terms of|as per)) (?:${PARAGRAPH}|${RULEBOOK})(?! of)(?=[ ,.])`,
    '',
  ],
  [
    pattern()`(?<! be| attract \w+|ed),? (?:in accordance with|as per|in terms of) (?:the \w+ (?:\w+ ){0,4}(?:in|of) )?(?:${RULEBOOK}|the Master Direction [^.,]* dated ${FULL_DATE})(?=\.$)`,
    '',
  ],
  // "Specified" keeps the limit that the pointer set.
  [
    pattern(
      'g',
    )`\b([Tt]he) ((?:[a-z-]{5,} (?=[a-z]{5}))?(?:[a-z-]+ )?[A-Za-z-]+)(?<! as) (?:as )?(?:${POINTED_AT}|per|set out in) (?:${PARAGRAPH}|${RULEBOOK})(?! of)(?=[ ,.])`,
    '$1 specified $2',
  ],
  [pattern()`(?<=\bexempt\w* .*) in terms of ${PARAGRAPH}(?! of)`, ', on specified terms,'],
  // A name that the circular coins for other texts means nothing outside it.
  [
    /\bin terms of the (?!Master|Amendment)[A-Z][a-z]+ Directions\b(?!,? \d)/g,
    'under specified directions',
  ],
  [
    /(?<=ensure compliance) with the above(?= at| by)|(?<=the relevant [\w ]{3,30}) as specified by SEBI|,? as (?:stated|mentioned) (?:above(?=[,.])|in the [\w ]+ No\. .* dated [\w ]+(?=\.$))| \(as per the format[^()]*\)| (?:as per|in) the (?:\w+ )?format (?:\w+ ){1,2}Annex\w*(?:[ -]+[\dIVXA-Z]+\b)?/g,
    '',
  ],
  [/\bthe (?:said|afore-mentioned) (?=period of |timeline|[Cc]ircular|\d)/g, 'the '],
];

/** After these, "shall" tells how things will stand and lays no duty on anyone. */
const STATES =
  anyOf(`apply(?! for| along| with| through), arise, attract, mean, consist, constitute(?! an? (?:\\w+ )?Committee), continue, cover, remain, cease, become, qualify, lead, result, require, necessitate, lapse, lie, refer, stand, form, comprise, preclude, have (?:an |the )?(?:\\w+ )?(?:option|right|power|discretion|responsibility),
  be (?:\\w+ly )?(?:treated|deemed|considered|construed|reckoned|exempt|governed|allowed|permitted|entitled|excluded|counted|required|done away)\\w*, be (?!\\w+ed\\b|\\w+ly |at least|made|\\w*paid|kept|held|sent|sold|done|given|put|frozen|drawn|set|met|\\w*taken|shown|borne|in |within|higher|older|less|lower|more|uniform|free from)\\S+`);

const SHORTER_WORDS = Object.entries({
  '[Pp]rior to': 'before',
  '[Ss]ubsequent to': 'after',
  '[Ii]n order to': 'to',
  '[Ww]ith effect from': 'from',
  'in accordance with': 'in line with',
  'on (?:an? )?(?:annual|yearly) basis': 'annually',
  'on the basis of': 'based on',
  'for the purpose of(?= \\w+ing)': 'for',
  'with (?:respect|regard) to|pertaining to': 'regarding',
  '(?<=within (?:\\S+ ){1,2}(?:hour|day|month)s? )(?:from|of) the (?:date|time) of': 'of',
  'at any point (?:of|in) time': 'at any time',
  '(?<=will (?:not |only )?)be applicable(?! (?:only )?for)': 'apply',
  '(?<!(?:which|that|who|No) .*)(?:is|are) (?:also )?permitted to(?! an? | the )': 'may',
}).map(([words, plain]): Rewrite => [pattern('g')`\b(?:${words})\b`, plain]);

const PLAIN_WORDS: Rewrite[] = [
  [/y\(ies\)/g, 'ies'],
  [/(?<=[a-zA-Z]{3})(?: ?\((e?s)\)|\/(s)\b)/g, '$1$2'],
  [/ \((?:Act )?\d+ of \d{4}\)| hereby,?|(?<=shall) thereby|(?<=shall|will) also\b/g, ''],
  [/\b(?:[Tt]he )?Securities and Exchange Board of India(?: \(SEBI\))?/g, 'SEBI'],
  [
    /\b(?:[Tt]he )?Reserve Bank(?: of India)?(?: \(RBI\))?(?! of India| ?[([]| Act| notes)/g,
    'the RBI',
  ],
  [
    /\b(?:is|are) (?:also )?(?:required|mandated) to(?: mandatorily)?\b(?<!\b(?:which|that|who|[Ww]here|[Ii]f|not) .*)|\bshall (?:be required to|mandatorily|necessarily|invariably|ensure to)\b/g,
    'must',
  ],
  [/(?<=^|\b(?:by|to|from|with|of) )RBI(?= [a-z]|[,.])/g, 'the RBI'],
  [/\b(?:is|are) mandated not to\b/g, 'must not'],
  [/\bshall not be required to\b/g, 'need not'],
  [
    /\bshall (?:be (?:permitted|allowed)|have (?:the freedom|(?:an|the) option)) to\b(?! an? | the )(?<!\b[Nn]o .*)/g,
    'may',
  ],
  [/\b(shall|will)( not| only)? be applicable (?:to|for|in case of)\b/g, '$1$2 apply to'],
  [/\bshall stand (?=\w+(?:ed|awn)\b)/g, 'will be '],
  [/\bshall (mean)\b|(?<=[”’"] )shall (include)\b/g, '$1$2s'],
  [pattern('g')`\bshall(?= (?:not |only |now )?${STATES}(?!\w))`, 'will'],
  [/(?<=(?:^No|\bno) (?:\S+ ){1,6})shall\b/g, 'may'],
  [/(?<=\bensure that [^;]*)(?<!and )shall\b/g, 'will'],
  [/\bshall\b/g, 'must'],
  [/\bon (?:an? )?(daily|weekly|monthly|quarterly|half-yearly) basis\b/g, '$1'],
  ...SHORTER_WORDS,
  [/\b[Ii]n (?:respect|the case) of\b(?! which)/g, 'for'],
  [pattern('g')`\b(?:latest by|not later than|on or before) (?=\d+ ${MONTH})`, 'by '],
  [/(?<!\b(?:may|must|will|should|is|are) .+), however,/, ''],
  [/[,;] however, /, ', but '],
  [/^In (?:case,? (?!of)(?:where )?|(?:cases|scenarios|situations),? where )/, 'If '],
  [/,? i\.e\.?,? /g, ', that is, '],
  [/\bstands (?=\w+(?:ed|awn)\b)/g, 'has been '],
  [/\bstand (?=\w+(?:ed|awn)\b)/g, 'have been '],
  [/(?:a )?minimum (\w+) of (\w+) (\w+s) and (?:a )?maximum \1 of (\w+) \3/, 'a $1 of $2 to $4 $3'],
  [/ +,|(?<=^If [^,]*), then(?= )/g, ','],
];

const MODAL = / (?:must|will|may|shall) /;
const JOINT = /;(?: and)? |,? and (?=(?:the|an?|there) (?:\S+ ){0,7}?(?:must|will) |must )/g;
const BARE_SUBJECT = /^(?:[^\s,]+ ){1,8}?(?=(?:must|will) )/;

/** Two rules in one long sentence, apart. The second is let go if a condition of the first may cover it. */
export function apart(sentence: string): string[] {
  if (countWords(sentence) <= COMFORTABLE_WORDS || sentence.includes(': ')) return [sentence];
  const [subject] = BARE_SUBJECT.exec(sentence) ?? [];
  for (const { 0: joint, index } of sentence.matchAll(JOINT)) {
    const [first, rest] = [sentence.slice(0, index), sentence.slice(index + joint.length)];
    const isWhole =
      MODAL.test(first) &&
      hasClosedBrackets(first) &&
      !pattern()`${MODAL}.*\b(?:that|which|who|if|where|unless)\b|\b(?:that|which|who)${MODAL}`.test(
        first,
      );
    if (!isWhole || !MODAL.test(` ${rest}`) || CONDITION.test(rest)) continue;
    const isFree = subject && !CONDITION.test(first) && !/^(?:In|For|From|On)\b/.test(first);
    return [
      `${first}.`,
      ...(isFree ? [rest.startsWith('must ') ? subject + rest : capitalise(rest)] : []),
    ];
  }
  return [sentence];
}

const BARE_DOER =
  /(?<=^|^[^,]{3,30}, )(?!SEBI|NABARD|An? |The )[A-Z](?:[\w-]* ){0,3}?[\w-]*(?<!s)(?=(?: \([^()]*\))? (?:must|may|will|which|who) )/;

/** Drafters drop the article before a subject. It gets the one that it has elsewhere in the circular. */
function withItsArticle(rule: string, body: string): string {
  return capitalise(
    rule.replace(BARE_DOER, (doer) => {
      const has = (article: string) =>
        pattern('i')`\b${article} ${doer}(?:[,.’]| (?:shall|may|is|of|in|to|for)\b)`.test(body);
      if (has('an?')) return withFittingArticles(`a ${decapitalise(doer)}`);
      // A common noun that never takes "a", such as "bank finance", needs no article.
      return has('the') && !/ [a-z]/.test(doer) ? `the ${doer}` : doer;
    }),
  );
}

/** Returns a function that puts a provision in fewer and plainer words. */
export function plainWords(
  decider: string,
  date: string,
  body: string,
): (sentence: string) => string {
  const rules: Rewrite[] = [
    ...inThirdPerson(decider),
    [/\bthe date of (?:issu\w+ of )?the (?:circular|directions)\b/g, date],
    ...WITHOUT_POINTERS,
    ...PLAIN_WORDS,
  ];
  return (sentence) =>
    withItsArticle(
      rules.reduce((text, rule) => capitalise(rewrite(text, [rule])), sentence),
      body,
    );
}

const PURPOSE = anyOf('ensure, facilitate, enable, avoid, prevent, promote, expedite, comply');
/** What a rule can lose and stay as true: its examples, restatements and purpose. */
export const SPARE_WORDS = [
  /, that is, (?!.*\b(?:must|will|may)\b).*(?=\.$)/,
  / \((?:i\.e|e\.g|, that is|namely|such as|including|for example)(?:[^()]|\([^()]*\))*\)| \([^()]*etc\.?\)/g,
  pattern()`^(?:To ${PURPOSE}|With a view to|Notwithstanding|Regardless of) [^,]*, (?![^,]*,[^,]*\b(?:must|may|will)\b)`,
  pattern()`(?:(?<!manner|way),? so (?:as to|that)|,? with a view to|, to ${PURPOSE}) [^,]*(?=\.$)`,
  /, (?:including|such as) [^,]*(?:,(?= (?:must|will|may) )|(?=, (?:an?|the|all|as per) ))|,? at (?:its|their) discretion,?/g,
  /, (?:along with|based on|as per|whether) [^,]*,(?= [a-z])|,? or such lower limit .*(?=\.$)| \([a-z]+ [a-z][^()]*\)/g,
  /(?<!(?:days|months|years),?|\b(?:comprise|consist|include|means|except|only)\b.*),? (?:such as|including) (?!.*\b(?:must|will|may|is|are|within|by|to|before|after|from)\b).*(?=\.$)/,
];
