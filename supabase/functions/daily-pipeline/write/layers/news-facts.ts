import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import type { Story } from '../story/story.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { keywords, shareIn } from '../text/words.ts';
import { FACT_WORDS } from './remember.ts';

const APPROVAL = /^Cabinet approve[sd] (.+?)(?: with (?:an?|total) .*)?$/;
const MONEY = /\b(outlay|cost) of (₹[\d,.]+(?: lakh)? crore)/g;

/** A Cabinet decision's first fact gives what was approved and for how much, which its release spreads over many words. */
export function withDecisionFact(facts: string[], { title, month, sentences }: Story): string[] {
  const approved = APPROVAL.exec(title)?.[1];
  const opening = sentences.slice(0, 2).map(({ text }) => text);
  const [money, ...others] = opening.join(' ').matchAll(MONEY);
  const [, kind, amount = ''] = money ?? [];
  if (!approved || !money || approved.includes('₹') || others.some((other) => other[2] !== amount))
    return facts;

  const tellsIt = (fact: string) => /\bCabinet\b.*\bapproved\b/.test(fact);
  if (
    facts.some(
      (fact) => tellsIt(fact) && fact.includes(amount) && countWords(fact) <= FACT_WORDS.long,
    )
  )
    return facts;
  const fact = `In ${month}, the Cabinet approved ${approved}, ${kind === 'cost' ? 'at a cost' : 'with an outlay'} of ${amount}.`;
  return [fact, ...facts.filter((other, at) => at > 0 || !tellsIt(other))].slice(
    0,
    REMEMBER_FACTS.max,
  );
}

/** News whose opening is too long for a fact is told by its headline and its day. */
export function withNewsFact(
  facts: string[],
  title: string,
  { house, date, sentences }: Story,
): string[] {
  const news = keywords(title);
  const isNews =
    !house &&
    headlineHasVerb(title) &&
    sentences.slice(0, 3).some(({ text }) => text.includes(date));
  const isTold = facts.some((fact) => fact.includes(date) || shareIn(news, keywords(fact)) >= 0.5);
  return isNews && !isTold && facts.length > 0 && facts.length < REMEMBER_FACTS.min
    ? [`${title} (${date}).`, ...facts]
    : facts;
}
