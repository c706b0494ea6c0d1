import Rand from 'rand-seed';

export interface Chance {
  /** A whole number from 0 up to, but not including, the limit. */
  below(limit: number): number;
  shuffled<Item>(items: readonly Item[]): Item[];
}

/** Seeded by text, so that a step which is run again writes the same topic. */
export function chanceFrom(seed: string): Chance {
  const generator = new Rand(seed);
  return {
    below: (limit) => Math.floor(generator.next() * limit),
    shuffled: (items) =>
      items
        .map((item) => ({ item, place: generator.next() }))
        .sort((a, b) => a.place - b.place)
        .map(({ item }) => item),
  };
}
