import { claimsMissingFrom } from '../../check/claims.ts';
import { spellDay } from '../../check/dates.ts';
import { figuresMissingFrom } from '../../check/figures.ts';
import type { Release } from '../../types.ts';
import { type Abbreviations, abbreviationsIn } from '../text/abbreviations.ts';
import { spellNumericDates } from '../text/house-style.ts';
import { isHeading, runInHeadingOf } from '../text/paragraphs.ts';
import { mentions } from '../text/patterns.ts';
import { inPlainVoice, reportedClaim, withRealDates } from '../text/plain-voice.ts';
import { splitSentences } from '../text/sentences.ts';
import { isUsable } from '../text/unusable.ts';
import { keywords, shareIn } from '../text/words.ts';
import type { Account } from './account.ts';
import { circularAccount, isCircular } from './circular.ts';
import { borrowsScope, type Context, schemeOf, withNames } from './context.ts';
import { isJudgmentSummary, judgmentAccount } from './judgment.ts';
import { type Name, namesIn } from './names.ts';
import { pressReleaseAccount } from './press-release.ts';
import { leansOnPrevious } from './references.ts';

export interface Sentence {
  /** As it reads straight after the sentence before it. */
  inContext: string;
  /** With names in place of "the scheme" and the like, where they are certain. */
  text: string;
  /** Its place among all the release's sentences, usable or not. */
  place: number;
  leansOnPrevious: boolean;
  /** The scheme of its paragraph, or else of the title. Null when it could be one of several. */
  scheme: Name | null | undefined;
  opensParagraph: boolean;
  /** In a list or under a heading, either of which may limit what it applies to. */
  isListItem: boolean;
  isBackground: boolean;
  isKey: boolean;
  /** From a speech, where most sentences are opinion. */
  isSpoken: boolean;
}

/** A release as the plain sentences that the layers are written from. */
export interface Story extends Pick<
  Account,
  'title' | 'lead' | 'label' | 'shortLabel' | 'spareFact'
> {
  release: Release;
  /** The day of the release in words, and its month with the year. */
  date: string;
  month: string;
  abbreviations: Abbreviations;
  /** The keywords of the title, with those of its short and full forms. */
  subjectWords: Set<string>;
  /** Those, and the keywords of the first sentence. */
  openingWords: Set<string>;
  sentences: Sentence[];
}

function accountOf(release: Release): Account {
  if (isJudgmentSummary(release)) return judgmentAccount(release);
  return isCircular(release) ? circularAccount(release) : pressReleaseAccount(release);
}

function subjectsOf({ title, paragraphs }: Account, abbreviations: Abbreviations): Name[] {
  const isInTitle = (name = '') => shareIn(keywords(name), keywords(title)) >= 0.6;
  return paragraphs
    .filter(({ text }) => /[.:]$/.test(text))
    .slice(0, 2)
    .flatMap(({ text }) => namesIn(text, abbreviations))
    .filter(({ text }) => isInTitle(text) || isInTitle(abbreviations.get(text)));
}

function sentencesOf(account: Account, release: Release, abbreviations: Abbreviations): Sentence[] {
  const day = release.publishedAt.slice(0, 10);
  const missingNumerals = figuresMissingFrom(`${release.title} | ${release.text} | ${day}`);
  const missingClaims = claimsMissingFrom([release]);
  const isInSource = (text: string) =>
    [...missingNumerals(text), ...missingClaims(text)].length === 0;
  const context: Context = {
    subjects: subjectsOf(account, abbreviations),
    recent: [],
    before: [],
    abbreviations,
  };
  const sentences: Sentence[] = [];
  let place = 0;

  for (const {
    text: paragraph,
    isListItem,
    isBackground = false,
    isKey = false,
  } of account.paragraphs) {
    if (isHeading(paragraph)) {
      context.before = [paragraph];
      place++;
      continue;
    }
    let [isSpoken, isUnderHeading] = [false, false];
    for (const [at, whole] of splitSentences(paragraph).entries()) {
      const heading = runInHeadingOf(whole, release);
      const original = whole.slice(heading.length);
      if (heading) [context.before, isUnderHeading] = [[heading], true];
      place += heading ? 2 : 1;
      const claim = reportedClaim(original);
      isSpoken ||= claim !== undefined;
      const inContext = spellNumericDates(
        inPlainVoice(withRealDates(claim ?? original, day)),
        isInSource,
      );
      const text = withNames(inContext, context);
      if (isUsable(text) && !account.skip?.test(original) && isInSource(text)) {
        sentences.push({
          inContext,
          text,
          place,
          leansOnPrevious: (place > 1 && leansOnPrevious(text)) || borrowsScope(text, context),
          scheme: schemeOf({ ...context, before: [...context.before, text] }),
          opensParagraph: at === 0 && !heading,
          isListItem: isListItem || isUnderHeading,
          isBackground,
          isKey,
          isSpoken,
        });
      }
      context.before.push(text);
    }
    const named = context.before.flatMap((text) => namesIn(text, abbreviations));
    context.recent = [
      ...named,
      ...context.recent.filter(({ kind }) => !named.some((name) => name.kind === kind)),
    ];
    context.before = [];
  }
  return sentences;
}

export function storyOf(release: Release): Story {
  const account = accountOf(release);
  const { paragraphs, skip, jargon = [], ...framing } = account;
  const { title } = framing;
  const abbreviations = new Map([
    ...jargon,
    ...abbreviationsIn(paragraphs.map(({ text }) => text).join('\n')),
  ]);
  const aliases = [...abbreviations].filter((forms) => forms.some((form) => mentions(title, form)));
  const subjectWords = keywords([title, ...aliases.flat()].join(' '));
  const sentences = sentencesOf(account, release, abbreviations);
  const date = spellDay(release.publishedAt.slice(0, 10));
  return {
    ...framing,
    release,
    date,
    month: date.replace(/^\d+ /, ''),
    abbreviations,
    subjectWords,
    openingWords: subjectWords.union(keywords(sentences[0]?.text ?? '')),
    sentences,
  };
}
