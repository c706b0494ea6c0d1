import type { Story } from '../story/story.ts';
import { wordsLike } from '../text/patterns.ts';
import { STATES } from '../text/places.ts';
import type { Aspect } from './aspects.ts';
import { filled, type Gap, isQuantity, tells } from './blank.ts';
import { caseNameOf } from './cases.ts';
import { sizesIn } from './sizes.ts';

const CEREMONY = wordsLike(
  `organi[sz]ed (?:an?|the|by), Chintan Shivir, workshops?, seminars?, webinars?, conclave, debate, (?:hosted|convened) an?, ceremony, celebrat\\w+, felicitat\\w+, attended, addressed the, (?:keynote|special|inaugural) address,
  participants, delegates, in the presence of, flagged off, sittings, welcomed, reaffirmed, thanked`,
);
const OF_ANOTHER_MEETING = /\b(?:will be held|planned|welcomed)\b|^During /;
/** It leans on a text that the reader of a test does not have. */
const LEANS =
  /\b(?:the above|(?:the|on|of) said|above cases|aforesaid|thereof|para(?:graph)?s? \d|[Aa]nnex\w*|Table\b|\d+\.\d+\.\d+|these )/;

/** Each is read with "_" for the figure. */
const MINOR_FIGURES = [
  // The older of two figures, a part of a total, or one in brackets.
  /(?:\b(?:from|[Oo]ut of|among|[Aa]gainst|of which|including|comprising|compared (?:to|with))(?: \w+){0,2} (?<!(?:effect|force|effective|appl\w+) from )|\([^)]*)_/,
  /_ (?!to |in |for |across )(?:\w+ ){0,2}(?:States|State\/UTs|UTs|Union Territories|districts|countries|Ministries|meetings|sessions|camps|officers|officials|events|pages|programmes|manufacturers|applicants|applications|proposals|MoUs|partners|circulars)\b/i,
  /\b(?:[Aa]s o[nf]|dated) _|^Against [^,]*_|% over _|\b(?:earlier|previously|originally|initially|[Bb]efore \d{4})\b[^_]{0,60}(?<! to )_/,
  /\bits powers under\b|\bsub-(?:section|clause)\b|_ and ₹?\d|\d and _|\bCourt (?:directed|ordered)\b.* (?:within|by) _/,
  /\b(?:component|sub-scheme|campaign|helpline|feature|application|web portal)\b.* launched .*_/,
];
/** Nearly every long-term goal is set for the centenary of independence. */
const GUESSABLE_YEAR = '2047';

export const isTooExact = (gap: Gap): boolean =>
  isQuantity(gap) && /(?:\d[,.]?){4}[1-9]/.test(gap.answer);

/** One State's share of a national story. */
const namesAState = (gapped: string, opening: string): boolean =>
  STATES.some((state) => gapped.includes(state) && !opening.includes(state));

const YEARS_TO_GO_STALE = 4;

/** A level of long ago is there only to be compared with. */
function isBaseline(gap: Gap, { date }: Story): boolean {
  const [, own] = /^(?: [a-z]+){0,2} (?:in|during) (?:FY ?)?(\d{4})/.exec(gap.after) ?? [];
  const [, opening] =
    /^(?:In|Between|During) [^,]*(\d{4})[^,]*,(?!.*\d{4})/.exec(filled(gap, '_')) ?? [];
  return Number(date.slice(-4)) - Number(own ?? opening) > YEARS_TO_GO_STALE;
}

const isOfACourt = (story: Story): boolean =>
  caseNameOf(story) !== undefined || story.title.includes('Supreme Court');

function isMinorFigure(gap: Gap, aspect: Aspect, story: Story): boolean {
  const { answer, kind } = gap;
  const gapped = filled(gap, '_');
  if (MINOR_FIGURES.some((cue) => cue.test(gapped))) return true;
  if (kind === 'date')
    return (
      (story.date.endsWith(answer) && aspect !== 'deadline') ||
      (aspect === 'edition' && tells(story.title, gap)) ||
      answer === GUESSABLE_YEAR
    );
  if (kind === 'provision') return !answer.startsWith('Article') && !isOfACourt(story);
  if (answer === '100%' && aspect === 'target') return true;
  if (aspect !== 'outlay' && isBaseline(gap, story)) return true;
  if (aspect !== 'tally') return false;
  const others = kind === 'count' ? sizesIn(gapped) : [];
  if (isTooExact(gap) || others.some(({ unit }) => unit === 'money')) return true;
  return !tells(story.title, gap) && (others.length > 1 || namesAState(gapped, story.title));
}

export const leansOnOtherText = (text: string): boolean => LEANS.test(text);

/** What an examiner would hardly ask. It only saves a worthwhile topic from being dropped. */
export function isTrivia(gap: Gap, aspect: Aspect, story: Story): boolean {
  const gapped = filled(gap, '_');
  const isCeremony = !story.citation && !/place|edition/.test(aspect) && CEREMONY.test(gapped);
  if (gap.kind === 'edition' && OF_ANOTHER_MEETING.test(gapped)) return true;
  if (isCeremony) return true;
  const isFigure = isQuantity(gap) || gap.kind === 'date' || gap.kind === 'provision';
  const isLocal =
    !story.citation && namesAState(gapped, `${story.title} ${story.sentences[0]?.text}`);
  return isFigure && (isLocal || isMinorFigure(gap, aspect, story));
}
