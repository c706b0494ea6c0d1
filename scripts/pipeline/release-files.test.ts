import assert from 'node:assert/strict';
import { Buffer } from 'node:buffer';
import { join } from 'node:path';
import { aRelease } from '../../supabase/functions/daily-pipeline/testing/releases.ts';
import { readReleases } from './release-files.ts';

const CLEAN = aRelease({ source: 'rbi', title: 'A communiqué on loans', text: 'One.\nTwo.' });
const line = (fields) => JSON.stringify({ ...CLEAN, ...fields });

function read(content) {
  const folder = Deno.makeTempDirSync();
  const problems = [];
  try {
    Deno.writeFileSync(join(folder, 'news.JSONL'), Buffer.from(content));
    Deno.writeTextFileSync(join(folder, 'README.md'), 'Not releases.');
    const releases = readReleases(folder, (problem) =>
      problems.push(problem.slice(folder.length + 1)),
    );
    return { releases, problems };
  } finally {
    Deno.removeSync(folder, { recursive: true });
  }
}

Deno.test('a file as people save or type it reads the same as a clean one', () => {
  const files = [
    `\uFEFF${line()}\r\n  \r\n\r\n`,
    `${line()}\r${line({ title: 'The same address again' })}`,
    line({
      title: ' A\u00a0communique\u0301 on\tloans\0',
      text: 'One.\r\nTwo.\n',
      note: 'unknown',
    }),
    line({ url: ` ${CLEAN.url} `, title: 'A <i>communiqu&eacute;</i> on loans&nbsp;' }),
    ...[' RBI ', 'Rbi.', 'R.B.I.', 'ｒｂｉ'].map((source) => line({ source })),
    ...[
      '2026-03-09 12:00',
      '2026-03-09T06:30:00Z',
      '2026-03-09T01:30:00-0500',

      '9 March 2026, 12:00 pm',
    ].map((publishedAt) => line({ publishedAt })),
  ];
  for (const file of files) assert.deepEqual(read(file), { releases: [CLEAN], problems: [] }, file);
});

Deno.test('a bad line is reported by file and line, and the rest are read', () => {
  const faults = [
    ['{"url": ', /JSON/],
    [line({ title: ' ' }), /title: is empty/],
    [line({ title: 'नई योजना' }), /title: is not in English/],
    [line({ text: undefined }), /text: /],
    [line({ url: 'javascript:void(0)' }), /url: /],
    [line({ publishedAt: '09/03/2026' }), /could be day or month first/],
    [line({ publishedAt: '2026-02-30' }), /publishedAt: "2026-02-30" is not a date/],
  ];
  const { releases, problems } = read([line(), ...faults.map(([bad]) => bad)].join('\n'));
  assert.deepEqual(releases, [CLEAN]);
  faults.forEach(([, cause], at) => {
    assert.ok(problems[at].startsWith(`news.JSONL:${at + 2}: `));
    assert.match(problems[at], cause);
  });
});

Deno.test('a file that is empty, one array or not UTF-8 is refused with the cause', () => {
  assert.throws(() => read(''), /holds no releases/);
  assert.throws(
    () => read(`[\n${line()}]`),
    ({ cause }) => /one JSON array/.test(cause.message),
  );
  assert.throws(() => read(Buffer.from(line(), 'latin1')), /news.JSONL can't be read as UTF-8/);
  assert.throws(() => readReleases('nowhere'), /no file or folder at nowhere/);
});
