import { PARTNERS } from '../glossary/entries/partners.ts';
import type { GlossaryEntry } from '../glossary/entry.ts';
import { subjectsIn } from '../glossary/presence.ts';
import { caseNameOf } from '../questions/cases.ts';
import { MOVED } from '../questions/phrases.ts';
import type { Point } from '../questions/points.ts';
import { subjectDefinedBy } from '../questions/subjects.ts';
import { isJudgmentSummary } from '../judgments/judgment.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { inMidSentence, subjectOf, withArticle } from '../story/subject.ts';
import { introduce } from '../text/abbreviations.ts';
import { mentions, pattern } from '../text/patterns.ts';
import { keywords, shareIn, withoutThe } from '../text/words.ts';

export type News = 'judgment' | 'rule' | 'law' | 'merger' | 'abroad' | 'scheme' | 'data' | 'other';

export interface Topic {
  story: Story;
  facts: string[];
  background: GlossaryEntry[];
  points: Point[];
}

/** What kind of news a topic is, and its subject if that has a sure name. */
export interface Matter {
  news: News;
  name?: string;
}

const LEAST_SHARE_TOLD = 0.6;
const MERGER = /\b(?:CCI|Competition Commission)\b.* approves/;
const GIVES_A_TREND = /\d%.*\b20\d\d|20\d\d\b.*\d%|\b(?:increased|rose|grew|fell|declined)\b.*\d/;
const NEWS_BY_KIND: Record<string, News> = {
  Scheme: 'scheme',
  Bill: 'law',
  Act: 'law',
  Rules: 'law',
};
const NEWS_BY_SORT = { law: 'law', scheme: 'scheme', figure: 'data', body: 'other' } as const;
/** A heading such as "Strengthening of the Pond Act" looks like a name. */
const HEADING =
  /^the (?:\w+(?:ing|tion|ments?)|Status|Progress|Impact|Benefits) (?:of|for|on) (?!.*\d{4}$)/;

/** The one scheme or law that both the title and the facts name. */
function namedIn({ title, abbreviations }: Story, facts: string[]): Matter | undefined {
  const isInTitle = (name: string) =>
    ([...abbreviations].find((forms) => forms.includes(name)) ?? [name]).some((form) =>
      mentions(title, form),
    );
  const [name, ...others] = facts
    .flatMap((fact) => namesIn(fact, abbreviations))
    .filter(({ text }) => !HEADING.test(text) && isInTitle(withoutThe(text)));
  const news = name && others.every(({ kind }) => kind === name.kind) && NEWS_BY_KIND[name.kind];
  return news ? { news, name: name.text } : undefined;
}

/** The glossary's name for what the title names. */
function definedIn(title: string, entry?: GlossaryEntry): Matter | undefined {
  const subject = entry && !entry.issuer && subjectDefinedBy(entry);
  if (!subject) return undefined;
  const { article, name, short = name, sort } = subject;
  if (!mentions(title, name) && !mentions(title, short)) return undefined;
  return { news: NEWS_BY_SORT[sort], name: article.toLowerCase() + name };
}

const FIGURE_NAME = pattern()`^(?!Under|In |With|As |During|It |This )((?:(?!(?:that|which|has|is|was) )[^\s,\d]+ ){1,9}?(?!ha[sv]|w(?:as|ere) )[^\s,\d]+)(?: (?:during|in|for) [^,]*\d)? (?:(?:has|have|was|were) )?(?:been )?(?:${MOVED}(?: \w+ly)? to|(?:is|are) estimated at|stood at|reached) (?:\w+ )?$`;

/** What a figure measures, if its sentence opens by saying so. */
export function figureNameOf({ before }: Point): string | undefined {
  const [, name] = FIGURE_NAME.exec(before) ?? [];
  return name && inMidSentence(name);
}

/** What the title is about, unless that is a slogan which the facts never use. */
function subjectIn(story: Story, facts: string[]): string | undefined {
  const told = keywords(introduce(facts.join(' '), story.abbreviations));
  return [
    subjectOf(story),
    ...subjectsIn(story.title)
      .filter((name) => /[A-Z]/.test(name) && mentions(story.title, name))
      .map(withArticle),
  ].find((name) => name && !HEADING.test(name) && shareIn(keywords(name), told) > LEAST_SHARE_TOLD);
}

export function newsOf({ story, facts, background: [entry], points }: Topic): Matter {
  const { citation, release, title } = story;
  if (isJudgmentSummary(release)) return { news: 'judgment', name: caseNameOf(story) };
  if (citation) return { news: 'rule', name: citation };
  if (MERGER.test(title)) return { news: 'merger' };
  const partner = PARTNERS.find((other) => other === entry)?.names.find(
    (name) => mentions(title, name) && !/(?:ian|ese|ish|ch)$/.test(name),
  );
  if (partner) return { news: 'abroad', name: `India–${partner} ties` };
  const named = namedIn(story, facts) ?? definedIn(title, entry);
  if (named) return named;
  const isData = facts.filter((fact) => GIVES_A_TREND.test(fact)).length >= facts.length / 2;
  const figure = isData ? points.map(figureNameOf).find(Boolean) : undefined;
  const name = subjectIn(story, facts) ?? figure;
  return { news: isData && name ? 'data' : 'other', name };
}
