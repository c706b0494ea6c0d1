import { join, resolve } from 'node:path';
import * as z from 'zod/mini';
import { perExam, type Scores } from '../../../supabase/functions/daily-pipeline/rank/model.ts';
import type { Release } from '../../../supabase/functions/daily-pipeline/types.ts';
import { readJsonLines, readReleases } from '../release-files.ts';

export interface GradedRelease {
  release: Release;
  grades: Scores;
}

const FURTHER_GRADES = 'scripts/pipeline/ranking/further-grades.jsonl';

const grades = perExam(() => z.number().check(z.gte(0), z.lte(3)));
const gradesOfOne = z.object({ url: z.string(), ...grades });
const gradesOfMany = z.object({ pibIds: z.array(z.int()), ...grades });

export const pibIdOf = (url: string): number => Number(/PRID=(\d+)/.exec(url)?.[1]);

/**
 * Reads a data folder: its `releases/`, and the `grades.jsonl` that grades whole weeks of them.
 * `further` are the project's own model-labelled grades of other days, mostly means of two gradings.
 */
export function readGradedData(folder: string | undefined) {
  if (!folder) throw new Error('Give the folder that holds releases/ and grades.jsonl.');
  const root = resolve(Deno.env.get('INIT_CWD') ?? '.', folder);
  const releases = readReleases(join(root, 'releases'));
  const gradedBy = (gradesOf: (url: string) => Scores | undefined): GradedRelease[] =>
    releases.flatMap((release) => {
      const grades = gradesOf(release.url);
      return grades ? [{ release, grades }] : [];
    });

  const weeks = readJsonLines(join(root, 'grades.jsonl'), (json) => gradesOfOne.parse(json));
  const further = readJsonLines(FURTHER_GRADES, (json) => gradesOfMany.parse(json));
  const byUrl = new Map(weeks.map((line) => [line.url, line]));
  const byPibId = new Map(further.flatMap((line) => line.pibIds.map((id) => [id, line])));
  return {
    releases,
    graded: gradedBy((url) => byUrl.get(url)),
    further: gradedBy((url) => (byUrl.has(url) ? undefined : byPibId.get(pibIdOf(url)))),
  };
}
