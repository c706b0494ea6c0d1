import { countWords } from '../../../_shared/study/layers.ts';
import type { Abbreviations } from '../text/abbreviations.ts';
import { capitalise, decapitalise } from '../text/words.ts';
import { depends, withItsCase, withItsSubject } from './context.ts';
import { COMMENCES } from './force.ts';
import { isFit } from './formalities.ts';
import { PROVISO } from './outline.ts';
import type { Provision } from './provisions.ts';
import { asBackground, laysDownARule, LONGEST_RECITAL, turnIn } from './recital.ts';
import { scopeOf } from './scope.ts';
import { apart, SPARE_WORDS } from './wording.ts';
import { FIGURE, worthOfRule } from './worth.ts';
import { formsOf, POINT_WORTH, type RulingPoint } from '../rulings/points.ts';

interface Setting {
  /** What the label of each fact will say, so that a rule need not. */
  subject: string;
  title: string;
  abbreviations: Abbreviations;
  inPlainWords: (sentence: string) => string;
}

const LONGEST_RULE_WITH_PROVISO_WORDS = 58;
const MOST_RULES = 24;

/** Says that something changes, but not what. */
const HOLLOW =
  /\bdecided to (?:\w+ |undertake a )?(?:modify|amend|revise|review|issue|relax this|rationali[sz]e certain|make the following|specify the)\b/;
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
    / may (?!be|not)/.test(form)
      ? form.replace(
          /\.$/,
          form.includes('subject to') ? ', among other conditions.' : ', subject to conditions.',
        )
      : `As a general rule, ${decapitalise(form).replace(' generally', '')}`,
  );
  // When the proviso holds the figure, it is the point of the rule.
  return fits ? [...formsOf(joined, SPARE_WORDS), ...(FIGURE.test(limit) ? [] : hedged)] : hedged;
}

/** The rules that a circular lays down, in its order, with the rule that they replace as background. */
export function rulesIn(provisions: Provision[], setting: Setting): RulingPoint[] {
  const { subject, title, abbreviations, inPlainWords } = setting;
  const turn = turnIn(provisions);
  const pointFor = new Map<Provision | undefined, RulingPoint>();
  const points: RulingPoint[] = [];

  for (const [at, provision] of provisions.entries()) {
    const { text, provisos, headings, before } = provision;
    if (at < turn || !laysDownARule(text, turn >= 0)) {
      if (provisos.length === 0 && at < LONGEST_RECITAL)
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
        !previous &&
        laysDownARule(before.at(-1)?.text ?? '', false) &&
        /^The (?!bank )[a-z]/.test(rule);
      const isDependent =
        followsALostRule || depends(rule, part > 0 ? [provision] : limits, `${subject} ${scope}`);
      if (scope === undefined || (isDependent && !previous)) break;
      const scoped = scope && !isDependent ? capitalise(`${scope}, ${decapitalise(rule)}`) : rule;
      const forms = qualified(scoped, provisos, setting);
      const worth =
        worthOfRule(forms.at(-1) ?? rule, title, abbreviations) +
        3.5 * Number(/\bbeen decided\b/.test(text)) +
        2 * Number(at === turn + 1 && /decided.*:$/.test(provisions[turn]?.text ?? '')) +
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
