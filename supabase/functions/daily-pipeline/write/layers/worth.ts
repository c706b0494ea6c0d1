import { countWords } from '../../../_shared/study/layers.ts';
import type { Sentence, Story } from '../story/story.ts';
import { PROPER_NAME } from '../story/names.ts';
import { STATES } from '../text/places.ts';
import { unexplainedIn } from '../text/abbreviations.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { FULL_DATE, MONTH } from '../text/house-style.ts';
import { countMatches, pattern, wordsLike } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import { tellingWordsIn, waffleIn } from './waffle.ts';

const AMOUNT =
  /[₹$][\d,.]+(?: [a-z]+)?|\b(?:[Oo]ne|two|five|ten|thirty|fifty|ninety|twenty-five) (?:lakh|crore|per cent|days)|\d(?:%|:\d\d?(?!\d)| (?:lakh|crore|[mb]illion|trillion|[GM]W|km|tonnes|LMT|MMT|hectares|basis points|(?:working |calendar )?days|months|years)\b)/g;
const SPAN = /\b(?:last|past) \w+ (?:financial )?years/;
const PROVISION = /\b(?:[Ss]ection|Article|Entry|Rule|Regulation)s? \d/g;
const DATED_LAW = /\b(?:Act|Code|Sanhita|Rules|Regulations),? (?:19|20)\d\d/;
const COUNT = pattern()`(?<![\w.,–-])(?!(?:19|20)\d\d\b)\d[\d,.]*(?<!\.0)(?: (?!${MONTH})[A-Za-z]|(?<=\d{3})\.$)`;
const COUNT_IN_WORDS =
  /(?<!the )\b(?:two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|fifteen|(?:twen|thir|for|fif|six|nine)ty|hundred|one(?= (?:year|month)))[ -]/i;
const DATE_OR_RANK = pattern()`${FULL_DATE}|(?:\b(?:(?<=(?:[a-z]ed|began|set up)(?<!expected|projected)\b.{0,80})(?:in|in \w+|from|year)|[Ss]ince|by|till|(?:law|decision|judge?ment) of) |\()(?:19|20)\d\d\b|\b\d+ ${MONTH}\b(?! \d)|\brank\w* \d`;

/** Words that state a decision, a rule or a record. */
const SUBSTANCE = wordsLike(
  `approved, launch(?:ed)?, notified, signed, passed, decided, amended, introduced, recommend(?:s|ed), voted,
  held that, ruled, struck down, overruled, overturned, upheld, quashed, set aside, declared, directed, unconstitutional,
  outlay, target, (?:takes|took) effect, into force, eligib\\w+, mandat\\w+, limit(?:ed)?, minimum, maximum, at least, within \\d+, penalty,
  shall, must, provides? for, proposes, empowers, prohibits, restricts, requires?, required to, designated, joined, agreed to, adopted, constituted, guarantees, repeals?, replaces?, exempt\\w*, comprises?,
  ranks?, ranked, first, largest, highest, repo rate, projected, nodal, (?:developed|designed|implemented|funded|regulated) by`,
  'gi',
);
export const SETS_A_RATE = /\b(?:voted|decided)\b.*\d%/;
const STANCE = /\bdecided to .* stance\b/;
const DECIDES = pattern()`${SETS_A_RATE}|\b(?:shall|must|may)\b.*(?:₹\d|\d%)|${STANCE}|\b(?:GDP|CPI inflation)\b.* (?:projected at|growth of) \d`;
const OUTLAY = /\b(?:outlay|total (?:\w+ )?cost) of ₹/;

/** How much a text holds that can be learnt by heart. An amount counts as 1. */
export const figuresIn = (text: string): number =>
  countMatches(text.replace(SPAN, ''), AMOUNT) +
  countMatches(text, PROVISION) +
  0.5 *
    [COUNT, COUNT_IN_WORDS, DATE_OR_RANK, DATED_LAW].filter((detail) =>
      detail.test(text.replace(SPAN, '')),
    ).length;

export const substanceIn = (text: string): number => Math.min(2, countMatches(text, SUBSTANCE));

export const isOnSubject = (text: string, { subjectWords }: Story): boolean =>
  shareIn(keywords(text), subjectWords) > 0;

const FEWEST_TELLING_WORDS = 4;

/** Take away its subject's name and the stock words, and nothing is left to learn. */
export const saysNothing = (text: string, { subjectWords }: Story): boolean =>
  figuresIn(text.replace(DATED_LAW, '')) === 0 &&
  tellingWordsIn(text).difference(subjectWords).size + 2 * substanceIn(text) < FEWEST_TELLING_WORDS;

/** It has no figure, names nothing and decides nothing. */
export const isGenerality = (text: string): boolean =>
  figuresIn(text.replace(/\b[Ss]ince \d{4}/, '')) === 0 &&
  substanceIn(text) === 0 &&
  !PROPER_NAME.test(text);

/** The doer should come first. */
const WINDS_UP =
  /^(?:To|As (?:part|India)|At the|In (?:a|order|line)|With the|(?!During|According|Excluding)[A-Z][a-z]+ing) [^,\d]+, /;

const LAW_AT_WORK =
  /^[^,]*(?:, [^,]*)?\b(?:Bill|Act|Rules|Code|amendments?)(?:,? \d{4},?)? (?:provides? for|proposes to|restricts?|mandates?|empowers?|guarantees?|prohibits?|requires?|replaces?|repeals?|exempts?)\b/;

export const isProvision = (form: string, { role }: Sentence): boolean =>
  role === 'provisions' || LAW_AT_WORK.test(form) || STANCE.test(form);

/** A reply in Parliament adds the figures for the member's own State, which no exam asks. */
function isLocal(text: string, { house, title }: Story): boolean {
  const states = STATES.filter((state) => text.includes(state));
  return (
    house !== undefined &&
    states.length === 1 &&
    !states.some(
      (state) =>
        title.includes(state) || text.includes(`including ${state}`) || text.includes(`, ${state}`),
    )
  );
}

/** A release about one event often ends with its issuer's other schemes. */
const digresses = ({ scheme }: Sentence, { title, openingWords, sentences }: Story): boolean =>
  Boolean(scheme) &&
  !sentences.slice(0, 3).some((early) => early.scheme?.text === scheme?.text) &&
  shareIn(keywords(scheme?.text ?? ''), openingWords) < 0.5 &&
  headlineHasVerb(title);

/** A headline rounds its figures, so their first two digits and their length are compared. */
export function hasFigureOf(title: string, text: string): boolean {
  const shapes = (words: string) =>
    new Set(
      words
        .replaceAll(',', '')
        .match(/(?<![\d.–-])(?!(?:19|20)\d\d\b)\d{3,}/g)
        ?.map((digits) => digits.slice(0, 2) + digits.length),
    );
  return !shapes(title).isDisjointFrom(shapes(text));
}

/** How much an examiner would care for a sentence, or for a shorter form of it. Around 1 to 6. */
export function worthOf(form: string, sentence: Sentence, story: Story): number {
  const figures = figuresIn(form);
  const earliness = 1 / (1 + story.sentences.indexOf(sentence) / 6);
  const isLongList = countMatches(form, /[,;] /g) / countWords(form) > 0.18;
  const merits =
    (OUTLAY.test(form) ? 4.5 : 2.4) * earliness +
    1.5 * shareIn(keywords(story.title), keywords(form)) +
    0.8 * Number(isOnSubject(form, story)) +
    Math.min(0.8, 3 * shareIn(keywords(form), story.openingWords)) +
    1.3 * Math.min(figures, 1.5) +
    0.7 * substanceIn(form) +
    1.8 * Number(isProvision(form, sentence)) +
    2 * Number(sentence.isKey || DECIDES.test(form) || hasFigureOf(story.title, form));
  const faults =
    waffleIn(form) +
    3 * Number(!sentence.isKey && saysNothing(form, story)) +
    0.4 * Math.max(0, figures - 6) +
    0.5 *
      Math.min(
        3,
        unexplainedIn(form, story.abbreviations).filter((short) => !story.title.includes(short))
          .length,
      ) +
    Number(digresses(sentence, story)) +
    Number(WINDS_UP.test(form)) +
    2 * Number(isLocal(form, story)) +
    Number(!story.lead && !sentence.role && isGenerality(form)) +
    0.8 * Number(isLongList) +
    0.3 * Number(sentence.isListItem) +
    Number(figures === 0 && (sentence.isSpoken || countWords(form) < 10));
  return merits - faults;
}
