import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { unglue } from '../text/unglue.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import type { Account } from '../story/account.ts';
import { backgroundIn, questionIn } from './background.ts';
import { holdingsIn, opinionsIn } from './holdings.ts';
import {
  inNameCase,
  knownAs,
  shortFormsIn,
  withItsAct,
  withNamedActs,
  withSpacedCases,
} from './names.ts';
import { titleOf } from './title.ts';
import { inPlainCourtWords, statementsIn, withLineBreaks } from './voices.ts';
import { aside, byWorth, POINT_WORTH, toldBy } from '../rulings/points.ts';

const SECTION_HEADING =
  /Factual Background\s?:|Decision of the (?:Supreme )?Court\s?:|Reasons? for the Decision\s?:|Prepared by/;
const CASE_LINE = /^(?<parties>[^a-z\n]{5,300}?)\s?\d{4} INSC \d+/m;
/** The list of judges may lack a name, so only a stated size is sure. */
const BENCH_SIZE = /(?:^.{0,40}|\bThis )\b(two|three|five|seven|nine)[ -]?judge/is;
const SPLIT = /split verdict/i;

export const isJudgmentSummary = ({ text }: Release): boolean =>
  text.split(SECTION_HEADING).length > 3;

/** Who decided the case and when, with the size of the bench and how it divided. */
function leadOf(name: string, decision: string, publishedAt: string): string {
  const size = BENCH_SIZE.exec(decision)?.[1]?.toLowerCase();
  const vote = /\b\d[:–-]\d(?= majority)|(?<=majority of )\d[:–-]\d/.exec(decision)?.[0];
  const bench = size ? `A ${size}-judge bench of the` : 'The';
  return `${bench} Supreme Court ${SPLIT.test(decision) ? 'gave a split verdict in' : 'decided'} ${name} on ${spellDay(publishedAt.slice(0, 10))}${vote ? `, by a majority of ${vote}` : ''}.`;
}

/** The Supreme Court's own summary of a judgment: the holding first, then the majority's reasons. */
export function judgmentAccount({ text, publishedAt }: Release): Account {
  const { parties = '' } = CASE_LINE.exec(text)?.groups ?? {};
  if (!parties) throw new Error('The judgment summary does not name its case.');
  const spaced = withSpacedCases(text);
  const [head = '', facts = '', decision = '', reasons = ''] = unglue(
    withLineBreaks(withNamedActs(spaced)),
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
    ...(SPLIT.test(decision)
      ? opinionsIn(decision)
      : holdingsIn(statementsIn(reasons), issue, false)),
  ].map((point) => ({
    ...point,
    forms: point.forms.map((form) => withItsAct(form, `${headnote}. ${head}`)),
  }));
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
    title: titleOf(headnote, holdings, knownAs(name), `${facts} ${decision} ${reasons}`),
    lead,
    label,
    context: backgroundIn(facts, issue),
    citation: `${name} (${year})`,
    jargon: [...shortFormsIn(spaced)],
  };
}
