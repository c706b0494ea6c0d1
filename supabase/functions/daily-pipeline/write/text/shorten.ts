import { countWords } from '../../../_shared/study/layers.ts';
import { hasClosedBrackets, isWholeSentence } from './grammar.ts';
import { anyOf, pattern, wordsLike } from './patterns.ts';
import { capitalise } from './words.ts';

const SHORTEST_WORDS = 9;

const ADDED_CLAUSE = pattern(
  'g',
)`, ${anyOf(`thereby, thus, while, with (?:a|an|the) (?:\\w+ )?(?:view|aim|objective|focus|emphasis), aimed at, including, covering, comprising,
  ensuring, enabling, providing, making, bringing, taking, benefiting, strengthening, promoting, supporting, creating, contributing, registering, indicating, representing,
  reducing, improving, enhancing, leading to, resulting in, such as, particularly, especially, namely, (?:out )?of which, which, followed by, along with, and (?:is|has|will|was)`)} |;(?= [a-z]+ [a-z]+ )(?!.*;)(?<!;.*;)| ${anyOf(
  `in the (?:august )?presence of, on the sidelines of, with (?:a|an|the) (?:view|aim|objective) (?:to|of), in order to, so as to, aimed at`,
)} `;
const OPENING_PHRASE =
  /^(?:In order to|To|With a view to|With the (?:aim|objective) of|Based on|Building on|In line with|As part of|Considering|Recogni[sz]ing|Keeping in view|In view of|Pursuant to|On a review)\b.*?, (?=the |it |an? |[A-Z]{2})/;
const CONDITION = wordsLike(
  'subject to, provided, unless, except, excluding, only, if, other than, but',
);
/** A verb straight after a comma belongs to the main clause, so what came before was an aside. */
const MAIN_CLAUSE_RESUMES = /, (?:is|are|was|were|has|have|shall|will)\b/;

const stands = (text: string): boolean =>
  countWords(text) >= SHORTEST_WORDS &&
  hasClosedBrackets(text) &&
  isWholeSentence(text.replace(/^.*\bthat (?=the|an? )/, 'X '));

/** A sentence and its shorter forms, longest first. No condition or exception is ever cut. */
export function shorterForms(sentence: string): string[] {
  const starts = new Set([sentence, capitalise(sentence.replace(OPENING_PHRASE, ''))]);
  const forms = [...starts].flatMap((text) => [
    text,
    ...[...text.matchAll(ADDED_CLAUSE)]
      .filter(
        ({ index }) =>
          !CONDITION.test(text.slice(index)) && !MAIN_CLAUSE_RESUMES.test(text.slice(index)),
      )
      .map(({ index }) => `${text.slice(0, index).replace(/,$/, '')}.`)
      .filter(
        (form) => !/\b(?:is|are|was|were|and|been|initiatives?|measures|steps)\.$/.test(form),
      ),
  ]);
  return forms
    .filter((form) => form === sentence || stands(form))
    .sort((a, b) => b.length - a.length);
}
