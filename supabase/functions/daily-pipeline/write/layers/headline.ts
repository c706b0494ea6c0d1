import { subjectsIn } from '../glossary/presence.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { BOAST } from '../story/title-boasts.ts';
import { TITLE_CHARACTERS } from '../story/title-forms.ts';
import { plainTitle } from '../story/title.ts';
import { abbreviate, isFamiliar } from '../text/abbreviations.ts';
import { clausesOf } from '../text/clauses.ts';
import { headlineHasVerb, PAST_VERB, presentOf } from '../text/grammar.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { capitalise, withoutThe } from '../text/words.ts';
import type { Read } from './read.ts';

const HEADLINE_STYLE: Rewrite[] = [
  [pattern('g')`^On ${FULL_DATE},? |,? on ${FULL_DATE},?(?= \w+(?:ed|s)\b)`, ''],
  [/^(?:[Tt]he|An?) |\.$/g, ''],
  [
    / unanimously| with immediate effect| under the (?:LAF|liquidity adjustment facility)| the policy(?= repo)/g,
    '',
  ],
  [/ (?:is|are|was|were|had|ha(?:s|ve) been) (?=(?:\w+ed|held)\b)/, ' '],
];
const ACTIVE_VERB = pattern()`^(?!The \w+ed )(?:(?:[A-Z(]\S*|of|and|for|the|&) )+(?<!(?:['’]s|\bthe|\bof) )(?:on ${FULL_DATE},? )?(?:ha(?:s|ve|d) )?(?<verb>${PAST_VERB})(?! (?:by|under|in|on|at|that)\b)`;

const DATED_EVENT = / (?:on|in) [\w ]{0,14}\d{4}\b/;

/** "The Cabinet has approved a plan." as "Cabinet approves plan". */
function inHeadlineStyle(sentence: string): string {
  const match = ACTIVE_VERB.exec(sentence);
  const present = presentOf(match?.groups?.verb ?? '');
  const text =
    // The present tense would make an old event look new.
    match && present && !DATED_EVENT.test(sentence.slice(match[0].length))
      ? match[0].replace(/(?:ha(?:s|ve|d) )?\w+$/, present) +
        sentence.slice(match[0].length).replace(/^ (?:the|an?)(?= )/, '')
      : sentence;
  return capitalise(rewrite(text, HEADLINE_STYLE));
}

/** Only an opening in which someone did something makes a headline. */
function headlineFrom(opening: string, { abbreviations, release }: Story): string | undefined {
  const [clause = opening] = clausesOf(opening);
  const deed = capitalise(clause.replace(pattern()`^(?:On ${FULL_DATE},?|After [^,]*,) `, ''));
  if (!ACTIVE_VERB.test(deed)) return undefined;
  return plainTitle(inHeadlineStyle(abbreviate(deed, abbreviations)), release.text);
}

const MOST_WORDS_AROUND_A_SHORT_FORM = 3;
const EMPTY_FRAME =
  /^(?:Update on|Implementation status of|Status of|Implementa\w+ of) (?:the )?(?=\S*[A-Z])/;

/** A title that is little more than a short form gives the full name too. */
function withFullName(title: string, { abbreviations }: Story): string {
  const [short = ''] = title.match(/\b[A-Z][A-Za-z-]*[A-Z]s?\b(?=(?: [Ss]cheme)?$|:)/) ?? [];
  const name = abbreviations.get(short);
  if (
    !name ||
    isFamiliar(short) ||
    title.replace(/:.*/, '').split(' ').length > MOST_WORDS_AROUND_A_SHORT_FORM
  )
    return title;
  const full = title.replace(pattern()`${short}(?: [Ss]cheme|:\D*$)?`, `${name} (${short})`);
  return full.length <= TITLE_CHARACTERS.most ? capitalise(full) : title;
}

/** Every ministry comments on the Budget, so the title says whose part of it this is. */
const withPortfolio = (title: string, { release: { issuer } }: Story): string =>
  /^(?:Union )?Budget(?: \S+)?$/.test(title) && issuer.startsWith('Ministry of ')
    ? `${title}: ${issuer.replace('Ministry of ', '').replace('&', 'and')}`
    : title;

/** A title that is a little too long still says more than a stand-in would. */
const LONGEST_KEPT_TITLE = 110;

/** Beside a figure, a boast is at least news. */
const isPlain = (title: string, longest: number): boolean =>
  !/(?:^|: | between)$/.test(title) &&
  /[a-z]/.test(title) &&
  title.length <= longest &&
  (!BOAST.test(title) || /[₹%]/.test(title));

/** What else could head a topic whose own title is a slogan or too long, the best first. */
function standInsFor(opening: string, story: Story): string[] {
  const { title, subtitle = '', abbreviations, release } = story;
  const isHistory = DATED_EVENT.test(opening) && !opening.includes(release.publishedAt.slice(0, 4));
  const subjects = BOAST.test(title) ? subjectsIn(release.title) : [];
  return [
    (!isHistory && headlineFrom(opening, story)) || '',
    ...namesIn(title, abbreviations).map(({ text }) => withoutThe(text)),
    /^(?!\w+ing |\d)(?:\S+ ){3}/.test(subtitle) ? subtitle : '',
    ...subjects.filter((name) => / |.[A-Z]/.test(name)),
  ].map((standIn) => withFullName(capitalise(standIn), story));
}

function ownTitleOf(story: Story): string {
  const { title } = story;
  if (/ (?:ha(?:s|ve)|was|were) /.test(title) && headlineHasVerb(title))
    return inHeadlineStyle(title);
  const named = withFullName(capitalise(title.replace(EMPTY_FRAME, '')), story);
  return withPortfolio(/[a-z]{3}/.test(named) ? named : title, story);
}

/** A policy statement is headed only by its date. */
const SETS_THE_REPO_RATE = /\brepo rate\b.*\d%/;

/** The release's own title if it is short and plain, and otherwise the news in Read's opening or the subject's name. */
export function writeTitle(story: Story, { used: [opening] }: Read): string {
  if (story.lead || story.label || !opening) return story.title;
  const own = ownTitleOf(story);
  if (SETS_THE_REPO_RATE.test(opening.text)) return headlineFrom(opening.text, story) ?? own;
  if (isPlain(own, LONGEST_KEPT_TITLE)) return own;
  return (
    standInsFor(opening.text, story).find((title) => isPlain(title, TITLE_CHARACTERS.most)) ?? own
  );
}
