import { countWords } from '../../../_shared/study/layers.ts';
import type { Abbreviations } from '../text/abbreviations.ts';
import { FULL_DATE } from '../text/house-style.ts';
import { mentions, wordsLike } from '../text/patterns.ts';
import { isUsable } from '../text/unusable.ts';
import { capitalise, decapitalise, keywords } from '../text/words.ts';
import { COMMENCES } from './circular-force.ts';
import { PROVISO } from './circular-outline.ts';
import type { Provision } from './circular-provisions.ts';
import { scopeOf } from './circular-scope.ts';
import { apart, asFormerRule, SPARE_WORDS } from './circular-wording.ts';
import { FIGURE, worthOfRule } from './circular-worth.ts';
import { leansOnPrevious } from './references.ts';
import { aside, formsOf, POINT_WORTH, type RulingPoint } from './ruling.ts';

interface Setting {
  /** What the label of each fact will say, so that a rule need not. */
  subject: string;
  title: string;
  abbreviations: Abbreviations;
  inPlainWords: (sentence: string) => string;
}

const LONGEST_RULE_WITH_PROVISO_WORDS = 58;
const LATEST_TURN = 15;
const MOST_RULES = 24;

/** Where a circular turns from how things stood to what it lays down. */
const TURN =
  /\b(?:has(?: now)? been|is) (?:\w+ )?decided\b|\b(?:it|following) is (?:being |hereby )?(?:specified|stipulated|clarified|directed)\b|\bhereby\b.*\bissues\b|\b(?:is|are) (?:being |hereby |thus )?(?:modified|revised|amended)\b|\b(?:stands?|shall be) (?:modified|revised|amended|substituted|replaced|inserted)\b.*:$/i;
/** A circular recites the old rule in the present or past tense, and gives the new one as an order. */
const ORDERS = wordsLike(
  `shall, will, must, may, should, decided, stands?, now, henceforth, ha(?:s|ve) been (?:discontinued|withdrawn|extended|deferred),
  (?:is|are) (?:also |hereby |not |\\w+ly )?(?:advised|permitted|directed|mandated|exempt(?:ed)?|revised|modified|extended|withdrawn|raised|reduced)`,
  '',
);
const SIDE_CLAUSE = /\bas may\b|(?<!ed )\b(?:that|which|whether) (?:\S+ ){0,3}?(?:will|may)\b/g;
/** Once the recital is over, these lay down a rule too. */
const ALSO_ORDERS = wordsLike(
  'can, cannot, would, means?, (?:is|are) (?:also |not )?(?:required|allowed|eligible)',
  '',
);
const IN_THE_PAST = wordsLike('was, were, had', '');
const SOUNDS_LIKE_A_RULE = wordsLike(
  'must, will, may, can, require\\w*, mandat\\w+, specifie[sd], provides, allow\\w+, permitted, current\\w*, present\\w*, existing',
);
const CONSULTATION = wordsLike(
  'represent\\w+, feedback, comments, consultation, draft, requests?, suggestions, discuss\\w+, deliberat\\w+, review\\w*, amend',
);
const RECITES =
  /\b(?:states|stated|provides|specifies|stipulates|mandates|(?<!is |are )(?:mandated|specified|provided that the|stipulated)|was \w+ed|had been \w+ed),? that\b|^(?:At present|Presently|Currently|As per the (?:existing|current))\b/;

/** Legal form, office routine, and words that mean nothing without another text. */
const FORMALITY =
  wordsLike(`please refer, (?:attention|reference) (?:.* )?is (?:\\w+ )?(?:invited|drawn), exercise of (?:the )?powers, be (?:called|termed as the), without (?:prejudice|derogation), notwithstanding (?:anything|such),
  bring .* to the notice, bye-?laws, disseminate, (?:necessary|appropriate) (?:steps|systems|amendments?), remains? unchanged, status of (?:the )?implementation,
  issued under sections?, (?:sub-)?(?:para(?:graph)?|clause)s? ?(?:\\(\\w+|\\d[\\w.]*), (?:this|preceding) (?:para\\w*|chapter|section), chapter[ -][\\dIVX]+, regulations? \\d+, table \\d, the words, Directions,? \\d{4}, Master (?:Circular|Directions?), circulars? dated,
  (?:be|been|is|are) (?:inserted|substituted|deleted|omitted|renumbered), mutatis, official gazette, unless the context, as hitherto, provisions (?:of|contained in) the (?:circular|directions), details thereof, (?:comply|compliance) with (?:the )?directions(?!.*\\d),
  issue (?:\\w+ ){1,2}guidelines, ^To operationali[sz]e, guidelines must be (?:specified|issued), (?:be|are) (?:intimated|conveyed|uploaded|communicated separately), captioned, (?:all )?other (?:provisions|instructions|terms), therein, here ?under, illustrat\\w+, (?:for|an) (?:example|instance), at \\d+\\.\\d+\\.\\d+, section [A-Z](?= of), suppose, assume,
  repeal\\w*, be final, be read, (?:be|is) as defined, rounded off, being (?:updated|amended|modified), competent authority, (?:same|the) meanings?, in this regard, on the subject, for this purpose, subject to the above, (?<!and|or) above(?! \\S*\\d)`);
/** Says that something changes, but not what. */
const HOLLOW =
  /\bdecided to (?:\w+ |undertake a )?(?:modify|amend|revise|review|issue|relax this|specify the)\b/;
const SETS_CASE =
  /^(?:(?:(?! shall | may | will ).)*, )?(?:in (?:the )?(?:case|event|respect)|in \w+,? where|if|where|when|for(?! the purpose))\b|^An? [\w-]+,? (?:which|who|that|\w+ing) /i;
const DEFINITE_SUBJECT =
  /^(?:[^,]*, )?[Tt]he ((?:(?!revised)\w+(?:ed|en) |additional |other )?[\w-]+ )(?:must|will|may|should)\b/;
const ACTOR =
  /\b(?:banks?|[Bb]oard|issuer|brokers?|exchanges?|lender|borrower|customer|framework|[Ss]cheme|[A-Z]{2,}s?) $/;

/** A footnote or a worked sum can't be told from the rule that it is set in. */
const isFit = (rule: string): boolean =>
  !/\^\d| = |^‘.*’ [–-] |\b(?:be|must|may|will|for|of|to|that|the)\.$/.test(rule) &&
  !FORMALITY.test(rule) &&
  isUsable(rule.replace(/: (?=[A-Z])/, ', '));

/** A rule with its proviso if both fit in a sentence, and then with only a sign that it has one. */
function qualified(rule: string, provisos: string[], { inPlainWords }: Setting): string[] {
  const forms = formsOf(rule, SPARE_WORDS);
  const [proviso, ...others] = provisos;
  if (proviso === undefined) return forms;
  const limit = inPlainWords(proviso.replace(PROVISO, ''));
  const joined = `${rule.slice(0, -1)}, but ${decapitalise(limit).replace(/^If /, 'if ')}`;
  const fits =
    others.length === 0 && isFit(limit) && countWords(joined) <= LONGEST_RULE_WITH_PROVISO_WORDS;
  const hedged = forms.map((form) =>
    / may (?!be)/.test(form)
      ? form.replace(
          /\.$/,
          form.includes('subject to') ? ', among other conditions.' : ', subject to conditions.',
        )
      : `As a general rule, ${decapitalise(form)}`,
  );
  // When the proviso holds the figure, it is the point of the rule.
  return fits ? [...formsOf(joined, SPARE_WORDS), ...(FIGURE.test(limit) ? [] : hedged)] : hedged;
}

/** Names what "it" or "such" stands for, where the sentence before or the heading leaves no doubt. */
function withItsSubject({ text, before, headings }: Provision): string {
  const [subject] =
    /^(?!It |This |Such |There )(?:[\w-]+ ){1,3}(?=shall |may )/.exec(before.at(-1)?.text ?? '') ??
    [];
  if (subject) return text.replace(/^It (?=shall (?!be )|may (?!be ))/, subject);
  return text.replace(/\bsuch (\w+)(?= on | of )/, (words, noun: string) =>
    before.length === 0 && mentions(headings.at(-1) ?? '', noun) ? `the ${noun}` : words,
  );
}

/** A paragraph that opens "For small banks," is for them throughout. `limits` are the sentences that may still limit the rule. */
function withItsCase(rule: string, before: Provision[]): { plain: string; limits: Provision[] } {
  const [opening] =
    /^(?:For|In (?:case|respect) of) (?:[^\s,]+ ){1,8}[^\s,]+, (?=[^,]* (?:shall|may|will) )/.exec(
      before[0]?.text ?? '',
    ) ?? [];
  return opening && !SETS_CASE.test(rule) && !leansOnPrevious(rule)
    ? { plain: opening + decapitalise(rule), limits: before.slice(1) }
    : { plain: rule, limits: before };
}

/** Whether a rule takes its subject or its limits from the sentences before it. */
function depends(rule: string, before: Provision[], known: string): boolean {
  const subject = DEFINITE_SUBJECT.exec(rule)?.[1];
  const isUnnamed =
    subject !== undefined &&
    !ACTOR.test(subject) &&
    keywords(subject).isDisjointFrom(keywords(known));
  return (
    leansOnPrevious(
      rule.replace(
        /\bthese(?=[^.]*: )|\bsuch(?= (?:\w+ ){1,3}as\b| time)|(?<=only )such|\bthe(?= balance in| \w+ (?:for|during) which| same (?:\w+ )?day)/g,
        'some',
      ),
    ) ||
    isUnnamed ||
    /^(?:Thus|Therefore|(?:If|Where|When) (?:its?|they|their))\b/.test(rule) ||
    before.some(({ text }) => SETS_CASE.test(text))
  );
}

/** What can be told of a circular's recital: the old rule in the past tense, a dated event, or the trouble that it mends. */
function asBackground(sentence: string, title: string): RulingPoint[] {
  const former = asFormerRule(sentence);
  if (former) return isFit(former) ? [aside(former, POINT_WORTH.minor)] : [];
  const text = sentence
    .replace(/^.*\b(SEBI|the RBI) (?:ha[sd] )?issued (?=.* on \d+ \w+ \d{4}\.$)/, '$1 issued ')
    .replace(
      /^The provisions of the circular were to come in ?to/,
      'The rules were earlier to come into',
    );
  if (
    SOUNDS_LIKE_A_RULE.test(text) ||
    CONSULTATION.test(text) ||
    FIGURE.test(text) ||
    /\b(?:deferred|extended)\b/.test(text) ||
    !isFit(text) ||
    leansOnPrevious(text)
  )
    return [];
  if (/\b(?:was|were|issued)\b/.test(text) && FULL_DATE.test(text))
    return [{ forms: [capitalise(text)], worth: POINT_WORTH.minor }];
  return keywords(text).intersection(keywords(title)).size > 1 && !/\bissued\b/.test(text)
    ? [aside(text, POINT_WORTH.minor / 2)]
    : [];
}

/** The rules that a circular lays down, in its order, with the rule that they replace as background. */
export function rulesIn(provisions: Provision[], setting: Setting): RulingPoint[] {
  const { subject, title, abbreviations, inPlainWords } = setting;
  const turn = provisions.findIndex(({ text }) => TURN.test(text));
  // A late "it has been decided" is one more rule, and does not make those before it old.
  const newFrom = turn < Math.max(LATEST_TURN, provisions.length / 3) ? turn : -1;
  const pointFor = new Map<Provision | undefined, RulingPoint>();
  const points: RulingPoint[] = [];

  for (const [at, provision] of provisions.entries()) {
    const { text, provisos, headings, before } = provision;
    const orders =
      ORDERS.test(text.replace(SIDE_CLAUSE, '')) ||
      (newFrom >= 0 &&
        (ALSO_ORDERS.test(text) || (FIGURE.test(text) && / (?:is|are) /.test(text))) &&
        !IN_THE_PAST.test(text));
    if (at < newFrom || !orders || RECITES.test(text)) {
      if (provisos.length === 0 && at < LATEST_TURN)
        points.push(...asBackground(inPlainWords(text), title));
      continue;
    }
    if (headings.some((heading) => /illustrat|example/i.test(heading))) continue;
    if (
      COMMENCES.test(text) ||
      /^Please refer/.test(text) ||
      (HOLLOW.test(text) && !FIGURE.test(text))
    )
      continue;
    const { plain, limits } = withItsCase(inPlainWords(withItsSubject(provision)), before);
    let previous = pointFor.get(before.at(-1));
    for (const [part, rule] of (provisos.length > 0 ? [plain] : apart(plain)).entries()) {
      const scope = isFit(rule) ? scopeOf(rule, headings, subject, abbreviations) : undefined;
      const followsALostRule =
        !previous && ORDERS.test(before.at(-1)?.text ?? '') && /^The (?!bank )[a-z]/.test(rule);
      const isDependent =
        followsALostRule || depends(rule, part > 0 ? [provision] : limits, `${subject} ${scope}`);
      if (scope === undefined || (isDependent && !previous)) break;
      const scoped = scope && !isDependent ? capitalise(`${scope}, ${decapitalise(rule)}`) : rule;
      const forms = qualified(scoped, provisos, setting);
      const worth =
        worthOfRule(forms.at(-1) ?? rule, title, abbreviations) +
        3.5 * Number(/\bbeen decided\b/.test(text)) +
        2 * Number(at === newFrom + 1 && /decided.*:$/.test(provisions[newFrom]?.text ?? '')) +
        0.9 +
        1.2 / (1 + pointFor.size / 3) -
        0.5 * (Number(scope !== '') + Number(before.length > 0));
      previous = { forms, worth, follows: isDependent ? previous : undefined };
      pointFor.set(provision, previous);
      points.push(previous);
    }
  }
  const least = points.map(({ worth }) => worth).sort((a, b) => b - a)[MOST_RULES] ?? -Infinity;
  return points.filter(({ worth }) => worth > Math.max(least, POINT_WORTH.filler));
}
