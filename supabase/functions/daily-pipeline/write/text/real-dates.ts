import { shiftDay, type Day } from '../../../_shared/study/days.ts';
import { spellDay } from '../../check/dates.ts';
import { isInPastTense, pastOf } from './grammar.ts';
import { FULL_DATE } from './house-style.ts';
import { pattern } from './patterns.ts';
import { HAPPENED } from './slips.ts';

const NOWADAYS =
  /(?:^|(?<=[;,] ))[Tt]oday,? (?=(?:\S+ ){1,8}?(?:is|are|has|have|stands?|comes)\b)(?<!^.{40,}, today,? )|(?<=\b(?:is|are|stands?)) today\b| today(?= (?:is |are |[a-z]{3,}[^s\W]s |ha(?:s|ve) (?!\w+ed\b)))/;
const TODAYS_NEWS = pattern()` (?:will|${HAPPENED}(?<=ha(?:s|ve) (?:been )?\w+)|ha(?:s|ve) today|today ha(?:s|ve)|today,? [a-z]+ed) `;
const RELATIVE_DAY =
  /(?:\b(?:here|earlier) )?\b(today|yesterday|tomorrow|^Today|^Yesterday)\b(?!['’])(?: here\b)?/;
const UP_TO_NOW =
  /\b(?:(?<!in )so far(?! as)|till (?:date|now)|as o[nf] (?:date|now)|(?<!up[ -])to date)\b/i;
const WEEKDAY_OF_AN_EVENT =
  / on (?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)day(?=\.$| \w+ed )(?<!\b(?:shall|must|will)\b.*)/;
const DAYS_AWAY: Record<string, number> = { yesterday: -1, tomorrow: 1 };

/** "Today" becomes a date where it dates an event, and goes where it only means "nowadays". */
export function withRealDates(sentence: string, publishedOn: Day): string {
  const month = spellDay(publishedOn).replace(/^\d+ /, '');
  const text = sentence
    .replace(/(?<= today )[a-z]+s\b/, (verb) => HAPPENED.exec(pastOf(verb) ?? '')?.[0] ?? verb)
    .replace(NOWADAYS, '')
    .replace(WEEKDAY_OF_AN_EVENT, '')
    .replace(/^As on date\b/, `As of ${month}`)
    .replace(/^Today['’]s /, 'The ')
    .replace(/^So far (?=\d)/, 'So far, ')
    .replace(UP_TO_NOW, /\b20\d\d\b/.test(sentence) ? '$&' : `as of ${month}`);
  const [phrase, word = ''] = RELATIVE_DAY.exec(text) ?? [];
  if (!phrase) return text;
  const date = spellDay(shiftDay(publishedOn, DAYS_AWAY[word.toLowerCase()] ?? 0));
  if (text.includes(date))
    return text.replace(pattern()`,? ?${RELATIVE_DAY}(?:,? i\.e\.,?|, that is,)?`, '');
  if (pattern()`\b(?:till|until|from|[Aa]s o[nf]) ${word}`.test(text))
    return text.replace(phrase, date);
  if (pattern()`\b(?:of|for|in) ${word}|^${word} was`.test(text)) return text;
  if (pattern()`\bto (?:\w+ ){0,2}\S*\d\S* (?:\w+ ){0,2}${word}`.test(text))
    return text.replace(phrase, `as of ${date}`);
  if (word.endsWith('oday') && !isInPastTense(text) && !TODAYS_NEWS.test(text))
    return text.replace(pattern()`^${RELATIVE_DAY},? |, ${RELATIVE_DAY},| ${RELATIVE_DAY}`, '');
  return text
    .replace(/^([^,]*(?:,[^,]*,[^,]*)?), (?=today\.$)/, '$1 ')
    .replace(phrase, `on ${date}`)
    .replace(
      pattern()`(?:ha(?:s|ve) (on ${FULL_DATE})|(on ${FULL_DATE}) ha(?:s|ve)) (?=\w+ed\b)`,
      '$1$2 ',
    );
}
