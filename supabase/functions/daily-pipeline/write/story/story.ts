import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { type Sentence, withAppraisals } from '../appraisal/appraised.ts';
import { type Abbreviations, abbreviationsIn } from '../text/abbreviations.ts';
import { mentions } from '../text/patterns.ts';
import { keywords } from '../text/words.ts';
import type { Account } from './account.ts';
import { circularAccount, isCircular } from '../circulars/circular.ts';
import { isJudgmentSummary, judgmentAccount } from '../judgments/judgment.ts';
import { type Law, lawOf, matterOf } from './matter.ts';
import { houseOf, pressReleaseAccount } from './press-release.ts';
import { type PlainSentence, sentencesOf } from './sentences.ts';

/** A release as the plain sentences that the layers are written from. */
export interface PlainStory extends Omit<Account, 'paragraphs' | 'jargon'> {
  release: Release;
  /** The day of the release in words, and its month with the year. */
  date: string;
  month: string;
  abbreviations: Abbreviations;
  /** The keywords of the title, with those of its short and full forms. */
  subjectWords: Set<string>;
  /** Those, and the keywords of the first sentence. */
  openingWords: Set<string>;
  /** The House of Parliament that it answers, if it is a reply. */
  house?: string;
  /** The named thing that the release is about, if it has one. */
  matter?: string;
  /** The Bill or Act whose provisions it sets out. */
  law?: Law;
  sentences: PlainSentence[];
}

export type { Sentence };

export interface Story extends PlainStory {
  sentences: Sentence[];
}

function accountOf(release: Release): Account {
  if (isJudgmentSummary(release)) return judgmentAccount(release);
  // A Budget speech opens with "Madam" too.
  return release.source !== 'pib' && isCircular(release)
    ? circularAccount(release)
    : pressReleaseAccount(release);
}

export function storyOf(release: Release): Story {
  const account = accountOf(release);
  const { paragraphs, jargon = [], ...framing } = account;
  const abbreviations = new Map([
    ...jargon,
    ...abbreviationsIn(paragraphs.map(({ text }) => text).join('\n')),
  ]);
  const aliases = [...abbreviations].filter((forms) =>
    forms.some((form) => mentions(account.title, form)),
  );
  const subjectWords = keywords([account.title, ...aliases.flat()].join(' '));
  const sentences = sentencesOf(account, release, abbreviations);
  const openingWords = subjectWords.union(keywords(sentences[0]?.text ?? ''));
  const date = spellDay(release.publishedAt.slice(0, 10));
  const month = date.replace(/^\d+ /, '');
  const matter = matterOf(account.title, paragraphs.map(({ text }) => text).join(' '));
  const law = lawOf(account.title, sentences, abbreviations);
  const story = {
    ...framing,
    house: houseOf(release),
    matter,
    law,
    release,
    date,
    month,
    abbreviations,
    subjectWords,
    openingWords,
    sentences,
  };
  return { ...story, sentences: withAppraisals(story) };
}

const PLACES_PER_RELEASE = 1000;

/** A story with the sentences of its other releases after its own. A rule reissued for another kind of lender, or a like deal between other firms, is no such release. */
export function withTellings(story: Story, others: Story[]): Story {
  if (story.label) return story;
  const more = others.flatMap(({ sentences, label, matter = '' }, at) =>
    label || !story.release.text.toLowerCase().includes(matter.toLowerCase().replace(/ .*/, ''))
      ? []
      : sentences.map((sentence) => ({
          ...sentence,
          place: sentence.place + (at + 1) * PLACES_PER_RELEASE,
        })),
  );
  return {
    ...story,
    abbreviations: new Map([...others, story].flatMap(({ abbreviations }) => [...abbreviations])),
    sentences: [...story.sentences, ...more],
  };
}
