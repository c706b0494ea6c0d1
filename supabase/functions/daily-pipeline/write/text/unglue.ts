import { tally } from '../../words.ts';
import { isEnglishWord, isKnownWord } from './dictionary.ts';
import { anyOf, pattern, rewrite, type Rewrite } from './patterns.ts';
import { isFunctionWord } from './words.ts';

const LONGEST_GLUED_RUN = 32;
const SHORTEST_PART = 4;
const SHORTEST_SURE_NAME = 7;
const SHORTEST_GLUED_PAIR = 10;
const MOST_REPEATS_OF_A_FAULT = 2;
const SUFFIX =
  /^(?:less|ful(?:ly)?|down|ability|abl[ey]|ness|ships?|hood|wise|wide|ions?|ally|ants?|[spt]ing|fold|folk|women|pore|marke?(?:d|ing)|borne|care|tech|makers?|making|owners?|persons?|people|hold(?:er|ing)?s?|lines?|sheets?|works?)$/;
const PREFIX =
  /^(?:under|over|inter|intra|micro|macro|multi|agri|agro|anti|auto|counter|cyber|down|extra|here|hydro|kilo|psycho|radio|nano|para|photo|poly|semi|super|tele|there|trans)$/i;
/** These also begin or end real words and names, as in "inbound" and "Gramin". */
const ALSO_AN_AFFIX = /^(?:a|an|as|at|be|in|it|on|or|all|any|per|may|not|nor|via|who|more)$/i;
const SURE_NAME_END = /^(?:Scheme|Rules|Policy|Budget|States|Nadu|Bengal|Delhi)$/;

/** The words that the names of schemes are made of, which no dictionary holds. */
const SCHEME_WORD =
  anyOf(`Pradhan, Mantri, Deendayal, Dayal, Upadhyaya, Antyodaya, Rashtriya, Lakhpati,
  Yojana, Abhiyaa?n, Janjati(?:ya)?, Anusuchit, Dharti, Kisan, Krishi, Samman, Bima, Swaraj, Namami,
  Viksit, Grameen, Gramin, Awaa?s, Vikas, Nyaya, Suraksha, Ghar, Jal, Seva, Shri, Sushri, Smt`);

const LOST_SPACES: Rewrite[] = [
  [
    pattern(
      'g',
    )`(?<=[a-z]{2})(?<!\be-?Gram)(?=${SCHEME_WORD}(?![a-z]))|(?<=${SCHEME_WORD})(?=[A-Z][a-z])`,
    ' ',
  ],
  [/(?<=[a-z]['’]s)(?=[A-Z]|[a-z]{3})/g, ' '],
  [/(?<=[a-z]{3}|[\d)%”]|[A-Z]{3}s?)([.?])(?=[A-Z][a-z]|A |[A-Z]{3})/g, '$1 '],
  [/([,;:])(?=[A-Za-z₹“‘])/g, '$1 '],
  [/(?<=[a-z)])([,;:])(?=\d)/g, '$1 '],
  [/([)%”])(?=[A-Za-z]{2}|a )/g, '$1 '],
  [
    /(?<=[a-z]{2}|\ba)(?=[₹“‘$]|\([A-Z“‘]|['"][A-Z][a-z])|(?<=[a-z]{4})(?=\((?:[a-z]{4}|\d{4}\)))/g,
    ' ',
  ],
  [/(?<=[a-z]{4}[’"])(?=(?!s\b|ve\b|re\b|ll\b)[A-Za-z]{2})/g, ' '],
  [/(?<=\d(?:st|nd|rd|th|TH))(?=[A-Z][a-z]|(?!ousand|rough)[a-z]{4})/g, ' '],
  [/(?<=[a-z]{3}) ?& ?(?=[A-Za-z]{2})/g, ' & '],
];

/** No figure starts with a point, so a space before one is always a fault. After it, the unit must vouch. */
const STRAY_SPACES: Rewrite[] = [
  [/(?<=\d) \.(?=\d)/g, '.'],
  [
    /(?<=(?:₹|Rs\.?|\b(?:of|to|from|about|over)) ?\d{1,3})\. (?=\d\d? ?(?:%|lakh|crore|per ?cent))/g,
    '.',
  ],
  [/(?<=[a-z]{3}i) ([sz]) (?=(?:ed|ing|ation)\b)/g, '$1'],
];

/** What the rest of a text tells about its doubtful words. */
interface Usage {
  /** How often it uses each word, which vouches for words that the dictionary lacks. */
  counts: Map<string, number>;
  /** It has lost spaces elsewhere, as in "ofIndia". */
  isFaulty: boolean;
}

const NEIGHBOURS = /(?<=^|\s)([A-Za-z]+) (?=([a-z]+)(?:[.,;:]?\s|\.?$))/g;

function isBrokenWord(left: string, right: string): boolean {
  if (!isEnglishWord(left + right)) return false;
  if (left.length === 1) return /^(?:he|ut|.)$/.test(right) || !isKnownWord(right);
  if (right.length === 1) return left.length >= SHORTEST_PART && /[dns]/.test(right);
  return !isKnownWord(left) && !isFunctionWord(right) && !/.[A-Z]/.test(left);
}

/** Joins "u nder" and "inaugu ral", but not "Part B and" or "in formation". */
const withWholeWords = (text: string): string =>
  text.replace(NEIGHBOURS, (apart, left, right) => (isBrokenWord(left, right) ? left : apart));

function isLikelyPair(left: string, right: string, { counts, isFaulty }: Usage): boolean {
  if (isFunctionWord(left) && isFunctionWord(right))
    return /^[a-z]{2}|^.. the$/.test(`${left} ${right}`);
  if (PREFIX.test(left) || SUFFIX.test(right)) return false;
  const isWord = (part: string) =>
    (part.length > 2 && (isEnglishWord(part) || counts.has(part))) ||
    (part.length >= SHORTEST_GLUED_PAIR && isKnownWord(part));
  const isSure = (small: string) => isFaulty || !ALSO_AN_AFFIX.test(small);
  // A short word with a capital is often just the start of a name, as in "Francis".
  const mayStartAName = /^[A-Z]/.test(left) && left.length < SHORTEST_SURE_NAME;

  if (isFunctionWord(left))
    return (
      isSure(left) &&
      isWord(right) &&
      (!mayStartAName || /^(?:The|A) ..../.test(`${left} ${right}`))
    );
  if (right === 'a') return isFaulty && isWord(left) && /^[a-z]+(?:ing|ed|s)$/.test(left);
  if (isFunctionWord(right))
    return (
      isSure(right) &&
      (isWord(left) || SURE_NAME_END.test(left)) &&
      (!mayStartAName ||
        SURE_NAME_END.test(left) ||
        (counts.has(left) && left.length + right.length >= SHORTEST_SURE_NAME))
    );
  return (
    isFaulty &&
    !mayStartAName &&
    (left + right).length >= SHORTEST_GLUED_PAIR &&
    (counts.get(left + right) ?? 0) <= MOST_REPEATS_OF_A_FAULT &&
    [left, right].every((part) => part.length >= SHORTEST_PART && isWord(part))
  );
}

const evenness = ([left, right]: readonly [string, string]): number =>
  Math.min(left.length, right.length, SHORTEST_PART) + left.length / LONGEST_GLUED_RUN;

/** "hasbeen" as two words. A word that the dictionary knows is never split. */
function splitPair(token: string, usage: Usage): string {
  if (token.length > LONGEST_GLUED_RUN || isKnownWord(token)) return token;
  const pairs = [...token]
    .map((_, at) => [token.slice(0, at), token.slice(at)] as const)
    .filter(([left, right]) => isLikelyPair(left, right, usage))
    .sort((a, b) => evenness(b) - evenness(a));
  return (pairs.find((pair) => pair.some(isFunctionWord)) ?? pairs[0])?.join(' ') ?? token;
}

/** "ofIndia" and "in2025" are two words, but "AgriStack", "eCourts" and "ToR" are one. */
const splitAtCapitalOrDigit = (text: string, usage: Usage): string =>
  text.replace(
    /(?<![A-Za-z])([A-Za-z][a-z]+|a)(?=([A-Z\d]\w*))/g,
    (_, left: string, right: string) => {
      if (/^[A-Z][a-z][A-Z]+s?$/.test(left + right) && right.length < SHORTEST_PART) return left;
      const opensNewWord =
        /^[a-z]/.test(left) ||
        /^(?:\d\d|(?:The|Both|In|This|They|Dr|[IV]+)$)/.test(right) ||
        (left.length > 8 && isEnglishWord(right)) ||
        text.includes(`${left} ${right}`);
      const endsWord =
        isFunctionWord(left) ||
        (left.length > 2 && isEnglishWord(left) && opensNewWord) ||
        splitPair(left, usage) !== left;
      return endsWord ? `${left} ` : left;
    },
  );

/** "27places" and "FPOsin" are two words, but "5km" and "PRITHvi" are one. */
const splitAfterDigitOrShortForm = (text: string, usage: Usage): string =>
  text.replace(/(?<=\d|[A-Z]{2})[a-z]{2,}\b|(?<=\d)[A-Z][a-z]{2,}\b/g, (right) => {
    if (isFunctionWord(right)) return ` ${right}`;
    if (right.startsWith('s') && isFunctionWord(right.slice(1))) return `s ${right.slice(1)}`;
    const isWord = isEnglishWord(right) || splitPair(right, usage) !== right;
    return isWord && (right.length >= SHORTEST_PART || /^(?:key|new)$/.test(right))
      ? ` ${right}`
      : right;
  });

const NOUN_FOR_A_VERB = /(?<=\b(?:ha(?:s|ve|d)|to|be|been|being|was|were) )setup\b/g;

const splitWords = (text: string, usage: Usage): string =>
  splitAfterDigitOrShortForm(splitAtCapitalOrDigit(text, usage), usage).replace(
    /\b[A-Za-z][a-z]{2,}\b/g,
    (token) => splitPair(token, usage),
  );

/** Mends the spaces that are lost or added where a page's bold or italic text began or ended. */
export function unglue(text: string): string {
  const joined = withWholeWords(rewrite(text, STRAY_SPACES));
  const spaced = rewrite(joined, LOST_SPACES);
  const counts = tally(spaced.match(/[A-Z]?[a-z]+/g) ?? []);

  const surely = splitWords(spaced, { counts, isFaulty: false });
  // A run of three words takes two rounds.
  const boldly = (glued: string) => splitWords(glued, { counts, isFaulty: true });
  const mended = surely === spaced ? surely : boldly(boldly(surely));
  return mended.replace(NOUN_FOR_A_VERB, 'set up');
}
