import { TITLE_MAX_CHARACTERS } from '../../check/check-topic.ts';
import { abbreviate, abbreviationsIn } from '../text/abbreviations.ts';
import { hasClosedBrackets, headlineHasVerb } from '../text/grammar.ts';
import { inHouseStyle } from '../text/house-style.ts';
import { anyOf, countMatches, pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { withoutDignitaries, withoutPraise } from '../text/plain-voice.ts';
import { inSentenceCase } from '../text/sentence-case.ts';
import { capitalise } from '../text/words.ts';

export const TITLE_CHARACTERS = { min: 30, best: 90, long: 115 };

const FRAMES: Rewrite[] = [
  [
    /^(?:parliament question|press (?:release|note|communique)(?: o[fn])?|english (?:rendering|translation) of)\s*[:–-]*\s*/i,
    '',
  ],
  [/ ?\((?:updated|revised|target\b|acquirer\b)[^()]*\)/gi, ''],
  // Of a boast and a figure, the figure is the news.
  [/^[^:\d]*\b(?:heights|milestone|boost|push|leap|era)\b[^:\d]*: (?=[A-Z].*\d)/i, ''],
  [/\bMemorandum of Understanding(?: \(MoU\))?/i, 'MoU'],
  [/\bDepartment[- ]related Parliamentary (?=Standing)/i, ''],
  [/ \b[A-Z]+\/\S+\/\S+/g, ''],
  [/^(?:the )?government of india\b/i, 'Government'],
  [/; [“"].*|^[“"].*[”"],? says .*? as (?=[A-Z])/, ''],
  [/(?<=[a-z]):(?=[A-Za-z])/, ': '],
  [/(?<!of|for),? (?:from )?\b(?:today|tomorrow|yesterday)\b(?!['’])/gi, ''],
  // A ministry's word for its own efforts leaves only the theme.
  [
    /^(?:central )?government (?:(?:gives|attaches|accords) \w+ (?:priority|importance) (?:to|for)(?: the matter of| ensuring| the)?|strengthens) (?=.{25})| and has (?:taken|undertaken) (?:various|several) .*| in the country\.?$| this month\b/gi,
    '',
  ],
  [/ under (?:PM|Prime Minister) [\w ’']+ leadership/i, ''],
  [/^Minister of State, (?:Shri|Smt\.?) (?:[A-Z]\w+ )+(?=[a-z])/, 'Minister '],
  [/: \d+ \w+ \d{4}$|[.\s]+$/, ''],
];

const BREVITY: Rewrite[] = [
  [/^Ministry of (?:[A-Z]\w+,? |and |& )+(?=has |is |[a-z]+s )/, 'Centre '],
  [/\bGovernment of India\b/, 'Centre'],
  [/ in New Delhi| representatives of| successful(?:ly)?\b/g, ''],
];

/** The places where a long headline can end, the cleanest first. */
const ENDINGS = [
  /; | \| |\. (?=[A-Z][a-z]+ )(?<![A-Z]\. )/g,
  /: | [–—-] |—|, (?=[a-z]+(?:s|ing) |as |with |compared )/g,
  pattern(
    'g',
  )` ${anyOf(`to (?:strengthen|boost|promote|enhance|support|ensure|improve|advance|accelerate|drive|enable|facilitate|provide|expand|build),
    on the (?:occasion|sidelines), in the presence, with an?(?= (?:\\w+ ){0,3}(?:outlay|cost|focus|aim|view)), aimed at, as (?:an?|another|part), through, during(?= (?:the|his|her)), at(?= (?:the )?[A-Z][a-z]), amid, and (?:has|is|addresses)`)} `,
];

const LAST_RESORT =
  / (?:under|across|towards|for|in|with|by|located|causing|connecting|aims?|seeks?|to(?= [a-z]{4})) /g;

function cutsOf(title: string, ending: RegExp): string[] {
  return [...title.matchAll(ending)]
    .map(({ index }) => title.slice(0, index).replace(/,$/, ''))
    .filter(
      (cut) =>
        cut.length >= TITLE_CHARACTERS.min &&
        hasClosedBrackets(cut) &&
        !/\bfrom \S*\d(?!.* to )|\bbetween (?!.* and )|\bconnecting (?!.* (?:with|and|to) )|\b(?:steps|a framework|signs? MoU|aims?|seeks?|able|affected|effort|committed|connection)$/.test(
          cut,
        ) &&
        countMatches(cut, /‘/) <= countMatches(cut, /’(?!s)/),
    )
    .filter((cut) => headlineHasVerb(cut) || title[cut.length] === ';' || !headlineHasVerb(title))
    .reverse();
}

export const cleanCutsOf = (title: string): string[] => [
  title,
  ...ENDINGS.flatMap((ending) => cutsOf(title, ending)),
];

function shortened(title: string): string {
  const clean = cleanCutsOf(title);
  const rough = [...clean.toSorted((a, b) => a.length - b.length), ...cutsOf(title, LAST_RESORT)];
  const within = (limit: number, cuts: string[]) => cuts.find((cut) => cut.length <= limit);
  return (
    within(TITLE_CHARACTERS.best, clean) ??
    within(TITLE_CHARACTERS.long, rough) ??
    within(TITLE_MAX_CHARACTERS, rough) ??
    title
      .slice(0, TITLE_CHARACTERS.long)
      .replace(/(.*[^,]),? (?:of|and|in|for|by|to|with|through) .*/, '$1')
  );
}

const WHO_SAID_IT =
  /^(?:Union Minister|Minister of State)(?: [A-Z][\w.]*){1,5} (?:highlights|outlines|underlines|says)(?: that)? |(?::|,? says) (?:Union Minister |Minister of State )?(?:Shri|Smt|Dr)\b.*$/;

/** Drops a closing ": Name", when the release shows that the name is a speaker's. */
const withoutSpeaker = (headline: string, prose: string): string =>
  headline.replace(/(?: ?: ?|, [Ss]ays )((?:[A-Z][a-z]+ ){1,2}[A-Z][a-z]+)$/, (ending, name) =>
    pattern()`Minister[^.]{0,90}${name}`.test(prose) ? '' : ending,
  );

/** A headline sometimes drops the last word of a name that its text gives in full. */
const withWholeNames = (headline: string, prose: string): string =>
  [...abbreviationsIn(prose)].reduce(
    (whole, [short, name]) =>
      whole.replace(`${name.replace(/ \S+$/, '')} (${short})`, `${name} (${short})`),
    headline,
  );

export function plainTitle(headline: string, prose: string): string {
  const bare = withoutDignitaries(
    withoutSpeaker(rewrite(inHouseStyle(withWholeNames(headline, prose)), FRAMES), prose).replace(
      WHO_SAID_IT,
      '',
    ),
  );
  const plain = withoutPraise(withoutDignitaries(inSentenceCase(bare, prose))).replace(
    WHO_SAID_IT,
    '',
  );
  const brief =
    plain.length > TITLE_CHARACTERS.best ? abbreviate(plain, abbreviationsIn(plain)) : plain;
  return capitalise(
    shortened(brief.length > TITLE_CHARACTERS.best ? rewrite(brief, BREVITY) : brief),
  );
}
