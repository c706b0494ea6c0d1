import { isKnownWord } from './dictionary.ts';
import { anyOf, pattern } from './patterns.ts';
import { STATES } from './places.ts';
import { isFunctionWord } from './words.ts';

export const HEADLINE_WORD = /[\p{L}\d]+(?:['’][sS]\b)?/gu;

/** The last word of most official names. */
const KIND =
  anyOf(`abhiyaa?n, act, agency, agreement, airport, alliance, assembly, authority, awards?, bank, bill, board, bureau,
  centre, code, command, commission, committee, conclave, conference, convention, corporation, corridor, council, courts?, day, declaration,
  department, dialogue, exercise, federation, force, forum, foundation, fund, group, hub, index, institute, lake, limited, mission, museum, navy,
  office, organi[sz]ation, partnership, plan, policy, portal, program(?:me)?, project, regulations, reserve, rules, sabha, scheme, summit, survey,
  treaty, tribunal, union, university, yojana`);
const ENDS_A_NAME = pattern('i')`^${KIND}$`;

const FIXED_NAME = pattern(
  'gi',
)`\b${anyOf(`(?:prime|chief|finance|home|defence) minister(?:['’]s office)?, vice.president, new (?:delhi|zealand), (?:supreme|high) courts?,
  scheduled (?:caste|tribe)s?, union territor\\w+, united (?:states|nations|kingdom), north.east(?:ern region)?, indian (?:navy|army|railways|ocean),
  (?:west|south|central) asia, (?:make|made).in.india, digital india, economic survey, (?<=yojana ?[–-] ?)(?:urban|rural), (?:gulf|bay|strait|republic|house) of \\w+, (?:vice )?chief of (?:the )?\\w+ staff, census(?= \\d), (?<=both )houses, ${STATES.join(', ')}`)}\b`;
const ENDS_A_PORTFOLIO = anyOf('affair\\S*, development, industries, sciences, welfare');
const NOT_IN_A_NAME = anyOf('in, to, under, by, with, at, the, an?, as, from, \\w+ed, \\w+ing');
/** "National … Mission" is a name even where the release never writes it in a sentence. */
const OFFICIAL_NAME = pattern(
  'gi',
)`\b(?:national|indian|all india|international|world)(?: (?!${NOT_IN_A_NAME}\b)[\w-]+){0,3}? ${KIND}\b|\b(?:ministry|department) (?:of|for) \w+(?:(?:, \w+)? and \w+)?(?: ${ENDS_A_PORTFOLIO})?`;

const CAPITALISED_RUN =
  /\b[A-Z][\w’']*(?:(?:[ –-]|,? (?:of|for|on|in|to|and|&) |, )[A-Z][\w’']*){1,15}/g;
const LONGEST_NAME_WORDS = 9;

const stem = (word: string): string =>
  word
    .toLowerCase()
    .replace(/['’]?s$/, '')
    .replace('z', 's');
const keyOf = (words: string[]): string =>
  ` ${words
    .filter((word) => !isFunctionWord(word))
    .map(stem)
    .join(' ')} `;
const timesIn = (text: string, key: string): number => text.split(key).length - 1;

/** Releases give capitals to many ordinary phrases, so a name also needs the look of one. */
function nameTestFor(prose: string): (phrase: string[]) => boolean {
  const bare = prose.replace(/ \([A-Z&-]+s?\)|[()]/g, '');
  const keysIn = (texts: string[]) =>
    texts.map((text) => keyOf(text.match(HEADLINE_WORD) ?? [])).join('|');
  const [withCapitals, anyhow] = [keysIn(bare.match(CAPITALISED_RUN) ?? []), keysIn([bare])];
  return (phrase) => {
    const key = keyOf(phrase);
    const capitalised = timesIn(withCapitals, key);
    if (capitalised === 0) return false;
    const lowered = timesIn(anyhow, key) - capitalised;
    const looksLikeAName = phrase.some(
      (word) =>
        ENDS_A_NAME.test(word) ||
        !(isKnownWord(word) || /^.+[A-Z]/.test(word) || /['’]/.test(word)),
    );
    if (looksLikeAName) return capitalised >= lowered;
    return (
      lowered === 0 &&
      (phrase.length > 2 ||
        (capitalised > 1 && !phrase.some((word) => prose.includes(` ${stem(word)}`))))
    );
  };
}

/** The offsets of a headline's words that belong to a name. */
export function offsetsInNames(headline: string, prose: string, knownNames: string[]): Set<number> {
  const words = [...headline.matchAll(HEADLINE_WORD)];
  const content = words.filter(([word]) => !isFunctionWord(word));
  const isName = nameTestFor(prose);
  const attested = content.flatMap((_, from) => {
    const phrase = content.slice(from, from + LONGEST_NAME_WORDS);
    while (phrase.length > 1 && !isName(phrase.map(([word]) => word))) phrase.pop();
    return phrase.length > 1 ? phrase : [];
  });
  const known = [
    FIXED_NAME,
    OFFICIAL_NAME,
    ...knownNames.map((name) => pattern('gi')`\b${name.replace(/\W+/g, '\\W+')}`),
  ]
    .flatMap((name) => [...headline.matchAll(name)])
    .flatMap(({ 0: name, index: start }) =>
      words.filter(({ index }) => index >= start && index < start + name.length),
    );
  return new Set([...attested, ...known].map(({ index }) => index));
}
