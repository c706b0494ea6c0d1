import { claimsMissingFrom } from '../../check/claims.ts';
import { spellDay } from '../../check/dates.ts';
import { figuresMissingFrom } from '../../check/figures.ts';
import type { Release } from '../../types.ts';
import { type Abbreviations, abbreviationsIn } from '../text/abbreviations.ts';
import { spellNumericDates } from '../text/house-style.ts';
import { isHeading } from '../text/paragraphs.ts';
import { inPlainVoice, reportedClaim, withRealDates } from '../text/plain-voice.ts';
import { splitSentences } from '../text/sentences.ts';
import { isUsable } from '../text/unusable.ts';
import { keywords, shareIn } from '../text/words.ts';
import type { Account } from './account.ts';
import { circularAccount, isCircular } from './circular.ts';
import { isJudgmentSummary, judgmentAccount } from './judgment.ts';
import { type Name, namesIn } from './names.ts';
import { pressReleaseAccount } from './press-release.ts';
import { isSameName, leansOnPrevious, unnamedIn, withNames } from './references.ts';

export interface Sentence {
  /** As it reads straight after the sentence before it. */
  inContext: string;
  /** With names in place of "the scheme" and the like, where they are certain. */
  text: string;
  /** Its place among all the release's sentences, usable or not. */
  place: number;
  leansOnPrevious: boolean;
  unnamed: string[];
  /** The scheme or law under discussion. Null when it could be one of several. */
  about: Name | null | undefined;
  opensParagraph: boolean;
  isListItem: boolean;
  isBackground: boolean;
  /** From a speech, where most sentences are opinion. */
  isSpoken: boolean;
}

/** A release as the plain sentences that the layers are written from. */
export interface Story extends Pick<Account, 'title' | 'lead' | 'label'> {
  release: Release;
  date: string;
  abbreviations: Abbreviations;
  sentences: Sentence[];
}

const RUN_IN_HEADING = /^[^:.]{3,110}: (?=[A-Z])/;

function accountOf(release: Release): Account {
  if (isJudgmentSummary(release)) return judgmentAccount(release);
  return isCircular(release) ? circularAccount(release) : pressReleaseAccount(release);
}

function onlyOne(names: Name[]): Name | null | undefined {
  const [first, ...others] = names.filter(({ kind }) => kind === 'Scheme' || kind === 'Bill');
  return first && (others.every((other) => isSameName(other, first)) ? first : null);
}

export function storyOf(release: Release): Story {
  const { paragraphs, skip, ...account } = accountOf(release);
  const day = release.publishedAt.slice(0, 10);
  const abbreviations = abbreviationsIn(paragraphs.map(({ text }) => text).join('\n'));
  const missingNumerals = figuresMissingFrom(`${release.title} | ${release.text} | ${day}`);
  const missingClaims = claimsMissingFrom([release]);
  const isInSource = (text: string) =>
    missingNumerals(text).length + missingClaims(text).length === 0;

  const titleWords = keywords(account.title);
  const subjects = paragraphs
    .filter(({ text }) => text.endsWith('.'))
    .slice(0, 2)
    .flatMap(({ text }) => namesIn(text, abbreviations))
    .filter(({ text }) =>
      [text, abbreviations.get(text) ?? ''].some(
        (name) => shareIn(keywords(name), titleWords) >= 0.6,
      ),
    );

  const sentences: Sentence[] = [];
  let place = 0;
  let recent: Name[] = [];
  for (const { text: paragraph, isListItem, isBackground = false } of paragraphs) {
    let named: Name[] = [];
    for (const [at, original] of (isHeading(paragraph)
      ? [paragraph]
      : splitSentences(paragraph)
    ).entries()) {
      place++;
      const [heading = ''] = (at === 0 && RUN_IN_HEADING.exec(original)) || [];
      named = [...named, ...namesIn(heading, abbreviations)];
      const body = original.slice(heading.length);
      const claim = reportedClaim(body);
      const inContext = spellNumericDates(
        inPlainVoice(withRealDates(claim ?? body, day)),
        isInSource,
      );
      const own = namesIn(inContext, abbreviations);
      const inView = [
        ...named,
        ...[...subjects, ...recent].filter(({ kind }) => !named.some((name) => name.kind === kind)),
      ];
      named = [...named, ...own];
      if (!isUsable(inContext) || skip?.test(original) || !isInSource(inContext)) continue;

      const text = withNames(inContext, own, inView);
      sentences.push({
        inContext,
        text,
        place,
        leansOnPrevious: leansOnPrevious(text),
        unnamed: unnamedIn(text),
        about: onlyOne(inView),
        opensParagraph: at === 0 && !heading,
        isListItem: isListItem || heading !== '',
        isBackground,
        isSpoken: claim !== undefined,
      });
    }
    recent = [...named, ...recent.filter(({ kind }) => !named.some((name) => name.kind === kind))];
  }
  return { ...account, release, date: spellDay(day), abbreviations, sentences };
}
