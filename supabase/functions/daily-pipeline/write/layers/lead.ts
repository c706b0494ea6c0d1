import { DAY_MS } from '../../../_shared/study/days.ts';
import { countWords } from '../../../_shared/study/layers.ts';
import type { Sentence, Story } from '../story/story.ts';
import { introduce } from '../text/abbreviations.ts';
import { clausesOf } from '../text/clauses.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { pattern } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { keywords, shareIn } from '../text/words.ts';
import { clarityOf } from './clarity.ts';
import { waffleIn } from './waffle.ts';
import { hasFigureOf, isGenerality, SETS_A_RATE, worthOf } from './worth.ts';

const WORDS = { comfortable: 24, max: 68 };
const CANDIDATES = 16;
const NEARLY_AS_GOOD = 2.5;
const DAYS_STILL_NEWS = 7;

const SAYS_WHAT_IT_IS = /[A-Z)]\w* (?:is an?|was (?:launched|approved)|aims to) /;

const hasDateOfTheNews = (text: string, { date }: Story): boolean =>
  [...text.matchAll(pattern('g')`(?<![Aa]s o[nf] )${FULL_DATE}`)].some(
    ([stated]) => Math.abs(Date.parse(stated) - Date.parse(date)) <= DAYS_STILL_NEWS * DAY_MS,
  );

const tellsOfAnEarlierYear = (text: string, { date }: Story): boolean =>
  /\b(?:[Ii]n|[Oo]n) (?:\w+ ){0,2}(?:19|20)\d\d\b(?![–-])/.test(text) &&
  !text.includes(date.slice(-4));

/** A good opening says what the headline says, comes early, dates the event and needs nothing before it. */
function worthAsLead(form: string, sentence: Sentence, story: Story): number {
  const { title, sentences, abbreviations } = story;
  const isNews = headlineHasVerb(title);
  const isFirst = sentence === sentences[0] && sentence.opensParagraph;
  const echo = shareIn(keywords(title), keywords(introduce(form, abbreviations)));
  const datesTheNews = hasDateOfTheNews(form, story) && (!isNews || echo > 0.25);
  const merits =
    0.5 * worthOf(form, sentence, story) +
    (isNews ? 6 : 3) * echo +
    2 * Number(datesTheNews) +
    Number(hasFigureOf(title, form)) +
    1.5 * Number(!isNews && echo >= 0.5 && SAYS_WHAT_IT_IS.test(form)) +
    6 * Number(SETS_A_RATE.test(form)) +
    (datesTheNews ? 3 : 1.5) * Number(isFirst) +
    0.5 * Number(sentence.opensParagraph);
  const faults =
    waffleIn(form) +
    2 * Number(!isNews && isGenerality(form)) +
    1.5 * Number(isNews && tellsOfAnEarlierYear(form, story)) +
    3 * Number(!isFirst && !clarityOf(sentence, story)('')) +
    Number(sentence.isListItem || sentence.role !== undefined);
  return merits - faults;
}

const OWN_DATE = pattern()`(?<!\b(?:dated|by|till|launch on) )${FULL_DATE}`;
const UNDATED_EVENT =
  /\b(?:launched|approved|enacted|introduced|notified|established|constituted|started)\b(?!.*\d{4}\b(?<!Act, \d+))/;

/** A sentence with no date of its own gets a dateline, which must not make an old event look new. */
function dated(form: string, { date, month, house, title }: Story): string {
  if (OWN_DATE.test(form) || form.includes(month)) return form;
  if (house) return `${house} reply, ${date}: ${form}`;
  const isNews =
    title.startsWith('Cabinet') ||
    (headlineHasVerb(title) && !/\b(?:was|were|has|have)\b/.test(title));
  return `${!isNews && UNDATED_EVENT.test(form) ? 'Status on ' : ''}${date}: ${form}`;
}

/** The dated sentences that Read could open with, the best first. */
export function leadsOf(story: Story): { text: string; sentence?: Sentence }[] {
  if (story.lead) return [{ text: story.lead }];
  const leads = story.sentences
    .filter(
      (sentence, at) =>
        (at < CANDIDATES || SETS_A_RATE.test(sentence.text)) && !sentence.leansOnPrevious,
    )
    .flatMap((sentence) =>
      [sentence.text, ...clausesOf(sentence.text)].flatMap(shorterForms).map((form) => {
        const spelled = introduce(form, story.abbreviations);
        const excess = Math.max(0, countWords(spelled) - WORDS.comfortable);
        const worth = worthAsLead(form, sentence, story) - 0.04 * excess;
        return { text: dated(spelled, story), sentence, worth };
      }),
    )
    .filter(({ text }) => countWords(text) <= WORDS.max)
    .sort((a, b) => b.worth - a.worth);
  return leads.filter(({ worth }) => worth >= (leads[0]?.worth ?? 0) - NEARLY_AS_GOOD);
}
