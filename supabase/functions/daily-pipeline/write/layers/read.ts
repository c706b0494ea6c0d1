import { countWords, READ_WORDS } from '../../../_shared/study/layers.ts';
import { isSameName, type Name, namesIn } from '../story/names.ts';
import type { Sentence, Story } from '../story/story.ts';
import { clausesOf } from '../text/clauses.ts';
import { shorterForms } from '../text/shorten.ts';
import { shareIn } from '../text/words.ts';
import { clarityOf } from './clarity.ts';
import { type Gist, gistOf, repeats } from './gist.ts';
import { leadsOf } from './lead.ts';
import { withKindsForNames, withShortDoer, withShortForms } from './second-mention.ts';

const WORDS = { leastOfNews: 45, least: 70, best: 80, longestSentence: 56 };
const LEADS_TRIED = 4;
const CANDIDATES = 16;
const LEAST_PASSABLE = 0.15;
const WORTH_OF_A_WORD = 0.05;
const COST_OF_DOUBT = { inItsPlace: 1, moved: 5 };

export interface Read {
  text: string;
  used: Sentence[];
}

interface Summary extends Read {
  words: number;
  gists: Gist[];
  /** Whether it names a second scheme or law of a kind that its opening names. */
  hasRivals: boolean;
  worth: number;
}

/** Below zero for what an editor would probably cut. */
function worthOf(form: string, sentence: Sentence): number {
  const { passable, memorable, central, badlyWorded } = sentence.appraisalOf(form);
  return 0.3 + 3 * central + memorable - 4 * (1 - passable) - 2 * badlyWorded;
}

/** The sentences most worth telling, in the release's order. */
const candidatesOf = ({ sentences }: Story): Sentence[] =>
  sentences
    .filter(({ text, appraisalOf }) => appraisalOf(text).passable >= LEAST_PASSABLE)
    .sort((a, b) => worthOf(b.text, b) - worthOf(a.text, a))
    .slice(0, CANDIDATES)
    .sort((a, b) => a.place - b.place);

function tellingsOf(text: string, sentence: Sentence, story: Story, inLead: Name[]) {
  return [text, ...clausesOf(text)].flatMap((part) => {
    const forms = shorterForms(part);
    const core = countWords(forms.at(-1) ?? part);
    return forms
      .filter((form) => countWords(form) <= WORDS.longestSentence)
      .map((form) => {
        // Worth grows with length, or a string of short sentences would always win. Words that can be cut add little.
        const size = core + 0.3 * (countWords(form) - core);
        return {
          form,
          brief: withKindsForNames(form, inLead, story.abbreviations),
          hasRivals: namesIn(form, story.abbreviations).some((name) =>
            inLead.some((told) => told.kind === name.kind && !isSameName(told, name)),
          ),
          gist: gistOf(form, story.law?.full),
          worth: worthOf(form, sentence) * (size / 20) ** 0.6,
          doubt: 1 - sentence.appraisalOf(form).standsUnderTitle,
        };
      });
  });
}

/**
 * A sentence may lean on the one before only if that kept its end, which it may point at.
 * "These" may gather up several sentences, so it needs its whole paragraph.
 */
function endsJustBefore(sentence: Sentence, { text, used }: Read): boolean {
  const last = used.at(-1);
  if (last?.place !== sentence.place - 1) return false;
  const isUnbroken = used.some(
    ({ opensParagraph, place }, at) =>
      opensParagraph && sentence.place - place === used.length - at,
  );
  const keptItsEnd = [last.text, last.inContext].some((whole) =>
    text.includes(whole.slice(-12, -1)),
  );
  return keptItsEnd && (isUnbroken || !/\bthese\b/i.test(sentence.inContext));
}

/** For each length, the summary of most worth that starts with an opening. */
function summariesFrom(opening: Summary, candidates: Sentence[], story: Story): Summary[] {
  const inLead = namesIn(opening.text, story.abbreviations);
  const byLength = new Map([[opening.words, opening]]);
  for (const sentence of candidates.filter((candidate) => !opening.used.includes(candidate))) {
    const alone = tellingsOf(sentence.text, sentence, story, inLead);
    const inContext =
      sentence.inContext === sentence.text
        ? alone
        : tellingsOf(sentence.inContext, sentence, story, inLead);
    const isClearAfter = clarityOf(sentence, story);

    for (const summary of [...byLength.values()]) {
      const isNext = endsJustBefore(sentence, summary);
      if (!isNext && !isClearAfter(summary.text)) continue;
      for (const { form, brief, hasRivals, gist, worth, doubt } of isNext ? inContext : alone) {
        if (summary.gists.some((earlier) => repeats(gist, earlier))) continue;
        const added = withShortForms(
          withShortDoer(summary.hasRivals ? form : brief, summary.text),
          story.abbreviations,
          summary.text,
        );
        const freshness =
          1 -
          0.6 * Math.max(0, ...summary.gists.map(({ words }) => shareIn(gist.words, words))) ** 2;
        const longer = {
          text: `${summary.text} ${added}`,
          words: summary.words + countWords(added),
          used: [...summary.used, sentence],
          gists: [...summary.gists, gist],
          hasRivals: summary.hasRivals || hasRivals,
          worth:
            summary.worth +
            (worth > 0 ? worth * freshness : worth) -
            COST_OF_DOUBT[isNext ? 'inItsPlace' : 'moved'] * doubt,
        };
        const isBest = longer.worth > (byLength.get(longer.words)?.worth ?? -Infinity);
        if (isBest && longer.words <= READ_WORDS.max) byLength.set(longer.words, longer);
      }
    }
  }
  return [...byLength.values()];
}

const appeal = ({ words, worth }: Summary): number =>
  worth -
  0.03 * Math.max(0, words - WORDS.best) -
  (words < WORDS.least ? 1.5 : 0) -
  5 * Math.max(0, READ_WORDS.min - words);

/** About 80 words: a dated opening, then the sentences that say the most. */
export function writeRead(story: Story): Read {
  const candidates = candidatesOf(story);
  const summaries = leadsOf(story)
    .slice(0, LEADS_TRIED)
    .flatMap(({ text, sentence, worth }) => {
      const opening = {
        text,
        used: [sentence],
        words: countWords(text),
        gists: [gistOf(text, story.law?.full)],
        hasRivals: false,
        worth: 2 * worth + WORTH_OF_A_WORD * countWords(text),
      };
      return summariesFrom(opening, candidates, story);
    });
  return summaries.sort((a, b) => appeal(b) - appeal(a))[0] ?? { text: '', used: [] };
}

/** A brief announcement is completed with one sentence on what its subject is. */
export function withDefinition(read: Read, definition?: string): Read {
  const words = countWords(read.text);
  return definition && words >= WORDS.leastOfNews && words < READ_WORDS.min
    ? { ...read, text: `${read.text} ${definition}` }
    : read;
}
