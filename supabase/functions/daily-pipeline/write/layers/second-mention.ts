import { countWords } from '../../../_shared/study/layers.ts';
import { isSameName, KIND_WORD, type Name, namesIn } from '../story/names.ts';
import { type Abbreviations, introduce } from '../text/abbreviations.ts';
import { pattern } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';

const SHORT_NAME_WORDS = 3;
const LAST_KIND_WORD = pattern()`.*\b(${KIND_WORD})\b`;

/** A full name as its short form, wherever `explained` has given both. */
export function withShortForms(
  text: string,
  abbreviations: Abbreviations,
  explained: string,
): string {
  let result = introduce(text, abbreviations, explained);
  for (const [short, name] of abbreviations) {
    if (!explained.includes(`(${short})`)) continue;
    result = result.replaceAll(name, (full, at: number, all: string) => {
      const isInLongerName =
        /(?<!^|: )\b[A-Z]\w*[ -]$/.test(all.slice(0, at)) ||
        /^(?:[\w’'-]| [A-Z(–-])/.test(all.slice(at + full.length));
      return isInLongerName || all[at - 1] === '(' ? full : short;
    });
  }
  return result;
}

/** "The Bill" in place of a long name, when it is the only one of its kind that has been told of. */
export function withKindsForNames(
  text: string,
  told: Name[],
  abbreviations: Abbreviations,
): string {
  const names = namesIn(text, abbreviations);
  return names.reduce((result, name) => {
    const ofKind = (all: Name[]) => all.filter(({ kind }) => kind === name.kind);
    const isOnlyOne =
      ofKind(told).length > 0 &&
      ofKind([...told, ...names]).every((other) => isSameName(other, name));
    const word = LAST_KIND_WORD.exec(name.text)?.[1]?.replace(
      /.*(?:ojana|ojna|Abhiyaa?n|Scheme)/,
      'scheme',
    );
    const at = result.toLowerCase().indexOf(name.text.toLowerCase());
    const rest = result.slice(at + name.text.length);
    if (
      !isOnlyOne ||
      !word ||
      at < 0 ||
      countWords(name.text) <= SHORT_NAME_WORDS ||
      /^ ?[(–-]/.test(rest)
    )
      return result;
    return capitalise(
      `${result.slice(0, at)}the ${word}${at === 0 ? rest.replace(/^,(?= (?:is|was|has|\w+s) )/, '') : rest}`,
    );
  }, text);
}

const DATED_BUDGET = /^The Budget 20\d\d-\d\d/;
const MINISTRY = /\b(?:Ministry|Department) of (?:[A-Z][\w’']*,? |and |& )*[A-Z][\w’']*/g;

/** "The Ministry" or "the Budget" for the one that has been named already. */
export function withShortDoer(text: string, before: string): string {
  if (before.includes('Budget') && DATED_BUDGET.test(text))
    return text.replace(DATED_BUDGET, 'The Budget');
  const [name, ...others] = new Set(before.match(MINISTRY));
  const isAgain =
    name &&
    others.length === 0 &&
    text.startsWith(`The ${name} `) &&
    text.match(MINISTRY)?.[0] === name;
  return isAgain
    ? text.replace(name, name.replace(/ .*/, '')).replace(/(?<=^The \w+) \(\S+\)/, '')
    : text;
}
