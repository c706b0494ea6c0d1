import { BASE_VERB, FINITE_VERB } from '../text/grammar.ts';
import { anyOf, pattern, rewrite, type Rewrite } from '../text/patterns.ts';
import { withoutDignitaries } from '../text/plain-voice.ts';

const HONORIFIC = /\b(?:Shri|Sh|Smt|Sushri|Dr|Prof)\b\.?/;
const SAYS = anyOf(
  'says, tells, informs \\w+ Sabha (?:of|about), highlights, outlines, underlines, underscores, stresses, emphasi[sz]es, hails, lauds, commends',
);
const ACTS = pattern()`(?:to ${BASE_VERB}|${FINITE_VERB}|(?:review|dedicates|asks|urges|interacts|presides|performs|awards|graces|attends|confers|${SAYS})\b)`;

/** A minister at the head of a headline, by office or by name. The Prime Minister's acts are news in themselves. */
const MINISTER = pattern(
  'i',
)`^(?!.{0,12}(?:Prime Minister|President|PM\b))(?:(?:(?:Union|MoS|Raksha|Minister|(?:\S+ ){1,3}Minister)\b.{0,150}?)?${HONORIFIC}(?: [\w.]+){1,4}?|(?:Union(?: \w+){0,3}?|(?!Chief)\w+) Minister(?: \w+){0,3}?|Raksha Mantri|(?:FM|Minister of State)(?: \w+){2,3}?),? (?:formally |virtually )?(?=${ACTS} )`;

const PARTICIPLES: Record<string, string> = {
  launch: 'launched',
  inaugurat: 'inaugurated',
  unveil: 'unveiled',
  dedicat: 'inaugurated',
  present: 'presented',
};
const OPENS = pattern(
  'i',
)`^(to )?(${Object.keys(PARTICIPLES).join('|')})\w* (?:to the nation )?(.+?)((?: (?:in|at|from|to) .*?)?)(?:(?:,| and) ${FINITE_VERB} .*| with .*Minister.*)?$`;
const DECIDES =
  /^(?:approves|sanctions|releases|announces|orders|directs|notifies|asks|urges|reviews?|introduces|proposes) /i;
const ATTENDS = pattern(
  'i',
)`^(?:(?:to )?(?:chair|address|attend|grace|hold)(?:e?s|ed)?|presides over|performs|delivers .*?address at|${SAYS}(?: that)?) `;

/** What a minister did, without the minister: a decision is the Centre's, and an event is its own news. */
function withoutMinister(clause: string): string {
  const [minister] = MINISTER.exec(clause) ?? [];
  if (!minister) return clause;
  const deed = clause.slice(minister.length);
  const [, isPlanned, verb = '', thing, place] = OPENS.exec(deed) ?? [];
  if (thing)
    return `${thing} ${isPlanned ? 'to be ' : ''}${PARTICIPLES[verb.toLowerCase()]}${place}`;
  if (ATTENDS.test(deed)) return deed.replace(ATTENDS, '');
  return DECIDES.test(deed)
    ? `Centre ${deed.replace(/^review /i, 'reviews ')}`
    : `Minister ${deed}`;
}

const BARE_NAME = /^[A-Z][a-z]+ [A-Z][a-z]+|(?<=: ?|[Ss]ays )(?:[A-Z][a-z]+ ){1,2}[A-Z][a-z]+$/g;

const BYSTANDERS: Rewrite[] = [
  // A remark with no figure says less than the name of the meeting where it was made.
  [pattern()`^[^\d:]*: [^:]{0,60}${HONORIFIC}(?: [A-Z][\w.]*)+ at (?=.{25})`, ''],
  [
    pattern(
      'i',
    )`(?: ?[:–-] |,? says )(?:(?:Union|MoS|Minister|PM|Prime|Vice)\b[^:;]{0,80})?${HONORIFIC}(?: [\w.]+){1,4}(?: (?:tells|in|at) .*)?$`,
    '',
  ],
  [
    /(?: ?: |,? says )(?:Union (?:\w+ ){0,3}Minister(?: \w+){0,3}|(?:Prime Minister|PM)(?: Modi)?|Vice.President|Lok Sabha Speaker|Raksha Mantri|Government)$/i,
    '',
  ],
  [/^[“"].*[”"],? says .*? as |^.* co-chair(?:s|ed)? (?:the )?/i, ''],
  [
    pattern(
      'i',
    )`,? (?:in the presence|under the (?:\w+ )?(?:chair\w*|leader)ship) of .*?(?:${HONORIFIC}(?: (?!on\b|to\b|for\b|in\b|at\b)\w+){1,3}|$)`,
    '',
  ],
  [/ (?:in|under) (?:\w+ ){0,4}\w+['’]s (?:presence|leadership)/i, ''],
];

/** Marks a bare name at either end as a person's, when the release shows it to be one. */
const withHonorifics = (headline: string, prose: string): string =>
  headline.replace(BARE_NAME, (name, at: number) => {
    const sign = at === 0 ? HONORIFIC : pattern()`Minister[^.]{0,90}|${HONORIFIC}`;
    return pattern()`${sign} ?${name}`.test(prose) ? `Shri ${name}` : name;
  });

/** In "Minister opens a port; reviews its work", the second deed has no subject once the minister is gone. */
const FURTHER_DEED = pattern('i')`[:;] (?=\w+s )${ACTS} .*`;

/** A headline without the people who said, opened or watched what it reports. */
export const withoutSpeakers = (headline: string, prose: string): string =>
  withoutDignitaries(
    rewrite(withHonorifics(headline, prose), BYSTANDERS)
      .replace(FURTHER_DEED, (deed, _, whole) => (MINISTER.test(whole) ? '' : deed))
      .split(/(?<=[:;] )/)
      .map((clause) => clause.replace(/^.*?(?=[:;] $|$)/, withoutMinister))
      .join(''),
  ).replace(/\b(?:Prime Minister|PM)(?: Narendra)? Modi\b/gi, 'Prime Minister');
