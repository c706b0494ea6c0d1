import type { Paragraph } from '../text/paragraphs.ts';
import type { RulingPoint } from '../rulings/points.ts';

export type Role = 'provisions' | 'reasons';

/** A release without its covering matter. Each kind of release has its own way to get there. */
export interface Account {
  title: string;
  /** The line under the title, which may say more than a slogan above it. */
  subtitle?: string;
  /** An opening sentence with the date, for a text that has none of its own. */
  lead?: string;
  /** What to call the matter in a fact that does not name it. */
  label?: string;
  /** Enough for a fact that names the matter, but not whose rule it is. */
  shortLabel?: string;
  /** How an examiner would cite it, as in "SEBI’s May 2026 circular on block deals". */
  citation?: string;
  /** What a circular or a judgment lays down, in its own order. */
  points?: RulingPoint[];
  /** How a ruling came about or what it is for, in a few whole sentences. */
  context?: string;
  /** Short forms that its readers are taken to know, with their names. */
  jargon?: [short: string, name: string][];
  paragraphs: (Paragraph & {
    /** Tells how things stood before, so it may explain the news but is never drilled. */
    isBackground?: boolean;
    /** States the decision itself. */
    isKey?: boolean;
    /** What its section sets out, where the section's heading tells. */
    role?: Role;
  })[];
}
