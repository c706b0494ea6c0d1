import { countWords, REMEMBER_FACTS } from '../../../_shared/study/layers.ts';
import type { Story } from '../story/story.ts';
import { abbreviate } from '../text/abbreviations.ts';
import { shorterForms } from '../text/shorten.ts';
import { keywords, shareIn } from '../text/words.ts';
import { asFact } from './fact.ts';
import type { Read } from './read.ts';

const LONGEST_RULE_WORDS = 60;

const numbersIn = (text: string) => new Set(text.match(/\d+(?:[.,]\d+)*/g));

/**
 * Completes the facts of a circular or a judgment. Its main rule is kept though it runs long, since
 * a cut would lose a condition. Its date, reach and legal basis then make up the number.
 */
export function withRulingFacts(facts: string[], story: Story, read: Read): string[] {
  if (!story.citation) return facts;
  const { abbreviations, spareFacts = [] } = story;
  const isAmong = (known: string[], rule: string) =>
    known.some((fact) => {
      const told = abbreviate(fact.replace(/^.*?\): /, ''), abbreviations);
      return (
        shareIn(keywords(told), keywords(rule)) >= 0.8 &&
        numbersIn(told).isSubsetOf(numbersIn(rule))
      );
    });
  const sentences = [...new Set([...read.used, ...story.sentences])];
  const keyRules = sentences.filter(({ isKey }) => isKey);

  const holdings = sentences.filter(
    ({ isBackground, text }) => !isBackground && /\b(?:Court|majority)\b/.test(text),
  );

  const longRules: string[] = [];
  for (const rule of new Set([...keyRules, ...holdings])) {
    const isWanted =
      longRules.length + facts.length + (rule.isKey ? 0 : Math.min(2, spareFacts.length)) <
        REMEMBER_FACTS.min ||
      (longRules.length === 0 && rule.isKey && read.used.includes(rule));
    if (!isWanted || isAmong([...longRules, ...facts], rule.text)) continue;
    const form = shorterForms(rule.text).findLast((short) =>
      numbersIn(rule.text).isSubsetOf(numbersIn(short)),
    );
    const fact = form && asFact(abbreviate(form, abbreviations), rule, story);
    if (fact && countWords(fact) <= LONGEST_RULE_WORDS) longRules.push(fact);
  }

  const rules = [...longRules, ...facts].slice(0, REMEMBER_FACTS.max);
  const hasSubstance = rules.length > 1 || keyRules.some(({ text }) => isAmong(rules, text));
  return [...rules, ...(hasSubstance ? spareFacts : [])].slice(
    0,
    Math.max(rules.length, REMEMBER_FACTS.min),
  );
}
