import { countWords } from '../../../_shared/study/layers.ts';
import { type Abbreviations, introduce } from '../text/abbreviations.ts';
import { keywords } from '../text/words.ts';
import { lowered, withoutShortForms } from './names.ts';
import { FIGURE } from './worth.ts';

/** Words that divide a rulebook without limiting whom or what a rule is for. */
const DIVIDERS =
  keywords(`preliminary introduction background general other miscellaneous role responsibilities governance oversight board senior management
  guidelines instructions directions regulations conduct framework scope requirements approval approved norms prudential provisions conditions terms definitions clarifications
  applicability applicable eligibility eligible criteria limits ceiling procedure process policy reporting monitoring system quantum parameters features aspects matters
  short title commencement purpose objective tenure tenor extension operational principles additional specific review treatment measures mechanism payable restrictions timelines exposure leverage design table annex period validity financing consequences penal entities appointment key structure capital cases implementation plan authorisation directors issue`);
const CLASS =
  /\b(?:banks|companies|NBFCs?|UCBs|layer|borrowers|investors|accounts|loans|deposits|entities|branches|schemes|funds|farmers)\b/i;
const ANY_LENDER = keywords('bank company RBI SEBI');
const NARROWS = /\b(?:not|other than|only|having|excluding|above|below|up to)\b/i;
const SETS_CASE = /^(?:If|Where|For|In case|to be)\b/;
/** A rule that repeats nearly all of a long case has named it. */
const WORDS_PER_UNSAID_WORD = 4;
const LONGEST_SCOPE_WORDS = 11;

const rootsOf = (words: Set<string>) => new Set([...words].map((word) => word.slice(0, 5)));

const namesATerm = (rule: string, abbreviations: Abbreviations): boolean =>
  [...abbreviations].some(
    ([short, name]) => rule.includes(short) && !CLASS.test(`${name}s ${name}`),
  );

/** Whether a rule says what it is about, by a term of art or by the subject's own words before its verb. */
export function namesItsSubject(
  rule: string,
  subject: string,
  abbreviations: Abbreviations,
): boolean {
  const matter = keywords(subject).difference(ANY_LENDER);
  return (
    namesATerm(rule, abbreviations) ||
    rule
      .replace(/ (?:must|may|will) .*/, '')
      .split(' ')
      .some(
        (word, at, words) =>
          keywords(`${word} ${words[at + 1] ?? ''}`).intersection(matter).size > 1,
      )
  );
}

function asOpening(heading: string): string {
  const name = lowered(heading).replace(/^(?:the |\w+ (?:applicable (?:only )?to|for) )/, '');
  if (SETS_CASE.test(heading)) return lowered(heading);
  const isClass = CLASS.test(name) && !/ (?:of|by|to|with|in|on|for) /.test(name);
  return `${isClass || NARROWS.test(name) ? 'for' : 'on'} ${name}`;
}

/**
 * The words that a rule needs from its headings to be true by itself, such as "for foreign banks".
 * Empty if it or the circular's subject says as much. Undefined if a few words won't do.
 */
export function scopeOf(
  rule: string,
  headings: string[],
  subject: string,
  abbreviations: Abbreviations,
): string | undefined {
  if (headings.some((heading) => /^For such /i.test(heading))) return undefined;
  const said = keywords(`${subject} ${introduce(rule, abbreviations)}`);
  const openings = headings.map((heading) => asOpening(withoutShortForms(heading)));
  const wordsOf = (opening: string) =>
    keywords(opening).difference(DIVIDERS).difference(keywords(subject));
  const hasFigure = FIGURE.test(rule);
  const namesItsMatter =
    namesATerm(rule, abbreviations) ||
    (!hasFigure && !keywords(subject).difference(ANY_LENDER).isDisjointFrom(keywords(rule)));
  const scope = openings
    .filter((opening, at) => {
      const words = wordsOf(opening);
      if (!opening.startsWith('on'))
        return words.difference(said).size > Math.floor(words.size / WORDS_PER_UNSAID_WORD);
      const inner = wordsOf(openings.slice(at + 1).join(' '));
      // A heading that lists several matters only gathers those under it.
      const gathers =
        !words.isDisjointFrom(inner) || (/,| and /.test(opening) && (!hasFigure || at === 0));
      return (
        words.size > 0 &&
        rootsOf(words).isDisjointFrom(rootsOf(said)) &&
        !namesItsMatter &&
        !gathers
      );
    })
    .join(', ')
    .replace(/\bon ([^,]*), on (.*)/, 'on $2 for $1');
  return countWords(scope) <= LONGEST_SCOPE_WORDS ? scope : undefined;
}

export const namesAMatter = (heading: string): boolean =>
  asOpening(heading).startsWith('on') && keywords(heading).difference(DIVIDERS).size > 1;
