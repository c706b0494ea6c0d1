import type { Story } from '../story/story.ts';
import { abbreviationsIn, isFamiliar } from '../text/abbreviations.ts';
import { keywords, shareIn } from '../text/words.ts';
import { gapAt, WRONG_OPTIONS } from './blank.ts';
import type { Chance } from './chance.ts';
import type { Point } from './points.ts';

/** Words that start alike and fit the same place in a name. */
const SAME_LETTER =
  `Authority Agency Association Administration; Assistance Assessment Assurance Advancement;
  Agreement Arrangement Alliance Accord; Council Commission Committee Corporation Centre; Credit Capital Cash Currency;
  Comprehensive Common Central Collective; Development Distribution Delivery Diversification; Digital Direct District Domestic;
  Economic Environmental Electronic Educational; Employment Enterprise Export Energy Education Empowerment;
  Fund Framework Facility Forum Federation; Infrastructure Investment Innovation Insurance Incentive Information;
  Integrated International Industrial Inclusive; Liquidity Leverage Lending Liability; Management Monitoring Marketing Manufacturing;
  Promotion Protection Production Processing Procurement; Programme Project Plan Policy Platform Partnership Protocol;
  Periodic Primary Public Permanent; Rural Regional Regulatory Renewable; Research Resource Reform Regulation Resolution Reporting;
  System Survey Service Strategy Standard; Security Safety Support Stability; Sustainable Strategic Special Social;
  Trade Technology Training Transport`
    .split(/;\s+/)
    .map((words) => words.split(' '));

/** A short form is worth asking only when about this much of it is the topic's subject. */
const SHARE_OF_THE_SUBJECT = 0.7;

/** What a short form stands for, if the topic has spelled it out. */
export function shortFormPoints(shown: string, story: Story, chance: Chance): Point[] {
  return [...abbreviationsIn(shown)]
    .filter(
      ([short, full]) =>
        !isFamiliar(short) &&
        !/s$| Act$/.test(short) &&
        !/^(?:Ministry|Department|D\/o)/.test(full),
    )
    .flatMap(([short, full]) => {
      const text = `${short} stands for ${full}.`;
      return [...text.matchAll(/(?<= )[A-Z][a-z]+(?=[ ,.])/g)].flatMap(({ 0: word, index }) => {
        const others = SAME_LETTER.find((words) => words.includes(word))?.filter(
          (other) => !full.includes(other),
        );
        if (!others || others.length < WRONG_OPTIONS || !short.includes(word.charAt(0))) return [];
        return {
          ...gapAt(text, index, word, 'word'),
          wrongOptions: chance.shuffled(others).slice(0, WRONG_OPTIONS),
          claim: { text, isStanding: true },
          worth: shareIn(keywords(full), story.subjectWords) - SHARE_OF_THE_SUBJECT,
        };
      });
    })
    .sort((a, b) => b.worth - a.worth);
}
