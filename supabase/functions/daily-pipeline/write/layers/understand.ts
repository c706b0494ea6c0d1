import { countWords } from '../../../_shared/study/layers.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { writeRulingContext } from '../rulings/context.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { wordsLike } from '../text/patterns.ts';
import { keywords, shareIn } from '../text/words.ts';
import { explanationsIn } from './explanations.ts';
import { gistOf, repeats } from './gist.ts';
import type { Read } from './read.ts';
import { withKindsForNames, withShortForms } from './second-mention.ts';

const WORDS = { least: 40, most: 95 };
const LEAST_WORTH = 0.25;
const MOST_SHARED_WITH_BACKGROUND = 0.35;
const LEAST_SHARE_ON_THE_SUBJECT = 0.5;

const EXPLAINS = wordsLike(
  `(?:aims?|aimed|seeks?) (?:to|at), (?:is|are|was) (?:intended|designed|expected|meant) to, (?<=(?:aim|objective|purpose)s? .*)(?:is|are|was) to,
  because, so that, refers to, will (?:help|enable|reduce|improve|benefit|allow), (?<=^The (?:Court|majority) )(?:reasoned|observed|noted)`,
);
/** These stand for the topic's own subject, whatever it is. */
const SELF_REFERENCES = keywords(
  'aim objective purpose main primary key Court majority Bill amendment initiative project',
);

/** Whether a sentence explains the topic's own subject, and not some other scheme of its release. */
function explainsTheSubject(text: string, { subjectWords }: Story): boolean {
  const found = EXPLAINS.exec(text);
  if (!found) return false;
  const [doer = ''] = text.slice(0, found.index).split(/ (?:is|are|was|has) /);
  const named = keywords(doer).difference(SELF_REFERENCES);
  if (named.size === 0) return !/Government|Ministry|Department|India/.test(doer);
  return shareIn(named, subjectWords) >= LEAST_SHARE_ON_THE_SUBJECT;
}

/** The release's own sentences: the reason for the news, or enough to stand in for a missing background. */
function contextFor(story: Story, read: Read, facts: string[], standing: string): string[] {
  const said = [...read.used.map(({ text }) => text), ...facts].map((text) =>
    gistOf(text, story.law?.full),
  );
  const chosen: ReturnType<typeof explanationsIn> = [];
  for (const sentence of explanationsIn(story, read)) {
    const { text, gist, isClear, worth } = sentence;
    const words = countWords([standing, ...chosen.map((earlier) => earlier.text)].join(' '));
    const explains =
      chosen.length === 0 &&
      worth >= LEAST_WORTH &&
      explainsTheSubject(text, story) &&
      words + countWords(text) <= WORDS.most &&
      shareIn(keywords(text), keywords(standing)) <= MOST_SHARED_WITH_BACKGROUND;
    const isNew = !said.some((earlier) => repeats(gist, earlier));
    if (isClear && isNew && (explains || words < WORDS.least)) {
      chosen.push(sentence);
      said.push(gist);
    }
  }
  return chosen.sort((a, b) => a.place - b.place).map(({ text }) => text);
}

/** What the subject is and why it matters, from the glossary; then why this was done, from the release. */
export function writeUnderstand(
  story: Story,
  read: Read,
  facts: string[],
  background: GlossaryEntry[],
): string {
  const standing = background.map(({ what, why }) =>
    read.text.includes(what) ? why : `${what} ${why}`,
  );
  standing.push(writeRulingContext(story, [read.text, ...standing]));
  const context = contextFor(story, read, facts, standing.join(' ')).reduce((before, text) => {
    const above = [...standing, before].join(' ');
    const brief = withShortForms(text, story.abbreviations, `${read.text} ${above}`);
    const named = namesIn(above, story.abbreviations);
    return `${before} ${withKindsForNames(brief, named, story.abbreviations)}`;
  }, '');
  return [...standing, context.trim()].filter(Boolean).join('\n\n');
}
