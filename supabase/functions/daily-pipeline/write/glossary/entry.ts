/**
 * A body, scheme, law, term or sector. The sentences are model-written. They hold no digits beyond
 * those in the entry's names, because every figure in a topic must be found in the topic's sources.
 */
export interface GlossaryEntry {
  /** Names that point to this entry alone. Plurals and hyphens need no variant. */
  names: string[];
  /** Names with other meanings. They count only in a release that has one of `names` or `context`. */
  ambiguousNames?: string[];
  context?: RegExp;
  /** A whole field or partner country. Its names are only the everyday words that point to it. */
  sector?: true;
  /** Named in so many releases that it says little about any one of them. */
  generic?: true;
  /** Its name heads everything that it issues, so it comes after every other match. */
  issuer?: true;
  /** One sentence on what it is. */
  what: string;
  /** One sentence on why it matters. It is read straight after `what`, but a sector's must stand alone. */
  why: string;
  /** One sentence on what candidates get wrong about it. It names its subject and holds no digit. */
  pointer: string;
}

export const namesOf = ({ names, ambiguousNames = [] }: GlossaryEntry): string[] => [
  ...names,
  ...ambiguousNames,
];
