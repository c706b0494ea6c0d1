import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { abbreviationsIn } from '../text/abbreviations.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { countMatches, pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { lowered } from './circular-wording.ts';

const DIRECTIONS_TITLE =
  /Reserve Bank of India ?[([](?:(?<lenders>[^–]+?(?:Banks?|Companies|Institutions|Dealers|Issuers))(?: \(\w+\))?(?: ?[–-] ?|(?<=Companies) (?=[A-Z])))?(?<matter>.+?)[)\]][ –-]*(?<amends>(?:\w+ )?\(?(?:Amendment|Repeal)\)? )?(?:Supervisory )?(?:Directions|Guidelines)(?<amendedLater>.{0,12}Amendment)?|^(?!.*Reserve Bank)(?<plainMatter>[^:]+?) (?<plainAmends>\(Amendment\) )?Directions, \d{4}$/;
const WORDS = { label: 7, citation: 11, title: 15, lead: 18 };
const FEWEST_USES_OF_A_THEME = 12;

const TITLE_FRAMES: Rewrite[] = [
  [/^(?:Measures? for )?Ease of Doing [\w ]+?(?: \(\w+\))? ?[–:-] ?| [–-] Ease of Doing \w+$/i, ''],
  [
    /(?: no\.?)? [A-Z]+\/\S+\/\S+| (?:dated|read with) .*?(?= on [‘“"]|$)|[“”‘"]|’(?!s)|\(s\)|\.$/g,
    '',
  ],
  [/\bSEBI Circular (?:on |for )?(?=\w)/i, 'the rules on '],
  [
    /^(?:Circular on|Measures for|Implementation of|Specification of(?: the)?|Modalities for) /i,
    '',
  ],
  [/\bprovisions? (?:relating to|of) /i, ''],
];

const PREAMBLE =
  /^(?:the rules on|doing away with(?: requirement of)?|operational efficiency in|interim arrangement for|frequently asked questions related to|facilitation to) /;

/** What a title's first words say was done. */
const DEEDS: [RegExp, headline: string, past: string][] = [
  [
    /^(?:further )?extension (?:of timelines? for|towards)(?: (?:adoption and |mandatory )?implementation of)? /,
    'extends the deadline for',
    'extended the deadline for',
  ],
  [/^deferment of(?: timelines? for implementation of)? /, 'defers', 'deferred'],
  [/^relaxations? (?:in|of|on) (?:the )?/, 'relaxes the', 'relaxed the'],
  [
    /^(?:review|revision) (?:of|in) (?:the )?(?:(?:framework|rules|norms) (?:for|on|to address) (?:the )?)?/,
    'revises its rules on',
    'revised its rules on',
  ],
  [
    /^clarifications? (?:on|regarding) (?:the )?/,
    'clarifies its rules on',
    'clarified its rules on',
  ],
  [/^introduction of /, 'introduces', 'introduced'],
];

/** As much of a long subject as fits, ending where a phrase ends. */
function within(limit: number, subject: string): string {
  const phrases = subject.split(
    /(?= (?:[–-]|to|for|under|in|by|through|while|other than|and to|prior to|with respect to) |: )/,
  );
  const starts = phrases
    .map((_, at) => phrases.slice(0, at + 1).join(''))
    .filter(
      (start) =>
        start === subject ||
        !/(?: to be \w+|ed|held|given|taken|falling| [–-] \w+| and| prior| respect|\([^)]*)$/.test(
          start,
        ),
    );
  return (
    starts.findLast((start) => countWords(start) <= limit && start.includes(' ')) ??
    starts.find((start) => start.includes(' ')) ??
    subject
  );
}

/** An amendment to a wide rulebook is often about one thing, which it defines and keeps naming. */
function themeOf(prose: string, title: string): string | undefined {
  const [theme] = [...abbreviationsIn(prose)]
    .map(([short, name]) => ({
      name,
      uses: countMatches(prose, pattern()`\b${short.replace(/s$/, '')}`),
    }))
    .filter(
      ({ name, uses }) =>
        uses >= FEWEST_USES_OF_A_THEME && !/Bank$|Banks|India|Compan|’/.test(name),
    )
    .sort((a, b) => b.uses - a.uses);
  return theme && !title.includes(theme.name) ? lowered(theme.name) : undefined;
}

const withoutShortForms = (words: string): string => words.replace(/ \([A-Z]\w*[A-Z]s?\)/g, '');

/** A title, a dated first sentence and labels, none of which a circular has in plain words. */
export function openingOf(
  release: Release,
  regulator: string,
  prose: string,
  bindsOnlySome: boolean,
) {
  const date = spellDay(release.publishedAt.slice(0, 10));
  const [month, year] = [date.replace(/^\d+ /, ''), release.publishedAt.slice(0, 4)];
  const name = release.source.toUpperCase();
  const ownName = /(?<=shall be (?:called|termed as) ).{0,200}/.exec(release.text)?.[0] ?? '';
  const {
    lenders,
    plainMatter,
    plainAmends,
    amendedLater,
    matter = plainMatter,
    amends = plainAmends ?? amendedLater,
  } = [release.title, ownName]
    .map((words) => DIRECTIONS_TITLE.exec(inHouseStyle(words)))
    .find(Boolean)?.groups ?? {};

  if (!matter) {
    const heading = lowered(rewrite(inHouseStyle(release.title), TITLE_FRAMES)).replace(
      /^the /,
      '',
    );
    const [frame = /^/, does = 'circular on', did = 'issued a circular on'] =
      DEEDS.find(([words]) => words.test(heading)) ?? [];
    // A title may give only the number of the circular that it changes.
    const quoted = /[“‘]([^”’]{20,120})[”’]/.exec(prose)?.[1];
    const subject = heading
      .replace(frame, '')
      .replace(/^\w+ circular$/, (bare) => (quoted ? `the rules on ${lowered(quoted)}` : bare));
    const topic = within(WORDS.label, withoutShortForms(subject).replace(PREAMBLE, ''));
    return {
      title: `${name} ${does} ${within(WORDS.title, withoutShortForms(subject))}`,
      lead: `On ${date}, ${regulator} ${did} ${within(WORDS.lead, subject)}.`,
      label: `${topic} (${name}, ${year})`,
      shortLabel: `${name} circular (${month})`,
      citation: `${regulator}’s ${month} circular on ${within(WORDS.citation, withoutShortForms(subject).replace(PREAMBLE, ''))}`,
      rule: 'The circular',
    };
  }
  const subject = lowered(
    matter
      .replace(
        /^(.+?) ?: ?(.+)/,
        (whole, field, part) => (field.includes(',') ? field : `${part} in ${field}`) || whole,
      )
      .replace(/^Miscellaneous$/, '$& matters')
      .replace(/^Prudential Norms on /, ''),
  );
  const whom =
    lenders &&
    `${bindsOnlySome ? 'certain ' : ''}${lowered(lenders.replace('Non-Banking Financial Companies', 'NBFCs').replace('All India', 'All-India'))}`;
  const scope = whom ? ` for ${whom}` : '';
  const theme = amends && themeOf(prose, release.title);
  const [does, did] = !amends
    ? ['issues', 'issued']
    : amends.includes('Repeal')
      ? ['repeals', 'repealed its']
      : ['amends', 'amended its'];
  return {
    title: `${name} ${does} rules${scope} on ${theme || withoutShortForms(subject)}`,
    lead: `On ${date}, ${regulator} ${did} directions${scope} on ${subject}.`,
    label: `${withoutShortForms(subject).replace('cash reserve ratio and statutory liquidity ratio', 'reserve ratios')}${whom ? `, ${whom}` : ''} (${name}, ${year})`,
    shortLabel: `${name} rules${scope} (${year})`,
    citation: `${regulator}’s ${month} directions${scope} on ${withoutShortForms(subject)}`,
    rule: amends ? 'The change' : 'The new rulebook',
  };
}
