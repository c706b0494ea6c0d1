import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { FULL_DATE, inHouseStyle, MONTH } from '../text/house-style.ts';
import { paragraphsOf, proseOf } from '../text/paragraphs.ts';
import { pattern, rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { splitSentences } from '../text/sentences.ts';
import type { Account } from './account.ts';
import { plainTitle } from './title.ts';

export const isCircular = ({ text }: Release): boolean =>
  /^(?:(?:MASTER )?CIRCULAR$|(?:RBI|SEBI|HO|NB)\/\S+\/|(?:Madam|Dear Sir)\b)/m.test(
    text.slice(0, 1500),
  );

const DIRECTIONS_TITLE =
  /Reserve Bank of India ?[([](?:(?<lenders>[^–]+?(?:Banks|Companies|Institutions|Dealers)) ?[–-] ?)?(?<matter>.+?)[)\]][ –-]*(?<amends>(?:\w+ )?\(?Amendment\)? )?(?:Directions|Guidelines)/;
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
)`(?<=(?:[Cc]ircular|[Dd]irections?|[Aa]mendments?|provisions|instructions|[Gg]uidelines) (?:shall|will|would) )\b(?:come|be) (?:in ?to (?:force|effect)|effective|applicable) (?:with effect )?(?:(?:from|on) (${FULL_DATE})|with immediate effect|immediately)`;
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
  (?:be|stands?|is|are) (?:inserted|substituted|deleted|omitted|renumbered), published in the gazette, mutatis, (?:all )?other (?:provisions|instructions|terms), therein, ongoing basis, here ?under, explanation, illustration, (?:shall )?means?, websites?, representations?, requested, same meanings?, (?:circular|directions|provisions|amendments?) (?:shall|will|would) come in ?to`);

/** A footnote runs from its number, alone on a line, to the foot of the page. */
const FOOTNOTES = /^\d\n(?:.+\n){1,8}?(?=Page \d+ of \d+$)/gm;
const FOOTNOTE_MARK = pattern(
  'g',
)`(?<=${MONTH}\s\d\d?,\s\d{4})\d\b|(?<=[a-z]{4})\d(?=[ ,.]\D)| \(link\)`;

const inThirdPerson = (regulator: string): Rewrite[] => [
  [/\b[Ii]t (?:has (?:now )?been|is) decided\b/g, `${regulator} has decided`],
  [/\b[Ii]t is (?:hereby )?(?:advised|clarified|informed|specified|reiterated) that,? /g, ''],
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

const EASE_OF_DOING =
  /^(?:Measures? for )?Ease of Doing \w+(?: \(\w+\))? ?[–:-] ?| [–-] Ease of Doing \w+$/i;
const LONGEST_LABEL_WORDS = 8;

const TITLE_FRAME =
  /^(?:Measures for|Review of(?: provisions relating to)?|Extension of timelines? for(?: implementation of)?) /i;

const lowered = (words: string): string =>
  words.replace(/\b(?!India|Basel|Kisan)[A-Z][a-z]+\b/g, (word) => word.toLowerCase());

/** As much of a long subject as makes a label, ending where a phrase ends. */
function topicOf(subject: string): string {
  const phrases = subject
    .replace(TITLE_FRAME, '')
    .split(/(?= (?:[–-]|to|for|under|in|by|through|other than) |: )/);
  return phrases.reduce((topic, phrase, at) =>
    countWords(phrases.slice(0, at + 1).join('')) <= LONGEST_LABEL_WORDS &&
    !/ to be |ed$/.test(phrases.slice(1, at + 1).join(''))
      ? topic + phrase
      : topic,
  );
}

function openingOf(release: Release, regulator: string, prose: string) {
  const [year, date] = [
    release.publishedAt.slice(0, 4),
    spellDay(release.publishedAt.slice(0, 10)),
  ];
  const { lenders, matter, amends } =
    DIRECTIONS_TITLE.exec(inHouseStyle(release.title))?.groups ?? {};
  const name = release.source.toUpperCase();
  const shortLabel = `${name}${lenders ? `, for ${lowered(lenders)}` : ''} (${date.replace(/^\d+ /, '')})`;
  if (!matter) {
    const subject = plainTitle(
      release.title.replace(EASE_OF_DOING, '').replace(/ (?:dated|read with) .*|[“”]/g, ''),
      prose,
    );
    return {
      title: subject.startsWith(name) ? subject : `${name}: ${subject}`,
      lead: `On ${date}, ${regulator} issued a circular on “${subject}”.`,
      label: `${topicOf(subject)} (${name}, ${year})`,
      shortLabel,
      rule: 'The circular',
    };
  }
  const subject = lowered(
    matter.replace(/^(.+?) ?: ?(.+)/, '$2 in $1').replace(/^Miscellaneous$/, '$& matters'),
  );
  const scope = lenders ? ` for ${lowered(lenders)}` : '';
  return {
    title: `${name} ${amends ? 'amends' : 'issues'} rules${scope} on ${subject}`,
    lead: `On ${date}, ${regulator} ${amends ? 'amended its' : 'issued'} directions${scope} on ${subject}.`,
    label: `${subject}${scope.replace(' for', ',')} (${name}, ${year})`,
    shortLabel,
    rule: amends ? 'The change' : 'The rulebook',
  };
}

/** When the rule starts and which law it rests on, in plain words. */
function particularsOf(text: string, rule: string, regulator: string): string[] {
  const starts = [...text.matchAll(TAKES_EFFECT)].map(([, date]) =>
    date ? `takes effect on ${date}` : 'took effect at once',
  );
  // A rule that starts in stages has no one starting date.
  const [start, ...laterStages] = new Set(starts);
  const [, sections, act] = LEGAL_BASIS.exec(text) ?? [];
  return [
    ...(start && laterStages.length === 0 ? [`${rule} ${start}.`] : []),
    ...(act
      ? [
          `${regulator} used its powers under Section${/,|and/.test(sections ?? '') ? 's' : ''} ${sections} of the ${act}.`,
        ]
      : []),
  ];
}

/** A regulator's circular: what it decides, from when, and under which law. */
export function circularAccount(release: Release): Account {
  const regulator = release.source === 'rbi' ? 'the RBI' : release.source.toUpperCase();
  const [body = ''] = release.text
    .replace(FOOTNOTES, '')
    .replace(FOOTNOTE_MARK, '')
    .split(SIGNATURE);
  const paragraphs = paragraphsOf(body);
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
    // The old rule is left out, but holds its place so that nothing seems to follow from the wrong sentence.
    return {
      text: isBackground && OLD_RULE.test(text) ? '…' : rewrite(text, voice),
      isListItem,
      isBackground,
      isKey: at === decidedAt || (at === decidedAt + 1 && sentences[decidedAt]?.text.endsWith(':')),
    };
  });
  const particulars = particularsOf(paragraphs.map(({ text }) => text).join('\n'), rule, regulator);
  return {
    ...opening,
    spareFact: opening.lead,
    paragraphs: [...provisions, ...particulars.map((text) => ({ text, isListItem: false }))],
    skip: FORMALITY,
    jargon: JARGON.filter(
      ([short]) => !short.startsWith('CI') || /credit information/i.test(release.title),
    ),
  };
}
