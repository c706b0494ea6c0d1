import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { paragraphsOf } from '../text/paragraphs.ts';
import { rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { splitSentences } from '../text/sentences.ts';
import { capitalise, decapitalise, isSmallWord } from '../text/words.ts';
import type { Account } from './account.ts';

const SECTION_HEADING =
  /Factual Background\s?:|Decision of the (?:Supreme )?Court\s?:|Reasons? for the Decision\s?:|Prepared by/;
const CASE_LINE = /^(?<parties>[^a-z\n]{2,200}? V\.? [^a-z\n]{2,200}?)\s?\d{4} INSC \d+/m;
const BENCH_SIZES = 'single two three four five six seven eight nine'.split(' ');
const LONGEST_HEADNOTE = 110;

export const isJudgmentSummary = ({ text }: Release): boolean =>
  CASE_LINE.test(text) && text.split(SECTION_HEADING).length > 3;

/** One judge's opinion may be a dissent, and an argument or a lower court's view is not the law. */
const NOT_THE_COURTS_VIEW = wordsLike(
  `Justices? [A-Z]\\w*, authored, dissent(?:ing|ed), minority (?:opinion|view|judge?ment), argued, contended, prayed, claimed, alleged, (?:High|[Tt]rial) Court (?:had )?(?:held|found|ruled|observed), submitted that`,
  '',
);
const SEPARATE_OPINION =
  /\b(?:dissent(?:ing|ed)|(?:his|her|the|in) dissent|minority (?:opinion|view|judge?ment)|(?:separate|concurring) opinion)|Opinion (?:of|by) Justice/i;

const RUN_IN_HEADING =
  /(?<=[a-z)’”?\d]|[A-Z]{3})(?=(?:The|In|(?<![\dA-Z])A|It|While|Under|Justice|Chief Justice) [A-Za-z])/g;
const PLAIN_COURT: Rewrite[] = [
  [
    /^(?:The|A|This) (?:Division|Constitution|\w+[ -]Judges?(?: Constitution)?) Bench (?:\([\w -]+\) )?(?:of the Supreme Court ?)?(?!of)/i,
    'The Court ',
  ],
  [/(?<=Court) (?:accordingly|further|therefore|thus|then)\b/g, ''],
  [/\b([Tt])he Supreme Court(?! of| Rules)/g, '$1he Court'],
  [/ ?\(\d{4} INSC \d+\)| of India(?<=Constitution of India)/g, ''],
  [/(?<=\))(?=\([A-Z][a-z])/g, ' '],
  [/ ,/g, ','],
];

const inNameCase = (parties: string): string =>
  parties
    .toLowerCase()
    .replace(/ @ .*?(?= v\.? |$)| \.(?= )| (?:&|and) (?:ors|anr)\b\.?/g, '')
    .replace(/[a-z]+/g, (word) =>
      isSmallWord(word) && word !== 'a'
        ? word
        : /[aeiouy]|^md$/.test(word)
          ? capitalise(word)
          : word.toUpperCase(),
    )
    .replace(/ V\.? (?:the )?(?!.* V\.? )/, ' v ');

const HOLDING =
  /\bCourt (?:\w+ ){0,2}(?:\w+ed|held|found|struck|upheld|set aside|laid)\b|\b(?:Article|Section)s? \d/;

const sentencesIn = (section: string): string[] =>
  paragraphsOf(section.replace(RUN_IN_HEADING, '\n\n•'))
    .flatMap(({ text }) => splitSentences(text))
    .map((sentence) => rewrite(sentence, PLAIN_COURT));

/** A case goes by the name of its private party. */
const knownAs = (name: string): string =>
  name.split(' v ').find((party) => !/^(?:The )?(?:State|Union|Government)\b/.test(party)) ?? name;

/** The Supreme Court's own summary of a judgment: the holding first, then the majority's reasons. */
export function judgmentAccount({ text, publishedAt }: Release): Account {
  const { parties = '' } = CASE_LINE.exec(text)?.groups ?? {};
  const [head = '', , decision = '', reasons = ''] = text.split(SECTION_HEADING);
  const name = capitalise(inNameCase(parties));
  const headnote = head.slice(0, head.indexOf(parties)).trim().replace(/\.$/, '');
  const size = BENCH_SIZES[(head.split(/Question/)[0]?.match(/Justice [A-Z(]/g)?.length ?? 0) - 1];
  const [majorityReasons = ''] = /split verdict/i.test(decision)
    ? []
    : reasons.split(SEPARATE_OPINION);
  const lead = `${size ? `A ${size}-judge bench of the` : 'The'} Supreme Court decided ${name} on ${spellDay(publishedAt.slice(0, 10))}.`;

  return {
    title:
      headnote && headnote.length <= LONGEST_HEADNOTE
        ? `Supreme Court: ${decapitalise(headnote)}`
        : name,
    lead,
    spareFact: lead,
    label: `${knownAs(name)} case (${publishedAt.slice(0, 4)})`,
    skip: NOT_THE_COURTS_VIEW,
    paragraphs: [
      ...sentencesIn(decision).map((text) => ({
        text,
        isListItem: false,
        isKey: HOLDING.test(text),
      })),
      ...sentencesIn(majorityReasons).map((text) => ({
        text,
        isListItem: false,
        isBackground: !HOLDING.test(text),
      })),
    ],
  };
}
