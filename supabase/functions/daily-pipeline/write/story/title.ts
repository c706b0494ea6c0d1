import { TITLE_MAX_CHARACTERS } from '../../check/check-topic.ts';
import { properNamesIn } from '../glossary/presence.ts';
import { abbreviationsIn } from '../text/abbreviations.ts';
import { inHouseStyle, spellNumericDates } from '../text/house-style.ts';
import { rewrite, type Rewrite } from '../text/patterns.ts';
import { inSentenceCase } from '../text/sentence-case.ts';
import { unglue } from '../text/unglue.ts';
import { capitalise } from '../text/words.ts';
import { shortTitle } from './short-title.ts';
import { withoutBoasts } from './title-boasts.ts';
import { withoutSpeakers } from './title-speakers.ts';

const FRAMES: Rewrite[] = [
  [
    /^(?:parliament question|(?:first )?press (?:release|note|communique)(?: o[fn])?(?: release of)?|english (?:rendering|translation) of)\s*[:–-]*\s*/i,
    '',
  ],
  [/ ?\((?:updated|revised|target\b|acquirer\b|on a )[^()]*\)| \b[A-Z]+\/\S+\/\S*\d\S*/gi, ''],
  [/(?<=[a-z]):(?=[A-Za-z])|(?<=[a-z\d])- (?=[A-Z])/, ': '],
  [/(?<=\w) -(?=\w)/, '-'],
  [/(?<=\bIndia) [–-] (?=[A-Z])/i, '-'],
  [/(?<!of|for),? (?:from )?\b(?:today|tomorrow|yesterday|this month)\b(?!['’])/gi, ''],
  [/; [“"].*|: \d+ \w+ \d{4}$|[.:\s]+$/, ''],
];

const OFFICIALESE: Rewrite[] = [
  [/^[“"]([^“”"]*)[”"]$|^([^“”"]*)[”"]$/, '$1$2'],
  [/\bMemorandum of Understanding(?: \(MoU\))?/i, 'MoU'],
  [
    /\bDepartment[- ]related Parliamentary (?=Standing)|\bUnion (?=Ministry|Cabinet)|\brepresentatives of /gi,
    '',
  ],
  [/^(?:the )?(?:government of india|(?:union|central) government)\b/i, 'Government'],
  [
    /(?<=President) of India\b|(?: held)? (?:in|at) New Delhi\b| (?:in|across) (?:the )?country(?!['’])/gi,
    '',
  ],
  [/ (?:(?:Private|P[vt][te]\.?) )?(?:Limited|Ltd\.?|LTD|Inc\.?)(?= |,|$)(?<=^CCI .*)/g, ''],
  [/(?<=^CCI approves )(?:the )?(?:proposed )?(?:combination involving (?:the )?)?/, ''],
  [/\b(?:certain|(?<=% ))(?: ?equity)? ?shareholding (?:of|in)\b/, 'stake in'],
  [
    / on base \d{4}=100| via video conferencing|,? \b(?:[PA]?VSM|UYSM|[VSN]M)\b(?=.* (?:takes|assumes))/gi,
    '',
  ],
  [/ & /g, ' and '],
  [/ with and into /, ' into '],
  [/(?<!^(?:.{0,7}|.* that .*)) (?:is|are|was|were|ha(?:s|ve) been) (?=(?:\w+ed|held)\b)/, ' '],
];

/** A headline sometimes drops the last word of a name that its text gives in full. */
const withWholeNames = (headline: string, prose: string): string =>
  [...abbreviationsIn(prose)].reduce(
    (whole, [short, name]) =>
      whole.replace(`${name.replace(/ \S+$/, '')} (${short})`, `${name} (${short})`),
    headline,
  );

/** A release's headline, made short and plain. */
export function plainTitle(headline: string, prose: string): string {
  const bare = rewrite(inHouseStyle(withWholeNames(unglue(headline), prose)), FRAMES);
  const news = rewrite(withoutSpeakers(bare, prose), OFFICIALESE);
  const plain = inSentenceCase(news, prose, properNamesIn(news));
  const dated = spellNumericDates(inHouseStyle(plain), () => true);
  const title = shortTitle(withoutBoasts(capitalise(dated)), prose);
  return title.length > TITLE_MAX_CHARACTERS
    ? title.slice(0, TITLE_MAX_CHARACTERS).replace(/,? \S*$/, '')
    : title;
}
