import type { Story } from '../story/story.ts';
import { inMidSentence, withArticle } from '../story/subject.ts';
import { introduce } from '../text/abbreviations.ts';
import { pattern } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';
import {
  filled,
  type Gap,
  hintsAt,
  type Item,
  itemOf,
  type Kind,
  QUANTITIES,
  tells,
  WRONG_OPTIONS,
} from './blank.ts';
import { isOpenTotal } from './bounds.ts';
import type { Chance } from './chance.ts';
import { ABOUT, DONE, OPENING, PERIOD, THINGS } from './phrases.ts';
import { explanationOf, type Point } from './points.ts';
import { captionFor, dated } from './setting.ts';

const GAP = '_____';

const START = pattern()`^(?<opening>${OPENING})`;
const SUBJECT =
  /(?<subject>(?:(?!\b(?:that|which|has|have|had|is|are|was|were|will|shall|may|and the)\b)(?:[^,_]|, (?=\d{4})))+?)/;
/** The rest of a sentence that has one clause. */
const REST =
  /(?<rest>(?:(?!\b(?:which|while|but|whereas)\b| and (?:\S+ ){0,3}(?:[\d₹]|ha[sv]|is |are ))(?:[^,;:]|,(?= ?\d)))*)\.$/;
const TOTAL = pattern()`(?:(?:[Aa] )?[Tt]otal (?:of )?|[Aa]n amount of )?(?<about>${ABOUT})`;

/** The shapes of sentence that turn into a question with no risk to grammar. "_" is the answer. */
const SHAPES: [readonly Kind[], RegExp, question: string][] = [
  [
    QUANTITIES,
    pattern()`${START}${SUBJECT} has an? (?<what>(?:[a-z-]+ ){0,2}[a-z-]+) of _(?<period>${PERIOD})\.$`,
    'what is the $<what> of $<subject>$<period>',
  ],
  [
    ['amount'],
    pattern()`^(?<opening>.* (?:approved|launched|notified) (?:(?! and )[^_])*?),? (?:with|at) an? (?<what>(?:[a-z]+ ){0,2}(?:outlay|corpus|cost)) of _(?=\.| for | over )${REST}`,
    '. What is the $<what>$<rest>',
  ],
  [
    QUANTITIES,
    pattern()`${START}(?=[Tt]he |\S+['’]s )${SUBJECT} (?<verb>is|was|are|were) _(?<period>${PERIOD})\.$`,
    'what $<verb> $<subject>$<period>',
  ],
  [
    ['count'],
    pattern()`${START}${TOTAL}_ (?<what>${THINGS} (?:have|were|are|will) )${REST}`,
    '$<about>how many $<what>$<rest>',
  ],
  [
    ['amount'],
    pattern()`${START}${TOTAL}_ (?<what>(?:has been|was) ${DONE})${REST}`,
    '$<about>how much $<what>$<rest>',
  ],
  [
    ['date'],
    pattern()`${START}${SUBJECT},? (?:was|has been) (?<what>launched|established|set up|enacted)(?: by [^,_]{3,40})? (?:on|in) (?:the year )?_(?:[.,]| (?:to|with|as|for|by) )`,
    '$<when> was $<subject> $<what>',
  ],
  [
    ['date'],
    pattern()`^(?:The )?(?:Government|Centre|Prime Minister) (?:has |had )?launched ${SUBJECT} (?:on|in) _(?:[.,]| (?:to|with|as|for) )`,
    '$<when> was $<subject> launched',
  ],
  [
    ['ministry', 'body'],
    pattern()`${START}(?:[Tt]he )?_ (?<what>(?:is|has|${DONE}) )${REST}`,
    'which $<kind> $<what>$<rest>',
  ],
];

/** A sentence as a direct question where its shape allows one, and with a gap where it does not. */
function asked(gap: Gap): string {
  for (const [kinds, shape, question] of SHAPES) {
    const found = kinds.includes(gap.kind) && shape.exec(filled(gap, '_'))?.groups;
    if (!found) continue;
    const parts: Record<string, string> = {
      ...found,
      subject: withArticle(inMidSentence(found.subject ?? '')),
      about: found.about ? 'about ' : '',
      when: gap.answer.includes(' ') ? 'when' : 'in which year',
      kind: gap.answer.startsWith('Department') ? 'department' : gap.kind,
    };
    const words = question.replace(/\$<(\w+)>/g, (_, part: string) => parts[part] ?? '');
    return capitalise(`${found.opening ?? ''}${words}?`);
  }
  return filled(gap, GAP).replace(/\b([Aa])n (?=_)/, '$1 ');
}

/** A question with four options on one point, unless its stem would give the answer away. */
export function singleQuestion(point: Point, story: Story, chance: Chance): Item | undefined {
  if (point.wrongOptions.length < WRONG_OPTIONS) return undefined;
  const caption = captionFor([point], story);
  const words = [
    caption && `${caption}:`,
    dated(asked(point), point),
    isOpenTotal(point) && 'Which figure was officially given?',
  ]
    .filter(Boolean)
    .join('\n');
  const stem = point.claim.isStanding ? words : introduce(words, story.abbreviations);
  return tells(stem, point) || hintsAt(stem, point)
    ? undefined
    : itemOf(stem, point, dated(explanationOf(point), point), chance);
}
