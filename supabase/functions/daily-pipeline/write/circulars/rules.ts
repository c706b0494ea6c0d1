import { type Abbreviations, introduce, unexplainedIn } from '../text/abbreviations.ts';
import { capitalise, decapitalise, keywords } from '../text/words.ts';
import { depends, withItsCase, withItsMatter, withItsSubject } from './context.ts';
import { COMMENCES } from './force.ts';
import { isFit } from './formalities.ts';
import { PROVISO } from './outline.ts';
import type { Provision } from './provisions.ts';
import { laysDownARule, turnIn } from './recital.ts';
import { namesItsSubject, scopeOf } from './scope.ts';
import { apart, SPARE_WORDS } from './wording.ts';
import { DEFINES, FIGURE, worthOfRule } from './worth.ts';
import { formsOf, POINT_WORTH, type RulingPoint } from '../rulings/points.ts';

export interface Setting {
  /** What the label of each fact will say, so that a rule need not. */
  subject: string;
  /** The same without the regulator and the lenders. */
  matter: string;
  title: string;
  abbreviations: Abbreviations;
  inPlainWords: (sentence: string) => string;
}

const RULES_THAT_MAY_BE_MAIN = 2;
const MOST_RULES = 24;

const EVERYDAY = /^(?:[IVX]+|ATM|CEO|FCNR|FEMA|OTP|PAN|SMS|SARFAESI)$/;
/** Says that something changes, but not what. */
const HOLLOW =
  /\bdecided to (?:\w+ |undertake a )?(?:modify|amend|revise|review|issue|relax this|rationali[sz]e certain|make the following|specify the)\b/;

/** Other ways to word a decision. */
const SETTLES = /\bit is clarified that\b|\bbe done away\b/;

/** A reader has neither the rest of an amended paragraph nor the regulator's short forms. */
const canBeTold = (
  rule: string,
  { isExcerpt }: Provision,
  { subject, matter, abbreviations }: Setting,
): boolean =>
  isFit(rule) &&
  unexplainedIn(rule, abbreviations).every(
    (short) => subject.includes(short) || EVERYDAY.test(short),
  ) &&
  (!isExcerpt || namesItsSubject(rule, matter, abbreviations));

/** Whether the words before a rule's verb are the circular's own subject. */
function statesTheSubject(rule: string, { matter, abbreviations }: Setting): boolean {
  const [opening = ''] = introduce(rule, abbreviations).split(/,| (?:must|may|will|is|are) /);
  return !DEFINES.test(rule) && keywords(opening).intersection(keywords(matter)).size > 1;
}

const repeatsTheTitle = (rule: string, { title, abbreviations }: Setting): boolean =>
  keywords(introduce(rule, abbreviations).replace(/^.* decided to \w+ | \(\w+\)/g, '')).isSubsetOf(
    keywords(title),
  );

/** A rule with its proviso, or with only a sign that it has one if that can't be told. */
function qualified(rule: string, provisos: string[], { inPlainWords }: Setting): string[] {
  const forms = formsOf(rule, SPARE_WORDS);
  const [proviso, ...others] = provisos;
  if (proviso === undefined) return forms;
  const limit = inPlainWords(proviso.replace(PROVISO, ''));
  const joined = `${rule.slice(0, -1)}, but ${decapitalise(limit).replace(/^If /, 'if ')}`;
  if (others.length === 0 && isFit(limit)) return formsOf(joined, SPARE_WORDS);
  return forms.map((form) =>
    / may (?!be|not)/.test(form)
      ? form.replace(
          /\.$/,
          form.includes('subject to') ? ', among other conditions.' : ', subject to conditions.',
        )
      : `As a general rule, ${decapitalise(form).replace(' generally', '')}`,
  );
}

/** The rules that a circular lays down, in its order, with the rule that they replace as background. */
export function rulesIn(provisions: Provision[], setting: Setting): RulingPoint[] {
  const { subject, title, abbreviations, inPlainWords } = setting;
  const turn = turnIn(provisions);
  const pointFor = new Map<Provision | undefined, RulingPoint>();
  const points: RulingPoint[] = [];
  let hasMainRule = false;

  for (const [at, provision] of provisions.entries()) {
    const { provisos, headings, before } = provision;
    const text = withItsMatter(withItsSubject(provision), provisions);
    if (at < turn || !laysDownARule(text, turn >= 0)) continue;
    if (headings.some((heading) => /illustrat|example/i.test(heading))) continue;
    if (
      COMMENCES.test(text) ||
      /^Please refer/.test(text) ||
      (HOLLOW.test(text) && !FIGURE.test(text))
    )
      continue;
    const { plain, limits } = withItsCase(inPlainWords(text), before);
    if (repeatsTheTitle(plain, setting)) continue;
    // Without the decision itself, its exceptions and details would pass for general rules.
    if (
      at === turn &&
      /\bbeen decided (?:that|to withdraw)\b.*\.$/.test(text) &&
      !canBeTold(plain, provision, setting)
    )
      return [];
    const isDecision = text.includes('been decided') || (at <= turn + 1 && SETTLES.test(text));
    let previous = pointFor.get(before.at(-1));
    for (const [part, rule] of (provisos.length > 0 ? [plain] : apart(plain)).entries()) {
      const scope = canBeTold(rule, provision, setting)
        ? scopeOf(rule, headings, subject, abbreviations)
        : undefined;
      const followsALostRule =
        !previous &&
        laysDownARule(before.at(-1)?.text ?? '', false) &&
        /^The (?!bank )[a-z]/.test(rule);
      const isDependent =
        followsALostRule || depends(rule, part > 0 ? [provision] : limits, `${subject} ${scope}`);
      if (scope === undefined || (isDependent && !previous)) break;
      const scoped = scope && !isDependent ? capitalise(`${scope}, ${decapitalise(rule)}`) : rule;
      const forms = qualified(scoped, provisos, setting);
      // A drafter states the main rule on a subject before its details.
      const isMainRule: boolean =
        !hasMainRule &&
        pointFor.size < RULES_THAT_MAY_BE_MAIN &&
        !isDependent &&
        statesTheSubject(rule, setting);
      hasMainRule ||= isMainRule;
      const worth =
        4 * Number(isMainRule) +
        worthOfRule(forms.at(-1) ?? rule, title, abbreviations) +
        3.5 * Number(isDecision) +
        2 *
          Number(at === turn + 1 && /decided.*(?::$|do away)/.test(provisions[turn]?.text ?? '')) +
        0.9 +
        1.2 / (1 + pointFor.size / 3) -
        0.5 * (Number(scope !== '') + Number(before.length > 0));
      previous = { forms, worth, isDecision, follows: isDependent ? previous : undefined };
      pointFor.set(provision, previous);
      points.push(previous);
    }
  }
  const least = points.map(({ worth }) => worth).sort((a, b) => b - a)[MOST_RULES] ?? -Infinity;
  return points.filter(({ worth }) => worth > Math.max(least, POINT_WORTH.filler));
}
