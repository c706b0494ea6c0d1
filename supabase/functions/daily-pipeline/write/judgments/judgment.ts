import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { abbreviationsIn } from '../text/abbreviations.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { unglue } from '../text/unglue.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import type { Account } from '../story/account.ts';
import { holdingsIn } from './holdings.ts';
import { inNameCase, knownAs, withNamedActs, withSpacedCases } from './names.ts';
import { titleOf } from './title.ts';
import { inPlainCourtWords, statementsIn, withLineBreaks } from './voices.ts';
import { aside, byWorth, POINT_WORTH, toldBy } from '../rulings/points.ts';

const SECTION_HEADING =
  /Factual Background\s?:|Decision of the (?:Supreme )?Court\s?:|Reasons? for the Decision\s?:|Prepared by/;
const CASE_LINE = /^(?<parties>[^a-z\n]{5,300}?)\s?\d{4} INSC \d+/m;
/** The list of judges may lack a name, so only a stated size is sure. */
const BENCH_SIZE = /(?:^.{0,40}|\bThis )\b(two|three|five|seven|nine)[ -]?judge/is;
const LONGEST_QUESTION_WORDS = 40;

export const isJudgmentSummary = ({ text }: Release): boolean =>
  text.split(SECTION_HEADING).length > 3;

/** The first question of the case, which explains it without stating any law. */
function questionIn(head: string): string | undefined {
  const [, issue] =
    /Questions?(?:\(s\))?\s?:\s*(?:\(i\)|1\.)?\s*Whether (.+?)[.?](?=\s*(?:\(ii\)|2\.|Whether|If yes|$))/s.exec(
      head.trim(),
    ) ?? [];
  const question = issue && inPlainCourtWords(`The question was whether ${issue}.`);
  return question && countWords(question) <= LONGEST_QUESTION_WORDS ? question : undefined;
}

/** Who decided the case and when, with the size of the bench and how it divided. */
function leadOf(name: string, decision: string, publishedAt: string): string {
  const size = BENCH_SIZE.exec(decision)?.[1]?.toLowerCase();
  const vote = /\b\d:\d(?= majority)|(?<=majority of )\d:\d/.exec(decision)?.[0];
  const bench = size ? `A ${size}-judge bench of the` : 'The';
  return `${bench} Supreme Court decided ${name} on ${spellDay(publishedAt.slice(0, 10))}${vote ? `, by a majority of ${vote}` : ''}.`;
}

/** The Supreme Court's own summary of a judgment: the holding first, then the majority's reasons. */
export function judgmentAccount({ text, publishedAt }: Release): Account {
  const { parties = '' } = CASE_LINE.exec(text)?.groups ?? {};
  if (!parties) throw new Error('The judgment summary does not name its case.');
  const [head = '', , decision = '', reasons = ''] = unglue(
    withLineBreaks(withNamedActs(withSpacedCases(text))),
  ).split(SECTION_HEADING);
  const name = capitalise(
    inNameCase(parties.trim())
      .replace(/^the /, '')
      .replace(/^in Re:? /, 'in re '),
  );
  const headnote = inPlainCourtWords(text.slice(0, text.indexOf(parties))).replace(/\.$/, '');
  const issue = `${headnote} ${head.replace(/.*?Question/s, '')}`;
  const question = questionIn(head);
  const holdings = [
    ...holdingsIn(statementsIn(decision), issue, true),
    ...(/split verdict/i.test(decision) ? [] : holdingsIn(statementsIn(reasons), issue, false)),
  ];
  const needsItsQuestion =
    shareIn(keywords(headnote), keywords(byWorth(holdings)[0]?.forms[0] ?? '')) < 0.3;
  const lead = leadOf(name, decision, publishedAt);
  const year = publishedAt.slice(0, 4);
  const label = `${knownAs(name)} (${year})`;

  return {
    ...toldBy([
      ...(question
        ? [aside(question, needsItsQuestion ? POINT_WORTH.main : POINT_WORTH.filler)]
        : []),
      ...holdings,
    ]),
    title: titleOf(headnote, holdings, name),
    lead,
    label,
    spareFacts: [lead, ...(question ? [`${label}: ${question}`] : [])],
    citation: `${name} (${year})`,
    jargon: [...abbreviationsIn(inHouseStyle(text.replace(/(?<=\w)\(“/g, ' (“')))],
  };
}
