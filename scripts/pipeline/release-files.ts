import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { titleOf } from '../../supabase/functions/daily-pipeline/collect/html.ts';
import { parseRelease } from '../../supabase/functions/daily-pipeline/collect/release.ts';
import { reasonOf } from '../../supabase/functions/daily-pipeline/failure.ts';
import type { Release } from '../../supabase/functions/daily-pipeline/types.ts';

function filesAt(path: string): string[] {
  if (!existsSync(path)) throw new Error(`There is no file or folder at ${path}.`);
  if (!Deno.statSync(path).isDirectory) return [path];
  const names = [...Deno.readDirSync(path)].map(({ name }) => name);
  return names
    .filter((name) => /^[^.].*\.jsonl$/i.test(name))
    .sort()
    .map((name) => join(path, name));
}

function linesOf(file: string): string[] {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(Deno.readFileSync(file));
    if (/^\s*\[\s*\{/.test(text)) throw new Error('It is one JSON array');
    return text.split(/\r\n?|\n/);
  } catch (cause) {
    throw new Error(`${file} can't be read as UTF-8 text with one JSON object on each line.`, {
      cause,
    });
  }
}

/** Parses each line of a JSON Lines file. A bad line is reported by file and line, and skipped. */
export function readJsonLines<T>(
  file: string,
  parse: (json: unknown) => T,
  report: (problem: string) => void = console.error,
): T[] {
  return linesOf(file).flatMap((line, index) => {
    if (!line.trim()) return [];
    try {
      return [parse(JSON.parse(line))];
    } catch (error) {
      report(`${file}:${index + 1}: ${reasonOf(error)}`);
      return [];
    }
  });
}

/** A file can come from anywhere, so unlike an Indian site's, its 03/04 is not surely 3 April. */
function parseLine(json: unknown): Release {
  const release = parseRelease(json);
  const { publishedAt: typed } = json as Release;
  const [, one = 0, other = 0] = /^\s*(\d\d?)[-/.](\d\d?)[-/.]/.exec(typed)?.map(Number) ?? [];
  if (one !== other && Math.max(one, other) <= 12) {
    throw new Error(`publishedAt: "${typed}" could be day or month first. Write it as YYYY-MM-DD.`);
  }
  return { ...release, title: titleOf(release.title) };
}

/** The releases of a file, or of a folder's `.jsonl` files: each address once, oldest first. */
export function readReleases(path: string, report?: (problem: string) => void): Release[] {
  const releases = filesAt(path).flatMap((file) => readJsonLines(file, parseLine, report));
  if (releases.length === 0) {
    throw new Error(
      `${path} holds no releases. A .jsonl file has one {url, title, publishedAt, source, issuer, text} on each line.`,
    );
  }
  const firstAtEachUrl = new Map(releases.toReversed().map((release) => [release.url, release]));
  return [...firstAtEachUrl.values()].sort((a, b) =>
    a.publishedAt + a.url < b.publishedAt + b.url ? -1 : 1,
  );
}
