import { countWords } from '../../../_shared/study/layers.ts';
import { formsOf, POINT_WORTH, type RulingPoint } from '../rulings/points.ts';
import { capitalise, keywords, shareIn } from '../text/words.ts';
import { isFit } from './formalities.ts';
import { lowered, NAMES_A_BODY } from './names.ts';
import type { Provision } from './provisions.ts';
import type { Setting } from './rules.ts';
import { SPARE_WORDS } from './wording.ts';

/** The thing that a circular defines and then keeps speaking of. */
interface KeyTerm {
  name: string;
  meaning: string;
}

const DEFINITION =
  /^[‘“"']?([A-Za-z][\w -]{4,50}?)[’”"']?(?: \((\w+?)s?\))?[’”"']? (?:shall mean|means|refers to),? (.+\.)$/;
const FEWEST_USES = { ofAnyTerm: 8, ofATermInTheTitle: 3 };
/** A definition may stop before what it also takes in. */
const ALSO_INCLUDED =
  /,? (?:including|and (?:will |must )?includes?) (?!.*\b(?:but|not|exclud\w+|except|which|who)\b).*(?=\.$)/;

export function keyTermOf(provisions: Provision[], title: string): KeyTerm | undefined {
  const usesOf = (name: string, short?: string) =>
    provisions.filter(
      ({ text }) =>
        text.toLowerCase().includes(name.toLowerCase()) || (short && text.includes(short)),
    ).length;
  return provisions
    .flatMap(({ text, provisos }) => {
      const [, name = '', short, meaning = ''] = DEFINITION.exec(text) ?? [];
      if (countWords(name) < 2 || provisos.length > 0 || NAMES_A_BODY.test(name)) return [];
      const isInTitle = shareIn(keywords(name), keywords(title)) === 1;
      const weight =
        usesOf(name, short) / FEWEST_USES[isInTitle ? 'ofATermInTheTitle' : 'ofAnyTerm'];
      return weight >= 1 ? { name: lowered(name), meaning, weight } : [];
    })
    .sort((a, b) => b.weight - a.weight)[0];
}

/** If the term is the whole matter, no rule makes sense without it, so it outranks them. */
export function definitionOf(
  { name, meaning }: KeyTerm,
  { matter, inPlainWords }: Setting,
): RulingPoint[] {
  const whole = inPlainWords(`${capitalise(name)} means ${meaning}`);
  const forms = [...new Set([whole, whole.replace(ALSO_INCLUDED, '')])]
    .filter(isFit)
    .flatMap((form) => formsOf(form, SPARE_WORDS));
  const isTheMatter = keywords(matter).isSubsetOf(keywords(name));
  return forms.length > 0
    ? [{ forms, worth: POINT_WORTH[isTheMatter ? 'essential' : 'minor'] }]
    : [];
}
