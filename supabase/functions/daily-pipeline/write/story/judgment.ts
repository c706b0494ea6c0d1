import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { paragraphsOf } from '../text/paragraphs.ts';
import { rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { withoutDignitaries } from '../text/plain-voice.ts';
import { splitSentences } from '../text/split.ts';
import { capitalise, isSmallWord } from '../text/words.ts';
import type { Account } from './account.ts';

const SECTION_HEADING =
  /Factual Background\s?:|Decision of the (?:Supreme )?Court\s?:|Reasons? for the Decision\s?:|Prepared by/;
const CASE_LINE = /^(?<parties>[^a-z\n]{5,300}?)\s?\d{4} INSC \d+/m;
const BENCH_SIZE = /\b(two|three|five|seven|nine)[ -]?judge/i;
const LONGEST_HEADNOTE = 110;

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
];

const inNameCase = (parties: string): string =>
  parties
    .toLowerCase()
    .replace(
      / @ .*?(?= v\.? |$)| \.(?= |$)| v\.?$| etc\b\.?|m\/s\.? | (?:&|and) (?:ors|anr)\b\.?/g,
      '',
    )
    .replace(/[a-z]+/g, (word) =>
      isSmallWord(word) && word !== 'a'
        ? word
        : /[aeiouy]|^md$/.test(word)
          ? capitalise(word)
          : word.toUpperCase(),
    )
    .replace(/ V\.? (?:the )?(?!.* V\.? )/, ' v ');

const HOLDING =
  /\b(?:Court|majority,?) (?:\w+ ){0,2}(?:\w+ed|held|found|struck|upheld|set aside|laid)\b|\b(?:Article|Section)s? \d/;

const sentencesIn = (section: string): string[] =>
  paragraphsOf(section.replace(RUN_IN_HEADING, '\n\n•'))
    .flatMap(({ text }) => splitSentences(text))
    .map((sentence) => rewrite(sentence, PLAIN_COURT));

/** Once the reasons turn to a named judge, only what they put down to the Court is the Court's. */
function reasonsOfTheCourt(decision: string, reasons: string): string[] {
  if (/split verdict/i.test(decision)) return [];
  const sentences = sentencesIn(reasons.split(SEPARATE_OPINION)[0] ?? '');
  const firstJudge = sentences.findIndex((sentence) => /\bJustices? ?[A-Z]/.test(sentence));
  return sentences.filter(
    (sentence, at) =>
      firstJudge < 0 || at < firstJudge || /^The (?:Court|majority)\b/.test(sentence),
  );
}

/** A case goes by the name of its private party. */
const knownAs = (name: string): string =>
  name.split(' v ').find((party) => !/^(?:The )?(?:State|Union|Government)\b/.test(party)) ?? name;

/** The Supreme Court's own summary of a judgment: the holding first, then the majority's reasons. */
export function judgmentAccount({ text, publishedAt }: Release): Account {
  const { parties = '' } = CASE_LINE.exec(text)?.groups ?? {};
  if (!parties) throw new Error('The judgment summary does not name its case.');
  const [head = '', , decision = '', reasons = ''] = text.split(SECTION_HEADING);
  const name = capitalise(inNameCase(parties.trim()));
  const headnote = head.slice(0, head.indexOf(parties)).trim().replace(/\.$/, '');
  const size = BENCH_SIZE.exec(decision.slice(0, 60))?.[1]?.toLowerCase();
  const lead = `${size ? `A ${size}-judge bench of the` : 'The'} Supreme Court decided ${name} on ${spellDay(publishedAt.slice(0, 10))}.`;

  return {
    title:
      headnote && headnote.length <= LONGEST_HEADNOTE
        ? `Supreme Court: ${withoutDignitaries(inHouseStyle(headnote))}`
        : name,
    lead,
    spareFacts: [lead],
    label: `${knownAs(name)} case (${publishedAt.slice(0, 4)})`,
    skip: NOT_THE_COURTS_VIEW,
    paragraphs: [
      ...sentencesIn(decision).map((text) => ({
        text,
        isListItem: false,
        isKey: HOLDING.test(text),
      })),
      ...reasonsOfTheCourt(decision, reasons).map((text) => ({
        text,
        isListItem: false,
        isBackground: !HOLDING.test(text),
      })),
    ],
  };
}
