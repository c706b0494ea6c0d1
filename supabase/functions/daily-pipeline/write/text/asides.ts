import { countWords } from '../../../_shared/study/layers.ts';
import { FINITE_VERB } from './grammar.ts';
import { anyOf, pattern } from './patterns.ts';
import { CONDITION, stands } from './shorten.ts';
import { capitalise } from './words.ts';

const FEWEST_WORDS_LEFT = 10;

const NAME =
  /(?!(?:In|On|Under|As|By|For|With|Since|During|At|To|From|Through|Of|Out|After|Following|According|Across|Alongside|While) )(?:[Tt]he )?(?:(?:e-?)?[A-Z‘“][\w’”./–-]*)(?: (?:(?:of|for|and|on|in|to|the|&|[–-]) ){0,2}[A-Z(\d‘“][\w()’”./&–-]*|, \d{4}| scheme| portal)*/;
const THING = pattern()`${NAME}|[Tt]he (?:scheme|project|mission|programme)`;
const BEGUN = anyOf(
  '[Ll]aunched, [Aa]pproved, [Nn]otified, [Ee]stablished, [Ss]et up, [Ee]nacted, [Ii]ntroduced, [Ss]igned, [Aa]dopted, [Cc]onstituted, [Aa]nnounced, [Ff]ounded, [Ii]naugurated, [Ii]nitiated, [Ss]tarted, [Dd]eveloped',
);
/** Words up to the next comma that is not inside a number or before a law's year. */
const PHRASE = /(?:[^,]|,(?=\d| \d{4}\b))+/;
const SUM = /an? (?:\w+ ){0,3}(?:outlay|cost|corpus|budget) of (?:about |over |around )?₹/;
const MAIN_VERB = pattern()`(?!\w+ed (?:by|under|in|on|at)\b)${FINITE_VERB}`;

const ASIDES: [RegExp, verb: string][] = [
  [pattern()`^(?<subject>${THING}), (?<aside>${BEGUN} ${PHRASE}), (?<rest>${MAIN_VERB}.*)`, 'was'],
  [pattern()`^(?<aside>${BEGUN} ${PHRASE}), (?<subject>${THING}) (?<rest>${MAIN_VERB}.*)`, 'was'],
  [
    pattern()`^(?<subject>${THING}), with (?<aside>${SUM}${PHRASE}), (?<rest>${MAIN_VERB}.*)`,
    'has',
  ],
  [pattern()`^With (?<aside>${SUM}${PHRASE}), (?<subject>${THING}) (?<rest>${MAIN_VERB}.*)`, 'has'],
  [
    pattern()`^(?<subject>${NAME}), (?<aside>(?:an?|India['’]s|the (?:world|country)['’]s) ${PHRASE}), (?<rest>${MAIN_VERB}.*)`,
    'is',
  ],
];
/** "Launched in 2020, the Government runs it well" does not date the Government. */
const NOT_ITS_SUBJECT = /Government|Minist|Cabinet|Department|^India$|s(?: \(\w+\)|, \d{4})?$/;

/** "X, launched in 2020, pays ₹90" as "X was launched in 2020" and "X pays ₹90". */
export function splitAtAside(sentence: string): string[] {
  for (const [shape, verb] of ASIDES) {
    const { subject = '', aside = '', rest } = shape.exec(sentence)?.groups ?? {};
    if (!rest || NOT_ITS_SUBJECT.test(subject) || CONDITION.test(aside)) continue;
    const told = `${verb} ${aside.replace(/^(?!India)./, (first) => first.toLowerCase())}.`;
    // What is left without its aside must still have something to tell.
    return [told, ...(/\d/.test(rest) || countWords(rest) > FEWEST_WORDS_LEFT ? [rest] : [])]
      .map((part) => capitalise(`${subject} ${part}`))
      .filter((part) => stands(part, 7));
  }
  return [];
}

const SECOND_VERB = pattern()`^(?<subject>${THING}) (?=${MAIN_VERB})(?<first>[^;]+?),? and (?<second>(?:has|is|was|will|provides|covers|aims to) .*)`;
const BRINGS_A_SUBJECT =
  /\b(?:that|which|who|where\w*|when|while|as it|and (?:the|an?|\d\S*))\b|, \w+ing /;

/** "X opened in May and has paid ₹90" as "X has paid ₹90". */
export function secondDeedOf(sentence: string): string[] {
  const { subject, first = '', second = '' } = SECOND_VERB.exec(sentence)?.groups ?? {};
  const isFree =
    !CONDITION.test(first) &&
    !BRINGS_A_SUBJECT.test(first) &&
    !/\b(?:its?|them|their)\b/.test(second);
  return subject && isFree ? [`${subject} ${second}`].filter((part) => stands(part)) : [];
}
