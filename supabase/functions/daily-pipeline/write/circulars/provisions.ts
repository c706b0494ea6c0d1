import { type Rewrite, wordsLike } from '../text/patterns.ts';
import { splitSentences } from '../text/split.ts';
import { capitalise, decapitalise } from '../text/words.ts';
import { type Clause, PROVISO } from './outline.ts';
import { FIGURE } from './worth.ts';

/** One sentence of a circular, made whole with the words that open its list. */
export interface Provision extends Pick<Clause, 'headings' | 'isExcerpt'> {
  text: string;
  provisos: string[];
  /** The sentences before it in its paragraph, which may limit it. */
  before: Provision[];
}

const SETS_CASE = /^(?:In (?:the )?(?:cases?|event|respect)|If|Where|When|For(?! the purpose))\b/;
const ORDERS = wordsLike(
  'shall, must, may, will, should, would, can, means, (?:is|are) (?:\\w+ )?(?:advised|permitted|required|exempt(?:ed)?)',
  '',
);

const OPENS_OLD_WORDING_OR_EXAMPLE =
  /\b(?:repealed|withdrawn|(?<!and |to |be |shall |now )reads? as (?:under|follows)|(?:was|were) (?:mandated|specified|prescribed|advised)|(?:states|provides|stated|specifies|stipulates) (?:that|as \w+|the following.*))\W*:$|\b(?:illustrat|example)/i;
/** Each item finishes the sentence by itself: "A bank shall:". */
const ENDS_MID_RULE =
  /\b(?:shall(?: not)?|must|may|should|(?:ensure|decided|clarified) that|(?:directed|advised|required|permitted|decided) to),?:$/;
const GRANTS_LEAVE = /^.*\bdecided\b.* to (?:allow|permit) ([^.:]{3,120}) to:$/;
/** An opening that says what its items are for, and the same as a heading. */
const LIST_HEADINGS: Rewrite[] = [
  [
    /^The [\w ]{3,30}? (?:for|of|on) (?:the )?([^,]{3,70}?) (?:is|are|shall be|will be) as \w+:$/,
    '$1',
  ],
  [/^([^,]{3,60}) (?:shall|will) be subject to the following(?: \w+)?:$/, 'For $1'],
  [/^([^,]{3,40}) may ([^,]+?),? subject to the (?:following )?conditions[\w ]*:$/, 'For $1 to $2'],
  [/^[\w ]{3,30} shall \w+ the following [\w ]+,? (to be eligible [^,]+):$/, '$1'],
];
/** Its items are conditions, cases or contents of something else, and no rules by themselves. */
const GOVERNS = wordsLike(
  'conditions?, criteria, cases?, circumstances, situations, if, where, when, which, who, provided, subject to the following(?! (?:\\w+ )?(?:ceilings|limits)), unless, except, eligible, means?, includ\\w+, such, may',
);
const ANNOUNCES = /\b(?:following|as under|as follows|below)\b/;

const withoutJoiner = (item: string): string =>
  item.replace(/[;,.]? ?(?:\b(?:and|or|and\/or),?)?$/, '');

/** The opening of a list as a rule by itself, if it sets a limit or grants leave on conditions. */
function withoutItsList(opening: string): string {
  const rule = opening
    .replace(
      /subject to (?:the following(?: conditions)?|the conditions [\w ]*below):$/,
      'subject to conditions:',
    )
    .replace(/,? as (?:\w+ed |given )?(?:under|follows|below)\b/, '')
    .replace(/:$/, '.');
  const isRule =
    / may .* subject to conditions\.$|\b(?:exceed|at least|within|up to|tenure of) (?:[₹\d]|\w+ (?:days|months|years))/.test(
      rule,
    );
  return isRule &&
    !ANNOUNCES.test(rule) &&
    !/\b(?:if|where|that|for|of|to|unless|except)\.$/.test(rule)
    ? rule
    : opening;
}

/** The items of a list that hold by themselves, each with what its opening lends it. */
function itemsOf(whole: string, items: Clause[]): Provision[] {
  const opening = capitalise(
    whole.replace(GRANTS_LEAVE, '$1 may:').replace(/^With a view to [^,]*, /, ''),
  );
  const under = (heading: string) =>
    provisionsOf(items).map((item) =>
      Object.assign(item, { headings: [...item.headings, heading] }),
    );
  if (items.some(({ text }) => /[;,] (?:and\/)?or$/.test(text))) return [];
  if (ENDS_MID_RULE.test(opening)) return provisionsOf(items, opening.replace(/,?:$/, ' '));
  if (/\bmeanings? assigned\b/.test(opening)) return provisionsOf(items);
  if (SETS_CASE.test(opening)) {
    if (!/\b(?:shall|may|will)\b/.test(opening) && !ANNOUNCES.test(opening))
      return provisionsOf(items, opening.replace(/,?:$/, ', '));
    const [, setting] =
      /^([^,]+), [^,]* (?:shall|must) (?:ensure|comply|adhere|follow)[^,]*$/.exec(opening) ?? [];
    return setting ? under(setting) : [];
  }
  const [form, heading = ''] = LIST_HEADINGS.find(([words]) => words.test(opening)) ?? [];
  if (form) return under(opening.replace(form, heading));
  return ANNOUNCES.test(opening) && !GOVERNS.test(opening) ? provisionsOf(items) : [];
}

/** Every sentence of an outline with its provisos. `start` is the words that open their list. */
export function provisionsOf(clauses: Clause[], start = ''): Provision[] {
  let paragraph: Provision[] = [];
  return clauses.flatMap(({ text, items, carriesOn, ...place }) => {
    if (!carriesOn) paragraph = [];
    const found: Provision[] = [];
    for (const [at, sentence] of splitSentences(text).entries()) {
      if (PROVISO.test(sentence)) {
        // Some provisos may limit any sentence of its paragraph, so only the last can take its words.
        const limited = paragraph.slice(/^Provided|\bthese\b/.test(sentence) ? 0 : -1);
        for (const each of limited) each.provisos.push(each === limited.at(-1) ? sentence : '');
        // A proviso that sets a figure is a rule too.
        if (
          FIGURE.test(sentence) &&
          ORDERS.test(sentence) &&
          !SETS_CASE.test(capitalise(sentence.replace(PROVISO, ''))) &&
          !start
        )
          found.push({
            text: capitalise(sentence.replace(PROVISO, '')),
            provisos: [],
            ...place,
            before: paragraph,
          });
        continue;
      }
      const isOwnRule =
        (at > 0 || (/^[A-Z]/.test(sentence) && ORDERS.test(sentence))) &&
        !start.endsWith(', ') &&
        !(at === 0 && start.endsWith('that '));
      const whole = start && !isOwnRule ? start + decapitalise(sentence) : capitalise(sentence);
      const opensList = whole.endsWith(':');
      if (opensList && OPENS_OLD_WORDING_OR_EXAMPLE.test(whole)) continue;
      const listed = opensList ? itemsOf(whole, items) : [];
      const isFragment = !start && carriesOn && /^[a-z]/.test(sentence);
      const stated = opensList
        ? withoutItsList(whole)
        : `${withoutJoiner(whole)}${isFragment || !(start || /[.;]$|; and$/.test(whole)) ? '…' : '.'}`;
      const provision = { text: stated, provisos: [], ...place, before: paragraph };
      paragraph = [...paragraph, provision];
      found.push(
        provision,
        ...listed.filter((item) => ORDERS.test(item.text) || ENDS_MID_RULE.test(whole)),
      );
    }
    return found;
  });
}
