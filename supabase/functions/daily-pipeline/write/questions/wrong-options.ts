import type { Release } from '../../types.ts';
import { mentions } from '../text/patterns.ts';
import { filled, type Gap, isQuantity, WRONG_OPTIONS } from './blank.ts';
import type { Chance } from './chance.ts';
import { lookAlikesOf } from './look-alikes.ts';
import { dateScales, ladderScales, numberScales, type Scale, serialScale } from './scales.ts';

function scalesFor(gap: Gap, { publishedAt }: Release, chance: Chance): Scale[] {
  if (gap.kind === 'date') return dateScales(gap.answer, publishedAt.slice(0, 10));
  const ladders = ladderScales(gap.answer);
  if (ladders.length > 0) return ladders;
  if (isQuantity(gap)) return numberScales(gap, chance);
  return /provision|rank|edition/.test(gap.kind) ? [serialScale(gap.answer)] : [];
}

/** The answer's rank among its neighbours is drawn evenly from those that its scales allow. */
function neighboursOn(scales: Scale[], isFree: (option: string) => boolean, chance: Chance) {
  const side = (scale: Scale, direction: number) =>
    [1, 2, 3, 4].flatMap((steps) => scale(direction * steps) ?? []).filter(isFree);
  const sides = scales.map((scale) => ({ below: side(scale, -1), above: side(scale, 1) }));
  return chance
    .shuffled([0, 1, 2, 3])
    .flatMap((rank) =>
      sides.map(({ below, above }) => [
        ...below.slice(0, rank),
        ...above.slice(0, WRONG_OPTIONS - rank),
      ]),
    )
    .find((options) => options.length === WRONG_OPTIONS);
}

/** Up to three wrong options. A name or a provision that the release mentions may be right too. */
export function wrongOptionsFor(gap: Gap, release: Release, chance: Chance): string[] | undefined {
  const source = release.text.replaceAll('&', 'and');
  // A body that another paragraph names has another part to play.
  const near = source
    .split('\n')
    .filter((paragraph) => gap.kind !== 'body' || paragraph.includes(gap.answer))
    .join(' ');
  const said = `${filled(gap)} ${near} ${near.toLowerCase()}`;
  const names = lookAlikesOf(gap).filter((name) => !said.includes(name));
  if (names.length > 0) return chance.shuffled(names).slice(0, WRONG_OPTIONS);

  const cited = gap.kind === 'provision' ? source.match(/\d+[A-Z]*(?:\(\w+\))*/g) : [];
  const isFree = (option: string) =>
    !mentions(filled(gap), option) && !cited?.some((number) => option.endsWith(` ${number}`));
  return neighboursOn(scalesFor(gap, release, chance), isFree, chance);
}
