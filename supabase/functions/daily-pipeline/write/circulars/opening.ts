import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { FULL_DATE, inHouseStyle } from '../text/house-style.ts';
import { pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { lowered, withArticle, within } from './names.ts';

const DIRECTIONS_TITLE =
  /Reserve Bank of India ?[([](?:(?<lenders>(?:(?! by )[^–)])+?(?:Banks?|Companies|Institutions|Dealers|Issuers))(?: \(\w+\))?(?: ?[–-] ?|(?<=Companies) (?=[A-Z])|(?=\))))?(?<matter>.*?)[)\]][ –-]*(?<amends>(?:\w+ )?\(?(?:Amendment|Repeal)\)? )?(?:Supervisory )?(?:Directions|Guidelines)(?<amendedLater>.{0,20}(?:Amendment|Repeal))?|^(?!.*Reserve Bank)(?<plainMatter>[^:]+?) (?<plainAmends>\(Amendment\) )?Directions, \d{4}$/;
const WORDS = { label: 8, citation: 11, title: 14, lead: 22 };

const TITLE_FRAMES: Rewrite[] = [
  [/^(?:Measures? for )?Ease of Doing [\w ]+?(?: \(\w+\))? ?[–:-] ?| [–-] Ease of Doing \w+$/i, ''],
  [/‘([^’]+)’/g, '$1'],
  [/(?: no\.?)? [A-Z]+\/\S+\/\S+| (?:dated|read with) .*?(?= on [‘“"]|$)|[“”"]|’$|\(s\)|\.$/g, ''],
  [/\bSEBI Circular (?:on |for )?(?=\w)/i, 'the rules on '],
  [
    /^(?:(?:Master )?(?:Circular|Directions?|Guidelines)(?: on| for| [–-])|Measures for|Implementation of|Specification of(?: the)?|Modalities for) /i,
    '',
  ],
  [/\bprovisions? (?:relating to|of) /i, ''],
  [/^(.+) [–-] (?:Review|Amendments?)\b.*/, 'Review of $1'],
  [
    /^.*\b(?:Act|Memorandum|Regulations)\b.* [–-] | [–-] (?:\w+, .*|\w+ Guidelines)$|(?<=Framework), \d{4}$|^Guidelines to \w+ /g,
    '',
  ],
  // A slogan says nothing of the matter.
  [
    / [–-] \w+ing .*|^(?:(?:Enhanc|Strengthen|Promot|Improv)ing (?!of).*?|Operational Efficiency) in |^Frequently Asked .*? (?:on|related to) /gi,
    '',
  ],
  [/^([\w ]{3,30}) [–-] ([\w -]+)$/, '$2 for $1'],
];

/** Words that say what is done to a matter, and that its label can do without. */
const PREAMBLE =
  /^(?:the rules on|requirement of|(?:monitoring|handling|reporting|eligibility) of(?: members of)?(?: the)?|(?:timelines?|framework) to (?:[a-z]+e |submit )?|\w+ (?:window|arrangement) for) ?/;

/** What a title's first words say was done. */
const DEEDS: [RegExp, headline: string, past: string][] = [
  [
    /^(?:further )?extension (?:of timelines? for|towards)(?: (?:adoption and |mandatory )?implementation of)? /,
    'extends the deadline for',
    'extended the deadline for',
  ],
  [/^deferment of(?: timelines? for implementation of)? /, 'defers', 'deferred'],
  [/^relaxations? (?:in|of|on) /, 'relaxes', 'relaxed'],
  [
    /^(?:review|revision|modifications?|amendments?) (?:of|in|to) (?:the )?(?:(?:framework|rules|norms) (?:for|on|to address) (?:the )?)?/,
    'revises rules on',
    'revised its rules on',
  ],
  [/^clarifications? (?:on|regarding) /, 'clarifies rules on', 'clarified its rules on'],
  [/^doing away with /, 'does away with', 'did away with'],
  [/^facilitation to /, 'eases the way for', 'eased the way for'],
  [/^introduction of /, 'introduces', 'introduced'],
];

/** A circular that is known by its subject line. */
function fromSubjectLine(title: string, body: string) {
  const heading = lowered(rewrite(inHouseStyle(title), TITLE_FRAMES));
  const [frame = /^/, does = 'sets rules on', did = 'issued a circular on'] =
    DEEDS.find(([words]) => words.test(heading)) ?? [];
  // A title may give only the number of the circular that it changes.
  const quoted = /[“‘]([^”’]{20,120})[”’]/.exec(body)?.[1];
  const subject = heading
    .replace(frame, '')
    .replace(/ and (?:to|doing) .*/, '')
    .replace(/^\w+ circular$/, (bare) => (quoted ? `the rules on ${lowered(quoted)}` : bare));
  return {
    kind: 'circular',
    lenders: undefined,
    headline: `${does} ${withArticle(within(WORDS.title, subject))}`,
    news: `${did} ${withArticle(countWords(subject) > WORDS.lead ? within(WORDS.lead, subject) : subject)}`,
    matter: subject.replace(/^the (?!rules)/, '').replace(PREAMBLE, ''),
    itself: does.includes('deadline') || does === 'defers' ? undefined : 'The circular',
  };
}

/** One of the RBI's rulebooks, or an amendment to one. Its name gives the lenders and the matter. */
function fromRulebookName({ title, text }: Release, { theme, term, bindsOnlySome }: Findings) {
  const ownName = /(?<=shall be (?:called|termed as) ).{0,200}/.exec(text)?.[0] ?? '';
  const name = [title, ownName]
    .map((words) => DIRECTIONS_TITLE.exec(inHouseStyle(words)))
    .find(Boolean)?.groups;
  if (!name) return undefined;
  const amends = name.amends ?? name.plainAmends ?? name.amendedLater;
  const matter = lowered(
    (name.matter ?? name.plainMatter ?? '')
      .replace(/^(\w+), (\w+)(?=:)/, '$1 and $2')
      .replace(/ ?:.+/, '')
      .replace(/^Miscellaneous$|^(?:Prudential Norms on|.* Framework for) /, '')
      .replace('Cash Reserve Ratio and Statutory Liquidity Ratio', 'CRR and SLR'),
  );
  const lenders =
    name.lenders &&
    `${bindsOnlySome ? 'certain ' : ''}${lowered(name.lenders.replace('Non-Banking Financial Companies', 'NBFCs').replace('All India', 'All-India'))}`;
  const [does, did] = !amends
    ? ['issues', 'issued']
    : amends.includes('Repeal')
      ? ['repeals', 'repealed its']
      : ['amends', 'amended its'];
  const covering = (words?: string) =>
    `${lenders ? ` for ${lenders}` : ''}${words ? ` on ${withArticle(words)}` : ''}`;
  const update = pattern()`Updated as on (${FULL_DATE})`.exec(inHouseStyle(title))?.[1];
  return {
    kind: `directions${covering()}`,
    headline: `${does} rules${covering(within(WORDS.title, (amends && theme) || matter))}${amends && term && !theme ? `: ${term}` : ''}`,
    news: `${did} directions${covering((amends && theme) || matter)}${update ? `, given here as updated to ${update}` : ''}`,
    matter,
    lenders,
    itself: amends ? 'The change' : 'The rulebook',
  };
}

/** What a circular's body tells that its title does not. */
interface Findings {
  body: string;
  /** The decision as a headline without its subject, such as "caps locker rents". */
  deed?: string;
  /** The one thing in a wide rulebook that an amendment is about. */
  theme?: string;
  /** What its figure is for, if it has no theme. */
  term?: string;
  bindsOnlySome: boolean;
}

/** A title, a dated first sentence and labels, none of which a circular has in plain words. */
export function openingOf(release: Release, regulator: string, findings: Findings) {
  const date = spellDay(release.publishedAt.slice(0, 10));
  const [month, year] = [date.replace(/^\d+ /, ''), release.publishedAt.slice(0, 4)];
  const name = release.source.toUpperCase();
  const { kind, headline, news, matter, lenders, itself } =
    fromRulebookName(release, findings) ?? fromSubjectLine(release.title, findings.body);
  return {
    title: `${name} ${findings.deed ?? headline}`,
    lead: `On ${date}, ${regulator} ${news}.`,
    label: `${[within(WORDS.label, matter), lenders].filter(Boolean).join(', ')} (${name}, ${year})`,
    shortLabel: lenders ? `${lenders} (${name}, ${year})` : `${name} (${year})`,
    citation: `${regulator}’s ${month} ${kind}${matter && ` on ${withArticle(within(WORDS.citation, matter))}`}`,
    itself,
    lenders,
    /** A rulebook of odds and ends has no one subject that its facts could be filed under. */
    isMiscellany:
      matter === '' && itself === 'The rulebook' && release.text.includes('Miscellaneous)'),
  };
}
