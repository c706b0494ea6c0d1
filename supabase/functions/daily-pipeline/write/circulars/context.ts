import { mentions } from '../text/patterns.ts';
import { decapitalise, keywords } from '../text/words.ts';
import { within } from './names.ts';
import type { Provision } from './provisions.ts';
import { pointsBack } from '../rulings/points.ts';

const SETS_CASE =
  /^(?:(?:(?! shall | may | will ).)*, )?(?:in (?:the )?(?:case|event|respect)|in \w+,? where|if|where|when|for(?! the purpose))\b|^An? [\w-]+,? (?:which|who|that|\w+ing) /i;
const DEFINES = /^[‘“"](.{3,80}?)[’”"].* means?\b/;
const DEFINITE_SUBJECT =
  /^(?:[^,]*, )?[Tt]he ((?:(?!revised)\w+(?:ed|en) |additional |other )?[\w-]+ )(?:must|will|may|should)\b/;
const CITED_PROVISIONS = /\b[Tt]he provisions \w+ under (paragraph [\d.]+ )of the Master Circular/;
const LONGEST_MATTER_WORDS = 10;
const ACTOR =
  /\b(?:banks?|[Bb]oard|issuer|brokers?|exchanges?|lender|borrower|customer|framework|[Ss]cheme|[A-Z]{2,}s?) $/;

/** Names what "it" or "the above three" stands for, where the sentence before leaves no doubt. */
export function withItsSubject({ text, before }: Provision): string {
  const [subject] =
    /^(?!It |This |Such |There )(?:[\w-]+ ){1,3}(?=shall |may )/.exec(before.at(-1)?.text ?? '') ??
    [];
  if (subject) return text.replace(/^It (?=shall (?!be )|may (?!be ))/, subject);
  const [, listed] = /\(i\) (.*)\.$/.exec(before.at(-1)?.text ?? '') ?? [];
  return text.replace(
    /(?<=the )above (?:two|three|four) \w+/,
    (words) => listed?.replace(/\([iv]+\) /g, '') ?? words,
  );
}

/** Puts what the recital says a paragraph provides in place of "the provisions under" its number. */
export function withItsMatter(rule: string, [recital]: Provision[]): string {
  return rule.replace(CITED_PROVISIONS, (words, paragraph: string) => {
    const [, matter] =
      / provide[sd] (the .*)\.$/.exec(recital?.text.split(paragraph)[1] ?? '') ?? [];
    return matter ? within(LONGEST_MATTER_WORDS, matter) : words;
  });
}

/** A paragraph that opens "For small banks," is for them throughout. `limits` are the sentences that may still limit the rule. */
export function withItsCase(
  rule: string,
  before: Provision[],
): { plain: string; limits: Provision[] } {
  const [opening] =
    /^(?:For|In (?:case|respect) of) (?:[^\s,]+ ){1,8}[^\s,]+, (?=[^,]* (?:shall|may|will) )/.exec(
      before[0]?.text ?? '',
    ) ?? [];
  return opening && !SETS_CASE.test(rule) && !pointsBack(rule)
    ? { plain: opening + decapitalise(rule), limits: before.slice(1) }
    : { plain: rule, limits: before };
}

/** Whether a rule takes its subject or its limits from the sentences before it. `known` is what its reader is told. */
export function depends(rule: string, before: Provision[], known: string): boolean {
  const subject = DEFINITE_SUBJECT.exec(rule)?.[1];
  const isUnnamed =
    subject !== undefined &&
    !ACTOR.test(subject) &&
    keywords(subject).isDisjointFrom(keywords(known));
  return (
    pointsBack(rule) ||
    isUnnamed ||
    /^(?:Thus|Therefore|(?:If|Where|When) (?:its?|they|their))\b|, therefore,/.test(rule) ||
    before.some(({ text }) => {
      const term = DEFINES.exec(text)?.[1];
      return term ? !mentions(rule, term.replace(/ .*/, '')) : SETS_CASE.test(text);
    })
  );
}
