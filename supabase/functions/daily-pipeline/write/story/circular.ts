import type { Release } from '../../types.ts';
import { FULL_DATE, MONTH } from '../text/house-style.ts';
import { withWholeListItems } from '../text/lists.ts';
import { paragraphsOf, proseOf } from '../text/paragraphs.ts';
import { pattern, rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { splitSentences } from '../text/split.ts';
import { capitalise } from '../text/words.ts';
import type { Account } from './account.ts';
import { openingOf } from './circular-opening.ts';

export const isCircular = ({ text }: Release): boolean =>
  /^(?:(?:MASTER )?CIRCULAR$|(?:RBI|SEBI|HO|NB)\/\S+\/|(?:Madam|Dear Sir)\b)/m.test(
    text.slice(0, 1500),
  );

const SIGNATURE = /^Yours (?:faithfully|sincerely)|^\(?(?:Chief |Deputy )?General Manager/im;
const DECISION =
  /\b(?:has(?: now)? been|is) (?:\w+ )?decided\b|\bexercise of (?:the )?powers\b.*\bissues\b|\b(?:is|are|stands?) (?:being |hereby )?(?:modified|revised|amended)\b/i;
const OPENS_OLD_WORDING =
  /\b(?:deleted|omitted|repealed|withdrawn|reads? as (?:under|follows))\W*:$/;
const OLD_RULE = wordsLike(
  '\\d+(?<!(?:19|20)\\d\\d)(?! [A-Z]), one, two, three, six, required?, requires, can, may, shall, must, currently, existing',
);
const TAKES_EFFECT = pattern(
  'g',
)`(?<=(?:[Cc]ircular|[Dd]irections?|[Aa]mendments?|provisions|instructions|[Gg]uidelines) (?:shall|will|would) )\b(?:come|be) (?:in ?to (?:force|effect)|effective|applicable) (?:with effect )?(?:(?:from|on) (${FULL_DATE})|with immediate effect|immediately|from the date of (?:its )?issu)`;
const LEGAL_BASIS =
  /(?:exercise of (?:the )?powers|issued under).{0,40}?\b[Ss]ections? (\d+[A-Z]*(?: ?\(\w+\))*(?:(?:,| and|, and) \d[\w()]*)*)(?: read with [^,]{1,30}?)? of (?:Chapter \w+ of )?(?:the )?([A-Z][\w ()]{1,60}? Act,? \d{4})/;
/** A circular recites the old rule in the present or past tense, and gives the new one as an order. */
const ORDERS = wordsLike(
  'shall, will, must, may, should, decided, stands?, now, henceforth, (?:is|are) (?:being|advised|permitted|directed), has (?:issued|notified|approved)',
);

/** Legal form, and edits that mean nothing without the text that they edit. */
const FORMALITY =
  wordsLike(`please refer, (?:attention|reference) (?:.* )?is (?:\\w+ )?(?:invited|drawn), exercise of (?:the )?powers, shall be called, without prejudice,
  bring .* to the notice, bye-laws, disseminate the (?:same|contents), (?:necessary|appropriate) (?:steps|systems), need to (?:further )?amend, remains? unchanged,
  issued under sections?, para(?:graph)?s? ?\\(?\\d[\\w.]*, (?:sub-)?(?:para(?:graph)?|clause)s? (?:\\(\\w+|\\d[\\w.]*), chapter[ -][\\dIVX]+, the words,
  (?:be|stands?|is|are) (?:inserted|substituted|deleted|omitted|renumbered), published in the gazette, mutatis, unless the context, directions shall be applicable to, as per the (?:extant|existing), as hitherto, issue (?:\\w+ ){1,2}guidelines, (?:be|are) (?:communicated|conveyed|forwarded|uploaded), captioned, (?:all )?other (?:provisions|instructions|terms), therein, ongoing basis, here ?under, explanation, illustration, (?:shall )?means?, websites?, (?:has|have) (?:received|requested), competent authority, same meanings?, (?:circular|directions|provisions|amendments?) (?:shall|will|would) come in ?to`);

/** A footnote runs from its number, alone on a line, to the foot of the page. */
const FOOTNOTES = /^\d\n(?:.+\n){1,8}?(?=Page \d+ of \d+$)/gm;
const FOOTNOTE_MARK = pattern(
  'g',
)`(?<=${MONTH}\s\d\d?,\s\d{4})\d\b|(?<=[a-z]{4})\d(?=[ ,.]\D)| \(link\)`;

const inThirdPerson = (regulator: string): Rewrite[] => [
  [/\b[Ii]t (?:has (?:now )?been|is) decided\b/g, `${regulator} has decided`],
  [/\b[Ii]t is (?:hereby )?(?:advised|clarified|informed|specified|reiterated) that,? /g, ''],
  [/, as (?:prescribed|specified|provided) (?:under|in) (?:the )?[Pp]ara[^,]{1,90},/g, ''],
  [/\b([Tt])(?:his|hese) (?:Amendment )?[Dd]irections\b/g, '$1he directions'],
  [/\b([Tt])his [Cc]ircular\b/g, '$1he circular'],
  [/^[“"](?!.{0,60}[”"])|(?<=\.)[”"]\.?$/g, ''],
];

/** Short forms that regulators use without spelling them out. */
const JARGON =
  `AD: Authorised Dealer; AIF: Alternative Investment Fund; AIFI: All India Financial Institution; AMC: Asset Management Company;
  ANBC: Adjusted Net Bank Credit; PSL: priority sector lending; PSLC: Priority Sector Lending Certificate; ARC: Asset Reconstruction Company; CI: credit institution; CIC: credit information company; CRAR: capital to risk-weighted assets ratio;
  CRR: Cash Reserve Ratio; DCCB: District Central Co-operative Bank; FPI: Foreign Portfolio Investor; LAB: Local Area Bank;
  NPA: non-performing asset; RE: regulated entity; RRB: Regional Rural Bank; SFB: Small Finance Bank; SLR: Statutory Liquidity Ratio;
  StCB: State Co-operative Bank; UCB: Urban Co-operative Bank`
    .split(/;\s+/)
    .map((entry) => entry.split(': '))
    .flatMap(([short = '', name = '']): [string, string][] => [
      [short, name],
      [`${short}s`, `${name.replace(/y$/, 'ie')}s`],
    ]);

/** Undefined for a rule that starts in stages, which has no one starting date. */
function startOf(text: string): string | undefined {
  const starts = [...text.matchAll(TAKES_EFFECT)].map(([, date]) =>
    date ? `takes effect on ${date}` : 'took effect at once',
  );
  return new Set(starts).size === 1 ? starts[0] : undefined;
}

function legalBasisOf(text: string): string | undefined {
  const [, sections, act] = LEGAL_BASIS.exec(text) ?? [];
  return (
    sections &&
    `Section${/,|and/.test(sections) ? 's' : ''} ${sections.replace(' (', '(')} of the ${act}`
  );
}

/** A regulator's circular: what it decides, from when, and under which law. */
export function circularAccount(release: Release): Account {
  const regulator = release.source === 'rbi' ? 'the RBI' : release.source.toUpperCase();
  const [body = ''] = release.text
    .replace(FOOTNOTES, '')
    .replace(FOOTNOTE_MARK, '')
    .split(SIGNATURE);
  const paragraphs = withWholeListItems(paragraphsOf(body));
  const { rule, ...opening } = openingOf(release, regulator, proseOf(paragraphs));
  const sentences = paragraphs
    .filter((_, at) => !OPENS_OLD_WORDING.test(paragraphs[at - 1]?.text ?? ''))
    .flatMap(({ text, isListItem }) =>
      splitSentences(text).map((sentence, at) => ({
        text: sentence,
        isListItem: isListItem || at > 0,
      })),
    );
  const decidedAt = sentences.findIndex(({ text }) => DECISION.test(text));
  const voice = inThirdPerson(regulator);
  const provisions = sentences.map(({ text, isListItem }, at) => {
    const isBackground = at < decidedAt || !ORDERS.test(text);
    const hasException = /^(?:However|Provided)\b/.test(sentences[at + 1]?.text ?? '');
    const qualified = hasException ? text.replace(/[.:]$/, ', subject to a proviso.') : text;
    // The old rule is left out, but holds its place so that nothing seems to follow from the wrong sentence.
    return {
      text: isBackground && OLD_RULE.test(text) ? '…' : rewrite(qualified, voice),
      isListItem,
      isBackground,
      isKey: at === decidedAt || (at === decidedAt + 1 && sentences[decidedAt]?.text.endsWith(':')),
    };
  });
  const whole = paragraphs.map(({ text }) => text).join('\n');
  const [start, basis] = [startOf(whole), legalBasisOf(whole)];
  const commencement = start
    ? [{ text: `${rule} ${start}.`, isListItem: false, isBackground: !/\d/.test(start) }]
    : [];
  return {
    ...opening,
    spareFacts: [
      ...(basis ? [`${capitalise(opening.label)}: ${rule} is made under ${basis}.`] : []),
      opening.lead,
    ],
    paragraphs: [...provisions, ...commencement],
    skip: FORMALITY,
    jargon: JARGON.filter(
      ([short]) => !short.startsWith('CI') || /credit information/i.test(release.title),
    ),
  };
}
