import type { Story } from '../story/story.ts';
import { inMidSentence } from '../story/subject.ts';
import { keywords } from '../text/words.ts';
import { type Item, itemOf, WRONG_OPTIONS } from './blank.ts';
import type { Chance } from './chance.ts';

const RECENT_CASES = [
  'Anuradha Bhasin v Union of India',
  'Supriyo v Union of India',
  'Joseph Shine v Union of India',
  'Janhit Abhiyan v Union of India',
  'Anoop Baranwal v Union of India',
  'Shilpa Sailesh v Varun Sreenivasan',
  'Vineeta Sharma v Rakesh Sharma',
  'Kaushal Kishor v State of Uttar Pradesh',
  'Aishat Shifa v State of Karnataka',
  'Indore Development Authority v Manoharlal',
  'Animal Welfare Board of India v Union of India',
  'Indian Young Lawyers Association v State of Kerala',
  'Internet and Mobile Association of India v Reserve Bank of India',
];

export const caseNameOf = ({ citation = '' }: Story): string | undefined =>
  /^(.+ v .+|In re .+) \(\d{4}\)$/.exec(citation)?.[1];

const baseOf = (verb: string) => verb.replace(/ies$/, 'y').replace(/(?<=sh|ss)es$|s$/, '');

/** Asks in which case the Court did what the topic's title says. */
export function caseQuestion(story: Story, chance: Chance): Item | undefined {
  const { title, citation, release } = story;
  const answer = caseNameOf(story);
  const [, verb, matter] =
    /^Supreme Court(?: ([a-z]+s)|:) (.+)$/.exec(title.replace('Court on ', 'Court rules on ')) ??
    [];
  const firstParty = (name: string) => name.replace(/ v .*/, '');
  if (!answer || !matter || !keywords(firstParty(answer)).isDisjointFrom(keywords(matter)))
    return undefined;

  const deed = verb ? `${baseOf(verb)} ${matter}` : `hold that ${inMidSentence(matter)}`;
  const uncited = RECENT_CASES.filter((name) => !release.text.includes(firstParty(name)));
  return itemOf(
    `In which case did the Supreme Court ${deed}?`,
    {
      before: '',
      answer,
      after: '',
      kind: 'case',
      wrongOptions: chance.shuffled(uncited).slice(0, WRONG_OPTIONS),
    },
    `The Court did so in ${citation}.`,
    chance,
  );
}
