import { isEnglishWord } from '../text/dictionary.ts';
import { mentions } from '../text/patterns.ts';
import { isFunctionWord, keywords, shareIn, withoutThe } from '../text/words.ts';
import { themeOf } from './matter.ts';
import { namesIn } from './names.ts';
import type { Story } from './story.ts';

const EDITION = /\b(?:[IVX]+|\d\.0)$/;
/** A name before a colon, or in quotation marks. */
const SET_APART = /^([A-Z]{3}[\w-]*(?: \d\.0)?):|[“‘]((?:[A-Z]\w+ ){0,3}[A-Z]\w+)[”’]/;
const NOT_A_PHRASE = /[:;₹%“‘]|^(?:No|Over|From|Where|\d\S*|\w+ing) |[A-Z]\S* [a-z]+(?:s|ed) /;
const TAKES_THE =
  /^(?!The )[A-Z][a-z].*\b(?:Scheme|Mission|Programme|Yojana|Fund|Bill|Act|Index|Survey|Budget|Framework|Card)\b|^(?:Mission|[a-z]+) (?:of|for|on|in) /;

/** Who acted, or half of a name, does not say what the news is about. */
export const namesAMatter = (name = ''): boolean =>
  !/^(?:|RBI|SEBI|NABARD|CCI|MSME|Supreme Court|Pradhan Mantri)$|Limited|^(?:the )?(?:First|Second|Third|\w+th) \w+$/.test(
    name,
  );

export const withArticle = (name: string): string => (TAKES_THE.test(name) ? `the ${name}` : name);

/** Words as they read in mid-sentence. A first word keeps its capital if it may start a name. */
export function inMidSentence(words: string): string {
  const [first = '', second = '', third = ''] = words.split(/[ ,]+/);
  const startsName =
    first === 'India' || /^[A-Z][a-z]/.test(/^(?:and|of|for)$/.test(second) ? third : second);
  const isOrdinary =
    isFunctionWord(first) ||
    /^(?:Every|If|No|A\(n\))$/.test(first) ||
    (!startsName && first.split('-').every(isEnglishWord));
  return isOrdinary && !/^.+[A-Z]/.test(first)
    ? first.toLowerCase() + words.slice(first.length)
    : words;
}

/** What a topic is about, as a sentence would name it. Undefined when only its headline can say. */
export function subjectOf(story: Story): string | undefined {
  const { citation, law, matter, title, sentences, abbreviations } = story;
  if (citation || law) return citation ?? law?.short;
  const isInTitle = (name = '') =>
    mentions(title, withoutThe(name)) ||
    (keywords(name).size > 1 && shareIn(keywords(name), keywords(title)) >= 0.75);
  const named = sentences
    .slice(0, 4)
    .flatMap(({ text }) => namesIn(text, abbreviations))
    .filter(({ text }) => namesAMatter(text))
    .filter(({ text }) => mentions(title, EDITION.exec(text)?.[0] ?? title))
    .find(({ text }) => isInTitle(text) || isInTitle(abbreviations.get(withoutThe(text))));
  if (named) return named.text;

  const theme = NOT_A_PHRASE.test(title) ? undefined : themeOf(title);
  const name =
    (namesAMatter(matter) ? matter : undefined) ??
    (theme && inMidSentence(theme)) ??
    SET_APART.exec(title)?.slice(1).find(Boolean);
  return name && withArticle(name);
}
