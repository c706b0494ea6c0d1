import type { Story } from '../story/story.ts';
import { inMidSentence } from '../story/subject.ts';
import type { Blank } from './blank.ts';
import type { Chance } from './chance.ts';
import { HOLDING } from './reversals.ts';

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

/** Asks which case laid down a holding. The main one may come without "the Court held that". */
export function caseBlank(
  holding: string,
  isMain: boolean,
  story: Story,
  chance: Chance,
): Blank | undefined {
  const answer = caseNameOf(story);
  const rule = inMidSentence(holding.replace(HOLDING, '')).slice(0, -1);
  const isARule =
    (isMain || HOLDING.test(holding)) && !/^the (?:Supreme )?(?:Court|majority)/.test(rule);
  // A case with no parties is named after its subject, which would give it away.
  if (!answer?.includes(' v ') || !isARule) return undefined;
  const isCited = (name: string) => story.release.text.includes(name.replace(/ v .*/, ''));
  return {
    before: `The Supreme Court held that ${rule} in `,
    answer,
    after: '.',
    kind: 'case',
    wrongOptions: chance.shuffled(RECENT_CASES.filter((name) => !isCited(name))).slice(0, 3),
  };
}
