import { countWords } from '../../_shared/study/layers.ts';
import type { Release } from '../types.ts';
import { tally } from '../words.ts';
import { countMatches, pattern, wordsLike } from '../write/text/patterns.ts';
import { isReply } from './cues.ts';
import { FLAGSHIPS } from './flagships.ts';

export const OPENING_CHARACTERS = 3000;
export const LEAD_CHARACTERS = 500;

const STATES = wordsLike(
  `(?:andhra|arunachal|himachal|madhya|uttar) pradesh, assam, bihar, chhattisgarh, goa, gujarat, haryana,
  jharkhand, karnataka, keralam?, maharashtra, manipur, meghalaya, mizoram, nagaland, odisha, punjab,
  rajasthan, sikkim, tamil nadu, telangana, tripura, uttarakhand, west bengal, jammu, ladakh,
  puducherry, andaman, lakshadweep`,
  'gi',
);

/** A pattern, and the number of matches from which a text is full of it. */
type Traits = Record<string, [pattern: RegExp, full: number]>;

const OF_TITLE: Traits = {
  titleLength: [/\S+/g, 25],
  titleFigure: [/\d/, 1],
  titlePerson: [wordsLike(`shri, smt, dr, minister, president, speaker, mantri`), 1],
  titleState: [STATES, 1],
  titleFlagship: [FLAGSHIPS, 1],
};
const OF_LEAD: Traits = {
  leadFlagships: [FLAGSHIPS, 2],
  leadLaws: [wordsLike(`act, rules, code, bill, regulations, sanhita`), 3],
  leadDecision: [wordsLike(`signed, notified, approved, passed, released`), 2],
  leadDistrict: [wordsLike(`district, constituency`), 2],
};
const OF_OPENING: Traits = {
  figures: [/\d[\d,.]*/g, 40],
  amounts: [/\d\s*(?:crore|lakh|billion|million|%|per\s?cent)/gi, 10],
  largeAmounts: [wordsLike(`lakh crore, billion, trillion`), 3],
  provisions: [/\b(?:act|rules|code|bill),? (?:19|20)\d\d|\b(?:section|article) \d/gi, 5],
  courts: [wordsLike(`(?:supreme|high) courts?, judge?ments?, tribunals?`), 4],
  schemes: [wordsLike(`yojana, mission, scheme, abhiyaa?n`), 8],
  schemeDesign: [
    wordsLike(`outlay, launched (?:in|on), centrally sponsored, central sector, aims? (?:to|at),
      objectives?`),
    5,
  ],
  nationwide: [wordsLike(`across the country, nationwide, all states, national, indian?`), 10],
  quoted: [wordsLike(`said, he, she`), 8],
  exhortation: [
    wordsLike(`emphasi[sz]ed, highlighted, underscored, stressed, noted, urged, added, reiterated`),
    8,
  ],
  guests: [wordsLike(`shri, smt, dr, secretary, director`), 10],
  proceedings: [
    wordsLike(`participa\\w+, attended, occasion, dignitaries, events?, sessions?, ceremony,
      delegat\\w+, stakeholders?`),
    8,
  ],
};

const measure = (text: string, traits: Traits) =>
  Object.fromEntries(
    Object.entries(traits).map(([name, [pattern, full]]) => [
      name,
      Math.min(1, countMatches(text, pattern) / full),
    ]),
  );

/** 1 when a text keeps naming one State and no other. */
function focusOnOneState(text: string): number {
  const mentions = text.toLowerCase().match(STATES) ?? [];
  const most = Math.max(0, ...tally(mentions).values());
  return most && (Math.min(1, most / 3) * most) / mentions.length;
}

const OF_ONE_PLACE = pattern('i')`\b(?:in|of|for|to|across) ${STATES}|\b(?:district|constituency)$`;

/** A long reply is cut off before the line that calls it one, but its title is a bare label. */
const isCutReply = ({ title, text }: Release) => text.length > 10_000 && countWords(title) <= 7;

/** A reply that gives one State's or district's figures. */
export const isLocalReply = (release: Release): boolean =>
  OF_ONE_PLACE.test(release.title) && (isReply(release) || isCutReply(release));

/** What sort of text a release is, whatever its subject. Each measure is from 0 to 1. */
export function shapeOf(release: Release): Record<string, number | boolean> {
  const { title, issuer, text } = release;
  const opening = text.slice(0, OPENING_CHARACTERS).replace(/\s+/g, ' ');
  const reply = isReply(release);
  const oneState = focusOnOneState(`${title} ${opening.slice(0, OPENING_CHARACTERS / 2)}`);
  return {
    reply,
    oneState,
    replyOnOneState: reply && oneState,
    replyOnFlagship: reply && FLAGSHIPS.test(title),
    // PIB's explainers of a policy in the news name no ministry.
    explainer: /^(?:pib|press information bureau|$)/i.test(issuer),
    length: Math.min(1, text.length / 4000),
    long: Math.min(1, text.length / 12_000),
    ...measure(title, OF_TITLE),
    ...measure(opening.slice(0, LEAD_CHARACTERS), OF_LEAD),
    ...measure(opening, OF_OPENING),
  };
}
