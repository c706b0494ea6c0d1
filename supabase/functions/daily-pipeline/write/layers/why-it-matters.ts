import type { ExamId } from '../../../_shared/study/exams.ts';
import type { Placement } from '../../types.ts';
import type { GlossaryEntry } from '../glossary/glossary.ts';
import { blanksIn, sidesOf } from '../questions/blanks.ts';
import { chanceFrom } from '../questions/chance.ts';
import { type Item, tells } from '../questions/formats.ts';
import { claimOf } from '../questions/points.ts';
import { isJudgmentSummary } from '../story/judgment.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { subjectOf } from '../story/subject.ts';
import { mentions } from '../text/patterns.ts';
import { listOf } from '../text/words.ts';
import { type Detail, detailsIn, earlierFiguresIn } from './exam-details.ts';

interface Topic {
  story: Story;
  facts: string[];
  terms: GlossaryEntry[];
}

const MOST_DETAILS = 3;
const THINGS_COUNTED =
  /^ (?:(?!(?:of|to|in|on|for|and|with|by|from|the|ha[sv]e?|is|are) )[A-Za-z-]+ ){0,2}?[A-Za-z]{3,}s\b(?<!ss|us|wards|officers|participants|workshops)/;
const BY_KIND: Record<string, string> = {
  amount: 'the sum named',
  figure: 'the exact figure',
  period: 'the period',
  date: 'the date',
  ministry: 'the ministry named',
  body: 'the body named',
  law: 'the Act named',
  country: 'the country involved',
  city: 'the place',
};

/** What each exam sets, and the sorts of detail that it likes best. */
const HABITS: Record<ExamId, { sets: string; favours: Detail['sort'][] }> = {
  RBI_B: { sets: 'an RBI Grade B question', favours: ['rate', 'money'] },
  SEBI_A: { sets: 'a SEBI Grade A question', favours: ['period', 'money', 'rate'] },
  NABARD_AB: { sets: 'a NABARD question', favours: ['money', 'date'] },
  UPSC_CSE: { sets: 'a Prelims statement', favours: ['name', 'provision'] },
  CLAT_PG: { sets: 'a CLAT PG question', favours: ['provision', 'name'] },
};

/** The ways in which a topic's own details can be mixed up, the most telling first. */
function trapsAmong(
  details: Detail[],
  { story, facts }: Topic,
  isAsked: (text: string) => boolean,
): string[] {
  const shown = ({ name, value }: Detail) => (isAsked(value) ? name : `${name} (${value})`);
  const isDistinct = ({ name, isExact }: Detail) =>
    isExact && details.filter((other) => other.name === name).length === 1;
  const pairs = details.flatMap((first, at) =>
    details.slice(at + 1).flatMap((second) => {
      if (first.sort !== second.sort || /name|provision/.test(first.sort)) return [];
      if (isDistinct(first) && isDistinct(second))
        return [`Do not confuse ${shown(first)} with ${shown(second)}.`];
      return story.citation && first.sort !== 'count'
        ? [
            `Both ${first.value} and ${second.value} appear in it, and either can be offered for the other.`,
          ]
        : [];
    }),
  );
  const ofRulings = (story.citation ? details : []).flatMap((detail) => {
    if (detail.name === 'how the bench divided')
      return [
        `It was decided ${detail.value}, so a wrong option may offer the minority’s view as the law.`,
      ];
    return detail.name === 'the starting date' && detail.value !== story.date
      ? [`Do not confuse the date of issue (${story.date}) with ${shown(detail)}.`]
      : [];
  });
  const changes = earlierFiguresIn(facts, story).map(
    (figure) => `The earlier ${figure} makes a tempting wrong option.`,
  );
  return [...changes, ...pairs, ...ofRulings];
}

/** Releases are sometimes filed under the wrong ministry, so the text must name it too. */
function ministryTrap({ release: { issuer, text } }: Story): string[] {
  const ministry = issuer.replace('&', 'and').replace(/,(?! )/g, ', ');
  return ministry.startsWith('Ministry of ') && mentions(text.replaceAll('&', 'and'), ministry)
    ? [`Note that the news comes from the ${ministry}, since a wrong option may name another.`]
    : [];
}

const nameIn = (text: string, { names, ambiguousNames = [] }: GlossaryEntry): string | undefined =>
  [...names, ...ambiguousNames].find((name) => mentions(text, name) || mentions(text, `${name}s`));

/** For a headline that is a whole sentence: the one name that the news opens with, or the term in the headline. */
function nearestSubjectOf({
  story: { title, sentences, abbreviations },
  terms,
}: Topic): string | undefined {
  const [opening, ...others] = namesIn(sentences[0]?.text ?? '', abbreviations);
  if (opening && others.length === 0) return opening.text;
  const [named] = terms.flatMap((term) => {
    const name = !term.issuer && nameIn(title, term);
    return name && /^[A-Z]/.test(name)
      ? [
          term.what.startsWith(`The ${name}`)
            ? `the ${/^The ((?:[A-Z]\S* (?:(?:of|for|and) )?)*[A-Z]\w*)/.exec(term.what)?.[1]}`
            : name,
        ]
      : [];
  });
  return named;
}

/** A term that is named once in passing would send the reader to the wrong chapter, and a common one would repeat all day. */
function pointersFor({ story, facts, terms }: Topic): string[] {
  const texts = [story.title, story.title, story.lead ?? story.sentences[0]?.text ?? '', ...facts];
  const isCentral = (term: GlossaryEntry) => {
    // An entry may cover several schemes, and its pointer only one of them.
    const pointedAt = term.names.filter((name) => mentions(term.pointer ?? '', name));
    if (
      pointedAt.length > 0 &&
      !nameIn([story.release.text, ...facts].join(' '), {
        ...term,
        names: pointedAt,
        ambiguousNames: [],
      })
    )
      return false;
    const count = texts.filter((text) => nameIn(text, term)).length;
    if (isJudgmentSummary(story.release)) return count > 0;
    return term.generic ? nameIn(subjectOf(story) ?? '', term) : count > 1;
  };
  return terms.filter(isCentral).flatMap(({ pointer }) => pointer ?? []);
}

/** The first few names, without one that another makes more exact, and with a shared scheme named once. */
function inBrief(names: string[]): string {
  const distinct = [...new Set(names)].filter(
    (name) => !names.some((other) => other !== name && other.endsWith(name.replace(/^the/, ''))),
  );
  return listOf(distinct.slice(0, MOST_DETAILS)).replace(
    / under (.+?)(?=(?:,| and) the [\w -]+? under \1)/g,
    '',
  );
}

function broadlyAsked({ story, facts }: Topic, isAsked: (text: string) => boolean): string {
  if (isJudgmentSummary(story.release)) return 'what the Court held and on what ground';
  if (story.citation) return 'whom it binds and what it now allows or requires';
  const blanks = facts.flatMap((fact) =>
    blanksIn(claimOf(fact, story).text, story.release, chanceFrom(fact)),
  );
  const names = blanks.flatMap((blank) => {
    const things = blank.kind === 'number' && THINGS_COUNTED.exec(sidesOf(blank).after);
    if (things) return `the number of${things[0]}`;
    const name = blanks.find(({ kind }) => kind === blank.kind) === blank && BY_KIND[blank.kind];
    return name ? name + (isAsked(blank.answer) ? '' : ` (${blank.answer})`) : [];
  });
  return inBrief(names) || 'who acted and what changed';
}

/** The examiner's angle: what can be asked, what it is confused with, and the concept behind it. It never answers the sample question. */
export function writeAngle(
  { examId, subject: paper }: Placement,
  topic: Topic,
  sample: Item,
): string {
  const { story, facts } = topic;
  const { favours, sets } = HABITS[examId];
  const isAsked = (text: string) =>
    sample.blanks.some(
      (blank) => tells(text, blank) || (/\d/.test(blank.answer) && mentions(text, blank.answer)),
    );
  const subject = subjectOf(story) ?? nearestSubjectOf(topic);
  const appeal = ({ sort, isExact }: Detail) =>
    2 * Number(favours.includes(sort)) + Number(isExact);
  const details = detailsIn(facts, story, subject).sort((a, b) => appeal(b) - appeal(a));
  const likeliest = inBrief(
    details.map(({ name, sort, value }) =>
      sort === 'provision' && !isAsked(value) ? value : name,
    ),
  );

  const pointer = pointersFor(topic).find((text) => !isAsked(text));
  const trap = [
    ...trapsAmong(details, topic, isAsked),
    ...(pointer ? [] : ministryTrap(story)),
  ].find((text) => !isAsked(text));
  return [
    `Under ${paper}, ${sets} on ${subject ?? 'this news'} is likeliest to turn on ${likeliest || broadlyAsked(topic, isAsked)}.`,
    trap,
    pointer && `Link it to the static syllabus: ${pointer}`,
  ]
    .filter(Boolean)
    .join(' ');
}
