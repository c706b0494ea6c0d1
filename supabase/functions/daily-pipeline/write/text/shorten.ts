import { countWords } from '../../../_shared/study/layers.ts';
import { hasClosedBrackets, isWholeSentence } from './grammar.ts';
import { anyOf, pattern, wordsLike } from './patterns.ts';
import { capitalise } from './words.ts';

const SHORTEST_WORDS = 9;

const AFTERTHOUGHT =
  anyOf(`thereby, thus, while, whereas, with (?:a|an|the) (?:\\w+ )?(?:view|aim|objective|focus|emphasis), aimed at,
  including, covering, comprising, ensuring, enabling, providing, making, bringing, taking, benefit+ing, strengthening,
  promoting, supporting, creating, contributing, registering, indicating, representing, reducing, improving, enhancing,
  offering, helping, allowing, saving, rising, accounting for, leading to, resulting in, such as, particularly, especially,
  namely, (?:out )?of which, which, followed by, towards, along with, (?:as )?against, where(?:in|by), after considering, and (?:is|has|will|was)`);
const PURPOSE =
  anyOf(`ensure, promote, strengthen, facilitate, enhance, improve, boost, encourage, address, enable, foster,
  accelerate, further \\w+, support, help, provide, create, reduce, supplement, bring, make, \\w{4,}i[sz]e`);
const SETTING =
  anyOf(`in the (?:august )?presence of, on the (?:sidelines|occasion) of, in order to, so as to, aimed at, including, after \\w+ing, and (?:has|is|will) (?=\\w+ed|be)\\w+,
  with (?:a|an|the) (?:\\w+ )?(?:view|aim|objective|focus|vision) (?:to|of), to ${PURPOSE}, for (?:seeking|addressing|promoting|strengthening|ensuring|enhancing)`);
/** Once a sentence has said what was approved and when, its purpose and its list of States can go. */
const AFTER_THE_EVENT =
  /(?<=\b(?:approved|launched|notified|signed)\b.{0,200}(?:\d{4}|\d{4}-\d\d)),? for (?!(?:the |a )?(?:period|year|first))| in the States(?:\/UTs?)? of (?:[^,]+, ){3}/;
const ADDED_CLAUSE = pattern(
  'g',
)`, ${AFTERTHOUGHT} |;(?= [a-z]+,? [a-z]+ )(?!.*;)(?<!;.*;)| ${SETTING} | wherein | – (?=[a-z][^–]*$)|${AFTER_THE_EVENT}`;
/** An aside between a subject and its verb. */
const ASIDE =
  /,? (?:headed|chaired) by .{5,60}?,(?= [a-z]+ed\b)|, (?:an?|which|while|in (?:collaboration|consultation|coordination) with) [^,\d]{10,},(?= (?:is|are|was|were|has|have|will|[a-z]+(?:ed|s) (?:the|an?)) )/;

const OPENING_PHRASE = pattern()`^${anyOf(`In order to, To, With a view to, With (?:the|an) (?:aim|objective), Based on, Building on, Driven by,
  In (?:line|keeping|accordance) with, In (?:recognition|view|pursuance) of, In a move to, Considering, Recogni[sz]ing, Keeping in view,
  As part of (?:this|these|its), Pursuant to, On a review, After (?:a |due )?(?:detailed|careful), As (?:reported|informed) by, As per (?:the )?(?:information|data)`)} [^,]{6}.*?, (?<!, with \w+, )(?=the |it |an? |[A-Z]{2,}\w* [a-z]|Ministry |Government )`;

const CONDITION = wordsLike(
  'subject to, provided, unless, except, excluding, only, if, other than, but, respectively',
);
const PERIOD = /\b(?:19|20)\d\d\b/;
/** A verb straight after a comma belongs to the main clause, so what came before was an aside. */
const MAIN_CLAUSE_RESUMES = /, (?:is|are|was|were|has|have|shall|will|must|\w+s the)\b/;
/** Words that promise more, so that a sentence can't stop at them. */
const LEFT_HANGING = pattern()`\b${anyOf(`is, are, was, were, and, be, been, \\w+ly, initiatives?, measures?, steps?, efforts?, aims?, seeks?, continues?, needs?,
  (?:design|intend|expect|decid|requir|agre|direct|advis|propos|commit+|mandat|ask|urg)ed, \\w+ing, resolve, commitment, ways, potential, power`)}$`;

function canEndAt(text: string, index: number): boolean {
  const [kept, cut] = [text.slice(0, index), text.slice(index)];
  const losesPeriod =
    /\d/.test(kept) &&
    !PERIOD.test(kept) &&
    /\b(?:during|in|as o[nf]|since|till|by) (?:\S+ ){0,4}(?:19|20)\d\d/.test(cut);
  const isComplement =
    cut.startsWith(' to ') &&
    /\b(?:directed|urged|asked|advised|requires?|called|mandates?|allows?|enables?|empowers?)\b/.test(
      kept,
    );
  // Money given for one purpose must not pass for the whole.
  const losesPurpose =
    /^,? (?:to|for|in order)\b/.test(cut) && kept.includes('₹') && !/\boutlay\b/.test(kept);
  const losesScheme =
    /\d/.test(kept) && /\bunder (?:the )?(?:[A-Z]|scheme)/.test(cut) && !/\b[Uu]nder\b/.test(kept);
  return !(
    losesPeriod ||
    losesScheme ||
    losesPurpose ||
    isComplement ||
    CONDITION.test(cut) ||
    MAIN_CLAUSE_RESUMES.test(cut) ||
    LEFT_HANGING.test(kept)
  );
}

const stands = (text: string): boolean =>
  countWords(text) >= SHORTEST_WORDS &&
  hasClosedBrackets(text) &&
  isWholeSentence(
    text
      .replace(/^.*\b(?:\w+ed|held|found|\w+s) that /, 'X ')
      .replace(/^(?:While|Although|As|Since|If|When) [^,]*/, ''),
  );

/** A sentence and its shorter forms, longest first. No condition, exception or period is cut. */
export function shorterForms(sentence: string): string[] {
  const [opening = ''] = OPENING_PHRASE.exec(sentence) ?? [];
  const limitsTheRest = CONDITION.test(opening) || /\b(?:as o[nf]|till|estimates?)\b/.test(opening);
  const direct = limitsTheRest ? sentence : capitalise(sentence.slice(opening.length));
  const starts = new Set([
    sentence,
    direct,
    direct.replace(ASIDE, (aside) => (CONDITION.test(aside) ? aside : '')),
  ]);
  const forms = [...starts].flatMap((text) => [
    text,
    ...[...text.matchAll(ADDED_CLAUSE)]
      .filter(({ index }) => canEndAt(text, index))
      .map(({ index }) => `${text.slice(0, index).replace(/,$/, '')}.`),
  ]);
  return forms
    .filter((form) => form === sentence || stands(form))
    .sort((a, b) => b.length - a.length);
}
