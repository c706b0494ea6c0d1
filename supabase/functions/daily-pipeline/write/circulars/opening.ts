import { countWords } from '../../../_shared/study/layers.ts';
import { spellDay } from '../../check/dates.ts';
import type { Release } from '../../types.ts';
import { fittingTitle, titlesOn } from '../rulings/title.ts';
import { FULL_DATE, inHouseStyle } from '../text/house-style.ts';
import { pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { capitalise } from '../text/words.ts';
import { lowered, withArticle, within } from './names.ts';

const DIRECTIONS_TITLE =
  /Reserve Bank of India ?[([](?:(?<lenders>(?:(?! by )[^–)])+?(?:Banks?|Companies|Institutions|Dealers|Issuers))(?: \(\w+\))?(?: ?[–-] ?|(?<=Companies) (?=[A-Z])|(?=\))))?(?<matter>.*?)[)\]][ –-]*(?<amends>(?:\w+ )?\(?(?:Amendment|Repeal)\)? )?(?:Supervisory )?(?:Directions|Guidelines)(?<amendedLater>.{0,20}(?:Amendment|Repeal))?|^(?!.*Reserve Bank)(?<plainMatter>[^:]+?) (?<plainAmends>\(Amendment\) )?Directions, \d{4}$/;
const WORDS = { label: 8, citation: 11, lead: 22 };

const BRIEF_LENDERS: Rewrite[] = [
  [/commercial banks/, 'banks'],
  [/urban co-operative banks/, 'UCBs'],
  [/all-India financial institutions/, 'AIFIs'],
];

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
    /^(?:further )?(?:extension|deferment) (?:of timelines? for|towards)(?: (?:adoption and |mandatory )?implementation of)? /,
    'extends the deadline for',
    'extended the deadline for',
  ],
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
function fromSubjectLine(title: string, { whom = '', bindsOnlySome }: Findings) {
  const heading = lowered(rewrite(inHouseStyle(title), TITLE_FRAMES));
  const [frame = /^/, does = 'sets rules on', did = 'issued a circular on'] =
    DEEDS.find(([words]) => words.test(heading)) ?? [];
  const subject = heading.replace(frame, '').replace(/ and (?:to|doing) .*/, '');
  const bound = /^to (?:the |all )?((?:\w+ )??\w+s)\b/.exec(whom)?.[1];
  return {
    kind: 'circular',
    lenders: bindsOnlySome && bound ? `certain ${bound}` : undefined,
    headlines: titlesOn(
      subject,
      (matter) => ` ${does} ${withArticle(matter)}`,
      ...(does.endsWith('rules on') ? [(matter: string) => `: ${capitalise(matter)}`] : []),
    ),
    news: `${did} ${withArticle(countWords(subject) > WORDS.lead ? within(WORDS.lead, subject) : subject)}`,
    matter: subject.replace(/^the (?!rules)/, '').replace(PREAMBLE, ''),
    // A new deadline is soon past or put off again, and comes without the rules that it is for.
    teachesNothing: does.includes('deadline'),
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
  const matter =
    (amends && theme) ||
    lowered(
      (name.matter ?? name.plainMatter ?? '')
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
  return {
    kind: `directions${covering()}`,
    headlines: matter
      ? titlesOn(
          amends && term && !theme ? `${matter} (${term})` : matter,
          (words) => ` ${does} rules${covering(words)}`,
          (words) => ` ${does} rules${rewrite(covering(words), BRIEF_LENDERS)}`,
          (words) => ` rules${rewrite(covering(), BRIEF_LENDERS)}: ${words}`,
        )
      : [` ${does} rules${covering()}`],
    news: `${did} directions${covering(matter)}`,
    matter,
    lenders,
    // A rulebook of odds and ends has no one subject that its facts could be filed under.
    teachesNothing: matter === '' && text.includes('Miscellaneous)'),
  };
}

/** What a circular's body tells that its title does not. */
interface Findings {
  /** The one thing in a wide rulebook that an amendment is about. */
  theme?: string;
  /** What its figure is for, if it has no theme. */
  term?: string;
  /** Such as "with immediate effect". */
  start?: string;
  /** Such as "to brokers having over 500 clients". */
  whom?: string;
  bindsOnlySome: boolean;
}

/** A title, a dated first sentence and labels, none of which a circular has in plain words. */
export function openingOf(release: Release, regulator: string, findings: Findings) {
  const date = spellDay(release.publishedAt.slice(0, 10));
  const [month, year] = [date.replace(/^\d+ /, ''), release.publishedAt.slice(0, 4)];
  const update = pattern()`Updated as on (${FULL_DATE})`.exec(inHouseStyle(release.title))?.[1];
  const name = release.source.toUpperCase();
  const { kind, headlines, news, matter, lenders, teachesNothing } =
    fromRulebookName(release, findings) ?? fromSubjectLine(release.title, findings);
  return {
    title: fittingTitle(headlines.map((headline) => name + headline)),
    lead: `On ${date}, ${regulator} ${[news, update ? `given here as updated to ${update}` : findings.start?.replace(`effect from ${date}`, 'immediate effect')].filter(Boolean).join(', ')}.`,
    label: `${[within(WORDS.label, matter), lenders].filter(Boolean).join(', ')} (${name}, ${year})`,
    shortLabel: lenders ? `${lenders} (${name}, ${year})` : `${name} (${year})`,
    citation: `${regulator}’s ${month} ${kind}${matter && ` on ${withArticle(within(WORDS.citation, matter))}`}`,
    matter,
    teachesNothing,
  };
}
