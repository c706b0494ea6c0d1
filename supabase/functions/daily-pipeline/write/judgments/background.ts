import { countWords } from '../../../_shared/study/layers.ts';
import { paragraphOf } from '../rulings/context.ts';
import { isProse, pointsBack } from '../rulings/points.ts';
import { wordsLike } from '../text/patterns.ts';
import { splitSentences } from '../text/split.ts';
import { keywords } from '../text/words.ts';
import { hasGluedWords } from './names.ts';
import { inPlainCourtWords } from './voices.ts';

const LEAST_WORTH = 2;
const LONGEST_QUESTION_WORDS = 40;

/** The first question of the case, which explains it without stating any law. */
export function questionIn(head: string): string | undefined {
  const [, issue] =
    /Questions?(?:\(s\))?\s?:\s*(?:\(i\)|1\.)?\s*Whether (.+?)[.?](?=\s*(?:\(ii\)|2\.|Whether|If yes|$))/s.exec(
      head.trim(),
    ) ?? [];
  const question = issue && inPlainCourtWords(`The question was whether ${issue}.`);
  return question && countWords(question) <= LONGEST_QUESTION_WORDS ? question : undefined;
}

/** A party's claim could be taken for the law, and a charge against a person for a finding. */
const UNPROVED = wordsLike(
  'argu(?:ed|ing), contend\\w+, claim(?:ed|ing), submi(?:tted|ssions), implicated, revealed, investigation (?:found|concluded)',
);
const UNNAMED_SUBJECT = /^The (?!appellant|petitioner|respondent|accused|government)[a-z]+ \w+ed /;
const PROCEDURE = wordsLike(
  'petitions?, appeal\\w*, approached, referred, hearing, dismissed, chargesheets?, application, remanded, summoned, (?:was|were) filed',
);
const SETS_OUT_THE_LAW =
  /^(?:Under |According to )?(?:Section|Article|Entry|Item) \d|\b(?:enacted|amended|introduced|exempt\w*)\b/;
const TELLS_OF_A_PRECEDENT =
  /^(?=.*\b[Ii]n [A-Z]).*\bCourt(?<!High Court|Trial Court)\b.* (?:held|directed|ruled) that\b/;

/** How the dispute arose: the facts, and the law as it stood, that bear most on its question. */
export function backgroundIn(facts: string, issue: string): string {
  const sentences = facts.split('\n').flatMap((paragraph) => splitSentences(paragraph.trim()));
  const paragraph = paragraphOf(
    sentences.map(inPlainCourtWords).flatMap((text, at) => {
      if (
        !isProse(text) ||
        pointsBack(text) ||
        UNNAMED_SUBJECT.test(text) ||
        UNPROVED.test(text) ||
        hasGluedWords(text)
      )
        return [];
      const shared = keywords(text).intersection(keywords(issue)).size;
      const worth =
        (3 * shared) / Math.sqrt(countWords(text)) +
        2 / (1 + at) +
        1.5 *
          (Number(SETS_OUT_THE_LAW.test(text)) +
            2 * Number(TELLS_OF_A_PRECEDENT.test(text)) -
            2 * Number(PROCEDURE.test(text)));
      return shared > 0 && worth >= LEAST_WORTH ? { text, worth } : [];
    }),
  );
  // The judgment may have struck down the provision or overruled the case that it tells of.
  return paragraph && `Before this judgment: ${paragraph}`;
}
