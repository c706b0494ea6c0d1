import { countWords } from '../../../_shared/study/layers.ts';
import { ABOUT } from '../questions/aspects.ts';
import { filled } from '../questions/blank.ts';
import type { Point } from '../questions/points.ts';
import { YEAR } from '../questions/sizes.ts';
import { namesIn } from '../story/names.ts';
import type { Story } from '../story/story.ts';
import { mentions, pattern } from '../text/patterns.ts';
import { listOf } from '../text/words.ts';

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
  /^(?!the )|^the (?:venue|partner country|(?:\w+ )+(?:deficit|inflation|exports|imports)|(?:policy )?repo rate|number of .*[A-Z].*)$|(?<!number|date|ministry) (?:of|for|with|in|on|under|during) /;
const FOR_A_PART = /\bfor (?!(?:the |a )?(?:period|\w+ years|\d|FY))/;
const HEDGE = pattern()`(?:up to (?=a maximum of $)|${ABOUT}$)`;
const PER = /^(?: (?:per|a) (?:[a-z]+))+(?=[ ,.])/;
const ACT =
  /^ of (?:the )?(?!Constitution)(?:[A-Z(][\w()-]* (?:(?:of|and|from) )?){0,8}?(?:Act|Sanhita|Code(?! of)|List I+|[A-Z]\w*[A-Z](?! Act))\b/;

function provisionName({ answer, after }: Point): string | undefined {
  const [act] = ACT.exec(after) ?? [];
  return act ? answer + act : answer.startsWith('Article') ? answer : undefined;
}

function ownerOf(point: Point, { abbreviations, matter }: Story): string | undefined {
  // What is "launched under" a mission is not the mission.
  const sentence =
    point.aspect === 'launch' ? filled(point).replace(/\b[Uu]nder [^,]*/, '') : filled(point);
  const names = namesIn(sentence, abbreviations);
  if (names.length > 0) return names.length === 1 ? names[0]?.text : undefined;
  return matter && point.aspect === 'outlay' && mentions(sentence, matter) ? matter : undefined;
}

function detailOf(point: Point, story: Story): Detail | undefined {
  const name = point.kind === 'provision' ? provisionName(point) : point.name;
  // "An allocation of ₹5 crore for buses" is not the whole scheme's.
  if (!name || (point.aspect === 'outlay' && FOR_A_PART.test(point.after))) return undefined;
  const [hedge = ''] = HEDGE.exec(point.before) ?? [];
  const lacksItsPeriod =
    /level|tally/.test(point.aspect ?? '') && YEAR.test(filled(point)) && !YEAR.test(name);
  const value = lacksItsPeriod
    ? undefined
    : hedge.toLowerCase() + point.answer + (PER.exec(point.after) ?? '');
  if (story.citation || STANDS_ALONE.test(name)) return { ...point, name, value };
  const owner = ownerOf(point, story);
  return owner ? { ...point, name, value, owner } : undefined;
}

/** The first few points that can be named beyond doubt. A name with two answers is in doubt. */
export function detailsAmong(points: Point[], story: Story): Detail[] {
  const details = points.flatMap((point) => detailOf(point, story) ?? []);
  const isSure = (detail: Detail) =>
    details.find(({ answer }) => answer === detail.answer) === detail &&
    details.every(
      ({ name, owner, answer }) =>
        name !== detail.name || owner !== detail.owner || answer === detail.answer,
    );
  const wordsIn = (some: Detail[]) => countWords(inBrief(some, () => true));
  return details
    .filter(isSure)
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
