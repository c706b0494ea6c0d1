import { isEnglishWord } from './dictionary.ts';
import { anyOf, countMatches, pattern, wordsLike } from './patterns.ts';

/** The verbs of official prose. A tagger would do better, but not within the function's memory. */
const VERBS =
  `accept account achieve acknowledge add address adopt advise affirm agree aim align allocate allow amend announce
  apply appoint approve arrive assess assist attract authorise bar become begin bring build call carry celebrate chair challenge
  clarify clear combine come commence commission complete comprise conclude conduct confirm connect consider consist
  constitute contain continue contribute cover create cross decide declare decline decrease define
  deliver demonstrate deploy describe develop direct disburse discover discuss dismiss emerge emphasise emphasize employ empower enable encourage
  enhance ensure enter entail envisage establish estimate examine exceed exchange exempt expand expect export extend facilitate
  fall file finalise find fix flag focus follow form generate get give govern grant grow guarantee help highlight hold host
  identify implement import pertain reinforce relate rely vest impose improve inaugurate include incorporate increase indicate induct integrate intend introduce invite involve
  issue join keep launch lay lead let leverage lie link lower maintain make mandate mark mean measure meet monitor move need note notify
  observe offer open operate order organise organize outline overrule participate pass pay permit place plan play prescribe present prevent produce
  prohibit project promote propose protect provide publish put quash raise rank reach reaffirm reason receive recognise recognize recommend record
  reduce refer reflect register regulate reiterate reject release remain remove replace report represent require restore restrict retain reveal
  review revise rise rule run sanction say secure seek serve set show sign simplify span specify stand start state stay stipulate
  strengthen strike submit suggest supply support surge take target total touch track train transfer treat undertake unveil uphold use
  attain chart counter derive distribute earmark enact encompass enforce enrol equip feature formulate fund function install manage manufacture mobilise oversee prepare procure
  repeal resolve save select shift supplement surpass test utilise utilize
  violate visit vote welcome widen win witness work`.split(/\s+/);

const thirdPerson = (verb: string) =>
  `${verb.replace(/(?<![aeiou])y$/, 'ie').replace(/(s|sh|ch|x)$/, '$1e')}s`;
const pastTense = (verb: string) =>
  `${verb
    .replace(/(?<![aeiou])y$/, 'i')
    .replace(/(?<=mi|fe|pla|spa|ba|fla)([trng])$/, '$1$1')
    .replace(/e$/, '')}ed`;
const IRREGULAR_PAST =
  `became began brought came cut fell found gave grew held kept laid led left made met paid ran rose said saw set spoke
  spent stood struck took undertook upheld went won`.split(/\s+/);

const AUXILIARY = anyOf(
  'is, are, was, were, has, have, had, will, shall, would, should, may, must, can, cannot, could, does, do, did',
);
const PRESENT = `(?:${VERBS.map(thirdPerson).join('|')})`;
export const BASE_VERB = `(?:${VERBS.join('|')})`;
export const PAST_VERB = pattern()`\b(?:${[...VERBS.map(pastTense), ...IRREGULAR_PAST].join('|')})\b`;

const PRESENT_VERB = pattern()`(?<!\b(?:the|of|and|for|to|in|on)|,) (?:${AUXILIARY}|${PRESENT}(?! of\b| and\b|[,.]| \w+ed (?:by|under|in)\b)|consists|(?<=[a-zA-Z]s\)? |[Tt]hey |, \d{4} )${BASE_VERB}(?! of\b|[,.]))\b|, (?:${AUXILIARY}|${PRESENT}(?! of\b| and\b|[,.]))\b`;
const ACTIVE_PAST_VERB = pattern()` (?:grew|a?rose|fell) |(?<!\b(?:the|an?|every|all|of|for|to|with)|^[^,]*,(?= \w+ [io]n )) ${PAST_VERB}(?! (?:by (?!\d|about|over|nearly)|under|through|for|(?<=received )from)\b)`;
const VERB_BY_ITS_OBJECT = pattern()`(?: (?!across|towards|besides|thus|plus|versus|whereas)[a-z]{3,}(?:s|ed)|, ${BASE_VERB}) (?:the|an?|its|their) |\b(?:Bill|Act|Court|Rules?) [a-z]{3,}s [A-Z\d]`;
const SUBORDINATE_CLAUSE =
  /\b(?:which|who|where|wherein|whether|(?<!of |in )that|if|when|before)\b.*?(?:,|$)/g;
const OPENS_WITH_VERB = pattern(
  'i',
)`^(?:${AUXILIARY} (?!\d)|(?:${PRESENT}|${BASE_VERB}|${PAST_VERB}) (?:the|a|an|that|all|their)\b|(?:provides|promotes|ensures|enables|encourages|develops|aims|seeks|recommends|includes|covers|facilitates|supports|offers|provide|promote|ensure|encourage|strengthen|enhance|improve|develop|make|take|bring|whether)\b)`;
const OPENS_WITH_PHRASE = /^(?:To|For|By|With|[A-Z][a-z]+ing(?= (?:the|of|a|an|up|and)\b)) [^,]*$/;
const OPENS_WITH_ACTIVITY = /^(?!The |An? )(?:\w+ )?\w+(?:[ts]ion|ment) of /;
const HAS_AUXILIARY = pattern()` ${AUXILIARY} `;
const MODAL = wordsLike('shall, will, must, may, ha(?:s|ve) been', '');

const AFTER_THE_SUBJECT =
  /^(?:The|An?|Each|Every) (?:(?:\S+ ){0,9}?\(?[A-Z][\w)]*|[a-z]+(?= \w+ (?!in |for |to |with |on |at |from |across ))) ([a-z]{3,}?)(?:e?s|ed) (?!of |and |by |under )/;
/** "Farmers who borrow seed must return it": the main verb follows the clause with no comma. */
const VERB_AFTER_CLAUSE = pattern()`^[^,]*\b(?:who|which|that) (?:\S+ ){2,}?(?<!and |or |that |which |who )${AUXILIARY} `;

/** A verb that the list lacks, known by its place and by having an -ing form. */
const hasUnlistedVerb = (text: string): boolean =>
  isEnglishWord(`${AFTER_THE_SUBJECT.exec(text)?.[1]}ing`);

/** Whether the words have a subject and a main verb, unlike a heading or an item of a list. */
export function isWholeSentence(text: string): boolean {
  if (OPENS_WITH_VERB.test(text) || /^(?:Because|While|Although|Whereas) [^,]*$/.test(text))
    return false;
  if (OPENS_WITH_PHRASE.test(text) && !MODAL.test(text)) return false;
  const mainClause = text
    .replace(/\([^()]*\) ?|,(?= \d{4}\b)/g, '')
    .replace(SUBORDINATE_CLAUSE, '');
  if (
    OPENS_WITH_ACTIVITY.test(text) &&
    !HAS_AUXILIARY.test(mainClause) &&
    !VERB_BY_ITS_OBJECT.test(mainClause)
  )
    return false;
  if (
    PRESENT_VERB.test(mainClause) ||
    VERB_BY_ITS_OBJECT.test(mainClause) ||
    /^(?:A|An|The|Any|Every) .*(?<!which) shall\b/.test(text)
  )
    return true;
  return (
    (ACTIVE_PAST_VERB.test(mainClause) && !/^[\d₹]/.test(text)) ||
    hasUnlistedVerb(text) ||
    VERB_AFTER_CLAUSE.test(text.replace(/,(?= \d{4}\b)/g, ''))
  );
}

const PRESENT_OF = new Map([
  ...VERBS.map((verb) => [pastTense(verb), thirdPerson(verb)] as const),
  ...Object.entries({
    held: 'holds',
    spoke: 'speaks',
    rose: 'rises',
    risen: 'rises',
    grew: 'grows',
    grown: 'grows',
    began: 'begins',
    laid: 'lays',
  }),
]);

/** "approves" for "approved". */
export const presentOf = (past: string): string | undefined => PRESENT_OF.get(past);

/** Any verb that can follow a singular subject. */
export const FINITE_VERB = pattern()`(?:${AUXILIARY}|${PRESENT}|${PAST_VERB})\b`;

const HEADLINE_VERB = pattern()`${PRESENT_VERB} |(?<=\S+ \S+) ${PAST_VERB}(?: (?:by|in|to|for|under|on|at|with|between|across)\b|$)| to ${BASE_VERB}\b`;

/** Headlines capitalise their verbs and may drop the auxiliary. */
export const headlineHasVerb = (headline: string): boolean =>
  HEADLINE_VERB.test(headline.toLowerCase());

export const hasClosedBrackets = (text: string): boolean =>
  countMatches(text, /[([]/) === countMatches(text, /[)\]]/) &&
  countMatches(text, /["“”]/) % 2 === 0;
