import { secondDeedOf, splitAtAside } from './asides.ts';
import { canEndAt, CONDITION, stands } from './shorten.ts';
import { capitalise } from './words.ts';

const JOINT =
  /(?:; (?:consequently, |and )?|(?<!\d,|, [\d.]+),? and |,? while |, whereas )(?=(?:the|an?|over|about|more than|₹?\d[\d,.]*) (?:(?!which |and (?:is|has|\d))\S*[^\s,] ){1,24}?(?:is|are|was|were|has|have|shall|will|remains|stands) )/g;
/** "As on 5 May 2026, " and "Under HARIT, " hold for every clause after them. */
const SHARED_OPENING =
  /^(?:(?:As o[nf]|In|During|Since|Till|Under|under|As per) [^,]{3,90}(?:, \d{4})?, )+/;
const SETS_SCOPE =
  /\b(?:that|which|whe(?:n|re)|between|both|out of|against)\b|^(?:In|For|From|Between|Of|Out|During|As o[nf]|According)\b|\b(?:in|during|of|on|for) (?:\S+ ){0,2}20\d\d|\bunder (?!the Act)/;

/** The two clauses of a sentence as sentences, each only if it is still true by itself. */
function splitAtJoint(sentence: string): string[] {
  const [opening = ''] = SHARED_OPENING.exec(sentence) ?? [];
  for (const { 0: joint, index } of sentence.matchAll(JOINT)) {
    const first = sentence.slice(opening.length, index);
    const second = sentence.slice(index + joint.length);
    if (!stands(`${capitalise(first)}.`) || /\b(?:that|which|between|both)\b/.test(first)) continue;
    // In "40 men and 90 women were…" the joint is between two counts.
    if (
      joint === ' and ' &&
      /^[\d₹]/.test(second) &&
      /\d (?:(?!\w+ed )\S+ ){0,5}\S+(?<!ed)$/.test(first)
    )
      continue;
    const follows = joint.includes('consequently');
    const isFree =
      (follows || !(CONDITION.test(first) || SETS_SCOPE.test(first))) &&
      !/\b(?:them|equal)\b/.test(second) &&
      stands(capitalise(second));
    return [
      ...(canEndAt(sentence, index) || follows ? [`${opening}${first}.`] : []),
      ...(isFree ? [capitalise(opening + second)] : []),
    ];
  }
  return [];
}

/** The parts of a sentence that are each true as a sentence of their own. */
export const clausesOf = (sentence: string): string[] =>
  [splitAtJoint, splitAtAside, secondDeedOf].flatMap((partsOf) => partsOf(sentence));
