import type { Blank } from './blanks.ts';

/** Each pair reads either way: the one in a fact's place makes the fact false. */
const OPPOSITES =
  `shall not be/shall be, shall not apply/shall apply, shall not/may, must not/may, should not/should, could not/could, cannot/can, is not/is, are not/are, was not/was, were not/were, will not/will,
  does not violate/violates, does not apply/applies, unconstitutional/constitutionally valid, struck down/upheld,
  overruled/affirmed, mandatory/optional, voluntary/compulsory, ineligible/eligible, minimum/maximum, at least/at most,
  Central Sector Scheme/Centrally Sponsored Scheme, need not/must, illegal/lawful, insufficient/sufficient, permitted/forbidden, exempt from/subject to`
    .split(/,\s+/)
    .map((pair) => pair.split('/'));

const REVERSALS = new Map(
  [
    ...OPPOSITES,
    ...OPPOSITES.map((pair) => pair.toReversed()),
    ['shall', 'need not'],
    ['may', 'may not'],
  ].map(([from = '', to = '']) => [from, to]),
);
const COMMON_VERB = /^(?:is|are|was|were|will|could|should|may|subject to)$/;
/** Turning a word inside a condition or an aside may leave the statement true. */
const SIDE_CLAUSE =
  /\b(?:which|who|where|when|if|unless|whether|because|since|as|no|not|neither|only)\b|\(|(?<!held|ruled|found|noted|observed|clarified|decided|stated|recommended|recommends) that\b/i;

/** The word on which a rule or a holding turns, for facts that have no figure to change. */
export function reversalIn(fact: string, isRule = false): Blank | undefined {
  const isHolding = /\b(?:held|ruled|found|clarified|observed|noted) that\b/.test(fact);
  const [first] = [...REVERSALS]
    .filter(
      ([word]) => isHolding || !COMMON_VERB.test(word) || (isRule && /will|should|may/.test(word)),
    )
    .map(([answer, opposite]) => ({
      answer,
      opposite,
      index: fact.indexOf(` ${answer} `) + 1,
    }))
    .filter(({ index }) => index > 0)
    .sort((a, b) => a.index - b.index || b.answer.length - a.answer.length);
  if (!first) return undefined;
  const { answer, opposite, index } = first;
  const isUnsafe =
    SIDE_CLAUSE.test(fact.slice(0, index).replace(/\([^()]*\)/g, '')) ||
    /\ban? $/.test(fact.slice(0, index)) ||
    /^ (?:no|not|only|neither|also|now)\b| (?:as it|because) /.test(
      fact.slice(index + answer.length),
    ) ||
    /^(?:is|are|was|were) \w+ and /.test(fact.slice(index));
  return isUnsafe ? undefined : { fact, index, answer, kind: 'words', wrongOptions: [opposite] };
}
