import { countWords } from '../../../_shared/study/layers.ts';
import type { Release } from '../../types.ts';
import { withShortListsJoined, withWholeListItems } from '../text/lists.ts';
import { withNotesAsProse } from '../text/notes.ts';
import { isHeading, type Paragraph, paragraphsOf, proseOf } from '../text/paragraphs.ts';
import { countMatches, rewrite } from '../text/patterns.ts';
import { capitalise, decapitalise } from '../text/words.ts';
import type { Account, Role } from './account.ts';
import { wordingFor } from './press-wording.ts';
import { plainTitle } from './title.ts';
import { visitOutcomesAsProse } from './visit-outcomes.ts';

const SIGN_OFF =
  /^\*{3}|^\[?(?:This|The above|The(?= information)) (?:information )?was (?:given|stated|informed|provided|shared|submitted)\b|^(?:Annexure\b.{0,8}|References:?)$/i;

const LONGEST_SUBJECT_WORDS = 7;

const HEADER_ROW =
  /^(?:S[lr]?\. ?No\b|(?:(?:[A-Z(][\w()/-]*|No\.|of|and|&|\/) ){3,}(?:(?<=(?:\S+ ){5})(?:The|An?)|1\.?) )/;
const CELL_JOINT = /[a-z\d)%] (?:The|This|These|It|In|Under|No|Any) [a-z]/g;
const TWO_LAWS_SIDE_BY_SIDE = /^(?:[^.]{0,150}?\b(?:Act|Bill|Code|Rules),? \d{4} (?=[A-Z])){2}/;

/** A table run into one line can't be read safely: its columns may set the old rule beside the new, or a myth beside the truth. */
const isFlattenedTable = (paragraph: string): boolean =>
  paragraph.includes(' | ') ||
  HEADER_ROW.test(paragraph) ||
  TWO_LAWS_SIDE_BY_SIDE.test(paragraph) ||
  countMatches(paragraph, CELL_JOINT) > 1 ||
  /\b(?:Earlier|Before|BEFORE|Existing|Old)\b[^.]{0,40}\b(?:Now|After|AFTER|Revised|Proposed|New)\b/.test(
    paragraph.slice(0, 150),
  );

const REBUTTED =
  /^(?:\w+ )?(?:Claim|Myth|Allegation|Misconception|Rumou?r|Concern|Fiction)s?\b ?#?\d*\s?(?:[:.–-]|$)/i;
/** A post is given in quotes, over several paragraphs, and then again cut short. */
const POST = /(?<=\bon X\b[^“]{0,60}[:;]\s*)“[^”]{0,3000}”|^.*…(?:\s*(?:https?:|pic\.).*)?$/gm;
const FOOTNOTE_MARK = /(?<!\b10)\^\d{1,2}\b/g;
const ASKED_IN_PARLIAMENT = /^(?:whether|if so|the (?:details|salient|steps|number|reasons))\b/;

/** Words that a release quotes only to deny or to answer them. */
const isNotItsOwn = ({ text }: Paragraph, at: number, all: Paragraph[]): boolean =>
  REBUTTED.test(text) ||
  ASKED_IN_PARLIAMENT.test(text) ||
  all[at - 1]?.text.replace(REBUTTED, '') === '';

const SECTION_CUES: [Role | undefined, RegExp][] = [
  [undefined, /^(?:Conclusion|(?:The )?(?:Road|Way) (?:Ahead|Forward)|Looking Ahead)/i],
  [
    'provisions',
    /\b(?:key|salient|main|major|important) (?:\w+ )?(?:provisions|features|changes|revisions|amendments|terms|recommendations|decisions|outcomes)\b/i,
  ],
  [
    'reasons',
    /^(?:Why|Background|Rationale|Significance|(?:The )?Need|(?:Expected |Major )?(?:Impact|Benefits))\b/i,
  ],
];

/** Marks each paragraph with the role that the last telling heading gave it. */
function withRoles(paragraphs: Paragraph[]): Account['paragraphs'] {
  let role: Role | undefined;
  return paragraphs.map((paragraph) => {
    const { text } = paragraph;
    const marked = { ...paragraph, role };
    const section = SECTION_CUES.find(([, cue]) => cue.test(text));
    if (section && (isHeading(text) || text.endsWith(':'))) [role] = section;
    return marked;
  });
}

/** A standing committee's release is headed by the report's number, and gives its subject only in the text. */
function committeeReportIn({ title, text, publishedAt }: Release, prose: string) {
  const quoted =
    /\bReport,? (?:on|titled) (?:the [Ss]ubject,? )?[‘“"']([^”"]{10,200}?)[’”"'](?!s)/.exec(
      text.replace(/\s+/g, ' '),
    )?.[1];
  if (!quoted || !/Standing Committee/i.test(title)) return undefined;
  const subject = decapitalise(
    plainTitle(
      quoted.replace(/^Review of (?:the )?/i, '').replace(/(?<=.{20})(?:[:,] | [–-] ).*/, ''),
      prose,
    ),
  );
  return {
    title: `Standing Committee reports on ${subject}`,
    label: `Standing Committee${countWords(subject) <= LONGEST_SUBJECT_WORDS ? ` report on ${subject}` : ' report'} (${publishedAt.slice(0, 4)})`,
  };
}

export function pressReleaseAccount(release: Release): Account {
  const { title, text, issuer, source } = release;
  const wording = wordingFor(release);
  const body = visitOutcomesAsProse(release) ?? text.replace(POST, '').replace(FOOTNOTE_MARK, '');
  const all = withNotesAsProse(withShortListsJoined(withWholeListItems(paragraphsOf(body))));
  const end = all.findIndex((paragraph, at) => at > 2 && SIGN_OFF.test(paragraph.text));
  const paragraphs = all
    .slice(0, end < 0 ? undefined : end)
    .filter(
      (paragraph, at) => !isFlattenedTable(paragraph.text) && !isNotItsOwn(paragraph, at, all),
    )
    .map((paragraph) => ({
      ...paragraph,
      text: rewrite(paragraph.text, wording),
    }));
  const prose = proseOf(paragraphs);
  const plain = plainTitle(title, prose);
  const first = paragraphs[0]?.text ?? '';
  // A title may be nothing but a short form, or an office that many bodies have.
  return {
    title: /[a-z]/.test(plain)
      ? plain.replace(/^(?=Governor’s)/, `${source.toUpperCase()} `)
      : `${issuer}: ${plain}`,
    subtitle: isHeading(first) ? plainTitle(first, prose) : undefined,
    paragraphs: withRoles(paragraphs),
    ...committeeReportIn(release, prose),
  };
}

/** The House of Parliament that a release answers, if it is a reply. */
export function houseOf({ text }: Release): string | undefined {
  const house = /\b(?:repl(?:y|ying|ied)|informed)\b[^.]{0,60}?\b(Lok|Rajya)\s*Sabha/i.exec(
    text.replace(/the(?=Lok|Rajya)/g, ''),
  )?.[1];
  return house && `${capitalise(house.toLowerCase())} Sabha`;
}
