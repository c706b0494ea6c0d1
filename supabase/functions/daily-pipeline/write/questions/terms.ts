import { GLOSSARY, type GlossaryEntry } from '../glossary/glossary.ts';
import { decapitalise, isSmallWord, keywords, shareIn } from '../text/words.ts';
import { type Blank, sidesOf } from './blanks.ts';
import type { Chance } from './chance.ts';

const NEAREST_TERMS = 5;
const NEIGHBOURS = 12;
const DEFINITION_WORDS = GLOSSARY.map(({ what }) => keywords(what));
const PROPER_NAME = /\b(?!The |Under )[A-Z][a-z]+(?: (?:(?:of|for|and) )?[A-Z][a-z]+){2,7}/g;
const SORTS = [
  /\b(?:Act|(?<=Bankruptcy |Penal |Civil )Code|Code (?:on|of)|Sanhita|Adhiniyam|Rules|Regulations)\b/,
  /\b(?:Yojana|Mission|Scheme|Programme|Abhiyan)\b|^PM\b/,
  /^[a-z]{2}/,
  /\b(?:Commission|Council|Board|Authority|Committee|Tribunal|Bank|Corporation|Organi[sz]ation|Agency|Academy|Bureau)(?: of | for | on |$)/,
];

const sortOf = (name: string) => SORTS.find((sort) => sort.test(name.replace(/ \(\w+\)$/, '')));
const usualName = ({ names }: GlossaryEntry): string => names[0] ?? '';

const fullName = (entry: GlossaryEntry): string =>
  entry.what.match(PROPER_NAME)?.find((name) => name.includes(usualName(entry))) ??
  usualName(entry);

/** Three of the entries that are closest to a text. The glossary is in order of field, so neighbours are akin. */
function nearest(entries: GlossaryEntry[], text: string, chance: Chance): GlossaryEntry[] {
  const words = keywords(text);
  const overlaps = DEFINITION_WORDS.map((defining) => shareIn(words, defining));
  const home = overlaps.indexOf(Math.max(...overlaps));
  const nearnessAt = (at: number) =>
    (overlaps[at] ?? 0) + 0.3 * Number(Math.abs(at - home) <= NEIGHBOURS);
  const ranked = entries
    .map((entry) => ({ entry, nearness: nearnessAt(GLOSSARY.indexOf(entry)) }))
    .sort((a, b) => b.nearness - a.nearness);
  return chance
    .shuffled(ranked.slice(0, NEAREST_TERMS))
    .slice(0, 3)
    .map(({ entry }) => entry);
}

/** Names of the answer's sort and field, none of which `known` speaks of. */
function rivalsOf(answer: string, fact: string, known: string, chance: Chance): string[] {
  const [sort, seen] = [sortOf(answer), known.toLowerCase()];
  const mayBeRight = (name: string) =>
    seen.includes(name.toLowerCase()) || shareIn(keywords(name), keywords(answer)) > 0.7;
  const rivals = GLOSSARY.filter(
    (entry) => sort && sortOf(usualName(entry)) === sort && !entry.names.some(mayBeRight),
  );
  // A full official name would stand out among short ones.
  const isUsual = GLOSSARY.some((entry) => usualName(entry) === answer);
  return nearest(rivals, fact, chance).map(isUsual ? usualName : fullName);
}

/** A blank for a name, unless the rest of the sentence echoes it. */
function nameBlank(
  answer: string,
  sentence: string,
  known: string,
  chance: Chance,
): Blank | undefined {
  const index = sentence.indexOf(answer);
  if (index < 0) return undefined;
  const [before, after] = [
    sentence.slice(0, index),
    sentence.slice(index + answer.length).replace(/^ \([^()]*\)/, ''),
  ];
  const echo = shareIn(keywords(answer), keywords(before + after));
  if (
    echo > 0.34 ||
    /\b(?!The|Under)[A-Z]\S* $|[–-] ?$/.test(before) ||
    /^(?:[\w:–-]|,? [A-Z\d–-])/.test(after)
  )
    return undefined;
  const fact = before + answer + after;
  return { fact, index, answer, kind: 'name', wrongOptions: rivalsOf(answer, fact, known, chance) };
}

/** Asks which term a glossary definition describes. */
export function definitionBlank(entry: GlossaryEntry, chance: Chance): Blank | undefined {
  const opensIt = entry.what.indexOf(usualName(entry)) <= 'The '.length;
  const blank = opensIt ? nameBlank(usualName(entry), entry.what, entry.what, chance) : undefined;
  const [, predicate] = /^ ([a-z]+s .+)\.$/.exec(blank ? sidesOf(blank).after : '') ?? [];
  return blank && predicate ? { ...blank, stem: `Which of the following ${predicate}?` } : blank;
}

const DEFINITION = /^(.{3,90}?),? is (the .+)\.$/;

/** Asks what a term is, among the definitions of its nearest neighbours. */
export function meaningBlank(entry: GlossaryEntry, chance: Chance): Blank | undefined {
  const meaningOf = ({ what }: GlossaryEntry) =>
    DEFINITION.exec(what)?.[2]?.replace(/, (?:(?<!,.*, )and|which|with|so) .*/, '');
  const [, subject] = DEFINITION.exec(entry.what) ?? [];
  const answer = meaningOf(entry);
  if (
    !subject ||
    !answer ||
    !sortOf(subject) ||
    shareIn(keywords(subject), keywords(answer)) > 0.34
  )
    return undefined;
  const others = GLOSSARY.filter(
    (other) =>
      other !== entry &&
      meaningOf(other) &&
      sortOf(DEFINITION.exec(other.what)?.[1] ?? '') === sortOf(subject),
  );
  const wrongOptions = nearest(others, entry.what, chance).flatMap(
    (other) => meaningOf(other) ?? [],
  );
  return {
    fact: `${subject} is ${answer}.`,
    index: `${subject} is `.length,
    answer,
    stem: `Which of the following best describes ${decapitalise(subject)}?`,
    kind: 'description',
    wrongOptions,
  };
}

/** Asks for a law or scheme that a fact names. */
export const properNameBlanks = (
  fact: string,
  source: string,
  chance: Chance,
): (Blank | undefined)[] =>
  (fact.match(PROPER_NAME) ?? [])
    .filter(
      (name) =>
        SORTS.slice(0, 2).some((sort) => sort.test(name)) &&
        [`The ${name}`, `the ${name}`].some((named) => fact.includes(named)) &&
        !/^(?:Central(?:ly)? S[ep]|Ministry|Department)/.test(name),
    )
    .map((name) => nameBlank(name, fact, source, chance));

const NAME_WORDS = [
  `Accelerated Advanced Agricultural Annual Automated Central Certified Commercial Comprehensive Corporate Decentralised Digital Direct Domestic Dynamic
    Economic Electronic Environmental Essential External Federal Financial Fiscal Foreign Formal Independent Industrial Institutional Integrated International
    Managed Marginal Modified Monetary Municipal Periodic Preferential Primary Provisional Public Regional Regulatory Renewable Revised Rural
    Social Special Statutory Strategic Sustainable Targeted Technical Territorial Transitional Tribal Unified Uniform Unique Universal Urban`,
  `Access Administration Allocation Assessment Assistance Capacity Certification Compliance Cooperation Credit Delivery Deposit Development Disclosure Distribution
    Employment Empowerment Enterprise Evaluation Export Facilitation Farming Finance Formalisation Funding Incentive Information Infrastructure Innovation Insurance Investment
    Management Manufacturing Marketing Modernisation Monitoring Partnership Payment Processing Procurement Production Promotion Protection
    Recovery Registration Reporting Research Resolution Resource Security Settlement Subsidy Supply Support Technology Trade Training Transfer Transport`,
].map((words) => words.split(/\s+/));

/** Asks for one word of the name behind a short form, among words with the same initial. */
export function fullFormBlank(short: string, name: string, chance: Chance): Blank | undefined {
  const fact = `${short} stands for ${name}.`;
  const [blank] = chance
    .shuffled(name.split(' ').filter((word) => !isSmallWord(word)))
    .flatMap((answer) => {
      const others =
        NAME_WORDS.find((words) => words.includes(answer))?.filter(
          (word) => word[0] === answer[0] && !name.includes(word),
        ) ?? [];
      return others.length < 3
        ? []
        : [
            {
              fact,
              index: fact.lastIndexOf(answer),
              answer,
              stem: `Which word completes the full form of ${short}?\n${name.replace(answer, '_____')}`,
              kind: 'word',
              wrongOptions: chance.shuffled(others).slice(0, 3),
            },
          ];
    });
  return blank;
}
