import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from '@/scripts/lib/check-bundles';

const folder = mkdtempSync(join(tmpdir(), 'bundles-'));
afterAll(() => rmSync(folder, { recursive: true }));

test.each([
  ['key = "the-key"', 'a secret'],
  ['key = "the-password"', 'a secret'],
  ['key = "sb_secret_of_another_project"', 'a secret'],
  ['client.auth.admin.listUsers()', 'auth.admin'],
  ['raw`₹`', 'beyond Latin-1'],
])('a bundle with %s is refused', (code, reason) => {
  writeFileSync(join(folder, 'entry.js'), code);
  expect(() =>
    checkBundles(folder, { secretKey: 'the-key', schedulerSecret: 'the-password' }),
  ).toThrow(reason);
});
