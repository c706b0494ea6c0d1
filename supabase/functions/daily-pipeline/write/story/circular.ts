import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { FULL_DATE, inHouseStyle, MONTH } from '../text/house-style.ts';
import { paragraphsOf, proseOf } from '../text/paragraphs.ts';
import { pattern, rewrite, type Rewrite, wordsLike } from '../text/patterns.ts';
import { decapitalise } from '../text/words.ts';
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
  /\b(?:has been|is|was) (?:\w+ )?decided\b|\bexercise of (?:the )?powers\b.*\bissues\b|\b(?:is|are|stands?) (?:being |hereby )?(?:modified|revised|amended)\b/i;
const TAKES_EFFECT = pattern()`\b(?:come|be) (?:in ?to (?:force|effect)|effective|applicable) (?:with effect )?(?:(?:from|on) (${FULL_DATE})|with immediate effect|immediately)`;
const LEGAL_BASIS =
  /exercise of (?:the )?powers.{0,40}?\b[Ss]ection(s? \d[\w()]*(?: ?\(\w+\))*(?:(?:,| and|, and) \d[\w()]*)*) of (?:Chapter \w+ of )?(?:the )?([A-Z][\w ()]+? Act,? \d{4})/;

/** Legal form, and edits that mean nothing without the text that they edit. */
const FORMALITY =
  wordsLike(`please refer, (?:attention|reference) (?:.* )?is (?:\\w+ )?(?:invited|drawn), exercise of (?:the )?powers, shall be called, without prejudice,
  bring .* to the notice, bye-laws, disseminate the (?:same|contents), (?:necessary|appropriate) (?:steps|systems), need to (?:further )?amend, remains? unchanged,
  issued under sections?, para(?:graph)?s? ?\\(?\\d[\\w.]*, (?:sub-)?(?:para(?:graph)?|clause)s? (?:\\(\\w+|\\d[\\w.]*), chapter[ -][\\dIVX]+, the words,
  (?:be|stands?|is|are) (?:inserted|substituted|deleted|omitted|renumbered), published in the gazette, mutatis, same meanings?, (?:circular|directions|provisions|amendments?) (?:shall|will|would) come in ?to`);

/** A footnote runs from its number, alone on a line, to the foot of the page. */
const FOOTNOTES = /^\d\n(?:.+\n){1,8}?(?=Page \d+ of \d+$)/gm;
const FOOTNOTE_MARK = pattern(
  'g',
)`(?<=${MONTH}\s\d\d?,\s\d{4})\d\b|(?<=[a-z]{4})\d(?=[ ,.]\D)| \(link\)`;

const inThirdPerson = (regulator: string): Rewrite[] => [
  [/\b[Ii]t (?:has (?:now )?been|is) decided\b/g, `${regulator} has decided`],
  [/\b[Ii]t is (?:hereby )?(?:advised|clarified|informed|specified|reiterated) that,? /g, ''],
  [
    pattern(
      'g',
    )`,? vide (?:\w+ ){0,2}(?:[Cc]ircular|[Nn]otification|letter) (?:[Nn]o\.? ?)?(?:\S*[/.]\S* ){0,3}dated (${FULL_DATE}),?`,
    ' on $1',
  ],
  [/\b([Tt])(?:his|hese) (?:Amendment )?[Dd]irections\b/g, '$1he directions'],
  [/\b([Tt])his [Cc]ircular\b/g, '$1he circular'],
  [/^[“"](?!.{0,60}[”"])|(?<=\.)[”"]\.?$/g, ''],
];

function openingOf(release: Release, regulator: string, prose: string) {
  const date = spellDay(release.publishedAt.slice(0, 10));
  const { lenders, matter, amends } =
    DIRECTIONS_TITLE.exec(inHouseStyle(release.title))?.groups ?? {};
  const name = release.source.toUpperCase();
  if (!matter) {
    const subject = plainTitle(
      release.title.replace(
        /^(?:Measures? for )?Ease of Doing \w+ ?[–:-] | [–-] Ease of Doing \w+$/i,
        '',
      ),
      prose,
    );
    return {
      title: subject.includes(name) ? subject : `${name}: ${subject}`,
      lead: `On ${date}, ${regulator} issued a circular on “${subject}”.`,
      rules: `${regulator}’s circular on ${decapitalise(subject)}`,
    };
  }
  const lowered = (words: string) =>
    words.replace(/\b[A-Z](?=[a-z])(?!ndia|asel|isan)/g, (letter) => letter.toLowerCase());
  const subject = `${lowered(matter.replace(/^(.+?) ?: ?(.+)/, '$1 ($2)'))}${lenders ? ` for ${lowered(lenders)}` : ''}`;
  return {
    title: `${name} ${amends ? 'amends' : 'issues'} rules on ${subject}`,
    lead: `On ${date}, ${regulator} ${amends ? 'amended its' : 'issued'} directions on ${subject}.`,
    rules: `${regulator}’s ${amends ? 'amendment' : 'rulebook'} on ${subject}`,
    label: `${name} rules on ${subject}`,
  };
}

/** A regulator's circular: what it decides, from when, and under which law. */
export function circularAccount(release: Release): Account {
  const regulator = release.source === 'rbi' ? 'the RBI' : release.source.toUpperCase();
  const [body = ''] = release.text
    .replace(FOOTNOTES, '')
    .replace(FOOTNOTE_MARK, '')
    .split(SIGNATURE);
  const paragraphs = paragraphsOf(body);
  const prose = proseOf(paragraphs);
  const { rules, ...opening } = openingOf(release, regulator, prose);
  const whole = paragraphs.map(({ text }) => text).join('\n');

  // A rule that starts in stages has no one starting date.
  const [start, ...otherStarts] = new Set(
    [...whole.matchAll(pattern('g')`${TAKES_EFFECT}`)].map(([, date]) =>
      date
        ? `takes effect on ${date}`
        : `took effect at once, on ${spellDay(release.publishedAt.slice(0, 10))}`,
    ),
  );
  const [, sections, act] = LEGAL_BASIS.exec(whole) ?? [];
  const particulars = [
    start && otherStarts.length === 0 && `${rules} ${start}.`,
    act && `${rules} draws on its powers under Section${sections} of the ${act}.`,
  ].flatMap((text) => (text ? [{ text, isListItem: false }] : []));

  const decidedAt = paragraphs.findIndex(({ text }) => DECISION.test(text));
  const voice = inThirdPerson(regulator);
  const provisions = paragraphs.map((paragraph, at) => ({
    ...paragraph,
    text: rewrite(paragraph.text, voice),
    isBackground: at < decidedAt,
  }));
  return { ...opening, paragraphs: [...provisions, ...particulars], skip: FORMALITY };
}
