import { countWords } from '../../../_shared/study/layers.ts';
import { anyOf, pattern, wordsLike } from '../text/patterns.ts';
import { capitalise, decapitalise, keywords } from '../text/words.ts';
import { splitSentences } from '../text/split.ts';
import { hasGluedWords } from './names.ts';
import { inPlainCourtWords, type Statement } from './voices.ts';
import { formsOf, isProse, POINT_WORTH, pointsBack, type RulingPoint } from '../rulings/points.ts';

const HELD = anyOf('held, ruled, declared, clarified, reiterated, concluded, affirmed, reaffirmed');
const SAID = anyOf(
  'found, observed, noted, stated, reasoned, explained, emphasi[sz]ed, stressed, acknowledged, highlighted, recogni[sz]ed',
);
const ORDERED = anyOf(
  'upheld, struck down, overruled, overturned, quashed, set[ -](?:aside|up), declared, directed, ordered, granted, rejected the \\S+ (?:demand|challenge|plea), found .* guilty, acquitted, established an?, waived, constituted, (?:laid down|issued|established|framed) (?:\\w+ )?guidelines, delivered a split, recogni[sz]ed the',
);
const COURT = /\b[Tt]he (?:Court|majority)(?:, [^,]+,)? (?:\w+ly )?/;
const ATTRIBUTION = pattern()`^${COURT}(?:${HELD}|${SAID}) that,? `;
const DECIDES = pattern()`${COURT}(?:${ORDERED}|held|${HELD} that)`;
const MAKES_LAW = wordsLike('struck down, unconstitutional, split verdict, right (?:to|against)');

const OVERRULES = /\bover(?:ruled|turned the judge?ment)\b/;
const RESTATES_A_PROVISION =
  /^(?:Article|Section) (?:\S+ ){1,7}(?:guarantees|states|provides|allows) /;

const STATES_LAW = wordsLike(
  'is, are, can, cannot, must, should, shall, may, need not, does not, do not, ha(?:s|ve) (?:the|no|an?), would (?:not )?\\w+, will, requires?, means, includes?, protects, guarantees, violates?, applies',
  '',
);
const FIGURE = /\b(?:days|weeks|months|years)\b|₹|%/;
const LEAVES_OPEN =
  /\bnot (?:necessary to|required to be|need to be) (?:decide|answer|address)|\bissue of whether\b/;
const PROVISION = /\b(?:Article|Section|Entry|Rule)s? \d/;
/** Settles only this dispute, and teaches no law. */
const OF_THE_PARTIES = wordsLike(
  'the (?:appellant|petitioner|respondent|complainant)s?(?<!the complainant), in (?:this|the present) case, case at hand, (?<!that \\S+ )witnesses, Registry, show cause, status report, the appeal, the Tribunal',
  '',
);
/** An argument, or what another court or an earlier case said, is not the law. */
const ANOTHERS_VIEW = wordsLike(
  `authored, argued, contended, prayed, claimed, alleged that, submitted that, (?:High|[Tt]rial) Court (?:had )?(?:held|found|\\w+ed), (?:[Ii]n|of) (?:[A-Z][\\w.]* )+v\\.?, ^In [A-Z]\\w+, (?<!over(?:rul|turn)ed (?:the|its) )(?:decision|judge?ment|Court|Bench|observations?|directions issued|order) in (?:the )?[A-Z][\\w.]*, had held`,
  '',
);
const POINTS_BACK =
  /^(?:It|They|This|These|Those|Such|Alternative|There (?:was|could)|The (?:condition|report|details|question|evidence|inclusion|provision|term|decision|order|exemption|challenge|directions?)s? (?!of |to |“|‘))/;

/** A reason or a gloss at the end of a holding. */
const SPARE_WORDS = [
  /(?<=The Court), while [^,]*,| \((?!\w{1,4}\))[a-z][^()]*\)/g,
  /(?<=Article \S+) of the Constitution\b/g,
  /, (?:as (?:it|there|they|such|\w+ing) |because |since |thereby |which (?:guarantees|requires?|provides) )[^,;]*(?=\.$)/,
];

/** How much an examiner would care for it. See `POINT_WORTH`. */
function worthOf(
  { text, isHeading, concludes }: Statement,
  issue: Set<string>,
  isDecision: boolean,
): number {
  const holding = text.replace(ATTRIBUTION, '');
  const decides = DECIDES.test(text);
  const isLaw = STATES_LAW.test(holding) && !/\b(?:was|were|had|did)\b/.test(holding);
  const signs: [holds: boolean, weight: number][] = [
    [isDecision, decides ? 2.5 : 1.5],
    [decides, 1.5],
    [!decides && (holding !== text || isHeading || concludes), 1],
    [isLaw || (decides && FIGURE.test(text)), 1],
    [!isLaw && !decides && !(isDecision && holding !== text), -1],
    [PROVISION.test(text), 0.8],
    [MAKES_LAW.test(text), 1],
    [decides && OVERRULES.test(text), 2],
    [!isDecision && RESTATES_A_PROVISION.test(holding), -1.5],
    [holding === text && /\bCourt (?:directed|ordered)\b/.test(text), -1.5],
    [OF_THE_PARTIES.test(text), isDecision && decides ? -1 : -2],
    [!decides && !text.includes(' that ') && pattern()`^${COURT}\w+ed\b`.test(text), -3],
    [LEAVES_OPEN.test(text), -2],
  ];
  return (
    signs.reduce((sum, [holds, weight]) => sum + Number(holds) * weight, 0) +
    0.3 * Math.min(5, keywords(holding).intersection(issue).size) -
    0.05 * Math.max(0, countWords(holding) - 28)
  );
}

const standsAlone = (text: string): boolean => {
  const holding = capitalise(text.replace(ATTRIBUTION, ''));
  // Past its first clause, "this" and "such" point within the sentence.
  const opening = holding.replace(
    /(?<=^(?:If|Although|While|When|Where) [^,]*), .*| and (?:this|such) .*/,
    '',
  );
  return (
    [text, holding].some(isProse) &&
    !ANOTHERS_VIEW.test(text) &&
    !hasGluedWords(text) &&
    (/^It (?:is|was) \w+ (?:for|to|that) /.test(holding) ||
      !(pointsBack(opening) || POINTS_BACK.test(holding)))
  );
};

/** A holding is told with its exception, or not at all. */
function withException({ text, exception }: Statement): string[] {
  if (!exception) return formsOf(text, SPARE_WORDS);
  const joined = `${text.slice(0, -1)}, but ${decapitalise(exception.replace(ATTRIBUTION, '').replace(/^The Court /, text.startsWith('The Court') ? '' : '$&')).replace(/^parliament/, 'Parliament')}`;
  return ANOTHERS_VIEW.test(exception) ? [] : formsOf(joined, SPARE_WORDS);
}

/** "The Court held that" can go, unless the sentence goes on to what else the Court did. */
function withAndWithoutSpeaker(form: string): string[] {
  const bare = capitalise(form.replace(ATTRIBUTION, ''));
  if (
    bare === form ||
    pattern()` (?:and|but) (?:\w+ly |thus |therefore )?(?:that|${HELD}|${SAID}|${ORDERED}|allowed|dismissed|rejected|referred)\b`.test(
      bare,
    )
  )
    return [form];
  return /\b[Tt]he Court\b(?!’)|^(?:\S+ ){2,5}that /.test(bare) ? [bare] : [form, bare];
}

/** The statements that stand by themselves, weighed by how far they settle the issue of the case. */
export function holdingsIn(
  statements: Statement[],
  issue: string,
  isDecision: boolean,
): RulingPoint[] {
  return (
    statements
      .flatMap((statement) => {
        if (!statement.isHeading) return statement;
        const isRule =
          STATES_LAW.test(statement.text) &&
          !/^(?:Whe|What|How|Why|Can|Is|Are|Do)|\?|: /.test(statement.text);
        return isRule &&
          / [a-z]{4}/.test(statement.text) &&
          !keywords(statement.text).isDisjointFrom(keywords(issue))
          ? { ...statement, text: statement.text.replace(/:?$/, '.') }
          : [];
      })
      // An exception that is told without its rule turns the outcome round.
      .filter(
        ({ text }) =>
          standsAlone(text) &&
          !(
            isDecision &&
            statements.some((rule) => rule.exception === text && DECIDES.test(rule.text))
          ),
      )
      .map((statement) => ({
        forms: withException(statement).flatMap(withAndWithoutSpeaker),
        worth: worthOf(statement, keywords(issue), isDecision),
        isBackground:
          OF_THE_PARTIES.test(statement.text) &&
          !(DECIDES.test(statement.text) && (isDecision || PROVISION.test(statement.text))),
      }))
      .filter(({ forms, worth }) => forms.length > 0 && worth > POINT_WORTH.filler)
  );
}

/** A split verdict has no holding of the Court, so each judge's first is told under that judge's name. */
export function opinionsIn(decision: string): RulingPoint[] {
  const opinions = decision
    .split('\n')
    .flatMap(splitSentences)
    .map(inPlainCourtWords)
    .filter((text) => /^Justice \w+ held that /.test(text));
  return [...Map.groupBy(opinions, (text) => text.split(' ')[1]).values()].map(([text = '']) => ({
    forms: [text, text.replace(/, as there .*/, '.')],
    worth: POINT_WORTH.essential,
  }));
}
