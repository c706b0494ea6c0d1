import { countWords } from '../../../_shared/study/layers.ts';
import { isEnglishWord } from '../text/dictionary.ts';
import { anyOf, pattern, wordsLike } from '../text/patterns.ts';
import { isUsable } from '../text/unusable.ts';
import { capitalise, decapitalise, keywords } from '../text/words.ts';
import type { Statement } from './judgment-voices.ts';
import { leansOnPrevious } from './references.ts';
import { formsOf, POINT_WORTH, type RulingPoint } from './ruling.ts';

const HELD = anyOf('held, ruled, declared, clarified, reiterated, concluded, affirmed, reaffirmed');
const SAID = anyOf(
  'found, observed, noted, stated, reasoned, explained, emphasi[sz]ed, stressed, acknowledged, highlighted, recogni[sz]ed',
);
const ORDERED = anyOf(
  'upheld, struck down, overruled, overturned, quashed, set[ -](?:aside|up), declared, directed, ordered, granted, waived, constituted, (?:laid down|issued|established|framed) (?:\\w+ )?guidelines, delivered a split, recogni[sz]ed the',
);
const COURT = /\b[Tt]he (?:Court|majority)(?:, [^,]+,)? (?:\w+ly )?/;
const ATTRIBUTION = pattern()`^${COURT}(?:${HELD}|${SAID}) that,? `;
const ORDER = pattern()`${COURT}${ORDERED}`;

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
  `authored, argued, contended, prayed, claimed, alleged that, submitted that, (?:High|[Tt]rial) Court (?:had )?(?:held|found|\\w+ed), (?:[Ii]n|of) (?:[A-Z][\\w.]* )+v\\.?, ^In [A-Z]\\w+, (?<!overruled (?:the|its) )(?:decision|judge?ment|Court|Bench|observations?|directions issued|order) in (?:the )?[A-Z][\\w.]*, had held`,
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
  const isHeld = pattern()`${COURT}${HELD}`.test(text);
  const isLaw = STATES_LAW.test(holding) && !/\b(?:was|were|had|did)\b/.test(holding);
  const isOrder = ORDER.test(text);
  const tellsNothing =
    holding === text &&
    pattern()`^${COURT}\w+ed\b`.test(text) &&
    !isOrder &&
    !text.includes(' that ');
  return (
    (isDecision ? 1.5 + Number(isHeld || isOrder) : 0) +
    (isHeld || isOrder ? 1.5 : Number(holding !== text || isHeading || concludes)) +
    (isLaw || (isHeld && FIGURE.test(text))
      ? 1
      : isHeld || isOrder || (isDecision && holding !== text)
        ? 0
        : -1) +
    0.8 * Number(PROVISION.test(text)) +
    Number(
      /\b(?:overruled|struck down|unconstitutional|split verdict|right (?:to|against))\b/.test(
        text,
      ),
    ) +
    0.3 * Math.min(5, keywords(holding).intersection(issue).size) -
    2 * Number(OF_THE_PARTIES.test(text)) -
    3 * Number(tellsNothing) -
    2 * Number(LEAVES_OPEN.test(text)) -
    0.05 * Math.max(0, countWords(holding) - 28)
  );
}

/** Italics lose the spaces round them, and not all can be put back. */
const hasGluedWords = (text: string): boolean =>
  (text.match(/\b[A-Za-z][a-z]{13,}\b/g) ?? []).some(
    (word) => !isEnglishWord(word) && !/(?:ity|tion|ally|ness)$/.test(word),
  ) || /\bCourt[a-z]{4}/.test(text);

const standsAlone = (text: string): boolean => {
  const holding = capitalise(text.replace(ATTRIBUTION, ''));
  // Past its first clause, "this" and "such" point within the sentence.
  const opening = holding.replace(
    /(?<=^(?:If|Although|While|When|Where) [^,]*), .*| and (?:this|such) .*/,
    '',
  );
  return (
    [text, holding].some((words) => isUsable(words.replace(/: (?=[A-Z])/, ', '))) &&
    !ANOTHERS_VIEW.test(text) &&
    !hasGluedWords(text) &&
    (/^It (?:is|was) \w+ (?:for|to|that) /.test(holding) ||
      !(leansOnPrevious(opening) || POINTS_BACK.test(holding)))
  );
};

/** A holding goes with its exception, or says that it has one. */
function withException({ text, exception }: Statement): string[] {
  if (!exception) return formsOf(text, SPARE_WORDS);
  const joined = `${text.slice(0, -1)}, but ${decapitalise(exception.replace(ATTRIBUTION, '')).replace(/^parliament/, 'Parliament')}`;
  return ANOTHERS_VIEW.test(exception) ? [] : formsOf(joined, SPARE_WORDS);
}

/** "The Court held that" can go, unless the sentence goes on to what else the Court did. */
function withAndWithoutSpeaker(form: string): string[] {
  const bare = capitalise(form.replace(ATTRIBUTION, ''));
  if (
    bare === form ||
    pattern()` and (?:\w+ly |thus |therefore )?(?:that|${HELD}|${SAID}|${ORDERED}|allowed|dismissed|rejected|referred)\b`.test(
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
  return statements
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
    .filter(({ text }) => standsAlone(text))
    .map((statement) => ({
      forms: withException(statement).flatMap(withAndWithoutSpeaker),
      worth: worthOf(statement, keywords(issue), isDecision),
      isBackground: OF_THE_PARTIES.test(statement.text) && !PROVISION.test(statement.text),
    }))
    .filter(({ forms, worth }) => forms.length > 0 && worth > POINT_WORTH.filler);
}
