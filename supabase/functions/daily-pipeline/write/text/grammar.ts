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

const PRESENT_VERB = pattern()`(?<!\b(?:the|of|and|for|to|in|on)|,) (?:${AUXILIARY}|${PRESENT}(?! of\b| and\b|[,.]| \w+ed (?:by|under|in)\b)|consists|(?<=[a-zA-Z]s\)? |[Tt]hey |These |[Ww]omen |(?:,|Rules) \d{4} )${BASE_VERB}(?! of\b|[,.]))\b|, (?:${AUXILIARY}|${PRESENT}(?! of\b| and\b|[,.]))\b`;

const PREPOSITION = anyOf(
  'of, in, on, at, to, by, for, from, with, within, under, through, into, as, across, among, between, during, since, till, until, after, against, towards',
);
const ADVERB = /(?:(?:[a-z]{3,}ly|also|further|now|still|together|already|even|not only) )?/;
/** After these words comes a noun or an adjective, however like a verb it looks. */
const AFTER_A_SUBJECT = pattern()`(?<!\b(?:[Tt]he|[Aa]n?|its|their|every|all|and|or|be|being|[a-z]{3,}ly|${PREPOSITION})|^[^,]*,(?= \w+ [io]n )) ${ADVERB}`;
const QUANTITY =
  /(?:(?:about|over|nearly|around|almost|approximately|more than|up to) )?(?:[\d₹$]|USD|(?:two|three|four|five|six|seven|eight|nine|ten) )/;
const OBJECT = pattern()`(?:out |up )?(?:(?:the|an?|its|their|this|these|[A-Z]\w+['’]s) |${QUANTITY})`;
const ANY_PAST = pattern()`(?:(?!based|dated|aged|titled|named|related|united)[a-z]{2,}[^e\W]ed|${IRREGULAR_PAST.join('|')}|agreed|arose|built|drew|lost|sent|sold|sought|used)\b`;
/** They take no object, so a preposition after them does not make them passive. */
const INTRANSITIVE_PAST =
  anyOf(`accounted, agreed, amounted, arose, arrived, became, began, benefit+ed, called(?= for| on| upon), came, climbed, collaborated, commenced, concluded, concurred,
  consisted, continued, contributed, decided, declined, decreased, deliberated, doubled, dropped, emerged, ended, entered, evolved, expanded, failed, fell, (?<=s )focused(?= on), grew, improved, increased, interacted,
  jumped, led(?= to), looked, merged, met, moved, occurred, originated, participated, partnered, peaked, ranged, ranked, relied, remained, responded, resulted, rose, served, spoke, started,
  stood, surged, surrendered, tripled, voted, went, worked`);
const NEVER_A_NOUN =
  anyOf(`account(?=s? for), act(?=s? as), adhere, aim(?=s? to), comprise, consist, deal(?=s? with), depend, enable, ensure, exist, include, involve, live(?= in), refer,
  rest(?=s? with), strengthen, suffer`);
const PAST_TENSE = pattern()`${AFTER_A_SUBJECT}(?:${ANY_PAST} (?:and [a-z]+ed )?(?:${OBJECT}|from ${QUANTITY}.* to )|${INTRANSITIVE_PAST}\b(?! by (?!${QUANTITY})))`;
/** A past form with a bare noun after it may be an adjective, as in "drone assisted surveys". */
const LIKELY_PAST_TENSE = pattern()`${AFTER_A_SUBJECT}(?:(?:${PAST_VERB}|(?<=s )${ANY_PAST})(?! (?:${PREPOSITION}|and|so far|over from)\b|[,.;]| \(|$)|${ANY_PAST} [A-Z])`;
/** Notes and bullets drop the article, so words that open with one are given the doubt. */
const PAST_TENSE_IN_PROSE = pattern()`^(?:[^,]*, )?(?:[Tt]he|Both|India and)\b.*?${AFTER_A_SUBJECT}${ANY_PAST}(?! (?:by|under|through|for|from|at)\b)`;
const SURE_VERB = pattern()`(?<! to) ${AUXILIARY}\b|${AFTER_A_SUBJECT}${NEVER_A_NOUN}(?:s|(?<!, \w+)) |${PAST_TENSE}|(?:^It|^They|, it|, they) ${ADVERB}[a-z]+ |\b(?:Bill|Act|Court|Rules?) [a-z]{3,}s [A-Z\d]|, ${BASE_VERB} (?:the|an?|its|their) `;
const BEFORE_AN_OBJECT = pattern(
  'g',
)`${AFTER_A_SUBJECT}(?:([a-z]{3,}?)e?s|(?<=(?:s\)?|[Ww]omen|These|together) ${ADVERB})([a-z]{3,}?)e?)(?= ${OBJECT})`;
const SUBORDINATE_CLAUSE =
  /\b(?:which|who|where|wherein|whether|(?<!of |in )that|if|when|before)\b.*?(?:,|$)/g;
const OPENS_WITH_VERB = pattern(
  'i',
)`^(?:${AUXILIARY} (?!\d)|(?:${PRESENT}|${BASE_VERB}|${PAST_VERB}) (?:the|a|an|that|all|every|their|towards)\b|(?:provides|promotes|ensures|enables|encourages|develops|aims|seeks|recommends|includes|covers|facilitates|supports|offers|provide|promote|ensure|encourage|strengthen|enhance|improve|develop|make|take|bring|build|establish|collaborate|create|facilitate|expand|explore|undertake|whether)\b)`;
const OPENS_WITH_PHRASE = /^(?:To|By|With|[A-Z][a-z]+ing(?= (?:the|a|an|up|and)\b)) [^,]*$/;
const OPENS_WITH_ACTIVITY = /^(?!The |An? )(?:\w+ )?\w+(?:[ts]ion|ment|ing) of |^For [^,]*$/;
const MODAL = wordsLike('shall, will, must, may, ha(?:s|ve) been', '');

const AFTER_THE_SUBJECT =
  /^(?:The|This|An?|Each|Every) (?:(?:\S+ ){0,9}?\(?[A-Z][\w)]*|[a-z]+(?= \w+ (?!in |for |to |with |on |at |from |across ))) ([a-z]{3,}?)(?:e?s|ed) (?!of |and |by |under )/;
/** "Farmers who borrow seed must return it": the main verb follows the clause with no comma. */
const VERB_AFTER_CLAUSE = pattern()`^(?:[^,]*\b(?:who|which|that) (?:\S+ ){2,}?|[^,]*, [^,]*?\b(?:who|which) (?:is|are) (?:[^\s,]+ )+?)(?<!and |or |that |which |who )${AUXILIARY} `;

/** A verb that the list lacks, known by its place and by having an -ing form. */
const isVerb = (stem = ''): boolean =>
  /..i[sz]$/.test(stem) || isEnglishWord(`${stem.replace(/i$/, 'y')}ing`);

const OPENS_WITH_PRESENT = pattern(
  'i',
)`^(?:${PRESENT}|[a-z]{3,}i[sz]es|elevates|renews) (?!of |and |in |from |under |for the \w+ (?:is|are) |${AUXILIARY} |${ANY_PAST} ${PREPOSITION} |(?<!aims |seeks )to )`;

/** "Covers 40 districts", but not "Exports of fish" or "Reports show". */
export const opensWithPresentVerb = (text: string): boolean =>
  OPENS_WITH_PRESENT.test(text) &&
  (OPENS_WITH_VERB.test(text) || !isWholeSentence(text.replace(/(?:,| and) .*/, '.')));

/** Whether a sentence tells of something that happened, and not of how things stand. */
export const isInPastTense = (text: string): boolean =>
  [/ (?:was|were) /, PAST_TENSE, LIKELY_PAST_TENSE].some((verb) =>
    verb.test(text.replace(/\b(?:is|are|has|have)(?: \w+ly| been| now)* \w+/g, 'is')),
  );

/** Whether the words have a subject and a main verb, unlike a heading or an item of a list. */
export function isWholeSentence(text: string): boolean {
  if (OPENS_WITH_VERB.test(text) || /^(?:Because|While|Although|Whereas) [^,]*$/.test(text))
    return false;
  if (OPENS_WITH_PHRASE.test(text) && !MODAL.test(text)) return false;
  const mainClause = text
    .replace(/\([^()]*\) ?|,(?= \d{4}\b)/g, '')
    .replace(SUBORDINATE_CLAUSE, '');
  if (
    SURE_VERB.test(mainClause) ||
    mainClause.matchAll(BEFORE_AN_OBJECT).some(([, singular, plural]) => isVerb(singular ?? plural))
  )
    return true;
  if (OPENS_WITH_ACTIVITY.test(text)) return false;
  return (
    PRESENT_VERB.test(mainClause) ||
    /^(?:A|An|The|Any|Every) .*(?<!which) shall\b/.test(text) ||
    (LIKELY_PAST_TENSE.test(mainClause) && !/^[\d₹]/.test(text)) ||
    PAST_TENSE_IN_PROSE.test(mainClause) ||
    isVerb(AFTER_THE_SUBJECT.exec(text)?.[1]) ||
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

/** "approved" for "approves". */
export const pastOf = (present: string): string | undefined =>
  PRESENT_OF.keys().find((past) => presentOf(past) === present);

/** Any verb that can follow a singular subject. */
export const FINITE_VERB = pattern()`(?:${AUXILIARY}|${PRESENT}|${PAST_VERB})\b`;

const HEADLINE_VERB = pattern()`${PRESENT_VERB} |(?<=\S+ \S+) ${PAST_VERB}(?: (?:by|in|to|for|under|on|at|with|between|across)\b|$)| to ${BASE_VERB}\b`;

/** Headlines capitalise their verbs and may drop the auxiliary. */
export const headlineHasVerb = (headline: string): boolean =>
  HEADLINE_VERB.test(headline.toLowerCase());

export const hasClosedBrackets = (text: string): boolean =>
  countMatches(text, /[([]/) === countMatches(text, /[)\]]/) &&
  countMatches(text, /["“”]/) % 2 === 0;
