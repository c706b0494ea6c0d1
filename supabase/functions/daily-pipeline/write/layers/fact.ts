import { leansOnPrevious } from '../story/references.ts';
import { lacksItsPeriod } from '../story/scope.ts';
import type { Sentence, Story } from '../story/story.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { pattern, wordsLike } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';
import { withSubject } from './fact-subject.ts';

/** True on the day, but a fact is drilled for months. */
export const GOES_STALE = wordsLike(
  '(?<!same \\w+ (?:of )?)(?:this|past|last|next|current) (?:financial |fiscal )?(?:year|quarter|month|week), recent(?:ly)?, soon, upcoming, next \\w+ days, years ago',
);
const RUNNING_TOTAL =
  /\d.*\bha(?:s|ve) been \w+|\bha(?:s|ve) (?:(?:been )?(?!launched)(?:\w+ed|risen|grown|built) (?!an? )[^%]*|over |about |nearly )?\d(?![\d.]*(?:%| (?:\w+ )?(?:hours|days|months)))|^(?=.*\d).*\b(?:now|[Cc]urrently|[Pp]resent(?:ly)?|stands at|ongoing|[Tt]here are \d[\d,]*|is \w+ing (?:out )?\d+|yet to|under (?:construction|various)|(?:last|past|next) \w+ years)\b/;
/** A deed or a promise, unlike a rule or a definition, belongs to a time. */
const EVENT = pattern()`\bha(?:s|ve) (?:not )?(?:been )?(?:\w{3,}(?:ed|ing)|taken|undertaken|made|set)\b|\b(?:will|now|as yet|propose[sd]|approached|is set to|was constituted|(?:is|was) (?:proposed|expected|launched)|joined|completed|voted|decided|agreed|welcomed|announced|thanked|said that|(?:was|were) (?:signed|launched|held|organi[sz]ed|reported|conducted)|suggested|acknowledged|presented|inaugurated|comprised|is \w{3,}ing|(?:is|are) being|is no plan)\b`;

/** A sentence with the subject and the date that it needs to be true by itself, months later. */
export function asFact(form: string, sentence: Sentence, story: Story): string | undefined {
  const leaningWasCut = leansOnPrevious(sentence.text) && !leansOnPrevious(form);
  const leans = sentence.leansOnPrevious
    ? !leaningWasCut
    : form !== sentence.text && leansOnPrevious(form);
  if (leans || GOES_STALE.test(form)) return undefined;
  const fact = lacksItsPeriod(form) ? undefined : withSubject(form, sentence, story);
  if (!fact || story.lead || /\b(?:19|20)\d\d\b/.test(fact)) return fact;
  const isTheNews =
    sentence === story.sentences[0] && headlineHasVerb(story.title) && EVENT.test(form);
  const when =
    (!isTheNews && RUNNING_TOTAL.test(form) && 'as of') || (EVENT.test(form) && 'reported');
  return when
    ? capitalise(fact.replace(/^(?:Currently|Presently|At present), /, '')).replace(
        /\.([”"’]?)$/,
        `$1 (${when} ${story.month}).`,
      )
    : fact;
}
