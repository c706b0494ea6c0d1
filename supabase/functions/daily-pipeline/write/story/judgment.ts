import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { abbreviationsIn } from '../text/abbreviations.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { paragraphsOf } from '../text/paragraphs.ts';
import { rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { withoutDignitaries } from '../text/plain-voice.ts';
import { splitSentences } from '../text/split.ts';
import { capitalise } from '../text/words.ts';
import type { Account } from './account.ts';
import { inNameCase, knownAs, withNamedActs, withSpacedCases } from './judgment-names.ts';
import { plainTitle } from './title.ts';

const SECTION_HEADING =
  /Factual Background\s?:|Decision of the (?:Supreme )?Court\s?:|Reasons? for the Decision\s?:|Prepared by/;
const CASE_LINE = /^(?<parties>[^a-z\n]{5,300}?)\s?\d{4} INSC \d+/m;
const BENCH_SIZE = /\b(two|three|five|seven|nine)[ -]?judge/i;
const LONGEST_HEADNOTE = 140;
/** A deeper cut may lose what the ruling is limited to. */
const SHORTEST_CUT_HEADNOTE = 85;
const LONGEST_ISSUE_WORDS = 55;

export const isJudgmentSummary = ({ text }: Release): boolean =>
  text.split(SECTION_HEADING).length > 3;

/** One judge's opinion may be a dissent, and an argument or a lower court's view is not the law. */
const NOT_THE_COURTS_VIEW = wordsLike(
  `Justices? [A-Z]\\w*, authored, dissent(?:ing|ed), minority (?:opinion|view|judge?ment), argued, contended, prayed, claimed, alleged, (?:High|[Tt]rial) Court (?:had )?(?:held|found|\\w+ed), submitted that`,
  '',
);
const SEPARATE_OPINION =
  /\b(?:dissent(?:ing|ed)|(?:his|her|the|in) dissent|minority (?:opinion|view|judge?ment)|(?:separate|concurring) opinion)|Opinion (?:of|by) Justice/i;

const RUN_IN_HEADING =
  /(?<=[a-z)’”?\d]|[A-Z]{3})(?=(?:The|In|(?<![\dA-Z])A|It|While|Under|Justice|Chief Justice) [A-Za-z])/g;
const PLAIN_COURT: Rewrite[] = [
  [
    /^(?:The|A|This) (?:Division|Constitution|\w+[ -]Judges?(?: Constitution)?) Bench ?(?:\([\w -]+\) |of \w+ judges )?(?:of the Supreme Court ?)?(?! ?of)/i,
    'The Court ',
  ],
  [/(?<=Court|majority) (?:accordingly|further|therefore|thus|then)\b/g, ''],
  [/\b([Tt])he Supreme Court(?! of| Rules)/g, '$1he Court'],
  [/ ?\(\d{4} INSC \d+\)| of India(?<=Constitution of India)/g, ''],
  [/(?<=\))(?=\([A-Z][a-z])/g, ' '],
  [/ ,/g, ','],
  [/\. ?\.$/, '.'],
  [/\bby a (?=8|11)/, 'by an '],
  [/\bcan not\b(?! only)/g, 'cannot'],
  [/(?<=\b[Tt]he )Appellant/g, 'appellant'],
  [/(?<=\b[Tt]he )Petitioner/g, 'petitioner'],
  [/(?<=\b[Tt]he )Respondent/g, 'respondent'],
];

const SPEAKS_FOR_THE_COURT = /^(?:\w+, )?[Tt]he (?:Court|majority)\b/;
const IT_HELD =
  /^It(?= (?:also |further )?(?:held|ruled|overruled|struck|upheld|clarified|directed|declared)\b)/;
/** Tells that the Court looked at something, and not what it decided. */
const DECIDES_NOTHING =
  /\b(?:Court|majority) (?:\w+ )?(?:referred|examined|considered|analysed|discussed|distinguished|traced|cited|addressed)\b(?!.* (?:held|ruled|that)\b)/;
const RULING =
  /\b(?:Court|majority|Bench)\b.{0,40}?\b(?:held|ruled|upheld|struck down|overruled|declared)\b/;
const OF_THE_PARTIES = /\b(?:appellant|petitioner|respondent|witnesses)/i;
const HOLDING =
  /\b(?:Court|majority,?) (?:\w+ ){0,2}(?:\w+ed|held|found|struck|upheld|set aside|laid)\b|\b(?:Article|Section)s? \d/;

const sentencesIn = (section: string): string[] =>
  paragraphsOf(section.replace(RUN_IN_HEADING, '\n\n•'))
    .flatMap(({ text }) => splitSentences(text))
    .map((sentence) => rewrite(sentence, PLAIN_COURT))
    .map((sentence, at, all) =>
      SPEAKS_FOR_THE_COURT.test(all[at - 1] ?? '')
        ? sentence.replace(IT_HELD, 'The Court')
        : sentence,
    );

/**
 * Once the reasons turn to a named judge, only what they put down to the Court is the Court's.
 * After a separate opinion, only what they put down to the majority is.
 */
function reasonsOfTheCourt(decision: string, reasons: string): string[] {
  if (/split verdict/i.test(decision)) return [];
  const sentences = sentencesIn(reasons);
  const firstAt = (words: RegExp) => {
    const at = sentences.findIndex((sentence) => words.test(sentence));
    return at < 0 ? Infinity : at;
  };
  const [firstJudge, firstOpinion] = [firstAt(/\bJustices? ?[A-Z]/), firstAt(SEPARATE_OPINION)];
  return sentences.map((sentence, at) => {
    const isTheCourts =
      at >= firstOpinion
        ? /^(?:\w+, )?[Tt]he majority (?:\w+ )?(?:held|found|\w+ed)\b/.test(sentence)
        : at < firstJudge || SPEAKS_FOR_THE_COURT.test(sentence);
    return isTheCourts && !DECIDES_NOTHING.test(sentence) ? sentence : '…';
  });
}

/** The first question of the case, which explains it without stating any law. */
function issueIn(head: string): string[] {
  const [, issue] =
    /Questions?(?:\(s\))?\s?:\s?(?:\(i\)|1\.)?\s?Whether (.+?)[.?](?=\s?(?:\(ii\)|2\.|Whether|$))/s.exec(
      head.trim(),
    ) ?? [];
  return issue ? sentencesIn(`The case raised the question whether ${issue}.`) : [];
}

/** The decision's rulings on the law, or else its first sentence. The rest settles only this dispute. */
function decisionIn(section: string): Account['paragraphs'] {
  const sentences = sentencesIn(section);
  const hasRuling = sentences.some((text) => RULING.test(text));
  return sentences.map((text, at) => ({
    text,
    isListItem: false,
    isKey: hasRuling ? RULING.test(text) : at === 0,
  }));
}

/** The Supreme Court's own summary of a judgment: the holding first, then the majority's reasons. */
export function judgmentAccount({ text, publishedAt }: Release): Account {
  const { parties = '' } = CASE_LINE.exec(text)?.groups ?? {};
  if (!parties) throw new Error('The judgment summary does not name its case.');
  const [head = '', , decision = '', reasons = ''] = withNamedActs(withSpacedCases(text)).split(
    SECTION_HEADING,
  );
  const name = capitalise(
    inNameCase(parties.trim())
      .replace(/^the /, '')
      .replace(/^in Re:? /, 'in re '),
  );
  const note = withoutDignitaries(inHouseStyle(text.slice(0, text.indexOf(parties)))).replace(
    /\.$/,
    '',
  );
  const headnote = note.length <= LONGEST_HEADNOTE ? note : plainTitle(note, text);
  const size = BENCH_SIZE.exec(decision.slice(0, 60))?.[1]?.toLowerCase();
  const lead = `${size ? `A ${size}-judge bench of the` : 'The'} Supreme Court decided ${name} on ${spellDay(publishedAt.slice(0, 10))}.`;
  const label = `${knownAs(name)} (${publishedAt.slice(0, 4)})`;
  const issue = issueIn(head);

  return {
    title:
      headnote &&
      headnote.length <= LONGEST_HEADNOTE &&
      headnote.length >= Math.min(note.length, SHORTEST_CUT_HEADNOTE)
        ? `Supreme Court: ${headnote}`
        : name,
    lead,
    spareFacts: [
      lead,
      ...issue
        .filter((words) => countWords(words) <= LONGEST_ISSUE_WORDS)
        .map((words) => `${label}: ${words}`),
    ],
    citation: `${name} (${publishedAt.slice(0, 4)})`,
    jargon: [...abbreviationsIn(inHouseStyle(text.replace(/(?<=\w)\(“/g, ' (“')))],
    label,
    skip: NOT_THE_COURTS_VIEW,
    paragraphs: [
      ...decisionIn(decision),
      ...reasonsOfTheCourt(decision, reasons).map((text) => ({
        text,
        isListItem: false,
        isBackground: !HOLDING.test(text) || (OF_THE_PARTIES.test(text) && !RULING.test(text)),
      })),
      ...issue.map((words) => ({
        text: words.replace('The case', 'The case matters because it'),
        isListItem: false,
        isBackground: true,
      })),
    ],
  };
}
