import { countWords } from '../../../_shared/study/layers.ts';
import { filled, tells } from '../questions/blank.ts';
import { ABOUT, THINGS } from '../questions/phrases.ts';
import { type Point, WORTH } from '../questions/points.ts';
import { captionFor, dated } from '../questions/setting.ts';
import { YEAR } from '../questions/sizes.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { mentions, pattern } from '../text/patterns.ts';
import { keywords, listOf } from '../text/words.ts';

/** A point that the angle can name. */
export interface Detail extends Point {
  name: string;
  /** The scheme or law without which a name such as "the outlay" says too little. */
  owner?: string;
  /** The answer with the words that keep it true, as in "about ₹5 lakh per family". */
  value?: string;
}

const ROOM = { details: 3, words: 26 };
const STANDS_ALONE =
  /^(?!the )|^the (?:venue|partner country|(?:\w+ )+(?:deficit|exports|imports)|.*(?:retail|food|CPI|WPI) inflation|.* \d{4}|(?:policy )?repo rate)$|['’]s |(?<!number|date|ministry|target) (?:of|for|with|in|on|at|under|during) /;
const OWNERS = /^(?:Scheme|Bill|Act|Rules|Policy|Survey|Portal)|Project$/;
const FOR_A_PART = /\bfor (?!(?:the |a )?(?:period|\w+ years|\d|FY))/;
const HEDGE = pattern()`(?:up to (?=a maximum of $)|${ABOUT}$)`;
const PER = /^(?: (?:per|a) [a-z]+| of GDP| of the (?:\w+ )?cost)+(?=[ ,.])/;
const COUNTED = pattern()`^ ${THINGS}`;
const ACT =
  /^ of (?:the )?(?!Constitution)(?:[A-Z(][\w()-]* (?:(?:of|and|from) )?){0,8}?(?:Act|Sanhita|Code(?! of)|List I+|[A-Z]\w*[A-Z](?! Act| and))\b/;

function provisionName({ before, answer, after, kind }: Point): string | undefined {
  if (kind === 'law') return /\b[Uu]nder (?:the )?$/.test(before) ? `the ${answer}` : undefined;
  if (!/(?:^|, |\b(?:[Uu]nder|per|by|violat\w+|offends|attracts?) )$/.test(before))
    return undefined;
  const [act] = ACT.exec(after) ?? [];
  return act ? answer + act : answer.startsWith('Article') ? answer : undefined;
}

function ownerOf(point: Point, { abbreviations, matter }: Story): string | undefined {
  // What is launched or paid for under a mission is not the mission.
  const sentence = /launch|outlay/.test(point.aspect ?? '')
    ? filled(point).replace(/\b[Uu]nder [^,]*/g, '')
    : filled(point);
  const [names = []] = [sentence, point.claim.label ?? '']
    .map((text) => namesIn(text, abbreviations))
    .filter((found) => found.length > 0);
  const [name, ...others] = names;
  // A scheme has an outlay. A cost that is named beside it is that of some work.
  const mayOwn = point.name?.endsWith('cost') ? /Project$/ : OWNERS;
  if (name)
    return others.length === 0 &&
      !/Scheme for [a-z]/.test(sentence) &&
      mayOwn.test(`${name.kind} ${name.text}`)
      ? name.text
      : undefined;
  return matter && /outlay|launch|body/.test(point.aspect ?? '') && mentions(sentence, matter)
    ? matter
    : undefined;
}

function detailOf(point: Point, story: Story): Detail | undefined {
  const name = /provision|law/.test(point.kind) ? provisionName(point) : point.name;
  // "An allocation of ₹5 crore for buses" is not the whole scheme's.
  if (
    !name ||
    ((point.aspect === 'outlay' || name.endsWith('assistance')) && FOR_A_PART.test(point.after))
  )
    return undefined;
  if (/partner|place/.test(point.aspect ?? '') && tells(story.title, point)) return undefined;
  const [hedge = ''] = HEDGE.exec(point.before) ?? [];
  const unit = point.kind === 'count' && !name.includes('number of') ? COUNTED : PER;
  const lacksItsPeriod =
    /level|tally/.test(point.aspect ?? '') && YEAR.test(filled(point)) && !YEAR.test(name);
  const value = lacksItsPeriod
    ? undefined
    : hedge.toLowerCase() + point.answer + (unit.exec(point.after) ?? '');
  if (story.citation || STANDS_ALONE.test(name)) return { ...point, name, value };
  const owner = ownerOf(point, story);
  const isOfTheSubject =
    point.kind === 'count' && story.subjectWords.intersection(keywords(name)).size > 1;
  return owner || isOfTheSubject ? { ...point, name, value, owner } : undefined;
}

/** The first few points that can be named beyond doubt. A name with two answers gets neither. */
export function detailsAmong(points: Point[], story: Story): Detail[] {
  const details = points.flatMap((point) => detailOf(point, story) ?? []);
  const distinct = details.filter(
    (detail) => details.find(({ answer }) => answer === detail.answer) === detail,
  );
  const named = [
    ...Map.groupBy(distinct, ({ name, owner }) => `${name} ${owner}`).values(),
  ].flatMap(([first, ...others]) =>
    first && others.length > 0
      ? { ...first, name: first.name.replace(/^the/, 'each'), value: undefined }
      : (first ?? []),
  );
  const wordsIn = (some: Detail[]) => countWords(inBrief(some, () => true));
  return named
    .slice(0, ROOM.details)
    .filter((_, at, all) => at === 0 || wordsIn(all.slice(0, at + 1)) <= ROOM.words);
}

/** Details as a list, each with its value if that may be told. */
export function inBrief(details: Detail[], mayTell: (text: string) => boolean): string {
  const phrases = details.map(({ name, owner, value, aspect = '' }, at) => {
    const link = /outlay|launch|body|deadline/.test(aspect) ? 'of' : 'under';
    const isKnown = !owner || owner === details[at - 1]?.owner;
    const named = isKnown ? name : `${name} ${link} ${owner}`;
    return value && mayTell(value) && !name.includes(value) ? `${named} (${value})` : named;
  });
  return listOf(phrases);
}

/** Short facts to quote, for a topic with no detail that can be named. */
export function keyFactsAmong(points: Point[], story: Story): string[] {
  return points
    .filter(({ worth }) => worth >= WORTH.good + 0.5)
    .filter((point) => story.citation || !captionFor([point], story))
    .map((point) => dated(filled(point), point, story))
    .filter((fact) => countWords(fact) <= ROOM.words);
}
