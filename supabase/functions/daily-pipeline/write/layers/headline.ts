import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { BOAST } from '../story/title-boasts.ts';
import { TITLE_CHARACTERS } from '../story/title-cuts.ts';
import { plainTitle } from '../story/title.ts';
import { abbreviate, isFamiliar } from '../text/abbreviations.ts';
import { clausesOf } from '../text/clauses.ts';
import { headlineHasVerb, PAST_VERB, presentOf } from '../text/grammar.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';
import type { Read } from './read.ts';
import { SETS_A_RATE } from './worth.ts';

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

/** A title that is a little too long still says more than a stand-in would. */
const LONGEST_KEPT_TITLE = 110;

/** Beside a figure, a boast is at least news. */
const isPlain = (title: string, longest: number): boolean =>
  !/(?:^|: | between)$/.test(title) &&
  title.length <= longest &&
  (!BOAST.test(title) || /[₹%]/.test(title));

/** The release's own title if it is short and plain, and otherwise the news in Read's opening or the subject's name. */
export function writeTitle(story: Story, { used: [opening] }: Read): string {
  if (story.lead || !opening) return story.title;
  const { title, subtitle = '', abbreviations } = story;
  const isSentence =
    / (?:ha(?:s|ve)|was|were|is(?= \w+ed )) /.test(title) && headlineHasVerb(title);
  const named = withFullName(capitalise(title.replace(EMPTY_FRAME, '')), story);
  const own = isSentence ? inHeadlineStyle(title) : /[a-z]{3}/.test(named) ? named : title;
  const hidesTheDecision = SETS_A_RATE.test(opening.text) && !own.includes('%');
  if (isPlain(own, LONGEST_KEPT_TITLE) && !hidesTheDecision) return own;
  const names = namesIn(title, abbreviations).map(({ text }) =>
    capitalise(text.replace(/^the /, '')),
  );
  const standIns = [
    headlineFrom(opening.text, story),
    ...names,
    /^(?!\w+ing |\d)(?:\S+ ){3}/.test(subtitle) ? subtitle : '',
  ];
  return withFullName(
    standIns.find((standIn = '') => isPlain(standIn, TITLE_CHARACTERS.most)) ?? own,
    story,
  );
}
