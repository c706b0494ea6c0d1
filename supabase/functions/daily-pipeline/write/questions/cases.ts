import type { Story } from '../story/story.ts';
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

/** Asks which case laid down a holding. */
export function caseBlank(holding: string, story: Story, chance: Chance): Blank | undefined {
  const [, answer] = /^(.+ v .+) \(\d{4}\)$/.exec(story.citation ?? '') ?? [];
  if (!answer || !HOLDING.test(holding)) return undefined;
  const isCited = (name: string) => story.release.text.includes(name.replace(/ v .*/, ''));
  return {
    before: `The Supreme Court held that ${holding.replace(HOLDING, '').slice(0, -1)} in `,
    answer,
    after: '.',
    kind: 'case',
    wrongOptions: chance.shuffled(RECENT_CASES.filter((name) => !isCited(name))).slice(0, 3),
  };
}
