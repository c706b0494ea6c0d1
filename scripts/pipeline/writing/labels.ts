import { createHash } from 'node:crypto';
import * as z from 'zod/mini';
import type { Release } from '../../../supabase/functions/daily-pipeline/types.ts';
import type { Appraisal } from '../../../supabase/functions/daily-pipeline/write/appraisal/network.ts';
import { storyOf } from '../../../supabase/functions/daily-pipeline/write/story/story.ts';
import { pibIdOf, readGradedData } from '../ranking/graded.ts';
import { readJsonLines } from '../release-files.ts';

/** A verdict that a label leaves open teaches nothing. */
export type Truth = Partial<Record<keyof Appraisal, boolean>>;

const LABELS_FILE = 'scripts/pipeline/writing/sentence-labels.jsonl';
const LETTERS_HASHED = 40;

const labelsOfOne = z.object({ pibId: z.int(), labels: z.array(z.string()) });

/** A sentence is known by a hash of each end, so its label outlives a change to the wording of one. */
export function endsOf(sentence: string): string[] {
  const letters = sentence.toLowerCase().replace(/[^a-z\d]/g, '');
  return [letters.slice(0, LETTERS_HASHED), letters.slice(-LETTERS_HASHED)].map((end) =>
    createHash('sha256').update(end).digest('base64url').slice(0, 3),
  );
}

/** The letters of a label are set out in docs/writing.md. */
export function truthOf(label: string): Truth {
  const worth = Number(label[0]);
  return {
    passable: worth >= 1,
    memorable: worth >= 2,
    central: worth >= 3,
    opensWell: label.includes('L'),
    explains: label.includes('u'),
    ...(/[ATP]/.test(label) && {
      standsAlone: label.includes('A'),
      standsUnderTitle: !label.includes('P'),
      badlyWorded: label.includes('x'),
    }),
  };
}

/** Each of `labels` is "<hash of the start> <hash of the end> <label>". */
export function labelOf(sentence: string, labels: string[]): string | undefined {
  const [start, end] = endsOf(sentence);
  const parts = labels.map((label) => label.split(' '));
  const alike = parts.filter((part) => part[0] === start || part[1] === end);
  const same = alike.find((part) => part[0] === start && part[1] === end);
  return (same ?? (alike.length === 1 ? alike[0] : undefined))?.[2];
}

export interface Example {
  features: string[];
  truth: Truth;
}

interface LabelledRelease {
  release: Release;
  labels: string[];
  examples: Example[];
}

/** The releases of a data folder whose sentences have labels. */
export function readLabelled(folder: string | undefined): LabelledRelease[] {
  const lines = readJsonLines(LABELS_FILE, (json) => labelsOfOne.parse(json));
  const byPibId = new Map(lines.map(({ pibId, labels }) => [pibId, labels]));
  return readGradedData(folder).releases.flatMap((release) => {
    const labels = byPibId.get(pibIdOf(release.url));
    if (!labels) return [];
    const examples = storyOf(release).sentences.flatMap(({ text, featuresOf }) => {
      const label = labelOf(text, labels);
      return label ? [{ features: featuresOf(text), truth: truthOf(label) }] : [];
    });
    return [{ release, labels, examples }];
  });
}
