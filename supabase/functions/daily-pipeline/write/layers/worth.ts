import { countWords } from '../../../_shared/study/layers.ts';
import type { Sentence, Story } from '../story/story.ts';
import { unexplainedIn } from '../text/abbreviations.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { FULL_DATE, MONTH } from '../text/house-style.ts';
import { countMatches, pattern, wordsLike } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';

const AMOUNT =
  /[₹$][\d,.]+(?: [a-z]+)?|\d(?:%|:\d\d?(?!\d)| (?:lakh|crore|[mb]illion|trillion|[GM]W|km|tonnes|LMT|MMT|hectares|basis points|(?:working |calendar )?days|months|years)\b)/g;
const PROVISION = /\b(?:[Ss]ection|Article|Entry|Rule|Regulation)s? \d/g;
const COUNT = pattern()`(?<![\w.,–-])(?!(?:19|20)\d\d\b)\d[\d,.]*(?<!\.0)(?: (?!${MONTH})[A-Za-z]|(?<=\d{3})\.$)`;
const COUNT_IN_WORDS =
  /(?<!the )\b(?:two|three|four|five|six|seven|eight|nine|ten|twelve|hundred|one(?= (?:year|month)))[ -]/i;
const YEAR_OR_RANK = pattern()`(?:\b(?:(?<=(?:[a-z]ed|began|set up)(?<!expected|projected)\b.{0,80})(?:in|in \w+|from|year)|[Ss]ince|by|till|(?:law|decision|judge?ment) of|Act,?|Bill,?|Rules,?|Regulations,?) |\(|\d\.\d\d\.)(?:19|20)\d\d\b|\b\d+ ${MONTH}\b(?! \d)|\brank\w* \d`;

/** Words that state a decision, a rule or a record. */
const SUBSTANCE = wordsLike(
  `approved, launch(?:ed)?, notified, signed, passed, decided, amended, introduced, recommend(?:s|ed), voted,
  held that, ruled, struck down, overruled, overturned, upheld, quashed, set aside, declared, directed, unconstitutional,
  outlay, target, (?:takes|took) effect, into force, eligib\\w+, mandat\\w+, limit(?:ed)?, minimum, maximum, at least, within \\d+, penalty,
  shall, must, provides? for, proposes, empowers, prohibits, guarantees, repeals?, replaces?, exempt\\w*, comprises?,
  ranks?, ranked, first, largest, highest, repo rate, projected, nodal, (?:developed|designed|implemented|funded|regulated) by`,
  'gi',
);
const DECIDES_A_FIGURE = /\b(?:voted|decided)\b.*\d%|\b(?:shall|must|may)\b.*(?:₹\d|\d%)/;
const OUTLAY = /\b(?:outlay|total (?:\w+ )?cost) of ₹/;
export const PUFFERY =
  wordsLike(`commitment, committed to, vision, milestone, transform\\w*, Viksit Bharat(?![ –-]*G), Amrit Kaal, reaffirm\\w*, reiterat\\w*,
  underscor\\w*, emphasi[sz]\\w*, highlight\\w*, stressed, urged, called upon, appreciat\\w*, welcomed, holistic, robust, seamless\\w*,
  vibrant(?! vill), unprecedented, tremendous, decisive, journey, spirit, leadership, dream, resolve, new era, world-class, cornerstone, backbone,
  game.changer, paradigm, strength to strength, marks an?, (?:significant|major|important) (?:step|boost|push), (?:several|various|number of|series of) (?:\\w+ )?(?:steps|measures|initiatives|schemes),
  Modi, from time to time, deep-rooted, friendship, well.positioned, poised, not (?:just|only|merely), forward-looking, future-ready`);
const VAGUENESS = wordsLike(
  `significant\\w*, strong\\w*, key, growing, potential, momentum, ecosystem, strengthen\\w*, foster\\w*, comprehensive\\w*, crucial, vital,
  pivotal, promising, leading, globally, innovative, leverag\\w+, hub, endeavou?r\\w*, demonstrates, continuous\\w*, central to, essential, steady, efforts?, empower(?:ing|ment), inclusive, resilien\\w+, reflect\\w*, achievements?, opportunit\\w+, evolving,
  effective\\w*(?! from), various, overall(?! \\w+ [A-Z]), logical, careful, mutual (?!fund)\\w+, encouraged, acknowledged, enhanc(?:e|ing), expertise, greater, continues? to`,
  'gi',
);
const PROCEEDINGS = wordsLike(
  `Secretary, Minister of State, Union Minister, senior offic\\w+, address(?:ed|ing), participants, delegation, deliberat\\w+, discuss\\w+,
  interact\\w+, presence, occasion, representations, video conferenc\\w+, feedback, consultations?, stakeholders, review(?:ed| meeting), took note, met on, celebrat\\w+, screening, workshops?, press release, response rate,
  will be released on, compiled, details, his, her`,
  'gi',
);

/** How much a text holds that can be learnt by heart. An amount counts as 1. */
export const figuresIn = (text: string): number =>
  countMatches(text, AMOUNT) +
  countMatches(text, PROVISION) +
  0.5 *
    [COUNT, COUNT_IN_WORDS, FULL_DATE, YEAR_OR_RANK].filter((detail) => detail.test(text)).length;

/** How much of a text is praise, generality or the business of a meeting. */
export const waffleIn = (text: string): number =>
  1.2 * countMatches(text, PUFFERY) +
  0.4 * countMatches(text, VAGUENESS) +
  0.7 * countMatches(text, PROCEEDINGS);

export const substanceIn = (text: string): number => Math.min(2, countMatches(text, SUBSTANCE));

export const isOnSubject = (text: string, { subjectWords }: Story): boolean =>
  shareIn(keywords(text), subjectWords) > 0;

/** A release about one event often ends with its issuer's other schemes. */
const digresses = ({ scheme }: Sentence, { title, openingWords, sentences }: Story): boolean =>
  Boolean(scheme) &&
  !sentences.slice(0, 3).some((early) => early.scheme?.text === scheme?.text) &&
  shareIn(keywords(scheme?.text ?? ''), openingWords) < 0.5 &&
  headlineHasVerb(title);

/** A headline rounds its figures, so their first two digits and their length are compared. */
function hasFigureOf(title: string, text: string): boolean {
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
    0.4 * Number(isOnSubject(form, story)) +
    Math.min(0.8, 3 * shareIn(keywords(form), story.openingWords)) +
    1.3 * Math.min(figures, 1.5) +
    0.7 * substanceIn(form) +
    2 * Number(sentence.isKey || DECIDES_A_FIGURE.test(form) || hasFigureOf(story.title, form));
  const faults =
    waffleIn(form) +
    0.4 * Math.max(0, figures - 6) +
    0.3 *
      Math.min(
        3,
        unexplainedIn(form, story.abbreviations).filter((short) => !story.title.includes(short))
          .length,
      ) +
    Number(digresses(sentence, story)) +
    0.8 * Number(isLongList) +
    0.3 * Number(sentence.isListItem) +
    Number(figures === 0 && (sentence.isSpoken || countWords(form) < 10));
  return merits - faults;
}
