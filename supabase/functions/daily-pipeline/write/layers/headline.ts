import type { Story } from '../story/story.ts';
import { cleanCutsOf, TITLE_CHARACTERS } from '../story/title.ts';
import { abbreviate } from '../text/abbreviations.ts';
import { clausesOf } from '../text/clauses.ts';
import { headlineHasVerb, PAST_VERB, presentOf } from '../text/grammar.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { shorterForms } from '../text/shorten.ts';
import { capitalise } from '../text/words.ts';
import type { Read } from './read.ts';
import { PUFFERY, stockShareOf, tellingWordsIn } from './waffle.ts';
import { SETS_A_RATE } from './worth.ts';

const HEADLINE_STYLE: Rewrite[] = [
  [pattern('g')`^On ${FULL_DATE},? |,? on ${FULL_DATE},?(?= \w+(?:ed|s)\b)`, ''],
  [/^(?:[Tt]he|An?) |\.$/g, ''],
  [
    /^(?:Union Minister|Minister of State) (?=[A-Z])|^(?:Union (?=Cabinet)|Central (?=Government))/,
    '',
  ],
  [
    / unanimously| with immediate effect| under the (?:LAF|liquidity adjustment facility)| the policy(?= repo)/g,
    '',
  ],
  [/^Prime Minister Narendra Modi/, 'Prime Minister'],
  [/ (?:is|are|was|were|had|ha(?:s|ve) been) (?=(?:\w+ed|held)\b)/, ' '],
];
const ACTIVE_VERB = pattern()`^(?!The \w+ed )(?:(?:[A-Z(]\S*|of|and|for|the|&) )+(?<!(?:['’]s|\bthe|\bof) )(?:on ${FULL_DATE},? )?(?:ha(?:s|ve|d) )?(?<verb>${PAST_VERB})(?! (?:by|under|in|on|at|that)\b)`;

/** "The Cabinet has approved a plan." as "Cabinet approves plan". */
function inHeadlineStyle(sentence: string): string {
  const match = ACTIVE_VERB.exec(sentence);
  const present = presentOf(match?.groups?.verb ?? '');
  const text =
    // The present tense would make an old event look new.
    match && present && !/ (?:on|in) [\w ]{0,14}\d{4}\b/.test(sentence.slice(match[0].length))
      ? match[0].replace(/(?:ha(?:s|ve|d) )?\w+$/, present) +
        sentence.slice(match[0].length).replace(/^ (?:the|an?)(?= )/, '')
      : sentence;
  return capitalise(rewrite(text, HEADLINE_STYLE));
}

/** A title that only says that a scheme or law goes on is better as the name alone. */
const NO_NEWS =
  /^(?:The )?(?!Under|Minist|Govern|Central Gov|Depart)((?:(?:\S*[A-Z\d]\S*|of|and|for|from|at) ){2,}?\S*[A-Z\d]\S*?),? (?:is being implemented|provides (?:an?|for)|has provisioned|was enacted|aims to|is an?) /;
const MOST_STOCK_SHARE = 0.55;
const SLOGAN_ENDING = /(?::| [–—-]) (?:\w+ing|from|towards|an?|the) [^\d]*$/i;

const isSlogan = (title: string): boolean =>
  !/\d/.test(title.replace(/\b20\d\d(?:[–-]\d\d)?\b/g, '')) &&
  (PUFFERY.test(title) || stockShareOf(title) > MOST_STOCK_SHARE);

/** Only an opening in which someone did something makes a headline. */
function headlineFrom(lead: string, { abbreviations }: Story): string | undefined {
  return [lead, ...clausesOf(lead).slice(0, 1)]
    .flatMap(shorterForms)
    .map((form) => capitalise(form.replace(pattern()`^On ${FULL_DATE},? `, '')))
    .filter((form) => ACTIVE_VERB.test(form))
    .flatMap((form) => cleanCutsOf(inHeadlineStyle(abbreviate(form, abbreviations))))
    .flatMap((headline) => [headline, headline.replace(/ (?:the|an?|its)(?= )/g, '')])
    .find((headline) => headline.length <= TITLE_CHARACTERS.best && !isSlogan(headline));
}

/** The release's own title if it is short and says something, and otherwise one made from Read's opening. */
export function writeTitle(story: Story, { used: [lead] }: Read): string {
  if (story.lead || !lead) return story.title;
  const bare = story.title.replace(SLOGAN_ENDING, '');
  const named =
    /[a-z]/.test(bare) &&
    !headlineHasVerb(story.title.slice(bare.length)) &&
    tellingWordsIn(bare).size > Math.max(1, tellingWordsIn(story.title.slice(bare.length)).size - 1)
      ? bare
      : story.title;
  const isSentence =
    /^(?:The|An?|Union Minister|Minister of State) | (?:ha(?:s|ve)|was|were) /.test(named);
  const own =
    NO_NEWS.exec(named)?.[1] ??
    (isSentence && headlineHasVerb(named)
      ? inHeadlineStyle(named)
      : named.replace(/^The (?=[A-Z\d])/, ''));
  const hidesTheDecision = SETS_A_RATE.test(lead.text) && !own.includes('%');
  if (own.length <= TITLE_CHARACTERS.best && !isSlogan(own) && !hidesTheDecision) return own;

  const { subtitle = '', matter = '' } = story;
  const saysMore = (other: string) => tellingWordsIn(other).size > tellingWordsIn(own).size + 1;
  const standIn =
    own.length > TITLE_CHARACTERS.long
      ? / .* /.test(matter) && matter
      : isSlogan(own) && saysMore(subtitle) && !PUFFERY.test(subtitle) && subtitle;
  return headlineFrom(lead.text, story) ?? (standIn || own);
}
