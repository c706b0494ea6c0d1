import { claimsMissingFrom } from '../../check/claims.ts';
import { figuresMissingFrom } from '../../check/figures.ts';
import type { Release } from '../../types.ts';
import type { Abbreviations } from '../text/abbreviations.ts';
import { headlineHasVerb } from '../text/grammar.ts';
import { spellNumericDates } from '../text/house-style.ts';
import { mentions } from '../text/patterns.ts';
import { isHeading, runInHeadingOf } from '../text/paragraphs.ts';
import { inPlainVoice, reportedClaim, speakerIn } from '../text/plain-voice.ts';
import { withRealDates } from '../text/real-dates.ts';
import { splitSentences } from '../text/split.ts';
import { isUsable } from '../text/unusable.ts';
import { decapitalise, isFunctionWord, keywords, shareIn } from '../text/words.ts';
import type { Account, Role } from './account.ts';
import { afterReading, atNewParagraph, type Context, schemeOf, withNames } from './context.ts';
import { isSameName, type Name, namesIn, PROPER_NAME } from './names.ts';
import { houseOf } from './press-release.ts';
import { leansOnPrevious } from './references.ts';
import { borrowsScope } from './scope.ts';

export interface PlainSentence {
  /** As it reads straight after the sentence before it. */
  inContext: string;
  /** With names in place of "the scheme" and the like, where they are certain. */
  text: string;
  /** Its place among all the release's sentences, usable or not. */
  place: number;
  leansOnPrevious: boolean;
  /** The scheme that surely covers it. Null when some scheme may, but it is not sure which. */
  scheme: Name | null | undefined;
  opensParagraph: boolean;
  /** The nearest heading above it. */
  heading: string;
  /** The sentences before it in its paragraph, or the paragraph before if it opens one. */
  before: string;
  /** The next sentence turns against it, so it may not be the whole truth. */
  isQualified: boolean;
  /** In a list or under a heading, either of which may limit what it applies to. */
  isListItem: boolean;
  isBackground?: boolean;
  isKey?: boolean;
  role?: Role;
  /** From a speech, where most sentences are opinion. */
  isSpoken: boolean;
}

const CAPTION = /^(?:Fig(?:ure)?|Note|Source|Table|Photo|Image)\b/;
/** "This agreement" is the one that the release opens with. */
const THIS_THING = /\b([Tt])his (?!year|month|week|regard)([A-Za-z]+)\b/;
const RECENTLY = /(?<=\bha(?:s|ve)) recently\b/;
/** A law told as in force, without the next words that say it fell, would be false. */
const UNDOES =
  /^ (?:However|But|Subsequently|Later)\b.{0,250}\b(?:struck down|unconstitutional|quashed|set aside|stayed|withdrawn|repealed|discontinued|lapsed)/;
const QUALIFIES = /^ (?:However|But|Nevertheless)\b/;
const THEM_WITHOUT_A_PLURAL = /^(?:(?!\w+s\b|people|women|children)\S+ ){1,10}them\b/;
const ONE_OF_SEVERAL_REFORMS = /^Under the (?:new )?reform,|^The existing (?:\w+ ){0,2}system /;
const LONGEST_SENTENCE_CHARACTERS = 1000;

/** The names in the title, or else the one scheme that a release opens with. */
function subjectsOf({ title, paragraphs }: Account, abbreviations: Abbreviations): Name[] {
  const isInTitle = (name = '') => shareIn(keywords(name), keywords(title)) >= 0.6;
  const opening = paragraphs.filter(({ text }) => /[.:]$/.test(text)).slice(0, 3);
  const names = opening.flatMap(({ text }) => namesIn(text, abbreviations));
  const ofTitle = names
    .filter(({ text }) => isInTitle(text) || isInTitle(abbreviations.get(text)))
    .sort((a, b) => a.text.length - b.text.length);
  const isScheme = ({ kind }: Name) => kind === 'Scheme';
  const [firstSentence = ''] = splitSentences(opening[0]?.text ?? '');
  const first = namesIn(firstSentence, abbreviations).find(isScheme);
  const isAlone = first && names.filter(isScheme).every((other) => isSameName(other, first));
  return ofTitle.length === 0 && isAlone && !headlineHasVerb(title) ? [first] : ofTitle;
}

/** Stricter than the topic checks, as the day of a date must be in the release as a numeral too. */
function faithfulTo(release: Release): (text: string) => boolean {
  const missingNumerals = figuresMissingFrom(
    `${release.title} | ${release.text} | ${release.publishedAt.slice(0, 10)}`,
  );
  const missingClaims = claimsMissingFrom([release]);
  return (text) => missingNumerals(text).length === 0 && missingClaims(text).length === 0;
}

function isInsideQuotation(sentence: string, paragraph: string): boolean {
  const start = paragraph.indexOf(sentence);
  const before = paragraph.slice(0, start);
  return before.lastIndexOf('“') > before.lastIndexOf('”') && paragraph.includes('”', start);
}

/** Reads an account in order, as a person would, and keeps the sentences that can be studied. */
export function sentencesOf(
  account: Account,
  release: Release,
  abbreviations: Abbreviations,
): PlainSentence[] {
  const isFaithful = faithfulTo(release);
  const inPlainWords = (text: string) =>
    spellNumericDates(
      inPlainVoice(withRealDates(text, release.publishedAt.slice(0, 10))),
      isFaithful,
    );
  const isReply = houseOf(release) !== undefined;
  const subjects = subjectsOf(account, abbreviations);
  let context: Context = {
    title: account.title,
    subjects,
    abbreviations,
    heading: '',
    before: [],
    read: [],
  };
  let place = 0;
  let [lastParagraph, lastHeading] = ['', ''];
  let speaker = /\b(?:Prime Minister|Vice[- ]President|President|Minister)\b/.exec(
    release.text,
  )?.[0];
  const startSection = (heading: string) => {
    context = afterReading(heading, { ...atNewParagraph(context), heading });
    lastHeading = heading;
    place++;
  };
  const sentences: PlainSentence[] = [];

  for (const { text: paragraph, ...marks } of account.paragraphs) {
    if (isHeading(paragraph)) {
      startSection(paragraph);
      continue;
    }
    let [isSpoken, isListItem] = [false, marks.isListItem];
    for (const [at, whole] of splitSentences(paragraph).entries()) {
      const heading = runInHeadingOf(whole, release);
      if (heading) startSection(heading);
      place++;
      const after = paragraph.slice(paragraph.indexOf(whole) + whole.length);
      if (
        whole.length > LONGEST_SENTENCE_CHARACTERS ||
        CAPTION.test(heading) ||
        isInsideQuotation(whole, paragraph) ||
        UNDOES.test(after)
      )
        continue;

      const original = whole.slice(heading.length);
      const claim = reportedClaim(original);
      const inContext = inPlainWords(claim ?? original)
        .replace(RECENTLY, '')
        .replace(THIS_THING, (phrase, initial, noun) =>
          !isFunctionWord(noun) && mentions(`${account.title} ${sentences[0]?.text}`, noun)
            ? `${initial}he ${noun}`
            : phrase,
        );
      const text = withNames(inContext, context);
      const leans =
        (sentences.length > 0 || at > 0) &&
        (leansOnPrevious(/\bthese\b/.test(text) ? inContext : text) ||
          /^(?:\S+ ){2,4}(?:thus|so) \w+ed\b/.test(original) ||
          THEM_WITHOUT_A_PLURAL.test(text) ||
          ONE_OF_SEVERAL_REFORMS.test(text) ||
          borrowsScope(
            text,
            at === 0 && /^Further/.test(original)
              ? { ...context, before: [lastParagraph] }
              : context,
          ));
      isSpoken ||= claim !== undefined && !isReply;
      speaker = speakerIn(original) ?? speaker;
      isListItem ||= heading !== '';
      const before = context.before.join(' ') || lastParagraph;
      context = afterReading(text, context);
      if (!isUsable(inContext) || !isFaithful(text)) continue;

      const opensParagraph = at === 0 && !heading;
      const standing = {
        place,
        leansOnPrevious: leans,
        opensParagraph,
        heading: lastHeading,
        before,
        isQualified: QUALIFIES.test(after),
        isListItem,
        isSpoken,
      };
      // A speaker's figures are official, but the rest is opinion and must not pass for fact.
      const attributed = (words: string) =>
        isSpoken &&
        speaker &&
        !/\d/.test(words) &&
        (!PROPER_NAME.test(words) || /\b(?:will|would|should|must|can)\b/.test(words))
          ? `The ${speaker} said that ${decapitalise(words)}`
          : words;
      sentences.push({
        ...marks,
        ...standing,
        inContext: attributed(inContext),
        text: attributed(text),
        scheme: schemeOf(context),
      });
    }
    context = atNewParagraph(context);
    lastParagraph = paragraph;
  }
  return sentences;
}
