import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { plainTitle } from './title.ts';

const DIRECTIONS_TITLE =
  /Reserve Bank of India ?[([](?:(?<lenders>[^–]+?(?:Banks|Companies|Institutions|Dealers)) ?[–-] ?)?(?<matter>.+?)[)\]][ –-]*(?<amends>(?:\w+ )?\(?Amendment\)? )?(?:Supervisory )?(?:Directions|Guidelines)/;
const EASE_OF_DOING =
  /^(?:Measures? for )?Ease of Doing \w+(?: \(\w+\))? ?[–:-] ?| [–-] Ease of Doing \w+$/i;
const LONGEST_LABEL_WORDS = 9;

const TITLE_FRAME =
  /^(?:Measures for|Implementation of|Review of(?: provisions relating to)?|Extension of timelines? for(?: implementation of)?) |, \d{4}$/gi;

const lowered = (words: string): string =>
  words.replace(/\b(?!India|Basel|Kisan)[A-Z][a-z]+\b/g, (word) => word.toLowerCase());

/** As much of a long subject as makes a label, ending where a phrase ends. */
function topicOf(subject: string): string {
  const phrases = subject
    .replace(TITLE_FRAME, '')
    .split(/(?= (?:[–-]|to|for|under|in|by|through|other than) |: )/);
  return phrases.reduce((topic, phrase, at) =>
    countWords(phrases.slice(0, at + 1).join('')) <= LONGEST_LABEL_WORDS &&
    !/ to be |ed$/.test(phrases.slice(1, at + 1).join(''))
      ? topic + phrase
      : topic,
  );
}

/** A title, a dated first sentence and labels, none of which a circular has in plain words. */
export function openingOf(release: Release, regulator: string, prose: string) {
  const [year, date] = [
    release.publishedAt.slice(0, 4),
    spellDay(release.publishedAt.slice(0, 10)),
  ];
  const { lenders, matter, amends } =
    DIRECTIONS_TITLE.exec(
      inHouseStyle(`${release.title} ${/(?<=shall be called ).{0,200}/.exec(release.text) ?? ''}`),
    )?.groups ?? {};
  const name = release.source.toUpperCase();
  const shortLabel = `${name}${lenders ? `, for ${lowered(lenders)}` : ''} (${date.replace(/^\d+ /, '')})`;
  if (!matter) {
    const subject = plainTitle(
      release.title.replace(EASE_OF_DOING, '').replace(/ (?:dated|read with) .*|[“”]/g, ''),
      prose,
    );
    return {
      title: subject.startsWith(name) ? subject : `${name}: ${subject}`,
      lead: `On ${date}, ${regulator} issued a circular on “${subject}”.`,
      label: `${topicOf(subject)} (${name}, ${year})`,
      shortLabel,
      rule: 'The circular',
    };
  }
  const subject = lowered(
    matter.replace(/^(.+?) ?: ?(.+)/, '$2 in $1').replace(/^Miscellaneous$/, '$& matters'),
  );
  const scope = lenders ? ` for ${lowered(lenders)}` : '';
  return {
    title: `${name} ${amends ? 'amends' : 'issues'} rules${scope} on ${subject}`,
    lead: `On ${date}, ${regulator} ${amends ? 'amended its' : 'issued'} directions${scope} on ${subject}.`,
    label: `${subject}${scope.replace(' for', ',')} (${name}, ${year})`,
    shortLabel,
    rule: amends ? 'The change' : 'The new rulebook',
  };
}
